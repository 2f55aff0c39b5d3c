import { PAYMENT_RETURN_URL } from '@holgabun/contracts/payments';

/** The payment return link only brings the app forward. The paying screen stays open and polls. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(PAYMENT_RETURN_URL) ? null : path;
}
