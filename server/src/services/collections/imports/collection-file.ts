import type { TableLayout } from '@holgabun/contracts/common/imports';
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
import { parseCellDate } from '../../../platform/spreadsheets/cell-date.ts';
import type { TableDefinition } from '../../../platform/spreadsheets/table-header.ts';
import type { Table, TableRecord } from '../../../platform/spreadsheets/table-reader.ts';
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
    ['note', /(비고|메모|특이사항|참고사항|notes?|remarks?|comments?)$/],
    ['result', /(결과|result)$/],
    ['result', /(상태|여부|현황|status|collected)$/],
    ['date', /(수거|처리|완료|방문)(일|일자|일시|날짜)$|^collect(ed|ion)(at|on|date)$/],
    ['date', /^(일자|일시|날짜|date)$/],
  ],
  ignoredHeaderPattern:
    /^(no|id|index|번호|연번|순번|품명|규격|수량|성명|이름|읍면동)$|(배출|신청|접수|신고|예정)(일자?|인|자)$|(품목|주소|장소|금액|수수료|담당자?|업체|연락처|전화번호|시간|시각)$/,
  isDataRow: (cells) => cells.some((text) => normalizeReservationNo(text) !== null),
};

export interface CollectionFile {
  /** One row for each reservation number. */
  rows: CollectionRow[];
  skippedRows: SkippedCollectionRow[];
}

type CollectionRecord = TableRecord<CollectionImportField>;

const TIME_PATTERN = /(오전|오후)? ?\d{1,2}:\d{2}(:\d{2})?/;

function getReasonText({ getText }: CollectionRecord): string {
  return [getText('reason'), getText('note')].filter(Boolean).join(' · ');
}

/** A blank result counts as collected only in a file that lists nothing but collected orders. */
function inferResult(
  record: CollectionRecord,
  { columns }: TableLayout,
): 'collected' | 'failed' | null {
  const reasonText = getReasonText(record);
  if (reasonText) {
    return parseCollectionResult(reasonText) === 'failed' ? 'failed' : null;
  }
  const isDateBlank = 'date' in columns && !record.getText('date');
  return 'result' in columns || isDateBlank ? null : 'collected';
}

/** A row with a time but no date counts as undated. */
function readVisitDate(text: string): Pick<CollectionRow, 'date' | 'time'> | null {
  return text.replace(TIME_PATTERN, '') ? parseCellDate(text) : { date: null, time: null };
}

function readRow(
  record: CollectionRecord,
  layout: TableLayout,
): CollectionRow | CollectionSkipReason {
  const { getText } = record;
  const reservationNo = normalizeReservationNo(getText('reservationNo'));
  if (!reservationNo) {
    return 'invalid_reservation_no';
  }
  if (record.hasExtraCells) {
    return 'extra_cells';
  }
  const visitDate = readVisitDate(getText('date'));
  if (!visitDate) {
    return 'unreadable_date';
  }
  const resultText = getText('result').replace(TIME_PATTERN, '');
  const result = resultText ? parseCollectionResult(resultText) : inferResult(record, layout);
  if (!result) {
    return resultText ? 'unreadable_result' : 'missing_result';
  }
  const row = { ...record.location, reservationNo, ...visitDate, failure: null };
  if (result === 'collected') {
    return row;
  }
  const reasonText = getReasonText(record);
  const reason = findFailureReason(`${resultText} ${reasonText}`) ?? 'other';
  const note = reasonText === reason ? '' : reasonText;
  const { data: failure } = collectionFailureSchema.safeParse({ reason, note });
  return failure ? { ...row, failure } : 'invalid_text';
}

function getVisitSortKey({ date, time }: CollectionRow): string {
  return `${date ?? ''} ${time ?? ''}`;
}

/**
 * An order can have several results. A collection is final, and of two equal results the later one
 * counts.
 */
function isRowPreferred(row: CollectionRow, otherRow: CollectionRow): boolean {
  if (Boolean(row.failure) !== Boolean(otherRow.failure)) {
    return !row.failure;
  }
  return getVisitSortKey(row) > getVisitSortKey(otherRow);
}

export function toSkippedRow(
  row: CollectionRow,
  reason: CollectionSkipReason,
): SkippedCollectionRow {
  return { sheetName: row.sheetName, rowNumber: row.rowNumber, reason, text: row.reservationNo };
}

export async function readCollectionFile(
  table: Table<CollectionImportField>,
): Promise<CollectionFile> {
  const rowsByReservationNo = new Map<string, CollectionRow>();
  const skippedRows: SkippedCollectionRow[] = [];
  for await (const record of table.readRecords()) {
    if (record.isTotal) {
      continue;
    }
    const row = readRow(record, table.layout);
    if (typeof row === 'string') {
      skippedRows.push({ ...record.location, reason: row, text: record.getExcerpt() });
      continue;
    }
    const earlierRow = rowsByReservationNo.get(row.reservationNo);
    const isPreferred = !earlierRow || isRowPreferred(row, earlierRow);
    if (isPreferred) {
      rowsByReservationNo.set(row.reservationNo, row);
    }
    if (earlierRow) {
      skippedRows.push(toSkippedRow(isPreferred ? earlierRow : row, 'duplicate'));
    }
  }
  return { rows: [...rowsByReservationNo.values()], skippedRows };
}
