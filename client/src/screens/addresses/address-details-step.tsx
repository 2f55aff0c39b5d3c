import {
  type CreateAddressRequest,
  MAX_ADDRESS_LABEL_LENGTH,
} from '@holgabun/contracts/addresses/addresses';
import { isAddressComplete } from '@holgabun/contracts/addresses/street-address';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipGroup, FormTextField, Notice, Screen, SubmitButton } from '../../components/ui';
import type { ZodForm } from '../../hooks/use-zod-form';

const LABEL_SUGGESTIONS = ['home', 'work', 'parents', 'newHome'] as const;
const ENGLISH_NAME_PATTERN = /-(?:daero|ro|gil|ri|dong)\b/i;

interface AddressDetailsStepProps {
  title: string;
  form: ZodForm<CreateAddressRequest>;
  onOpenSearch: () => void;
  onOpenMap: () => void;
  onSubmit: () => unknown;
}

export function AddressDetailsStep({
  title,
  form,
  onOpenSearch,
  onOpenMap,
  onSubmit,
}: AddressDetailsStepProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { errors } = useFormState({ control });
  const [label, roadAddress] = useWatch({ control, name: ['label', 'roadAddress'] });
  const labelTexts: string[] = LABEL_SUGGESTIONS.map((key) => t(`addresses.labels.${key}`));

  const footer = <SubmitButton control={control} label={t('common.save')} onPress={onSubmit} />;

  return (
    <Screen title={title} footer={footer}>
      <View className="gap-1">
        <FormTextField
          control={control}
          name="roadAddress"
          label={t('addresses.details.roadAddress')}
          autoComplete="street-address"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('unitDetail')}
        />
        <View className="flex-row flex-wrap gap-x-2">
          <Chip label={t('addresses.details.searchAgain')} icon="magnify" onPress={onOpenSearch} />
          <Chip
            label={t('addresses.details.movePin')}
            icon="map-marker-outline"
            onPress={onOpenMap}
          />
        </View>
      </View>
      {errors.lat?.message !== undefined && <Notice tone="error" message={errors.lat.message} />}
      {!isAddressComplete(roadAddress) && (
        <Notice tone="warning" message={t('addresses.details.missingNumber')} />
      )}
      {ENGLISH_NAME_PATTERN.test(roadAddress) && (
        <Notice tone="warning" message={t('addresses.details.englishName')} />
      )}
      <FormTextField
        control={control}
        name="unitDetail"
        label={t('addresses.details.unitDetail')}
        placeholder={t('addresses.details.unitDetailPlaceholder')}
        hint={t('addresses.details.unitDetailHint')}
        autoComplete="address-line2"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('label')}
      />
      <View className="gap-1">
        <FormTextField
          control={control}
          name="label"
          label={t('addresses.details.label')}
          maxCharacters={MAX_ADDRESS_LABEL_LENGTH}
        />
        <ChipGroup
          label={t('addresses.details.labelSuggestions')}
          options={labelTexts.map((text) => ({ value: text, label: text }))}
          value={label}
          onChange={(text) =>
            form.setValue('label', text, { shouldDirty: true, shouldValidate: true })
          }
        />
      </View>
      <Notice tone="neutral" icon="shield-lock-outline" message={t('addresses.details.privacy')} />
    </Screen>
  );
}
