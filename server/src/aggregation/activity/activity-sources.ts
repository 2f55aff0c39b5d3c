import type { ActivityRecordType } from '@holgabun/contracts/common/records';
import type { ActivitySource } from '../../services/activity-source.ts';
import { CARRY_OUT_ACTIVITY_SOURCE } from '../../services/carry-out/carry-out-sources.ts';
import { CLOTHES_ACTIVITY_SOURCE } from '../../services/clothes/clothes-sources.ts';
import { CONSTRUCTION_ACTIVITY_SOURCE } from '../../services/construction/construction-sources.ts';
import { DONATION_ACTIVITY_SOURCE } from '../../services/donations/donation-sources.ts';
import { ORDER_ACTIVITY_SOURCE } from '../../services/orders/order-sources.ts';
import { SALE_ACTIVITY_SOURCE } from '../../services/sales/sale-sources.ts';
import {
  PICKUP_REQUEST_ACTIVITY_SOURCE,
  SHARE_POST_ACTIVITY_SOURCE,
} from '../../services/share/share-sources.ts';
import type { JobSource } from '../../partners/job-board/job-source-registry.service.ts';
import { PLAN_ACTIVITY_SOURCE } from '../disposal-plans/plan-sources.ts';

export const ACTIVITY_SOURCES: Record<ActivityRecordType, ActivitySource> = {
  disposal_plan: PLAN_ACTIVITY_SOURCE,
  order: ORDER_ACTIVITY_SOURCE,
  share_post: SHARE_POST_ACTIVITY_SOURCE,
  pickup_request: PICKUP_REQUEST_ACTIVITY_SOURCE,
  carry_out: CARRY_OUT_ACTIVITY_SOURCE,
  sale_listing: SALE_ACTIVITY_SOURCE,
  clothes_pickup: CLOTHES_ACTIVITY_SOURCE,
  donation: DONATION_ACTIVITY_SOURCE,
  construction_report: CONSTRUCTION_ACTIVITY_SOURCE,
};

/** Selects the assignments of `:partnerId`. Quotes and bids are left to the partner's own lists. */
export function buildAssignmentActivitySource({ assignmentsSql }: JobSource): ActivitySource {
  return {
    selectSql: `
      SELECT id, status, state = 'active' AS "isActive", NULL AS "pendingAction",
        coalesce(replace(summary->>'items', chr(10), ', '), summary->>'category', '') AS title,
        summary->>'bags' AS "itemCount", date, "amountKrw", "createdAt"
      FROM (${assignmentsSql}) assignments WHERE state <> 'offered'`,
  };
}
