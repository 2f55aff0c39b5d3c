import { CopyIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { Button } from './button';

export function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const { t } = useTranslation();

  async function copyText(): Promise<void> {
    await navigator.clipboard.writeText(text);
    toast.success(t('common.copied'));
  }

  return (
    <Button variant="ghost" icon={CopyIcon} className="-mx-3.5 -my-2" onClick={copyText}>
      {label}
    </Button>
  );
}
