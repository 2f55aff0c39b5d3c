import { getCurrentSaleStatus } from '@holgabun/contracts/sale-rules';
import type { SaleListingDetail } from '@holgabun/contracts/sales';
import { SECOND_MS } from '@holgabun/contracts/seoul-time';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JobStatusPanel } from '../../components/partners/job-status-panel';
import { QueryBoundary, Screen } from '../../components/ui';
import { useRouteId } from '../../hooks/use-route-id';
import { useSaleListing } from '../../hooks/use-sale-listings';
import { useServerNow } from '../../hooks/use-server-now';
import { AcceptBidButton } from './accept-bid-button';
import { BidList } from './bid-list';
import { SaleListingDetails } from './sale-listing-details';
import { getStageParams } from './sale-stage-params';
import { getListingStage, isUnsold, SALE_STAGE_ICONS } from './sale-stages';

/** A deadline can pass while the screen is open, or while its cached copy waits for a network. */
function applyDeadlines(listing: SaleListingDetail, now: Date): SaleListingDetail {
  const closesAt = new Date(listing.closesAt);
  return { ...listing, status: getCurrentSaleStatus({ ...listing, closesAt }, now) };
}

function StagePanel({ listing, now }: { listing: SaleListingDetail; now: Date }): ReactNode {
  const { t } = useTranslation();
  const stage = getListingStage(listing, now);
  const params = getStageParams(listing, listing, now, t);
  const isPriceSettled = !isUnsold(listing.status) && stage !== 'repricing';
  return (
    <JobStatusPanel
      icon={SALE_STAGE_ICONS[stage]}
      title={t(`sales.stages.${stage}.title`, params)}
      message={t(`sales.stages.${stage}.message`, params)}
      amountKrw={isPriceSettled ? (listing.priceKrw ?? undefined) : undefined}
    />
  );
}

export function SaleListingScreen(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useSaleListing(useRouteId());
  const now = useServerNow(data?.status === 'bidding' ? SECOND_MS : undefined);
  const [selectedBidId, setSelectedBidId] = useState<string>();
  const currentListing = data && applyDeadlines(data, now);
  const bids = currentListing?.status === 'bidding' ? currentListing.bids : [];
  const selectedBid = bids.find((bid) => bid.id === selectedBidId) ?? bids[0];

  return (
    <Screen
      title={t('sales.title')}
      onRefresh={refetch}
      footer={selectedBid && <AcceptBidButton bid={selectedBid} />}
    >
      <QueryBoundary query={{ data: currentListing, error, refetch }}>
        {(listing) => (
          <>
            <StagePanel listing={listing} now={now} />
            {listing.status === 'bidding' && (
              <BidList bids={bids} selectedBid={selectedBid} onSelect={setSelectedBidId} />
            )}
            <SaleListingDetails listing={listing} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
