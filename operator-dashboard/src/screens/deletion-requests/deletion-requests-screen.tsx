'use client';

import {
  DELETION_STATUSES,
  type DeletionRequest,
  type DeletionStatus,
} from '@holgabun/contracts/aggregation/account-deletion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listDeletionRequests } from '../../api/deletion-requests';
import { Badge, type Tone } from '../../components/badge';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';

const STATUS_TONES: Record<DeletionStatus, Tone> = {
  pending: 'warning',
  failed: 'error',
  purged: 'neutral',
};

export function DeletionRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const { status, controlProps } = useStatusFilter(DELETION_STATUSES, (value) =>
    t(`deletionRequests.statuses.${value}`),
  );
  const requests = usePagedQuery('deletionRequests', listDeletionRequests, { status });

  const columns: Column<DeletionRequest>[] = [
    {
      header: t('deletionRequests.user'),
      renderCell: (request) => <Contact name={request.displayName} phone={request.phone} />,
    },
    {
      header: t('deletionRequests.createdAt'),
      renderCell: (request) => (
        <CaptionedText caption={t(`deletionRequests.sources.${request.source}`)}>
          {formatDateTime(request.createdAt)}
        </CaptionedText>
      ),
    },
    {
      header: t('deletionRequests.purgedAt'),
      renderCell: (request) => formatDateTime(request.purgedAt ?? request.purgeDueAt),
    },
    {
      header: t('deletionRequests.receivable'),
      kind: 'number',
      renderCell: (request) => formatMoney(request.receivableKrw),
    },
    {
      header: t('deletionRequests.payable'),
      kind: 'number',
      renderCell: (request) => formatMoney(request.payableKrw),
    },
    {
      header: t('common.status'),
      renderCell: (request) => (
        <Badge tone={STATUS_TONES[request.status]}>
          {t(`deletionRequests.statuses.${request.status}`)}
        </Badge>
      ),
    },
  ];

  return (
    <Screen
      title={t('navigation.deletionRequests')}
      description={t('deletionRequests.description')}
    >
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable list={requests} columns={columns} emptyMessage={t('deletionRequests.empty')} />
      </Card>
    </Screen>
  );
}
