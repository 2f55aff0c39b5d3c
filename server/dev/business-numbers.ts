import { randomInt } from 'node:crypto';
import { businessNoSchema } from '@holgabun/contracts/partners/business-number';

/** Returns a random number with a valid check digit and an office code, 000, that is never issued. */
export function generateBusinessNo(): string {
  const businessNo = `000${randomInt(1_000_000, 10_000_000)}`;
  return businessNoSchema.safeParse(businessNo).success ? businessNo : generateBusinessNo();
}
