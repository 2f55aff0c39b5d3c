import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { calculatePaidTotal } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { OperatorCarryOut } from '@holgabun/contracts/carry-out/operator-carry-out';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptionedText } from '../../components/captioned-text';
import { Contact } from '../../components/contact';
import { Detail, DetailList } from '../../components/details';
import { PaidAmount } from '../../components/paid-amount';
import { PhotoGallery } from '../../components/photo-gallery';
import { RecordAnchor } from '../../components/record-anchor';
import { useFormatters } from '../../hooks/use-formatters';

function formatFloor(t: TFunction, floor: number): string {
  if (floor === 0) {
    return t('carryOut.access.outdoors');
  }
  return t(floor > 0 ? 'carryOut.access.floor' : 'carryOut.access.basement', {
    floor: Math.abs(floor),
  });
}

export function CarryOutDetails({ request }: { request: OperatorCarryOut }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatMoney } = useFormatters();
  const extraWorkNames = (['needsDismantling', 'needsLadderTruck'] as const).filter(
    (name) => request[name],
  );
  return (
    <DetailList>
      <Detail label={t('common.resident')}>
        <Contact
          userId={request.userId}
          name={request.customerName}
          phone={request.customerPhone}
        />
      </Detail>
      <Detail label={t('common.partner')}>
        {request.partnerId && request.businessName && (
          <RecordAnchor record={{ type: 'partner', id: request.partnerId }}>
            {request.businessName}
          </RecordAnchor>
        )}
      </Detail>
      <Detail label={t('common.item')}>{request.items}</Detail>
      <Detail label={t('common.address')}>
        <CaptionedText
          caption={`${formatFloor(t, request.floor)} · ${t(request.hasLift ? 'carryOut.access.lift' : 'carryOut.access.stairs')}`}
        >
          {formatFullAddress(request.address)}
        </CaptionedText>
      </Detail>
      <Detail label={t('carryOut.extraWork.title')}>
        {extraWorkNames.map((name) => t(`carryOut.extraWork.${name}`)).join(' · ')}
      </Detail>
      <Detail label={t('carryOut.date')}>
        {formatDate(request.date)}{' '}
        {request.timeWindow && t(`common.timeWindows.${request.timeWindow}`)}
      </Detail>
      <Detail label={t('carryOut.startedAt')}>
        {request.startedAt && formatDateTime(request.startedAt)}
      </Detail>
      <Detail label={t('carryOut.completedAt')}>
        {request.completedAt && formatDateTime(request.completedAt)}
      </Detail>
      <Detail label={t('carryOut.price')}>
        {request.priceKrw !== null && (
          <PaidAmount orderRef={request.id} amountKrw={calculatePaidTotal(request)} />
        )}
      </Detail>
      {request.extraCharges.map(({ id, amountKrw, status, reason }) => (
        <Detail key={id} label={t('carryOut.extraCharge')}>
          <CaptionedText caption={reason}>
            {formatMoney(amountKrw)} · {t(`carryOut.extraChargeStatuses.${status}`)}
          </CaptionedText>
        </Detail>
      ))}
      <Detail label={t('payments.refundedAmount')}>
        {request.refundKrw > 0 && formatMoney(request.refundKrw)}
      </Detail>
    </DetailList>
  );
}

export function CarryOutPhotos({ request }: { request: OperatorCarryOut }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PhotoGallery title={t('carryOut.requestPhotos')} photos={request.photos} />
      <PhotoGallery
        title={t('carryOut.extraChargePhotos')}
        photos={request.extraCharges.flatMap((charge) => charge.photos)}
      />
      <PhotoGallery title={t('carryOut.completionPhotos')} photos={request.completionPhotos} />
    </>
  );
}
