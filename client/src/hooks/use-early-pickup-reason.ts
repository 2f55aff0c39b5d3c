import { getErrorCodeText } from '../localization/messages';
import { useSeoulToday } from './use-server-now';

/** Returns why a pickup cannot be recorded yet, or undefined from `date` on. */
export function useEarlyPickupReason(date: string | null): string | undefined {
  const today = useSeoulToday();
  return date && today < date ? getErrorCodeText('PICKUP_DATE_NOT_REACHED', { date }) : undefined;
}
