import type { SaleItem } from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Text } from '../../components/ui';

interface SaleItemCardProps {
  item: Pick<SaleItem, 'category' | 'brand' | 'ageYears' | 'condition' | 'description'>;
  children?: ReactNode;
}

export function SaleItemCard({ item, children }: SaleItemCardProps): ReactNode {
  const { t } = useTranslation();
  const { category, brand, ageYears, condition, description } = item;
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="heading">{t(`sales.categories.${category}`)}</Text>
        {Boolean(brand) && <Text color="muted">{brand}</Text>}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Badge tone="primary" label={t(`sales.conditions.${condition}.label`)} />
        <Badge
          tone="neutral"
          label={
            ageYears === 0
              ? t('sales.item.underOneYear')
              : t('sales.item.years', { count: ageYears })
          }
        />
      </View>
      {Boolean(description) && <Text>{description}</Text>}
      {children}
    </Card>
  );
}
