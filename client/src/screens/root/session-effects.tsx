import { useCacheRefresh } from '../../hooks/use-cache-refresh';
import { useLanguageRefetch } from '../../hooks/use-language-refetch';
import { useLanguageSync } from '../../hooks/use-language-sync';
import { usePhotoCleanup } from '../../hooks/use-photo-cleanup';
import { usePutOutReminders } from '../../hooks/use-put-out-reminders';
import { useRealtimeUpdates } from '../../hooks/use-realtime-updates';
import { useUserRefresh } from '../../hooks/use-user-refresh';

/** Runs the hooks that stay active for as long as an account is signed in. */
export function SessionEffects(): null {
  useCacheRefresh();
  useLanguageRefetch();
  usePhotoCleanup();
  useLanguageSync();
  usePutOutReminders();
  useRealtimeUpdates();
  useUserRefresh();
  return null;
}
