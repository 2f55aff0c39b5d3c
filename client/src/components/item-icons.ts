import type { IconName } from './ui';

/** Each icon with the Korean nouns that the dictionary and the districts use for its item. */
const NOUNS_BY_ICON: [IconName, string[]][] = [
  ['air-conditioner', ['에어컨', '에어콘']],
  ['baby-carriage', ['유모차']],
  ['bag-suitcase-outline', ['가방']],
  ['bed-double-outline', ['침대', '매트리스']],
  ['bed-empty', ['침대 프레임', '침대틀']],
  ['bicycle', ['자전거']],
  ['book-open-page-variant-outline', ['책']],
  ['bookshelf', ['책장', '책꽂이']],
  ['chair-rolling', ['의자']],
  ['cupboard-outline', ['거실장']],
  ['desk', ['책상']],
  ['desktop-tower', ['컴퓨터']],
  ['dresser-outline', ['서랍장']],
  ['fan', ['선풍기']],
  ['file-cabinet', ['협탁']],
  ['flower-outline', ['화분']],
  ['fridge-outline', ['냉장고']],
  ['fridge-variant-outline', ['김치냉장고']],
  ['hanger', ['행거']],
  ['layers-outline', ['이불']],
  ['microwave', ['전자레인지']],
  ['mirror', ['화장대']],
  ['mirror-rectangle', ['거울']],
  ['monitor', ['모니터']],
  ['piano', ['피아노']],
  ['pot-steam-outline', ['밥솥']],
  ['printer-outline', ['프린터']],
  ['shoe-sneaker', ['신발장']],
  ['sofa-outline', ['소파', '쇼파']],
  ['table-chair', ['식탁']],
  ['table-furniture', ['탁자', '테이블', '받침대']],
  ['television', ['텔레비전', '텔레비젼', 'TV']],
  ['tshirt-crew-outline', ['헌 옷']],
  ['tumble-dryer', ['의류 건조기']],
  ['vacuum-outline', ['청소기']],
  ['wardrobe-outline', ['장롱', '장농', '옷장']],
  ['washing-machine', ['세탁기']],
];

// Longest first, so that 받침대 does not match as 침대.
const NOUN_ICONS = NOUNS_BY_ICON.flatMap(([icon, nouns]) =>
  nouns.map((noun) => ({ noun, icon })),
).sort((left, right) => right.noun.length - left.noun.length);

const CATEGORY_ICONS: [string, IconName][] = [
  ['가구', 'cupboard-outline'],
  ['가전', 'power-plug-outline'],
  ['생활', 'basket-outline'],
];

/** Parentheses hold a size or another item, as in 탁구대(의자 포함). */
function removeParentheses(koreanName: string): string {
  return koreanName.replace(/\s*\(.*/, '');
}

/** The last noun of a Korean name says what the item is, so 가죽 소파 gets the icon of 소파. */
export function findNounIcon(koreanName: string): IconName | undefined {
  const name = removeParentheses(koreanName);
  return NOUN_ICONS.find(({ noun }) => name.endsWith(noun))?.icon;
}

/** Also matches a noun with a suffix, as in 가방류. `category` is that of the district's fee table. */
export function getItemIcon(koreanName: string, category = ''): IconName {
  const name = removeParentheses(koreanName);
  return (
    findNounIcon(name) ??
    NOUN_ICONS.find(({ noun }) => name.includes(noun))?.icon ??
    CATEGORY_ICONS.find(([word]) => category.includes(word))?.[1] ??
    'package-variant-closed'
  );
}
