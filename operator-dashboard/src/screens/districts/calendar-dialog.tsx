import {
  type DistrictCalendar,
  updateCalendarRequestSchema,
} from '@holgabun/contracts/districts/calendars';
import { useQuery } from '@tanstack/react-query';
import { PlusIcon, Trash2Icon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listNeighborhoods, updateCalendar } from '../../api/districts';
import { getServerDate } from '../../api/server-time';
import { Button } from '../../components/button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextField } from '../../components/form-fields';
import { ErrorState } from '../../components/query-states';
import { useZodForm } from '../../hooks/use-zod-form';
import {
  type CalendarControl,
  FieldGroup,
  NeighborhoodsField,
  WeekdaysField,
} from './calendar-fields';

function ClosedDatesField({ control }: { control: CalendarControl }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'closedDates' });
  const dates = field.value ?? [];
  const label = t('districts.calendar.closedDates');
  return (
    <FieldGroup label={label} errorMessage={fieldState.error && t('errorCodes.INVALID_DATE')}>
      {dates.map((date, index) => (
        <div key={index} className="flex">
          <input
            type="date"
            className="input"
            aria-label={`${label} ${index + 1}`}
            value={date}
            onChange={(event) => field.onChange(dates.with(index, event.target.value))}
          />
          <Button
            variant="ghost"
            icon={Trash2Icon}
            aria-label={t('districts.calendar.remove', { name: `${label} ${index + 1}` })}
            onClick={() => field.onChange(dates.toSpliced(index, 1))}
          />
        </div>
      ))}
      <Button icon={PlusIcon} onClick={() => field.onChange([...dates, ''])}>
        {t('districts.calendar.addClosedDate')}
      </Button>
    </FieldGroup>
  );
}

function OverridesField({
  control,
  districtCode,
}: {
  control: CalendarControl;
  districtCode: string;
}): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'neighborhoodOverrides' });
  const neighborhoods = useQuery({
    queryKey: ['districts', districtCode, 'neighborhoods'],
    queryFn: () => listNeighborhoods(districtCode),
  });
  const neighborhoodNames = neighborhoods.data?.items.map(({ name }) => name) ?? [];
  return (
    <FieldGroup label={t('districts.calendar.overrides')}>
      {neighborhoods.error && (
        <ErrorState error={neighborhoods.error} onRetry={neighborhoods.refetch} />
      )}
      {fields.map(({ id }, index) => (
        <div key={id} className="grid w-full gap-3 rounded-card border p-3">
          <div className="flex justify-between gap-2">
            <NeighborhoodsField
              control={control}
              name={`neighborhoodOverrides.${index}.neighborhoods`}
              neighborhoodNames={neighborhoodNames}
            />
            <Button
              variant="ghost"
              icon={Trash2Icon}
              aria-label={t('common.removeRow', { number: index + 1 })}
              onClick={() => remove(index)}
            />
          </div>
          <WeekdaysField
            control={control}
            name={`neighborhoodOverrides.${index}.putOutWeekdays`}
            label={t('districts.calendar.overrideWeekdays')}
          />
        </div>
      ))}
      <Button icon={PlusIcon} onClick={() => append({ neighborhoods: [], putOutWeekdays: [] })}>
        {t('districts.calendar.addOverride')}
      </Button>
    </FieldGroup>
  );
}

interface CalendarDialogProps {
  districtCode: string;
  calendar: DistrictCalendar;
  onClose: () => void;
}

export function CalendarDialog({
  districtCode,
  calendar,
  onClose,
}: CalendarDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(updateCalendarRequestSchema, {
    ...calendar,
    closedDates: calendar.closedDates.filter((date) => date >= getServerDate()),
    expectedFields: calendar,
  });
  const { control } = form;
  const texts = {
    label: t('common.save'),
    title: t('districts.calendar.title'),
    description: t('districts.calendar.description'),
    success: t('districts.calendar.saved'),
  };
  return (
    <FormDialog
      texts={texts}
      width="medium"
      form={form}
      onSubmit={(request) => updateCalendar(districtCode, request)}
      onClose={onClose}
    >
      <WeekdaysField
        control={control}
        name="putOutWeekdays"
        label={t('districts.calendar.putOutWeekdays')}
      />
      <label className="flex items-center gap-2">
        <input type="checkbox" className="checkbox" {...form.register('isClosedOnHolidays')} />
        {t('districts.calendar.isClosedOnHolidays')}
      </label>
      <ClosedDatesField control={control} />
      <div className="grid gap-4 sm:grid-cols-2">
        <TextField
          control={control}
          name="leadDayCount"
          inputMode="numeric"
          label={t('districts.calendar.leadDayCount')}
          hint={t('districts.calendar.leadDayCountHint')}
        />
        <TextField
          control={control}
          name="collectionDayCount"
          inputMode="numeric"
          label={t('districts.calendar.collectionDayCount')}
          hint={t('districts.calendar.collectionDayCountHint')}
        />
      </div>
      <OverridesField control={control} districtCode={districtCode} />
    </FormDialog>
  );
}
