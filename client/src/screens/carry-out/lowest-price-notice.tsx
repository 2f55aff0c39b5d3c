import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import type { Action } from '../../components/ui/text-link';

export function LowestPriceNotice({ action }: { action?: Action }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="primary"
      icon="tag-arrow-down-outline"
      title={t('carryOut.pricePromise.title')}
      message={t('carryOut.pricePromise.message')}
      action={action}
    />
  );
}
