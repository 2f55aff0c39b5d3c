import { getCollectionDateRange } from '@holgabun/contracts/common/pickup-dates';
import { COLLECTION_SLOTS } from '@holgabun/contracts/sales/sale-rules';
import { type SaleTerms, scheduleCollectionRequestSchema } from '@holgabun/contracts/sales/sales';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form-sheet';
import { PickupDateField } from '../../components/pickups/pickup-date-field';
import { Button, ChoiceCards } from '../../components/ui';
import { useScheduleCollection } from '../../hooks/use-sale-assignments';
import { useZodForm } from '../../hooks/use-zod-form';

interface ScheduleCollectionButtonProps {
  jobId: string;
  terms: SaleTerms;
}

export function ScheduleCollectionButton({
  jobId,
  terms,
}: ScheduleCollectionButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const scheduleMutation = useScheduleCollection(jobId);
  const form = useZodForm({
    schema: scheduleCollectionRequestSchema,
    defaultValues: {
      collectionDate: terms.collectionDate ?? '',
      collectionSlot: terms.collectionSlot ?? 'morning',
    },
  });
  const { field: slotField } = useController({ control: form.control, name: 'collectionSlot' });
  const slotOptions = COLLECTION_SLOTS.map((value) => ({
    value,
    label: t(`sales.slots.${value}`),
  }));
  const label = terms.collectionDate
    ? t('sales.job.schedule.change')
    : t('sales.job.schedule.action');

  return (
    <>
      <Button
        label={label}
        variant={terms.collectionDate ? 'outline' : 'primary'}
        size={terms.collectionDate ? 'small' : 'large'}
        onPress={() => setIsSheetVisible(true)}
      />
      <FormSheet
        form={form}
        isVisible={isSheetVisible}
        title={label}
        submitLabel={t('sales.job.schedule.submit')}
        onSubmit={scheduleMutation.mutateAsync}
        onClose={() => setIsSheetVisible(false)}
      >
        <PickupDateField
          control={form.control}
          name="collectionDate"
          getRange={getCollectionDateRange}
        />
        <ChoiceCards
          label={t('sales.job.schedule.slot')}
          options={slotOptions}
          value={slotField.value}
          onChange={slotField.onChange}
        />
      </FormSheet>
    </>
  );
}
