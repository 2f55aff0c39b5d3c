import {
  getDisputeResponseDeadline,
  isAwaitingResponse,
} from '@holgabun/contracts/carry-out/carry-out-claims';
import {
  calculatePaidTotal,
  calculatePriceClaimRefund,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import {
  approveClaimRequestSchema,
  type OperatorClaimDetail,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { approveClaim, compensatePartner, rejectClaim, reopenClaim } from '../../api/carry-out';
import { getServerNow } from '../../api/server-time';
import { Detail, DetailList, DetailSection } from '../../components/details';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { Dialog } from '../../components/dialogs/dialog';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { TextField } from '../../components/form-fields';
import { Notice } from '../../components/notice';
import { PhotoGallery } from '../../components/photo-gallery';
import { Timeline } from '../../components/timeline';
import { useCloseOnDecision } from '../../hooks/use-close-on-decision';
import { useFormatters } from '../../hooks/use-formatters';
import { useZodForm } from '../../hooks/use-zod-form';
import { CarryOutDetails, CarryOutPhotos } from './carry-out-details';
import { ClaimStatusBadge } from './status-badges';

interface ClaimDialogProps {
  claim: OperatorClaimDetail;
  onClose: () => void;
}

function DisputeRefundDialog({ claim, onClose }: ClaimDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const refundableKrw = calculatePaidTotal(claim.request) - claim.request.refundKrw;
  const form = useZodForm(approveClaimRequestSchema, { refundKrw: formatNumber(refundableKrw) });
  return (
    <FormDialog
      texts={t('claims.refundDispute', { returnObjects: true, refundableKrw })}
      form={form}
      onSubmit={(request) => approveClaim(claim.id, request)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="refundKrw"
        label={t('claims.refund')}
        inputMode="numeric"
      />
    </FormDialog>
  );
}

function ApproveClaimButton({ claim }: { claim: OperatorClaimDetail }): ReactNode {
  const { t } = useTranslation();
  const { request, lowerPriceKrw } = claim;
  if (lowerPriceKrw === null) {
    return (
      <DialogButton label={t('claims.refundDispute.label')} variant="primary">
        {(closeDialog) => <DisputeRefundDialog claim={claim} onClose={closeDialog} />}
      </DialogButton>
    );
  }
  const amountKrw = calculatePriceClaimRefund(request, lowerPriceKrw);
  return (
    <ConfirmButton
      variant="primary"
      texts={t('claims.refundDifference', { returnObjects: true, amountKrw })}
      onConfirm={() => approveClaim(claim.id, {})}
    />
  );
}

function ClaimActions({ claim }: { claim: OperatorClaimDetail }): ReactNode {
  const { t } = useTranslation();
  switch (claim.status) {
    case 'pending':
      return (
        <>
          <ReasonButton
            variant="destructive"
            texts={t('claims.reject', { returnObjects: true })}
            onConfirm={(request) => rejectClaim(claim.id, request)}
          />
          {!isAwaitingResponse(claim, getServerNow()) && <ApproveClaimButton claim={claim} />}
        </>
      );
    case 'rejected':
      return (
        <ReasonButton
          texts={t('claims.reopen', { returnObjects: true })}
          onConfirm={(request) => reopenClaim(claim.id, request)}
        />
      );
    case 'approved':
      return (
        !claim.isCompensated && (
          <ReasonButton
            texts={t('claims.compensate', { returnObjects: true, amountKrw: claim.refundKrw ?? 0 })}
            onConfirm={(request) => compensatePartner(claim.id, request)}
          />
        )
      );
  }
}

function MissingResponseNotice({ claim }: { claim: OperatorClaimDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const deadline = getDisputeResponseDeadline(claim);
  if (deadline <= getServerNow()) {
    return <Notice tone="info">{t('claims.noResponse')}</Notice>;
  }
  return (
    <Notice tone="warning">
      {t('claims.awaitingResponse', { deadline: formatDateTime(deadline.toISOString()) })}
    </Notice>
  );
}

export function ClaimDialog({ claim, onClose }: ClaimDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  useCloseOnDecision(claim.status, onClose);

  return (
    <Dialog
      title={t(`claims.types.${claim.type}`)}
      badge={<ClaimStatusBadge status={claim.status} />}
      width="large"
      actions={<ClaimActions claim={claim} />}
      onClose={onClose}
    >
      {claim.type === 'dispute' && claim.status === 'pending' && claim.response === null && (
        <MissingResponseNotice claim={claim} />
      )}
      <div className="grid gap-6 md:grid-cols-2">
        <div className="space-y-5">
          <DetailSection title={t('claims.statement')}>
            <DetailList>
              <Detail label={t('claims.lowerPrice')}>
                {claim.lowerPriceKrw !== null && formatMoney(claim.lowerPriceKrw)}
              </Detail>
              <Detail label={t('common.reason')}>{claim.reason}</Detail>
              <Detail label={t('common.submittedAt')}>{formatDateTime(claim.createdAt)}</Detail>
              <Detail label={t('claims.response')}>{claim.response}</Detail>
              <Detail label={t('claims.refund')}>
                {claim.refundKrw !== null && formatMoney(claim.refundKrw)}
              </Detail>
              <Detail label={t('common.rejectionReason')}>{claim.rejectionReason}</Detail>
            </DetailList>
          </DetailSection>
          <div className="flex flex-wrap gap-5">
            <PhotoGallery title={t('claims.evidence')} photos={claim.photos} />
            <PhotoGallery title={t('claims.responsePhotos')} photos={claim.responsePhotos} />
            <CarryOutPhotos request={claim.request} />
          </div>
          <Timeline
            history={claim.history}
            statusLabels={t('claims.statuses', { returnObjects: true })}
          />
        </div>
        <DetailSection title={t('carryOut.request')}>
          <CarryOutDetails request={claim.request} />
        </DetailSection>
      </div>
    </Dialog>
  );
}
