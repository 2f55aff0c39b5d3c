import type { DisposalPlan } from '@holgabun/contracts/disposal-plans/plans';
import { calculateUncollectedTotal, canAmendOrder } from '@holgabun/contracts/orders/order-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/api-error';
import { SERVICE_ICONS } from '../../../components/activity-card';
import { Button, ListGroup, ListRow, Notice, Sheet } from '../../../components/ui';
import { useCancelPlan } from '../../../hooks/use-disposal-plans';
import { formatMoney } from '../../../localization/formatters';
import { formatPlanItem } from '../plan-text';

const OFFER_RECORD_TYPES = ['sale_listing', 'share_post', 'clothes_pickup', 'donation'] as const;

/** The confirmation lists every effect of the cancellation. */
export function CancelSheet({
  plan,
  onClose,
}: {
  plan: DisposalPlan;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useCancelPlan(plan.id);
  const { order, carryOut } = plan;
  const offeredItems = plan.items.filter((item) => item.status === 'offered');
  const footer = (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label={t('plans.cancel.submit')}
        variant="destructive"
        isLoading={isPending}
        requiresNetwork
        onPress={() => mutate(undefined, { onSuccess: onClose })}
      />
    </>
  );

  return (
    <Sheet isVisible title={t('plans.cancel.question')} onClose={onClose} footer={footer}>
      <ListGroup>
        {order && canAmendOrder(order) && (
          <ListRow
            icon="cash-refund"
            title={t('plans.cancel.refund', {
              amount: formatMoney(calculateUncollectedTotal(order.items)),
            })}
            subtitle={t('plans.cancel.refundHint')}
          />
        )}
        {OFFER_RECORD_TYPES.map((recordType) => {
          const items = offeredItems.filter((item) => item.record?.recordType === recordType);
          return (
            items.length > 0 && (
              <ListRow
                key={recordType}
                icon={SERVICE_ICONS[recordType]}
                tone="error"
                title={t(`plans.cancel.effects.${recordType}`)}
                subtitle={items.map(formatPlanItem).join(', ')}
              />
            )
          );
        })}
        {carryOut?.isActive && carryOut.status !== 'done' && (
          <ListRow
            icon={SERVICE_ICONS.carry_out}
            tone="error"
            title={t('plans.cancel.effects.carry_out')}
            subtitle={
              carryOut.status === 'booked'
                ? t('plans.cancel.carryOutRefund', { amount: formatMoney(carryOut.amountKrw ?? 0) })
                : undefined
            }
          />
        )}
        <ListRow
          icon="playlist-check"
          tone="neutral"
          title={t(plan.status === 'active' ? 'plans.cancel.kept' : 'plans.cancel.unpaid')}
        />
      </ListGroup>
    </Sheet>
  );
}
