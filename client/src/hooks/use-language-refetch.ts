import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { i18n } from '../localization/i18n';

/** Some responses follow `Accept-Language`, so a change of language makes the cache stale. */
export function useLanguageRefetch(): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    const refetchQueries = (): void => void queryClient.invalidateQueries();
    i18n.on('languageChanged', refetchQueries);
    return () => i18n.off('languageChanged', refetchQueries);
  }, [queryClient]);
}
