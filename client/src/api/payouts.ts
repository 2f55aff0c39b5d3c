import type { Page } from '@holgabun/contracts/common/pagination';
import type { SaveBankAccountRequest } from '@holgabun/contracts/identity/account-security';
import type { CodeDelivery } from '@holgabun/contracts/identity/auth';
import type { Payout, PayoutAccount } from '@holgabun/contracts/billing/payouts';
import type { User } from '@holgabun/contracts/identity/users';
import { deleteJson, getJson, postJson, putJson } from './client';
import { partnerKeys } from './partners';

export const payoutAccountKeys = {
  getDetailKey: (id: string) => ['payout_account', id],
};

export const payoutKeys = {
  outstanding: [partnerKeys.root, 'outstanding-payouts'],
};

export function requestBankAccountCode(): Promise<CodeDelivery> {
  return postJson('/me/bank-account/request-code');
}

export function saveBankAccount(request: SaveBankAccountRequest): Promise<User> {
  return putJson('/me/bank-account', request);
}

export function deleteBankAccount(): Promise<User> {
  return deleteJson('/me/bank-account');
}

export function listOutstandingPayouts(cursor: string | undefined): Promise<Page<Payout>> {
  return getJson('/payouts/outstanding', { cursor });
}

export function getPayoutAccount(id: string): Promise<PayoutAccount> {
  return getJson(`/payouts/${id}/account`);
}

export function recordTransfer(id: string): Promise<Payout> {
  return postJson(`/payouts/${id}/transfer`);
}

export function reportMissingPayout(id: string): Promise<Payout> {
  return postJson(`/payouts/${id}/report-missing`);
}
