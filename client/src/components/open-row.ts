import type { RecordType } from '@holgabun/contracts/common/records';
import { type Href, router } from 'expo-router';
import { type RowSummary, useOpenedRow } from '../store/opened-row';
import { getRecordHref } from '../utils/record-links';

/** Opens the detail screen at `href`, where `RowPreview` draws `row` without waiting for a response. */
export function openRow(href: Href, row: RowSummary): void {
  useOpenedRow.setState(row, true);
  router.push(href);
}

export function openRecordRow(row: RowSummary & { recordType: RecordType }): void {
  openRow(getRecordHref(row.recordType, row.id), row);
}
