import type {
  CreateDonationRequest,
  Donation,
  DonationDetail,
  DonationYearTotal,
  ReceiptLink,
  ReceiptName,
  RescheduleDonationRequest,
} from '@holgabun/contracts/donations/donations';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getJson, postJson } from './client';

export const donationKeys = {
  root: 'donation',
  list: ['donation', 'list'],
  yearTotals: ['donation', 'year-totals'],
  getReceiptNameKey: (id: string) => ['donation', id, 'receipt-name'],
  getDetailKey: (id: string) => ['donation', id],
};

export function createDonation(request: CreateDonationRequest): Promise<DonationDetail> {
  return postJson('/donations', request);
}

export function listDonations(cursor: string | undefined): Promise<Page<Donation>> {
  return getJson('/donations', { cursor });
}

export function listDonationYearTotals(): Promise<Page<DonationYearTotal>> {
  return getJson('/donations/year-totals');
}

export function getDonation(id: string): Promise<DonationDetail> {
  return getJson(`/donations/${id}`);
}

export function cancelDonation(id: string): Promise<DonationDetail> {
  return postJson(`/donations/${id}/cancel`);
}

export function requestReceipt(id: string, donorName: string): Promise<DonationDetail> {
  return postJson(`/donations/${id}/request-receipt`, { donorName });
}

export function getReceiptLink(id: string): Promise<ReceiptLink> {
  return getJson(`/donations/${id}/receipt-link`);
}

export function getReceiptName(id: string): Promise<ReceiptName> {
  return getJson(`/donations/${id}/receipt-name`);
}

export function rescheduleDonation(
  id: string,
  request: RescheduleDonationRequest,
): Promise<DonationDetail> {
  return postJson(`/donations/${id}/reschedule`, request);
}
