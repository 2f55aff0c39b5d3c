import type { DictionaryEntry } from '@holgabun/contracts/catalog/dictionary';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { openRecordRow } from '../../components/open-row';
import { Card, Chip, IconCircle, Notice, QueryBoundary, Section, Text } from '../../components/ui';
import { useCommonEntries } from '../../hooks/use-dictionary';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { useRecentSearches } from '../../hooks/use-recent-searches';
import { getEntryIcon, WASTE_TYPE_STYLES } from './entry-styles';

function EntryTile({ entry }: { entry: DictionaryEntry }): ReactNode {
  const isLargeText = useIsLargeText();

  function openEntry(): void {
    Keyboard.dismiss();
    openRecordRow({
      recordType: 'dictionary_entry',
      id: entry.id,
      title: entry.name,
      details: [entry.method],
    });
  }

  return (
    <Card
      isPadded={false}
      accessibilityLabel={entry.name}
      onPress={openEntry}
      className={clsx('grow items-center gap-2 px-1 py-3', isLargeText ? 'basis-2/5' : 'basis-1/4')}
    >
      <IconCircle icon={getEntryIcon(entry)} tone={WASTE_TYPE_STYLES[entry.wasteType].tone} />
      <Text variant="caption" weight="semibold" className="text-center">
        {entry.name}
      </Text>
    </Card>
  );
}

export function SearchShortcuts({ onSearch }: { onSearch: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { recentSearches, clearRecentSearches } = useRecentSearches();
  const commonEntriesQuery = useCommonEntries();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-4 px-gutter pb-8 pt-2"
    >
      {recentSearches.length > 0 && (
        <Section
          title={t('dictionary.search.recent')}
          action={{ label: t('dictionary.search.clearRecent'), onPress: clearRecentSearches }}
        >
          <View className="flex-row flex-wrap gap-x-2">
            {recentSearches.map((text) => (
              <Chip
                key={text}
                icon="history"
                label={text}
                accessibilityLabel={t('dictionary.search.searchAgain', { text })}
                onPress={() => onSearch(text)}
              />
            ))}
          </View>
        </Section>
      )}
      <Section title={t('dictionary.search.common')}>
        <QueryBoundary query={commonEntriesQuery}>
          {({ items }) => (
            <View className="flex-row flex-wrap gap-2">
              {items.map((entry) => (
                <EntryTile key={entry.id} entry={entry} />
              ))}
            </View>
          )}
        </QueryBoundary>
      </Section>
      <Notice tone="primary" message={t('dictionary.search.tip')} />
    </ScrollView>
  );
}
