import { addCalendarDays } from '@holgabun/contracts/common/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, GradientPanel, IconButton, SummaryRow, Text } from '../../components/ui';
import { useEarningTotals } from '../../hooks/use-partners';
import { formatDatePart, formatMoney } from '../../localization/formatters';

interface EarningsSummaryProps {
  /** `YYYY-MM`. */
  month: string;
  isCurrentMonth: boolean;
  onMonthChange: (month: string) => void;
}

export function EarningsSummary({
  month,
  isCurrentMonth,
  onMonthChange,
}: EarningsSummaryProps): ReactNode {
  const { t } = useTranslation();
  const totals = useEarningTotals(month).data;
  const firstDate = `${month}-01`;
  const previousMonth = addCalendarDays(firstDate, -1).slice(0, 7);
  const nextMonth = addCalendarDays(firstDate, 31).slice(0, 7);

  return (
    <Card isPadded={false}>
      <GradientPanel className="items-center px-2 pb-5 pt-2">
        <View className="flex-row items-center self-stretch">
          <IconButton
            icon="chevron-left"
            color="on-gradient"
            accessibilityLabel={t('partners.earnings.previousMonth')}
            onPress={() => onMonthChange(previousMonth)}
          />
          <Text variant="heading" color="on-gradient" className="flex-1 text-center">
            {t('partners.earnings.month', {
              year: month.slice(0, 4),
              month: formatDatePart(firstDate, 'month'),
            })}
          </Text>
          <IconButton
            icon="chevron-right"
            color="on-gradient"
            accessibilityLabel={t('partners.earnings.nextMonth')}
            isDisabled={isCurrentMonth}
            onPress={() => onMonthChange(nextMonth)}
          />
        </View>
        <Text variant="display" color="on-gradient">
          {totals ? formatMoney(totals.pendingKrw + totals.readyKrw + totals.settledKrw) : '–'}
        </Text>
        {totals && (
          <Text variant="label" weight="regular" color="on-gradient">
            {t('partners.earnings.jobCount', { count: totals.jobCount })}
          </Text>
        )}
      </GradientPanel>
      {totals && (
        <View className="gap-3 p-4">
          <SummaryRow
            label={t('partners.earnings.statuses.pending')}
            value={formatMoney(totals.pendingKrw)}
          />
          <SummaryRow
            label={t('partners.earnings.statuses.ready')}
            value={formatMoney(totals.readyKrw)}
          />
          <SummaryRow
            label={t('partners.earnings.statuses.settled')}
            value={formatMoney(totals.settledKrw)}
          />
          {totals.paidOutKrw > 0 && (
            <>
              <Divider />
              <SummaryRow
                label={t('partners.earnings.statuses.paid_out')}
                value={formatMoney(totals.paidOutKrw)}
              />
            </>
          )}
        </View>
      )}
    </Card>
  );
}
