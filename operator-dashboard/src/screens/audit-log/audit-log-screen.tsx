'use client';

import type { LinkedAuditEntry } from '@holgabun/contracts/aggregation/operator-logs';
import { AUDIT_TARGET_TYPES, auditLogQuerySchema } from '@holgabun/contracts/identity/audit-log';
import { idSchema } from '@holgabun/contracts/common/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listAuditEntries } from '../../api/operator-logs';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { Select } from '../../components/filters/select';
import { RecordAnchor } from '../../components/record-anchor';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useUrlParam } from '../../hooks/use-url-param';
import { AuditDetailList } from './audit-detail-list';
import { OperatorFilter } from './operator-filter';

function AuditTarget({ entry: { targetType, target } }: { entry: LinkedAuditEntry }): ReactNode {
  const { t } = useTranslation();
  const label = t(`recordTypes.${targetType}`);
  if (!target) {
    return label;
  }
  return (
    <CaptionedText caption={target.name && label}>
      <RecordAnchor record={target}>{target.name || label}</RecordAnchor>
    </CaptionedText>
  );
}

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [operatorId, setOperatorId] = useUrlParam('operatorId', idSchema);
  const [targetType, setTargetType] = useUrlParam(
    'targetType',
    auditLogQuerySchema.shape.targetType,
  );
  const entries = usePagedQuery('auditEntries', listAuditEntries, { operatorId, targetType });

  const targetOptions = [
    { value: '', label: t('auditLog.allTargets') },
    ...AUDIT_TARGET_TYPES.map((value) => ({ value, label: t(`recordTypes.${value}`) })),
  ];

  const columns: Column<LinkedAuditEntry>[] = [
    {
      header: t('auditLog.time'),
      kind: 'compact',
      renderCell: (entry) => formatDateTime(entry.createdAt),
    },
    {
      header: t('common.actors.operator'),
      kind: 'compact',
      renderCell: (entry) => entry.operatorName,
    },
    { header: t('auditLog.target'), renderCell: (entry) => <AuditTarget entry={entry} /> },
    {
      header: t('auditLog.action'),
      kind: 'compact',
      renderCell: (entry) => t(`auditLog.actions.${entry.action}`),
    },
    {
      header: t('auditLog.details'),
      renderCell: (entry) => <AuditDetailList details={entry.details} />,
    },
  ];

  return (
    <Screen title={t('navigation.auditLog')} description={t('auditLog.description')}>
      <Card
        toolbar={
          <>
            <OperatorFilter operatorId={operatorId} onChange={setOperatorId} />
            <Select
              label={t('auditLog.target')}
              value={targetType ?? ''}
              options={targetOptions}
              onChange={setTargetType}
            />
          </>
        }
      >
        <PagedTable list={entries} columns={columns} emptyMessage={t('auditLog.empty')} />
      </Card>
    </Screen>
  );
}
