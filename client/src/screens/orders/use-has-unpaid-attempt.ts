import { useState } from 'react';
import type { PaymentFlow } from '../../hooks/use-payment';

/** True once an attempt of `payment` is pending or has failed. It stays true during a retry. */
export function useHasUnpaidAttempt({ phase, requestError }: PaymentFlow): boolean {
  const [hasUnpaidAttempt, setHasUnpaidAttempt] = useState(false);
  const isUnpaid = phase === 'pending' || phase === 'failed' || requestError !== null;
  if (isUnpaid && !hasUnpaidAttempt) {
    setHasUnpaidAttempt(true);
  }
  return hasUnpaidAttempt;
}
