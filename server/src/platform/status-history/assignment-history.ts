import type { StatusChange } from '@holgabun/contracts/common/status-history';

/** Returns the timeline from the last `assignmentStatus` on. Earlier rows can hold another partner's reasons. */
export function selectAssignmentHistory(
  history: StatusChange[],
  assignmentStatus: string,
): StatusChange[] {
  return history.slice(history.findLastIndex((change) => change.status === assignmentStatus));
}
