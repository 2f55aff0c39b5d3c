import type {
  CollectDonationRequest,
  IssuedReceipt,
  IssuedReceiptQuery,
  IssueReceiptRequest,
  OperatorDonation,
  OperatorDonationDetail,
  OperatorDonationQuery,
  OperatorRescheduleDonationRequest,
  ReceiptPreview,
} from '@holgabun/contracts/donations/donations';
import type { ReasonRequest } from '@holgabun/contracts/common/fields';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getFile, getJson, postIdempotentJson, postJson } from './http-client';

export function listDonations(query: OperatorDonationQuery): Promise<Page<OperatorDonation>> {
  return getJson('/donations', query);
}

export function getDonation(id: string): Promise<OperatorDonationDetail> {
  return getJson(`/donations/${id}`);
}

export function collectDonation(
  id: string,
  request: CollectDonationRequest,
): Promise<OperatorDonationDetail> {
  return postJson(`/donations/${id}/collect`, request);
}

export function reopenDonation(
  id: string,
  request: ReasonRequest,
): Promise<OperatorDonationDetail> {
  return postJson(`/donations/${id}/reopen`, request);
}

export function cancelDonation(
  id: string,
  request: ReasonRequest,
): Promise<OperatorDonationDetail> {
  return postJson(`/donations/${id}/cancel`, request);
}

export function issueReceipt(
  id: string,
  request: IssueReceiptRequest,
): Promise<OperatorDonationDetail> {
  return postJson(`/donations/${id}/receipt`, request);
}

export function getReceiptFile(id: string): Promise<Blob> {
  return getFile(`/donations/${id}/receipt`);
}

export function rescheduleDonation(
  id: string,
  request: OperatorRescheduleDonationRequest,
  idempotencyKey: string,
): Promise<OperatorDonationDetail> {
  return postIdempotentJson(`/donations/${id}/reschedule`, request, idempotencyKey);
}

export function getReceiptPreview(id: string): Promise<ReceiptPreview> {
  return getJson(`/donations/${id}/receipt-preview`);
}

export function voidReceipt(id: string, request: ReasonRequest): Promise<OperatorDonationDetail> {
  return postJson(`/donations/${id}/void-receipt`, request);
}

export function listIssuedReceipts(query: IssuedReceiptQuery): Promise<Page<IssuedReceipt>> {
  return getJson('/donation-receipts', query);
}

export function voidIssuedReceipt(id: string, request: ReasonRequest): Promise<IssuedReceipt> {
  return postJson(`/donation-receipts/${id}/void`, request);
}

export function getIssuedReceiptFile(id: string): Promise<Blob> {
  return getFile(`/donation-receipts/${id}/file`);
}
