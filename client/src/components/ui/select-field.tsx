import { Picker } from '@react-native-picker/picker';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useTheme } from '../../context/theme-context';
import { Button } from './button';
import { type ChoiceProps, Field, type FieldProps } from './field';
import { Icon } from './icon';
import { PressableArea } from './pressable-area';
import { Sheet } from './sheet';
import { Text } from './text';

interface SelectFieldProps<Value> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
}

function NativePicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  placeholder,
}: SelectFieldProps<Value>): ReactNode {
  const { colors } = useTheme();
  const hasSelection = options.some((option) => option.value === value);
  // Android's dialog would take its colours from the native theme and not from the app's.
  const itemStyle = { color: colors.foreground, backgroundColor: colors.surface };

  function selectValue(selectedValue: string): void {
    const option = options.find((candidate) => String(candidate.value) === selectedValue);
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={hasSelection ? String(value) : ''}
      onValueChange={selectValue}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.foreground }}
      style={{
        minHeight: 54,
        color: hasSelection ? colors.foreground : colors.placeholder,
        backgroundColor: colors.surface,
      }}
    >
      <Picker.Item label={placeholder} value="" enabled={false} style={itemStyle} />
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={String(option.value)}
          style={itemStyle}
        />
      ))}
    </Picker>
  );
}

/** The iOS picker is a tall wheel, so it opens in a sheet. */
function WheelPickerButton<Value extends string | number>(
  props: SelectFieldProps<Value>,
): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  const text = selectedOption?.label ?? props.placeholder;

  return (
    <>
      <PressableArea
        accessibilityLabel={props.label}
        accessibilityValue={{ text }}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-[54px] flex-row items-center gap-2 px-2"
      >
        <Text color={selectedOption ? 'foreground' : 'placeholder'} className="flex-1">
          {text}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </PressableArea>
      <Sheet
        isVisible={isSheetVisible}
        title={props.label}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsSheetVisible(false)} />}
      >
        <NativePicker {...props} />
      </Sheet>
    </>
  );
}

export function SelectField<Value extends string | number>(
  props: SelectFieldProps<Value>,
): ReactNode {
  const { t } = useTranslation();
  const { label, error, hint, placeholder = t('common.input.choose') } = props;
  const Control = Platform.OS === 'ios' ? WheelPickerButton : NativePicker;

  return (
    <Field label={label} error={error} hint={hint}>
      <View
        className={clsx(
          'overflow-hidden rounded-card border bg-surface px-2',
          error ? 'border-error' : 'border-border-strong',
        )}
      >
        <Control {...props} placeholder={placeholder} />
      </View>
    </Field>
  );
}
