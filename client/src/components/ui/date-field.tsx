import { addCalendarDays } from '@holgabun/contracts/common/seoul-time';
import { clsx } from 'clsx';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView } from 'react-native';
import { useSeoulToday } from '../../hooks/use-server-now';
import { formatDate, formatDatePart } from '../../localization/formatters';
import { CalendarDialog } from './calendar-dialog';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { PressableArea } from './pressable-area';
import { Text } from './text';

export const DATE_CARD_COUNT = 14;

interface DateOption {
  date: string;
  /** Shows on the card, such as the name of a holiday. */
  note?: string;
}

interface DateCardProps extends DateOption {
  today: string;
  isSelected: boolean;
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

function DateCard({ date, note, today, isSelected, onPress, onLayout }: DateCardProps): ReactNode {
  const { t } = useTranslation();
  const dayNames = {
    [today]: t('common.today'),
    [addCalendarDays(today, 1)]: t('common.tomorrow'),
  };
  const captionColor = isSelected ? 'on-primary' : 'muted';

  return (
    <PressableArea
      accessibilityRole="radio"
      accessibilityLabel={formatDate(date)}
      accessibilityHint={note ?? dayNames[date]}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      className={clsx(
        'min-w-[68px] items-center rounded-card border px-2 py-2.5',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
      )}
    >
      <Text variant="caption" weight="semibold" color={captionColor}>
        {dayNames[date] ?? formatDatePart(date, 'weekday')}
      </Text>
      <Text variant="title" color={isSelected ? 'on-primary' : 'foreground'}>
        {formatDatePart(date, 'day')}
      </Text>
      <Text variant="caption" color={captionColor}>
        {formatDatePart(date, 'month')}
        {note && ` · ${note}`}
      </Text>
    </PressableArea>
  );
}

/** Dates are calendar dates (`YYYY-MM-DD`). An empty `value` selects nothing. */
export interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (date: string) => void;
  minimumDate: string;
  maximumDate: string;
  /** The dates of the cards, in order. The default is every date of the range. */
  options?: DateOption[];
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  options,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const isInRange = (date: string): boolean => date >= minimumDate && date <= maximumDate;
  const firstDate = isInRange(today) ? today : minimumDate;
  const dates = Array.from({ length: DATE_CARD_COUNT }, (_, index) =>
    addCalendarDays(firstDate, index),
  ).filter(isInRange);
  const cards = options?.slice(0, DATE_CARD_COUNT) ?? dates.map((date): DateOption => ({ date }));
  const calendarText = value ? formatDate(value) : t('common.input.calendar');

  function revealSelectedCard(date: string, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (date === value) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, layout.x - 1.5 * layout.width),
        animated: false,
      });
    }
  }

  const calendarButton = (
    <PressableArea
      accessibilityLabel={t('common.input.openCalendar', { label: fieldProps.label })}
      accessibilityValue={{ text: calendarText }}
      onPress={() => setIsCalendarOpen(true)}
      className="-my-2 min-h-touch shrink flex-row items-center gap-1.5"
    >
      <Icon name="calendar-month-outline" size={20} color="primary" />
      <Text variant="label" color="primary" className="shrink">
        {calendarText}
      </Text>
    </PressableArea>
  );

  return (
    <Field {...fieldProps} labelAccessory={calendarButton}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2"
      >
        {cards.map(({ date, note }) => (
          <DateCard
            key={date}
            date={date}
            note={note}
            today={today}
            isSelected={date === value}
            onPress={() => onChange(date)}
            onLayout={(event) => revealSelectedCard(date, event)}
          />
        ))}
      </ScrollView>
      {isCalendarOpen && (
        <CalendarDialog
          title={fieldProps.label}
          initialDate={isInRange(value) ? value : firstDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onClose={() => setIsCalendarOpen(false)}
          onConfirm={(date) => {
            setIsCalendarOpen(false);
            onChange(date);
          }}
        />
      )}
    </Field>
  );
}
