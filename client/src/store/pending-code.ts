import { addDuration, SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import type { CodeDelivery } from '@holgabun/contracts/identity/auth';
import { create } from 'zustand';
import { getServerNow } from './server-time';

/** An SMS code that was sent and is not entered yet. The instants are on the server's clock. */
export interface PendingCode {
  phone: string;
  expiresAt: Date;
  resendAt: Date;
}

/** A sign-in whose code was correct, and whose account is idle. */
export interface PendingConfirmation {
  confirmationToken: string;
  remainingAttemptCount: number;
}

export function toPendingCode(phone: string, delivery: CodeDelivery): PendingCode {
  return {
    phone,
    expiresAt: addDuration(getServerNow(), delivery.expiresInSeconds * SECOND_MS),
    resendAt: addDuration(getServerNow(), delivery.resendInSeconds * SECOND_MS),
  };
}

/** The code of the sign-in screens. */
export const usePendingCode = create<PendingCode | null>(() => null);

export const usePendingConfirmation = create<PendingConfirmation | null>(() => null);

/** False once the sign-in code has expired, or was exchanged for a confirmation token. */
export function isPendingCodeValid(): boolean {
  const pendingCode = usePendingCode.getState();
  const isUsed = usePendingConfirmation.getState() !== null;
  return pendingCode !== null && pendingCode.expiresAt > getServerNow() && !isUsed;
}
