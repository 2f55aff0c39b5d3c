import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ColorToken } from '@holgabun/contracts/common/design-tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme-context';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { type Tone, TONE_STYLES } from './tones';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: screen readers skip it. */
export function Icon({ name, size = 22, color = 'foreground' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

const CIRCLE_SIZES = {
  small: { sizeClass: 'h-9 w-9', iconSize: 19 },
  medium: { sizeClass: 'h-12 w-12', iconSize: 24 },
  large: { sizeClass: 'h-20 w-20', iconSize: 40 },
};

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof CIRCLE_SIZES;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = 'medium',
}: IconCircleProps): ReactNode {
  const { sizeClass, iconSize } = CIRCLE_SIZES[size];
  const { fillClass, color } = TONE_STYLES[tone];
  return (
    <View className={clsx('items-center justify-center rounded-full', sizeClass, fillClass)}>
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  );
}

/** The icon at the start of a row. With large text it leaves its width to the text. */
export function RowIcon(props: IconCircleProps): ReactNode {
  return useIsLargeText() ? null : <IconCircle {...props} />;
}
