import { getSettlementState, type Settlement } from '@holgabun/contracts/billing/settlements';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openRow } from '../../components/open-row';
import { Card, EmptyState, PagedList, Screen, Text } from '../../components/ui';
import { useSettlements } from '../../hooks/use-settlements';
import { formatLongDate, formatMoney } from '../../localization/formatters';
import { SettlementBadge } from './settlement-badge';

function SettlementRow({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation();
  const { id, jobCount, transferredAt, createdAt } = settlement;
  const amount = formatMoney(settlement.amountKrw);
  const date = formatLongDate(getSeoulDate(new Date(transferredAt ?? createdAt)));
  const detail =
    jobCount > 0 ? `${date} · ${t('settlements.jobCount', { count: jobCount })}` : date;
  return (
    <Card
      accessibilityLabel={`${amount}, ${t(`settlements.states.${getSettlementState(settlement)}`)}, ${detail}`}
      onPress={() =>
        openRow(`/partner/settlements/${id}`, { id, title: amount, details: [detail] })
      }
    >
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="title">{amount}</Text>
          <SettlementBadge settlement={settlement} />
        </View>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

export function SettlementListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSettlements();
  return (
    <Screen title={t('settlements.listTitle')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={(settlement) => <SettlementRow settlement={settlement} />}
        emptyState={
          <EmptyState title={t('settlements.emptyTitle')} message={t('settlements.emptyMessage')} />
        }
      />
    </Screen>
  );
}
