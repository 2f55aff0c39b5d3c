import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '../../components/ui';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('profile.sections.privacy')}>
      <ListGroup>
        <ListRow
          icon="file-document-outline"
          tone="neutral"
          title={t('legal.terms.title')}
          onPress={() => router.push('/legal/terms')}
        />
        <ListRow
          icon="shield-lock-outline"
          tone="neutral"
          title={t('legal.privacy.title')}
          onPress={() => router.push('/legal/privacy')}
        />
        <ListRow
          icon="shield-account-outline"
          tone="neutral"
          title={t('profile.privacySettings')}
          onPress={() => router.push('/settings/privacy')}
        />
        <ListRow
          icon="account-remove-outline"
          tone="neutral"
          title={t('profile.deleteAccount')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListGroup>
    </Section>
  );
}
