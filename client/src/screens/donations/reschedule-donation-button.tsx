import { rescheduleDonationRequestSchema } from '@holgabun/contracts/donations/donations';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form-sheet';
import { PickupDateField } from '../../components/pickups/pickup-date-field';
import { Button } from '../../components/ui';
import { useRescheduleDonation } from '../../hooks/use-donations';
import { useZodForm } from '../../hooks/use-zod-form';

export function RescheduleDonationButton({ donationId }: { donationId: string }): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const rescheduleMutation = useRescheduleDonation(donationId);
  const form = useZodForm({
    schema: rescheduleDonationRequestSchema,
    defaultValues: { pickupDate: '' },
  });

  return (
    <>
      <Button
        label={t('clothes.reschedule.action')}
        variant="outline"
        size="small"
        onPress={() => setIsSheetVisible(true)}
      />
      <FormSheet
        form={form}
        isVisible={isSheetVisible}
        title={t('clothes.reschedule.action')}
        submitLabel={t('clothes.reschedule.submit')}
        onSubmit={rescheduleMutation.mutateAsync}
        onClose={() => setIsSheetVisible(false)}
      >
        <PickupDateField control={form.control} name="pickupDate" />
      </FormSheet>
    </>
  );
}
