import type { FeeImportField } from '@holgabun/contracts/catalog/fee-imports';
import type { TableRecord } from '../../../platform/spreadsheets/table-reader.ts';
import { removeNameLetterSpacing, removeSizeLetterSpacing } from './fee-text.ts';

const DITTO_PATTERN = /^(〃|″|"|상동)$/;
const NO_SIZE_PATTERN = /^[-–—]$/;

export interface RowLabels {
  provinceName: string;
  districtName: string;
  category: string;
  itemName: string;
  sizeLabel: string;
}

export const EMPTY_LABELS: RowLabels = {
  provinceName: '',
  districtName: '',
  category: '',
  itemName: '',
  sizeLabel: '',
};

/** From the widest group to the narrowest. */
const GROUP_FIELDS = ['provinceName', 'districtName', 'category', 'itemName'] as const;

/**
 * CSV saves a merged cell as its text followed by blanks. A blank therefore repeats the label above
 * it, unless a wider group starts in this row.
 */
export function readRowLabels(record: TableRecord<FeeImportField>, previous: RowLabels): RowLabels {
  const sizeText = removeSizeLetterSpacing(record.getText('sizeLabel')).replace(
    NO_SIZE_PATTERN,
    '',
  );
  const labels = {
    ...previous,
    sizeLabel: DITTO_PATTERN.test(sizeText) ? previous.sizeLabel : sizeText,
  };
  let isNewGroup = false;
  for (const field of GROUP_FIELDS) {
    const text = removeNameLetterSpacing(record.getText(field));
    const repeatsPrevious = DITTO_PATTERN.test(text) || (text === '' && !isNewGroup);
    if (!repeatsPrevious && text !== previous[field]) {
      labels[field] = text;
      isNewGroup = true;
    }
  }
  return labels;
}
