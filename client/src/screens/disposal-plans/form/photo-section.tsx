import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getItemIcon } from '../../../components/item-icons';
import { DraftPhotoList } from '../../../components/photos/draft-photo-list';
import { PhotoSourceButtons } from '../../../components/photos/photo-source-buttons';
import { Badge, Button, Card, RowIcon, Section, Text } from '../../../components/ui';
import { useDeviceServices } from '../../../context/device-services-context';
import { type DraftPhoto, isLocalPhoto } from '../../../store/draft-photos';
import { getLocalName } from '../plan-text';
import { updateItem } from './draft-items';
import type { PlanForm } from './plan-draft';
import type { PlannedItem } from './planned-items';

/** Takes one photo for each offered item in turn. Only a sale requires one, so sales come first. */
export function PhotoSection({ form, items }: { form: PlanForm; items: PlannedItem[] }): ReactNode {
  const { t } = useTranslation();
  const { photoStorage } = useDeviceServices();
  const [skippedKeys, setSkippedKeys] = useState<string[]>([]);
  const offeredItems = ['sale', 'share'].flatMap((optionType) =>
    items.filter((item) => item.optionType === optionType),
  );
  const finishedItems = offeredItems.filter((item) => item.photos.length > 0);
  // A skipped item moves to the end.
  const pendingItems = offeredItems
    .filter((item) => item.photos.length === 0)
    .sort((left, right) => skippedKeys.lastIndexOf(left.key) - skippedKeys.lastIndexOf(right.key));
  const [nextItem, ...laterItems] = pendingItems;

  function assignPhotos(photos: DraftPhoto[]): void {
    pendingItems.slice(0, photos.length).forEach((item, index) => {
      updateItem(form, item.key, { photos: photos.slice(index, index + 1) });
    });
  }

  function removePhoto(item: PlannedItem, removedPhoto: DraftPhoto): void {
    updateItem(form, item.key, { photos: item.photos.filter((photo) => photo !== removedPhoto) });
    if (isLocalPhoto(removedPhoto)) {
      photoStorage.deletePhoto(removedPhoto.key);
    }
  }

  function skipRemainingSales(): void {
    for (const { key, optionType, optionTypes } of pendingItems) {
      if (optionType === 'sale') {
        updateItem(form, key, { chosenOptionType: optionTypes[1] ?? null });
      }
    }
  }

  if (offeredItems.length === 0) {
    return null;
  }
  return (
    <Section title={t('plans.photos.title')} description={t('plans.photos.description')}>
      {nextItem && (
        <Card>
          <View accessible accessibilityLiveRegion="polite" className="flex-row items-center gap-3">
            <RowIcon icon={getItemIcon(nextItem.name)} />
            <View className="flex-1 gap-1">
              <Text variant="heading">{getLocalName(nextItem)}</Text>
              {nextItem.optionType === 'sale' ? (
                <Badge tone="warning" label={t('plans.photos.required')} />
              ) : (
                <Badge tone="neutral" label={t('plans.photos.optional')} />
              )}
            </View>
          </View>
          <PhotoSourceButtons maxCount={pendingItems.length} onPicked={assignPhotos} />
          {laterItems.length > 0 && (
            <Text variant="caption" color="muted">
              {t('plans.photos.later', { names: laterItems.map(getLocalName).join(', ') })}
            </Text>
          )}
          {nextItem.optionType === 'sale' && (
            <Button
              label={t('plans.photos.skip')}
              variant="ghost"
              size="small"
              onPress={skipRemainingSales}
            />
          )}
          {nextItem.optionType !== 'sale' && laterItems.length > 0 && (
            <Button
              label={t('plans.photos.skipOne')}
              variant="ghost"
              size="small"
              onPress={() => setSkippedKeys([...skippedKeys, nextItem.key])}
            />
          )}
        </Card>
      )}
      {finishedItems.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {finishedItems.map((item) => (
            <View key={item.key} className="gap-1">
              <Text
                variant="caption"
                weight="semibold"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                className="w-[88px]"
              >
                {getLocalName(item)}
              </Text>
              <DraftPhotoList photos={item.photos} onRemove={(photo) => removePhoto(item, photo)} />
            </View>
          ))}
        </View>
      )}
    </Section>
  );
}
