import { addCalendarDays } from '@holgabun/contracts/common/seoul-time';
import {
  type ClosedDate,
  type ClosedDateOrder,
  type MoveOrdersRequest,
  moveOrdersRequestSchema,
} from '@holgabun/contracts/districts/closed-dates';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { listClosedDates, moveOrders } from '../../api/districts';
import { Card } from '../../components/card';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextField } from '../../components/form-fields';
import { ErrorState } from '../../components/query-states';
import { type Column, DataTable } from '../../components/tables/data-table';
import { getRecordHref } from '../../config/record-links';
import { useFormatters } from '../../hooks/use-formatters';
import { useZodForm } from '../../hooks/use-zod-form';

interface MoveOrdersDialogProps {
  districtCode: string;
  closedDate: string;
  title: string;
  onClose: () => void;
}

function MoveOrdersDialog({
  districtCode,
  closedDate,
  title,
  onClose,
}: MoveOrdersDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(moveOrdersRequestSchema, {
    closedDate,
    earliestDate: addCalendarDays(closedDate, 1),
  });
  const texts = {
    title,
    label: t('districts.closedDates.move'),
    description: t('districts.closedDates.moveDescription'),
  };

  async function submitRequest(request: MoveOrdersRequest): Promise<void> {
    const { movedCount, remainingCount } = await moveOrders(districtCode, request);
    if (movedCount > 0) {
      toast.success(t('districts.closedDates.moved', { movedCount }));
    }
    if (remainingCount > 0) {
      toast.warning(t('districts.closedDates.remaining', { remainingCount }));
    }
  }

  return (
    <FormDialog texts={texts} form={form} onSubmit={submitRequest} onClose={onClose}>
      <TextField
        control={form.control}
        name="earliestDate"
        type="date"
        label={t('districts.closedDates.earliestDate')}
        hint={t('districts.closedDates.earliestDateHint')}
      />
    </FormDialog>
  );
}

function ClosedDateCard({
  districtCode,
  date,
  orders,
}: ClosedDate & { districtCode: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const router = useRouter();
  const title = t('districts.closedDates.title', {
    date: formatDate(date),
    orderCount: orders.count,
  });
  const columns: Column<ClosedDateOrder>[] = [
    {
      header: t('districts.closedDates.reservationNo'),
      renderCell: (order) => formatReservationNo(order.reservationNo),
    },
    { header: t('districts.closedDates.neighborhood'), renderCell: (order) => order.neighborhood },
    {
      header: t('districts.closedDates.nextDate'),
      renderCell: ({ nextDate }) =>
        nextDate ? formatDate(nextDate) : t('districts.closedDates.noDate'),
    },
  ];
  return (
    <Card
      title={title}
      toolbar={
        <DialogButton label={t('districts.closedDates.move')} variant="primary">
          {(closeDialog) => (
            <MoveOrdersDialog
              districtCode={districtCode}
              closedDate={date}
              title={title}
              onClose={closeDialog}
            />
          )}
        </DialogButton>
      }
    >
      <div className="max-h-80 overflow-y-auto">
        <DataTable
          rows={orders.rows}
          columns={columns}
          onOpenRow={(order) => router.push(getRecordHref({ type: 'order', id: order.id }))}
        />
      </div>
    </Card>
  );
}

/** One card for each closed date that still has orders. */
export function ClosedDateCards({ districtCode }: { districtCode: string }): ReactNode {
  const { data, error, refetch } = useQuery({
    queryKey: ['districts', districtCode, 'closedDates'],
    queryFn: () => listClosedDates(districtCode),
  });
  return (
    <>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {data?.items.map((closedDate) => (
        <ClosedDateCard key={closedDate.date} districtCode={districtCode} {...closedDate} />
      ))}
    </>
  );
}
