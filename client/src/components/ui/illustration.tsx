import type { ColorPalette } from '@holgabun/contracts/common/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/theme-context';

export type IllustrationName =
  'box' | 'search' | 'chat' | 'truck' | 'location' | 'offline' | 'warning';

const DRAWINGS: Record<IllustrationName, (colors: ColorPalette) => ReactNode> = {
  box: (colors) => (
    <>
      <Path d="M48 60h64v40a6 6 0 0 1-6 6H54a6 6 0 0 1-6-6z" />
      <Path d="M48 60 36 76h34l10-16zM112 60l12 16H90L80 60z" fill={colors['primary-tint']} />
      <Path d="M80 46V32M64 48l-6-10M96 48l6-10M58 95h14" />
    </>
  ),
  search: (colors) => (
    <>
      <Rect x={46} y={28} width={56} height={72} rx={8} />
      <Path d="M58 45h32M58 57h18M58 69h10" />
      <Circle cx={98} cy={80} r={18} fill={colors['primary-tint']} />
      <Path d="m112 94 12 12" strokeWidth={6} />
    </>
  ),
  chat: (colors) => (
    <>
      <Path
        d="M80 60h36a10 10 0 0 1 10 10v16a10 10 0 0 1-10 10v12l-14-12H80a10 10 0 0 1-10-10V70a10 10 0 0 1 10-10z"
        fill={colors.primary}
      />
      <Path d="M46 32h46a10 10 0 0 1 10 10v22a10 10 0 0 1-10 10H62L48 87V74h-2a10 10 0 0 1-10-10V42a10 10 0 0 1 10-10z" />
      <Path d="M55 53h.1M69 53h.1M83 53h.1" strokeWidth={7} />
    </>
  ),
  truck: (colors) => (
    <>
      <Rect x={36} y={42} width={56} height={50} rx={6} />
      <Path d="M92 56h18l14 18v18H92z" fill={colors.primary} />
      <Path d="M98 61h10l10 14H98z" strokeWidth={0} />
      <Circle cx={56} cy={94} r={9} />
      <Circle cx={106} cy={94} r={9} />
      <Path d="M24 58h26M28 70h14" />
    </>
  ),
  location: (colors) => (
    <>
      <Path d="M48 78h64l12 28H36z" />
      <Path d="M80 94C66 78 58 66 58 52a22 22 0 0 1 44 0c0 14-8 26-22 42z" fill={colors.primary} />
      <Circle cx={80} cy={52} r={10} />
    </>
  ),
  offline: () => (
    <>
      <Path d="M56 94a19 19 0 0 1-2-38 27 27 0 0 1 52 2 18 18 0 0 1 0 36z" />
      <Path d="m71 62 18 18M89 62 71 80" strokeWidth={4} />
    </>
  ),
  warning: () => (
    <>
      <Path d="M73 34a8 8 0 0 1 14 0l31 55a8 8 0 0 1-7 12H49a8 8 0 0 1-7-12z" />
      <Path d="M80 55v19M80 87h.1" strokeWidth={6} />
    </>
  ),
};

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={160} height={132} viewBox="0 0 160 132">
        <G fill={colors['primary-tint']}>
          <Circle cx={80} cy={68} r={60} />
          <Circle cx={146} cy={30} r={7} />
          <Circle cx={12} cy={102} r={5} />
        </G>
        <G
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {DRAWINGS[name](colors)}
        </G>
      </Svg>
    </View>
  );
}
