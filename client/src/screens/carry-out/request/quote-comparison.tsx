import type { CarryOutDetail } from '@holgabun/contracts/carry-out/carry-out';
import type { Quote } from '@holgabun/contracts/carry-out/quotes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IntermediaryNotice } from '../../../components/partners/intermediary-notice';
import { OfferRow } from '../../../components/partners/offer-row';
import { PayButton, PendingPaymentPanel } from '../../../components/payments/pay-button';
import { EmptyState, Notice, PagedList, Screen, Text } from '../../../components/ui';
import { useQuotes, useSelectQuote } from '../../../hooks/use-carry-out';
import { usePayment } from '../../../hooks/use-payment';
import { formatDateTime } from '../../../localization/formatters';
import { showErrorToast } from '../../../services/feedback';
import { RequestOverview } from './request-overview';

interface QuoteListProps {
  request: CarryOutDetail;
  hasReturnedPayment: boolean;
  onPaid: () => void;
}

function QuoteList({ request, hasReturnedPayment, onPaid }: QuoteListProps): ReactNode {
  const { t } = useTranslation();
  const quotesQuery = useQuotes(request.id);
  const selectMutation = useSelectQuote();
  const payment = usePayment({
    recordType: 'carry_out',
    pendingPayment: request.pendingPayment,
    onPaid,
  });
  const [selectedId, setSelectedId] = useState(request.chosenQuoteId);
  const quotes = quotesQuery.data ?? [];
  const selectedQuote = quotes.find((quote) => quote.id === (selectedId ?? request.chosenQuoteId));
  const isPaying = payment.isBusy || selectMutation.isPending;

  function changeSelection(quote: Quote): void {
    if (isPaying && !quote.isChosen) {
      showErrorToast(t('carryOut.comparison.selectionLocked'));
    } else {
      setSelectedId(quote.id);
    }
  }

  /** Pays only the price that was on screen, because the partner can edit it until the selection. */
  function payQuote({ id, priceKrw }: Quote): void {
    selectMutation.mutate(id, {
      onSuccess(chosenQuote) {
        if (chosenQuote.priceKrw === priceKrw) {
          payment.startPayment({ orderRef: request.id, amountKrw: priceKrw });
        } else {
          showErrorToast(t('carryOut.comparison.priceChanged'));
        }
      },
    });
  }

  const header = (
    <>
      <RequestOverview request={request} />
      {hasReturnedPayment && (
        <Notice tone="warning" message={t('carryOut.comparison.paymentReturned')} />
      )}
      {quotes.length > 0 && (
        <View className="gap-1 pt-1">
          <Text variant="heading" accessibilityRole="header">
            {t('carryOut.comparison.title')}
          </Text>
          <Text variant="caption" color="muted">
            {t('carryOut.comparison.description')}
          </Text>
        </View>
      )}
    </>
  );
  const payButton = selectedQuote && (
    <PayButton
      payment={payment}
      amountKrw={selectedQuote.priceKrw}
      isPreparing={selectMutation.isPending}
      onPress={() => payQuote(selectedQuote)}
    />
  );
  // The quote of a pending payment may be withdrawn, or on a page that is not loaded.
  const footer =
    request.pendingPayment && payment.phase === 'pending' ? (
      <PendingPaymentPanel payment={payment} amountKrw={request.pendingPayment.amountKrw} />
    ) : (
      payButton
    );
  const emptyMessage = t('carryOut.comparison.emptyMessage', {
    deadline: formatDateTime(request.expiresAt),
  });

  return (
    <Screen title={t('carryOut.title')} footer={footer} isScrollable={false}>
      <PagedList
        query={quotesQuery}
        header={header}
        footer={quotes.length > 0 ? <IntermediaryNotice /> : undefined}
        renderItem={(quote) => (
          <OfferRow
            partner={quote.partner}
            amountKrw={quote.priceKrw}
            note={quote.note}
            highlightLabel={
              quotes.length > 1 && quote.priceKrw === quotes[0]?.priceKrw
                ? t('carryOut.comparison.lowestPrice')
                : undefined
            }
            isSelected={quote.id === selectedQuote?.id}
            onSelect={() => changeSelection(quote)}
          />
        )}
        emptyState={
          <EmptyState
            illustration="truck"
            title={t('carryOut.comparison.emptyTitle')}
            message={emptyMessage}
          />
        }
      />
    </Screen>
  );
}

/** A payment that leaves the request unbooked is refunded. The list then mounts again, ready for a new one. */
export function QuoteComparison({ request }: { request: CarryOutDetail }): ReactNode {
  const [paymentCount, setPaymentCount] = useState(0);
  // The payment can settle before the request is refetched, and the selection is locked until then.
  const canSelectQuote = request.chosenQuoteId === null && !request.hasPendingPayment;
  return (
    <QuoteList
      key={paymentCount}
      request={request}
      hasReturnedPayment={paymentCount > 0 && canSelectQuote}
      onPaid={() => setPaymentCount(paymentCount + 1)}
    />
  );
}
