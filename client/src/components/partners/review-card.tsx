import type { Review } from '@holgabun/contracts/partners/reviews';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLongDate } from '../../localization/formatters';
import { formatUserName } from '../../localization/messages';
import { Card, Text } from '../ui';
import { RatingStars } from './rating-stars';

export function ReviewCard({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const details = [
    formatUserName(review.authorName),
    t(`partners.kinds.${review.kind}`),
    formatLongDate(getSeoulDate(new Date(review.createdAt))),
  ];
  return (
    <Card>
      <RatingStars value={review.rating} />
      {Boolean(review.text) && <Text>{review.text}</Text>}
      <Text variant="caption" color="muted">
        {details.join(' · ')}
      </Text>
    </Card>
  );
}
