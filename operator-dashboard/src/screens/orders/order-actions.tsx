import {
  calculateUncollectedTotal,
  canReopenOrder,
  ORDER_STATUS_TRANSITIONS,
} from '@holgabun/contracts/orders/order-rules';
import {
  COLLECTION_FAILURE_REASONS,
  collectionFailureSchema,
  type Order,
} from '@holgabun/contracts/orders/orders';
import { canTransition } from '@holgabun/contracts/common/status-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { collectOrder, recordCollectionFailure, refundOrder, reopenOrder } from '../../api/orders';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { ReasonButton } from '../../components/dialogs/reason-button';
import { SelectField, TextAreaField } from '../../components/form-fields';
import { PermissionGuard } from '../../components/permission-guard';
import { useZodForm } from '../../hooks/use-zod-form';
import { OrderCorrectionButtons } from '../order-corrections/order-correction-buttons';

function FailureDialog({ orderId, onClose }: { orderId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(collectionFailureSchema, { reason: 'not_found', note: '' });
  const reasonOptions = COLLECTION_FAILURE_REASONS.map((value) => ({
    value,
    label: t(`orders.failureReasons.${value}`),
  }));
  return (
    <FormDialog
      texts={t('orders.recordFailure', { returnObjects: true })}
      form={form}
      onSubmit={(failure, idempotencyKey) =>
        recordCollectionFailure(orderId, failure, idempotencyKey)
      }
      onClose={onClose}
    >
      <SelectField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        options={reasonOptions}
      />
      <TextAreaField control={form.control} name="note" label={t('orders.failureNote')} />
    </FormDialog>
  );
}

export function OrderActions({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PermissionGuard permission="correct_orders">
        <OrderCorrectionButtons order={order} />
        {canReopenOrder(order.status, order.items) && (
          <ReasonButton
            texts={t('orders.reopen', { returnObjects: true })}
            onConfirm={(request) => reopenOrder(order.id, request)}
          />
        )}
        {canTransition(ORDER_STATUS_TRANSITIONS, order.status, 'cancelled') && (
          <ReasonButton
            variant="destructive"
            texts={t('orders.refund', {
              returnObjects: true,
              amountKrw: calculateUncollectedTotal(order.items),
            })}
            onConfirm={(request) => refundOrder(order.id, request)}
          />
        )}
      </PermissionGuard>
      {canTransition(ORDER_STATUS_TRANSITIONS, order.status, 'collected') && (
        <PermissionGuard permission="record_collections">
          <DialogButton label={t('orders.recordFailure.label')}>
            {(closeDialog) => <FailureDialog orderId={order.id} onClose={closeDialog} />}
          </DialogButton>
          <ConfirmButton
            variant="primary"
            texts={t('orders.collect', { returnObjects: true })}
            onConfirm={() => collectOrder(order.id)}
          />
        </PermissionGuard>
      )}
    </>
  );
}
