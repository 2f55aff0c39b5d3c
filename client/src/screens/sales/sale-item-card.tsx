import type { SaleItem } from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Text } from '../../components/ui';
import { formatSaleAge, formatSaleTitle } from '../../localization/trade-text';

interface SaleItemCardProps {
  item: Pick<SaleItem, 'category' | 'brand' | 'ageYears' | 'condition' | 'description'> & {
    qty?: number;
  };
  children?: ReactNode;
}

export function SaleItemCard({ item, children }: SaleItemCardProps): ReactNode {
  const { t } = useTranslation();
  const { brand, ageYears, condition, description } = item;
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="heading">{formatSaleTitle(item)}</Text>
        {Boolean(brand) && <Text color="muted">{brand}</Text>}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {condition ? (
          <Badge tone="primary" label={t(`sales.conditions.${condition}.label`)} />
        ) : (
          <Badge tone="neutral" label={t('sales.item.unknownCondition')} />
        )}
        <Badge tone="neutral" label={formatSaleAge(ageYears)} />
      </View>
      {Boolean(description) && <Text>{description}</Text>}
      {children}
    </Card>
  );
}
