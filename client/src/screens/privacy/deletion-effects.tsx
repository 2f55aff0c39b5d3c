import type {
  DeletionSummary,
  OpenRecordCount,
} from '@holgabun/contracts/aggregation/account-deletion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SERVICE_ICONS } from '../../components/activity-card';
import { ListGroup, ListRow, Notice, Section, SummaryRow } from '../../components/ui';
import { formatMoney } from '../../localization/formatters';

const OUTSTANDING_AMOUNT_NAMES = ['receivableKrw', 'payableKrw'] as const;

const EFFECT_ROWS = [
  { name: 'signOut', icon: 'logout' },
  { name: 'purge', icon: 'delete-clock-outline' },
  { name: 'retention', icon: 'scale-balance' },
] as const;

function OpenRecordRow({ recordType, count }: OpenRecordCount): ReactNode {
  const { t } = useTranslation();
  if (recordType === 'started_carry_out') {
    return (
      <Notice
        tone="warning"
        title={t('carryOut.startedAtDeletion.title')}
        message={t('carryOut.startedAtDeletion.message')}
      />
    );
  }
  if (recordType === 'donation_receipt') {
    return (
      <ListRow
        icon="receipt-text-outline"
        title={t('donations.receipt.pending')}
        subtitle={t('donations.receipt.pendingAtDeletion')}
        value={t('privacy.deletion.recordCount', { count })}
      />
    );
  }
  if (recordType === 'partner') {
    return (
      <ListRow
        icon="truck-outline"
        title={t('privacy.deletion.partner.title')}
        subtitle={t('privacy.deletion.partner.detail')}
      />
    );
  }
  return (
    <ListRow
      icon={SERVICE_ICONS[recordType]}
      title={t(`activity.types.${recordType}`)}
      value={t('privacy.deletion.recordCount', { count })}
    />
  );
}

export function DeletionEffects({ summary }: { summary: DeletionSummary }): ReactNode {
  const { t } = useTranslation();
  const { refundKrw } = summary;
  const startedCarryOuts = summary.openRecords.find(
    ({ recordType }) => recordType === 'started_carry_out',
  );
  const openRecords = summary.openRecords.filter((openRecord) => openRecord !== startedCarryOuts);

  return (
    <>
      {OUTSTANDING_AMOUNT_NAMES.filter((name) => summary[name] > 0).map((name) => (
        <Notice
          key={name}
          tone="warning"
          title={t(`privacy.deletion.${name}.title`, { amount: formatMoney(summary[name]) })}
          message={t(`privacy.deletion.${name}.detail`)}
        />
      ))}

      {startedCarryOuts && <OpenRecordRow {...startedCarryOuts} />}

      {openRecords.length > 0 && (
        <Section title={t('privacy.deletion.openRecordsTitle')}>
          <ListGroup>
            {openRecords.map((openRecord) => (
              <OpenRecordRow key={openRecord.recordType} {...openRecord} />
            ))}
            {refundKrw > 0 && (
              <View className="p-4">
                <SummaryRow
                  label={t('privacy.deletion.refund')}
                  value={formatMoney(refundKrw)}
                  isEmphasized
                />
              </View>
            )}
          </ListGroup>
        </Section>
      )}

      <Section title={t('privacy.deletion.effectsTitle')}>
        <ListGroup>
          {EFFECT_ROWS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              tone="neutral"
              title={t(`privacy.deletion.effects.${name}.title`)}
              subtitle={t(`privacy.deletion.effects.${name}.detail`)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
