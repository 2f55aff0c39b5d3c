import type { DictionarySearchResult } from '@holgabun/contracts/catalog/dictionary';
import { SearchIndex } from '@holgabun/contracts/search/search-index';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { openRow } from '../../components/open-row';
import {
  Card,
  Icon,
  IconCircle,
  Notice,
  PagedList,
  PressableArea,
  RowIcon,
  Sheet,
  Text,
} from '../../components/ui';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useEntrySearch } from '../../hooks/use-dictionary';
import { useRecentSearches } from '../../hooks/use-recent-searches';
import { getRecordHref } from '../../utils/record-links';
import { getEntryIcon, WASTE_TYPE_STYLES } from './entry-styles';
import { SuggestionForm } from './suggestion-form';
import { WasteTypeBadge } from './waste-type-badge';

interface SearchProps {
  searchText: string;
}

/** Returns the alias that explains a result whose own name does not match, such as 갈치 for 고등어. */
function findMatchedAlias(
  names: string[],
  aliases: string[],
  searchText: string,
): string | undefined {
  const index = new SearchIndex([...names, ...aliases], (name) => ({ names: [name] }));
  const matches = index.findItems(searchText);
  return matches.some((match) => names.includes(match)) ? undefined : matches[0];
}

/** Each search returns new objects, so `memo` receives only primitive props. */
interface ResultCardProps extends Omit<DictionarySearchResult, 'aliases'> {
  matchedAlias: string | undefined;
}

const ResultCard = memo(function ResultCard({
  matchedAlias,
  ...entry
}: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { addRecentSearch } = useRecentSearches();
  const { id, name, method } = entry;
  const details = [t(`dictionary.wasteTypes.${entry.wasteType}`), method];

  function openEntry(): void {
    Keyboard.dismiss();
    addRecentSearch(name);
    const params = entry.isPartialMatch ? { method } : {};
    openRow(
      { pathname: getRecordHref('dictionary_entry', id), params },
      { id, title: name, details },
    );
  }

  return (
    <PressableArea
      accessibilityLabel={name}
      accessibilityValue={{ text: details.join(', ') }}
      onPress={openEntry}
    >
      <Card className="flex-row items-center">
        <RowIcon icon={getEntryIcon(entry)} tone={WASTE_TYPE_STYLES[entry.wasteType].tone} />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text weight="bold" className="shrink">
              {name}
            </Text>
            {matchedAlias !== undefined && (
              <Text variant="label" weight="regular" color="muted" className="shrink">
                {matchedAlias}
              </Text>
            )}
            <WasteTypeBadge wasteType={entry.wasteType} />
          </View>
          <Text variant="caption" color="muted">
            {method}
          </Text>
        </View>
        <Icon name="chevron-right" size={20} color="border-strong" />
      </Card>
    </PressableArea>
  );
});

function ResultRow({
  entry,
  searchText,
}: SearchProps & { entry: DictionarySearchResult }): ReactNode {
  const { aliases, ...fields } = entry;
  const { name, koreanName } = fields;
  const matchedAlias = useMemo(
    () => findMatchedAlias([name, koreanName], aliases, searchText),
    [aliases, koreanName, name, searchText],
  );
  return <ResultCard {...fields} matchedAlias={matchedAlias} />;
}

function NoMatch({ searchText }: SearchProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('dictionary.search.noMatch'));
  return (
    <View className="gap-4">
      <View className="items-center gap-2 pt-3">
        <IconCircle icon="text-box-search-outline" tone="neutral" />
        <Text variant="heading" accessibilityRole="header">
          {t('dictionary.search.noMatch')}
        </Text>
        <Text variant="label" weight="regular" color="muted" className="max-w-72 text-center">
          {t('dictionary.search.noMatchMessage')}
        </Text>
      </View>
      <Card>
        <Text variant="heading" accessibilityRole="header">
          {t('dictionary.suggestion.title')}
        </Text>
        <SuggestionForm key={searchText} initialName={searchText} />
      </Card>
    </View>
  );
}

function PartialMatchNotice({ searchText }: SearchProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('dictionary.suggestion.title');
  return (
    <>
      <Notice
        message={t('dictionary.search.partialMatch')}
        action={{ label: title, onPress: () => setIsSheetVisible(true) }}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <SuggestionForm key={searchText} initialName={searchText} />
      </Sheet>
    </>
  );
}

export const SearchResults = memo(function SearchResults({ searchText }: SearchProps): ReactNode {
  const query = useEntrySearch(searchText);
  const isPartialMatch = query.data?.some((entry) => entry.isPartialMatch);
  return (
    <PagedList
      query={query}
      header={isPartialMatch && <PartialMatchNotice searchText={searchText} />}
      renderItem={(entry) => <ResultRow entry={entry} searchText={searchText} />}
      emptyState={<NoMatch searchText={searchText} />}
    />
  );
});
