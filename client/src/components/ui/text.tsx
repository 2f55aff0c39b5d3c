import type { ColorToken } from '@holgabun/contracts/common/design-tokens';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import {
  PixelRatio,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme } from '../../context/theme-context';

const WEIGHT_CLASSES = { regular: 'font-normal', semibold: 'font-semibold', bold: 'font-bold' };

const VARIANTS = {
  display: { fontSize: 28, lineHeight: 38, weight: 'bold', maxScale: 1.5 },
  title: { fontSize: 22, lineHeight: 30, weight: 'bold', maxScale: 1.7 },
  heading: { fontSize: 17, lineHeight: 24, weight: 'bold', maxScale: 2 },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular', maxScale: 2 },
  label: { fontSize: 15, lineHeight: 21, weight: 'semibold', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 19, weight: 'regular', maxScale: 2 },
} as const;

// Android scales `lineHeight` without `maxFontSizeMultiplier`, and from Android 14 by less than
// `fontSize`, which clips large text. So outside iOS this component scales both by one factor.
const HAS_NATIVE_SCALING = Platform.OS === 'ios';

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
  allowFontScaling = true,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { fontSize, lineHeight, ...defaults } = VARIANTS[variant];
  const maxScale = maxFontSizeMultiplier ?? defaults.maxScale;
  const scale =
    allowFontScaling && !HAS_NATIVE_SCALING ? Math.min(PixelRatio.getFontScale(), maxScale) : 1;
  const sizeStyle = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <NativeText
      allowFontScaling={allowFontScaling && HAS_NATIVE_SCALING}
      maxFontSizeMultiplier={maxScale}
      lineBreakStrategyIOS="hangul-word"
      className={clsx('font-sans', WEIGHT_CLASSES[weight ?? defaults.weight], className)}
      style={[{ color: colors[color] }, sizeStyle, style]}
      {...props}
    />
  );
}
