import type { Operator } from '@holgabun/contracts/identity/operators';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from './header';
import { PageGuard } from './page-guard';
import { Sidebar } from './sidebar';

interface DashboardLayoutProps {
  operator: Operator;
  children: ReactNode;
}

export function DashboardLayout({ operator, children }: DashboardLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="flex min-h-screen">
      <a
        href="#main"
        className="link fixed -top-20 left-4 z-20 bg-surface p-3 focus:top-4 print:hidden"
      >
        {t('shell.skipToContent')}
      </a>
      <Sidebar operator={operator} />
      <div className="min-w-0 flex-1">
        <Header operator={operator} />
        <main id="main" className="mx-auto max-w-[1400px] p-gutter lg:p-8 print:p-0">
          <PageGuard operator={operator}>{children}</PageGuard>
        </main>
      </div>
    </div>
  );
}
