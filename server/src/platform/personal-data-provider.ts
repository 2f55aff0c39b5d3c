import type { OpenRecordCount } from '@holgabun/contracts/aggregation/account-deletion';
import type { EntityManager } from 'typeorm';

/** Records of one type that a deletion request cancels, and the money that comes back. */
export interface OpenRecordSummary extends OpenRecordCount {
  refundKrw: number;
}

/** What a domain does with one user's data. Account deletion calls it, never the reverse. */
export interface PersonalDataProvider {
  /** Describes what `closeOpenRecords` would do, for the confirmation screen. */
  summarizeOpenRecords?(manager: EntityManager, userId: string): Promise<OpenRecordSummary[]>;

  /** At the deletion request: hides, cancels and refunds what is open, and tells the other party. */
  closeOpenRecords?(manager: EntityManager, userId: string): Promise<void>;

  /** Removes every personal value and file. The other party's records must still open afterwards. */
  purgeRecords(manager: EntityManager, userId: string): Promise<void>;

  /**
   * Returns the user's own records for download, keyed by section name. A section that can reach
   * thousands of rows is a `streamRows` result. `manager` is not in a transaction.
   */
  exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>>;
}
