import { MAX_ORDER_LINE_COUNT } from '@holgabun/contracts/orders/order-rules';
import type { Order, OrderAmendment } from '@holgabun/contracts/orders/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, hasErrorCode } from '../../../api/api-error';
import { SubmitButton, SummaryRow } from '../../../components/ui';
import { useConfirm } from '../../../hooks/use-confirm';
import { useCreateAmendment } from '../../../hooks/use-orders';
import { usePayment } from '../../../hooks/use-payment';
import { createSubmitHandler } from '../../../hooks/use-zod-form';
import { formatMoney } from '../../../localization/formatters';
import { showErrorToast, showSuccessToast } from '../../../services/feedback';
import type { AmendmentForm, AmendmentPreview } from './amendment-form';

export function DifferenceRow({ differenceKrw }: { differenceKrw: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <SummaryRow
      label={t(differenceKrw < 0 ? 'orders.amend.refund' : 'orders.amend.amountDue')}
      value={formatMoney(Math.abs(differenceKrw))}
      isEmphasized
    />
  );
}

interface AmendmentSubmitButtonProps {
  form: AmendmentForm;
  order: Order;
  preview: AmendmentPreview;
  onFeesChanged: () => Promise<unknown>;
  onSubmitted: () => void;
}

export function AmendmentSubmitButton({
  form,
  order,
  preview,
  onFeesChanged,
  onSubmitted,
}: AmendmentSubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const payment = usePayment({ recordType: 'order' });
  const amendMutation = useCreateAmendment(order.id, async (amendment) => {
    await payAmendment(amendment);
    onSubmitted();
  });
  const { request, differenceKrw, hasChanges } = preview;
  const isCancellation = request.items.length === 0;

  /** The order's screen follows a payment that is pending, and offers to retry any other that is not paid. */
  async function payAmendment({ id, amountDueKrw }: OrderAmendment): Promise<void> {
    if (amountDueKrw === 0) {
      showSuccessToast(t(isCancellation ? 'orders.cancel.done' : 'orders.amend.done'));
      return;
    }
    try {
      const { status } = await payment.submitPayment({ orderRef: id, amountKrw: amountDueKrw });
      if (status === 'paid') {
        showSuccessToast(t('orders.confirmation.paid', { amount: formatMoney(amountDueKrw) }));
      } else if (status === 'failed') {
        showErrorToast(t('payments.failed'));
      }
    } catch {
      showErrorToast(t('payments.unknownResult'));
    }
  }

  function confirmCancellation(): Promise<boolean> {
    const amount = formatMoney(order.totalKrw);
    return confirm({
      title: t('orders.cancel.title'),
      message:
        order.totalKrw > 0
          ? t('orders.cancel.message', { amount })
          : t('orders.cancel.freeMessage'),
      confirmLabel: t('orders.cancel.action'),
      isDestructive: true,
    });
  }

  const submitAmendment = createSubmitHandler(form, async () => {
    if (isCancellation && !(await confirmCancellation())) {
      return;
    }
    try {
      await amendMutation.mutateAsync(request);
    } catch (error) {
      if (hasErrorCode(error, 'ORDER_TOTAL_CHANGED', 'FEE_ITEM_UNAVAILABLE')) {
        await onFeesChanged();
      }
      // The form restarts from the refetched order, which removes its own error.
      if (hasErrorCode(error, 'INVALID_STATUS_TRANSITION')) {
        showErrorToast(t('orders.amend.orderChanged'));
      }
      // An item's index in the request differs from its index in the form, so no field shows the error.
      form.setError('root.submit', { message: getErrorMessage(error) });
    }
  });

  function getLabel(): string {
    if (differenceKrw > 0) {
      return t('payments.pay', { amount: formatMoney(differenceKrw) });
    }
    return t(isCancellation ? 'orders.cancel.action' : 'orders.amend.submit');
  }

  function findDisabledReason(): string | undefined {
    if (request.items.length > MAX_ORDER_LINE_COUNT) {
      return t('orders.form.tooManyLines', { limit: MAX_ORDER_LINE_COUNT });
    }
    if (preview.hasSurchargeWithoutBase) {
      return t('fees.needsBase');
    }
    return hasChanges ? undefined : t('orders.amend.noChanges');
  }

  return (
    <SubmitButton
      control={form.control}
      summary={hasChanges && <DifferenceRow differenceKrw={differenceKrw} />}
      label={getLabel()}
      variant={isCancellation ? 'destructive' : 'primary'}
      disabledReason={findDisabledReason()}
      onPress={submitAmendment}
    />
  );
}
