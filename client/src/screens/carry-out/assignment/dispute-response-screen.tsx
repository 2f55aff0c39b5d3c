import type { ReactNode } from 'react';
import { useRespondToDispute } from '../../../hooks/use-carry-out-assignment';
import { useRouteId } from '../../../hooks/use-route-id';
import { DISPUTE_RESPONSE_DRAFT } from '../../../store/draft-definitions/carry-out';
import { getRecordDraft } from '../../../store/drafts';
import { DisputeForm } from '../dispute-form';

export function DisputeResponseScreen(): ReactNode {
  const id = useRouteId();
  const mutation = useRespondToDispute(id);
  return (
    <DisputeForm
      textKey="disputeResponse"
      draft={getRecordDraft(DISPUTE_RESPONSE_DRAFT, id)}
      onSubmit={mutation.mutateAsync}
    />
  );
}
