import type { RecordType } from '@holgabun/contracts/common/records';
import { isGone, type PlanItemStatus } from '@holgabun/contracts/disposal-plans/plan-rules';
import type { DisposalPlan, PlanItem } from '@holgabun/contracts/disposal-plans/plans';
import { calculateOrderTotal } from '@holgabun/contracts/orders/order-rules';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getItemIcon } from '../../../components/item-icons';
import { openRecordRow } from '../../../components/open-row';
import { PhotoThumbnail } from '../../../components/photos/photo-thumbnail';
import {
  Badge,
  Icon,
  IconCircle,
  ListGroup,
  PressableArea,
  Section,
  Text,
  type Tone,
} from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/use-is-large-text';
import { formatDate, formatMoney } from '../../../localization/formatters';
import { getStatusLabel } from '../../../localization/messages';
import { formatFee } from '../../fee-picker/fee-text';
import { formatPlanItem } from '../plan-text';

const STATUS_TONES: Record<PlanItemStatus, Tone> = {
  waiting: 'neutral',
  offered: 'info',
  to_put_out: 'neutral',
  e_waste: 'neutral',
  uncovered: 'warning',
  cancelled: 'neutral',
  sold: 'success',
  given: 'success',
  donated: 'success',
  collected: 'success',
  checked_off: 'success',
};

function getStatusText({ status, record, optionType }: PlanItem, t: TFunction): string {
  if (status === 'waiting') {
    return t(`plans.options.${optionType}`);
  }
  return status === 'offered' && record
    ? getStatusLabel(record.recordType, record.status)
    : t(`plans.itemStatuses.${status}`);
}

/** Names the item's service, its visit and its money. */
function listDetails(item: PlanItem, t: TFunction): string[] {
  const { status, record, refundKrw } = item;
  const details: string[] = [];
  if (status === 'offered' && record) {
    details.push(t(`activity.types.${record.recordType}`));
    if (record.date && record.recordType !== 'share_post') {
      details.push(t('plans.items.visit', { date: formatDate(record.date) }));
    }
  }
  if (status === 'sold' && record?.amountKrw) {
    details.push(t('plans.items.earned', { amount: formatMoney(record.amountKrw) }));
  }
  if (refundKrw) {
    details.push(t('plans.items.refunded', { amount: formatMoney(refundKrw) }));
  } else if (item.hasSticker) {
    details.push(
      t('plans.proposal.sticker', { fee: formatFee(calculateOrderTotal(item.stickerLines)) }),
    );
  }
  return details;
}

interface ItemTarget {
  recordType: RecordType;
  id: string;
}

/** Returns the record that the item's row opens. */
function findItemTarget({ orderId }: DisposalPlan, item: PlanItem): ItemTarget | undefined {
  const { status, record, dictionaryEntryId } = item;
  if (orderId && (status === 'to_put_out' || status === 'collected')) {
    return { recordType: 'order', id: orderId };
  }
  if (record && record.status !== 'deleted') {
    return record;
  }
  return dictionaryEntryId && status === 'uncovered'
    ? { recordType: 'dictionary_entry', id: dictionaryEntryId }
    : undefined;
}

function ItemRow({ item, target }: { item: PlanItem; target: ItemTarget | undefined }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [photo] = item.photos;
  const icon = getItemIcon(item.name);
  const title = formatPlanItem(item);
  const statusText = getStatusText(item, t);
  const details = listDetails(item, t).join(' · ');
  const pendingAction = item.record?.pendingAction;
  const prompt = pendingAction && t(`activity.pendingActions.${pendingAction}`);
  const itemImage = photo ? (
    <PhotoThumbnail photo={photo} size={48} icon={icon} />
  ) : (
    <IconCircle icon={icon} tone={isGone(item.status) ? 'success' : 'neutral'} />
  );

  return (
    <PressableArea
      accessibilityLabel={`${title}, ${statusText}`}
      accessibilityValue={{ text: [details, prompt].filter(Boolean).join(', ') }}
      disabled={!target}
      onPress={() => target && openRecordRow({ ...target, title, details: [details] })}
      className="flex-row items-center gap-3 py-3 pl-4 pr-3"
    >
      {!isLargeText && itemImage}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text weight="semibold" className="shrink">
            {title}
          </Text>
          <Badge label={statusText} tone={STATUS_TONES[item.status]} />
        </View>
        {details !== '' && (
          <Text
            variant="caption"
            color={item.refundKrw || item.status === 'sold' ? 'success' : 'muted'}
          >
            {details}
          </Text>
        )}
        {prompt && (
          <View className="flex-row items-center">
            <Text variant="caption" weight="semibold" color="warning" className="shrink">
              {prompt}
            </Text>
            <Icon name="chevron-right" size={16} color="warning" />
          </View>
        )}
      </View>
    </PressableArea>
  );
}

export function ItemsSection({ plan }: { plan: DisposalPlan }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('plans.items.title')}>
      <ListGroup>
        {plan.items.map((item) => (
          <ItemRow key={item.id} item={item} target={findItemTarget(plan, item)} />
        ))}
      </ListGroup>
    </Section>
  );
}
