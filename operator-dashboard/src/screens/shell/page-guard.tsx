import type { Operator } from '@holgabun/contracts/identity/operators';
import { hasPermission } from '@holgabun/contracts/identity/permissions';
import Link from 'next/link';
import { usePathname, useRouter } from 'next/navigation';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton } from '../../components/query-states';
import { Screen } from '../../components/screen';
import { findNavigationItem, listPermittedGroups } from '../../config/navigation';

interface PageGuardProps {
  operator: Operator;
  children: ReactNode;
}

/** Replaces a page that the role may not use. A role without the overview starts on its first page. */
export function PageGuard({ operator: { role }, children }: PageGuardProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const pathname = usePathname();
  const item = findNavigationItem(pathname);
  const isPermitted = !item || hasPermission(role, item.permission);
  const startHref = listPermittedGroups(role)[0]?.items[0]?.href ?? '/';
  const isRedirecting = !isPermitted && pathname === '/';

  useEffect(() => {
    if (isRedirecting) {
      router.replace(startHref);
    }
  }, [isRedirecting, router, startHref]);

  if (isPermitted) {
    return children;
  }
  if (isRedirecting) {
    return <Skeleton />;
  }
  return (
    <Screen title={t('shell.forbiddenTitle')} description={t('shell.forbiddenDescription')}>
      <Link href={startHref} className="link self-start">
        {t('shell.goToStart')}
      </Link>
    </Screen>
  );
}
