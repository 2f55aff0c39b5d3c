import type { ClothesJob, ClothesPickupDetail } from '@holgabun/contracts/clothes';
import type { ClothesStatus } from '@holgabun/contracts/clothes-rules';
import type { IconName } from '../../components/ui';

/** A stage splits the status `booked` by whether a partner has claimed the pickup. */
export const CLOTHES_STAGE_ICONS = {
  open: 'account-search-outline',
  unclaimed: 'calendar-alert',
  unavailable: 'timer-off-outline',
  claimed: 'truck-outline',
  collected: 'bank-transfer',
  paid: 'bank-check',
  cancelled: 'close-circle-outline',
} satisfies Record<string, IconName>;
type ClothesStage = keyof typeof CLOTHES_STAGE_ICONS;

export function getPickupStage({
  status,
  partner,
  isUnclaimed,
}: ClothesPickupDetail): Exclude<ClothesStage, 'unavailable'> {
  if (status !== 'booked') {
    return status;
  }
  if (partner) {
    return 'claimed';
  }
  return isUnclaimed ? 'unclaimed' : 'open';
}

export function getJobStage({
  status,
  assignment,
  isClaimable,
}: ClothesJob): Exclude<ClothesStage, 'unclaimed'> {
  if (!assignment) {
    return isClaimable ? 'open' : 'unavailable';
  }
  return status === 'booked' ? 'claimed' : status;
}

export function getExpectedClothesStatuses(status: ClothesStatus): string[] {
  return status === 'cancelled' ? [] : ['booked', 'claimed', 'collected', 'paid'];
}
