import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';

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
