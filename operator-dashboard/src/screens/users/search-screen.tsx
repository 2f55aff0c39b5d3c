'use client';

import { formatPhone } from '@holgabun/contracts/common/phone';
import {
  MAX_SEARCH_RESULT_COUNT,
  operatorSearchQuerySchema,
  type OperatorSearchResult,
  type RecordMatch,
  type UserMatch,
} from '@holgabun/contracts/support/search';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findMatches } from '../../api/support';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { SearchForm } from '../../components/filters/search-form';
import { Notice } from '../../components/notice';
import { EmptyState, QueryBoundary } from '../../components/query-states';
import { Screen } from '../../components/screen';
import { type Column, DataTable } from '../../components/tables/data-table';
import { getRecordHref } from '../../config/record-links';
import { useFormatters } from '../../hooks/use-formatters';
import { useUrlParam } from '../../hooks/use-url-param';

function SearchResults({ users, records, isTruncated }: OperatorSearchResult): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateTime, formatRegion } = useFormatters();

  const userColumns: Column<UserMatch>[] = [
    {
      header: t('common.name'),
      renderCell: (user) => (
        <CaptionedText caption={user.businessName}>
          {user.displayName || t('users.unnamed')}
        </CaptionedText>
      ),
    },
    {
      header: t('common.phone'),
      kind: 'compact',
      renderCell: ({ phone, formerPhone }) => (
        <CaptionedText
          caption={formerPhone && `${t('users.formerPhone')} ${formatPhone(formerPhone)}`}
        >
          {phone ? formatPhone(phone) : t('users.noPhone')}
        </CaptionedText>
      ),
    },
    {
      header: t('common.district'),
      renderCell: ({ districtCode }) => districtCode && formatRegion(districtCode),
    },
    {
      header: t('users.lastActiveAt'),
      kind: 'compact',
      renderCell: (user) => formatDateTime(user.lastActiveAt),
    },
  ];
  const recordColumns: Column<RecordMatch>[] = [
    {
      header: t('users.record'),
      renderCell: ({ record }) => (
        <CaptionedText caption={t(`recordTypes.${record.type}`)}>{record.name}</CaptionedText>
      ),
    },
    {
      header: t('users.user'),
      renderCell: (match) => <Contact userId={match.userId} name={match.displayName} />,
    },
    { header: t('common.district'), renderCell: (match) => formatRegion(match.districtCode) },
    {
      header: t('common.submittedAt'),
      kind: 'compact',
      renderCell: (match) => formatDateTime(match.createdAt),
    },
  ];

  if (users.length === 0 && records.length === 0) {
    return (
      <Card>
        <EmptyState message={t('users.noMatch')} />
      </Card>
    );
  }
  return (
    <>
      {isTruncated && (
        <Notice tone="info">{t('users.truncated', { limit: MAX_SEARCH_RESULT_COUNT })}</Notice>
      )}
      {users.length > 0 && (
        <Card title={t('users.matchingUsers')}>
          <DataTable
            rows={users}
            columns={userColumns}
            onOpenRow={({ userId }) => router.push(getRecordHref({ type: 'user', id: userId }))}
          />
        </Card>
      )}
      {records.length > 0 && (
        <Card title={t('users.matchingRecords')}>
          <DataTable
            rows={records}
            columns={recordColumns}
            onOpenRow={({ record }) => router.push(getRecordHref(record))}
          />
        </Card>
      )}
    </>
  );
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [q, setQ] = useUrlParam('q', operatorSearchQuerySchema.shape.q);
  const query = useQuery({
    queryKey: ['search', q],
    queryFn: q ? () => findMatches(q) : skipToken,
  });
  return (
    <Screen title={t('navigation.users')} description={t('users.searchDescription')}>
      <SearchForm label={t('users.search')} value={q ?? ''} onSearch={setQ} />
      {q ? (
        <QueryBoundary query={query}>{(result) => <SearchResults {...result} />}</QueryBoundary>
      ) : (
        <Card>
          <EmptyState message={t('users.searchHint')} />
        </Card>
      )}
    </Screen>
  );
}
