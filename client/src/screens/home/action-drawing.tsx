import { LIGHT_COLORS } from '@holgabun/contracts/common/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

// The cards are dark in both themes, so the drawings keep one palette.
const FILL_COLOR = LIGHT_COLORS['on-gradient'];
const OUTLINE_COLOR = LIGHT_COLORS['gradient-end'];
const ACCENT_COLOR = LIGHT_COLORS.highlight;

const DRAWINGS = {
  sofa: (
    <>
      <Rect x={14} y={14} width={68} height={32} rx={10} opacity={0.7} />
      <Path d="M4 36a8 8 0 0 1 16 0v6h56v-6a8 8 0 0 1 16 0v16a6 6 0 0 1-6 6H10a6 6 0 0 1-6-6zM14 57h6l-1 7h-4zM76 57h6l-1 7h-4z" />
      <G transform="rotate(10 63 18)">
        <Rect x={49} y={6} width={28} height={22} rx={4} fill={ACCENT_COLOR} />
        <Path
          d="m57 17 4 4 8-8"
          fill="none"
          stroke={OUTLINE_COLOR}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </>
  ),
  truck: (
    <>
      <Rect x={10} y={2} width={23} height={36} rx={4} opacity={0.7} />
      <Path d="M10 15h23M15 7v4M15 20v7" stroke={OUTLINE_COLOR} strokeWidth={1.5} />
      <Rect x={36} y={19} width={20} height={19} rx={2} fill={ACCENT_COLOR} />
      <Path
        fillRule="evenodd"
        d="M4 36h56V20a4 4 0 0 1 4-4h14l14 18v17a4 4 0 0 1-4 4H8a4 4 0 0 1-4-4zM66 22v12h19l-10-12z"
      />
      <Circle cx={23} cy={55} r={6.5} fill={OUTLINE_COLOR} stroke={FILL_COLOR} strokeWidth={4} />
      <Circle cx={74} cy={55} r={6.5} fill={OUTLINE_COLOR} stroke={FILL_COLOR} strokeWidth={4} />
    </>
  ),
  checklist: (
    <>
      <Rect x={2} y={36} width={38} height={28} rx={4} fill={ACCENT_COLOR} />
      <Rect x={9} y={13} width={27} height={21} rx={4} opacity={0.7} />
      <Path d="M21 36v9M22.5 13v7" stroke={OUTLINE_COLOR} strokeWidth={5} opacity={0.5} />
      <Rect x={45} y={5} width={47} height={59} rx={7} />
      <Rect x={58} y={0} width={21} height={10} rx={4} fill={ACCENT_COLOR} />
      <Path
        d="m53 22 3 3 6-6M68 22h16m-31 14 3 3 6-6M68 36h16m-31 14 3 3 6-6M68 50h10"
        fill="none"
        stroke={OUTLINE_COLOR}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  ),
  gift: (
    <>
      <Rect x={38} y={30} width={48} height={34} rx={5} opacity={0.7} />
      <Rect x={33} y={19} width={58} height={14} rx={4} />
      <Rect x={57} y={19} width={10} height={45} fill={ACCENT_COLOR} />
      <Path
        d="M62 18C58 2 44 2 46 11c1 5 9 7 16 7s15-2 16-7c2-9-12-9-16 7z"
        fill="none"
        stroke={ACCENT_COLOR}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </>
  ),
};

export function ActionDrawing({ name }: { name: keyof typeof DRAWINGS }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={87} height={58} viewBox="0 0 96 64">
        <G fill={FILL_COLOR}>{DRAWINGS[name]}</G>
      </Svg>
    </View>
  );
}
