import { DAY_MS, HOUR_MS } from '@holgabun/contracts/common/seoul-time';
import { BalancesService } from '../../src/partners/settlements/balances.service.ts';
import { SettlementStatusService } from '../../src/partners/settlements/settlement-status.service.ts';
import { SettlementsService } from '../../src/partners/settlements/settlements.service.ts';
import { SAMPLE_OPERATOR } from '../sample-accounts.ts';
import type { SeedContext } from './seed-context.ts';

/** Pays what was ready three days ago, which leaves the later assignments in the balance. */
export async function seedSettlements({ application, clock }: SeedContext): Promise<void> {
  clock.advanceBy(-3 * DAY_MS);
  await application.get(BalancesService).createExport(SAMPLE_OPERATOR.id);
  const { items } = await application.get(SettlementsService).listSettlements({ limit: 10 });
  clock.advanceBy(HOUR_MS);
  for (const { id } of items) {
    await application
      .get(SettlementStatusService)
      .markTransferred(SAMPLE_OPERATOR.id, id, '주간 정산');
  }
}
