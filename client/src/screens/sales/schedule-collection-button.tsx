import { getCollectionDateRange } from '@holgabun/contracts/common/pickup-dates';
import {
  type SaleTerms,
  type ScheduleCollectionRequest,
  scheduleCollectionRequestSchema,
} from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheetButton } from '../../components/form-sheet-button';
import { TimeWindowField } from '../../components/partners/time-window-field';
import { PickupDateField } from '../../components/pickups/pickup-date-field';
import { useRecordForm } from '../../hooks/use-zod-form';

interface ScheduleCollectionButtonProps {
  terms: SaleTerms;
  /** True in the footer, where scheduling is the next step. */
  isPrimary?: boolean;
  onSubmit: (request: ScheduleCollectionRequest) => unknown;
}

export function ScheduleCollectionButton({
  terms,
  isPrimary = false,
  onSubmit,
}: ScheduleCollectionButtonProps): ReactNode {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: scheduleCollectionRequestSchema,
    values: {
      collectionDate: terms.isMissed ? '' : (terms.collectionDate ?? ''),
      collectionSlot: terms.collectionSlot ?? 'morning',
    },
  });
  const date = useWatch({ control: form.control, name: 'collectionDate' });
  const label = terms.collectionDate
    ? t('sales.job.schedule.change')
    : t('sales.job.schedule.action');

  return (
    <FormSheetButton
      label={label}
      variant={isPrimary ? 'primary' : 'outline'}
      size={isPrimary ? 'large' : 'small'}
      form={form}
      submitLabel={t('sales.job.schedule.submit')}
      onSubmit={onSubmit}
    >
      <PickupDateField
        control={form.control}
        name="collectionDate"
        getRange={getCollectionDateRange}
      />
      <TimeWindowField
        control={form.control}
        name="collectionSlot"
        label={t('clothes.pickupWindow')}
        date={date}
      />
    </FormSheetButton>
  );
}
