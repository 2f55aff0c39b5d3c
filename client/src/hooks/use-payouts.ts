import type { SaveBankAccountRequest } from '@holgabun/contracts/identity/account-security';
import type { Payout, PayoutAccount } from '@holgabun/contracts/billing/payouts';
import { SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import type { User } from '@holgabun/contracts/identity/users';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { clothesAssignmentKeys } from '../api/clothes';
import { partnerKeys } from '../api/partners';
import {
  deleteBankAccount,
  getPayoutAccount,
  listOutstandingPayouts,
  payoutAccountKeys,
  payoutKeys,
  recordTransfer,
  reportMissingPayout,
  saveBankAccount,
} from '../api/payouts';
import { TRANSIENT_QUERY_OPTIONS } from '../api/query-cache';
import { saleAssignmentKeys } from '../api/sales';
import { useAuth } from '../context/auth-context';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

// The seller often enters the account while the partner waits at the door.
const ACCOUNT_POLL_INTERVAL_MS = 10 * SECOND_MS;

export function useSaveBankAccount(): ApiMutation<User, SaveBankAccountRequest> {
  const { setUser } = useAuth();
  return useApiMutation({ mutationFn: saveBankAccount, onSuccess: setUser, hasInlineError: true });
}

export function useDeleteBankAccount(): ApiMutation<User> {
  const { setUser } = useAuth();
  return useApiMutation({ mutationFn: deleteBankAccount, onSuccess: setUser });
}

export function useOutstandingPayouts(): PagedQuery<Payout> {
  return usePagedQuery({ queryKey: payoutKeys.outstanding, fetchPage: listOutstandingPayouts });
}

/** The seller's unmasked account is never persisted, and leaves memory with its screen. */
export function usePayoutAccount(id: string, isEnabled = true): UseQueryResult<PayoutAccount> {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: payoutAccountKeys.getDetailKey(id),
    queryFn: () => getPayoutAccount(id),
    enabled: isEnabled,
    gcTime: 0,
    refetchInterval: ACCOUNT_POLL_INTERVAL_MS,
  });
}

export function useRecordTransfer(id: string): ApiMutation<Payout> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => recordTransfer(id),
    invalidates: [saleAssignmentKeys.root, clothesAssignmentKeys.root, partnerKeys.root],
    successMessage: t('account.transfer.success'),
  });
}

export function useReportMissingPayout({ id, recordType }: Payout): ApiMutation<Payout> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => reportMissingPayout(id),
    invalidates: [recordType],
    successMessage: t('account.report.success'),
  });
}
