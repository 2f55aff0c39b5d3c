import { MAX_PUT_OUT_LOCATION_LENGTH } from '@holgabun/contracts/orders/order-rules';
import { PUT_OUT_LOCATION_PRESETS } from '@holgabun/contracts/orders/orders';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChipGroup,
  Field,
  type FormFieldProps,
  type Option,
  TextField,
} from '../../../components/ui';

const CUSTOM_LOCATION = 'custom';
const PRESET_LOCATIONS: string[] = Object.values(PUT_OUT_LOCATION_PRESETS);

export function LocationField<Input extends FieldValues, Output>({
  control,
  name,
}: FormFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  // State of its own, because typed text can pass through a preset: 집 앞, then 집 앞 골목.
  const [isCustom, setIsCustom] = useState(!PRESET_LOCATIONS.includes(field.value));
  const label = t('orders.putOutLocation');
  const options: Option<string>[] = [
    {
      value: PUT_OUT_LOCATION_PRESETS.frontDoor,
      label: t('orders.locations.frontDoor'),
      icon: 'home-outline',
    },
    {
      value: PUT_OUT_LOCATION_PRESETS.recyclingArea,
      label: t('orders.locations.recyclingArea'),
      icon: 'recycle',
    },
    { value: CUSTOM_LOCATION, label: t('orders.locations.custom'), icon: 'pencil-outline' },
  ];

  function selectOption(value: string): void {
    if (value === CUSTOM_LOCATION && isCustom) {
      return;
    }
    setIsCustom(value === CUSTOM_LOCATION);
    field.onChange(value === CUSTOM_LOCATION ? '' : value);
  }

  return (
    <>
      <Field label={label} hint={t('orders.form.locationHint')}>
        <ChipGroup
          label={label}
          options={options}
          value={isCustom ? CUSTOM_LOCATION : field.value}
          onChange={selectOption}
        />
      </Field>
      {isCustom && (
        <TextField
          ref={field.ref}
          label={t('orders.form.customLocation')}
          placeholder={t('orders.form.customLocationPlaceholder')}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
          maxCharacters={MAX_PUT_OUT_LOCATION_LENGTH}
          returnKeyType="done"
        />
      )}
    </>
  );
}
