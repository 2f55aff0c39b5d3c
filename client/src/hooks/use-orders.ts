import type { ReceiptLink } from '@holgabun/contracts/donations/donations';
import type { CreateAmendmentRequest } from '@holgabun/contracts/orders/amendments';
import type {
  CreateOrderRequest,
  MissedCollectionRequest,
  Order,
  OrderAmendment,
  OrderDetail,
  RescheduleOrderRequest,
} from '@holgabun/contracts/orders/orders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import {
  cancelOrder,
  createAmendment,
  createOrder,
  deleteUnpaidOrder,
  discardAmendment,
  getOrder,
  getOrderReceiptLink,
  listOrders,
  orderKeys,
  reportMissedCollection,
  reportTaken,
  rescheduleOrder,
} from '../api/orders';
import { resolveApiUrl } from '../config/api-url';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';
import { useScreenRouter } from './use-screen-router';

const REFUND_POLL_INTERVAL_MS = 3000;

export function useOrders(): PagedQuery<Order> {
  return usePagedQuery({ queryKey: orderKeys.list, fetchPage: listOrders });
}

export function useOrder(id: string): UseQueryResult<OrderDetail> {
  return useQuery({
    queryKey: orderKeys.getDetailKey(id),
    queryFn: () => getOrder(id),
    // The resident watches for the refund, and a network that blocks WebSockets delivers no event.
    refetchInterval: ({ state }) => state.data?.status === 'cancelled' && REFUND_POLL_INTERVAL_MS,
  });
}

export function useCreateOrder(): ApiMutation<Order, CreateOrderRequest> {
  return useApiMutation({
    mutationFn: createOrder,
    invalidates: [orderKeys.root],
    hasInlineError: true,
  });
}

export function useCancelOrder(id: string): ApiMutation<OrderDetail> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => cancelOrder(id),
    invalidates: [orderKeys.root],
    successMessage: t('orders.cancel.done'),
  });
}

export function useRescheduleOrder(id: string): ApiMutation<OrderDetail, RescheduleOrderRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request: RescheduleOrderRequest) => rescheduleOrder(id, request),
    invalidates: [orderKeys.root],
    successMessage: t('orders.reschedule.done'),
    hasInlineError: true,
  });
}

export function useDeleteUnpaidOrder(id: string): ApiMutation<void> {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  return useApiMutation({
    mutationFn: () => deleteUnpaidOrder(id),
    invalidates: [orderKeys.root],
    successMessage: t('orders.unpaid.deleted'),
    onSuccess: screenRouter.goBack,
  });
}

export function useCreateAmendment(
  id: string,
  onSuccess: (amendment: OrderAmendment) => unknown,
): ApiMutation<OrderAmendment, CreateAmendmentRequest> {
  return useApiMutation({
    mutationFn: (request: CreateAmendmentRequest) => createAmendment(id, request),
    invalidates: [orderKeys.root],
    hasInlineError: true,
    onSuccess,
  });
}

export function useDiscardAmendment(id: string): ApiMutation<void> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => discardAmendment(id),
    invalidates: [orderKeys.root],
    successMessage: t('orders.pendingAmendment.discarded'),
  });
}

export function useOpenOrderReceipt(id: string): ApiMutation<ReceiptLink> {
  return useApiMutation({
    mutationFn: () => getOrderReceiptLink(id),
    onSuccess: ({ receiptUrl }) => openURL(resolveApiUrl(receiptUrl)),
  });
}

export function useReportMissedCollection(
  id: string,
): ApiMutation<OrderDetail, MissedCollectionRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request: MissedCollectionRequest) => reportMissedCollection(id, request),
    invalidates: [orderKeys.root],
    successMessage: t('orders.overdue.sent'),
    hasInlineError: true,
  });
}

export function useReportTaken(id: string): ApiMutation<OrderDetail> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => reportTaken(id),
    invalidates: [orderKeys.root],
    successMessage: t('orders.overdue.sent'),
  });
}
