import type { SaleCategory } from '@holgabun/contracts/sales/sale-rules';
import type { ConditionKey } from '../conditions.ts';
import type { MethodKey } from '../methods/index.ts';

export interface ItemGroup {
  method: MethodKey;
  /** In addition to those of the method. */
  conditions?: ConditionKey[];
  saleCategory?: SaleCategory;
  /**
   * One item a line: `Korean name | English name | aliases | parent name`, the last two optional.
   * The entry's id derives from the Korean name, so add an alias instead of renaming an item.
   */
  items: string;
}
