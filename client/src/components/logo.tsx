import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOGO_PATHS, LOGO_VIEW_BOX } from '../config/logo-shapes';
import { useTheme } from '../context/theme-context';

/** For a gradient background. */
export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={LOGO_VIEW_BOX}>
        {LOGO_PATHS.map((path) => (
          <Path key={path} d={path} fill={colors['on-gradient']} fillRule="evenodd" />
        ))}
      </Svg>
    </View>
  );
}
