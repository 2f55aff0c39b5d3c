import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { permissionKeys } from '../../api/permission-keys';
import { TRANSIENT_QUERY_OPTIONS } from '../../api/query-cache';
import { PHOTO_SOURCE_ICONS } from '../../components/photos/photo-source-buttons';
import { Badge, Button, Card, RowIcon, Notice, Screen, Text, type Tone } from '../../components/ui';
import { useDeviceServices } from '../../context/device-services-context';
import { useCameraPermission } from '../../hooks/use-camera-permission';
import type { PermissionState } from '../../services/device/photo-picker';

type CardState = PermissionState | 'unneeded';

const PERMISSION_ICONS = { ...PHOTO_SOURCE_ICONS, notifications: 'bell-outline' } as const;
const STATE_TONES: Record<CardState, Tone> = {
  granted: 'success',
  denied: 'warning',
  undetermined: 'neutral',
  unneeded: 'neutral',
};

interface PermissionCardProps {
  name: keyof typeof PERMISSION_ICONS;
  state: CardState | undefined;
  onEnable?: () => unknown;
}

function PermissionCard({ name, state, onEnable }: PermissionCardProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`photos.permissions.${name}.title`);
  const enableLabel = state === 'denied' ? t('photos.openSettings') : t('photos.permissions.allow');
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3">
        <RowIcon icon={PERMISSION_ICONS[name]} size="small" />
        <Text variant="heading" className="grow">
          {title}
        </Text>
        {state && (
          <Badge label={t(`photos.permissions.states.${state}`)} tone={STATE_TONES[state]} />
        )}
      </View>
      <Text variant="label" weight="regular" color="muted">
        {t(`photos.permissions.${name}.purpose`)}
      </Text>
      {onEnable && state && state !== 'granted' && (
        <Button
          label={enableLabel}
          accessibilityLabel={`${title}, ${enableLabel}`}
          variant="secondary"
          size="small"
          onPress={onEnable}
        />
      )}
    </Card>
  );
}

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation();
  const camera = useCameraPermission();
  const { reminders } = useDeviceServices();
  const { data: notificationState } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: permissionKeys.getDetailKey('notifications'),
    queryFn: () => reminders.getPermission(),
  });

  return (
    <Screen
      title={t('photos.permissions.title')}
      footer={
        <Button
          label={t('photos.permissions.changeInSettings')}
          variant="outline"
          onPress={openSettings}
        />
      }
    >
      <View className="gap-1.5">
        <Text variant="title">{t('photos.permissions.heading')}</Text>
        <Text color="muted">{t('photos.permissions.description')}</Text>
      </View>
      <PermissionCard name="camera" state={camera.state} onEnable={camera.enableAccess} />
      <PermissionCard name="gallery" state="unneeded" />
      <PermissionCard name="notifications" state={notificationState} />
      <Notice
        tone="neutral"
        icon="map-marker-off-outline"
        message={t('photos.permissions.noLocation')}
      />
    </Screen>
  );
}
