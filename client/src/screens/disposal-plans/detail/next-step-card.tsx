import { E_WASTE_PHONE } from '@holgabun/contracts/catalog/disposal-options';
import { isGone } from '@holgabun/contracts/disposal-plans/plan-rules';
import type { DisposalPlan, PlanRecord } from '@holgabun/contracts/disposal-plans/plans';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVICE_ICONS } from '../../../components/activity-card';
import { type IconName, ListGroup, ListRow, Section } from '../../../components/ui';
import { usePhoneCall } from '../../../hooks/use-phone-call';
import { useSeoulToday } from '../../../hooks/use-server-now';
import { formatDate } from '../../../localization/formatters';
import { getRecordHref } from '../../../utils/record-links';
import { OPTION_ICONS } from '../option-icons';
import { getLocalName } from '../plan-text';

// A longer list would push the items off the first screen. Each item's row names its own step.
const MAX_STEP_COUNT = 3;

interface Step {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress?: () => unknown;
}

export function NextStepCard({ plan }: { plan: DisposalPlan }): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulToday();
  const callPhone = usePhoneCall();
  const { order, items } = plan;

  function listOrderSteps(): Step[] {
    if (order?.status !== 'scheduled' || (order.putOutDate < today && !order.collectionFailure)) {
      return [];
    }
    const title = t(
      order.collectionFailure ? 'plans.next.collectionFailed' : 'activity.pendingActions.put_out',
    );
    const onPress = (): void => router.push(getRecordHref('order', order.id));
    return [{ icon: OPTION_ICONS.sticker, title, subtitle: formatDate(order.putOutDate), onPress }];
  }

  function listRecordSteps(record: PlanRecord | null, subtitle: string): Step[] {
    if (!record?.pendingAction) {
      return [];
    }
    const title = t(`activity.pendingActions.${record.pendingAction}`);
    const onPress = (): void => router.push(getRecordHref(record.recordType, record.id));
    return [{ icon: SERVICE_ICONS[record.recordType], title, subtitle, onPress }];
  }

  function listOwnSteps(): Step[] {
    // An appliance that is reserved or sold needs no visit, and any other may.
    const appliances = items.filter(
      ({ hasFreePickup, hasSticker, status, record }) =>
        hasFreePickup &&
        !hasSticker &&
        !isGone(status) &&
        !['reserved', 'accepted'].includes(record?.status ?? ''),
    );
    const uncoveredItems = items.filter((item) => item.status === 'uncovered');
    const steps: Step[] = [
      {
        icon: 'phone-outline',
        title: t('plans.next.bookEWaste', { phone: E_WASTE_PHONE }),
        subtitle: appliances.map(getLocalName).join(', '),
        onPress: () => callPhone(E_WASTE_PHONE),
      },
      {
        icon: 'alert-outline',
        title: t('plans.next.removeYourself'),
        subtitle: uncoveredItems.map(getLocalName).join(', '),
      },
    ];
    return steps.filter((step) => step.subtitle !== '');
  }

  const steps = [
    ...listOrderSteps(),
    ...listRecordSteps(plan.carryOut, t('activity.types.carry_out')),
    ...items.flatMap((item) => listRecordSteps(item.record, getLocalName(item))),
    ...listOwnSteps(),
  ].slice(0, MAX_STEP_COUNT);

  return (
    <Section title={t('plans.next.title')}>
      <ListGroup>
        {steps.map((step, index) => (
          <ListRow key={index} tone="warning" {...step} />
        ))}
        {steps.length === 0 && (
          <ListRow
            icon="coffee-outline"
            title={t('plans.next.nothing')}
            subtitle={t('plans.next.nothingHint')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
