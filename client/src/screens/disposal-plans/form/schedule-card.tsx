import {
  getPlannedPickupDate,
  type PlanOptionType,
} from '@holgabun/contracts/disposal-plans/plan-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components/ui';
import { formatDate } from '../../../localization/formatters';
import { getServerNow } from '../../../store/server-time';
import { OPTION_ICONS } from '../option-icons';
import { formatPlanItem } from '../plan-text';
import { hasSticker, type PlannedItem, type PricedPlan } from './planned-items';

/** In the order in which they happen. */
const SCHEDULED_TYPES = [
  'sale',
  'share',
  'clothes_sale',
  'donation',
  'e_waste',
  'sticker',
] as const;

function isInStage(item: PlannedItem, type: PlanOptionType): boolean {
  if (type === 'sticker') {
    return hasSticker(item);
  }
  return type === 'e_waste' ? item.hasFreePickup && !hasSticker(item) : item.optionType === type;
}

/** What the confirmation starts, and what happens to each item that finds no taker. */
export function ScheduleCard({
  plan,
  deadlineDate,
}: {
  plan: PricedPlan;
  deadlineDate: string;
}): ReactNode {
  const { t } = useTranslation();
  const dates = {
    pickupDate: formatDate(getPlannedPickupDate(deadlineDate, getServerNow())),
    putOutDate: formatDate(plan.proposal.putOutDate ?? deadlineDate),
  };
  return (
    <ListGroup>
      {SCHEDULED_TYPES.map((type) => {
        const names = plan.items.filter((item) => isInStage(item, type)).map(formatPlanItem);
        return (
          names.length > 0 && (
            <ListRow
              key={type}
              icon={OPTION_ICONS[type]}
              title={t(`plans.schedule.${type}`, dates)}
              subtitle={names.join(', ')}
            />
          )
        );
      })}
    </ListGroup>
  );
}
