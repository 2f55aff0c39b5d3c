import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  type ChoiceProps,
  Icon,
  type IconName,
  ListRow,
  PressableArea,
  Sheet,
  Text,
} from '../../components/ui';

interface PreferenceRowProps<Value> extends ChoiceProps<Value> {
  title: string;
  icon: IconName;
}

export function PreferenceRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: PreferenceRowProps<Value>): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectValue(newValue: Value): void {
    setIsSheetVisible(false);
    onChange(newValue);
  }

  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <View accessibilityRole="radiogroup">
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <PressableArea
                key={option.value}
                accessibilityRole="radio"
                accessibilityLabel={option.label}
                aria-checked={isSelected}
                onPress={() => selectValue(option.value)}
                className="min-h-14 flex-row items-center justify-between"
              >
                <Text
                  weight={isSelected ? 'bold' : 'regular'}
                  color={isSelected ? 'primary' : 'foreground'}
                  className="shrink"
                >
                  {option.label}
                </Text>
                {isSelected && <Icon name="check" color="primary" />}
              </PressableArea>
            );
          })}
        </View>
      </Sheet>
    </>
  );
}
