import { countCharacters } from '@holgabun/contracts/common/fields';
import { clsx } from 'clsx';
import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '../../context/theme-context';
import { Field, type FieldProps } from './field';
import { Text } from './text';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'maxLength'> {
  ref?: Ref<TextInput>;
  value: string;
  onChange: (text: string) => void;
  /** Shows a counter. The schema enforces the limit, because `maxLength` breaks Hangul composition. */
  maxCharacters?: number;
  suffix?: string;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  const characterCount = countCharacters(text.trim());
  return (
    <Text variant="caption" color={characterCount > limit ? 'error' : 'muted'}>
      {characterCount}/{limit}
    </Text>
  );
}

export function TextField({
  label,
  error,
  hint,
  onChange,
  maxCharacters,
  suffix,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasNextField = inputProps.returnKeyType === 'next';
  const validBorderClass = isFocused ? 'border-primary' : 'border-border-strong';

  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      labelAccessory={
        maxCharacters !== undefined && (
          <CharacterCounter text={inputProps.value} limit={maxCharacters} />
        )
      }
    >
      <View
        className={clsx(
          'flex-row items-center rounded-card bg-surface',
          isFocused ? 'border-2' : 'border p-px',
          error ? 'border-error' : validBorderClass,
        )}
      >
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          submitBehavior={hasNextField ? 'submit' : undefined}
          // iOS adds this button above a number pad, with an English label by default.
          inputAccessoryViewButtonLabel={hasNextField ? t('common.next') : t('common.done')}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          className={clsx(
            'flex-1 px-3.5 py-3 font-sans text-input text-foreground',
            inputProps.multiline ? 'min-h-28' : 'min-h-[52px]',
          )}
        />
        {Boolean(suffix) && (
          <Text color="muted" className="pr-4">
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
}
