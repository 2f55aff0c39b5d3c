import type { FeeImportField } from '@holgabun/contracts/catalog/fee-imports';
import type { TableRecord } from '../../../platform/spreadsheets/table-reader.ts';

// A size cannot end with a dimension, a conjunction or an open parenthesis.
const UNFINISHED_SIZE_PATTERN =
  /(긴 ?[면쪽변]이?|높이|길이|너비|(?<!\d ?)폭|가로|세로|지름|직경|두께|(?<![대소])용량|또는|및|[~∼×]|\([^)]*)$/;
const SIZE_CONTINUATION_PATTERN = /^(이상|이하|미만|초과|또는|및|[~∼×])/;
export const PARENTHESIZED_PATTERN = /^\([^()]+\)$/;

type FeeRecord = TableRecord<FeeImportField>;

function isWrappedSize(first: FeeRecord, second: FeeRecord): boolean {
  const firstLine = first.getText('sizeLabel');
  const secondLine = second.getText('sizeLabel');
  // Rows that name their district come from a database, which wraps nothing.
  if (!firstLine || !secondLine || second.getText('districtName')) {
    return false;
  }
  const name = second.getText('itemName');
  const isSameItem =
    ['', first.getText('itemName')].includes(name) || PARENTHESIZED_PATTERN.test(name);
  const isNextRow = second.location.rowNumber === first.location.rowNumber + 1;
  const [fee, otherFee] = [first.getText('feeKrw'), second.getText('feeKrw')].filter(Boolean);
  if (!isSameItem || !isNextRow || !fee) {
    return false;
  }
  const isUnfinished =
    (UNFINISHED_SIZE_PATTERN.test(firstLine) && !UNFINISHED_SIZE_PATTERN.test(secondLine)) ||
    SIZE_CONTINUATION_PATTERN.test(secondLine);
  // An xlsx file repeats a merged fee cell in both rows.
  return otherFee
    ? otherFee === fee && isUnfinished
    : isUnfinished || PARENTHESIZED_PATTERN.test(secondLine);
}

function mergeRecords(first: FeeRecord, second: FeeRecord): FeeRecord {
  function getText(field: FeeImportField): string {
    const texts = [...new Set([first.getText(field), second.getText(field)])].filter(Boolean);
    return texts.join(field === 'sizeLabel' ? ' ' : '');
  }
  return { ...first, getText, hasExtraCells: first.hasExtraCells || second.hasExtraCells };
}

/** A printed table wraps one size over two rows: `가장 긴면`, then `1m 미만`. */
export async function* joinWrappedSizes(
  records: AsyncIterable<FeeRecord>,
): AsyncGenerator<FeeRecord> {
  let previous: FeeRecord | undefined;
  for await (const record of records) {
    if (previous && isWrappedSize(previous, record)) {
      previous = mergeRecords(previous, record);
      continue;
    }
    if (previous) {
      yield previous;
    }
    previous = record;
  }
  if (previous) {
    yield previous;
  }
}
