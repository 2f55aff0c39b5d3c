import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '../../components/ui';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES, usePreferences } from '../../store/preferences';
import { PreferenceRow } from './preference-row';

export function AppSettingsSection(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <Section title={t('profile.sections.app')}>
      <ListGroup>
        <PreferenceRow
          icon="web"
          title={t('profile.language')}
          options={LANGUAGE_PREFERENCES.map((value) => ({
            value,
            label: t(`profile.languages.${value}`),
          }))}
          value={preferences.language}
          onChange={(language) => usePreferences.setState({ language })}
        />
        <PreferenceRow
          icon="theme-light-dark"
          title={t('profile.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`profile.themes.${value}`),
          }))}
          value={preferences.theme}
          onChange={(theme) => usePreferences.setState({ theme })}
        />
        <ListRow
          icon="message-text-outline"
          title={t('inbox.sms.title')}
          onPress={() => router.push('/settings/sms')}
        />
        <ListRow
          icon="camera-outline"
          title={t('profile.permissions')}
          onPress={() => router.push('/settings/permissions')}
        />
      </ListGroup>
    </Section>
  );
}
