import { PAYMENT_RETURN_URL } from '@holgabun/contracts/billing/payments';

/**
 * The payment return link only brings the app forward, where the paying screen polls. If the system
 * ended the app during the payment, the link starts it at Home, which lists the record.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith(PAYMENT_RETURN_URL)) {
    return path;
  }
  return initial ? '/' : null;
}
