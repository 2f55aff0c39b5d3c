import { getLedgerEntryType } from '@holgabun/contracts/billing/settlements';
import { type Earning, JOB_RECORD_TYPES } from '@holgabun/contracts/partners/job-board';
import type { Partner } from '@holgabun/contracts/partners/partners';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openRecordRow } from '../../components/open-row';
import { Card, Notice, PagedList, RowIcon, Text } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useEarnings } from '../../hooks/use-partners';
import { useSeoulToday } from '../../hooks/use-server-now';
import { formatDate, formatMoney } from '../../localization/formatters';
import { describeJob } from '../../localization/partner-text';
import { SettlementsLink } from '../settlements/settlements-link';
import { EarningsSummary } from './earnings-summary';
import { KIND_ICONS } from './kind-icons';
import { PartnerWorkspace } from './partner-workspace';

function EarningRow({ earning }: { earning: Earning }): ReactNode {
  const { t } = useTranslation();
  const { kind, status, amountKrw } = earning;
  const entryType = getLedgerEntryType(earning);
  const jobTitle = describeJob(earning.summary).title;
  const title =
    entryType === 'job' ? jobTitle : `${t(`settlements.entryTypes.${entryType}`)} · ${jobTitle}`;
  const isCredit = entryType === 'job' || entryType === 'compensation';
  const statusLabel = isCredit
    ? t(`partners.earnings.statuses.${status}`)
    : t(`partners.earnings.refundStatuses.${status === 'settled' ? 'settled' : 'open'}`);
  const detail = `${formatDate(earning.date)} · ${statusLabel}`;
  const isIncome = isCredit && status !== 'paid_out';

  return (
    <Card
      accessibilityLabel={`${title}, ${formatMoney(amountKrw)}, ${detail}`}
      onPress={() =>
        openRecordRow({
          recordType: JOB_RECORD_TYPES[kind],
          id: earning.jobId,
          title,
          details: [detail],
        })
      }
    >
      <View className="flex-row items-center gap-3">
        <RowIcon
          icon={entryType === 'job' ? KIND_ICONS[kind] : 'cash-refund'}
          tone={isIncome ? 'primary' : 'neutral'}
          size="small"
        />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="label" numberOfLines={2} className="shrink">
              {title}
            </Text>
            <Text weight="bold" color={isIncome ? 'primary' : 'muted'}>
              {formatMoney(amountKrw)}
            </Text>
          </View>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </View>
      </View>
    </Card>
  );
}

function EarningList({ partner }: { partner: Partner | undefined }): ReactNode {
  const { t } = useTranslation();
  const { bankAccount } = useCurrentUser();
  const currentMonth = useSeoulToday().slice(0, 7);
  const [month, setMonth] = useState(currentMonth);
  const query = useEarnings(month);
  // Only carry-out is paid to the partner. In the other services the partner pays the seller.
  const hasIncome = partner?.kinds.includes('carry_out') ?? false;

  const header = (
    <>
      {hasIncome && !bankAccount && (
        <Notice
          tone="warning"
          message={t('partners.earnings.accountMissing')}
          action={{
            label: t('partners.earnings.addAccount'),
            onPress: () => router.push('/settings/payout-account'),
          }}
        />
      )}
      <EarningsSummary
        month={month}
        isCurrentMonth={month === currentMonth}
        hasIncome={hasIncome}
        onMonthChange={setMonth}
      />
      <SettlementsLink />
      {hasIncome && (
        <Text variant="caption" color="muted">
          {t('partners.earnings.explanation')}
        </Text>
      )}
    </>
  );
  const boardAction = {
    label: t('partners.status.openBoard'),
    onPress: () => router.replace('/partner'),
  };

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={(earning) => <EarningRow earning={earning} />}
      emptyState={
        <Notice tone="neutral" message={t('partners.earnings.empty')} action={boardAction} />
      }
    />
  );
}

export function EarningsScreen(): ReactNode {
  return (
    <PartnerWorkspace href="/partner/earnings">
      {(partner) => <EarningList partner={partner} />}
    </PartnerWorkspace>
  );
}
