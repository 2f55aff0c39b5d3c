import type { DictionaryEntryDetail } from '@holgabun/contracts/catalog/dictionary';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  GradientPanel,
  ListGroup,
  QueryBoundary,
  RowIcon,
  RowPreview,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useDisposalOptions, useEntry } from '../../hooks/use-dictionary';
import { useRouteId } from '../../hooks/use-route-id';
import { useSelectedAddress } from '../../hooks/use-selected-address';
import { applyCondition } from './apply-condition';
import { DisposalOptionsSection } from './disposal-options-section';
import { getEntryIcon } from './entry-styles';
import { WasteTypeBadge } from './waste-type-badge';

interface EntryProps {
  entry: DictionaryEntryDetail;
}

function EntrySummary({ entry }: EntryProps): ReactNode {
  return (
    <GradientPanel className="gap-3 rounded-action p-5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1.5">
          <WasteTypeBadge wasteType={entry.wasteType} />
          <Text variant="title" color="on-gradient" accessibilityRole="header">
            {entry.name}
          </Text>
          {entry.name !== entry.koreanName && (
            <Text variant="label" color="on-gradient" accessibilityLanguage="ko" selectable>
              {entry.koreanName}
            </Text>
          )}
        </View>
        <RowIcon icon={getEntryIcon(entry)} />
      </View>
      <Text color="on-gradient">{entry.method}</Text>
    </GradientPanel>
  );
}

function StepsSection({ entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('dictionary.entry.steps')}>
      <Card>
        {entry.steps.map((step, index) => (
          <View key={index} accessible className="flex-row items-start gap-3">
            <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primary-tint">
              <Text variant="caption" weight="bold" color="on-primary-tint">
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

function ConditionsSection({ entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('dictionary.entry.conditions')}>
      <ListGroup>
        {entry.conditions.map(({ wasteType, text }, index) => (
          <View key={index} accessible className="gap-2 p-4">
            <WasteTypeBadge wasteType={wasteType} />
            <Text>{text}</Text>
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

export function EntryScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const { method } = useLocalSearchParams();
  const selection = useSelectedAddress();
  const entryQuery = useEntry(id);
  const optionsQuery = useDisposalOptions(id, selection);

  return (
    <Screen
      title={t('dictionary.title')}
      onRefresh={() => Promise.all([entryQuery.refetch(), optionsQuery.refetch()])}
    >
      <RowPreview query={entryQuery} />
      <QueryBoundary query={entryQuery}>
        {(detail) => {
          const entry = applyCondition(detail, method);
          return (
            <>
              <EntrySummary entry={entry} />
              <QueryBoundary query={optionsQuery} isInline>
                {(disposalOptions) => (
                  <DisposalOptionsSection
                    {...disposalOptions}
                    address={selection.address}
                    itemName={entry.koreanName}
                  />
                )}
              </QueryBoundary>
              {entry.steps.length > 0 && <StepsSection entry={entry} />}
              {entry.conditions.length > 0 && <ConditionsSection entry={entry} />}
              <Text variant="caption" color="muted">
                {t('dictionary.entry.disclaimer')}
              </Text>
            </>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
