import type { Bid, SaleListingDetail } from '@holgabun/contracts/sales/sales';
import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPanel } from '../../components/status-panel';
import { QueryScreen } from '../../components/ui';
import { useActivePlanOfRecord } from '../../hooks/use-disposal-plans';
import { useRouteId } from '../../hooks/use-route-id';
import { useSaleListing } from '../../hooks/use-sale-listings';
import { useServerNow } from '../../hooks/use-server-now';
import { AcceptBidButton } from './accept-bid-button';
import { BidList } from './bid-list';
import { SaleListingDetails } from './sale-listing-details';
import { getStageParams } from './sale-stage-params';
import { getListingStage, isUnsold, SALE_STAGE_ICONS } from './sale-stages';

function StagePanel({ listing, now }: { listing: SaleListingDetail; now: Date }): ReactNode {
  const { t } = useTranslation();
  const stage = getListingStage(listing, now);
  const params = getStageParams(listing, listing, now);
  const isPriceSettled = !isUnsold(listing.status) && stage !== 'repricing';
  return (
    <StatusPanel
      icon={SALE_STAGE_ICONS[stage]}
      title={t(`sales.stages.${stage}.title`, params)}
      message={t(`sales.stages.${stage}.message`, params)}
      amountKrw={isPriceSettled ? (listing.priceKrw ?? undefined) : undefined}
    />
  );
}

export function SaleListingScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const query = useSaleListing(id);
  // Starts the request for `PlanRecordGuard` together with the listing's.
  useActivePlanOfRecord(id, query.isPending);
  const now = useServerNow(query.data?.status === 'bidding' ? SECOND_MS : undefined);
  const [selection, setSelection] = useState<Bid>();
  const bids = query.data?.status === 'bidding' ? query.data.bids : [];
  const selectedBid = selection
    ? bids.find((bid) => bid.id === selection.id && bid.amountKrw === selection.amountKrw)
    : bids[0];

  return (
    <QueryScreen
      title={t('sales.title')}
      scrollResetKey={query.data?.status}
      query={query}
      renderFooter={() => selectedBid && <AcceptBidButton bid={selectedBid} />}
    >
      {(listing) => (
        <>
          <StagePanel listing={listing} now={now} />
          {listing.status === 'bidding' && (
            <BidList bids={bids} selectedBid={selectedBid} onSelect={setSelection} />
          )}
          <SaleListingDetails listing={listing} />
        </>
      )}
    </QueryScreen>
  );
}
