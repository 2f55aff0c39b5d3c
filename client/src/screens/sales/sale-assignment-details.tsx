import type { SaleAssignment, SaleBooking } from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChatButton } from '../../components/chat/chat-button';
import { ConfirmButton } from '../../components/confirm-button';
import { CustomerCard } from '../../components/partners/customer-card';
import { PartnerPayout } from '../../components/payouts/partner-payout';
import { PhotoCarousel } from '../../components/photos/photo-carousel';
import { PhotoStrip } from '../../components/photos/photo-strip';
import { ProgressCard } from '../../components/pickups/progress-card';
import { ReleaseAssignmentButton } from '../../components/pickups/release-assignment-button';
import { Card, Divider, SummaryRow } from '../../components/ui';
import {
  useReleaseSaleAssignment,
  useScheduleCollection,
  useWithdrawBid,
  useWithdrawPrice,
} from '../../hooks/use-sale-assignments';
import { formatNeighborhood } from '../../localization/area-names';
import { formatMoney } from '../../localization/formatters';
import { ProposePriceButton } from './propose-price-button';
import { SaleItemCard } from './sale-item-card';
import { getExpectedSaleStatuses } from './sale-stages';
import { ScheduleCollectionButton } from './schedule-collection-button';

function WithdrawBidButton({ bidId }: { bidId: string }): ReactNode {
  const { t } = useTranslation();
  const withdrawMutation = useWithdrawBid(bidId);
  return (
    <ConfirmButton
      variant="destructive"
      size="small"
      label={t('sales.job.withdraw.action')}
      question={t('sales.job.withdraw.question')}
      message={t('sales.job.withdraw.message')}
      mutation={withdrawMutation}
    />
  );
}

export function UnassignedSaleDetails({ listing }: { listing: SaleAssignment }): ReactNode {
  const { t } = useTranslation();
  const { ownBid } = listing;
  return (
    <>
      {ownBid && (
        <Card>
          <SummaryRow
            label={t('sales.job.bid.own')}
            value={formatMoney(ownBid.amountKrw)}
            isEmphasized
          />
          {ownBid.threadId ? <ChatButton threadId={ownBid.threadId} size="small" /> : null}
        </Card>
      )}
      <PhotoCarousel photos={listing.photos} />
      <SaleItemCard item={listing}>
        <Divider />
        {listing.condition !== null && (
          <SummaryRow
            label={t('sales.item.condition')}
            value={t(`sales.conditions.${listing.condition}.description`)}
          />
        )}
        <SummaryRow label={t('clothes.area')} value={formatNeighborhood(listing)} />
      </SaleItemCard>
      {ownBid && listing.status === 'bidding' && <WithdrawBidButton bidId={ownBid.id} />}
    </>
  );
}

export function AssignedSaleDetails({
  listing,
  assignment,
}: {
  listing: SaleAssignment;
  assignment: SaleBooking;
}): ReactNode {
  const { t } = useTranslation();
  const scheduleMutation = useScheduleCollection(listing.id);
  const withdrawPriceMutation = useWithdrawPrice(listing.id);
  const releaseMutation = useReleaseSaleAssignment(listing.id);
  return (
    <>
      {assignment.payout && <PartnerPayout payout={assignment.payout} />}
      {assignment.customer && (
        <CustomerCard customer={assignment.customer} threadId={assignment.threadId} />
      )}
      <SaleItemCard item={listing}>
        <PhotoStrip photos={listing.photos} />
      </SaleItemCard>
      <ProgressCard
        recordType="sale_job"
        status={listing.status}
        history={assignment.history}
        expectedStatuses={getExpectedSaleStatuses(listing.status)}
      />
      {listing.status === 'accepted' && (
        <View className="gap-2.5">
          {(assignment.collectionDate !== null || assignment.isMissed) && (
            <ScheduleCollectionButton terms={assignment} onSubmit={scheduleMutation.mutateAsync} />
          )}
          <ProposePriceButton listingId={listing.id} />
          {assignment.proposedPriceKrw !== null && (
            <ConfirmButton
              variant="outline"
              size="small"
              label={t('sales.job.withdrawPrice.action')}
              question={t('sales.job.withdrawPrice.question')}
              message={t('sales.job.withdrawPrice.message')}
              mutation={withdrawPriceMutation}
            />
          )}
          <ReleaseAssignmentButton
            label={t('sales.job.release.action')}
            description={t('sales.job.release.description')}
            onSubmit={releaseMutation.mutateAsync}
          />
        </View>
      )}
    </>
  );
}
