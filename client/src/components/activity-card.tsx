import { type ActivityItem, getServiceRecordType } from '@holgabun/contracts/aggregation/activity';
import type { ActivityRecordType } from '@holgabun/contracts/common/records';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, formatMoney } from '../localization/formatters';
import { getLocalTitle, getStatusLabel } from '../localization/messages';
import { getServerNow } from '../store/server-time';
import { openRecordRow } from './open-row';
import { Card, Icon, type IconName, RowIcon, StatusChip, Text } from './ui';

export const SERVICE_ICONS: Record<ActivityRecordType, IconName> = {
  disposal_plan: 'playlist-check',
  order: 'sofa-outline',
  share_post: 'gift-outline',
  pickup_request: 'hand-extended-outline',
  carry_out: 'truck-outline',
  sale_listing: 'tag-outline',
  clothes_pickup: 'tshirt-crew-outline',
  donation: 'hand-heart-outline',
  construction_report: 'hammer-wrench',
};

function getTitle(item: ActivityItem, t: TFunction): string {
  const title = getLocalTitle(item);
  const count = item.itemCount ?? 1;
  switch (getServiceRecordType(item.recordType)) {
    case 'disposal_plan':
    case 'order':
      return count > 1 ? t('activity.orderTitle', { title, count: count - 1 }) : title;
    case 'carry_out':
      return title || t('carryOut.title');
    case 'sale_listing':
      return t(`sales.categories.${title}`, { defaultValue: title });
    case 'clothes_pickup':
      return t('activity.clothesTitle', { count });
    case 'donation':
      return t('activity.donationTitle', {
        kind: t(`donations.kinds.${title}`, { defaultValue: title }),
        count,
      });
    default:
      return title;
  }
}

function ActionPrompt({ text }: { text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-primary-tint py-2 pl-3 pr-2">
      <Text variant="caption" weight="semibold" color="on-primary-tint" className="flex-1">
        {text}
      </Text>
      <Icon name="chevron-right" size={18} color="on-primary-tint" />
    </View>
  );
}

export function ActivityCard({ item }: { item: ActivityItem }): ReactNode {
  const { t } = useTranslation();
  const { recordType, status } = item;
  const title = getTitle(item, t);
  const serviceType = getServiceRecordType(recordType);
  const service = t(`activity.types.${serviceType}`);
  const typeLabel =
    serviceType === recordType ? service : t('partners.ownJobs.activityType', { service });
  const date = formatDate(item.date ?? getSeoulDate(new Date(item.createdAt)));
  const amount = item.amountKrw === null ? null : formatMoney(item.amountKrw);
  // Offline, a cached row outlives its deadline.
  const isOverdue = item.deadlineAt !== null && new Date(item.deadlineAt) <= getServerNow();
  const pendingAction = isOverdue ? null : item.pendingAction;
  const prompt = pendingAction && t(`activity.pendingActions.${pendingAction}`);
  const labelParts = [typeLabel, title, getStatusLabel(recordType, status), date, amount, prompt];

  return (
    <Card
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() =>
        openRecordRow({ recordType, id: item.id, status, title, details: [date, amount] })
      }
    >
      <View className="flex-row items-center gap-3">
        <RowIcon icon={SERVICE_ICONS[serviceType]} tone={item.isActive ? 'primary' : 'neutral'} />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text weight="semibold" numberOfLines={2} className="shrink">
              {title}
            </Text>
            <StatusChip recordType={recordType} status={status} />
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="caption" color="muted" className="shrink">
              {typeLabel} · {date}
            </Text>
            {amount !== null && (
              <Text variant="label" weight="bold">
                {amount}
              </Text>
            )}
          </View>
        </View>
      </View>
      {prompt && <ActionPrompt text={prompt} />}
    </Card>
  );
}
