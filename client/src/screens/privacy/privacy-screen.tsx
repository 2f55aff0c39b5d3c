import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  GradientPanel,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useDownloadPersonalData } from '../../hooks/use-privacy';

const STORED_DATA_ROWS = [
  { name: 'account', icon: 'account-outline' },
  { name: 'addresses', icon: 'map-marker-outline' },
  { name: 'activity', icon: 'clipboard-text-outline' },
  { name: 'secrets', icon: 'lock-outline' },
  { name: 'payments', icon: 'credit-card-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const downloadMutation = useDownloadPersonalData();

  return (
    <Screen title={t('profile.privacySettings')}>
      <GradientPanel accessible className="gap-2 rounded-action p-5">
        <Icon name="shield-check-outline" size={32} color="on-gradient" />
        <Text variant="title" color="on-gradient">
          {t('privacy.headline')}
        </Text>
        <Text color="on-gradient">{t('privacy.introduction')}</Text>
      </GradientPanel>

      <Section title={t('privacy.storedTitle')}>
        <ListGroup>
          {STORED_DATA_ROWS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`privacy.stored.${name}.title`)}
              subtitle={t(`privacy.stored.${name}.detail`)}
            />
          ))}
        </ListGroup>
      </Section>

      <Section title={t('privacy.download.title')}>
        <Card>
          <Text color="muted">{t('privacy.download.detail')}</Text>
          <Button
            variant="secondary"
            icon="tray-arrow-down"
            label={t('privacy.download.action')}
            isLoading={downloadMutation.isPending}
            requiresNetwork
            onPress={() => downloadMutation.mutate()}
          />
        </Card>
      </Section>

      <ListGroup>
        <ListRow
          icon="shield-lock-outline"
          tone="neutral"
          title={t('legal.privacy.title')}
          onPress={() => router.push('/legal/privacy')}
        />
        <ListRow
          icon="file-document-outline"
          tone="neutral"
          title={t('legal.terms.title')}
          onPress={() => router.push('/legal/terms')}
        />
        <ListRow
          icon="account-remove-outline"
          tone="error"
          title={t('profile.deleteAccount')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListGroup>
    </Screen>
  );
}
