'use client';

import {
  calculatePaidTotal,
  CARRY_OUT_STATUS_TRANSITIONS,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import {
  CARRY_OUT_STATUS_FILTERS,
  type OperatorCarryOut,
  type OperatorCarryOutDetail,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import { formatItemsTitle } from '@holgabun/contracts/carry-out/item-list';
import { canTransition } from '@holgabun/contracts/common/status-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelCarryOut, getCarryOut, listCarryOuts } from '../../api/carry-out';
import { CaptionedText } from '../../components/captioned-text';
import { Card } from '../../components/card';
import { Contact } from '../../components/contact';
import { Dialog } from '../../components/dialogs/dialog';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { RecordDialogLoader } from '../../components/dialogs/record-dialog-loader';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import type { Column } from '../../components/tables/data-table';
import { PagedTable } from '../../components/tables/paged-table';
import { Timeline } from '../../components/timeline';
import { useFormatters } from '../../hooks/use-formatters';
import { useOpenRecord } from '../../hooks/use-open-record';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { CarryOutDetails, CarryOutPhotos } from './carry-out-details';
import { CarryOutStatusBadge } from './status-badges';

function CarryOutDialog({
  request,
  onClose,
}: {
  request: OperatorCarryOutDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const actions = canTransition(CARRY_OUT_STATUS_TRANSITIONS, request.status, 'cancelled') && (
    <ReasonButton
      variant="destructive"
      texts={t('carryOut.cancel', { returnObjects: true })}
      onConfirm={(reasonRequest) => cancelCarryOut(request.id, reasonRequest)}
    />
  );
  return (
    <Dialog
      title={t('carryOut.request')}
      badge={<CarryOutStatusBadge request={request} />}
      width="medium"
      actions={actions}
      onClose={onClose}
    >
      {request.isOverdue && <Notice tone="warning">{t('carryOut.overdueNotice')}</Notice>}
      <CarryOutDetails request={request} />
      <CarryOutPhotos request={request} />
      <Timeline
        history={request.history}
        statusLabels={t('carryOut.statuses', { returnObjects: true })}
      />
    </Dialog>
  );
}

export function CarryOutScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatRegion } = useFormatters();
  const { status, controlProps } = useStatusFilter(CARRY_OUT_STATUS_FILTERS, (value) =>
    t(`carryOut.statuses.${value}`),
  );
  const { openRecord } = useOpenRecord();
  const requests = usePagedQuery('carryOuts', listCarryOuts, { status });

  const columns: Column<OperatorCarryOut>[] = [
    {
      header: t('common.resident'),
      kind: 'compact',
      renderCell: (request) => (
        <Contact name={request.customerName} phone={request.customerPhone} />
      ),
    },
    {
      header: t('common.item'),
      renderCell: (request) => (
        <CaptionedText caption={formatRegion(request.address.districtCode)}>
          <span className="line-clamp-1 max-w-xs">{formatItemsTitle(request.items)}</span>
        </CaptionedText>
      ),
    },
    { header: t('common.partner'), renderCell: (request) => request.businessName ?? '–' },
    {
      header: t('carryOut.date'),
      kind: 'compact',
      renderCell: (request) => formatDate(request.date),
    },
    {
      header: t('carryOut.price'),
      kind: 'number',
      renderCell: (request) =>
        request.priceKrw === null ? '–' : formatMoney(calculatePaidTotal(request)),
    },
    {
      header: t('common.status'),
      renderCell: (request) => <CarryOutStatusBadge request={request} />,
    },
  ];

  return (
    <Screen title={t('navigation.carryOut')} description={t('carryOut.description')}>
      <Card toolbar={<SegmentedControl {...controlProps} />}>
        <PagedTable
          list={requests}
          columns={columns}
          emptyMessage={t('carryOut.empty')}
          onOpenRow={openRecord}
        />
      </Card>
      <RecordDialogLoader recordName="carryOut" fetchRecord={getCarryOut}>
        {(request, closeDialog) => <CarryOutDialog request={request} onClose={closeDialog} />}
      </RecordDialogLoader>
    </Screen>
  );
}
