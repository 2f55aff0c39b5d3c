import type {
  Difference,
  DifferenceQuery,
  Reconciliation,
} from '@holgabun/contracts/billing/reconciliation';
import type { Page } from '@holgabun/contracts/common/pagination';
import { getJson } from './http-client';

export function getReconciliation(month: string): Promise<Reconciliation> {
  return getJson('/reconciliation', { month });
}

export function listDifferences(query: DifferenceQuery): Promise<Page<Difference>> {
  return getJson('/reconciliation/differences', query);
}
