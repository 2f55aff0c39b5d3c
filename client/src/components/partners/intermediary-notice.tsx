import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui';

/** Korean e-commerce law requires this statement wherever a customer contracts with a partner. */
export function IntermediaryNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted">
      {t('partners.intermediaryNotice')}
    </Text>
  );
}
