import type { DictionaryEntry, WasteType } from '@holgabun/contracts/catalog/dictionary';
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

/** The last noun of a Korean name says what the item is, so 가죽 소파 gets the icon of 소파. */
const ICONS_BY_NOUN: Record<string, IconName> = {
  소파: 'sofa-outline',
  침대: 'bed-double-outline',
  매트리스: 'bed-empty',
  이불: 'layers-outline',
  책상: 'desk',
  의자: 'chair-rolling',
  식탁: 'table-chair',
  테이블: 'table-furniture',
  장롱: 'wardrobe-outline',
  서랍장: 'dresser-outline',
  책장: 'bookshelf',
  거울: 'mirror',
  냉장고: 'fridge-outline',
  세탁기: 'washing-machine',
  텔레비전: 'television',
  에어컨: 'air-conditioner',
  전자레인지: 'microwave',
  선풍기: 'fan',
  청소기: 'vacuum-outline',
  컴퓨터: 'desktop-tower-monitor',
  자전거: 'bicycle',
  피아노: 'piano',
  유모차: 'baby-carriage',
  '헌 옷': 'tshirt-crew-outline',
  책: 'book-open-page-variant-outline',
};

export function getEntryIcon({ koreanName, wasteType }: DictionaryEntry): IconName {
  const [, icon] = Object.entries(ICONS_BY_NOUN).find(([noun]) => koreanName.endsWith(noun)) ?? [];
  return icon ?? WASTE_TYPE_STYLES[wasteType].icon;
}
