import type { ExtraCharge } from '@holgabun/contracts/carry-out/booking-changes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoStrip } from '../../../components/photos/photo-strip';
import { Badge, Card, Text } from '../../../components/ui';
import { getStatusStyle } from '../../../components/ui/status-styles';
import { formatMoney } from '../../../localization/formatters';

export function ExtraChargeCard({
  charge,
  children,
}: {
  charge: ExtraCharge;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { status, amountKrw, reason, photos } = charge;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" accessibilityRole="header" className="shrink">
          {t('carryOut.extraCharge.heading', { amount: formatMoney(amountKrw) })}
        </Text>
        <Badge
          label={t(`carryOut.extraCharge.statuses.${status}`)}
          tone={getStatusStyle(status).tone}
        />
      </View>
      {Boolean(reason) && <Text>{reason}</Text>}
      <PhotoStrip photos={photos} />
      {children}
    </Card>
  );
}

export function ClosedExtraCharges({ charges }: { charges: ExtraCharge[] }): ReactNode {
  return charges
    .filter((charge) => charge.status !== 'pending')
    .map((charge) => <ExtraChargeCard key={charge.id} charge={charge} />);
}
