import { countCharacters, MAX_SEARCH_QUERY_LENGTH } from '@holgabun/contracts/common/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '../../context/theme-context';
import { IconButton } from './button';
import { FieldErrorText } from './field';
import { Icon } from './icon';

interface SearchFieldProps extends Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  /** Read by screen readers, and shown as the placeholder unless one is given. */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, onChange, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTooLong = countCharacters(inputProps.value.trim()) > MAX_SEARCH_QUERY_LENGTH;
  return (
    <View className="gap-2">
      <View className="flex-row items-center rounded-card border border-border-strong bg-surface pl-3.5">
        <Icon name="magnify" color="muted" />
        <TextInput
          accessibilityLabel={label}
          placeholder={label}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          {...inputProps}
          onChangeText={onChange}
          className="min-h-[52px] flex-1 px-2.5 font-sans text-input text-foreground"
        />
        {inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            color="border-strong"
            accessibilityLabel={t('common.input.clearSearch')}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {isTooLong && (
        <FieldErrorText error={t('common.errors.TOO_LONG', { limit: MAX_SEARCH_QUERY_LENGTH })} />
      )}
    </View>
  );
}
