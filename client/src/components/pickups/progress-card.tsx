import type { RecordType } from '@holgabun/contracts/common/records';
import type { StatusChange } from '@holgabun/contracts/common/status-history';
import type { ReactNode } from 'react';
import { TimelineSection } from '../ui';

// An operator's decision on the payout ends a trade, even without a recorded transfer.
const FINAL_STATUSES = ['payout_resolved', 'payout_written_off'];

interface ProgressCardProps {
  recordType: RecordType;
  status: string;
  history: StatusChange[];
  /** The timeline of a record that goes as planned. Leave it empty for one that has ended early. */
  expectedStatuses: readonly string[];
}

export function ProgressCard({
  recordType,
  status,
  history,
  expectedStatuses,
}: ProgressCardProps): ReactNode {
  const hasEnded = FINAL_STATUSES.some((finalStatus) => finalStatus === history.at(-1)?.status);
  // A release or a reopening takes the record back to its first status.
  const currentHistory = history.slice(
    history.findLastIndex((change) => ['released', 'reopened'].includes(change.status)) + 1,
  );
  const currentIndex = Math.max(
    0,
    ...currentHistory.map((change) => expectedStatuses.indexOf(change.status)),
  );

  return (
    <TimelineSection
      recordType={recordType}
      status={status}
      history={history}
      upcomingStatuses={hasEnded ? [] : expectedStatuses.slice(currentIndex + 1)}
    />
  );
}
