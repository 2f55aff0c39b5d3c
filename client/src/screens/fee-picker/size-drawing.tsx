import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/theme-context';

const CABINET =
  'M30 24h50v52H30zM30 24l14-12h50L80 24zM80 24l14-12v52L80 76zM55 24v52M50 46v8M60 46v8';
const SIDEBOARD = 'M14 30h84v36H14zM42 30v36M70 30v36M20 66v6M92 66v6';

/** `item` is the outline of an object, and `mark` shows what to measure or count on it. */
const DRAWINGS = {
  width: { item: CABINET, mark: 'M30 87h50M35 82l-5 5 5 5M75 82l5 5-5 5' },
  height: { item: CABINET, mark: 'M18 24v52M13 29l5-5 5 5M13 71l5 5 5-5' },
  depth: { item: CABINET, mark: 'M88 84l17-15M89 77l-1 7h7M98 69h7l-1 7' },
  length: { item: SIDEBOARD, mark: 'M14 84h84M19 79l-5 5 5 5M93 79l5 5-5 5' },
  shortSide: { item: SIDEBOARD, mark: 'M110 30v36M105 35l5-5 5 5M105 61l5 5 5-5' },
  thickness: {
    item: 'M22 46h70v20H22zM22 46l18-18h70L92 46zM92 46l18-18v20L92 66z',
    mark: 'M11 46v20M7 50l4-4 4 4M7 62l4 4 4-4',
  },
  diameter: {
    item: 'M26 28l8 50c4 12 48 12 52 0l8-50zM26 28a34 14 0 0 1 68 0a34 14 0 0 1-68 0',
    mark: 'M31 28h58M36 23l-5 5 5 5M84 23l5 5-5 5',
  },
  diagonal: {
    item: 'M14 16h92v56H14zM60 72v10M42 82h36',
    mark: 'M22 65l76-42M25 57l-3 8 9 1M89 22l9 1-3 8',
  },
  area: {
    item: 'M28 14h76v58H28z',
    mark: 'M28 84h76M33 79l-5 5 5 5M99 79l5 5-5 5M16 14v58M11 19l5-5 5 5M11 67l5 5 5-5',
  },
  capacity: {
    item: 'M34 8h48v80H34zM34 36h48M41 20v9M41 44v12',
    mark: 'M54 48h20v24H54zM60 56h8M60 64h8',
  },
  weight: {
    item: 'M38 12h44v42H38zM60 12v14M26 54h68l6 32H20z',
    mark: 'M46 79a14 14 0 0 1 28 0M60 79l6-9',
  },
  seats: {
    item: 'M18 36h84v40H18zM46 36v40M74 36v40M18 62h84M8 52h10v24H8zM102 52h10v24h-10zM18 76v7M102 76v7',
    mark: 'M32 14a6 6 0 1 0 .1 0M60 14a6 6 0 1 0 .1 0M88 14a6 6 0 1 0 .1 0',
  },
  tiers: {
    item: 'M26 12h58v72H26zM26 36h58M26 60h58M49 24h12M49 48h12M49 72h12',
    mark: 'M92 15h6v18h-6M92 39h6v18h-6M92 63h6v18h-6',
  },
  burners: {
    item: 'M14 22h92v54H14zM14 64h92M36 70h6M78 70h6',
    mark: 'M39 32a11 11 0 1 0 .1 0M81 32a11 11 0 1 0 .1 0',
  },
  sections: {
    item: 'M12 10h30v64H12zM45 10h30v64H45zM78 10h30v64H78zM27 10v64M60 10v64M93 10v64',
    mark: 'M14 82v5h26v-5M47 82v5h26v-5M80 82v5h26v-5',
  },
  singlePedestal: {
    item: 'M10 24h100v8H10zM18 32v46M76 32h28v46H76z',
    mark: 'M85 42h10M85 55h10M85 68h10',
  },
  doublePedestal: {
    item: 'M10 24h100v8H10zM16 32h28v46H16zM76 32h28v46H76z',
    mark: 'M25 42h10M25 55h10M25 68h10M85 42h10M85 55h10M85 68h10',
  },
};
export type DrawingName = keyof typeof DRAWINGS;

export function SizeDrawing({ name }: { name: DrawingName }): ReactNode {
  const { colors } = useTheme();
  const { item, mark } = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg
        width={105}
        height={84}
        viewBox="0 0 120 96"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={item} fill={colors['primary-tint']} stroke={colors.primary} strokeWidth={2} />
        <Path d={mark} fill="none" stroke={colors.warning} strokeWidth={3} />
      </Svg>
    </View>
  );
}
