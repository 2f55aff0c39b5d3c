import { type Href, router, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useAuth } from '../../context/auth-context';

type AuthStage = 'signedOut' | 'onboarding' | 'signedIn';

const START_ROUTES: Record<AuthStage, string> = {
  signedOut: '(auth)/sign-in',
  onboarding: '(auth)/onboarding',
  signedIn: '(tabs)',
};

/** A route that is not listed requires sign-in. */
const ROUTE_STAGES: Record<string, AuthStage | 'any'> = {
  '(auth)/sign-in': 'signedOut',
  '(auth)/verify-code': 'signedOut',
  '(auth)/confirm-account': 'signedOut',
  '(auth)/onboarding': 'onboarding',
  'legal/terms': 'any',
  'legal/privacy': 'any',
};

function canOpenRoute(stage: AuthStage, routeName: string): boolean {
  const requiredStage = ROUTE_STAGES[routeName] ?? 'signedIn';
  return requiredStage === 'any' || requiredStage === stage;
}

function useAuthStage(): AuthStage {
  const { account } = useAuth();
  if (!account) {
    return 'signedOut';
  }
  return account.user.isOnboarded ? 'signedIn' : 'onboarding';
}

/** Unmounts a screen in the same render in which its account signs out. */
export function RouteGuard({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}): ReactNode {
  return canOpenRoute(useAuthStage(), routeName) ? children : null;
}

/**
 * Replaces the whole stack when the current route is closed to the user. A link that was opened
 * before sign-in is opened again after it.
 */
export function useAccessRedirect(): void {
  const stage = useAuthStage();
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  const routeName = useSegments().join('/');
  const previousStageRef = useRef(stage);
  const deferredHrefRef = useRef<Href>(null);

  const deferCurrentLink = useEffectEvent(() => {
    // A link to a tab changes to `/` before the redirect, because the tab navigator is not mounted.
    if (pathname !== '/') {
      deferredHrefRef.current = { pathname, params };
    }
  });

  useEffect(() => {
    const hasStageChanged = previousStageRef.current !== stage;
    previousStageRef.current = stage;
    if (canOpenRoute(stage, routeName)) {
      if (stage === 'signedIn' && deferredHrefRef.current) {
        router.navigate(deferredHrefRef.current);
        deferredHrefRef.current = null;
      }
      return;
    }
    // The screen on which an account signed out is not a link for the next account to resume.
    if (!hasStageChanged && canOpenRoute('signedIn', routeName)) {
      deferCurrentLink();
    }
    if (router.canDismiss()) {
      router.dismissAll();
    }
    router.replace(`/${START_ROUTES[stage]}`);
  }, [pathname, routeName, stage]);
}
