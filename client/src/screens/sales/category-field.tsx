import { SALE_CATEGORIES, type SaleCategory } from '@holgabun/contracts/sales/sale-rules';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle, type IconName, PressableArea, SelectField, Text } from '../../components/ui';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import type { SaleForm } from './sale-form';

const COMMON_CATEGORIES: { category: SaleCategory; icon: IconName }[] = [
  { category: 'refrigerator', icon: 'fridge-outline' },
  { category: 'washing_machine', icon: 'washing-machine' },
  { category: 'television', icon: 'television' },
  { category: 'sofa', icon: 'sofa-outline' },
  { category: 'bed', icon: 'bed-outline' },
  { category: 'desk', icon: 'desk' },
];

/** One tap for the common categories, and the picker for all of them. */
export function CategoryField({ form }: { form: SaleForm }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { field, fieldState } = useController({ control: form.control, name: 'category' });
  const options = SALE_CATEGORIES.map((value) => ({
    value,
    label: t(`sales.categories.${value}`),
  }));

  return (
    <>
      <View accessibilityRole="radiogroup" className="flex-row flex-wrap gap-2.5">
        {COMMON_CATEGORIES.map(({ category, icon }) => (
          <PressableArea
            key={category}
            accessibilityRole="radio"
            accessibilityLabel={t(`sales.categories.${category}`)}
            aria-checked={category === field.value}
            onPress={() => field.onChange(category)}
            className={clsx(
              'grow items-center gap-1.5 rounded-card border-2 bg-surface px-1 py-3',
              isLargeText ? 'basis-2/5' : 'basis-1/4',
              category === field.value ? 'border-primary' : 'border-border',
            )}
          >
            <IconCircle icon={icon} tone={category === field.value ? 'primary' : 'neutral'} />
            <Text variant="label" className="text-center">
              {t(`sales.categories.${category}`)}
            </Text>
          </PressableArea>
        ))}
      </View>
      <SelectField
        label={t('sales.item.category')}
        placeholder={t('sales.form.categoryPlaceholder')}
        options={options}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error && t('sales.form.categoryRequired')}
      />
    </>
  );
}
