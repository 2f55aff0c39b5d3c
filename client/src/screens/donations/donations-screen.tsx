import type { Donation, DonationYearTotal } from '@holgabun/contracts/donations/donations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openRecordRow } from '../../components/open-row';
import {
  Button,
  Card,
  EmptyState,
  GradientPanel,
  PagedList,
  RowIcon,
  Screen,
  StatusChip,
  Text,
} from '../../components/ui';
import { useDonations, useDonationYearTotals } from '../../hooks/use-donations';
import { formatLongDate, formatMoney } from '../../localization/formatters';
import { getStatusLabel } from '../../localization/messages';
import { DONATION_KIND_ICONS } from './donation-icons';

function YearTotals({ totals }: { totals: DonationYearTotal[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <GradientPanel className="gap-4 rounded-action p-5">
      <Text variant="heading" color="on-gradient" accessibilityRole="header">
        {t('donations.list.totalsTitle')}
      </Text>
      {totals.map(({ year, receiptCount, amountKrw }) => (
        <View
          key={year}
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-3"
        >
          <Text color="on-gradient">{t('donations.list.year', { year, count: receiptCount })}</Text>
          <Text variant="title" color="on-gradient">
            {formatMoney(amountKrw)}
          </Text>
        </View>
      ))}
      <Text variant="caption" color="on-gradient">
        {t('donations.list.totalsHint')}
      </Text>
    </GradientPanel>
  );
}

function DonationCard({ donation }: { donation: Donation }): ReactNode {
  const { t } = useTranslation();
  const { id, kind, boxes, status, amountKrw } = donation;
  const title = t('activity.donationTitle', { kind: t(`donations.kinds.${kind}`), count: boxes });
  const date = formatLongDate(donation.collectedDate ?? donation.pickupDate);

  return (
    <Card
      accessibilityLabel={`${title}, ${getStatusLabel('donation', status)}, ${date}`}
      onPress={() => openRecordRow({ recordType: 'donation', id, status, title, details: [date] })}
      className="flex-row items-center"
    >
      <RowIcon
        icon={DONATION_KIND_ICONS[kind]}
        tone={status === 'cancelled' ? 'neutral' : 'primary'}
      />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text weight="semibold">{title}</Text>
          <StatusChip recordType="donation" status={status} />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption" color="muted">
            {date}
          </Text>
          {amountKrw !== null && (
            <Text variant="label" weight="bold">
              {formatMoney(amountKrw)}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}

export function DonationsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDonations();
  const { data: totals = [] } = useDonationYearTotals();

  return (
    <Screen
      title={t('donations.list.title')}
      isScrollable={false}
      footer={
        <Button label={t('donations.list.donate')} onPress={() => router.push('/donations/new')} />
      }
    >
      <PagedList
        query={query}
        header={totals.length > 0 ? <YearTotals totals={totals} /> : undefined}
        renderItem={(donation) => <DonationCard donation={donation} />}
        emptyState={
          <EmptyState
            illustration="box"
            title={t('donations.list.emptyTitle')}
            message={t('donations.list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
