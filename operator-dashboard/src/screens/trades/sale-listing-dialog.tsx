import { canTransition } from '@holgabun/contracts/common/status-history';
import { TIME_WINDOWS } from '@holgabun/contracts/partners/time-windows';
import { SALE_STATUS_TRANSITIONS } from '@holgabun/contracts/sales/sale-rules';
import {
  type OperatorSaleListingDetail,
  operatorScheduleRequestSchema,
} from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelSaleListing, rescheduleSaleListing } from '../../api/trades';
import { Detail, DetailList } from '../../components/details';
import { Dialog } from '../../components/dialogs/dialog';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { SelectField, TextAreaField, TextField } from '../../components/form-fields';
import { PermissionGuard } from '../../components/permission-guard';
import { PhotoGallery } from '../../components/photo-gallery';
import { Timeline } from '../../components/timeline';
import { useFormatters } from '../../hooks/use-formatters';
import { useZodForm } from '../../hooks/use-zod-form';
import { PartyDetails, TradeStatusBadge, VisitTime } from './trade-details';

interface ListingDialogProps {
  listing: OperatorSaleListingDetail;
  onClose: () => void;
}

function RescheduleDialog({ listing, onClose }: ListingDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(operatorScheduleRequestSchema, {
    collectionDate: listing.collectionDate ?? '',
    collectionSlot: listing.collectionSlot ?? 'morning',
    reason: '',
  });
  const options = TIME_WINDOWS.map((value) => ({ value, label: t(`common.timeWindows.${value}`) }));
  return (
    <FormDialog
      texts={t('trades.reschedule', { returnObjects: true })}
      form={form}
      onSubmit={(request, idempotencyKey) =>
        rescheduleSaleListing(listing.id, request, idempotencyKey)
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="collectionDate"
        type="date"
        label={t('trades.date')}
      />
      <SelectField
        control={form.control}
        name="collectionSlot"
        label={t('trades.timeWindow')}
        options={options}
      />
      <TextAreaField control={form.control} name="reason" label={t('common.reason')} />
    </FormDialog>
  );
}

export function SaleListingDialog({ listing, onClose }: ListingDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const { status, collectionDate, priceKrw, proposedPriceKrw } = listing;
  const actions = canTransition(SALE_STATUS_TRANSITIONS, status, 'cancelled') && (
    <PermissionGuard permission="correct_records">
      <ReasonButton
        variant="destructive"
        texts={t('trades.cancel', { returnObjects: true })}
        onConfirm={(request) => cancelSaleListing(listing.id, request)}
      />
      {status === 'accepted' && (
        <DialogButton label={t('trades.reschedule.label')} variant="primary">
          {(closeDialog) => <RescheduleDialog listing={listing} onClose={closeDialog} />}
        </DialogButton>
      )}
    </PermissionGuard>
  );

  return (
    <Dialog
      title={t(`saleListings.categories.${listing.category}`)}
      badge={<TradeStatusBadge trade={listing} />}
      width="medium"
      actions={actions}
      onClose={onClose}
    >
      <DetailList>
        <PartyDetails trade={listing} />
        <Detail label={t('trades.visit')}>
          {collectionDate && (
            <VisitTime date={collectionDate} timeWindow={listing.collectionSlot} />
          )}
        </Detail>
        <Detail label={t('saleListings.price')}>
          {priceKrw !== null && formatMoney(priceKrw)}
        </Detail>
        <Detail label={t('saleListings.proposedPrice')}>
          {proposedPriceKrw !== null && formatMoney(proposedPriceKrw)}
        </Detail>
        <Detail label={t('saleListings.bidCount')}>{listing.bidCount}</Detail>
        <Detail label={t('saleListings.closesAt')}>
          {status === 'bidding' && formatDateTime(listing.closesAt)}
        </Detail>
        <Detail label={t('common.quantity')}>{listing.qty > 1 && listing.qty}</Detail>
        <Detail label={t('saleListings.brand')}>{listing.brand}</Detail>
        <Detail label={t('saleListings.age')}>{listing.ageYears}</Detail>
        <Detail label={t('saleListings.condition')}>{listing.condition}</Detail>
        <Detail label={t('saleListings.notes')}>{listing.description}</Detail>
      </DetailList>
      <PhotoGallery title={t('common.photos')} photos={listing.photos} />
      <Timeline
        history={listing.history}
        statusLabels={t('saleListings.statuses', { returnObjects: true })}
      />
    </Dialog>
  );
}
