import { Any, type FindOptionsWhere } from 'typeorm';
import type { DistrictScope } from '../../platform/http/district-scope.ts';
import type { OrderEntity } from './order.entity.ts';

export interface ScopedOperator {
  operatorId: string;
  scope: DistrictScope;
}

export function buildScopeCondition(
  scope: DistrictScope,
): Pick<FindOptionsWhere<OrderEntity>, 'districtCode'> {
  return scope ? { districtCode: Any(scope) } : {};
}
