import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Notice } from '../../../components/ui';
import { formatMoney } from '../../../localization/formatters';
import { formatItemLabel } from '../order-text';
import { type Cart, removeLines } from './cart';
import type { OrderForm } from './order-draft';

export function SampleFeesNotice(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="warning" icon="flask-outline" label={t('orders.form.sampleFees')} />;
}

export function UnavailableLinesNotice({ form, cart }: { form: OrderForm; cart: Cart }): ReactNode {
  const { t } = useTranslation();
  const lines = cart.unavailableLines;
  if (lines.length === 0) {
    return null;
  }
  const labels = lines.map((line) => line.label || t('orders.form.chosenItem')).join(', ');
  const feeItemIds = lines.map((line) => line.feeItemId);
  return (
    <Notice
      tone="error"
      title={labels}
      message={t('orders.form.unavailable')}
      action={{
        label: t('orders.form.removeUnavailable'),
        onPress: () => removeLines(form, feeItemIds),
      }}
    />
  );
}

export function ChangedFeesNotice({ cart }: { cart: Cart }): ReactNode {
  const { t } = useTranslation();
  const changes = cart.lines.flatMap((line) =>
    line.addedFeeKrw === null || line.addedFeeKrw === line.feeKrw
      ? []
      : `${formatItemLabel(line)}: ${formatMoney(line.addedFeeKrw)} → ${formatMoney(line.feeKrw)}`,
  );
  return (
    changes.length > 0 && (
      <Notice tone="warning" title={t('orders.form.feesChanged')} message={changes.join('\n')} />
    )
  );
}
