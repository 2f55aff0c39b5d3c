import { router } from 'expo-router';

/** A screen that a link opened can have no screen under it. Back then leads to Home. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
