'use client';

import {
  AUDIT_TARGET_TYPES,
  type AuditEntry,
  auditLogQuerySchema,
  type AuditTargetType,
} from '@holgabun/contracts/identity/audit-log';
import { idSchema } from '@holgabun/contracts/common/fields';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listAuditEntries, listOperators } from '../../api/operators';
import { Card } from '../../components/card';
import { Select } from '../../components/filters/select';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useUrlParam } from '../../hooks/use-url-param';
import { AuditDetailList } from './audit-detail-list';

/** The pages that can open a record by its id. */
const RECORD_PATHS: Partial<Record<AuditTargetType, string>> = {
  order: '/orders/',
  partner: '/partners/',
  carry_out: '/carry-out/',
  donation: '/donations/',
  dictionary_entry: '/dictionary/',
  operator: '/accounts/',
};

function findTargetHref({ targetType, targetId, details }: AuditEntry): string | undefined {
  if (details.partnerId) {
    return `/partners/?id=${details.partnerId}`;
  }
  const path = RECORD_PATHS[targetType];
  return path && targetId ? `${path}?id=${targetId}` : undefined;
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
  const { data: operators = [] } = usePagedQuery('operators', listOperators, {});

  const operatorOptions = [
    { value: '', label: t('auditLog.allOperators') },
    ...operators.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const targetOptions = [
    { value: '', label: t('auditLog.allTargets') },
    ...AUDIT_TARGET_TYPES.map((value) => ({ value, label: t(`auditLog.targetTypes.${value}`) })),
  ];

  function renderTarget(entry: AuditEntry): ReactNode {
    const label = t(`auditLog.targetTypes.${entry.targetType}`);
    const href = findTargetHref(entry);
    return href ? (
      <Link href={href} prefetch={false} className="link">
        {label}
      </Link>
    ) : (
      label
    );
  }

  const columns: Column<AuditEntry>[] = [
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
    { header: t('auditLog.target'), kind: 'compact', renderCell: renderTarget },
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
            <Select
              label={t('common.actors.operator')}
              value={operatorId ?? ''}
              options={operatorOptions}
              onChange={setOperatorId}
            />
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
