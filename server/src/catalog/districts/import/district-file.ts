import type { District } from '@holgabun/contracts/addresses/districts';
import { removeDuplicates } from '@holgabun/contracts/common/fields';
import type {
  DistrictImportField,
  ImportedDistrict,
  SkippedDistrictRow,
} from '@holgabun/contracts/districts/district-imports';
import { districtDetailsSchema, type Office } from '@holgabun/contracts/districts/profiles';
import type { DistrictScope } from '../../../platform/http/district-scope.ts';
import type { Table } from '../../../platform/spreadsheets/table-reader.ts';
import { listNeighborhoods } from '../../geo/boundaries.ts';
import { groupByKeys } from '../../group-by-keys.ts';
import { type DistrictRow, parseDistrictRow } from './district-rows.ts';

export interface DistrictFile {
  districts: ImportedDistrict[];
  skippedRows: SkippedDistrictRow[];
}

// A resident cannot tell which of many texts applies to their zone.
const MAX_NOTICE_TEXT_COUNT = 2;

/** The file keeps a zone's earlier rows beside its current one. */
function listNewestRows(rows: DistrictRow[]): DistrictRow[] {
  const newestDate = rows
    .map((row) => row.referenceDate)
    .sort()
    .at(-1);
  return rows.filter((row) => row.referenceDate === newestDate);
}

/** Returns the office that most of the newest rows name. A tie goes to the lowest phone number. */
function selectMainOffice(rows: DistrictRow[]): Office {
  const newestRows = listNewestRows(rows).sort((left, right) =>
    left.departmentPhone.localeCompare(right.departmentPhone),
  );
  const groups = [...groupByKeys(newestRows, (row) => [row.departmentPhone]).values()];
  const [largestGroup] = groups.sort((left, right) => right.length - left.length);
  const { departmentName = '', departmentPhone = '' } = largestGroup?.[0] ?? {};
  return { departmentName, departmentPhone };
}

/** 미수거일 is about household waste in general, so the notice says so and decides no date. */
function formatNotice(rows: DistrictRow[]): string {
  const currentRows = [...groupByKeys(rows, (row) => [row.zoneName]).values()].flatMap(
    listNewestRows,
  );
  const texts = removeDuplicates(currentRows.map((row) => row.noCollectionDays))
    .filter(Boolean)
    .sort();
  if (texts.length === 0) {
    return '';
  }
  const heading =
    texts.length === 1 ? '생활쓰레기 미수거일' : '생활쓰레기 미수거일(구역에 따라 다를 수 있음)';
  const notice = districtDetailsSchema.shape.notice.safeParse(`${heading}: ${texts.join(' / ')}`);
  return notice.success && texts.length <= MAX_NOTICE_TEXT_COUNT
    ? notice.data
    : '생활쓰레기 미수거일은 구역마다 달라요. 담당 부서에 문의해 주세요.';
}

function summarizeDistrict(district: District, rows: DistrictRow[]): ImportedDistrict {
  const areaNames = [
    ...district.wardNames,
    ...listNeighborhoods(district.code).map((neighborhood) => neighborhood.name),
  ];
  // A local office carries the name of its area: 흥덕면사무소, 진해구 환경미화과.
  const rowsByAreaName = groupByKeys(rows, ({ departmentName }) => [
    areaNames.find((name) => ` ${departmentName}`.includes(` ${name}`)),
  ]);
  const localOffices = areaNames.flatMap((areaName) => {
    const areaRows = rowsByAreaName.get(areaName);
    return areaRows ? [{ areaName, ...selectMainOffice(areaRows) }] : [];
  });
  return {
    districtCode: district.code,
    ...selectMainOffice(rowsByAreaName.get(undefined) ?? rows),
    notice: formatNotice(rows),
    localOffices,
  };
}

/** Reduces the rows of each district in `scope` to its contacts and notice. */
export async function readDistrictFile(
  table: Table<DistrictImportField>,
  scope: DistrictScope,
): Promise<DistrictFile> {
  const rows: DistrictRow[] = [];
  const skippedRows: SkippedDistrictRow[] = [];
  for await (const record of table.readRecords()) {
    const result = parseDistrictRow(record, scope);
    if (typeof result === 'string') {
      skippedRows.push({ ...record.location, reason: result, text: record.getExcerpt() });
    } else {
      rows.push(result);
    }
  }
  const districts = [...groupByKeys(rows, (row) => row.districts)]
    .map(([district, districtRows]) => summarizeDistrict(district, districtRows))
    .sort((left, right) => left.districtCode.localeCompare(right.districtCode));
  return { districts, skippedRows };
}
