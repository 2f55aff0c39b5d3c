import type { CreatePaymentRequest, Payment } from '@holgabun/contracts/billing/payments';
import { randomUUID } from 'expo-crypto';
import { getJson, postJson } from './client';

export const paymentKeys = {
  getDetailKey: (id?: string) => ['payment', id],
};

/**
 * Each attempt has a new key, because a repeated key would return a payment that has failed. The
 * server still charges a record once: it returns the pending or paid payment if there is one.
 */
export function createPayment(request: CreatePaymentRequest): Promise<Payment> {
  return postJson('/payments', request, { headers: { 'Idempotency-Key': randomUUID() } });
}

export function getPayment(id: string): Promise<Payment> {
  return getJson(`/payments/${id}`);
}

export function cancelPayment(id: string): Promise<Payment> {
  return postJson(`/payments/${id}/cancel`);
}
