import type { ClothesAssignment, ClothesPickupDetail } from '@holgabun/contracts/clothes/clothes';
import type { ClothesStatus } from '@holgabun/contracts/clothes/clothes-rules';
import type { IconName } from '../../components/ui';

/** A stage is finer than a status: it also identifies who acts next. */
export const CLOTHES_STAGE_ICONS = {
  open: 'account-search-outline',
  unclaimed: 'calendar-alert',
  unavailable: 'timer-off-outline',
  claimed: 'truck-outline',
  missed: 'calendar-alert',
  collected: 'bank-transfer',
  paid: 'bank-check',
  reported: 'alert-outline',
  written_off: 'close-circle-outline',
  cancelled: 'close-circle-outline',
} satisfies Record<string, IconName>;
type ClothesStage = keyof typeof CLOTHES_STAGE_ICONS;

export function getPickupStage({
  status,
  partner,
  payout,
  isUnclaimed,
  isMissed,
}: ClothesPickupDetail): Exclude<ClothesStage, 'unavailable'> {
  if (status === 'paid' && payout?.status === 'missing') {
    return 'reported';
  }
  if (payout?.status === 'written_off') {
    return 'written_off';
  }
  if (status !== 'booked') {
    return status;
  }
  if (partner) {
    return isMissed ? 'missed' : 'claimed';
  }
  return isUnclaimed ? 'unclaimed' : 'open';
}

export function getAssignmentStage({
  status,
  assignment,
  isClaimable,
}: ClothesAssignment): Exclude<ClothesStage, 'unclaimed'> {
  if (!assignment) {
    return isClaimable ? 'open' : 'unavailable';
  }
  if (status === 'paid' && assignment.payout?.status === 'missing') {
    return 'reported';
  }
  if (assignment.payout?.status === 'written_off') {
    return 'written_off';
  }
  if (assignment.isMissed) {
    return 'missed';
  }
  return status === 'booked' ? 'claimed' : status;
}

export function getExpectedClothesStatuses(status: ClothesStatus): string[] {
  return status === 'cancelled' ? [] : ['booked', 'claimed', 'collected', 'paid'];
}
