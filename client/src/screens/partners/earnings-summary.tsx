import { addCalendarDays } from '@holgabun/contracts/common/seoul-time';
import type { EarningStatus, EarningTotals } from '@holgabun/contracts/partners/job-board';
import type { TFunction } from 'i18next';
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
  /** False for a partner who only pays sellers. */
  hasIncome: boolean;
  onMonthChange: (month: string) => void;
}

function buildHeadline(
  totals: EarningTotals,
  hasIncome: boolean,
  t: TFunction,
): { amountKrw: number; caption: string } {
  if (!hasIncome) {
    return { amountKrw: totals.paidOutKrw, caption: t('partners.earnings.statuses.paid_out') };
  }
  const { jobCount, refundKrw } = totals;
  const captionParts = [
    (jobCount > 0 || refundKrw <= 0) && t('partners.earnings.jobCount', { count: jobCount }),
    refundKrw > 0 && t('partners.earnings.refundTotal', { amount: formatMoney(refundKrw) }),
  ];
  return {
    amountKrw: totals.pendingKrw + totals.disputedKrw + totals.readyKrw + totals.settledKrw,
    caption: captionParts.filter(Boolean).join(' · '),
  };
}

function IncomeRows({ totals }: { totals: EarningTotals }): ReactNode {
  const { t } = useTranslation();

  function renderRow(status: EarningStatus, amountKrw: number): ReactNode {
    return (
      <SummaryRow
        label={t(`partners.earnings.statuses.${status}`)}
        value={formatMoney(amountKrw)}
      />
    );
  }

  return (
    <View className="gap-3 p-4">
      {renderRow('pending', totals.pendingKrw)}
      {totals.disputedKrw !== 0 && renderRow('disputed', totals.disputedKrw)}
      {renderRow('ready', totals.readyKrw)}
      {totals.readyKrw < 0 && (
        <Text variant="caption" color="muted">
          {t('partners.earnings.negativeBalance')}
        </Text>
      )}
      {renderRow('settled', totals.settledKrw)}
      {totals.paidOutKrw > 0 && (
        <>
          <Divider />
          {renderRow('paid_out', totals.paidOutKrw)}
        </>
      )}
    </View>
  );
}

export function EarningsSummary({
  month,
  isCurrentMonth,
  hasIncome,
  onMonthChange,
}: EarningsSummaryProps): ReactNode {
  const { t } = useTranslation();
  const totals = useEarningTotals(month).data;
  const headline = totals && buildHeadline(totals, hasIncome, t);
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
        <Text variant="display" color="on-gradient" adjustsFontSizeToFit numberOfLines={1}>
          {headline ? formatMoney(headline.amountKrw) : '–'}
        </Text>
        {headline && (
          <Text variant="label" weight="regular" color="on-gradient" className="text-center">
            {headline.caption}
          </Text>
        )}
      </GradientPanel>
      {totals && hasIncome && <IncomeRows totals={totals} />}
    </Card>
  );
}
