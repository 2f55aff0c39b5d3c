import { placeBidRequestSchema, type SaleAssignment } from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/amount-field';
import { FormSheetButton } from '../../components/form-sheet-button';
import { usePlaceBid } from '../../hooks/use-sale-assignments';
import { useRecordForm } from '../../hooks/use-zod-form';

export function PlaceBidButton({ listing }: { listing: SaleAssignment }): ReactNode {
  const { t } = useTranslation();
  const bidMutation = usePlaceBid();
  const form = useRecordForm({
    schema: placeBidRequestSchema,
    values: { listingId: listing.id, amountKrw: listing.ownBid?.amountKrw ?? '' },
  });
  const label = listing.ownBid ? t('sales.job.bid.change') : t('sales.job.bid.action');

  return (
    <FormSheetButton
      label={label}
      form={form}
      description={t('sales.job.bid.description')}
      submitLabel={t('sales.job.bid.submit')}
      onSubmit={bidMutation.mutateAsync}
    >
      <AmountField control={form.control} name="amountKrw" label={t('sales.job.bid.amount')} />
    </FormSheetButton>
  );
}
