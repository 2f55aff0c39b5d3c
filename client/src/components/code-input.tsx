import { OTP_LENGTH } from '@holgabun/contracts/identity/auth';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { Text } from './ui';

interface CodeInputProps {
  /** For screen readers only. */
  label: string;
  value: string;
  onChange: (code: string) => void;
  hasError?: boolean;
}

/** Six boxes under one transparent field, so that pasting and SMS autofill work. */
export function CodeInput({ label, value, onChange, hasError }: CodeInputProps): ReactNode {
  const activeIndex = Math.min(value.length, OTP_LENGTH - 1);

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: OTP_LENGTH }, (_, index) => {
          const isActive = index === activeIndex;
          const validBorderClass = isActive ? 'border-primary' : 'border-border-strong';
          return (
            <View
              key={index}
              className={clsx(
                'h-16 flex-1 items-center justify-center rounded-xl bg-surface',
                isActive ? 'border-2' : 'border',
                hasError ? 'border-error' : validBorderClass,
              )}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          );
        })}
      </View>
      <TextInput
        accessibilityLabel={label}
        value={value}
        onChangeText={(text) =>
          onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, OTP_LENGTH))
        }
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        // iOS sends no touches to a view whose opacity is 0.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
