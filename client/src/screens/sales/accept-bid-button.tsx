import type { Bid } from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { useConfirm } from '../../hooks/use-confirm';
import { useAcceptBid } from '../../hooks/use-sale-listings';
import { formatMoney } from '../../localization/formatters';

export function AcceptBidButton({ bid }: { bid: Bid }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const acceptMutation = useAcceptBid();
  const amount = formatMoney(bid.amountKrw);

  /** Sends the bid that the dialog named, even if `bid` changes while the dialog is open. */
  async function acceptBid(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sales.bids.question', { amount }),
      message: t('sales.bids.message', { name: bid.partner.businessName }),
      confirmLabel: t('sales.bids.confirm'),
    });
    if (isConfirmed) {
      acceptMutation.mutate(bid);
    }
  }

  return (
    <Button
      label={t('sales.bids.accept', { amount })}
      isLoading={acceptMutation.isPending}
      requiresNetwork
      onPress={acceptBid}
    />
  );
}
