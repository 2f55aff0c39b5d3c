import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Screen, SearchField, Section } from '../../components/ui';
import { AddressSearchResults, type AddressSearchResultsProps } from './address-search-results';

// Each form works in every district, also without imported road addresses.
const TIPS = [
  { name: 'road', icon: 'road-variant' },
  { name: 'lot', icon: 'map-marker-outline' },
  { name: 'neighborhood', icon: 'home-group' },
] as const;

interface AddressSearchStepProps extends AddressSearchResultsProps {
  onTextChange: (text: string) => void;
}

function SearchTips({ onOpenAreaList }: { onOpenAreaList: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('addresses.search.tipsTitle')}>
      <ListGroup>
        {TIPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`addresses.search.tips.${name}`)}
            subtitle={t(`addresses.search.examples.${name}`)}
          />
        ))}
      </ListGroup>
      <Button
        label={t('addresses.search.chooseFromList')}
        variant="secondary"
        icon="format-list-bulleted"
        onPress={onOpenAreaList}
      />
    </Section>
  );
}

export function AddressSearchStep({
  onTextChange,
  ...resultsProps
}: AddressSearchStepProps): ReactNode {
  const { t } = useTranslation();
  const { text, onOpenAreaList } = resultsProps;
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
      {text.trim() === '' ? (
        <SearchTips onOpenAreaList={onOpenAreaList} />
      ) : (
        <AddressSearchResults {...resultsProps} />
      )}
    </Screen>
  );
}
