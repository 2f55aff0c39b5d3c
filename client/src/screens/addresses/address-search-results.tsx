import type { GeoSearchResult } from '@holgabun/contracts/addresses/geo';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type IconName,
  ListGroup,
  ListRow,
  Notice,
  QueryBoundary,
  Section,
} from '../../components/ui';
import { useAddressSearch } from '../../hooks/use-addresses';
import { useStableCallback } from '../../hooks/use-stable-callback';
import { getLanguage } from '../../localization/i18n';

const KIND_ICONS: Record<GeoSearchResult['kind'], IconName> = {
  building: 'office-building-outline',
  road: 'road-variant',
  neighborhood: 'home-group',
  typed: 'pencil-outline',
  similar: 'map-marker-question-outline',
};

export interface AddressSearchResultsProps {
  text: string;
  onSelect: (result: GeoSearchResult) => void;
  onOpenAreaList: () => void;
}

interface ResultListProps extends Omit<AddressSearchResultsProps, 'text'> {
  results: GeoSearchResult[];
}

interface ResultRowProps extends GeoSearchResult {
  onSelect: (result: GeoSearchResult) => void;
}

/** Each search returns new objects, so `memo` receives the result's fields as props. */
const ResultRow = memo(function ResultRow({ onSelect, ...result }: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  const details = [
    getLanguage() === 'en' && result.englishAddress,
    result.kind === 'typed' ? t('addresses.search.useAsTyped') : result.buildingName,
    result.unitDetail,
  ];
  return (
    <ListRow
      icon={KIND_ICONS[result.kind]}
      tone={result.kind === 'similar' ? 'warning' : undefined}
      title={result.roadAddress}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => onSelect(result)}
    />
  );
});

function ResultGroup({ results, onSelect }: Omit<ResultListProps, 'onOpenAreaList'>): ReactNode {
  return (
    <ListGroup>
      {results.map((result) => (
        <ResultRow key={result.roadAddress} {...result} onSelect={onSelect} />
      ))}
    </ListGroup>
  );
}

function ResultList({ results, onSelect, onOpenAreaList }: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('addresses.search.chooseFromList'), onPress: onOpenAreaList };
  const matches = results.filter((result) => result.kind !== 'similar');
  const similarResults = results.filter((result) => result.kind === 'similar');
  const formerName = matches[0]?.splitDistrictName;
  if (formerName) {
    return (
      <Notice
        title={t('addresses.area.neighborhoodQuestion')}
        message={t('addresses.area.splitDistrict', { formerName })}
        action={action}
      />
    );
  }
  return (
    <>
      {matches.length > 0 && <ResultGroup results={matches} onSelect={onSelect} />}
      <Notice
        tone={matches.length > 0 ? 'neutral' : 'primary'}
        title={t(matches.length > 0 ? 'addresses.search.notListed' : 'addresses.search.noMatch')}
        message={t('addresses.search.listHint')}
        action={action}
      />
      {similarResults.length > 0 && (
        <Section
          title={t('addresses.search.similarTitle')}
          description={t('addresses.search.similarHint')}
        >
          <ResultGroup results={similarResults} onSelect={onSelect} />
        </Section>
      )}
    </>
  );
}

export function AddressSearchResults({
  text,
  onSelect,
  onOpenAreaList,
}: AddressSearchResultsProps): ReactNode {
  const searchQuery = useAddressSearch(text);
  const selectResult = useStableCallback(onSelect);
  return (
    <QueryBoundary query={searchQuery}>
      {(results) => (
        <ResultList results={results} onSelect={selectResult} onOpenAreaList={onOpenAreaList} />
      )}
    </QueryBoundary>
  );
}
