import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import type { OperatorClothesPickupDetail } from '@holgabun/contracts/clothes/clothes';
import type { TimeWindow } from '@holgabun/contracts/partners/time-windows';
import type { OperatorSaleListingDetail } from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../components/badge';
import { CaptionedText } from '../../components/captioned-text';
import { Contact } from '../../components/contact';
import { Detail } from '../../components/details';
import { useFormatters } from '../../hooks/use-formatters';
import { PayoutStatusBadge } from '../payouts/payout-status-badge';

type Trade = OperatorSaleListingDetail | OperatorClothesPickupDetail;

const STAGE_TONES: Record<Trade['status'] | 'missed', Tone> = {
  bidding: 'info',
  accepted: 'info',
  booked: 'info',
  missed: 'error',
  collected: 'success',
  paid: 'success',
  closed_no_bid: 'neutral',
  expired: 'neutral',
  cancelled: 'neutral',
};

export function TradeStatusBadge({
  trade,
}: {
  trade: Pick<Trade, 'status' | 'isMissed'>;
}): ReactNode {
  const { t } = useTranslation();
  const stage = trade.isMissed ? 'missed' : trade.status;
  return <Badge tone={STAGE_TONES[stage]}>{t(`trades.statuses.${stage}`)}</Badge>;
}

export function VisitTime({
  date,
  timeWindow,
}: {
  date: string;
  timeWindow: TimeWindow | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <CaptionedText caption={timeWindow && t(`common.timeWindows.${timeWindow}`)}>
      {formatDate(date)}
    </CaptionedText>
  );
}

/** The rows of a `DetailList` that name the parties and the payout. */
export function PartyDetails({ trade }: { trade: Trade }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { partner, payout } = trade;
  return (
    <>
      <Detail label={t('trades.seller')}>
        <Contact userId={trade.userId} name={trade.sellerName} phone={trade.sellerPhone} />
      </Detail>
      <Detail label={t('common.address')}>{formatFullAddress(trade.address)}</Detail>
      <Detail label={t('common.partner')}>
        {partner && (
          <Contact partnerId={partner.id} name={partner.businessName} phone={partner.phone} />
        )}
      </Detail>
      <Detail label={t('trades.payout')}>
        {payout && (
          <span className="flex flex-wrap items-center gap-2">
            {formatMoney(payout.amountKrw)}
            <PayoutStatusBadge status={payout.status} />
          </span>
        )}
      </Detail>
    </>
  );
}
