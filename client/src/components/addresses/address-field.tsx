import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { isAddressComplete } from '@holgabun/contracts/addresses/street-address';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MISSING_ADDRESS_ID,
  RECORD_ADDRESS_ID,
  useAddressChoice,
} from '../../hooks/use-address-choice';
import { useAddress, useAddresses } from '../../hooks/use-addresses';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { Field, type FormFieldProps, Icon, PressableArea, RowIcon, Skeleton, Text } from '../ui';
import { AddressSheet } from './address-sheet';
import { AddressSummary } from './address-summary';
import { IncompleteAddressNotice } from './incomplete-address-notice';

interface AddressFieldProps<Input extends FieldValues, Output> extends FormFieldProps<
  Input,
  Output
> {
  label: string;
  hint?: string;
  /** The address that an edited record was saved with. It shows for `RECORD_ADDRESS_ID`. */
  recordAddress?: string;
  /** Nobody visits the address, so it needs no building or lot number. */
  isForBrowsing?: boolean;
}

export function AddressField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  recordAddress,
  isForBrowsing = false,
}: AddressFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { data: addresses, isPending } = useAddresses();
  const address = useAddress(field.value);
  const addAddress = useAddressChoice(field.value ?? '', field.onChange);
  const isLargeText = useIsLargeText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAddressBookEmpty = addresses?.length === 0;
  const prompt = isAddressBookEmpty ? t('addresses.add') : t('addresses.choose');
  const keptAddress = field.value === RECORD_ADDRESS_ID ? recordAddress : undefined;
  const addressText = address ? `${address.label}, ${formatFullAddress(address)}` : keptAddress;
  const isIncomplete = address && !isForBrowsing && !isAddressComplete(address.roadAddress);
  // The address is completed on another screen, which does not validate this field again.
  const isErrorOutdated = fieldState.error?.type === 'ADDRESS_INCOMPLETE' && !isIncomplete;
  const fieldError = isErrorOutdated ? undefined : fieldState.error;
  const validationError = fieldError && (address ? fieldError.message : t('addresses.addPrompt'));
  const error = field.value === MISSING_ADDRESS_ID ? t('common.missingAddress') : validationError;

  return (
    <View className="gap-2">
      <Field label={label} hint={hint} error={error}>
        {isPending ? (
          <Skeleton className="h-20" />
        ) : (
          <PressableArea
            accessibilityLabel={addressText ? label : prompt}
            accessibilityValue={{ text: addressText }}
            onPress={isAddressBookEmpty ? addAddress : () => setIsSheetVisible(true)}
            className={clsx(
              'flex-row items-center gap-3 rounded-card border bg-surface p-3.5',
              error ? 'border-error' : 'border-border-strong',
            )}
          >
            {address && <AddressSummary address={address} />}
            {Boolean(keptAddress) && <Text className="flex-1">{keptAddress}</Text>}
            {!addressText && <RowIcon icon="map-marker-plus-outline" />}
            {addressText && isLargeText ? (
              <Icon name="chevron-down" size={24} color="primary" />
            ) : (
              <Text variant="label" color="primary" className="shrink">
                {addressText ? t('addresses.change') : prompt}
              </Text>
            )}
          </PressableArea>
        )}
      </Field>
      {isIncomplete && (
        <IncompleteAddressNotice addressId={address.id} isActionOnly={Boolean(error)} />
      )}
      <AddressSheet
        isVisible={isSheetVisible}
        addressId={address?.id}
        onSelect={field.onChange}
        onAdd={addAddress}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
