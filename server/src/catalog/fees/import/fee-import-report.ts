import { formatDistrictName, getDistrict } from '@holgabun/contracts/addresses/districts';
import type {
  FeeImportReport,
  ImportedFeeRow,
  SkippedFeeRow,
} from '@holgabun/contracts/catalog/fee-imports';
import type { FeeItemFields, FeeRow } from '@holgabun/contracts/catalog/fees';
import { compareRowLocations, toRowList } from '@holgabun/contracts/common/imports';
import type { FeeTableDiff } from './fee-table-diff.ts';

/** What an import does to the table of one district. */
export interface DistrictPlan extends FeeTableDiff {
  districtCode: string;
  /** With `kept`, the table after the import. */
  rows: ImportedFeeRow[];
  duplicateRows: ImportedFeeRow[];
  sampleRows: FeeRow[];
  severalFeeGroups: [ImportedFeeRow, ...ImportedFeeRow[]][];
}

function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function describeFeeRow({ category, itemName, sizeLabel, feeKrw }: FeeItemFields): string {
  return [category, itemName, sizeLabel, String(feeKrw)].filter(Boolean).join(' | ');
}

function toSkippedDuplicate(row: ImportedFeeRow): SkippedFeeRow {
  const { sheetName, rowNumber } = row;
  return { sheetName, rowNumber, reason: 'duplicate', text: describeFeeRow(row) };
}

/** Rows of other districts go last, so that a truncated list keeps the other reasons. */
function compareSkippedRows(first: SkippedFeeRow, second: SkippedFeeRow): number {
  const getRank = (row: SkippedFeeRow): number => (row.reason === 'other_district' ? 1 : 0);
  return getRank(first) - getRank(second) || compareRowLocations(first, second);
}

export function createFeeImportReport(
  plans: readonly DistrictPlan[],
  skippedRows: readonly SkippedFeeRow[],
): FeeImportReport {
  const duplicates = plans.flatMap((plan) => plan.duplicateRows.map(toSkippedDuplicate));
  const severalFees = plans
    .flatMap((plan) => plan.severalFeeGroups)
    .map((group) => {
      const { feeKrw, ...item } = group[0];
      return { ...item, feesKrw: group.map((row) => row.feeKrw) };
    });
  return {
    districts: plans.map(({ districtCode, rows, kept }) => ({
      districtCode,
      districtName: formatDistrictName(getDistrict(districtCode)),
      itemCount: rows.length + kept.length,
      feeSumKrw: sumBy([...rows, ...kept], (row) => row.feeKrw),
    })),
    added: toRowList(plans.flatMap((plan) => plan.added)),
    changed: toRowList(plans.flatMap((plan) => plan.changed)),
    removed: toRowList(plans.flatMap((plan) => plan.removed)),
    kept: toRowList(plans.flatMap((plan) => plan.kept)),
    skipped: toRowList([...skippedRows, ...duplicates].sort(compareSkippedRows)),
    severalFees: toRowList(severalFees),
    unchangedCount: sumBy(
      plans,
      (plan) => plan.rows.length - plan.added.length - plan.changed.length,
    ),
    replacedSampleCount: sumBy(plans, (plan) => plan.sampleRows.length),
  };
}
