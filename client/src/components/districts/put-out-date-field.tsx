import type { PutOutDateList } from '@holgabun/contracts/districts/put-out-dates';
import { type ReactNode, useEffect, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PutOutDateSource } from '../../api/districts';
import { usePutOutDates } from '../../hooks/use-districts';
import { useSeoulToday } from '../../hooks/use-server-now';
import { formatDate } from '../../localization/formatters';
import {
  DATE_CARD_COUNT,
  DateField,
  type DateFieldProps,
  type FormFieldProps,
  Notice,
  QueryBoundary,
} from '../ui';
import { formatHolidayLines, getHolidayName } from './holiday-text';

interface PutOutDateCardsProps extends Pick<DateFieldProps, 'value' | 'onChange' | 'error'> {
  list: PutOutDateList;
  /** The date of an existing order. It stays selected although it is no longer on offer. */
  currentDate?: string;
}

function PutOutDateCards({
  list,
  currentDate,
  value,
  onChange,
  error,
}: PutOutDateCardsProps): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulToday();
  const { items, holidays, putOutHours } = list;
  const [firstItem] = items;
  const lastItem = items.at(-1);
  const selectedItem = items.find(({ date }) => date === value);

  // A default, a draft and the native picker can each give a closed date. A past date is left to
  // the form's validation, so that the user reconsiders it.
  const isClosedDate = !selectedItem && value > today && value !== currentDate;
  const nextOpenDate = (items.find(({ date }) => date > value) ?? lastItem)?.date;
  const [replacement, setReplacement] = useState({ closedDate: '', date: '' });
  if (isClosedDate && nextOpenDate && replacement.closedDate !== value) {
    setReplacement({ closedDate: value, date: nextOpenDate });
  }
  useEffect(() => {
    if (isClosedDate && nextOpenDate) {
      onChange(nextOpenDate);
    }
  }, [isClosedDate, nextOpenDate, onChange]);

  if (!firstItem || !lastItem) {
    return <Notice tone="warning" message={t('addresses.putOutDates.none')} />;
  }

  const options = items.map(({ date }) => {
    const holiday = holidays.find((candidate) => candidate.date === date);
    return { date, note: holiday && getHolidayName(holiday) };
  });
  const lastCardDate = (items[DATE_CARD_COUNT - 1] ?? lastItem).date;
  const closedHolidays = holidays.filter(
    ({ date }) => date > today && date < lastCardDate && !items.some((item) => item.date === date),
  );
  const hint =
    selectedItem && replacement.date === value
      ? t('addresses.putOutDates.replaced', {
          closedDate: formatDate(replacement.closedDate),
          date: formatDate(value),
        })
      : undefined;

  return (
    <View className="gap-3">
      <DateField
        label={t('orders.putOutDate')}
        options={options}
        minimumDate={firstItem.date}
        maximumDate={lastItem.date}
        value={value}
        onChange={onChange}
        error={error}
        hint={hint}
      />
      {selectedItem && (
        <Notice
          tone="primary"
          icon="truck-outline"
          title={putOutHours && t('addresses.putOutDates.hours', { hours: putOutHours })}
          message={t('addresses.putOutDates.expectedCollection', {
            date: formatDate(selectedItem.expectedCollectionDate),
          })}
        />
      )}
      {closedHolidays.length > 0 && (
        <Notice
          tone="neutral"
          icon="calendar-remove-outline"
          title={t('addresses.putOutDates.closedHolidays')}
          message={formatHolidayLines(closedHolidays)}
        />
      )}
    </View>
  );
}

/** Offers the dates of the district's calendar for an address or an order. */
export function PutOutDateField<Input extends FieldValues, Output>({
  control,
  name,
  source,
  currentDate,
}: FormFieldProps<Input, Output> & { source: PutOutDateSource; currentDate?: string }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const datesQuery = usePutOutDates(source);
  const { refetch } = datesQuery;
  const error = fieldState.error?.message;

  // The server refuses a listed date only if the calendar or the day has changed since.
  useEffect(() => {
    if (error) {
      void refetch();
    }
  }, [error, refetch]);

  return (
    <QueryBoundary query={datesQuery} isInline>
      {(list) => (
        <PutOutDateCards
          list={list}
          currentDate={currentDate}
          value={field.value}
          onChange={field.onChange}
          error={error}
        />
      )}
    </QueryBoundary>
  );
}
