import type { CarryOutDetail } from '@holgabun/contracts/carry-out/carry-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, RowIcon, Text } from '../../../components/ui';
import { getStatusStyle } from '../../../components/ui/status-styles';
import { useOpenPrefilledForm } from '../../../hooks/use-open-prefilled-form';
import { formatMoney } from '../../../localization/formatters';

function getOutcome({
  status,
  refundKrw,
  history,
}: CarryOutDetail): 'expired' | 'cancelled' | 'refunding' | 'refunded' {
  if (refundKrw === 0) {
    return status === 'expired' ? 'expired' : 'cancelled';
  }
  return history.some((change) => change.status === 'refunded') ? 'refunded' : 'refunding';
}

export function ClosedRequestNotice({ request }: { request: CarryOutDetail }): ReactNode {
  const { t } = useTranslation();
  const openForm = useOpenPrefilledForm();
  const { status, items: itemName, photos, addressId } = request;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <RowIcon {...getStatusStyle(status)} />
        <Text variant="heading" className="flex-1">
          {t(
            status === 'expired'
              ? 'carryOut.closed.expiredTitle'
              : 'carryOut.closed.cancelledTitle',
          )}
        </Text>
      </View>
      <Text color="muted">
        {t(`carryOut.closed.${getOutcome(request)}`, { amount: formatMoney(request.refundKrw) })}
      </Text>
      <Button
        label={t('carryOut.closed.requestAgain')}
        size="small"
        onPress={() => openForm('carry_out', { itemName, photos, addressId })}
      />
    </Card>
  );
}
