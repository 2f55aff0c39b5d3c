import type { WasteType } from '@holgabun/contracts/catalog/dictionary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui';
import { WASTE_TYPE_STYLES } from './entry-styles';

export function WasteTypeBadge({ wasteType }: { wasteType: WasteType }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`dictionary.wasteTypes.${wasteType}`)}
      tone={WASTE_TYPE_STYLES[wasteType].tone}
    />
  );
}
