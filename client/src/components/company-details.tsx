import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCompany } from '../hooks/use-company';
import { Text } from './ui';

const DETAIL_KEYS = [
  'representative',
  'businessNo',
  'mailOrderNo',
  'contact',
  'hostingProvider',
] as const;

export function CompanyDetails(): ReactNode {
  const { t } = useTranslation();
  const { data: company } = useCompany();
  if (!company) {
    return null;
  }
  const lines = [
    company.address,
    ...DETAIL_KEYS.map((key) => t(`profile.company.${key}`, company)),
  ];
  return (
    <View className="gap-1">
      <Text variant="caption" weight="semibold" color="muted">
        {company.name}
      </Text>
      <Text variant="caption" color="muted" selectable>
        {lines.join('\n')}
      </Text>
    </View>
  );
}
