import { addCalendarDays, toSeoulInstant } from '@holgabun/contracts/common/seoul-time';
import { MAX_AVAILABLE_DAYS } from '@holgabun/contracts/share/share-rules';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, DateField, Field } from '../../components/ui';
import { useSeoulToday } from '../../hooks/use-server-now';
import { formatTime } from '../../localization/formatters';
import type { PostDraft, PostFormValues } from './post-form-schema';

const END_TIMES = ['09:00', '12:00', '15:00', '18:00', '21:00', '23:00'];

export function PickupWindowFields({
  control,
}: {
  control: Control<PostDraft, unknown, PostFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulToday();
  // The error of the combined instant is on `endTime`, so a new date validates that field again.
  const endDate = useController({ control, name: 'endDate', rules: { deps: 'endTime' } });
  const endTime = useController({ control, name: 'endTime' });
  const timeOptions = [...new Set([...END_TIMES, endTime.field.value])]
    .sort()
    .map((time) => ({ value: time, label: formatTime(toSeoulInstant(today, time)) }));

  return (
    <>
      <DateField
        label={t('share.form.endDate')}
        value={endDate.field.value}
        onChange={endDate.field.onChange}
        error={endDate.fieldState.error?.message}
        minimumDate={today}
        // Today counts as the first day, so every time of the last day is within the limit.
        maximumDate={addCalendarDays(today, MAX_AVAILABLE_DAYS - 1)}
      />
      <Field
        label={t('share.form.endTime')}
        hint={t('share.form.endHint')}
        error={endTime.fieldState.error?.message}
      >
        <ChipGroup
          label={t('share.form.endTime')}
          options={timeOptions}
          value={endTime.field.value}
          onChange={endTime.field.onChange}
        />
      </Field>
    </>
  );
}
