import type { ColorToken } from '@holgabun/contracts/common/design-tokens';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { PressableArea } from './pressable-area';
import { Text } from './text';

export interface Action {
  label: string;
  onPress: () => unknown;
}

/** The negative margin keeps the 48 dp touch target from adding height to its row. */
export function TextLink({
  label,
  onPress,
  color = 'primary',
}: Action & { color?: ColorToken }): ReactNode {
  return (
    <PressableArea
      accessibilityLabel={label}
      onPress={onPress}
      className="-my-3 min-h-touch shrink flex-row items-center py-3"
    >
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
      <Icon name="chevron-right" size={18} color={color} />
    </PressableArea>
  );
}
