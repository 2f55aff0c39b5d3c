import type { ReactNode } from 'react';
import { useCreateDispute } from '../../../hooks/use-carry-out';
import { useRouteId } from '../../../hooks/use-route-id';
import { DISPUTE_DRAFT } from '../../../store/draft-definitions/carry-out';
import { getRecordDraft } from '../../../store/drafts';
import { DisputeForm } from '../dispute-form';

export function DisputeScreen(): ReactNode {
  const id = useRouteId();
  const mutation = useCreateDispute(id);
  return (
    <DisputeForm
      textKey="dispute"
      draft={getRecordDraft(DISPUTE_DRAFT, id)}
      onSubmit={mutation.mutateAsync}
    />
  );
}
