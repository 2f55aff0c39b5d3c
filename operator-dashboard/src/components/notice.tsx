import { clsx } from 'clsx';
import { CircleAlertIcon, InfoIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../api/error-messages';
import { type Tone, TONE_CLASSES } from './badge';

export function Notice({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  const Icon = tone === 'error' || tone === 'warning' ? CircleAlertIcon : InfoIcon;
  return (
    <div
      role={tone === 'error' ? 'alert' : 'note'}
      className={clsx('flex flex-wrap gap-2 rounded-xl p-[12px]', TONE_CLASSES[tone])}
    >
      <Icon className="mt-0.5 size-4 shrink-0" />
      <div className="min-w-0 grow basis-32 whitespace-pre-line">{children}</div>
    </div>
  );
}

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  return error && <Notice tone="error">{translateError(t, error)}</Notice>;
}
