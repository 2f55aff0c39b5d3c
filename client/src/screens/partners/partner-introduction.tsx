import { PARTNER_KINDS } from '@holgabun/contracts/partners/partner-rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPanel } from '../../components/status-panel';
import { Button, ListGroup, ListRow, Screen, Section } from '../../components/ui';
import { VerificationList } from './verification-list';
import { KIND_ICONS } from './kind-icons';

/** What the partner routes show to a user who has not applied. */
export function PartnerIntroduction(): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <Button
      label={t('partners.introduction.apply')}
      onPress={() => router.replace('/partner/apply')}
    />
  );
  return (
    <Screen title={t('partners.title')} footer={footer}>
      <StatusPanel
        icon="truck-outline"
        title={t('partners.introduction.title')}
        message={t('partners.introduction.message')}
      />
      <ListGroup>
        {PARTNER_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`partners.kinds.${kind}`)}
            subtitle={t(`partners.kindDescriptions.${kind}`)}
          />
        ))}
      </ListGroup>
      <Section title={t('partners.checks.title')}>
        <VerificationList />
      </Section>
    </Screen>
  );
}
