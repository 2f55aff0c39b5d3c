import { getCertificatePdfPath } from '@holgabun/contracts/collections/certificates';
import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import type { Order } from '@holgabun/contracts/orders/orders';
import { openURL } from 'expo-linking';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CopyShareButtons } from '../../components/copy-share-buttons';
import { Button, Card, GradientPanel, Text } from '../../components/ui';
import { resolveApiUrl } from '../../config/api-url';
import { formatDate } from '../../localization/formatters';
import { formatOrderTitle, formatPutOutLocation } from './order-text';

// The screen's gutters and the card's padding.
const HORIZONTAL_INSETS = 66;
// The width of four capitals, eight digits and two spaces.
const NUMBER_WIDTH_EM = 9.1;
const MAX_FONT_SIZE = 64;

interface ReservationCardProps extends PropsWithChildren {
  order: Order;
  reservationNo: string;
}

/** The number that replaces the sticker. `children` go between it and its actions. */
export function ReservationCard({
  order,
  reservationNo,
  children,
}: ReservationCardProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    Math.floor((width - HORIZONTAL_INSETS) / NUMBER_WIDTH_EM),
  );

  const certificateUrl = resolveApiUrl(getCertificatePdfPath(reservationNo));
  const sharedText = t('orders.shareText', {
    reservationNo: formatReservationNo(reservationNo),
    items: formatOrderTitle(order.items),
    date: formatDate(order.putOutDate),
    location: formatPutOutLocation(order.putOutLocation),
    certificateUrl,
  });

  return (
    <Card isPadded={false}>
      <GradientPanel className="gap-1 px-3 py-5">
        <Text variant="label" color="on-gradient" className="text-center">
          {t('orders.reservationNo')}
        </Text>
        <Text
          variant="display"
          color="on-gradient"
          accessibilityLabel={[...reservationNo].join(' ')}
          adjustsFontSizeToFit
          allowFontScaling={false}
          numberOfLines={1}
          className="text-center"
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {formatReservationNo(reservationNo)}
        </Text>
      </GradientPanel>
      <View className="gap-4 p-4">
        {children}
        <CopyShareButtons copiedText={reservationNo} sharedText={sharedText} />
        <Button
          label={t('orders.openCertificate')}
          icon="printer-outline"
          variant="outline"
          size="small"
          requiresNetwork
          onPress={() => openURL(certificateUrl)}
        />
      </View>
    </Card>
  );
}
