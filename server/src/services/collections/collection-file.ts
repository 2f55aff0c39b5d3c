import {
  COLLECTION_IMPORT_FIELDS,
  type CollectionImportField,
  type CollectionRow,
  type CollectionSkipReason,
  REQUIRED_COLLECTION_IMPORT_FIELDS,
  type SkippedCollectionRow,
} from '@holgabun/contracts/orders/collection-imports';
import { collectionFailureSchema } from '@holgabun/contracts/orders/orders';
import { normalizeReservationNo } from '@holgabun/contracts/orders/reservation-number';
import { parseCellDate } from '../../platform/spreadsheets/cell-date.ts';
import type { TableDefinition } from '../../platform/spreadsheets/table-header.ts';
import type { Table, TableRecord } from '../../platform/spreadsheets/table-reader.ts';
import { findFailureReason, parseCollectionResult } from './collection-text.ts';

export const COLLECTION_TABLE_DEFINITION: TableDefinition<CollectionImportField> = {
  fields: COLLECTION_IMPORT_FIELDS,
  requiredFields: REQUIRED_COLLECTION_IMPORT_FIELDS,
  significantFields: ['result'],
  headerPatterns: [
    ['reservationNo', /예약번호$|^reservation(no|number|id)?$/],
    ['reservationNo', /(접수|신고|필증|배출|신청|스티커)번호$/],
    // A bare list has a reservation number where the header would be.
    ['reservationNo', /^[a-z]{4}\d{8}$/],
    ['reason', /(사유|이유|reason)$/],
    ['result', /(결과|result)$/],
    ['result', /(상태|여부|현황|status|collected)$/],
    ['date', /(수거|처리|완료|방문)(일|일자|일시|날짜)$|^collect(ed|ion)(at|on|date)$/],
    ['date', /^(일자|일시|날짜|date)$/],
  ],
  ignoredHeaderPattern:
    /^(no|id|index|번호|연번|순번|품명|규격|수량|성명|이름)$|(배출|신청|접수|신고|예정)(일자?|인|자)$|(품목|주소|장소|금액|수수료|담당자?|업체|연락처|전화번호)$/,
  isDataRow: (cells) => cells.some((text) => normalizeReservationNo(text) !== null),
};

export interface CollectionFile {
  /** One row for each reservation number. */
  rows: CollectionRow[];
  skippedRows: SkippedCollectionRow[];
}

type CollectionRecord = TableRecord<CollectionImportField>;

/** Collected is final, so a row that leaves its result blank must show the result in another way. */
function inferResult(
  { getText }: CollectionRecord,
  hasResultColumn: boolean,
): 'collected' | 'failed' | null {
  if (getText('reason')) {
    return findFailureReason(getText('reason')) ? 'failed' : null;
  }
  return !hasResultColumn || getText('date') ? 'collected' : null;
}

function readRow(
  record: CollectionRecord,
  hasResultColumn: boolean,
): CollectionRow | CollectionSkipReason {
  const { getText } = record;
  const reservationNo = normalizeReservationNo(getText('reservationNo'));
  if (!reservationNo) {
    return 'invalid_reservation_no';
  }
  if (record.hasExtraCells) {
    return 'extra_cells';
  }
  const cellDate = getText('date') ? parseCellDate(getText('date')) : { date: null, time: null };
  if (!cellDate) {
    return 'unreadable_date';
  }
  const resultText = getText('result');
  const result = resultText
    ? parseCollectionResult(resultText)
    : inferResult(record, hasResultColumn);
  if (!result) {
    return resultText ? 'unreadable_result' : 'missing_result';
  }
  const row = { ...record.location, reservationNo, ...cellDate, failure: null };
  if (result === 'collected') {
    return row;
  }
  const reason = findFailureReason(`${resultText} ${getText('reason')}`) ?? 'other';
  const note = getText('reason') === reason ? '' : getText('reason');
  const { data: failure } = collectionFailureSchema.safeParse({ reason, note });
  return failure ? { ...row, failure } : 'invalid_text';
}

export function toSkippedRow(
  row: CollectionRow,
  reason: CollectionSkipReason,
): SkippedCollectionRow {
  return { sheetName: row.sheetName, rowNumber: row.rowNumber, reason, text: row.reservationNo };
}

/** A crew can come twice. Of the rows for one number, the first with the latest date counts. */
export async function readCollectionFile(
  table: Table<CollectionImportField>,
): Promise<CollectionFile> {
  const hasResultColumn = 'result' in table.layout.columns;
  const rowsByReservationNo = new Map<string, CollectionRow>();
  const skippedRows: SkippedCollectionRow[] = [];
  for await (const record of table.readRecords()) {
    const row = readRow(record, hasResultColumn);
    if (typeof row === 'string') {
      skippedRows.push({ ...record.location, reason: row, text: record.getExcerpt() });
      continue;
    }
    const earlierRow = rowsByReservationNo.get(row.reservationNo);
    const isLatest = !earlierRow || (row.date ?? '') > (earlierRow.date ?? '');
    if (isLatest) {
      rowsByReservationNo.set(row.reservationNo, row);
    }
    if (earlierRow) {
      skippedRows.push(toSkippedRow(isLatest ? earlierRow : row, 'duplicate'));
    }
  }
  return { rows: [...rowsByReservationNo.values()], skippedRows };
}
