import type {
  ClothesAssignment,
  CorrectWeightRequest,
  WeighClothesRequest,
} from '@holgabun/contracts/clothes/clothes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  claimClothesAssignment,
  clothesAssignmentKeys,
  correctWeight,
  getClothesAssignment,
  releaseClothesAssignment,
  weighClothes,
} from '../api/clothes';
import { partnerKeys } from '../api/partners';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const invalidates = [clothesAssignmentKeys.root, partnerKeys.root];

export function useClothesAssignment(id: string): UseQueryResult<ClothesAssignment> {
  return useQuery({
    queryKey: clothesAssignmentKeys.getDetailKey(id),
    queryFn: () => getClothesAssignment(id),
  });
}

export function useClaimClothesAssignment(id: string): ApiMutation<ClothesAssignment> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => claimClothesAssignment(id),
    invalidates,
    successMessage: t('clothes.job.claim.success'),
  });
}

export function useWeighClothes(id: string): ApiMutation<ClothesAssignment, WeighClothesRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => weighClothes(id, request),
    invalidates,
    successMessage: t('clothes.weighing.success'),
    hasInlineError: true,
  });
}

export function useReleaseClothesAssignment(id: string): ApiMutation<ClothesAssignment, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (reason) => releaseClothesAssignment(id, reason),
    invalidates,
    successMessage: t('clothes.job.release.success'),
    hasInlineError: true,
  });
}

export function useCorrectWeight(id: string): ApiMutation<ClothesAssignment, CorrectWeightRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => correctWeight(id, request),
    invalidates,
    successMessage: t('clothes.correction.success'),
    hasInlineError: true,
  });
}
