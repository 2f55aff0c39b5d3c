import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { canRescheduleOrder, type Order } from '@holgabun/contracts/orders/orders';
import { Fragment, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PutOutDateField } from '../../../components/districts/put-out-date-field';
import { Button, Card, Divider, Notice, Section } from '../../../components/ui';
import { useSeoulToday } from '../../../hooks/use-server-now';
import { formatDate } from '../../../localization/formatters';
import { EWasteNotice } from '../../dictionary/e-waste-notice';
import { LocationField } from '../new/location-field';
import { AmendedItemRow } from './amended-item-row';
import { type AmendmentForm, calculateItemTotal, setItemAmount } from './amendment-form';

interface FieldsProps {
  form: AmendmentForm;
  order: Order;
}

interface ItemsSectionProps extends FieldsProps {
  feeItems: FeeItem[];
  onAddItem: () => void;
}

export function ItemsSection({ form, order, feeItems, onAddItem }: ItemsSectionProps): ReactNode {
  const { t } = useTranslation();
  const items = useWatch({ control: form.control, name: 'items' });
  const addedIds = items.filter((item) => !item.lineId).map((item) => item.feeItemId);
  const hasAddedAppliance = feeItems.some(
    ({ id, isAppliance, feeKrw }) => isAppliance && feeKrw > 0 && addedIds.includes(id),
  );
  return (
    <Section title={t('orders.items')} description={t('orders.amend.itemsHint')}>
      <Card>
        {items.map((item, index) => (
          <Fragment key={item.lineId ?? index}>
            <AmendedItemRow
              item={item}
              line={order.items.find((line) => line.id === item.lineId)}
              totalKrw={calculateItemTotal(order, feeItems, item)}
              onChange={(amount) => setItemAmount(form, index, amount)}
            />
            <Divider />
          </Fragment>
        ))}
        <Button
          label={t('orders.amend.addItem')}
          variant="outline"
          size="small"
          icon="plus"
          onPress={onAddItem}
        />
      </Card>
      {hasAddedAppliance && <EWasteNotice />}
    </Section>
  );
}

export function PutOutFields({ form, order }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulToday();
  const hasVisitEnded = order.putOutDate < today || order.items.some((line) => line.collectedAt);
  const fixedDateMessage = hasVisitEnded
    ? t('orders.amend.nextDate')
    : t('orders.amend.fixedDate', { date: formatDate(order.putOutDate) });
  return (
    <>
      {canRescheduleOrder(order) ? (
        <PutOutDateField
          control={form.control}
          name="putOutDate"
          source={{ orderId: order.id }}
          currentDate={order.putOutDate}
        />
      ) : (
        <Notice tone="neutral" icon="calendar-lock-outline" message={fixedDateMessage} />
      )}
      <LocationField control={form.control} name="putOutLocation" />
    </>
  );
}
