import { formatPhone } from '@holgabun/contracts/common/phone';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountNotices } from '../../components/account-notices';
import { CompanyDetails } from '../../components/company-details';
import {
  Badge,
  Button,
  Card,
  Icon,
  ListGroup,
  ListRow,
  RowIcon,
  Screen,
  Text,
} from '../../components/ui';
import { useAuth, useCurrentUser } from '../../context/auth-context';
import { useConfirm } from '../../hooks/use-confirm';
import { AccountSection } from './account-section';
import { AppSettingsSection } from './app-settings-section';
import { PartnerSection } from './partner-section';
import { PrivacySection } from './privacy-section';
import { SecuritySection } from './security-section';

function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, phone, role } = useCurrentUser();
  return (
    <Card
      accessibilityLabel={`${displayName}, ${t('profile.edit')}`}
      onPress={() => router.push('/settings/profile')}
      className="flex-row items-center"
    >
      <RowIcon icon="account-outline" size="large" />
      <View className="flex-1 gap-0.5 pl-1">
        <Badge label={t(`profile.roles.${role}`)} />
        <Text variant="title">{displayName}</Text>
        <Text variant="caption" color="muted">
          {formatPhone(phone)}
        </Text>
      </View>
      <Icon name="pencil-outline" color="muted" />
    </Card>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const confirm = useConfirm();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('profile.signOut.title'),
      message: t('profile.signOut.message'),
      confirmLabel: t('profile.signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <Screen isTab title={t('profile.title')}>
      <AccountNotices />
      <ProfileCard />
      <ListGroup>
        <ListRow
          icon="headset"
          title={t('support.title')}
          subtitle={t('support.profileHint')}
          onPress={() => router.push('/help')}
        />
      </ListGroup>
      <AccountSection />
      <PartnerSection />
      <SecuritySection />
      <AppSettingsSection />
      <PrivacySection />
      <Button
        variant="outline"
        size="small"
        icon="logout"
        label={t('profile.signOut.label')}
        onPress={confirmSignOut}
      />
      <View className="gap-3 pt-2">
        <CompanyDetails />
        <Text variant="caption" color="muted">
          {t('profile.intermediaryNotice')}
        </Text>
        <Text variant="caption" color="muted">
          {t('profile.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}
