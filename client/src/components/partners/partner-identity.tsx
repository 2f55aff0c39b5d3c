import type { PartnerSummary } from '@holgabun/contracts/partners/partners';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { i18n } from '../../localization/i18n';
import { Badge, Icon, Text } from '../ui';

export function formatRating({ rating, reviewCount }: PartnerSummary): string {
  return reviewCount === 0
    ? i18n.t('partners.newPartner')
    : i18n.t('partners.rating', { rating: rating.toFixed(1), count: reviewCount });
}

export function PartnerIdentity({ partner }: { partner: PartnerSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 gap-1">
      <Text weight="bold">{partner.businessName || t('common.deletedUser')}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="shrink flex-row items-center gap-0.5">
          <Icon
            name={partner.reviewCount > 0 ? 'star' : 'star-outline'}
            size={16}
            color="warning"
          />
          <Text variant="caption" color="muted" className="shrink">
            {formatRating(partner)}
          </Text>
        </View>
        {partner.isVerified && (
          <Badge label={t('partners.verified')} tone="info" icon="shield-check-outline" />
        )}
      </View>
    </View>
  );
}
