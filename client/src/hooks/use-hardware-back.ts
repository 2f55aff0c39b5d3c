import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * While `isEnabled`, Android's back button calls `onBack` and does not leave the route. Of several
 * callers on one route, the one that mounted last takes precedence.
 */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const navigation = useNavigation();
  const handlePress = useEffectEvent(() => {
    const isHandled = isEnabled && navigation.isFocused();
    if (isHandled) {
      onBack();
    }
    return isHandled;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
