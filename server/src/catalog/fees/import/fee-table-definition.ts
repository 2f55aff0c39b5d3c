import {
  FEE_IMPORT_FIELDS,
  type FeeImportField,
  REQUIRED_FEE_IMPORT_FIELDS,
} from '@holgabun/contracts/catalog/fee-imports';
import type { TableDefinition } from '../../../platform/spreadsheets/table-header.ts';
import { parseFee } from './fee-text.ts';

export const FEE_TABLE_DEFINITION: TableDefinition<FeeImportField> = {
  fields: FEE_IMPORT_FIELDS,
  requiredFields: REQUIRED_FEE_IMPORT_FIELDS,
  significantFields: ['sizeLabel'],
  headerPatterns: [
    ['provinceName', /^(시도|광역시도|province)(명|name)?$/],
    ['districtName', /^(시군구|시군|구군|군구|자치구|지자체|district)(명|name)?$/],
    ['chargeType', /유무료|유료여부|무료여부/],
    ['feeKrw', /(수수료|금액|가격|단가|요금|비용|처리비|부과액|fee|price)(원|액|krw)?$/],
    ['sizeLabel', /규격|크기|사이즈|^size|^spec/],
    ['sizeLabel', /설명$|(세부|상세)(내용|내역|사항|기준)$/],
    ['itemName', /세부품[목명]|상세품[목명]/],
    ['itemName', /(폐기물|품목|품)(명|명칭|이름)$|^(item|itemname|name|명칭)$/],
    ['itemName', /(품목|물품)별?$/],
    ['itemName', /(소분류|종류|항목|폐기물)[명별]?$/],
    ['category', /대분류/],
    ['category', /(분류|카테고리|category)[명별]?$/],
    ['category', /(구분|유형|종별|유별)[명별]?$/],
    // Beside a more detailed item column, these name the group of items.
    ['category', /(품목|품목군|종류)[명별]?$/],
  ],
  ignoredHeaderPattern:
    /^(no|id|index|연번|순번|순서|단위|비고|참고|메모|notes?)$|(번호|코드|일자|기준일|기관명?|부서명?|연락처)$/,
  isDataRow: (cells) => cells.some((text) => parseFee(text) !== null),
};
