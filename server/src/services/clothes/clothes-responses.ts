import type { ClothesPickup, ClothesSummary } from '@holgabun/contracts/clothes/clothes';
import { isPickupUnclaimed } from '@holgabun/contracts/clothes/clothes-rules';
import { toKilograms } from '@holgabun/contracts/common/weight';
import { toVisit } from '../../partners/payouts/trade.ts';
import type { ClothesPickupEntity } from './clothes-pickup.entity.ts';

export function toClothesSummary(pickup: ClothesPickupEntity): ClothesSummary {
  return {
    id: pickup.id,
    bags: pickup.bags,
    estKg: toKilograms(pickup.estimatedGrams),
    actualKg: pickup.actualGrams === null ? null : toKilograms(pickup.actualGrams),
    ratePerKg: pickup.ratePerKg,
    payoutKrw: pickup.payoutKrw,
    pickupDate: pickup.pickupDate,
    pickupWindow: pickup.pickupWindow,
    status: pickup.status,
    createdAt: pickup.createdAt.toISOString(),
  };
}

export function toClothesPickup(pickup: ClothesPickupEntity, now: Date): ClothesPickup {
  const { userId, addressId, address } = pickup;
  return {
    ...toClothesSummary(pickup),
    ...toVisit(pickup, now),
    userId,
    addressId,
    address,
    isUnclaimed: isPickupUnclaimed(pickup, now),
  };
}
