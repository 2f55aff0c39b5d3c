import { TERMS_VERSION } from '@holgabun/contracts/identity/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyDetails } from '../../components/company-details';
import { Card, Notice, Screen, Section, Text } from '../../components/ui';
import { formatLongDate } from '../../localization/formatters';

function LegalDocument({ name }: { name: 'terms' | 'privacy' }): ReactNode {
  const { t } = useTranslation();
  const articles = t(`legal.${name}.articles`, { returnObjects: true });

  return (
    <Screen title={t(`legal.${name}.title`)}>
      <Notice
        tone="primary"
        icon="file-document-outline"
        title={t('legal.effectiveDate', { date: formatLongDate(TERMS_VERSION) })}
        message={t(`legal.${name}.summary`)}
      />
      {Object.values(articles).map(({ title, body }, index) => (
        <Section key={title} title={t('legal.articleTitle', { number: index + 1, title })}>
          {body.split('\n').map((paragraph) => (
            <Text key={paragraph} color="muted" selectable>
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
      <Card>
        <Text variant="label">{t('legal.operator')}</Text>
        <CompanyDetails />
      </Card>
    </Screen>
  );
}

export function TermsScreen(): ReactNode {
  return <LegalDocument name="terms" />;
}

export function PrivacyPolicyScreen(): ReactNode {
  return <LegalDocument name="privacy" />;
}
