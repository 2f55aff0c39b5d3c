import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface ScreenProps {
  title: string;
  description: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, description, actions, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className="flex flex-col gap-5">
      <title>{t('shell.documentTitle', { title })}</title>
      <div className="flex flex-wrap items-end justify-between gap-4">
        <div>
          <h1 className="text-[1.375rem] font-bold leading-8">{title}</h1>
          <p className="mt-1 text-muted print:hidden">{description}</p>
        </div>
        <div className="flex flex-wrap gap-2 print:hidden">{actions}</div>
      </div>
      {children}
    </div>
  );
}
