import type { FeeRow } from '@holgabun/contracts/catalog/fees';
import { MAX_ORDER_LINE_COUNT } from '@holgabun/contracts/orders/order-rules';
import { router } from 'expo-router';
import { useAccountStore } from '../../../context/auth-context';
import { useOpenPrefilledForm } from '../../../hooks/use-open-prefilled-form';
import { ORDER_DRAFT } from '../../../store/draft-definitions/orders';
import { readDraft, writeDraft } from '../../../store/drafts';
import { createDraftLine } from './cart';

/** Opens the order form with `item` in it. An unfinished order for the same address keeps its lines. */
export function useAddToOrder(addressId: string | undefined): (item: FeeRow) => Promise<void> {
  const store = useAccountStore();
  const openForm = useOpenPrefilledForm();

  return async (item) => {
    const draft = readDraft(store, ORDER_DRAFT);
    if (!draft || draft.addressId !== addressId || draft.items.length >= MAX_ORDER_LINE_COUNT) {
      await openForm('order', { addressId, feeItemId: item.id });
      return;
    }
    if (!draft.items.some((line) => line.feeItemId === item.id)) {
      const items = [...draft.items, createDraftLine(item, [])];
      writeDraft(store, ORDER_DRAFT, { ...draft, items });
    }
    router.push('/orders/new');
  };
}
