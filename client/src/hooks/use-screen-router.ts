import { type Href, router, useNavigation } from 'expo-router';
import { goBack } from '../utils/navigation';

interface ScreenRouter {
  navigate: (href: Href) => void;
  push: (href: Href) => void;
  replace: (href: Href) => void;
  dismissTo: (href: Href) => void;
  goBack: () => void;
}

/**
 * For navigation after an `await`. `router` acts on the topmost screen, which by then may not be the
 * caller's. These calls wait until the caller's screen is focused, and never run once it is closed.
 */
export function useScreenRouter(): ScreenRouter {
  const navigation = useNavigation();

  function runWhenFocused(navigate: () => void): void {
    if (navigation.isFocused()) {
      navigate();
      return;
    }
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      navigate();
    });
  }

  return {
    navigate: (href) => runWhenFocused(() => router.navigate(href)),
    push: (href) => runWhenFocused(() => router.push(href)),
    replace: (href) => runWhenFocused(() => router.replace(href)),
    dismissTo: (href) => runWhenFocused(() => router.dismissTo(href)),
    goBack: () => runWhenFocused(goBack),
  };
}
