import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/ui';

export function TodayLink(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        icon="map-marker-path"
        title={t('partners.today.title')}
        subtitle={t('partners.today.description')}
        onPress={() => router.push('/partner/today')}
      />
    </ListGroup>
  );
}
