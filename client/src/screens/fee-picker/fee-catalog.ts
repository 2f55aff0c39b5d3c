import type { FeeItem } from '@holgabun/contracts/catalog/fees';
import { SearchIndex } from '@holgabun/contracts/search/search-index';
import { getTranslatedName } from '../orders/order-text';

/** The dictionary's names for what people put out most, in the order of the list. */
const COMMON_ITEM_NAMES = [
  '소파',
  '의자',
  '침대',
  '매트리스',
  '책상',
  '식탁',
  '서랍장',
  '장롱',
  '책장',
];
const CATCH_ALL_CATEGORY_PATTERN = /^기타/;
// The parts of 일반책상*유리별도 and 소파(너비80cm이하) that name no special kind.
const ORDINARY_NAME_AFFIX_PATTERN = /^일반\s*|\s*\([^()]*\)|\*.*/g;

/** The ways to browse one district's fee table. */
export interface FeeCatalog {
  commonItems: FeeItem[];
  categories: string[];
  searchItems: (query: string) => FeeItem[];
}

function listCategories(items: FeeItem[]): string[] {
  const categories = [...new Set(items.map((item) => item.category))].sort();
  const isCatchAll = (category: string): boolean => CATCH_ALL_CATEGORY_PATTERN.test(category);
  return [
    ...categories.filter((category) => !isCatchAll(category)),
    ...categories.filter(isCatchAll),
  ];
}

function createSearchIndex(items: FeeItem[]): SearchIndex<FeeItem> {
  return new SearchIndex(items, ({ itemName, englishName, aliases, sizeLabel }) => ({
    names: [itemName],
    aliases: englishName ? [englishName, ...aliases] : aliases,
    keywords: [sizeLabel],
  }));
}

/** One item name can cover several things, such as a bed and a crib, which English names apart. */
export function getHeadingKey(item: FeeItem): string {
  return `${item.itemName}\n${getTranslatedName(item) ?? ''}`;
}

/** Puts the rows of each heading together where its first row is, with surcharges last. */
export function orderByHeading(items: FeeItem[]): FeeItem[] {
  const rowsByHeading = new Map<string, FeeItem[]>(items.map((item) => [getHeadingKey(item), []]));
  const baseRows = items.filter((item) => !item.isSurcharge);
  for (const item of [...baseRows, ...items.filter((row) => row.isSurcharge)]) {
    rowsByHeading.get(getHeadingKey(item))?.push(item);
  }
  return [...rowsByHeading.values()].flat();
}

/** A post's title, such as `퀸 침대 프레임`, seldom matches as a whole. Its words then do. */
export function searchByTitle({ searchItems }: FeeCatalog, title: string): FeeItem[] {
  const matches = searchItems(title);
  const words = title.split(/[\s,]+/).filter((word) => word.length > 1);
  return matches.length > 0 ? matches : [...new Set(words.flatMap(searchItems))];
}

/** Special kinds share the aliases of `name`, so a recliner would otherwise precede the sofa. */
function sortOrdinaryItemsFirst(items: FeeItem[], name: string): FeeItem[] {
  const ordinaryItems = items.filter(
    ({ itemName, englishName }) =>
      itemName.replace(ORDINARY_NAME_AFFIX_PATTERN, '') === name ||
      englishName?.toLowerCase() === name.toLowerCase(),
  );
  return [...new Set([...ordinaryItems, ...items])];
}

export function createFeeCatalog(items: FeeItem[]): FeeCatalog {
  const commonItems = COMMON_ITEM_NAMES.flatMap((name) =>
    sortOrdinaryItemsFirst(
      items.filter((item) => item.itemName === name || item.aliases.includes(name)),
      name,
    ),
  );
  // Built at the first keystroke, so that the screen opens without waiting for it.
  let searchIndex: SearchIndex<FeeItem> | undefined;
  return {
    commonItems: [...new Set(commonItems)],
    categories: listCategories(items),
    searchItems(query) {
      searchIndex ??= createSearchIndex(items);
      return sortOrdinaryItemsFirst(searchIndex.findItems(query), query);
    },
  };
}
