import { monthSchema } from '@holgabun/contracts/common/fields';
import { format, parseISO, subMonths } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { getServerDate } from '../api/server-time';
import type { ChoiceProps } from '../utils/choices';
import { useFormatters } from './use-formatters';
import { useUrlParam } from './use-url-param';

// Payment records are kept for five years.
const SELECTABLE_MONTH_COUNT = 60;

function listRecentMonths(currentMonth: string): string[] {
  return Array.from({ length: SELECTABLE_MONTH_COUNT }, (_, index) =>
    format(subMonths(parseISO(currentMonth), index), 'yyyy-MM'),
  );
}

/** The `month` parameter of a page. It defaults to the current month. */
export function useMonthFilter(): { month: string; selectProps: ChoiceProps } {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const currentMonth = getServerDate().slice(0, 7);
  const [month = currentMonth, setMonth] = useUrlParam('month', monthSchema);
  const options = [...new Set([...listRecentMonths(currentMonth), month])].map((value) => ({
    value,
    label: formatMonth(value),
  }));
  return {
    month,
    selectProps: { label: t('statements.month'), value: month, options, onChange: setMonth },
  };
}
