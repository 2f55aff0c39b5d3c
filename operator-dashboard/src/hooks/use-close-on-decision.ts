import { useEffect, useEffectEvent, useState } from 'react';

/** Calls `onClose` when `status` changes, so that a decision returns the operator to the queue. */
export function useCloseOnDecision(status: string, onClose: () => void): void {
  const [initialStatus] = useState(status);
  const closeDialog = useEffectEvent(onClose);
  useEffect(() => {
    if (status !== initialStatus) {
      closeDialog();
    }
  }, [status, initialStatus]);
}
