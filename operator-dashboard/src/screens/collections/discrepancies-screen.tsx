'use client';

import {
  decideDiscrepancyRequestSchema,
  type Discrepancy,
  DISCREPANCY_DECISIONS,
  DISCREPANCY_STATUSES,
} from '@holgabun/contracts/collections/discrepancies';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { decideDiscrepancy, listDiscrepancies } from '../../api/collections';
import { Badge } from '../../components/badge';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { SelectField, TextAreaField } from '../../components/form-fields';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { RecordAnchor } from '../../components/record-anchor';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { useFormatters } from '../../hooks/use-formatters';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { useZodForm } from '../../hooks/use-zod-form';

function DecisionDialog({
  discrepancy: { id, amountKrw, status },
  onClose,
}: {
  discrepancy: Discrepancy;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(decideDiscrepancyRequestSchema, { reason: '', expectedStatus: status });
  const options = DISCREPANCY_DECISIONS.filter((value) => value !== status).map((value) => ({
    value,
    label: t(`discrepancies.decisions.${value}`, { amountKrw }),
  }));
  return (
    <FormDialog
      texts={t('discrepancies.decide', { returnObjects: true })}
      form={form}
      onSubmit={(request, idempotencyKey) => decideDiscrepancy(id, request, idempotencyKey)}
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="status"
        label={t('common.resolution')}
        options={[{ value: '', label: t('common.select') }, ...options]}
      />
      <TextAreaField control={form.control} name="reason" label={t('common.reason')} />
    </FormDialog>
  );
}

function Decision({ discrepancy }: { discrepancy: Discrepancy }): ReactNode {
  const { t } = useTranslation();
  const isOpen = discrepancy.status === 'open';
  return (
    <div className="flex flex-wrap items-center justify-between gap-3">
      {!isOpen && (
        <div>
          <CaptionedText caption={discrepancy.decisionReason}>
            <Badge tone="neutral">{t(`discrepancies.statuses.${discrepancy.status}`)}</Badge>
          </CaptionedText>
        </div>
      )}
      <DialogButton
        label={t(isOpen ? 'discrepancies.decide.label' : 'discrepancies.changeDecision')}
      >
        {(closeDialog) => <DecisionDialog discrepancy={discrepancy} onClose={closeDialog} />}
      </DialogButton>
    </div>
  );
}

export function DiscrepanciesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatRegion } = useFormatters();
  const { status, controlProps } = useStatusFilter(
    DISCREPANCY_STATUSES,
    (value) => t(`discrepancies.statuses.${value}`),
    'open',
  );
  const discrepancies = usePagedQuery('discrepancies', listDiscrepancies, { status });
  const columns: Column<Discrepancy>[] = [
    {
      header: t('orders.reservationNo'),
      kind: 'compact',
      renderCell: (row) => (
        <CaptionedText caption={formatRegion(row.districtCode)}>
          <RecordAnchor record={{ type: 'order', id: row.orderId }}>
            {formatReservationNo(row.reservationNo)}
          </RecordAnchor>
        </CaptionedText>
      ),
    },
    {
      header: t('common.item'),
      renderCell: ({ items }) =>
        items.map((item) => `${item.itemName} ${item.sizeLabel} ×${item.qty}`).join(', '),
    },
    {
      header: t('discrepancies.collectedAt'),
      kind: 'compact',
      renderCell: (row) => formatDateTime(row.collectedAt),
    },
    {
      header: t('discrepancies.amount'),
      kind: 'number',
      renderCell: (row) => formatMoney(row.amountKrw),
    },
    { header: t('common.resolution'), renderCell: (row) => <Decision discrepancy={row} /> },
  ];
  return (
    <Screen title={t('navigation.discrepancies')} description={t('discrepancies.description')}>
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable
          list={discrepancies}
          columns={columns}
          emptyMessage={t('discrepancies.empty')}
        />
      </Card>
    </Screen>
  );
}
