import type { CarryOutDetail } from '@holgabun/contracts/carry-out/carry-out';
import {
  isDisputePeriodOpen,
  isPriceClaimPeriodOpen,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewSection } from '../../../components/partners/review-section';
import { PhotoCarousel } from '../../../components/photos/photo-carousel';
import { Button, Card, Text } from '../../../components/ui';
import { useConfirmCarryOut, useReviewCarryOut } from '../../../hooks/use-carry-out';
import { useServerNow } from '../../../hooks/use-server-now';
import { LowestPriceNotice } from '../lowest-price-notice';
import { ClaimCard } from '../claim-card';

export function CompletionSection({ request }: { request: CarryOutDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, claims } = request;
  const now = useServerNow();
  const confirmMutation = useConfirmCarryOut(id);
  const reviewMutation = useReviewCarryOut(id);
  const claimTypes = claims.map((claim) => claim.type);
  const canConfirmOrDispute = isDisputePeriodOpen(request, now) && !claimTypes.includes('dispute');
  const canClaimPrice = isPriceClaimPeriodOpen(request, now) && !claimTypes.includes('price_claim');

  return (
    <>
      <Card>
        <Text variant="heading" accessibilityRole="header">
          {t('carryOut.fields.completionPhotos')}
        </Text>
        <PhotoCarousel photos={request.completionPhotos} />
        {canConfirmOrDispute && (
          <>
            <Text variant="caption" color="muted">
              {t('carryOut.confirm.explanation')}
            </Text>
            <Button
              label={t('carryOut.confirm.submit')}
              isLoading={confirmMutation.isPending}
              requiresNetwork
              onPress={() => confirmMutation.mutate()}
            />
            <Button
              label={t('carryOut.dispute.open')}
              variant="outline"
              size="small"
              onPress={() => router.push(`/carry-out/${id}/dispute`)}
            />
          </>
        )}
      </Card>
      {claims.map((claim) => (
        <ClaimCard key={claim.id} claim={claim} />
      ))}
      <ReviewSection review={request.review} onSubmit={reviewMutation.mutateAsync} />
      {canClaimPrice && (
        <LowestPriceNotice
          action={{
            label: t('carryOut.priceClaim.open'),
            onPress: () => router.push(`/carry-out/${id}/price-claim`),
          }}
        />
      )}
    </>
  );
}
