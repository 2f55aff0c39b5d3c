import type { Operator } from '@holgabun/contracts/identity/operators';
import { hasPermission } from '@holgabun/contracts/identity/permissions';
import { useMutation } from '@tanstack/react-query';
import { LogOutIcon, UserIcon } from 'lucide-react';
import { usePathname, useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { translateError } from '../../api/error-messages';
import { signOut } from '../../api/operators';
import { Button } from '../../components/button';
import { SearchForm } from '../../components/filters/search-form';
import { IconCircle } from '../../components/icon-circle';
import { PreferenceButtons } from '../../components/preference-buttons';

/** A role that cannot look up users searches the orders of its districts. */
const SEARCH_PAGES = [
  { permission: 'manage_users', path: '/users/', labelKey: 'users.search' },
  { permission: 'read_orders', path: '/orders/', labelKey: 'shell.findOrder' },
] as const;

function HeaderSearch({ operator }: { operator: Operator }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const pathname = usePathname();
  const page = SEARCH_PAGES.find(({ permission }) => hasPermission(operator.role, permission));
  // The page of the results has its own search box.
  if (!page || page.path === pathname) {
    return null;
  }
  return (
    <SearchForm
      label={t(page.labelKey)}
      value=""
      onSearch={(q) => router.push(`${page.path}?${new URLSearchParams({ q })}`)}
    />
  );
}

export function Header({ operator }: { operator: Operator }): ReactNode {
  const { t } = useTranslation();
  const signOutMutation = useMutation({
    mutationFn: signOut,
    // A reload drops every cached record from memory.
    onSuccess: () => window.location.reload(),
    onError: (error) => toast.error(translateError(t, error)),
  });

  return (
    <header className="flex min-h-16 flex-wrap items-center gap-2 border-b bg-surface px-gutter py-2 lg:px-8 print:hidden">
      <HeaderSearch operator={operator} />
      <div className="ml-auto flex flex-wrap items-center gap-1">
        <PreferenceButtons />
        <span className="mx-2 hidden items-center gap-2 border-l pl-4 font-semibold sm:flex">
          <IconCircle icon={UserIcon} />
          <span>{operator.name}</span>
          <span className="text-xs font-normal text-muted">
            {t(`accounts.roles.${operator.role}`)}
          </span>
        </span>
        <Button
          variant="ghost"
          icon={LogOutIcon}
          isPending={signOutMutation.isPending}
          onClick={() => signOutMutation.mutate()}
        >
          {t('shell.signOut')}
        </Button>
      </div>
    </header>
  );
}
