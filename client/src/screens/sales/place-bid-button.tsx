import { placeBidRequestSchema, type SaleAssignment } from '@holgabun/contracts/sales/sales';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form-sheet';
import { Button } from '../../components/ui';
import { usePlaceBid } from '../../hooks/use-sale-assignments';
import { useZodForm } from '../../hooks/use-zod-form';
import { AmountField } from './amount-field';

export function PlaceBidButton({ listing }: { listing: SaleAssignment }): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const bidMutation = usePlaceBid();
  const form = useZodForm({
    schema: placeBidRequestSchema,
    defaultValues: { listingId: listing.id, amountKrw: listing.ownBid?.amountKrw ?? '' },
  });
  const label = listing.ownBid ? t('sales.job.bid.change') : t('sales.job.bid.action');

  return (
    <>
      <Button label={label} onPress={() => setIsSheetVisible(true)} />
      <FormSheet
        form={form}
        isVisible={isSheetVisible}
        title={label}
        description={t('sales.job.bid.description')}
        submitLabel={t('sales.job.bid.submit')}
        onSubmit={bidMutation.mutateAsync}
        onClose={() => setIsSheetVisible(false)}
      >
        <AmountField control={form.control} name="amountKrw" label={t('sales.job.bid.amount')} />
      </FormSheet>
    </>
  );
}
