import { TERMS_VERSION } from '@holgabun/contracts/identity/users';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAcknowledgeTerms } from '../hooks/use-profile';
import { formatLongDate } from '../localization/formatters';
import { Badge, Button, Card, Text, TextLink } from './ui';

/** Announces the terms and the privacy policy of this release, until the user acknowledges them. */
export function TermsNotice(): ReactNode {
  const { t } = useTranslation();
  const acknowledgeMutation = useAcknowledgeTerms();

  return (
    <Card>
      <View className="gap-1.5">
        <Badge
          tone="info"
          label={t('legal.effectiveDate', { date: formatLongDate(TERMS_VERSION) })}
        />
        <Text variant="heading" accessibilityRole="header">
          {t('legal.change.title')}
        </Text>
        <Text variant="label" weight="regular" color="muted">
          {t('legal.change.summary')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-6">
        <TextLink label={t('legal.terms.title')} onPress={() => router.push('/legal/terms')} />
        <TextLink label={t('legal.privacy.title')} onPress={() => router.push('/legal/privacy')} />
      </View>
      <Button
        label={t('legal.change.acknowledge')}
        variant="secondary"
        size="small"
        isLoading={acknowledgeMutation.isPending}
        requiresNetwork
        onPress={() => acknowledgeMutation.mutate({ termsVersion: TERMS_VERSION })}
      />
    </Card>
  );
}
