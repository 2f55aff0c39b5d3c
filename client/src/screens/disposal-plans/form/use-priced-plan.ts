import { removeDuplicates } from '@holgabun/contracts/common/fields';
import { useMemo } from 'react';
import type { QueryState } from '../../../components/ui';
import { useAddress } from '../../../hooks/use-addresses';
import { usePlanProposal } from '../../../hooks/use-disposal-plans';
import { useFeeItems } from '../../../hooks/use-fee-items';
import type { PlanDraft } from './plan-draft';
import { type PricedPlan, pricePlan } from './planned-items';

interface PricedPlanQuery extends QueryState<PricedPlan> {
  refetch: () => Promise<unknown>;
}

/** Loads the fee table at once, and the proposal only once `isListComplete`. */
export function usePricedPlan(
  { addressId, deadlineDate, items }: Pick<PlanDraft, 'addressId' | 'deadlineDate' | 'items'>,
  isListComplete: boolean,
): PricedPlanQuery {
  const feeQuery = useFeeItems(useAddress(addressId)?.districtCode);
  const entryIds = removeDuplicates(items.map((item) => item.entryId));
  const proposalQuery = usePlanProposal(
    isListComplete && items.length > 0 ? { addressId, deadlineDate, entryIds } : undefined,
  );
  const proposal = proposalQuery.data;
  const tableRows = feeQuery.data;
  const data = useMemo(
    () => proposal && tableRows && pricePlan(items, proposal, tableRows),
    [items, proposal, tableRows],
  );
  return {
    data,
    error: proposalQuery.error ?? feeQuery.error,
    refetch: () => Promise.all([proposalQuery.refetch(), feeQuery.refetch()]),
  };
}
