import { MAX_PUT_OUT_LOCATION_LENGTH } from '@holgabun/contracts/orders/order-rules';
import { PUT_OUT_LOCATION_PRESETS } from '@holgabun/contracts/orders/orders';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PutOutDateField } from '../../../components/districts/put-out-date-field';
import { PhotoField } from '../../../components/photos/photo-field';
import {
  Card,
  ChipGroup,
  Field,
  type Option,
  Section,
  StepHeading,
  TextField,
} from '../../../components/ui';
import { formatLocalItemLabel } from '../order-text';
import type { Cart } from './cart';
import { UnavailableLinesNotice } from './cart-notices';
import type { OrderForm } from './order-draft';

const CUSTOM_LOCATION = 'custom';
const PRESET_LOCATIONS: string[] = Object.values(PUT_OUT_LOCATION_PRESETS);

function LocationField({ form }: { form: OrderForm }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'putOutLocation' });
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

export function PutOutStep({ form, cart }: { form: OrderForm; cart: Cart }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <UnavailableLinesNotice form={form} cart={cart} />
      <StepHeading title={t('orders.form.putOutHeading')} />
      <PutOutDateField
        control={form.control}
        name="putOutDate"
        source={{ addressId: form.getValues('addressId') }}
      />
      <LocationField form={form} />
      {/* Only then is a cart line's index also its index in the form. */}
      {cart.unavailableLines.length === 0 && (
        <Section title={t('orders.form.photos')} description={t('orders.form.photosHint')}>
          {cart.lines.map((line, index) => (
            <Card key={line.feeItemId}>
              <PhotoField
                control={form.control}
                name={`items.${index}.photos`}
                label={formatLocalItemLabel(line)}
              />
            </Card>
          ))}
        </Section>
      )}
    </>
  );
}
