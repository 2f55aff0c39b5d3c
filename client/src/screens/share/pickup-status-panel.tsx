import type { PickupRequest } from '@holgabun/contracts/share/pickup-requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusChip, Text } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { formatDateTime } from '../../localization/formatters';
import type { share } from '../../localization/ko/share';

type PickupStage = keyof typeof share.stages;

function getPickupStage(request: PickupRequest, userId: string): PickupStage {
  const isPicker = request.pickerId === userId;
  if (request.declineReason) {
    return request.declineReason;
  }
  if (request.status === 'done') {
    return 'done';
  }
  if (request.status === 'pending') {
    return isPicker ? 'pendingForPicker' : 'pendingForOwner';
  }
  if (request.confirmedById) {
    return request.confirmedById === userId ? 'confirmedBySelf' : 'confirmedByOther';
  }
  return isPicker ? 'acceptedForPicker' : 'acceptedForOwner';
}

/** Shows the request's stage and the user's next action. */
export function PickupStatusPanel({ request }: { request: PickupRequest }): ReactNode {
  const { t } = useTranslation();
  const stage = getPickupStage(request, useCurrentUser().id);
  const deadline = request.completesAt && formatDateTime(request.completesAt);
  const expiry = request.expiresAt && formatDateTime(request.expiresAt);
  return (
    <View className="gap-1.5">
      <StatusChip recordType="pickup_request" status={request.declineReason ?? request.status} />
      <Text variant="title" accessibilityRole="header">
        {t(`share.stages.${stage}.title`)}
      </Text>
      <Text color="muted">{t(`share.stages.${stage}.message`, { deadline })}</Text>
      {Boolean(expiry) && (
        <Text variant="caption" color="muted">
          {t('share.request.expiry', { deadline: expiry })}
        </Text>
      )}
    </View>
  );
}
