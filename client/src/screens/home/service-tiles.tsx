import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SERVICE_ICONS } from '../../components/activity-card';
import { Card, IconCircle, Text } from '../../components/ui';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { useSelectedAddress } from '../../hooks/use-selected-address';

const SERVICES = [
  { name: 'share', icon: SERVICE_ICONS.share_post, href: '/share-posts/new' },
  { name: 'sale', icon: SERVICE_ICONS.sale_listing, href: '/sale-listings/new' },
  { name: 'clothes', icon: SERVICE_ICONS.clothes_pickup, href: '/clothes-pickups/new' },
  { name: 'donation', icon: SERVICE_ICONS.donation, href: '/donations/new' },
  {
    name: 'construction',
    icon: SERVICE_ICONS.construction_report,
    href: '/construction-reports/new',
  },
  { name: 'dictionary', icon: 'book-search-outline', href: '/dictionary' },
] as const;

export function ServiceTiles(): ReactNode {
  const { t } = useTranslation();
  const { address } = useSelectedAddress();
  const isLargeText = useIsLargeText();

  return (
    <View className="flex-row flex-wrap gap-3">
      {SERVICES.map(({ name, icon, href }) => {
        const isUnavailable = name === 'construction' && address?.isCapital === false;
        const title = t(`home.services.${name}.title`);
        const description = isUnavailable
          ? t('home.capitalOnly')
          : t(`home.services.${name}.description`);
        return (
          <Card
            key={name}
            accessibilityLabel={`${title}, ${description}`}
            onPress={() => router.navigate(href)}
            className={isLargeText ? 'basis-full' : 'grow basis-2/5'}
          >
            <IconCircle icon={icon} tone={isUnavailable ? 'neutral' : 'primary'} />
            <View className="gap-0.5">
              <Text variant="label">{title}</Text>
              <Text variant="caption" color="muted">
                {description}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}
