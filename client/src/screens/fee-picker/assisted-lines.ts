import type { SelectedLine } from '@holgabun/contracts/catalog/fee-sizes/size-selection';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { calculateOrderTotal } from '@holgabun/contracts/orders/order-rules';

export type AssistedLine = SelectedLine<FeeItem>;

export function calculateLinesTotal(lines: AssistedLine[]): number {
  return calculateOrderTotal(lines.map(({ row, qty }) => ({ feeKrw: row.feeKrw, qty })));
}
