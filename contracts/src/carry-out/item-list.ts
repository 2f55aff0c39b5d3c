// A comma ends an item, except in parentheses or in a number such as `1,200`.
const ITEM_PATTERN = /(?:\((?:[^()]|\([^()]*\))*\)|\d,(?=\d{3})|[^,])+/g;

/** Splits the `items` text of a request at its line breaks or, if it has none, at its commas. */
export function splitItems(items: string): string[] {
  const parts = items.includes('\n') ? items.split('\n') : (items.match(ITEM_PATTERN) ?? []);
  return parts.map((item) => item.trim()).filter(Boolean);
}

/** Returns `items` on one line, for a list row, a chat title or a notification. */
export function formatItemsTitle(items: string): string {
  return splitItems(items).join(', ');
}
