import { TERMS_VERSION } from '@holgabun/contracts/identity/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyDetails } from '../../components/company-details';
import { Card, Notice, Screen, Section, SummaryRow, Text } from '../../components/ui';
import { useCompany } from '../../hooks/use-company';
import { formatLongDate } from '../../localization/formatters';

const PROCESSOR_KEYS = ['hostingProvider', 'smsProvider', 'paymentProvider'] as const;

function ProcessorList(): ReactNode {
  const { t } = useTranslation();
  const { data: company } = useCompany();
  if (!company) {
    return null;
  }
  return (
    <Card>
      <Text variant="label">{t('legal.processorList.title')}</Text>
      {PROCESSOR_KEYS.map((key) => (
        <SummaryRow key={key} label={t(`legal.processorList.${key}`)} value={company[key]} />
      ))}
    </Card>
  );
}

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
      {name === 'privacy' && <ProcessorList />}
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
