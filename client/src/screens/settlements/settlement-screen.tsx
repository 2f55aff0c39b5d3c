import {
  getLedgerEntryType,
  getSettlementState,
  type SettlementDetail,
  type SettlementEntry,
} from '@holgabun/contracts/billing/settlements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openRecordRow } from '../../components/open-row';
import { Button, Card, QueryScreen, Section, SummaryRow, Text } from '../../components/ui';
import { useRouteId } from '../../hooks/use-route-id';
import { useExportSettlement, useSettlement } from '../../hooks/use-settlements';
import { formatDate, formatDateTime, formatMoney } from '../../localization/formatters';
import { SettlementBadge } from './settlement-badge';

function SettlementSummary({ settlement }: { settlement: SettlementDetail }): ReactNode {
  const { t } = useTranslation();
  const { amountKrw, jobCount, refundKrw, bankAccount, transferredAt, history } = settlement;
  const reason = history.at(-1)?.reason;
  return (
    <>
      <Card>
        <SettlementBadge settlement={settlement} />
        <Text variant="title">{formatMoney(amountKrw)}</Text>
        <Text>{t(`settlements.explanations.${getSettlementState(settlement)}`)}</Text>
        {reason && <SummaryRow label={t('settlements.reason')} value={reason} />}
        <SummaryRow
          label={t('settlements.createdAt')}
          value={formatDateTime(settlement.createdAt)}
        />
        {transferredAt && amountKrw > 0 && (
          <SummaryRow
            label={t('settlements.transferredAt')}
            value={formatDateTime(transferredAt)}
          />
        )}
        {bankAccount && amountKrw > 0 && (
          <SummaryRow
            label={t('settlements.account')}
            value={`${t(`account.banks.${bankAccount.bank}`)} ${bankAccount.accountNo}`}
          />
        )}
      </Card>
      {jobCount > 0 && refundKrw > 0 && (
        <Card>
          <SummaryRow
            label={t('settlements.jobTotal')}
            value={formatMoney(amountKrw + refundKrw)}
          />
          <SummaryRow label={t('settlements.refundTotal')} value={formatMoney(-refundKrw)} />
          <SummaryRow label={t('settlements.amount')} value={formatMoney(amountKrw)} isEmphasized />
        </Card>
      )}
    </>
  );
}

function EntryRow({ entry }: { entry: SettlementEntry }): ReactNode {
  const { t } = useTranslation();
  const title = entry.items.replaceAll('\n', ', ') || t('settlements.unnamedJob');
  const amount = formatMoney(entry.amountKrw);
  const entryType = getLedgerEntryType(entry);
  const detail = `${formatDate(entry.date)} · ${t(`settlements.entryTypes.${entryType}`)}`;
  return (
    <Card
      accessibilityLabel={`${title}, ${amount}, ${detail}`}
      onPress={() =>
        openRecordRow({ recordType: 'carry_out_job', id: entry.jobId, title, details: [detail] })
      }
    >
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" numberOfLines={2} className="shrink">
            {title}
          </Text>
          <Text weight="bold" color={entryType === 'job' ? 'primary' : 'muted'}>
            {amount}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

export function SettlementScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const query = useSettlement(id);
  const exportMutation = useExportSettlement(id);
  return (
    <QueryScreen
      isAttachable={false}
      title={t('settlements.title')}
      query={query}
      renderFooter={({ entries }) =>
        entries.length > 0 && (
          <Button
            label={t('settlements.export')}
            variant="outline"
            icon="download"
            isLoading={exportMutation.isPending}
            requiresNetwork
            onPress={() => exportMutation.mutate()}
          />
        )
      }
    >
      {(settlement) => (
        <>
          <SettlementSummary settlement={settlement} />
          {settlement.entries.length > 0 && (
            <Section title={t('settlements.entries')}>
              {settlement.entries.map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </Section>
          )}
        </>
      )}
    </QueryScreen>
  );
}
