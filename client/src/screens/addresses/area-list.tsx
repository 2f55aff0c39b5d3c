import { getKeystrokes } from '@holgabun/contracts/search/normalization';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Card, ListRow, SearchField, Text } from '../../components/ui';
import { getLanguage } from '../../localization/i18n';

// A shorter list needs little scrolling, so it has no search field.
const MIN_SEARCHABLE_AREA_COUNT = 20;

export interface AreaOption {
  name: string;
  englishName: string;
  /** The larger area, where the name alone is ambiguous. */
  parentName?: string;
  onPress: () => void;
}

const AreaRow = memo(function AreaRow({
  name,
  englishName,
  parentName,
  onPress,
}: AreaOption): ReactNode {
  const isEnglish = getLanguage() === 'en';
  return (
    <Card isPadded={false}>
      <ListRow
        title={isEnglish ? englishName : name}
        subtitle={[isEnglish && name, parentName].filter(Boolean).join(' · ')}
        onPress={onPress}
      />
    </Card>
  );
});

export function AreaList({
  header,
  options,
}: {
  header: ReactNode;
  options: AreaOption[];
}): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const keystrokes = getKeystrokes(searchText);
  return (
    <FlatList
      data={options.filter(({ name, englishName }) =>
        getKeystrokes(name + englishName).includes(keystrokes),
      )}
      keyExtractor={({ name, parentName }) => `${parentName} ${name}`}
      renderItem={({ item }) => <AreaRow {...item} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-2 px-gutter pb-8 pt-2"
      ListHeaderComponent={
        <View className="gap-4 pb-2">
          {header}
          {options.length >= MIN_SEARCHABLE_AREA_COUNT && (
            <SearchField
              label={t('addresses.area.search')}
              placeholder={t('addresses.area.search')}
              value={searchText}
              onChange={setSearchText}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        options.length > 0 ? <Text color="muted">{t('addresses.area.noMatch')}</Text> : null
      }
    />
  );
}
