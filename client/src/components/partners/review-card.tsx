import type { Review } from '@holgabun/contracts/partners/reviews';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatLongDate } from '../../localization/formatters';
import { formatUserName } from '../../localization/messages';
import { openReportForm } from '../moderation/open-report-form';
import { Card, IconButton, Notice, Text } from '../ui';
import { RatingStars } from './rating-stars';

interface ReviewCardProps {
  review: Review;
  /** Hides the report button. */
  isOwn?: boolean;
}

export function ReviewCard({ review, isOwn = false }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  if (review.isRemoved) {
    return <Notice tone="neutral" message={t('moderation.removedReview')} />;
  }
  const details = [
    formatUserName(review.authorName),
    t(`partners.kinds.${review.kind}`),
    formatLongDate(getSeoulDate(new Date(review.createdAt))),
  ];
  return (
    <Card>
      <View className="flex-row items-center justify-between">
        <RatingStars value={review.rating} />
        {!isOwn && (
          <View className="-my-3 -mr-3">
            <IconButton
              icon="flag-outline"
              color="muted"
              accessibilityLabel={t('moderation.report.review')}
              onPress={() => openReportForm({ targetType: 'review', targetId: review.id })}
            />
          </View>
        )}
      </View>
      {Boolean(review.text) && <Text>{review.text}</Text>}
      <Text variant="caption" color="muted">
        {details.join(' · ')}
      </Text>
    </Card>
  );
}
