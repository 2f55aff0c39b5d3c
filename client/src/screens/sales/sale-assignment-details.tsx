import type { SaleAssignment, SaleBooking } from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmButton } from '../../components/confirm-button';
import { CustomerCard } from '../../components/partners/customer-card';
import { PartnerPayout } from '../../components/payouts/partner-payout';
import { PhotoCarousel } from '../../components/photos/photo-carousel';
import { PhotoStrip } from '../../components/photos/photo-strip';
import { ProgressCard } from '../../components/pickups/progress-card';
import { ReleaseAssignmentButton } from '../../components/pickups/release-assignment-button';
import { Card, Divider, SummaryRow } from '../../components/ui';
import { useReleaseSaleAssignment, useWithdrawBid } from '../../hooks/use-sale-assignments';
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

export function UnassignedSaleDetails({ job }: { job: SaleAssignment }): ReactNode {
  const { t } = useTranslation();
  const { ownBid } = job;
  return (
    <>
      {ownBid && (
        <Card>
          <SummaryRow
            label={t('sales.job.bid.own')}
            value={formatMoney(ownBid.amountKrw)}
            isEmphasized
          />
        </Card>
      )}
      <PhotoCarousel photos={job.photos} />
      <SaleItemCard item={job}>
        <Divider />
        <SummaryRow
          label={t('sales.item.condition')}
          value={t(`sales.conditions.${job.condition}.description`)}
        />
        <SummaryRow label={t('clothes.area')} value={formatNeighborhood(job)} />
      </SaleItemCard>
      {ownBid && job.status === 'bidding' && <WithdrawBidButton bidId={ownBid.id} />}
    </>
  );
}

export function AssignedSaleDetails({
  job,
  assignment,
}: {
  job: SaleAssignment;
  assignment: SaleBooking;
}): ReactNode {
  const { t } = useTranslation();
  const releaseMutation = useReleaseSaleAssignment(job.id);
  return (
    <>
      {assignment.payout && <PartnerPayout payout={assignment.payout} />}
      {assignment.customer && <CustomerCard customer={assignment.customer} />}
      <SaleItemCard item={job}>
        <PhotoStrip photos={job.photos} />
      </SaleItemCard>
      <ProgressCard
        recordType="sale_job"
        status={job.status}
        history={assignment.history}
        expectedStatuses={getExpectedSaleStatuses(job.status)}
      />
      {job.status === 'accepted' && (
        <View className="gap-2.5">
          {assignment.collectionDate !== null && (
            <ScheduleCollectionButton jobId={job.id} terms={assignment} />
          )}
          <ProposePriceButton jobId={job.id} />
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
