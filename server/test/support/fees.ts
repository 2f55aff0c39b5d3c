import { randomUUID } from 'node:crypto';
import { FeeItemEntity } from '../../src/catalog/fees/fee-item.entity.ts';

export async function createFeeItem(testContext, overrides = {}) {
  const feeItem = {
    id: randomUUID(),
    districtCode: '11680',
    category: '가구류',
    itemName: '쇼파',
    sizeLabel: '3인용',
    feeKrw: 7000,
    isSample: false,
    ...overrides,
  };
  await testContext.dataSource.manager.insert(FeeItemEntity, {
    ...feeItem,
    updatedAt: testContext.clock.now(),
  });
  return feeItem;
}

/** Each row as `category|itemName|sizeLabel|feeKrw`. */
export function formatFeeRows(rows) {
  return rows.map((row) => [row.category, row.itemName, row.sizeLabel, row.feeKrw].join('|'));
}
