import type { OrderLine } from '@holgabun/contracts/orders/orders';
import { useOpenPrefilledForm } from '../../../hooks/use-open-prefilled-form';
import { formatItemLabel } from '../order-text';
import type { DraftLine } from './order-draft';

function toDraftLine(line: OrderLine): DraftLine {
  return {
    feeItemId: line.feeItemId,
    qty: line.qty,
    measurement: line.measurement ?? undefined,
    photos: [],
    label: formatItemLabel(line),
    addedFeeKrw: line.feeKrw,
  };
}

/** Opens the order form with the lines of an earlier order, which it prices at the current fees. */
export function useReorder(): (addressId: string, lines: readonly OrderLine[]) => Promise<void> {
  const openForm = useOpenPrefilledForm();
  return (addressId, lines) =>
    openForm('order', { formValues: { addressId, items: lines.map(toDraftLine) } });
}
