import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { SALE_STATUS_TRANSITIONS } from '@holgabun/contracts/sales/sale-rules';
import type { SaleListingDetail } from '@holgabun/contracts/sales/sales';
import { canTransition } from '@holgabun/contracts/common/status-history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmButton } from '../../components/confirm-button';
import { PartnerCard } from '../../components/partners/partner-card';
import { ReviewSection } from '../../components/partners/review-section';
import { PayoutReportNotice } from '../../components/payouts/payout-report-notice';
import { SellerPayout } from '../../components/payouts/seller-payout';
import { PhotoStrip } from '../../components/photos/photo-strip';
import { ProgressCard } from '../../components/pickups/progress-card';
import { Divider, SummaryRow } from '../../components/ui';
import {
  useCancelSaleListing,
  useReplaceSalePartner,
  useRescheduleSale,
  useReviewSale,
} from '../../hooks/use-sale-listings';
import { PlanRecordGuard } from '../disposal-plans/plan-record-guard';
import { PriceProposalCard } from './price-proposal-card';
import { SaleItemCard } from './sale-item-card';
import { getExpectedSaleStatuses, isUnsold } from './sale-stages';
import { ScheduleCollectionButton } from './schedule-collection-button';
import { UnsoldOptions } from './unsold-options';

function VisitOptions({ listing }: { listing: SaleListingDetail }): ReactNode {
  const { t } = useTranslation();
  const rescheduleMutation = useRescheduleSale(listing.id);
  const replaceMutation = useReplaceSalePartner(listing.id);
  if (!listing.isMissed && listing.collectionDate === null) {
    return null;
  }
  return (
    <View className="gap-2.5">
      <ScheduleCollectionButton terms={listing} onSubmit={rescheduleMutation.mutateAsync} />
      {listing.isMissed && (
        <ConfirmButton
          variant="outline"
          size="small"
          label={t('sales.replacePartner.action')}
          question={t('sales.replacePartner.question')}
          message={t('sales.replacePartner.message')}
          mutation={replaceMutation}
        />
      )}
    </View>
  );
}

export function SaleListingDetails({ listing }: { listing: SaleListingDetail }): ReactNode {
  const { t } = useTranslation();
  const { id, status, partner, payout, proposedPriceKrw } = listing;
  const cancelMutation = useCancelSaleListing(id);
  const reviewMutation = useReviewSale(id);

  return (
    <>
      {payout && <PayoutReportNotice payout={payout} reader="seller" />}
      {proposedPriceKrw !== null && (
        <PriceProposalCard listing={listing} proposedPriceKrw={proposedPriceKrw} />
      )}
      {status === 'accepted' && <VisitOptions listing={listing} />}
      {isUnsold(status) && (
        <PlanRecordGuard recordId={listing.id}>
          <UnsoldOptions listing={listing} />
        </PlanRecordGuard>
      )}
      {partner && !isUnsold(status) && (
        <>
          <PartnerCard partner={partner} threadId={listing.threadId} />
          <SellerPayout payout={payout} />
        </>
      )}
      {status === 'collected' && (
        <ReviewSection review={listing.review} onSubmit={reviewMutation.mutateAsync} />
      )}
      <SaleItemCard item={listing}>
        <PhotoStrip photos={listing.photos} />
        <Divider />
        <SummaryRow label={t('clothes.address')} value={formatFullAddress(listing.address)} />
      </SaleItemCard>
      <ProgressCard
        recordType="sale_listing"
        status={status}
        history={listing.history}
        expectedStatuses={getExpectedSaleStatuses(status)}
      />
      {canTransition(SALE_STATUS_TRANSITIONS, status, 'cancelled') && (
        <ConfirmButton
          variant="destructive"
          size="small"
          label={t('sales.cancel.action')}
          question={t('sales.cancel.question')}
          message={t('sales.cancel.message')}
          mutation={cancelMutation}
        />
      )}
    </>
  );
}
