import {
  CONSTRUCTION_WASTE_TYPES,
  CONSTRUCTION_WEIGHT_LIMIT_KG,
  type ConstructionWasteType,
  isReportableWeight,
} from '@holgabun/contracts/construction/construction-rules';
import { parseInteger } from '@holgabun/contracts/common/fields';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoField } from '../../components/photos/photo-field';
import {
  Chip,
  Field,
  FormTextField,
  type IconName,
  Notice,
  StepHeading,
  Text,
} from '../../components/ui';
import { formatWeight } from '../../localization/formatters';
import type { ReportStepProps } from './report-form';

const WASTE_TYPE_ICONS: Record<ConstructionWasteType, IconName> = {
  concrete: 'wall',
  wood: 'door',
  tile: 'view-grid-outline',
  drywall: 'layers-outline',
  wallpaper: 'paper-roll-outline',
  glass: 'window-closed-variant',
  metal: 'screw-machine-flat-top',
  plastic: 'pipe',
  insulation: 'home-thermometer-outline',
  other: 'dots-horizontal',
};

function WasteTypesField({ control }: ReportStepProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'wasteTypes' });

  function toggleWasteType(wasteType: ConstructionWasteType): void {
    const otherTypes = field.value.filter((type) => type !== wasteType);
    field.onChange(field.value.includes(wasteType) ? otherTypes : [...otherTypes, wasteType]);
  }

  return (
    <Field
      label={t('construction.wasteTypesLabel')}
      hint={t('construction.wasteTypesHint')}
      error={fieldState.error && t('construction.chooseWasteType')}
    >
      <View className="flex-row flex-wrap gap-x-2">
        {CONSTRUCTION_WASTE_TYPES.map((wasteType) => (
          <Chip
            key={wasteType}
            label={t(`construction.wasteTypes.${wasteType}`)}
            icon={WASTE_TYPE_ICONS[wasteType]}
            isSelected={field.value.includes(wasteType)}
            onPress={() => toggleWasteType(wasteType)}
          />
        ))}
      </View>
    </Field>
  );
}

function WeightGauge({ control }: ReportStepProps): ReactNode {
  const { t } = useTranslation();
  const weightKg = parseInteger(useWatch({ control, name: 'weightKg' })) || 0;
  const percentage = Math.min(Math.max(weightKg / CONSTRUCTION_WEIGHT_LIMIT_KG, 0), 1) * 100;
  return (
    <View aria-hidden className="gap-1.5">
      <View className="h-2.5 overflow-hidden rounded-full bg-neutral-tint">
        <View
          className={clsx(
            'h-full rounded-full',
            isReportableWeight(weightKg) ? 'bg-primary' : 'bg-error',
          )}
          style={{ width: `${percentage}%` }}
        />
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption" color="muted">
          {formatWeight(0)}
        </Text>
        <Text variant="caption" color="muted" className="shrink">
          {t('construction.weightLimit')}
        </Text>
      </View>
    </View>
  );
}

export function WasteStep({ control }: ReportStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <StepHeading title={t('construction.headings.waste')} />
      <WasteTypesField control={control} />
      <FormTextField
        control={control}
        name="weightKg"
        label={t('construction.weight')}
        suffix="kg"
        keyboardType="number-pad"
      />
      <WeightGauge control={control} />
      <Notice
        icon="scale"
        title={t('construction.wholeProject.title')}
        message={t('construction.wholeProject.message')}
      />
      <PhotoField control={control} name="photos" hint={t('construction.photosHint')} />
    </>
  );
}
