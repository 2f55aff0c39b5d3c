import { useLanguageRefetch } from '../../hooks/use-language-refetch';
import { useDraftPhotoRecovery } from '../../hooks/use-photo-picking';
import { usePutOutReminders } from '../../hooks/use-put-out-reminders';
import { useRealtimeUpdates } from '../../hooks/use-realtime-updates';
import { useUserRefresh } from '../../hooks/use-user-refresh';

/** Runs the hooks that stay active for as long as an account is signed in. */
export function SessionEffects(): null {
  useLanguageRefetch();
  useDraftPhotoRecovery();
  usePutOutReminders();
  useRealtimeUpdates();
  useUserRefresh();
  return null;
}
