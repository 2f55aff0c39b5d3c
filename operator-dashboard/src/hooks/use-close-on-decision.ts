import { useEffect, useEffectEvent } from 'react';
import { useInitialValue } from './use-initial-value';

/** Calls `onClose` when `status` changes, so that a decision returns the operator to the queue. */
export function useCloseOnDecision(status: string, onClose: () => void): void {
  const initialStatus = useInitialValue(status);
  const closeDialog = useEffectEvent(onClose);
  useEffect(() => {
    if (status !== initialStatus) {
      closeDialog();
    }
  }, [status, initialStatus]);
}
