import type { BookingParty, VisitTime } from '@holgabun/contracts/carry-out/booking-changes';
import { useTranslation } from 'react-i18next';
import {
  acceptDateProposal,
  carryOutAssignmentKeys,
  carryOutKeys,
  proposeDate,
  removeDateProposal,
} from '../api/carry-out';
import { partnerKeys } from '../api/partners';
import { type ApiMutation, useApiMutation } from './use-api-mutation';

const invalidates = [carryOutKeys.root, carryOutAssignmentKeys.root, partnerKeys.root];

export function useProposeDate(party: BookingParty, id: string): ApiMutation<unknown, VisitTime> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (visitTime) => proposeDate(party, id, visitTime),
    invalidates,
    successMessage: t('carryOut.dateProposal.sent'),
    hasInlineError: true,
  });
}

export function useAcceptDateProposal(
  party: BookingParty,
  id: string,
): ApiMutation<unknown, VisitTime> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (visitTime) => acceptDateProposal(party, id, visitTime),
    invalidates,
    successMessage: t('carryOut.dateProposal.accepted'),
  });
}

export function useRemoveDateProposal(party: BookingParty, id: string): ApiMutation<unknown> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: () => removeDateProposal(party, id),
    invalidates,
    successMessage: t('carryOut.dateProposal.removed'),
  });
}
