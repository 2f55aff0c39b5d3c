import {
  getEarliestCarryOutDate,
  getLatestCarryOutDate,
  isSameDayAvailable,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IntermediaryNotice } from '../../../components/partners/intermediary-notice';
import { TimeWindowField } from '../../../components/partners/time-window-field';
import { Card, DateField, StepHeading, SwitchRow } from '../../../components/ui';
import { useServerNow } from '../../../hooks/use-server-now';
import { LowestPriceNotice } from '../lowest-price-notice';
import type { RequestForm } from './request-form';

export function DateStep({ form }: { form: RequestForm }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const today = getSeoulDate(now);
  const canBeSameDay = isSameDayAvailable(now);
  const { field, fieldState } = useController({ control: form.control, name: 'date' });

  return (
    <>
      <StepHeading title={t('carryOut.form.dateTitle')} />
      <Card>
        <SwitchRow
          label={t('carryOut.form.sameDay')}
          description={t('carryOut.form.sameDayDescription')}
          disabledReason={canBeSameDay ? undefined : t('carryOut.errors.SAME_DAY_CUTOFF_PASSED')}
          value={canBeSameDay && field.value === today}
          onChange={(isSameDay) => field.onChange(isSameDay ? today : '')}
        />
      </Card>
      <DateField
        label={t('carryOut.fields.date')}
        minimumDate={getEarliestCarryOutDate(now)}
        maximumDate={getLatestCarryOutDate(now)}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <TimeWindowField
        control={form.control}
        name="timeWindow"
        label={t('carryOut.form.timeWindow')}
        date={field.value}
        isOptional
      />
      <LowestPriceNotice />
      <IntermediaryNotice />
    </>
  );
}
