import type { UserRecord } from '@holgabun/contracts/support/operator-users';
import type { TFunction } from 'i18next';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listUserAssignments, listUserRecords } from '../../api/users';
import { Badge } from '../../components/badge';
import { CaptionedText } from '../../components/captioned-text';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { getRecordHref } from '../../config/record-links';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { type PagedQuery, usePagedQuery } from '../../hooks/use-paged-query';

const FAILURE_STATUSES = ['collection_failed', 'overdue', 'missed', 'unclaimed'];

/** The `link.name` of a sale, a clothes pickup or a donation is its owner's name, not its item. */
function formatRecordItem(t: TFunction, { link, title }: UserRecord): string | null {
  switch (link?.type) {
    case 'sale_listing':
      return t(`saleListings.categories.${title}`, { defaultValue: title });
    case 'donation':
      return t(`donations.kinds.${title}`, { defaultValue: title });
    case 'clothes_pickup':
      return null;
    default:
      return link?.name ?? title;
  }
}

/** Uses the wording of the record's own page. A status that only the app derives has none. */
function RecordStatusBadge({
  record: { recordType, status, isActive },
}: {
  record: UserRecord;
}): ReactNode {
  const { t } = useTranslation();
  const options = { returnObjects: true } as const;
  const labelsByType: Partial<Record<UserRecord['recordType'], Record<string, string>>> = {
    order: t('orders.statuses', options),
    share_post: t('sharePosts.statuses', options),
    pickup_request: t('sharePosts.requestStatuses', options),
    carry_out: t('carryOut.statuses', options),
    sale_listing: t('trades.statuses', options),
    clothes_pickup: t('trades.statuses', options),
    donation: t('donations.statuses', options),
    construction_report: t('construction.statuses', options),
    carry_out_job: t('carryOut.statuses', options),
    sale_job: t('trades.statuses', options),
    clothes_job: t('trades.statuses', options),
  };
  const activeTone = FAILURE_STATUSES.includes(status) ? 'error' : 'info';
  return (
    <Badge tone={isActive ? activeTone : 'neutral'}>
      {labelsByType[recordType]?.[status] ?? t(isActive ? 'users.active' : 'users.finished')}
    </Badge>
  );
}

function RecordTable({ records }: { records: PagedQuery<UserRecord> }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatDateTime, formatMoney } = useFormatters();
  const { openRecord } = useOpenRecord();

  /** An order opens on this page, and any other record on the page of its service. */
  function openRow({ link }: UserRecord): void {
    if (link?.type === 'order') {
      openRecord(link);
    } else if (link) {
      router.push(getRecordHref(link));
    }
  }

  const columns: Column<UserRecord>[] = [
    {
      header: t('users.record'),
      renderCell: (record) => (
        <CaptionedText caption={formatRecordItem(t, record)}>
          {t(`recordTypes.${record.recordType}`)}
        </CaptionedText>
      ),
    },
    {
      header: t('users.date'),
      kind: 'compact',
      renderCell: ({ date }) => date && formatDate(date),
    },
    {
      header: t('common.amount'),
      kind: 'number',
      renderCell: ({ amountKrw }) => amountKrw !== null && formatMoney(amountKrw),
    },
    {
      header: t('common.submittedAt'),
      kind: 'compact',
      renderCell: ({ createdAt }) => formatDateTime(createdAt),
    },
    { header: t('common.status'), renderCell: (record) => <RecordStatusBadge record={record} /> },
  ];
  return (
    <PagedTable
      list={records}
      columns={columns}
      emptyMessage={t('users.emptyList')}
      onOpenRow={openRow}
    />
  );
}

export function UserRecords({ userId }: { userId: string }): ReactNode {
  return <RecordTable records={usePagedQuery('userRecords', listUserRecords, { userId })} />;
}

export function UserAssignments({ userId }: { userId: string }): ReactNode {
  return (
    <RecordTable records={usePagedQuery('userAssignments', listUserAssignments, { userId })} />
  );
}
