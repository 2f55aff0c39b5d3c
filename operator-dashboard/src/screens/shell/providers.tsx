import '../../localization/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Toaster } from 'sonner';
import { createQueryClient } from '../../api/query-client';
import { SessionGuard } from './session-guard';

export function Providers({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SessionGuard>{children}</SessionGuard>
      <Toaster
        // A centred toast would cover the buttons of a tall dialog.
        position="bottom-left"
        containerAriaLabel={t('shell.notifications')}
        className="print:hidden"
        toastOptions={{
          unstyled: true,
          className:
            'flex w-full items-center gap-2 rounded-card bg-foreground px-4 py-3 font-sans font-medium text-surface shadow-lg',
        }}
      />
    </QueryClientProvider>
  );
}
