export const KEY_COLUMNS = [
  'roadKey',
  'mainNo',
  'subNo',
  'isUnderground',
  'districtCode',
  'areaName',
] as const;
export const VALUE_COLUMNS = [
  'roadName',
  'buildingName',
  'nameKey',
  'lat',
  'lng',
  'isApproximate',
] as const;
export const BUILDING_COLUMNS = [...KEY_COLUMNS, ...VALUE_COLUMNS];

export function quoteColumns(columnNames: readonly string[]): string {
  return columnNames.map((name) => `"${name}"`).join(', ');
}

export function qualifyColumns(tableName: string, columnNames: readonly string[]): string {
  return columnNames.map((name) => `${tableName}."${name}"`).join(', ');
}
