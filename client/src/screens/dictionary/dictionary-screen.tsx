import { countCharacters, MAX_SEARCH_QUERY_LENGTH } from '@holgabun/contracts/common/fields';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, SearchField } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/use-debounced-value';
import { SearchResults } from './search-results';
import { SearchShortcuts } from './search-shortcuts';

export function DictionaryScreen(): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const isTooLong = countCharacters(searchText) > MAX_SEARCH_QUERY_LENGTH;

  const subheader = (
    <>
      <SearchField
        autoFocus
        label={t('dictionary.search.label')}
        placeholder={t('dictionary.search.placeholder')}
        value={typedText}
        onChange={setTypedText}
      />
      {isTooLong && (
        <Notice
          tone="error"
          message={t('dictionary.search.tooLong', { limit: MAX_SEARCH_QUERY_LENGTH })}
        />
      )}
    </>
  );

  return (
    <Screen title={t('dictionary.title')} subheader={subheader} isScrollable={false}>
      {searchText === '' && <SearchShortcuts onSearch={setTypedText} />}
      {searchText !== '' && !isTooLong && <SearchResults searchText={searchText} />}
    </Screen>
  );
}
