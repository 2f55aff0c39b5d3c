import type { RecordType } from '@holgabun/contracts/common/records';
import { create } from 'zustand';

/** The text of a list's row. */
export interface RowSummary {
  id: string;
  recordType?: RecordType;
  status?: string;
  title: string;
  /** One line each. Empty values are omitted. */
  details: (string | null | undefined)[];
}

/** The row that the user opened last. Its detail screen shows it until the record has loaded. */
export const useOpenedRow = create<RowSummary | null>(() => null);
