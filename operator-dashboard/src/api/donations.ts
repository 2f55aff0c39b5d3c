import type {
  CollectDonationRequest,
  IssueReceiptRequest,
  OperatorDonation,
  OperatorDonationDetail,
  OperatorDonationQuery,
} from '@holgabun/contracts/donations/donations';
import type { ReasonRequest } from '@holgabun/contracts/common/fields';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getFile, getJson, postJson } from './http-client';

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
