import type { DictionaryEntry, WasteType } from '@holgabun/contracts/catalog/dictionary';
import { findNounIcon } from '../../components/item-icons';
import type { IconName, Tone } from '../../components/ui';

export const WASTE_TYPE_STYLES: Record<WasteType, { icon: IconName; tone: Tone }> = {
  bulky: { icon: 'truck-outline', tone: 'primary' },
  general: { icon: 'trash-can-outline', tone: 'neutral' },
  recyclable: { icon: 'recycle', tone: 'success' },
  electronic: { icon: 'power-plug-outline', tone: 'info' },
  food: { icon: 'food-apple-outline', tone: 'warning' },
  hazardous: { icon: 'alert-outline', tone: 'error' },
  non_combustible: { icon: 'fire-off', tone: 'neutral' },
  construction: { icon: 'wall', tone: 'warning' },
};

export function getEntryIcon({
  koreanName,
  wasteType,
}: Pick<DictionaryEntry, 'koreanName' | 'wasteType'>): IconName {
  return findNounIcon(koreanName) ?? WASTE_TYPE_STYLES[wasteType].icon;
}
