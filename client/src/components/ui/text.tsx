import type { ColorToken } from '@holgabun/contracts/design-tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../context/theme-context';

const WEIGHT_CLASSES = { regular: 'font-normal', semibold: 'font-semibold', bold: 'font-bold' };

const VARIANTS = {
  display: { sizeClass: 'text-display', weight: 'bold', maxScale: 1.5 },
  title: { sizeClass: 'text-title', weight: 'bold', maxScale: 1.7 },
  heading: { sizeClass: 'text-heading', weight: 'bold', maxScale: 2 },
  body: { sizeClass: 'text-body', weight: 'regular', maxScale: 2 },
  label: { sizeClass: 'text-label', weight: 'semibold', maxScale: 2 },
  caption: { sizeClass: 'text-caption', weight: 'regular', maxScale: 2 },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  weight?: keyof typeof WEIGHT_CLASSES;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  weight,
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { sizeClass, weight: defaultWeight, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      lineBreakStrategyIOS="hangul-word"
      className={clsx('font-sans', sizeClass, WEIGHT_CLASSES[weight ?? defaultWeight], className)}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
