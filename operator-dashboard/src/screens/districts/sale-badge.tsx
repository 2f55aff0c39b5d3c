import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';

export function SaleBadge({ isOpen }: { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge tone={isOpen ? 'success' : 'warning'}>
      {t(isOpen ? 'districts.sale.open' : 'districts.sale.closed')}
    </Badge>
  );
}
