import type { Address } from '@holgabun/contracts/addresses/addresses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Section, SummaryRow, Text } from '../../../components/ui';
import { formatMoney } from '../../../localization/formatters';
import { OrderLineRow, PutOutCard } from '../order-summary';
import type { Cart } from './cart';
import {
  ChangedFeesNotice,
  EWasteNotice,
  SampleFeesNotice,
  UnavailableLinesNotice,
} from './cart-notices';
import type { OrderForm } from './order-draft';

interface ReviewStepProps {
  form: OrderForm;
  cart: Cart;
  address: Address;
  onEditItems: () => void;
  onEditPutOut: () => void;
}

export function ReviewStep({
  form,
  cart,
  address,
  onEditItems,
  onEditPutOut,
}: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { putOutDate, putOutLocation } = form.getValues();
  return (
    <>
      <UnavailableLinesNotice form={form} cart={cart} />
      <ChangedFeesNotice cart={cart} />
      <EWasteNotice cart={cart} />
      <Section
        title={t('orders.items')}
        action={{ label: t('orders.form.editItems'), onPress: onEditItems }}
      >
        <Card>
          {cart.lines.map((line) => (
            <OrderLineRow key={line.feeItemId} line={line}>
              {line.hasSeveralFees && (
                <Text variant="caption" color="warning">
                  {t('orders.form.severalFeesAdvice')}
                </Text>
              )}
            </OrderLineRow>
          ))}
          <Divider />
          <SummaryRow label={t('common.total')} value={formatMoney(cart.totalKrw)} isEmphasized />
        </Card>
      </Section>
      <Section
        title={t('orders.putOutDetails')}
        action={{ label: t('orders.form.editPutOut'), onPress: onEditPutOut }}
      >
        <PutOutCard address={address} putOutDate={putOutDate} putOutLocation={putOutLocation} />
      </Section>
      {cart.lines.some((line) => line.isSample) && <SampleFeesNotice />}
      <Text variant="caption" color="muted">
        {t('orders.form.refundPolicy')}
      </Text>
    </>
  );
}
