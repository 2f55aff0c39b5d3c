import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { Dialog } from '../../components/dialogs/dialog';
import { ErrorState, Skeleton } from '../../components/query-states';
import { useSession } from '../../hooks/use-session';
import { SignInForm } from '../sign-in/sign-in-form';
import { SignInScreen } from '../sign-in/sign-in-screen';
import { DashboardLayout } from './dashboard-layout';

/** Sign-in replaces the requested page and keeps its URL, so that a shared link survives it. */
export function SessionGuard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const isSignedOut = hasErrorCode(session.error, 'UNAUTHENTICATED');

  if (session.data) {
    return (
      <DashboardLayout operator={session.data}>
        {children}
        {/* The page stays mounted, so that an expired session loses no typed text. */}
        {isSignedOut && (
          <Dialog title={t('signIn.expiredTitle')} description={t('signIn.expiredDescription')}>
            <SignInForm />
          </Dialog>
        )}
      </DashboardLayout>
    );
  }
  if (isSignedOut) {
    return <SignInScreen />;
  }
  return (
    <main className="mx-auto max-w-xl pt-32">
      {session.error ? (
        <ErrorState error={session.error} onRetry={session.refetch} />
      ) : (
        <Skeleton />
      )}
    </main>
  );
}
