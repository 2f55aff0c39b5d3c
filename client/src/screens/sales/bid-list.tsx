import type { Bid } from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IntermediaryNotice } from '../../components/partners/intermediary-notice';
import { OfferRow } from '../../components/partners/offer-row';
import { Notice, Section } from '../../components/ui';

interface BidListProps {
  /** Highest first. */
  bids: Bid[];
  /** Undefined once the selected bid has changed or been withdrawn. */
  selectedBid: Bid | undefined;
  onSelect: (bid: Bid) => void;
}

export function BidList({ bids, selectedBid, onSelect }: BidListProps): ReactNode {
  const { t } = useTranslation();
  const [highestBid] = bids;
  if (!highestBid) {
    return (
      <Notice
        icon="bell-outline"
        title={t('sales.bids.emptyTitle')}
        message={t('sales.bids.emptyMessage')}
      />
    );
  }
  return (
    <Section title={t('sales.bids.title', { count: bids.length })}>
      {!selectedBid && <Notice tone="warning" message={t('sales.bids.changed')} />}
      <View accessibilityRole="radiogroup" className="gap-2.5">
        {bids.map((bid) => (
          <OfferRow
            key={bid.id}
            partner={bid.partner}
            amountKrw={bid.amountKrw}
            threadId={bid.threadId}
            highlightLabel={
              bids.length > 1 && bid.amountKrw === highestBid.amountKrw
                ? t('sales.bids.highest')
                : undefined
            }
            isSelected={bid === selectedBid}
            onSelect={() => onSelect(bid)}
          />
        ))}
      </View>
      <IntermediaryNotice />
    </Section>
  );
}
