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
import { formatTimeWindow } from '../../../localization/time-window-text';
import { showErrorToast } from '../../../services/feedback';
import { PartnerQuestions } from './partner-questions';
import { RequestOverview } from './request-overview';

interface QuoteListProps {
  request: CarryOutDetail;
  hasReturnedPayment: boolean;
  onPaid: () => void;
}

function hasSameTerms(quote: Quote, otherQuote: Quote): boolean {
  return (
    quote.id === otherQuote.id &&
    quote.priceKrw === otherQuote.priceKrw &&
    quote.arrivalWindow === otherQuote.arrivalWindow &&
    quote.note === otherQuote.note
  );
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
  // A snapshot of the quote, with its terms at the time of selection.
  const [checkedQuote, setCheckedQuote] = useState<Quote>();
  const quotes = quotesQuery.data ?? [];
  const selectableQuotes = quotes.filter((quote) => !quote.needsConfirmation);
  const selectedQuote = selectableQuotes.find((quote) =>
    checkedQuote ? hasSameTerms(quote, checkedQuote) : quote.id === request.chosenQuoteId,
  );
  const isPaying = payment.isBusy || selectMutation.isPending;

  function changeSelection(quote: Quote): void {
    if (isPaying && !quote.isChosen) {
      showErrorToast(t('carryOut.comparison.selectionLocked'));
    } else if (quote.needsConfirmation) {
      showErrorToast(t('carryOut.errors.QUOTE_NEEDS_CONFIRMATION'));
    } else {
      setCheckedQuote(quote);
    }
  }

  /** Pays only for the terms on screen, because the partner can edit them until the selection. */
  function payQuote(quote: Quote): void {
    selectMutation.mutate(quote.id, {
      onSuccess(chosenQuote) {
        if (hasSameTerms(chosenQuote, quote)) {
          payment.startPayment({ orderRef: request.id, amountKrw: quote.priceKrw });
        } else {
          showErrorToast(t('carryOut.comparison.quoteChanged'));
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
      <PartnerQuestions requestId={request.id} quotes={quotes} />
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
  const changeNotice = checkedQuote && (
    <Notice tone="warning" message={t('carryOut.comparison.quoteChanged')} />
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
      (payButton ?? changeNotice)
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
            timeText={formatTimeWindow(quote.arrivalWindow)}
            threadId={quote.threadId}
            warningLabel={
              quote.needsConfirmation ? t('carryOut.comparison.unconfirmed') : undefined
            }
            highlightLabel={
              selectableQuotes.length > 1 &&
              !quote.needsConfirmation &&
              quote.priceKrw === selectableQuotes[0]?.priceKrw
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
