import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { updateCurrentUser } from '../api/users';
import { useAuth, useCurrentUser } from '../context/auth-context';
import { useIsOnline } from './use-is-online';

/** Saves the app's language to the account, so that text messages arrive in it. */
export function useLanguageSync(): void {
  const { i18n } = useTranslation();
  const { setUser } = useAuth();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const language = i18n.language === 'ko' ? 'ko' : 'en';
  const { mutate: updateUser } = useMutation({ mutationFn: updateCurrentUser, onSuccess: setUser });

  // A failed request is sent again at the next reconnection or refresh of `user`.
  useEffect(() => {
    if (isOnline && user.language !== language) {
      updateUser({ language });
    }
  }, [isOnline, language, updateUser, user]);
}
