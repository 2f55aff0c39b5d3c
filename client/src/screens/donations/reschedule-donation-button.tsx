import { rescheduleDonationRequestSchema } from '@holgabun/contracts/donations/donations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheetButton } from '../../components/form-sheet-button';
import { PickupDateField } from '../../components/pickups/pickup-date-field';
import { useRescheduleDonation } from '../../hooks/use-donations';
import { useZodForm } from '../../hooks/use-zod-form';

export function RescheduleDonationButton({ donationId }: { donationId: string }): ReactNode {
  const { t } = useTranslation();
  const rescheduleMutation = useRescheduleDonation(donationId);
  const form = useZodForm({
    schema: rescheduleDonationRequestSchema,
    defaultValues: { pickupDate: '' },
  });

  return (
    <FormSheetButton
      label={t('clothes.reschedule.action')}
      variant="outline"
      size="small"
      form={form}
      submitLabel={t('clothes.reschedule.submit')}
      onSubmit={rescheduleMutation.mutateAsync}
    >
      <PickupDateField control={form.control} name="pickupDate" />
    </FormSheetButton>
  );
}
