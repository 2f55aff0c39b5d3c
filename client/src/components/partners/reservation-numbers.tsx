import { formatReservationNo } from '@holgabun/contracts/orders/reservation-number';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Text } from '../ui';

/** The sticker numbers that a partner writes on the items of a carry-out. */
export function ReservationNumbers({ reservationNos }: { reservationNos: string[] }): ReactNode {
  const { t } = useTranslation();
  if (reservationNos.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="sticker-alert-outline"
        message={t('partners.today.noReservationNo')}
      />
    );
  }
  return (
    <View accessible className="gap-1 rounded-card bg-primary-tint p-3.5">
      <Text variant="caption" color="on-primary-tint">
        {t('partners.today.reservationNo')}
      </Text>
      {reservationNos.map((reservationNo) => (
        <Text key={reservationNo} variant="title" color="on-primary-tint">
          {formatReservationNo(reservationNo)}
        </Text>
      ))}
    </View>
  );
}
