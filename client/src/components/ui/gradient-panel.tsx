import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../context/theme-context';

// White text has a contrast of 4.5:1 only from the middle colour on, so the first one ends early.
const COLOR_LOCATIONS = [0, 0.18, 1] as const;

const PALETTES = {
  header: ['gradient-start', 'gradient-middle', 'gradient-end'],
  action: ['action-start', 'action-start', 'action-end'],
  accent: ['accent-start', 'accent-start', 'accent-end'],
} as const;

interface GradientPanelProps extends ViewProps {
  palette?: keyof typeof PALETTES;
}

/** Text on it takes the colour `on-gradient`. */
export function GradientPanel({
  palette = 'header',
  children,
  className,
  ...props
}: GradientPanelProps): ReactNode {
  const { colors } = useTheme();
  const [startToken, middleToken, endToken] = PALETTES[palette];
  return (
    <View className={clsx('overflow-hidden', className)} {...props}>
      <LinearGradient
        colors={[colors[startToken], colors[middleToken], colors[endToken]]}
        locations={COLOR_LOCATIONS}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -right-16 -top-20 h-56 w-56 rounded-full bg-on-gradient opacity-5" />
      <View className="absolute -bottom-16 -left-12 h-40 w-40 rounded-full bg-on-gradient opacity-5" />
      {children}
    </View>
  );
}
