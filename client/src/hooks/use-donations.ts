import type {
  CreateDonationRequest,
  Donation,
  DonationDetail,
  DonationYearTotal,
  ReceiptLink,
  ReceiptName,
  RescheduleDonationRequest,
} from '@holgabun/contracts/donations/donations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import {
  cancelDonation,
  createDonation,
  donationKeys,
  getDonation,
  getReceiptLink,
  getReceiptName,
  listDonations,
  listDonationYearTotals,
  requestReceipt,
  rescheduleDonation,
} from '../api/donations';
import { TRANSIENT_QUERY_OPTIONS } from '../api/query-cache';
import { resolveApiUrl } from '../config/api-url';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

const invalidates = [donationKeys.root];

export function useDonations(): PagedQuery<Donation> {
  return usePagedQuery({ queryKey: donationKeys.list, fetchPage: listDonations });
}

export function useDonationYearTotals(): UseQueryResult<DonationYearTotal[]> {
  return useQuery({
    queryKey: donationKeys.yearTotals,
    queryFn: listDonationYearTotals,
    select: (page) => page.items,
  });
}

export function useDonation(id: string): UseQueryResult<DonationDetail> {
  return useQuery({ queryKey: donationKeys.getDetailKey(id), queryFn: () => getDonation(id) });
}

export function useCreateDonation(): ApiMutation<DonationDetail, CreateDonationRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: createDonation,
    invalidates,
    successMessage: t('donations.form.success'),
    hasInlineError: true,
  });
}

export function useCancelDonation(id: string): ApiMutation<DonationDetail> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => cancelDonation(id),
    invalidates,
    successMessage: t('donations.cancel.success'),
  });
}

export function useRequestReceipt(id: string): ApiMutation<DonationDetail, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (donorName) => requestReceipt(id, donorName),
    invalidates,
    successMessage: t('donations.receipt.requestSuccess'),
    hasInlineError: true,
  });
}

/** Asks for a link each time, because the `receiptUrl` of a cached donation has expired. */
export function useOpenReceipt(id: string): ApiMutation<ReceiptLink> {
  return useApiMutation({
    mutationFn: () => getReceiptLink(id),
    onSuccess: ({ receiptUrl }) => openURL(resolveApiUrl(receiptUrl)),
  });
}

export function useRescheduleDonation(
  id: string,
): ApiMutation<DonationDetail, RescheduleDonationRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => rescheduleDonation(id, request),
    invalidates,
    successMessage: t('clothes.reschedule.success'),
    hasInlineError: true,
  });
}

/** The legal name is never persisted. */
export function useReceiptName(id: string): UseQueryResult<ReceiptName> {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: donationKeys.getReceiptNameKey(id),
    queryFn: () => getReceiptName(id),
  });
}
