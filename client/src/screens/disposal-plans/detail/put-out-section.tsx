import type { DisposalPlan } from '@holgabun/contracts/disposal-plans/plans';
import type { Order } from '@holgabun/contracts/orders/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Divider, Section, SummaryRow, Text } from '../../../components/ui';
import { useReminderPermission } from '../../../hooks/use-put-out-reminders';
import { formatDate } from '../../../localization/formatters';
import { getRecordHref } from '../../../utils/record-links';
import { getActiveReservationNo } from '../../orders/order-status';
import { formatPutOutLocation } from '../../orders/order-text';
import { ReservationCard } from '../../orders/reservation-card';
import { formatPlanItem } from '../plan-text';

function PutOutList({ plan, order }: { plan: DisposalPlan; order: Order }): ReactNode {
  const { t } = useTranslation();
  useReminderPermission(order.putOutDate);
  return (
    <>
      {(['to_put_out', 'offered'] as const).map((status) => {
        const items = plan.items.filter((item) => item.hasSticker && item.status === status);
        return (
          items.length > 0 && (
            <SummaryRow
              key={status}
              label={t(`plans.putOut.${status}`)}
              value={items.map(formatPlanItem).join('\n')}
            />
          )
        );
      })}
      <SummaryRow
        label={t('orders.putOutLocation')}
        value={formatPutOutLocation(order.putOutLocation)}
      />
      <Divider />
      <Text variant="label" className="text-center">
        {t('orders.writeHint')}
      </Text>
    </>
  );
}

export function PutOutSection({ plan }: { plan: DisposalPlan }): ReactNode {
  const { t } = useTranslation();
  const { order } = plan;
  const reservationNo = order && getActiveReservationNo(order);
  if (!order || !reservationNo) {
    return null;
  }
  return (
    <Section title={t('plans.putOut.title', { date: formatDate(order.putOutDate) })}>
      <ReservationCard order={order} reservationNo={reservationNo}>
        <PutOutList plan={plan} order={order} />
      </ReservationCard>
      <Button
        label={t('plans.putOut.openOrder')}
        variant="outline"
        size="small"
        onPress={() => router.push(getRecordHref('order', order.id))}
      />
    </Section>
  );
}
