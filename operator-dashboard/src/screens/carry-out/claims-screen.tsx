'use client';

import { CLAIM_STATUSES, type ClaimType } from '@holgabun/contracts/carry-out/carry-out-claims';
import { calculatePaidTotal } from '@holgabun/contracts/carry-out/carry-out-rules';
import type { OperatorClaim } from '@holgabun/contracts/carry-out/operator-carry-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getClaim, listClaims } from '../../api/carry-out';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { RecordDialogLoader } from '../../components/dialogs/record-dialog-loader';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { ClaimDialog } from './claim-dialog';
import { ClaimStatusBadge } from './status-badges';

function ClaimsScreen({ type, title }: { type: ClaimType; title: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const { status, controlProps } = useStatusFilter(
    CLAIM_STATUSES,
    (value) => t(`claims.statuses.${value}`),
    'pending',
  );
  const { openRecord } = useOpenRecord();
  const claims = usePagedQuery('claims', listClaims, { type, status });

  const reasonColumn: Column<OperatorClaim> =
    type === 'dispute'
      ? {
          header: t('common.reason'),
          renderCell: (claim) => <span className="line-clamp-2 max-w-xs">{claim.reason}</span>,
        }
      : {
          header: t('claims.lowerPrice'),
          kind: 'number',
          renderCell: (claim) => formatMoney(claim.lowerPriceKrw ?? 0),
        };
  const columns: Column<OperatorClaim>[] = [
    {
      header: t('common.resident'),
      kind: 'compact',
      renderCell: ({ request }) => (
        <Contact name={request.customerName} phone={request.customerPhone} />
      ),
    },
    {
      header: t('common.partner'),
      renderCell: ({ request }) => <Contact name={request.businessName} />,
    },
    {
      header: t('carryOut.price'),
      kind: 'number',
      renderCell: ({ request }) => formatMoney(calculatePaidTotal(request)),
    },
    reasonColumn,
    {
      header: t('common.submittedAt'),
      kind: 'compact',
      renderCell: (claim) => formatDateTime(claim.createdAt),
    },
    {
      header: t('common.status'),
      renderCell: (claim) => <ClaimStatusBadge status={claim.status} />,
    },
  ];

  return (
    <Screen title={title} description={t(`claims.descriptions.${type}`)}>
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable
          list={claims}
          columns={columns}
          emptyMessage={t('claims.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      <RecordDialogLoader recordName="claim" fetchRecord={getClaim}>
        {(claim, closeDialog) => <ClaimDialog claim={claim} onClose={closeDialog} />}
      </RecordDialogLoader>
    </Screen>
  );
}

export function PriceClaimsScreen(): ReactNode {
  const { t } = useTranslation();
  return <ClaimsScreen type="price_claim" title={t('navigation.priceClaims')} />;
}

export function DisputesScreen(): ReactNode {
  const { t } = useTranslation();
  return <ClaimsScreen type="dispute" title={t('navigation.disputes')} />;
}
