import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui';

/** States how reviews are rated, kept and removed. */
export function ReviewPolicy(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="muted">
      {t('partners.review.policy')}
    </Text>
  );
}
