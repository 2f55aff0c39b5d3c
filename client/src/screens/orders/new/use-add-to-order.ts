import type { FeeRow } from '@holgabun/contracts/catalog/fees';
import { MAX_ORDER_LINE_COUNT } from '@holgabun/contracts/orders/order-rules';
import { useAccountStore } from '../../../context/auth-context';
import { useOpenPrefilledForm } from '../../../hooks/use-open-prefilled-form';
import { useScreenRouter } from '../../../hooks/use-screen-router';
import { ORDER_DRAFT } from '../../../store/draft-definitions/orders';
import { readDraft, writePrefill } from '../../../store/drafts';

/** Opens the order form with `item` in it. An unfinished order for the same address keeps its lines. */
export function useAddToOrder(addressId: string | undefined): (item: FeeRow) => Promise<void> {
  const screenRouter = useScreenRouter();
  const store = useAccountStore();
  const openForm = useOpenPrefilledForm();

  return async (item) => {
    const prefill = { addressId, feeItemId: item.id, itemName: item.itemName };
    const draft = readDraft(store, ORDER_DRAFT);
    if (!draft || draft.addressId !== addressId || draft.items.length >= MAX_ORDER_LINE_COUNT) {
      await openForm('order', prefill);
      return;
    }
    writePrefill(store, ORDER_DRAFT.name, prefill);
    screenRouter.push('/orders/new');
  };
}
