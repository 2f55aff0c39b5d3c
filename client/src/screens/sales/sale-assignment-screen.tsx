import type { SaleAssignment, SaleTerms } from '@holgabun/contracts/sales/sales';
import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/confirm-button';
import { StatusPanel } from '../../components/status-panel';
import { RecordTransferButton } from '../../components/payouts/record-transfer-button';
import { QueryScreen } from '../../components/ui';
import { useEarlyPickupReason } from '../../hooks/use-early-pickup-reason';
import { usePayoutAccount } from '../../hooks/use-payouts';
import { useRouteId } from '../../hooks/use-route-id';
import {
  useCollectSaleItem,
  useSaleAssignment,
  useScheduleCollection,
} from '../../hooks/use-sale-assignments';
import { useServerNow } from '../../hooks/use-server-now';
import { PlaceBidButton } from './place-bid-button';
import { AssignedSaleDetails, UnassignedSaleDetails } from './sale-assignment-details';
import { getStageParams } from './sale-stage-params';
import { getAssignmentStage, SALE_STAGE_ICONS } from './sale-stages';
import { ScheduleCollectionButton } from './schedule-collection-button';

function ScheduleButton({ listingId, terms }: { listingId: string; terms: SaleTerms }): ReactNode {
  const scheduleMutation = useScheduleCollection(listingId);
  return (
    <ScheduleCollectionButton terms={terms} isPrimary onSubmit={scheduleMutation.mutateAsync} />
  );
}

function CollectButton({ listingId, terms }: { listingId: string; terms: SaleTerms }): ReactNode {
  const { t } = useTranslation();
  const collectMutation = useCollectSaleItem(listingId);
  const earlyPickupReason = useEarlyPickupReason(terms.collectionDate);
  return (
    <ConfirmButton
      label={t('sales.job.collect.action')}
      question={t('sales.job.collect.question')}
      message={t('sales.job.collect.message')}
      disabledReason={
        terms.proposedPriceKrw ? t('sales.errors.PRICE_APPROVAL_PENDING') : earlyPickupReason
      }
      mutation={collectMutation}
    />
  );
}

function renderNextAction(listing: SaleAssignment, now: Date): ReactNode {
  const { id, assignment } = listing;
  switch (getAssignmentStage(listing, now)) {
    case 'bidding':
      return <PlaceBidButton listing={listing} />;
    case 'scheduling':
      return assignment && <ScheduleButton listingId={id} terms={assignment} />;
    case 'repricing':
    case 'collecting':
    case 'missed':
      return assignment && <CollectButton listingId={id} terms={assignment} />;
    case 'paying':
      return assignment?.payout && <RecordTransferButton payout={assignment.payout} />;
    default:
      return null;
  }
}

function StagePanel({ listing, now }: { listing: SaleAssignment; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { assignment } = listing;
  const stage = getAssignmentStage(listing, now);
  if (!stage) {
    return (
      <StatusPanel
        icon="gavel"
        title={t('sales.job.lost.title')}
        message={t('sales.job.lost.message')}
      />
    );
  }
  const params = getStageParams(listing, assignment, now);
  const priceKrw = assignment?.proposedPriceKrw ?? assignment?.priceKrw ?? undefined;
  return (
    <StatusPanel
      icon={SALE_STAGE_ICONS[stage]}
      title={t(`sales.job.stages.${stage}.title`, params)}
      message={t(`sales.job.stages.${stage}.message`, params)}
      amountKrw={stage === 'cancelled' ? undefined : priceKrw}
    />
  );
}

export function SaleAssignmentScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const query = useSaleAssignment(id);
  // Starts the request for `PartnerPayout` together with the listing's. A payout has its record's id.
  usePayoutAccount(id, query.isPending);
  const now = useServerNow(query.data?.status === 'bidding' ? SECOND_MS : undefined);

  return (
    <QueryScreen
      title={t('sales.job.title')}
      scrollResetKey={query.data?.status}
      query={query}
      renderFooter={(listing) => renderNextAction(listing, now)}
    >
      {(listing) => (
        <>
          <StagePanel listing={listing} now={now} />
          {listing.assignment ? (
            <AssignedSaleDetails listing={listing} assignment={listing.assignment} />
          ) : (
            <UnassignedSaleDetails listing={listing} />
          )}
        </>
      )}
    </QueryScreen>
  );
}
