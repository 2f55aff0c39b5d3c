import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

/** While `hasUnsavedInput`, the browser confirms Back, Forward, a link, a reload and closing the tab. */
export function useLeaveConfirmation(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();

  useEffect(() => {
    if (!hasUnsavedInput) {
      return undefined;
    }

    function confirmNavigation(event: Event): void {
      if (event.cancelable && !event.defaultPrevented && !confirm(t('common.discardTitle'))) {
        event.preventDefault();
      }
    }

    function handleNavigate(event: Event): void {
      if ('navigationType' in event && event.navigationType === 'traverse') {
        confirmNavigation(event);
      }
    }

    function handleClick(event: Event): void {
      if (event.target instanceof Element && event.target.closest('a:not([target], [download])')) {
        confirmNavigation(event);
      }
    }

    const listeners = new AbortController();
    const { signal } = listeners;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    document.addEventListener('click', handleClick, { capture: true, signal });
    // Unlike `popstate`, the Navigation API's event can be cancelled.
    if ('navigation' in window && window.navigation instanceof EventTarget) {
      window.navigation.addEventListener('navigate', handleNavigate, { signal });
    }
    return () => listeners.abort();
  }, [hasUnsavedInput, t]);
}
