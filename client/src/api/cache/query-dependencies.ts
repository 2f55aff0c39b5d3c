import type { Address } from '@holgabun/contracts/addresses/addresses';
import type { ActivityItem } from '@holgabun/contracts/aggregation/activity';
import type { HomeSummary } from '@holgabun/contracts/aggregation/home';
import type { Page } from '@holgabun/contracts/common/pagination';
import type { RecordType } from '@holgabun/contracts/common/records';
import type { DisposalPlan } from '@holgabun/contracts/disposal-plans/plans';
import { canAmendOrder } from '@holgabun/contracts/orders/order-rules';
import type { Notification } from '@holgabun/contracts/messaging/notifications';
import {
  ASSIGNMENT_STATES,
  type Job,
  JOB_RECORD_TYPES,
} from '@holgabun/contracts/partners/job-board';
import type { Ticket } from '@holgabun/contracts/support/tickets';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { activityKeys } from '../activity';
import { addressKeys } from '../addresses';
import { chatKeys } from '../chat';
import { planKeys } from '../disposal-plans';
import { districtKeys, getDistrictProfile } from '../districts';
import { donationKeys } from '../donations';
import { homeKeys } from '../home';
import { notificationKeys } from '../notifications';
import { orderKeys } from '../orders';
import { partnerKeys } from '../partners';
import { settlementKeys } from '../settlements';
import { pickupRequestKeys, sharePostKeys } from '../share';
import { ticketKeys } from '../support';
import {
  ACTIVITY_QUERIES,
  defineSettlementQuery,
  DETAIL_QUERIES,
  LIST_QUERIES,
  OPEN_ASSIGNMENT_QUERIES,
  type QueryDefinition,
  TICKET_LIST_QUERY,
} from './record-queries';

/** The dependent queries of one part of a response, such as a row's detail query. */
export interface Dependency {
  /** That part of the response. When it changes, the queries are out of date. */
  source: unknown;
  queries: QueryDefinition[];
  /** True for data that must be current offline. Other queries only avoid a loading state. */
  isActive: boolean;
}

interface DependencyRule {
  queryKeyPrefix: QueryKey;
  listDependencies(data: unknown): Dependency[];
}

function toRowDependency(
  recordType: RecordType,
  row: { id: string },
  isActive = false,
): Dependency {
  return { source: row, queries: DETAIL_QUERIES[recordType](row.id, isActive), isActive };
}

function listActivityDependencies(item: ActivityItem): Dependency[] {
  return [
    toRowDependency(item.recordType, item, item.isActive),
    { source: item, queries: LIST_QUERIES[item.recordType] ?? [], isActive: item.isActive },
  ];
}

function listHomeDependencies({ activeItems, partnerStatus, user }: HomeSummary): Dependency[] {
  const partnerQueries = [
    ...(partnerStatus ? DETAIL_QUERIES.partner(user.id, true) : []),
    ...(partnerStatus === 'approved' ? OPEN_ASSIGNMENT_QUERIES : []),
  ];
  return [
    ...activeItems.flatMap(listActivityDependencies),
    { source: partnerStatus, queries: partnerQueries, isActive: true },
    // Neither Home nor Activity lists a ticket.
    { source: user.id, queries: [TICKET_LIST_QUERY], isActive: true },
    // Every event invalidates Activity, but its rows change only together with Home's.
    { source: activeItems, queries: ACTIVITY_QUERIES, isActive: false },
  ];
}

/** An order and its form show the rules of the address's district. */
function listDistrictDependencies(addresses: Address[]): Dependency[] {
  return addresses.map(({ districtCode }) => ({
    source: districtCode,
    queries: [
      {
        queryKey: districtKeys.getProfileKey(districtCode),
        queryFn: () => getDistrictProfile(districtCode),
      },
    ],
    isActive: false,
  }));
}

/** Home and Activity show a plan in place of its records, so the plan leads to them. */
function listPlanDependencies({ order, carryOut, items }: DisposalPlan): Dependency[] {
  const records = [carryOut, ...items.map((item) => item.record)];
  return [
    ...(order ? [toRowDependency('order', order, canAmendOrder(order))] : []),
    ...records.flatMap((record) =>
      record?.isActive ? toRowDependency(record.recordType, record, true) : [],
    ),
  ];
}

function defineListRule<Row = { id: string }>(
  queryKeyPrefix: QueryKey,
  mapRow: (row: Row) => Dependency | Dependency[],
): DependencyRule {
  return {
    queryKeyPrefix,
    listDependencies: ({ pages }: InfiniteData<Page<Row>>) =>
      pages.flatMap((page) => page.items.flatMap((row) => mapRow(row))),
  };
}

/** A query follows the first rule whose prefix its key has. */
export const DEPENDENCY_RULES: DependencyRule[] = [
  { queryKeyPrefix: homeKeys.summary, listDependencies: listHomeDependencies },
  { queryKeyPrefix: addressKeys.list, listDependencies: listDistrictDependencies },
  { queryKeyPrefix: planKeys.details, listDependencies: listPlanDependencies },
  defineListRule(activityKeys.getListKey({}), listActivityDependencies),
  defineListRule(orderKeys.list, (order) => toRowDependency('order', order)),
  defineListRule(donationKeys.list, (donation) => toRowDependency('donation', donation)),
  defineListRule(sharePostKeys.list, (post) => toRowDependency('share_post', post)),
  defineListRule(sharePostKeys.getFeedKey({}), (post) => toRowDependency('share_post', post)),
  defineListRule(pickupRequestKeys.list, (request) => toRowDependency('pickup_request', request)),
  defineListRule(chatKeys.list, (thread) => toRowDependency('chat_thread', thread)),
  defineListRule<Ticket>(ticketKeys.list, (ticket) =>
    toRowDependency('support_ticket', ticket, ticket.status !== 'closed'),
  ),
  defineListRule(settlementKeys.list, (settlement) => ({
    source: settlement,
    queries: [defineSettlementQuery(settlement.id)],
    isActive: false,
  })),
  defineListRule<Notification>(notificationKeys.list, ({ id, recordType, recordId }) => ({
    source: id,
    queries: DETAIL_QUERIES[recordType](recordId, false),
    isActive: false,
  })),
  ...ASSIGNMENT_STATES.map((state) =>
    defineListRule<Job>(partnerKeys.getAssignmentsKey(state), (job) =>
      toRowDependency(JOB_RECORD_TYPES[job.kind], job, state !== 'finished'),
    ),
  ),
  defineListRule<Job>(partnerKeys.getJobBoardKey({}), (job) =>
    toRowDependency(JOB_RECORD_TYPES[job.kind], job),
  ),
];
