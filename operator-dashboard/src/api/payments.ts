import type { Page } from '@holgabun/contracts/common/pagination';
import type {
  OperatorPaymentQuery,
  OperatorRefundQuery,
  Payment,
  Refund,
  RefundTransfer,
} from '@holgabun/contracts/billing/payments';
import { getJson, postIdempotentJson, postJson } from './http-client';

export function listPayments(query: OperatorPaymentQuery): Promise<Page<Payment>> {
  return getJson('/payments', query);
}

export function listRefunds(query: OperatorRefundQuery): Promise<Page<Refund>> {
  return getJson('/refunds', query);
}

export function retryRefund(id: string): Promise<Refund> {
  return postJson(`/refunds/${id}/retry`);
}

export function stopRefundRetries(id: string): Promise<Refund> {
  return postJson(`/refunds/${id}/stop-retries`);
}

export function resumeRefundRetries(id: string): Promise<Refund> {
  return postJson(`/refunds/${id}/resume-retries`);
}

export function recordRefundTransfer(
  id: string,
  request: RefundTransfer,
  idempotencyKey: string,
): Promise<Refund> {
  return postIdempotentJson(`/refunds/${id}/transfer`, request, idempotencyKey);
}
