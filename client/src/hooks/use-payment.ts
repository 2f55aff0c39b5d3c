import {
  type CreatePaymentRequest,
  type Payment,
  PAYMENT_RETURN_URL,
} from '@holgabun/contracts/billing/payments';
import type { RecordType } from '@holgabun/contracts/common/records';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { openAuthSessionAsync } from 'expo-web-browser';
import { useEffect, useEffectEvent, useState } from 'react';
import { cancelPayment, createPayment, getPayment, paymentKeys } from '../api/payments';
import { invalidateRecords, TRANSIENT_QUERY_OPTIONS } from '../api/query-cache';
import { i18n } from '../localization/i18n';
import { showErrorToast } from '../services/feedback';
import { useApiMutation } from './use-api-mutation';

const POLL_INTERVAL_MS = 1500;

export type PaymentPhase = 'idle' | 'submitting' | 'pending' | 'paid' | 'failed';

/** A payment is refunded at once when its record was deleted before the money arrived. */
const PHASES_BY_STATUS: Record<Payment['status'], PaymentPhase> = {
  pending: 'pending',
  paid: 'paid',
  failed: 'failed',
  refunded: 'failed',
};

export interface PaymentFlow {
  phase: PaymentPhase;
  isBusy: boolean;
  /** Why the last request had no result. The payment itself may have been made. */
  requestError: Error | null;
  startPayment: (request: CreatePaymentRequest) => void;
  /** Like `startPayment`, but resolves to the server's first response. */
  submitPayment: (request: CreatePaymentRequest) => Promise<Payment>;
  /** Abandons the pending payment. */
  abandonPayment: () => void;
  isAbandoning: boolean;
  /** Set while the gateway's page can be opened again. */
  reopenCheckout?: () => void;
}

interface PaymentOptions {
  recordType: RecordType;
  /** The record's pending payment, which may have started on another screen or device. */
  pendingPayment?: Payment | null;
  /** Called once the queries of `recordType` on screen are refetched. */
  onPaid?: (payment: Payment) => void;
}

/** Opens the system browser, which closes at the return link. Only the server knows the result. */
function openCheckout(checkoutUrl: string): void {
  openAuthSessionAsync(checkoutUrl, PAYMENT_RETURN_URL, { preferEphemeralSession: true }).catch(
    () => showErrorToast(i18n.t('payments.checkoutUnavailable')),
  );
}

/** Pays for an order or a carry-out request, and follows the payment until it has a result. */
export function usePayment({ recordType, pendingPayment, onPaid }: PaymentOptions): PaymentFlow {
  const queryClient = useQueryClient();
  const [followedPayment, setFollowedPayment] = useState<Payment>();
  const [resumedPaymentId, setResumedPaymentId] = useState<string>();
  if (pendingPayment && pendingPayment.id !== resumedPaymentId) {
    setResumedPaymentId(pendingPayment.id);
    // The record's copy is outdated when polling has already returned a result.
    const knownPayment = queryClient.getQueryData<Payment>(
      paymentKeys.getDetailKey(pendingPayment.id),
    );
    if ((knownPayment ?? pendingPayment).status === 'pending') {
      setFollowedPayment(pendingPayment);
    }
  }

  const paymentMutation = useMutation({
    mutationFn: createPayment,
    onMutate: () => setFollowedPayment(undefined),
    onSuccess(payment) {
      setFollowedPayment(payment);
      if (payment.status === 'pending') {
        void invalidateRecords(queryClient, [recordType]);
      }
      if (payment.checkoutUrl) {
        openCheckout(payment.checkoutUrl);
      }
    },
    onError: () => void invalidateRecords(queryClient, [recordType]),
  });
  const cancelMutation = useApiMutation({
    mutationFn: cancelPayment,
    invalidates: [recordType],
    onSuccess(payment) {
      // An abandoned payment is `failed` on the server, which is no error for the payer.
      setFollowedPayment(payment.status === 'failed' ? undefined : payment);
      if (payment.status === 'pending') {
        showErrorToast(i18n.t('payments.abandonUnconfirmed'));
      }
    },
  });
  const pendingId = followedPayment?.status === 'pending' ? followedPayment.id : undefined;
  const { data: polledPayment } = useQuery({
    queryKey: paymentKeys.getDetailKey(pendingId),
    queryFn: pendingId ? () => getPayment(pendingId) : skipToken,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? 'pending') === 'pending' && POLL_INTERVAL_MS,
    ...TRANSIENT_QUERY_OPTIONS,
  });
  const payment = polledPayment ?? followedPayment;
  const idlePhase = paymentMutation.isPending ? 'submitting' : 'idle';
  const phase = payment ? PHASES_BY_STATUS[payment.status] : idlePhase;

  const reportPaid = useEffectEvent(() => payment && onPaid?.(payment));
  useEffect(() => {
    let isMounted = true;
    if (phase === 'paid') {
      void invalidateRecords(queryClient, [recordType]).then(() => isMounted && reportPaid());
    }
    return () => {
      isMounted = false;
    };
  }, [phase, queryClient, recordType]);

  const checkoutUrl = phase === 'pending' ? payment?.checkoutUrl : null;
  return {
    phase,
    isBusy: phase === 'submitting' || phase === 'pending',
    requestError: paymentMutation.error,
    startPayment: (request) => paymentMutation.mutate(request),
    submitPayment: (request) => paymentMutation.mutateAsync(request),
    abandonPayment: () => pendingId && cancelMutation.mutate(pendingId),
    isAbandoning: cancelMutation.isPending,
    reopenCheckout: checkoutUrl ? () => openCheckout(checkoutUrl) : undefined,
  };
}
