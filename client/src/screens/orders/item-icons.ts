import type { IconName } from '../../components/ui';

/** The first pattern that matches wins. */
const ITEM_ICONS: [RegExp, IconName][] = [
  [/[소쇼]파/, 'sofa-outline'],
  [/^[^(]*의자/, 'chair-rolling'],
  [/책상/, 'desk'],
  [/침대|매트리스/, 'bed-double-outline'],
  [/장[롱농]|옷장/, 'wardrobe-outline'],
  [/서랍장|화장대/, 'dresser-outline'],
  [/책장|책꽂이/, 'bookshelf'],
  [/식탁|탁자|테이블/, 'table-furniture'],
  [/냉장고/, 'fridge-outline'],
  [/세탁기/, 'washing-machine'],
  [/텔레비|^TV$/, 'television'],
  [/에어[컨콘]/, 'air-conditioner'],
  [/선풍기/, 'fan'],
  [/자전거/, 'bicycle'],
  [/유모차/, 'baby-carriage'],
  [/거울/, 'mirror'],
  [/가방/, 'bag-suitcase-outline'],
  [/화분/, 'flower-outline'],
];

const CATEGORY_ICONS: [RegExp, IconName][] = [
  [/가구/, 'cupboard-outline'],
  [/가전/, 'power-plug-outline'],
  [/생활/, 'basket-outline'],
];

function findIcon(icons: [RegExp, IconName][], text: string): IconName | undefined {
  return icons.find(([pattern]) => pattern.test(text))?.[1];
}

export function getItemIcon({
  itemName,
  category,
}: {
  itemName: string;
  category: string;
}): IconName {
  return (
    findIcon(ITEM_ICONS, itemName) ?? findIcon(CATEGORY_ICONS, category) ?? 'package-variant-closed'
  );
}
