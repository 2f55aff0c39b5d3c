import { writeXlsx } from 'hucre/xlsx';

export function createCsv(...lines) {
  return Buffer.from(lines.join('\n'));
}

export async function createXlsx(...sheets) {
  const namedSheets = sheets.map((sheet, index) => ({ name: `Sheet${index + 1}`, ...sheet }));
  return Buffer.from(await writeXlsx({ sheets: namedSheets }));
}
