import type { SaleListingDetail } from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Notice, SummaryRow } from '../../components/ui';
import { useSendPriceDecision } from '../../hooks/use-sale-listings';
import { formatMoney } from '../../localization/formatters';

interface PriceProposalCardProps {
  listing: SaleListingDetail;
  proposedPriceKrw: number;
}

export function PriceProposalCard({
  listing,
  proposedPriceKrw,
}: PriceProposalCardProps): ReactNode {
  const { t } = useTranslation();
  const decisionMutation = useSendPriceDecision(listing.id, proposedPriceKrw);
  const pendingDecision = decisionMutation.isPending ? decisionMutation.variables : null;
  const reason = listing.history.findLast((change) => change.status === 'price_proposed')?.reason;

  return (
    <Card>
      {listing.priceKrw !== null && (
        <SummaryRow label={t('sales.proposal.agreedPrice')} value={formatMoney(listing.priceKrw)} />
      )}
      <SummaryRow
        label={t('sales.proposal.proposedPrice')}
        value={formatMoney(proposedPriceKrw)}
        isEmphasized
      />
      {reason ? <Notice tone="neutral" icon="message-text-outline" message={reason} /> : null}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          className="grow"
          variant="outline"
          label={t('sales.proposal.decline')}
          isLoading={pendingDecision === 'decline'}
          requiresNetwork
          onPress={() => decisionMutation.mutate('decline')}
        />
        <Button
          className="grow"
          label={t('sales.proposal.approve')}
          isLoading={pendingDecision === 'approve'}
          requiresNetwork
          onPress={() => decisionMutation.mutate('approve')}
        />
      </View>
    </Card>
  );
}
