import type {
  ClothesPickupDetail,
  CreateClothesPickupRequest,
  ReschedulePickupRequest,
} from '@holgabun/contracts/clothes/clothes';
import type { CreateReviewRequest, Review } from '@holgabun/contracts/partners/reviews';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  cancelClothesPickup,
  clothesPickupKeys,
  createClothesPickup,
  getClothesPickup,
  replaceClothesPartner,
  rescheduleClothesPickup,
  reviewClothesPickup,
} from '../api/clothes';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const invalidates = [clothesPickupKeys.root];

export function useClothesPickup(id: string): UseQueryResult<ClothesPickupDetail> {
  return useQuery({
    queryKey: clothesPickupKeys.getDetailKey(id),
    queryFn: () => getClothesPickup(id),
  });
}

export function useCreateClothesPickup(): ApiMutation<
  ClothesPickupDetail,
  CreateClothesPickupRequest
> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: createClothesPickup,
    successMessage: t('clothes.form.success'),
    hasInlineError: true,
  });
}

export function useRescheduleClothesPickup(
  id: string,
): ApiMutation<ClothesPickupDetail, ReschedulePickupRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => rescheduleClothesPickup(id, request),
    invalidates,
    successMessage: t('clothes.reschedule.success'),
    hasInlineError: true,
  });
}

export function useCancelClothesPickup(id: string): ApiMutation<ClothesPickupDetail> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => cancelClothesPickup(id),
    invalidates,
    successMessage: t('clothes.cancel.success'),
  });
}

export function useReviewClothesPickup(id: string): ApiMutation<Review, CreateReviewRequest> {
  return useApiMutation({
    mutationFn: (request) => reviewClothesPickup(id, request),
    invalidates,
    hasInlineError: true,
  });
}

export function useReplaceClothesPartner(
  id: string,
): ApiMutation<ClothesPickupDetail, ReschedulePickupRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => replaceClothesPartner(id, request),
    invalidates,
    successMessage: t('sales.replacePartner.success'),
    hasInlineError: true,
  });
}
