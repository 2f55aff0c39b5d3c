import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../context/theme-context';

// White text has a contrast of 4.5:1 only from the middle colour on, so the first one ends early.
const COLOR_LOCATIONS = [0, 0.18, 1] as const;

/** Text on it takes the colour `on-gradient`. */
export function GradientPanel({ children, className, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View className={clsx('overflow-hidden', className)} {...props}>
      <LinearGradient
        colors={[colors['gradient-start'], colors['gradient-middle'], colors['gradient-end']]}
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
