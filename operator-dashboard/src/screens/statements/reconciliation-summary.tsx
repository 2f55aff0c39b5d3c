import type { Reconciliation } from '@holgabun/contracts/billing/reconciliation';
import { CreditCardIcon, LandmarkIcon, type LucideIcon, ScaleIcon, WalletIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';
import { SummaryCard } from '../../components/summary-card';
import { useFormatters } from '../../hooks/use-formatters';

interface AmountCardProps {
  icon: LucideIcon;
  label: string;
  /** The card shows their sum. */
  parts: [label: string, amountKrw: number][];
}

function AmountCard({ icon, label, parts }: AmountCardProps): ReactNode {
  const { formatMoney } = useFormatters();
  const totalKrw = parts.reduce((sumKrw, [, amountKrw]) => sumKrw + amountKrw, 0);
  return (
    <SummaryCard icon={icon} label={label} value={formatMoney(totalKrw)}>
      <dl className="space-y-1 border-t px-5 py-3 empty:hidden">
        {parts.map(([partLabel, amountKrw]) => (
          <div key={partLabel} className="flex justify-between gap-3">
            <dt className="text-muted">{partLabel}</dt>
            <dd className="whitespace-nowrap tabular-nums">{formatMoney(amountKrw)}</dd>
          </div>
        ))}
      </dl>
    </SummaryCard>
  );
}

export function ReconciliationSummary({
  reconciliation,
}: {
  reconciliation: Reconciliation;
}): ReactNode {
  const { t } = useTranslation();
  const {
    chargedKrw,
    refundedKrw,
    districtOwedKrw,
    districtPaidKrw,
    partnerOwedKrw,
    partnerPaidKrw,
    causes,
  } = reconciliation;
  const unexplained = causes.find(({ cause }) => cause === 'unexplained');
  return (
    <>
      {unexplained ? (
        <Notice tone="error">
          {t('reconciliation.unbalanced', { recordCount: unexplained.recordCount })}
        </Notice>
      ) : (
        <Notice tone="success">{t('reconciliation.balanced')}</Notice>
      )}
      <div className="grid gap-4 sm:grid-cols-2 xl:grid-cols-4">
        <AmountCard
          icon={CreditCardIcon}
          label={t('reconciliation.received')}
          parts={[
            [t('statements.charged'), chargedKrw],
            [t('statements.refunded'), 0 - refundedKrw],
          ]}
        />
        <AmountCard
          icon={LandmarkIcon}
          label={t('reconciliation.districts')}
          parts={[
            [t('statements.remitted'), districtPaidKrw],
            [t('statements.outstanding'), districtOwedKrw - districtPaidKrw],
          ]}
        />
        <AmountCard
          icon={WalletIcon}
          label={t('reconciliation.partners')}
          parts={[
            [t('reconciliation.transferred'), partnerPaidKrw],
            [t('statements.outstanding'), partnerOwedKrw - partnerPaidKrw],
          ]}
        />
        <AmountCard
          icon={ScaleIcon}
          label={t('reconciliation.difference')}
          parts={causes.map(({ cause, differenceKrw }) => [
            t(`reconciliation.causes.${cause}`),
            differenceKrw,
          ])}
        />
      </div>
    </>
  );
}
