'use client';

import { calendarDateSchema } from '@holgabun/contracts/common/fields';
import type { IssuedReceipt } from '@holgabun/contracts/donations/donations';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getIssuedReceiptFile, listIssuedReceipts, voidIssuedReceipt } from '../../api/donations';
import { Badge } from '../../components/badge';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { DownloadButton } from '../../components/download-button';
import { DateFilter } from '../../components/filters/date-filter';
import { SearchForm } from '../../components/filters/search-form';
import { RecordAnchor } from '../../components/record-anchor';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useUrlParam } from '../../hooks/use-url-param';

export function ReceiptRegisterScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const [receiptNo, setReceiptNo] = useUrlParam('receiptNo', z.string());
  const [issuedDate, setIssuedDate] = useUrlParam('issuedDate', calendarDateSchema);
  const receipts = usePagedQuery('issuedReceipts', listIssuedReceipts, { receiptNo, issuedDate });
  const voidTexts = t('donations.voidReceipt', { returnObjects: true });
  const getStatusLabel = ({ voidedAt }: IssuedReceipt): string =>
    t(voidedAt ? 'donations.register.voided' : 'donations.register.valid');

  const columns: Column<IssuedReceipt>[] = [
    {
      header: t('donations.register.receiptNo'),
      kind: 'compact',
      renderCell: (receipt) => receipt.receiptNo,
    },
    {
      header: t('donations.register.issuedAt'),
      kind: 'compact',
      renderCell: (receipt) => formatDateTime(receipt.issuedAt),
    },
    {
      header: t('donations.valuation'),
      kind: 'number',
      renderCell: ({ amountKrw }) => (amountKrw === null ? '–' : formatMoney(amountKrw)),
    },
    {
      header: t('common.status'),
      renderCell: (receipt) => (
        <CaptionedText caption={receipt.voidReason}>
          <Badge tone={receipt.voidedAt ? 'neutral' : 'success'}>{getStatusLabel(receipt)}</Badge>
        </CaptionedText>
      ),
    },
    {
      header: t('donations.donor'),
      renderCell: ({ donationId }) =>
        donationId ? (
          <RecordAnchor record={{ type: 'donation', id: donationId }}>
            {t('donations.register.viewDonation')}
          </RecordAnchor>
        ) : (
          t('common.deletedUser')
        ),
    },
    {
      header: t('donations.receipt'),
      renderCell: (receipt) => (
        <div className="flex gap-2">
          <DownloadButton
            label="PDF"
            fileName={`${t('donations.receipt')} ${receipt.receiptNo} (${getStatusLabel(receipt)}).pdf`}
            fetchFile={() => getIssuedReceiptFile(receipt.id)}
          />
          {!receipt.voidedAt && (
            <ReasonButton
              variant="destructive"
              texts={{
                ...voidTexts,
                description: receipt.donationId
                  ? voidTexts.description
                  : t('donations.register.voidWithoutDonor'),
              }}
              onConfirm={(request) => voidIssuedReceipt(receipt.id, request)}
            />
          )}
        </div>
      ),
    },
  ];

  return (
    <Screen
      title={t('donations.register.title')}
      description={t('donations.register.description')}
      actions={
        <Link href="/donations/" className="link">
          {t('donations.register.allDonations')}
        </Link>
      }
    >
      <Card
        toolbar={
          <>
            <SearchForm
              label={t('donations.register.receiptNo')}
              value={receiptNo ?? ''}
              onSearch={setReceiptNo}
            />
            <DateFilter
              label={t('donations.register.issuedAt')}
              value={issuedDate}
              onChange={setIssuedDate}
            />
          </>
        }
      >
        <PagedTable
          list={receipts}
          columns={columns}
          emptyMessage={t('donations.register.empty')}
        />
      </Card>
    </Screen>
  );
}
