import type { SignInResult } from '@holgabun/contracts/identity/auth';
import type { User } from '@holgabun/contracts/identity/users';
import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { addressKeys } from '../api/addresses';
import { revokeSession } from '../api/auth';
import { createQueryClient } from '../api/query-cache';
import { i18n } from '../localization/i18n';
import { getErrorCodeText } from '../localization/messages';
import { showErrorToast, showSuccessToast } from '../services/feedback';
import { readSession, writeSession, writeSessionUser } from '../services/session-storage';
import type { AccountStore } from '../store/account-store';
import { isDeletionPending } from '../store/pending-deletion';
import { hasReachedSessionLifetime, recordSignIn } from '../store/session-age';
import { type Account, closeAccount, deleteDrafts, openAccount } from './account';
import { useDeviceServices } from './device-services-context';

interface Auth {
  account: Account | null;
  signIn: (result: SignInResult) => Promise<void>;
  /** Also deletes the account's cache and drafts from the phone. It works offline. */
  signOut: () => Promise<void>;
  setUser: (user: User) => void;
}

const AuthContext = createContext<Auth | null>(null);

/** Renders nothing until the stored session and its cache are loaded. */
export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  const deviceServices = useDeviceServices();
  const [account, setAccount] = useState<Account | null>(null);
  const [isRestored, setIsRestored] = useState(false);
  const [signedOutQueryClient] = useState(createQueryClient);

  const handleExpiry = useCallback(
    (expiredAccount: Account) => {
      void closeAccount(expiredAccount, deviceServices);
      setAccount(null);
      // A session is revoked when its account is deleted or its phone is signed out remotely.
      if (!hasReachedSessionLifetime(expiredAccount.store, expiredAccount.user.createdAt)) {
        void deleteDrafts(expiredAccount, deviceServices);
      }
      // The revocation also tells the outcome of a deletion whose response was lost.
      if (isDeletionPending(expiredAccount.store)) {
        showSuccessToast(i18n.t('privacy.deletion.success'));
      } else {
        showErrorToast(getErrorCodeText('UNAUTHENTICATED'));
      }
    },
    [deviceServices],
  );

  useEffect(() => {
    async function restoreAccount(): Promise<void> {
      // An unreadable session, such as one from another phone's backup, counts as signed out.
      const session = await readSession(deviceServices.secureStore).catch(() => null);
      setAccount(session && (await openAccount(session, handleExpiry)));
      setIsRestored(true);
    }
    void restoreAccount();
  }, [deviceServices, handleExpiry]);

  const user = account?.user;
  useEffect(() => {
    if (user) {
      void writeSessionUser(user);
    }
  }, [user]);

  // The id check drops a response that arrives after its account has signed out.
  const setUser = useCallback((newUser: User) => {
    setAccount((current) =>
      current?.user.id === newUser.id ? { ...current, user: newUser } : current,
    );
  }, []);

  const auth = useMemo<Auth>(
    () => ({
      account,
      setUser,
      async signIn({ addresses, ...session }) {
        await writeSession(deviceServices.secureStore, session);
        const newAccount = await openAccount(session, handleExpiry);
        newAccount.queryClient.setQueryData(addressKeys.list, addresses);
        recordSignIn(newAccount.store);
        setAccount(newAccount);
      },
      async signOut() {
        if (account) {
          setAccount(null);
          await Promise.allSettled([
            closeAccount(account, deviceServices),
            deleteDrafts(account, deviceServices),
            revokeSession(account.token),
          ]);
        }
      },
    }),
    [account, deviceServices, handleExpiry, setUser],
  );

  if (!isRestored) {
    return null;
  }
  return (
    <AuthContext value={auth}>
      <QueryClientProvider client={account?.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </AuthContext>
  );
}

export function useAuth(): Auth {
  const auth = use(AuthContext);
  if (!auth) {
    throw new Error('useAuth must be called inside AuthProvider');
  }
  return auth;
}

export function useAccount(): Account {
  const { account } = useAuth();
  if (!account) {
    throw new Error('useAccount must be called on a route that requires sign-in');
  }
  return account;
}

export function useCurrentUser(): User {
  return useAccount().user;
}

export function useAccountStore(): AccountStore {
  return useAccount().store;
}
