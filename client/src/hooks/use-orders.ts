import type {
  CreateOrderRequest,
  Order,
  OrderDetail,
  RescheduleOrderRequest,
} from '@holgabun/contracts/orders/orders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  cancelOrder,
  createOrder,
  deleteUnpaidOrder,
  getOrder,
  listOrders,
  orderKeys,
  rescheduleOrder,
} from '../api/orders';
import { goBack } from '../utils/navigation';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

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
  return useApiMutation({
    mutationFn: () => deleteUnpaidOrder(id),
    invalidates: [orderKeys.root],
    successMessage: t('orders.unpaid.deleted'),
    onSuccess: goBack,
  });
}
