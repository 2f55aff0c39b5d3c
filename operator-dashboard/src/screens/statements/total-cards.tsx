import type { DistrictTotal } from '@holgabun/contracts/billing/statements';
import { CreditCardIcon, HourglassIcon, LandmarkIcon, Undo2Icon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';
import { SummaryCard } from '../../components/summary-card';
import { useFormatters } from '../../hooks/use-formatters';

/** `totals` is undefined while it loads. */
export function TotalCards({ totals }: { totals: DistrictTotal[] | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  function formatSum(getAmountKrw: (total: DistrictTotal) => number): string {
    return totals
      ? formatMoney(totals.reduce((sumKrw, total) => sumKrw + getAmountKrw(total), 0))
      : '–';
  }

  return (
    <>
      <div className="grid gap-4 sm:grid-cols-2 xl:grid-cols-4">
        <SummaryCard
          icon={CreditCardIcon}
          label={t('statements.charged')}
          value={formatSum((total) => total.chargedKrw)}
        />
        <SummaryCard
          icon={Undo2Icon}
          label={t('statements.refunded')}
          value={formatSum((total) => total.refundedKrw)}
        />
        <SummaryCard
          icon={LandmarkIcon}
          label={t('statements.owed')}
          value={formatSum((total) => total.owedKrw)}
        />
        <SummaryCard
          icon={HourglassIcon}
          label={t('statements.outstanding')}
          value={formatSum((total) => total.owedKrw - total.remittedKrw)}
        />
      </div>
      {totals?.some((total) => total.adjustedKrw !== 0) && (
        <Notice tone="info">
          {t('statements.adjusted', { amount: formatSum((total) => total.adjustedKrw) })}
        </Notice>
      )}
    </>
  );
}
