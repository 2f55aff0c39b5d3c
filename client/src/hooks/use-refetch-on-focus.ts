import { onlineManager } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls `refetch` when the user returns to the screen, which stayed mounted behind another. */
export function useRefetchOnFocus(refetch: (() => unknown) | undefined): void {
  const navigation = useNavigation();
  const refetchIfOnline = useEffectEvent(() => onlineManager.isOnline() && refetch?.());

  useEffect(() => {
    let wasBlurred = false;
    const removeBlurListener = navigation.addListener('blur', () => {
      wasBlurred = true;
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (wasBlurred) {
        refetchIfOnline();
      }
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation]);
}
