import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import type {
  CreateOrderRequest,
  Order,
  OrderDetail,
  RescheduleOrderRequest,
} from '@holgabun/contracts/orders/orders';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  cancelOrder,
  createOrder,
  deleteUnpaidOrder,
  getOrder,
  listFeeItems,
  listOrders,
  rescheduleOrder,
} from '../api/orders';
import { goBack } from '../utils/navigation';
import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

const REFUND_POLL_INTERVAL_MS = 3000;

export function useFeeItems(districtCode: string | undefined): UseQueryResult<FeeItem[]> {
  return useQuery({
    queryKey: ['fee-items', districtCode],
    queryFn: districtCode ? () => listFeeItems(districtCode) : skipToken,
  });
}

export function useOrders(): PagedQuery<Order> {
  return usePagedQuery({ queryKey: ['order', 'list'], fetchPage: listOrders });
}

export function useOrder(id: string): UseQueryResult<OrderDetail> {
  return useQuery({
    queryKey: ['order', id],
    queryFn: () => getOrder(id),
    // The resident watches for the refund, and a network that blocks WebSockets delivers no event.
    refetchInterval: ({ state }) => state.data?.status === 'cancelled' && REFUND_POLL_INTERVAL_MS,
  });
}

export function useCreateOrder(): ApiMutation<Order, CreateOrderRequest> {
  return useApiMutation({ mutationFn: createOrder, invalidates: ['order'], hasInlineError: true });
}

export function useCancelOrder(id: string): ApiMutation<OrderDetail> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => cancelOrder(id),
    invalidates: ['order'],
    successMessage: t('orders.cancel.done'),
  });
}

export function useRescheduleOrder(id: string): ApiMutation<OrderDetail, RescheduleOrderRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request: RescheduleOrderRequest) => rescheduleOrder(id, request),
    invalidates: ['order'],
    successMessage: t('orders.reschedule.done'),
    hasInlineError: true,
  });
}

export function useDeleteUnpaidOrder(id: string): ApiMutation<void> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => deleteUnpaidOrder(id),
    invalidates: ['order'],
    successMessage: t('orders.unpaid.deleted'),
    onSuccess: goBack,
  });
}
