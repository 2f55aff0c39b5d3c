import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components/ui';
import { useSettlements } from '../../hooks/use-settlements';

/** Renders nothing for a partner who has no batch. */
export function SettlementsLink(): ReactNode {
  const { t } = useTranslation();
  const { data: settlements } = useSettlements();
  if (!settlements?.length) {
    return null;
  }
  return (
    <Card isPadded={false}>
      <ListRow
        icon="bank-transfer"
        title={t('settlements.listTitle')}
        subtitle={t('settlements.linkDescription')}
        onPress={() => router.push('/partner/settlements')}
      />
    </Card>
  );
}
