import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../context/theme-context';
import { formatDate } from '../../localization/formatters';

interface LabelDrawingProps {
  reservationNo: string;
  putOutDate: string;
}

/** A sofa with the sheet of paper that the resident writes and tapes to each item. */
export function LabelDrawing({ reservationNo, putOutDate }: LabelDrawingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={150} viewBox="0 0 280 150">
        <Ellipse cx={140} cy={141} rx={128} ry={7} fill={colors['neutral-tint']} />
        <G
          fill={colors['primary-tint']}
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="m48 126-4 14M232 126l4 14" strokeWidth={6} />
          <Rect x={38} y={14} width={204} height={92} rx={20} />
          <Rect x={44} y={96} width={192} height={30} rx={8} />
          <Path d="M140 96v30" />
          <Rect x={20} y={62} width={34} height={64} rx={15} />
          <Rect x={226} y={62} width={34} height={64} rx={15} />
        </G>
        <G transform="rotate(-3 140 60)">
          <Rect
            x={64}
            y={28}
            width={152}
            height={76}
            rx={4}
            fill={colors.surface}
            stroke={colors['border-strong']}
          />
          <Rect
            x={118}
            y={21}
            width={44}
            height={13}
            rx={2}
            fill={colors['warning-tint']}
            stroke={colors.warning}
            strokeWidth={0.5}
          />
          <G fontFamily="Inter" textAnchor="middle" fontSize={11} fill={colors.muted}>
            <SvgText x={140} y={51}>
              {t('orders.confirmation.paperTitle')}
            </SvgText>
            <SvgText x={140} y={73} fontSize={15} fontWeight="700" fill={colors.foreground}>
              {formatReservationNo(reservationNo)}
            </SvgText>
            <SvgText x={140} y={92}>
              {formatDate(putOutDate)}
            </SvgText>
          </G>
        </G>
      </Svg>
    </View>
  );
}
