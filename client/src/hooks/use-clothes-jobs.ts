import type { ClothesJob, WeighClothesRequest } from '@holgabun/contracts/clothes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { claimClothesJob, getClothesJob, releaseClothesJob, weighClothes } from '../api/clothes';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const invalidates = ['clothes_job', 'partner'];

export function useClothesJob(id: string): UseQueryResult<ClothesJob> {
  return useQuery({ queryKey: ['clothes_job', id], queryFn: () => getClothesJob(id) });
}

export function useClaimClothesJob(id: string): ApiMutation<ClothesJob> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => claimClothesJob(id),
    invalidates,
    successMessage: t('clothes.job.claim.success'),
  });
}

export function useWeighClothes(id: string): ApiMutation<ClothesJob, WeighClothesRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => weighClothes(id, request),
    invalidates,
    successMessage: t('clothes.weighing.success'),
    hasInlineError: true,
  });
}

export function useReleaseClothesJob(id: string): ApiMutation<ClothesJob, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (reason) => releaseClothesJob(id, reason),
    invalidates,
    successMessage: t('clothes.job.release.success'),
    hasInlineError: true,
  });
}
