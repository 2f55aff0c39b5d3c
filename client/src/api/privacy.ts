import type {
  DeletionSummary,
  PersonalDataExport,
} from '@holgabun/contracts/aggregation/account-deletion';
import type { User } from '@holgabun/contracts/identity/users';
import { deleteJson, getJson } from './client';

const EXPORT_TIMEOUT_MS = 120_000;

export const deletionSummaryKeys = {
  detail: ['deletion-summary'],
};

export function getDeletionSummary(): Promise<DeletionSummary> {
  return getJson('/me/deletion-summary');
}

export function deleteAccount(): Promise<User> {
  return deleteJson('/me');
}

export function exportPersonalData(): Promise<PersonalDataExport> {
  return getJson('/me/export', {}, { timeout: EXPORT_TIMEOUT_MS });
}
