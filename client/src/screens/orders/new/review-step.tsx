import type { Address } from '@holgabun/contracts/addresses/addresses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Section, SummaryRow, Text } from '../../../components/ui';
import { formatMoney } from '../../../localization/formatters';
import { EWasteNotice } from '../../dictionary/e-waste-notice';
import { SeveralFeesNotice } from '../../fee-picker/several-fees-notice';
import { OrderLineRow, PutOutCard } from '../order-summary';
import { formatLocalItemLabel } from '../order-text';
import type { Cart } from './cart';
import { ChangedFeesNotice, SampleFeesNotice, UnavailableLinesNotice } from './cart-notices';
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
  const severalFeeLines = cart.lines.filter((line) => line.hasSeveralFees);
  return (
    <>
      <UnavailableLinesNotice form={form} cart={cart} />
      <ChangedFeesNotice cart={cart} />
      {cart.lines.some((line) => line.isAppliance && line.feeKrw > 0) && <EWasteNotice />}
      {severalFeeLines.length > 0 && (
        <SeveralFeesNotice
          address={address}
          title={severalFeeLines.map(formatLocalItemLabel).join(', ')}
        />
      )}
      <Section
        title={t('orders.items')}
        action={{ label: t('orders.form.editItems'), onPress: onEditItems }}
      >
        <Card>
          {cart.lines.map((line) => (
            <OrderLineRow key={line.feeItemId} line={line} />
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
