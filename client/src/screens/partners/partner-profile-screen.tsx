import type { PartnerProfile } from '@holgabun/contracts/partners/partners';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IntermediaryNotice } from '../../components/partners/intermediary-notice';
import { PartnerIdentity } from '../../components/partners/partner-identity';
import { ReviewCard } from '../../components/partners/review-card';
import { ReviewPolicy } from '../../components/partners/review-policy';
import {
  Card,
  Notice,
  PagedList,
  QueryBoundary,
  RowIcon,
  RowPreview,
  Screen,
  Text,
} from '../../components/ui';
import { usePartnerProfile, useReviews } from '../../hooks/use-partners';
import { useRouteId } from '../../hooks/use-route-id';
import { BusinessDetails } from './business-details';
import { VerificationList } from './verification-list';

function ProfileHeader({ partner }: { partner: PartnerProfile }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <RowIcon icon="truck-outline" />
          <PartnerIdentity partner={partner} />
        </View>
        {Boolean(partner.introduction) && <Text>{partner.introduction}</Text>}
      </Card>
      {partner.isVerified ? (
        <VerificationList verification={partner.verification} />
      ) : (
        <Notice tone="warning" message={t('partners.profile.inactive')} />
      )}
      <BusinessDetails partner={partner} />
      <IntermediaryNotice />
      <Text variant="heading" accessibilityRole="header" className="pt-2">
        {t('partners.profile.reviews', { count: partner.reviewCount })}
      </Text>
      <ReviewPolicy />
    </>
  );
}

export function PartnerProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const profileQuery = usePartnerProfile(id);
  const reviewsQuery = useReviews(id);
  return (
    <Screen title={t('partners.profile.title')} isScrollable={!profileQuery.data}>
      <RowPreview query={profileQuery} />
      <QueryBoundary query={profileQuery}>
        {(partner) => (
          <PagedList
            query={reviewsQuery}
            header={<ProfileHeader partner={partner} />}
            renderItem={(review) => <ReviewCard review={review} />}
            emptyState={
              <Notice
                tone="neutral"
                icon="star-outline"
                message={t('partners.profile.noReviews')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
