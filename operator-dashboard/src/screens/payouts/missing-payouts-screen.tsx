'use client';

import {
  type OperatorPayout,
  PAYOUT_STATUSES,
  type PayoutStatus,
} from '@holgabun/contracts/payouts';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listPayouts, resolvePayout } from '../../api/payouts';
import { Badge, type Tone } from '../../components/badge';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { Detail, DetailList } from '../../components/details';
import { Dialog } from '../../components/dialogs/dialog';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { usePagedList } from '../../hooks/use-paged-list';
import { useStatusFilter } from '../../hooks/use-status-filter';

const STATUS_TONES: Record<PayoutStatus, Tone> = {
  due: 'info',
  transferred: 'success',
  missing: 'error',
  resolved: 'neutral',
};

function PayoutBadge({ status }: { status: PayoutStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`payouts.statuses.${status}`)}</Badge>;
}

function PayoutDialog({
  payout,
  onClose,
}: {
  payout: OperatorPayout;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatKrw } = useFormatters();
  return (
    <Dialog
      title={`${t(`payouts.recordTypes.${payout.recordType}`)} · ${formatKrw(payout.amountKrw)}`}
      badge={<PayoutBadge status={payout.status} />}
      width="medium"
      onClose={onClose}
      actions={
        <>
          <Link href={`/partners/?id=${payout.partnerId}`} className="link mr-auto">
            {t('common.viewPartner')}
          </Link>
          {payout.status === 'missing' && (
            <ReasonButton
              variant="primary"
              texts={t('payouts.resolve', { returnObjects: true })}
              onConfirm={(request) => resolvePayout(payout.id, request)}
            />
          )}
        </>
      }
    >
      <DetailList>
        <Detail label={t('payouts.seller')}>
          <Contact name={payout.sellerName} phone={payout.sellerPhone} />
        </Detail>
        <Detail label={t('common.partner')}>
          <Contact name={payout.partnerName} phone={payout.partnerPhone} />
        </Detail>
        <Detail label={t('payouts.collectedAt')}>{formatInstant(payout.createdAt)}</Detail>
        <Detail label={t('payouts.transferredAt')}>
          {payout.transferredAt ? formatInstant(payout.transferredAt) : t('payouts.notTransferred')}
        </Detail>
        <Detail label={t('payouts.reportedAt')}>
          {payout.reportedAt && formatInstant(payout.reportedAt)}
        </Detail>
        <Detail label={t('common.resolution')}>{payout.resolution}</Detail>
      </DetailList>
    </Dialog>
  );
}

export function MissingPayoutsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatKrw } = useFormatters();
  const { status, controlProps } = useStatusFilter(
    PAYOUT_STATUSES,
    (value) => t(`payouts.statuses.${value}`),
    'missing',
  );
  const { openId, openRecord, closeRecord } = useOpenRecord();
  const payouts = usePagedList('payouts', listPayouts, { status });
  const openPayout = payouts.data?.find(({ id }) => id === openId);

  const columns: Column<OperatorPayout>[] = [
    {
      header: t('payouts.seller'),
      renderCell: (payout) => <Contact name={payout.sellerName} phone={payout.sellerPhone} />,
    },
    {
      header: t('common.partner'),
      renderCell: (payout) => <Contact name={payout.partnerName} phone={payout.partnerPhone} />,
    },
    {
      header: t('common.service'),
      renderCell: (payout) => t(`payouts.recordTypes.${payout.recordType}`),
    },
    {
      header: t('payouts.collectedAt'),
      kind: 'compact',
      renderCell: (payout) => formatInstant(payout.createdAt),
    },
    {
      header: t('common.amount'),
      kind: 'number',
      renderCell: (payout) => formatKrw(payout.amountKrw),
    },
    { header: t('common.status'), renderCell: (payout) => <PayoutBadge status={payout.status} /> },
  ];

  return (
    <Screen title={t('navigation.missingPayouts')} description={t('payouts.description')}>
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable
          list={payouts}
          columns={columns}
          emptyMessage={t('payouts.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      {openPayout && <PayoutDialog payout={openPayout} onClose={closeRecord} />}
    </Screen>
  );
}
