import type { CarryOutStatus } from '@holgabun/contracts/carry-out/carry-out-rules';

const BOOKING_STAGES = ['booked', 'started', 'done'] as const;

export interface BookingStage {
  name: (typeof BOOKING_STAGES)[number];
  progress: { current: number; total: number };
  upcomingStatuses: string[];
}

/** Returns null for a request that is not booked or done. */
export function findBookingStage(
  status: CarryOutStatus,
  startedAt: string | null,
): BookingStage | null {
  if (status !== 'booked' && status !== 'done') {
    return null;
  }
  const name = status === 'booked' && startedAt ? 'started' : status;
  const reachedCount = BOOKING_STAGES.indexOf(name) + 1;
  return {
    name,
    progress: { current: reachedCount, total: BOOKING_STAGES.length },
    upcomingStatuses: BOOKING_STAGES.slice(reachedCount),
  };
}
