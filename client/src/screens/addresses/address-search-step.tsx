import type { GeoSearchResult } from '@holgabun/contracts/addresses/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  type IconName,
  ListGroup,
  ListRow,
  Notice,
  QueryBoundary,
  Screen,
  SearchField,
  Section,
} from '../../components/ui';
import { useAddressSearch } from '../../hooks/use-addresses';
import { getLanguage } from '../../localization/i18n';

const KIND_ICONS: Record<GeoSearchResult['kind'], IconName> = {
  building: 'office-building-outline',
  road: 'road-variant',
  neighborhood: 'home-group',
  typed: 'pencil-outline',
};
const TIP_KINDS = ['road', 'neighborhood', 'building'] as const;

interface AddressSearchStepProps {
  text: string;
  onTextChange: (text: string) => void;
  onSelect: (result: GeoSearchResult) => void;
}

function SearchTips(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('addresses.search.tipsTitle')}>
      <ListGroup>
        {TIP_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`addresses.search.tips.${kind}`)}
            subtitle={t(`addresses.search.examples.${kind}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function ResultRow({
  result,
  onPress,
}: {
  result: GeoSearchResult;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const details = [
    getLanguage() === 'en' && result.englishAddress,
    result.buildingName,
    result.kind === 'typed' && t('addresses.search.useAsTyped'),
  ];
  return (
    <ListRow
      icon={KIND_ICONS[result.kind]}
      title={result.roadAddress}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

function SearchResults({
  text,
  onSelect,
}: Omit<AddressSearchStepProps, 'onTextChange'>): ReactNode {
  const { t } = useTranslation();
  const searchQuery = useAddressSearch(text);
  return (
    <QueryBoundary query={searchQuery}>
      {(results) =>
        results.length === 0 ? (
          <EmptyState
            illustration="search"
            title={t('addresses.search.noMatch')}
            message={t('addresses.search.fullAddressHint')}
          />
        ) : (
          <>
            <ListGroup>
              {results.map((result) => (
                <ResultRow
                  key={result.roadAddress}
                  result={result}
                  onPress={() => onSelect(result)}
                />
              ))}
            </ListGroup>
            <Notice
              tone="neutral"
              title={t('addresses.search.notListed')}
              message={t('addresses.search.fullAddressHint')}
            />
          </>
        )
      }
    </QueryBoundary>
  );
}

export function AddressSearchStep({
  text,
  onTextChange,
  onSelect,
}: AddressSearchStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('addresses.search.title')}
      subheader={
        <SearchField
          label={t('addresses.search.label')}
          placeholder={t('addresses.search.placeholder')}
          value={text}
          onChange={onTextChange}
          autoComplete="street-address"
          autoFocus
        />
      }
    >
      {text.trim() === '' ? <SearchTips /> : <SearchResults text={text} onSelect={onSelect} />}
    </Screen>
  );
}
