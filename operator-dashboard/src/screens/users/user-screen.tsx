'use client';

import { idSchema } from '@holgabun/contracts/common/fields';
import { formatPhone } from '@holgabun/contracts/common/phone';
import type { OperatorUser } from '@holgabun/contracts/support/operator-users';
import { skipToken, useQuery } from '@tanstack/react-query';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getUser } from '../../api/users';
import { Card } from '../../components/card';
import { Detail, DetailList } from '../../components/details';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { PermissionGuard } from '../../components/permission-guard';
import { QueryBoundary } from '../../components/query-states';
import { RecordAnchor } from '../../components/record-anchor';
import { Screen } from '../../components/screen';
import { UserSanctions } from '../../components/user-sanctions';
import { useFormatters } from '../../hooks/use-formatters';
import { useUrlParam } from '../../hooks/use-url-param';
import { OpenOrderDialog } from '../orders/order-dialog';
import { NotFoundScreen } from '../shell/not-found-screen';
import { ReattachDialog } from './reattach-dialog';
import { UserReports, UserSmsMessages, UserTickets } from './user-correspondence';
import { UserAssignments, UserRecords } from './user-records';
import { UserPayments, UserRefunds } from './user-transactions';

const tabSchema = z.enum([
  'records',
  'assignments',
  'payments',
  'refunds',
  'tickets',
  'reports',
  'sms',
]);

const LISTS_BY_TAB = {
  records: UserRecords,
  assignments: UserAssignments,
  payments: UserPayments,
  refunds: UserRefunds,
  tickets: UserTickets,
  reports: UserReports,
  sms: UserSmsMessages,
};

function UserDetails({ user: { profile, createdAt } }: { user: OperatorUser }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <DetailList>
      {profile && (
        <>
          <Detail label={t('common.phone')}>
            {profile.phone ? formatPhone(profile.phone) : t('users.noPhone')}
          </Detail>
          <Detail label={t('users.formerPhone')}>
            {profile.formerPhone && formatPhone(profile.formerPhone)}
          </Detail>
          <Detail label={t('common.address')}>{profile.addresses.join('\n')}</Detail>
          <Detail label={t('common.partner')}>
            {profile.partner && (
              <RecordAnchor record={profile.partner}>{profile.partner.name}</RecordAnchor>
            )}
          </Detail>
          <Detail label={t('users.language')}>{t(`users.languages.${profile.language}`)}</Detail>
          <Detail label={t('users.lastActiveAt')}>{formatDateTime(profile.lastActiveAt)}</Detail>
        </>
      )}
      <Detail label={t('users.createdAt')}>{formatDateTime(createdAt)}</Detail>
    </DetailList>
  );
}

function UserHistory({ user }: { user: OperatorUser }): ReactNode {
  const { t } = useTranslation();
  const [tab = 'records', setTab] = useUrlParam('tab', tabSchema);
  const options = tabSchema.options
    .filter((value) => value !== 'assignments' || user.profile?.partner)
    .map((value) => ({ value, label: t(`users.tabs.${value}`) }));
  const List = LISTS_BY_TAB[tab];
  return (
    <Card
      toolbar={
        <SegmentedControl
          label={t('common.history')}
          value={tab}
          options={options}
          onChange={setTab}
        />
      }
    >
      <List userId={user.id} />
    </Card>
  );
}

function UserActions({ user: { id, profile } }: { user: OperatorUser }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PermissionGuard permission="read_audit_log">
        <Link href={`/access-log/?userId=${id}`} prefetch={false} className="link mr-2 self-center">
          {t('users.viewAccessLog')}
        </Link>
      </PermissionGuard>
      {profile && (
        <DialogButton label={t('users.reattach.label')}>
          {(closeDialog) => (
            <ReattachDialog userId={id} currentPhone={profile.phone} onClose={closeDialog} />
          )}
        </DialogButton>
      )}
    </>
  );
}

export function UserScreen(): ReactNode {
  const { t } = useTranslation();
  const [userId] = useUrlParam('userId', idSchema);
  const query = useQuery({
    queryKey: ['user', userId],
    queryFn: userId ? () => getUser(userId) : skipToken,
  });
  if (!userId) {
    return <NotFoundScreen />;
  }
  const profile = query.data?.profile;
  return (
    <Screen
      title={profile === null ? t('common.deletedUser') : profile?.displayName || t('users.user')}
      description={t('users.description')}
      actions={query.data && <UserActions user={query.data} />}
    >
      <QueryBoundary query={query}>
        {(user) => (
          <>
            <div className="grid items-start gap-5 xl:grid-cols-[3fr_2fr]">
              <div className="rounded-card bg-surface">
                <UserDetails user={user} />
              </div>
              <Card>
                <div className="p-5">
                  <UserSanctions userId={user.id} />
                </div>
              </Card>
            </div>
            <UserHistory user={user} />
          </>
        )}
      </QueryBoundary>
      <OpenOrderDialog />
    </Screen>
  );
}
