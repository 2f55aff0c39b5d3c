'use client';

import { formatBusinessNo } from '@holgabun/contracts/partners/business-number';
import { searchQuerySchema } from '@holgabun/contracts/common/fields';
import { PARTNER_CHECKS, PARTNER_STATUSES } from '@holgabun/contracts/partners/partner-rules';
import type { Partner } from '@holgabun/contracts/partners/partners';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPartner, listPartners } from '../../api/partners';
import { Badge } from '../../components/badge';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { RecordDialogLoader } from '../../components/dialogs/record-dialog-loader';
import { SearchForm } from '../../components/filters/search-form';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { useUrlParam } from '../../hooks/use-url-param';
import { PartnerDialog } from './partner-dialog';
import { PartnerStatusBadge } from './partner-status-badge';

function formatCheckProgress({ verification }: Partner): string {
  const passedCount = PARTNER_CHECKS.filter((check) => verification[check]).length;
  return `${passedCount} / ${PARTNER_CHECKS.length}`;
}

export function PartnersScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [searchText, setSearchText] = useUrlParam('q', searchQuerySchema);
  // A search looks through every status unless the operator picked one.
  const { status, controlProps } = useStatusFilter(
    PARTNER_STATUSES,
    (value) => t(`partners.statuses.${value}`),
    searchText ? undefined : 'pending',
  );
  const { openRecord } = useOpenRecord();
  const partners = usePagedQuery('partners', listPartners, { q: searchText, status });

  const columns: Column<Partner>[] = [
    {
      header: t('common.partner'),
      renderCell: (partner) => (
        <CaptionedText caption={formatBusinessNo(partner.businessNo)}>
          {partner.businessName}
        </CaptionedText>
      ),
    },
    { header: t('partners.representative'), renderCell: (partner) => partner.representativeName },
    {
      header: t('partners.services'),
      renderCell: ({ kinds }) => kinds.map((kind) => t(`partners.kinds.${kind}`)).join(', '),
    },
    { header: t('partners.checks'), kind: 'compact', renderCell: formatCheckProgress },
    {
      header: t('partners.rating'),
      kind: 'compact',
      renderCell: ({ rating, reviewCount }) =>
        reviewCount > 0 ? `${rating.toFixed(1)} (${reviewCount})` : t('partners.unrated'),
    },
    {
      header: t('common.submittedAt'),
      kind: 'compact',
      renderCell: (partner) => formatDateTime((partner.pendingChange ?? partner).createdAt),
    },
    {
      header: t('common.status'),
      renderCell: (partner) => (
        <span className="flex flex-wrap gap-1">
          <PartnerStatusBadge status={partner.status} />
          {partner.pendingChange && <Badge tone="warning">{t('partners.pendingChange')}</Badge>}
        </span>
      ),
    },
  ];

  return (
    <Screen title={t('navigation.partners')} description={t('partners.description')}>
      <Card
        toolbar={
          <>
            <SegmentedControl {...controlProps} />
            <SearchForm
              label={t('partners.find')}
              value={searchText ?? ''}
              onSearch={setSearchText}
            />
          </>
        }
      >
        <PagedTable
          list={partners}
          columns={columns}
          emptyMessage={t('partners.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      <RecordDialogLoader recordName="partner" fetchRecord={getPartner}>
        {(partner, closeDialog) => <PartnerDialog partner={partner} onClose={closeDialog} />}
      </RecordDialogLoader>
    </Screen>
  );
}
