import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import type { CreateConstructionReportRequest } from '@holgabun/contracts/construction/construction';
import {
  canTransportWeight,
  CONSTRUCTION_WEIGHT_LIMIT_KG,
  isReportableWeight,
  MAX_BAGGED_WEIGHT_KG,
} from '@holgabun/contracts/construction/construction-rules';
import { getEarliestPutOutDate } from '@holgabun/contracts/orders/order-rules';
import { FieldRuleError } from '../../platform/http/api-error.ts';

export function assertReportable(
  { isCapital, districtCode }: AddressSnapshot,
  { weightKg, transportMethod, putOutDate }: CreateConstructionReportRequest,
  now: Date,
): void {
  if (!isCapital) {
    throw new FieldRuleError(
      'addressId',
      'OUTSIDE_CAPITAL',
      `addressId must be an address in Seoul, received one in district ${districtCode}`,
    );
  }
  if (!isReportableWeight(weightKg)) {
    throw new FieldRuleError(
      'weightKg',
      'WEIGHT_LIMIT_EXCEEDED',
      `weightKg must be less than ${CONSTRUCTION_WEIGHT_LIMIT_KG} (5 tons), received ${weightKg}`,
      CONSTRUCTION_WEIGHT_LIMIT_KG,
    );
  }
  if (!canTransportWeight(transportMethod, weightKg)) {
    throw new FieldRuleError(
      'transportMethod',
      'BAG_CAPACITY_EXCEEDED',
      `fewer than ten 20 L bags hold at most ${MAX_BAGGED_WEIGHT_KG} kg, so weightKg ${weightKg} needs transportMethod hauler`,
      MAX_BAGGED_WEIGHT_KG,
    );
  }
  const earliestDate = getEarliestPutOutDate(now);
  if (putOutDate && putOutDate < earliestDate) {
    const message = `putOutDate must be ${earliestDate} or later, received ${putOutDate}`;
    throw new FieldRuleError('putOutDate', 'PUT_OUT_DATE_TOO_EARLY', message);
  }
}
