// An item ends at a line break or a comma, except for a comma in parentheses or in `1,200`.
const ITEM_PATTERN = /(?:\([^()\n]*\)|\d,(?=\d{3})|[^,\n])+/g;

/** Splits the `items` text of a request into one entry for each item. */
export function splitItems(items: string): string[] {
  return (items.match(ITEM_PATTERN) ?? []).map((item) => item.trim()).filter(Boolean);
}

/** Returns `items` on one line, for a list row, a chat title or a notification. */
export function formatItemsTitle(items: string): string {
  return splitItems(items).join(', ');
}
