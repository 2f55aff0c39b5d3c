import { canAmendOrder } from '@holgabun/contracts/orders/order-rules';
import type { Order, OrderLine } from '@holgabun/contracts/orders/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/confirm-button';
import { Button } from '../../components/ui';
import { useActivePlanOfRecord, useOfferLine } from '../../hooks/use-disposal-plans';
import { useSeoulToday } from '../../hooks/use-server-now';
import { formatDate } from '../../localization/formatters';
import { getRecordHref } from '../../utils/record-links';
import { formatLocalItemLabel } from '../orders/order-text';

/** Offers a line of a paid order to neighbours, or opens the plan that already does. */
export function LineOfferButton({ order, line }: { order: Order; line: OrderLine }): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulToday();
  const { data: plan } = useActivePlanOfRecord(order.id);
  const offerMutation = useOfferLine({ orderId: order.id, lineId: line.id });
  const item = plan?.items.find(({ stickerLines }) =>
    stickerLines.some(({ id }) => id === line.id),
  );
  const name = formatLocalItemLabel(line);

  if (plan && item?.status === 'offered') {
    return (
      <Button
        label={t('plans.lineOffer.offered')}
        accessibilityLabel={`${name}: ${t('plans.lineOffer.offered')}`}
        variant="outline"
        size="small"
        icon="gift-outline"
        onPress={() => router.navigate(getRecordHref('disposal_plan', plan.id))}
      />
    );
  }
  if (
    plan === undefined ||
    !canAmendOrder(order) ||
    line.collectedAt ||
    order.putOutDate <= today
  ) {
    return null;
  }
  return (
    <ConfirmButton
      label={t('plans.lineOffer.action')}
      accessibilityLabel={`${name}: ${t('plans.lineOffer.action')}`}
      variant="secondary"
      size="small"
      icon="gift-outline"
      question={t('plans.lineOffer.question', { name })}
      message={t('plans.lineOffer.message', { date: formatDate(order.putOutDate) })}
      confirmLabel={t('plans.lineOffer.confirm')}
      mutation={offerMutation}
    />
  );
}
