import type { RecordType } from '@holgabun/contracts/common/records';
import type { StatusChange } from '@holgabun/contracts/common/status-history';
import type { ReactNode } from 'react';
import { TimelineSection } from '../ui';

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
  // A release takes the record back to its first status.
  const currentHistory = history.slice(
    history.findLastIndex((change) => change.status === 'released') + 1,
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
      upcomingStatuses={expectedStatuses.slice(currentIndex + 1)}
    />
  );
}
