import type { CreateOrderRequest, Order } from '@holgabun/contracts/orders/orders';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { hasErrorCode } from '../../../api/api-error';
import { PayButton } from '../../../components/payments/pay-button';
import { FormError } from '../../../components/ui';
import { useCreateOrder } from '../../../hooks/use-orders';
import type { PaymentFlow } from '../../../hooks/use-payment';
import { type GetPhotoIds, useSubmitWithPhotos } from '../../../hooks/use-photo-uploads';
import { createSubmitHandler } from '../../../hooks/use-zod-form';
import type { OrderDraft, OrderForm } from './order-draft';

function toRequest(
  draft: OrderDraft,
  expectedTotalKrw: number,
  getPhotoIds: GetPhotoIds,
): CreateOrderRequest {
  const { addressId, putOutDate, putOutLocation } = draft;
  const items = draft.items.map(({ feeItemId, qty, measurement, photos }) => ({
    feeItemId,
    qty,
    measurement,
    photoIds: getPhotoIds(photos),
  }));
  return { addressId, items, putOutDate, putOutLocation, expectedTotalKrw };
}

interface CheckoutButtonProps {
  form: OrderForm;
  totalKrw: number;
  payment: PaymentFlow;
  disabledReason: string | undefined;
  onCreated: (order: Order) => void;
  onFeesChanged: () => Promise<unknown>;
}

/** Creates the order only at the total that the button shows. */
export function CheckoutButton({
  form,
  totalKrw,
  payment,
  disabledReason,
  onCreated,
  onFeesChanged,
}: CheckoutButtonProps): ReactNode {
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const createMutation = useCreateOrder();
  const submitWithPhotos = useSubmitWithPhotos();

  const submitOrder = createSubmitHandler(form, async (draft) => {
    const photos = draft.items.flatMap((line) => line.photos);
    try {
      const order = await submitWithPhotos(photos, (getPhotoIds) =>
        createMutation.mutateAsync(toRequest(draft, totalKrw, getPhotoIds)),
      );
      onCreated(order);
    } catch (error) {
      if (hasErrorCode(error, 'ORDER_TOTAL_CHANGED', 'FEE_ITEM_UNAVAILABLE')) {
        await onFeesChanged();
      }
      throw error;
    }
  });

  return (
    <>
      <FormError control={form.control} />
      <PayButton
        payment={payment}
        amountKrw={totalKrw}
        isPreparing={isSubmitting || isSubmitSuccessful}
        disabledReason={disabledReason}
        onPress={submitOrder}
      />
    </>
  );
}
