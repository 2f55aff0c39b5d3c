import { create } from 'zustand';

/** A sign-in code that was sent and is not entered yet. The instants are on the server's clock. */
export interface PendingCode {
  phone: string;
  expiresAt: Date;
  resendAt: Date;
}

export const usePendingCode = create<PendingCode | null>(() => null);
