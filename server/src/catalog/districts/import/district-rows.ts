import { parseRegion } from '@holgabun/contracts/addresses/address-text';
import type { District } from '@holgabun/contracts/addresses/districts';
import {
  DISTRICT_IMPORT_FIELDS,
  type DistrictImportField,
  REQUIRED_DISTRICT_IMPORT_FIELDS,
  type SkippedDistrictRow,
} from '@holgabun/contracts/districts/district-imports';
import { districtDetailsSchema, type Office } from '@holgabun/contracts/districts/profiles';
import { type DistrictScope, isDistrictInScope } from '../../../platform/http/district-scope.ts';
import { parseCellDate } from '../../../platform/spreadsheets/cell-date.ts';
import type { TableDefinition } from '../../../platform/spreadsheets/table-header.ts';
import type { TableRecord } from '../../../platform/spreadsheets/table-reader.ts';

/** One collection zone of the interior ministry's 생활쓰레기배출정보. */
export interface DistrictRow extends Office {
  /** A row of an abolished district applies to each of its successors. */
  districts: District[];
  zoneName: string;
  noCollectionDays: string;
  /** `YYYY-MM-DD`, or an empty string. */
  referenceDate: string;
}

// What districts write in a cell that has no value.
const PLACEHOLDER_PATTERN =
  /^([-.]*|(해당 ?(사항)? ?)?없음|미운영|별도 ?안내|기타 ?문의|n\/?a|#\S+)$/i;
const detailSchemas = districtDetailsSchema.shape;

export const DISTRICT_TABLE_DEFINITION: TableDefinition<DistrictImportField> = {
  fields: DISTRICT_IMPORT_FIELDS,
  requiredFields: REQUIRED_DISTRICT_IMPORT_FIELDS,
  significantFields: [],
  headerPatterns: [
    ['provinceName', /^(시도|광역시도|province)(명|name)?$/],
    ['districtName', /^(시군구|시군|자치구|지자체|district)(명|name)?$/],
    ['departmentPhone', /(전화|전화번호|연락처|phone)$/],
    ['departmentName', /(부서|department)(명|name)?$/],
    ['noCollectionDays', /미수거일$/],
    ['zoneName', /대상지역명?$/],
    ['referenceDate', /기준일자?$/],
  ],
  ignoredHeaderPattern: /^(연번|순번|관리번호)$|코드$/,
  isDataRow: (cells) => cells.some((text) => /^[\d-]{8,}$/.test(text)),
};

/** Returns no district for a name that several provinces have. */
function listNamedDistricts(regionText: string): District[] {
  const { districts, isDistrictNamed } = parseRegion(regionText);
  const provinceCount = new Set(districts.map((district) => district.province)).size;
  return isDistrictNamed && provinceCount === 1 ? districts : [];
}

/** Seoul has one area code, so a number of its districts can omit it. */
function parsePhone(text: string, districts: District[]): string | undefined {
  const isSeoulLocalNumber = districts[0]?.isCapital && /^[2-9]\d{2,3}-?\d{4}$/.test(text);
  return detailSchemas.departmentPhone.safeParse(isSeoulLocalNumber ? `02${text}` : text).data;
}

/** Reads one row, or returns why it cannot be imported. */
export function parseDistrictRow(
  record: TableRecord<DistrictImportField>,
  scope: DistrictScope,
): DistrictRow | SkippedDistrictRow['reason'] {
  const readCell = (field: DistrictImportField): string =>
    record.getText(field).replace(PLACEHOLDER_PATTERN, '');

  if (record.hasExtraCells) {
    return 'extra_cells';
  }
  const namedDistricts = listNamedDistricts(
    `${readCell('provinceName')} ${readCell('districtName')}`,
  );
  const districts = namedDistricts.filter(({ code }) => isDistrictInScope(scope, code));
  if (districts.length === 0) {
    return namedDistricts.length === 0 ? 'unknown_district' : 'other_district';
  }
  const departmentPhone = parsePhone(readCell('departmentPhone'), districts);
  if (!departmentPhone) {
    return 'invalid_phone';
  }
  const departmentName = detailSchemas.departmentName.safeParse(readCell('departmentName')).data;
  const noCollectionDays = detailSchemas.notice.safeParse(readCell('noCollectionDays')).data;
  if (departmentName === undefined || noCollectionDays === undefined) {
    return 'invalid_text';
  }
  const referenceDate = readCell('referenceDate') && parseCellDate(readCell('referenceDate'))?.date;
  if (referenceDate === undefined) {
    return 'unreadable_date';
  }
  return {
    districts,
    departmentName,
    departmentPhone,
    zoneName: readCell('zoneName'),
    // The ministry's standard separates the values of a cell with a plus sign.
    noCollectionDays: noCollectionDays.replace(/ ?[+,] ?/g, ', '),
    referenceDate,
  };
}
