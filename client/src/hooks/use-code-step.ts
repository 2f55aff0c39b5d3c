import type { CodeDelivery, CodeRequest } from '@holgabun/contracts/identity/auth';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { type PendingCode, toPendingCode } from '../store/pending-code';
import { getServerNow } from '../store/server-time';
import { useHardwareBack } from './use-hardware-back';

interface CodeStep<Values> {
  /** Null while the form shows. */
  step: { values: Values; pendingCode: PendingCode } | null;
  /** Sends a code to `phone`, unless it has a valid one from before the user went back. */
  openStep: (phone: string, values: Values) => Promise<void>;
  closeStep: () => void;
  sendCode: (phone: string) => Promise<void>;
}

/** The state of a form whose values are saved only together with an SMS code. */
export function useCodeStep<Values>(
  requestCode: (request: CodeRequest) => Promise<CodeDelivery>,
): CodeStep<Values> {
  const [pendingCode, setPendingCode] = useState<PendingCode | null>(null);
  const [values, setValues] = useState<Values | null>(null);
  const navigation = useNavigation();
  const isOpen = values !== null;

  // Android's back button and the iOS back swipe would leave the screen and lose the values.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isOpen }), [isOpen, navigation]);
  useHardwareBack(() => setValues(null), isOpen);

  async function sendCode(phone: string): Promise<void> {
    setPendingCode(toPendingCode(phone, await requestCode({ phone })));
  }

  async function openStep(phone: string, newValues: Values): Promise<void> {
    if (pendingCode?.phone !== phone || pendingCode.expiresAt <= getServerNow()) {
      await sendCode(phone);
    }
    setValues(newValues);
  }

  return {
    step: isOpen && pendingCode ? { values, pendingCode } : null,
    openStep,
    closeStep: () => setValues(null),
    sendCode,
  };
}
