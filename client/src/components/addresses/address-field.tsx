import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddressChoice } from '../../hooks/use-address-choice';
import { useAddress, useAddresses } from '../../hooks/use-addresses';
import { Field, type FormFieldProps, IconCircle, PressableArea, Skeleton, Text } from '../ui';
import { AddressSheet } from './address-sheet';
import { AddressSummary } from './address-summary';

interface AddressFieldProps<Input extends FieldValues, Output> extends FormFieldProps<
  Input,
  Output
> {
  label: string;
  hint?: string;
}

export function AddressField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: AddressFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { data: addresses, isPending } = useAddresses();
  const address = useAddress(field.value);
  const addAddress = useAddressChoice(field.value ?? '', field.onChange);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAddressBookEmpty = addresses?.length === 0;
  const prompt = isAddressBookEmpty ? t('addresses.add') : t('addresses.choose');
  const error = fieldState.error && (address ? fieldState.error.message : t('addresses.addPrompt'));

  return (
    <Field label={label} hint={hint} error={error}>
      {isPending ? (
        <Skeleton className="h-20" />
      ) : (
        <PressableArea
          accessibilityLabel={address ? label : prompt}
          accessibilityValue={
            address && { text: `${address.label}, ${formatFullAddress(address)}` }
          }
          onPress={isAddressBookEmpty ? addAddress : () => setIsSheetVisible(true)}
          className={clsx(
            'flex-row items-center gap-3 rounded-card border bg-surface p-3.5',
            error ? 'border-error' : 'border-border-strong',
          )}
        >
          {address ? (
            <AddressSummary address={address} />
          ) : (
            <IconCircle icon="map-marker-plus-outline" />
          )}
          <Text variant="label" color="primary" className="shrink">
            {address ? t('addresses.change') : prompt}
          </Text>
        </PressableArea>
      )}
      <AddressSheet
        isVisible={isSheetVisible}
        addressId={address?.id}
        onSelect={field.onChange}
        onAdd={addAddress}
        onClose={() => setIsSheetVisible(false)}
      />
    </Field>
  );
}
