import { removeDuplicates } from '@holgabun/contracts/common/fields';
import {
  type UpdateCalendarRequest,
  type updateCalendarRequestSchema,
  WEEKDAYS,
} from '@holgabun/contracts/districts/calendars';
import { XIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../../components/button';
import { Select } from '../../components/filters/select';
import { formatWeekday } from './district-text';

export type CalendarControl = Control<
  z.input<typeof updateCalendarRequestSchema>,
  unknown,
  UpdateCalendarRequest
>;

interface FieldGroupProps {
  label: string;
  errorMessage?: string;
  children: ReactNode;
}

export function FieldGroup({ label, errorMessage, children }: FieldGroupProps): ReactNode {
  return (
    <fieldset className="min-w-0">
      <legend className="mb-1.5 font-semibold">{label}</legend>
      <div className="flex flex-wrap items-center gap-2">{children}</div>
      {errorMessage && (
        <p role="alert" className="mt-1.5 text-xs text-error">
          {errorMessage}
        </p>
      )}
    </fieldset>
  );
}

interface WeekdaysFieldProps {
  control: CalendarControl;
  name: 'putOutWeekdays' | `neighborhoodOverrides.${number}.putOutWeekdays`;
  label: string;
}

export function WeekdaysField({ control, name, label }: WeekdaysFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  function setWeekday(weekday: number, isChecked: boolean): void {
    const otherWeekdays = field.value.filter((value) => value !== weekday);
    field.onChange(isChecked ? [...otherWeekdays, weekday].sort() : otherWeekdays);
  }

  return (
    <FieldGroup label={label} errorMessage={fieldState.error?.message}>
      {WEEKDAYS.map((weekday) => (
        <label
          key={weekday}
          className="flex h-10 cursor-pointer items-center gap-1.5 rounded-xl border px-2.5 has-[:checked]:border-primary has-[:checked]:bg-primary-tint"
        >
          <input
            type="checkbox"
            className="checkbox"
            checked={field.value.includes(weekday)}
            onChange={(event) => setWeekday(weekday, event.target.checked)}
          />
          {formatWeekday(t, weekday)}
        </label>
      ))}
    </FieldGroup>
  );
}

interface NeighborhoodsFieldProps {
  control: CalendarControl;
  name: `neighborhoodOverrides.${number}.neighborhoods`;
  neighborhoodNames: string[];
}

export function NeighborhoodsField({
  control,
  name,
  neighborhoodNames,
}: NeighborhoodsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const addLabel = t('districts.calendar.addNeighborhood');
  const options = removeDuplicates(neighborhoodNames)
    .filter((value) => !field.value.includes(value))
    .map((value) => ({ value, label: value }));
  return (
    <FieldGroup
      label={t('districts.closedDates.neighborhood')}
      errorMessage={fieldState.error?.message}
    >
      {field.value.map((neighborhood) => (
        <Button
          key={neighborhood}
          icon={XIcon}
          aria-label={t('districts.calendar.remove', { name: neighborhood })}
          onClick={() => field.onChange(field.value.filter((value) => value !== neighborhood))}
        >
          {neighborhood}
        </Button>
      ))}
      <Select
        label={addLabel}
        value=""
        options={[{ value: '', label: addLabel }, ...options]}
        onChange={(neighborhood) => field.onChange([...field.value, neighborhood])}
      />
    </FieldGroup>
  );
}
