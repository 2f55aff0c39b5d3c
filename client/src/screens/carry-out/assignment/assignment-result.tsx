import type { AssignmentBooking } from '@holgabun/contracts/carry-out/carry-out';
import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReviewCard } from '../../../components/partners/review-card';
import { PhotoCarousel } from '../../../components/photos/photo-carousel';
import { Button, Notice, Section, Text } from '../../../components/ui';
import { useServerNow } from '../../../hooks/use-server-now';
import { formatDateTime } from '../../../localization/formatters';
import { AmountSummary } from '../amount-summary';
import { ClaimCard } from '../claim-card';

/** The customer's confirmation sets `deadline` to that instant, so the notice needs a current clock. */
function ConfirmationNotice({ deadline }: { deadline: string }): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(SECOND_MS);
  const message = t('carryOut.job.awaitingConfirmation', { deadline: formatDateTime(deadline) });
  return new Date(deadline) > now && <Notice message={message} />;
}

export function AssignmentResult({ booking }: { booking: AssignmentBooking }): ReactNode {
  const { t } = useTranslation();
  const { settlementReadyAt, refundKrw, extraKrw, review, dispute } = booking;
  return (
    <>
      {settlementReadyAt === null && <Notice tone="warning" message={t('carryOut.job.disputed')} />}
      {settlementReadyAt !== null && <ConfirmationNotice deadline={settlementReadyAt} />}
      {dispute && <ClaimCard claim={dispute} />}
      {dispute?.status === 'pending' && dispute.response === null && (
        <View className="gap-1.5">
          <Button
            label={t('carryOut.disputeResponse.open')}
            onPress={() => router.push(`/partner/carry-out/${dispute.requestId}/dispute-response`)}
          />
          <Text variant="caption" color="muted" className="text-center">
            {t('carryOut.job.responsePeriod')}
          </Text>
        </View>
      )}
      {(refundKrw > 0 || extraKrw > 0) && (
        <AmountSummary totalLabel={t('carryOut.job.earned')} amounts={booking} />
      )}
      {review && (
        <Section title={t('carryOut.job.review')}>
          <ReviewCard review={review} />
        </Section>
      )}
      <Section title={t('carryOut.fields.completionPhotos')}>
        <PhotoCarousel photos={booking.completionPhotos} />
      </Section>
    </>
  );
}
