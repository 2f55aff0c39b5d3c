import type { LineAmount } from '@holgabun/contracts/catalog/fee-lines';
import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { canAmendOrder } from '@holgabun/contracts/orders/order-rules';
import type { Order } from '@holgabun/contracts/orders/orders';
import { type ReactNode, useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  getAccessibleData,
  QueryBoundary,
  Screen,
} from '../../../components/ui';
import { usePutOutDates } from '../../../hooks/use-districts';
import { useFeeItems, useFeeTablePrefetch } from '../../../hooks/use-fee-items';
import { useHardwareBack } from '../../../hooks/use-hardware-back';
import { useOrder } from '../../../hooks/use-orders';
import { useRouteId } from '../../../hooks/use-route-id';
import { useScreenRouter } from '../../../hooks/use-screen-router';
import { goBack } from '../../../utils/navigation';
import { FeeItemPicker } from '../../fee-picker/fee-item-picker';
import { ItemsSection, PutOutFields } from './amendment-fields';
import {
  isCollectedItem,
  previewAmendment,
  setFeeItemAmount,
  useAmendmentDraft,
} from './amendment-form';
import { AmendmentSubmitButton, DifferenceRow } from './amendment-submit-button';

function AmendmentEditor({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const feeQuery = useFeeItems(order.address.districtCode);
  const feeItems = feeQuery.data ?? [];
  const screenRouter = useScreenRouter();
  const { form, clearDraft } = useAmendmentDraft(order);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useHardwareBack(() => setIsPickerOpen(false), isPickerOpen);
  const [items, putOutDate, putOutLocation] = useWatch({
    control: form.control,
    name: ['items', 'putOutDate', 'putOutLocation'],
  });
  const preview = previewAmendment(order, feeItems, { items, putOutDate, putOutLocation });
  const changeLine = useCallback(
    (feeItem: FeeItem, amount: LineAmount) => setFeeItemAmount(form, order, feeItem, amount),
    [form, order],
  );

  function closeScreen(): void {
    clearDraft();
    screenRouter.goBack();
  }

  if (isPickerOpen) {
    const pickerFooter = (
      <>
        <DifferenceRow differenceKrw={preview.differenceKrw} />
        <Button label={t('orders.amend.closePicker')} onPress={() => setIsPickerOpen(false)} />
      </>
    );
    return (
      <Screen
        title={t('orders.amend.addItem')}
        isScrollable={false}
        footer={pickerFooter}
        onBack={() => setIsPickerOpen(false)}
      >
        <FeeItemPicker
          address={order.address}
          feeItems={feeQuery.data}
          lines={items.filter((item) => item.qty > 0 && !isCollectedItem(order, item))}
          onChangeLine={changeLine}
          onRefresh={feeQuery.refetch}
          placeholder={
            <QueryBoundary query={feeQuery}>
              {() => (
                <EmptyState title={t('orders.noTable.title')} message={t('orders.amend.noTable')} />
              )}
            </QueryBoundary>
          }
        />
      </Screen>
    );
  }

  const footer = (
    <AmendmentSubmitButton
      form={form}
      order={order}
      preview={preview}
      onFeesChanged={feeQuery.refetch}
      onSubmitted={closeScreen}
    />
  );
  return (
    <Screen title={t('orders.amend.title')} footer={footer}>
      <ItemsSection
        form={form}
        order={order}
        feeItems={feeItems}
        onAddItem={() => setIsPickerOpen(true)}
      />
      {preview.hasItemsToCollect && <PutOutFields form={form} order={order} />}
    </Screen>
  );
}

export function AmendOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const query = useOrder(id);
  const order = getAccessibleData(query);
  // Starts the request for `PutOutDateField` together with the order's.
  usePutOutDates({ orderId: id });
  useFeeTablePrefetch(query.isPending);

  if (order && canAmendOrder(order)) {
    return <AmendmentEditor key={order.revision} order={order} />;
  }
  return (
    <Screen title={t('orders.amend.title')}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            illustration="warning"
            title={t('orders.amend.closedTitle')}
            message={t('orders.amend.closedMessage')}
            action={{ label: t('orders.confirmation.viewOrder'), onPress: goBack }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
