import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SearchField } from '../../components/ui';
import { useSearchQuery } from '../../hooks/use-search-query';
import { SearchResults } from './search-results';
import { SearchShortcuts } from './search-shortcuts';

export function DictionaryScreen(): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const searchText = useSearchQuery(typedText);

  const subheader = (
    <SearchField
      autoFocus
      label={t('dictionary.search.label')}
      placeholder={t('dictionary.search.placeholder')}
      value={typedText}
      onChange={setTypedText}
    />
  );

  return (
    <Screen title={t('dictionary.title')} subheader={subheader} isScrollable={false}>
      {searchText === '' && <SearchShortcuts onSearch={setTypedText} />}
      {searchText !== '' && <SearchResults searchText={searchText} />}
    </Screen>
  );
}
