import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useHomeSummary } from '../../hooks/use-home-summary';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES, usePreferences } from '../../store/preferences';
import { PreferenceRow } from './preference-row';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { bankAccount, taxId } = useCurrentUser();
  return (
    <Section title={t('profile.sections.account')}>
      <ListGroup>
        <ListRow
          icon="map-marker-outline"
          title={t('profile.addresses')}
          onPress={() => router.push('/addresses')}
        />
        <ListRow
          icon="sticker-check-outline"
          title={t('profile.orders')}
          onPress={() => router.push('/orders')}
        />
        <ListRow
          icon="hand-heart-outline"
          title={t('profile.donations')}
          onPress={() => router.push('/donations')}
        />
        <ListRow
          icon="bank-outline"
          title={t('profile.payoutAccount')}
          value={bankAccount ? t('profile.registered') : t('profile.notRegistered')}
          onPress={() => router.push('/settings/payout-account')}
        />
        <ListRow
          icon="receipt-text-outline"
          title={t('profile.taxId')}
          value={taxId ? t('profile.registered') : t('profile.notRegistered')}
          onPress={() => router.push('/settings/tax-id')}
        />
        <ListRow
          icon="account-cancel-outline"
          title={t('moderation.blockedUsers')}
          onPress={() => router.push('/settings/blocked-users')}
        />
      </ListGroup>
    </Section>
  );
}

export function PartnerSection(): ReactNode {
  const { t } = useTranslation();
  const status = useHomeSummary().data?.partnerStatus;
  if (status === undefined) {
    return null;
  }
  const hasJobs = status === 'approved' || status === 'suspended';
  return (
    <Section title={t('profile.sections.partner')}>
      <ListGroup>
        {status === 'approved' && (
          <ListRow
            icon="briefcase-search-outline"
            title={t('profile.partnerBoard')}
            onPress={() => router.push('/partner')}
          />
        )}
        {hasJobs && (
          <ListRow
            icon="truck-outline"
            title={t('profile.partnerJobs')}
            onPress={() => router.push('/partner/jobs')}
          />
        )}
        {hasJobs && (
          <ListRow
            icon="wallet-outline"
            title={t('profile.partnerEarnings')}
            onPress={() => router.push('/partner/earnings')}
          />
        )}
        {status === null ? (
          <ListRow
            icon="briefcase-plus-outline"
            title={t('profile.partnerApply')}
            subtitle={t('profile.partnerApplyDescription')}
            onPress={() => router.push('/partner/apply')}
          />
        ) : (
          <ListRow
            icon="check-decagram-outline"
            title={t('profile.partnerStatus')}
            onPress={() => router.push('/partner/status')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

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
          icon="camera-outline"
          title={t('profile.permissions')}
          onPress={() => router.push('/settings/permissions')}
        />
      </ListGroup>
    </Section>
  );
}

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
