import type { RecordType } from '@holgabun/contracts/common/records';
import type { QueryKey } from '@tanstack/react-query';
import { activityKeys, listActivity } from '../activity';
import {
  carryOutAssignmentKeys,
  carryOutKeys,
  getCarryOut,
  getCarryOutAssignment,
  listQuotes,
} from '../carry-out';
import { chatKeys, getChatThread, listChatMessages, listChatThreads } from '../chat';
import {
  clothesAssignmentKeys,
  clothesPickupKeys,
  getClothesAssignment,
  getClothesPickup,
} from '../clothes';
import { constructionReportKeys, getConstructionReport } from '../construction';
import { dictionaryKeys, getEntry } from '../dictionary';
import { getPlan, planKeys } from '../disposal-plans';
import { donationKeys, getDonation, listDonations } from '../donations';
import { getOrder, listOrders, orderKeys } from '../orders';
import type { PageFetcher } from '../paged-query';
import { getPartnerAccount, listAssignments, listTodayStops, partnerKeys } from '../partners';
import { getSaleAssignment, getSaleListing, saleAssignmentKeys, saleListingKeys } from '../sales';
import { getSettlement, settlementKeys } from '../settlements';
import {
  getPickupRequest,
  getSharePost,
  listOwnPosts,
  listPickupRequests,
  pickupRequestKeys,
  sharePostKeys,
} from '../share';
import { getTicket, listTicketMessages, listTickets, ticketKeys } from '../support';

/** The key and the function must be the ones that the screen's hook uses. */
export type QueryDefinition =
  | { queryKey: QueryKey; queryFn: () => Promise<unknown> }
  | { queryKey: QueryKey; fetchPage: PageFetcher<unknown>; pageCount?: number };

// Bounds the requests and the cache of an account with very many active records.
const MAX_ACTIVE_PAGE_COUNT = 5;

function defineDetail(
  keys: { getDetailKey: (id: string) => QueryKey },
  getRecord: (id: string) => Promise<unknown>,
  id: string,
): QueryDefinition {
  return { queryKey: keys.getDetailKey(id), queryFn: () => getRecord(id) };
}

/**
 * The queries that each record type's screen renders. `isActive` marks the user's own open record.
 */
export const DETAIL_QUERIES: Record<
  RecordType,
  (id: string, isActive: boolean) => QueryDefinition[]
> = {
  disposal_plan: (id) => [defineDetail(planKeys, getPlan, id)],
  order: (id) => [defineDetail(orderKeys, getOrder, id)],
  share_post: (id, isActive) => {
    const post = defineDetail(sharePostKeys, getSharePost, id);
    const requests: QueryDefinition = {
      queryKey: sharePostKeys.getRequestsKey(id),
      fetchPage: (cursor) => listPickupRequests({ postId: id, cursor }),
    };
    return isActive ? [post, requests] : [post];
  },
  pickup_request: (id) => [defineDetail(pickupRequestKeys, getPickupRequest, id)],
  carry_out: (id) => [
    defineDetail(carryOutKeys, getCarryOut, id),
    { queryKey: carryOutKeys.getQuotesKey(id), fetchPage: (cursor) => listQuotes(id, cursor) },
  ],
  sale_listing: (id) => [defineDetail(saleListingKeys, getSaleListing, id)],
  clothes_pickup: (id) => [defineDetail(clothesPickupKeys, getClothesPickup, id)],
  donation: (id) => [defineDetail(donationKeys, getDonation, id)],
  construction_report: (id) => [defineDetail(constructionReportKeys, getConstructionReport, id)],
  chat_thread: (id) => [
    defineDetail(chatKeys, getChatThread, id),
    { queryKey: chatKeys.getMessagesKey(id), fetchPage: (cursor) => listChatMessages(id, cursor) },
  ],
  support_ticket: (id) => [
    defineDetail(ticketKeys, getTicket, id),
    {
      queryKey: ticketKeys.getMessagesKey(id),
      fetchPage: (cursor) => listTicketMessages(id, cursor),
    },
  ],
  account: () => [],
  partner: () => [{ queryKey: partnerKeys.account, queryFn: getPartnerAccount }],
  carry_out_job: (id) => [defineDetail(carryOutAssignmentKeys, getCarryOutAssignment, id)],
  sale_job: (id) => [defineDetail(saleAssignmentKeys, getSaleAssignment, id)],
  clothes_job: (id) => [defineDetail(clothesAssignmentKeys, getClothesAssignment, id)],
  dictionary_entry: (id) => [defineDetail(dictionaryKeys, getEntry, id)],
};

export function defineSettlementQuery(id: string): QueryDefinition {
  return defineDetail(settlementKeys, getSettlement, id);
}

export const TICKET_LIST_QUERY: QueryDefinition = {
  queryKey: ticketKeys.list,
  fetchPage: listTickets,
};

const CHAT_LIST_QUERY: QueryDefinition = { queryKey: chatKeys.list, fetchPage: listChatThreads };

/** The lists besides Activity that lead to a record of each type. */
export const LIST_QUERIES: Partial<Record<RecordType, QueryDefinition[]>> = {
  order: [{ queryKey: orderKeys.list, fetchPage: listOrders }],
  share_post: [{ queryKey: sharePostKeys.list, fetchPage: listOwnPosts }, CHAT_LIST_QUERY],
  pickup_request: [
    { queryKey: pickupRequestKeys.list, fetchPage: (cursor) => listPickupRequests({ cursor }) },
    CHAT_LIST_QUERY,
  ],
  donation: [{ queryKey: donationKeys.list, fetchPage: listDonations }],
};

/** `useActivity` derives the other filters from these two. */
export const ACTIVITY_QUERIES: QueryDefinition[] = [
  { queryKey: activityKeys.getListKey({}), fetchPage: (cursor) => listActivity({ cursor }) },
  {
    queryKey: activityKeys.getListKey({ state: 'active' }),
    fetchPage: (cursor) => listActivity({ state: 'active', cursor }),
    pageCount: MAX_ACTIVE_PAGE_COUNT,
  },
];

export const OPEN_ASSIGNMENT_QUERIES: QueryDefinition[] = [
  { queryKey: partnerKeys.today, fetchPage: listTodayStops },
  ...(['active', 'offered'] as const).map((state): QueryDefinition => ({
    queryKey: partnerKeys.getAssignmentsKey(state),
    fetchPage: (cursor) => listAssignments(state, cursor),
    pageCount: MAX_ACTIVE_PAGE_COUNT,
  })),
];
