import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addSizeFields } from '@holgabun/contracts/catalog/fee-lines';
import type { PricedFeeLabel } from '../../src/catalog/dictionary/fee-matching/fee-matcher.ts';
import { readFeeFile } from '../../src/catalog/fees/import/fee-file.ts';
import { FEE_TABLE_DEFINITION } from '../../src/catalog/fees/import/fee-table-definition.ts';
import { groupRows } from '../../src/platform/spreadsheets/row-iteration.ts';
import { openTable } from '../../src/platform/spreadsheets/table-reader.ts';

const SAMPLE_SIZE = 200;

/** Returns the rows of a national fee file by district code. */
export async function readFeeTables(filePath: string): Promise<Map<string, PricedFeeLabel[]>> {
  const table = await openTable(await readFile(filePath), FEE_TABLE_DEFINITION, {});
  const { rows } = await readFeeFile(table, undefined);
  const rowsByDistrict = await groupRows(rows, (row) => row.districtCode);
  return new Map(Array.from(rowsByDistrict, ([code, group]) => [code, addSizeFields(group)]));
}

/** Prints the same lines for the same `seed`. */
export function printSample(lines: string[], seed: string): void {
  const sample = lines
    .map((line) => ({ line, sortKey: hash('sha256', seed + line) }))
    .sort((left, right) => left.sortKey.localeCompare(right.sortKey))
    .slice(0, SAMPLE_SIZE)
    .map(({ line }) => line);
  console.log(sample.sort().join('\n'));
}
