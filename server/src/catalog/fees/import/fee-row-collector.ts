import type { District } from '@holgabun/contracts/addresses/districts';
import type {
  FeeImportField,
  FeeSkipReason,
  ImportedFeeRow,
  SkippedFeeRow,
} from '@holgabun/contracts/catalog/fee-imports';
import { feeItemFieldsSchema, MAX_FEE_KRW } from '@holgabun/contracts/catalog/fees';
import { type DistrictScope, isDistrictInScope } from '../../../platform/http/district-scope.ts';
import type { TableRecord } from '../../../platform/spreadsheets/table-reader.ts';
import { findUnitKrw, isFreeText, parseCategoryHeading, parseFee } from './fee-text.ts';
import { resolveRowDistrict } from './row-district.ts';
import { EMPTY_LABELS, readRowLabels, type RowLabels } from './row-labels.ts';
import { PARENTHESIZED_PATTERN } from './wrapped-sizes.ts';

const DEFAULT_CATEGORY = '기타';
// A spreadsheet's error value, or what a decoder writes for bytes that are invalid in its encoding.
const DAMAGED_TEXT_PATTERN = /^#(N\/A|[A-Z/0]+[!?])$|\ufffd/;

/** A skipped row that still names an item. The stored fee of that item stays. */
export type UnpricedRow = Omit<ImportedFeeRow, 'category' | 'feeKrw'>;

type FeeRecord = TableRecord<FeeImportField>;

/** Turns the records of a fee file into fee rows. A record can depend on those above it. */
export class FeeRowCollector {
  readonly rows: ImportedFeeRow[] = [];
  readonly skippedRows: SkippedFeeRow[] = [];
  readonly unpricedRows: UnpricedRow[] = [];

  private sheetName?: string | null;
  /** A sheet that names no unit has that of the sheet before it. */
  private unitKrw = 1;
  private labels = EMPTY_LABELS;
  /** With its suffix, which `labels.itemName` lacks. */
  private itemName = '';
  private itemStartIndex = 0;
  private headingCategory = '';
  private followsHeading = false;
  private readonly districtsByName = new Map<string, District | FeeSkipReason>();

  constructor(
    private readonly selectedDistrict: District | undefined,
    private readonly scope: DistrictScope,
  ) {}

  addRecord(record: FeeRecord): void {
    if (record.location.sheetName !== this.sheetName) {
      this.startSheet(record);
    }
    if (record.isTotal) {
      this.skipRecord(record, 'heading_or_note');
      return;
    }
    this.updateLabels(record);
    const row = this.isHeadingOrNote(record) ? this.readHeading(record) : this.readRow(record);
    if (typeof row === 'string') {
      this.skipRecord(record, row);
      this.addUnpricedRow(record);
    } else {
      this.rows.push(row);
    }
  }

  private skipRecord(record: FeeRecord, reason: FeeSkipReason): void {
    this.skippedRows.push({ ...record.location, reason, text: record.getExcerpt() });
  }

  private addUnpricedRow({ location }: FeeRecord): void {
    const district = this.resolveDistrict();
    if (typeof district !== 'string') {
      const { itemName, labels } = this;
      const districtCode = district.code;
      this.unpricedRows.push({ ...location, districtCode, itemName, sizeLabel: labels.sizeLabel });
    }
  }

  private startSheet({ location, sheetTitles, headers }: FeeRecord): void {
    const [category = '', otherCategory] = new Set(
      sheetTitles.flatMap((title) => parseCategoryHeading(title) ?? []),
    );
    this.sheetName = location.sheetName;
    this.unitKrw = findUnitKrw([...sheetTitles, ...headers]) ?? this.unitKrw;
    this.labels = EMPTY_LABELS;
    this.itemName = '';
    this.headingCategory = otherCategory ? '' : category;
  }

  /** A printed table wraps a name over two rows: `쇼파`, then `(안락의자)`. */
  private updateLabels(record: FeeRecord): void {
    const previousLabels = this.labels;
    this.labels = readRowLabels(record, previousLabels);
    const { itemName } = this.labels;
    if (itemName === previousLabels.itemName) {
      return;
    }
    const joinedName = this.itemName + itemName;
    if (
      this.isNameSuffix(this.labels) &&
      feeItemFieldsSchema.shape.itemName.safeParse(joinedName).success
    ) {
      this.itemName = joinedName;
      for (const row of this.rows.slice(this.itemStartIndex)) {
        row.itemName = joinedName;
      }
    } else {
      this.itemName = itemName;
      this.itemStartIndex = this.rows.length;
    }
  }

  /** Rows that name their district come from a database in any order, so each stands alone. */
  private isNameSuffix({ districtName, itemName }: RowLabels): boolean {
    return !districtName && PARENTHESIZED_PATTERN.test(itemName);
  }

  private isHeadingOrNote({ getText }: FeeRecord): boolean {
    const namesItemInCategory = getText('category') && getText('itemName');
    return !(
      getText('feeKrw') ||
      getText('sizeLabel') ||
      getText('chargeType') ||
      namesItemInCategory
    );
  }

  /** A heading is the category of the rows below it. Consecutive headings are only a list of categories. */
  private readHeading({ getText }: FeeRecord): FeeSkipReason {
    const category = parseCategoryHeading(getText('itemName'));
    if (category) {
      this.headingCategory = this.followsHeading ? '' : category;
      this.followsHeading = true;
    }
    return 'heading_or_note';
  }

  private readFee({ getText }: FeeRecord): number | FeeSkipReason {
    if (!getText('feeKrw')) {
      return isFreeText(getText('chargeType')) ? 0 : 'missing_fee';
    }
    const feeKrw = parseFee(getText('feeKrw'), this.unitKrw);
    return feeKrw === null || feeKrw > MAX_FEE_KRW ? 'unreadable_fee' : feeKrw;
  }

  private resolveDistrict(): District | FeeSkipReason {
    const name = `${this.labels.provinceName}/${this.labels.districtName}`;
    const district =
      this.districtsByName.get(name) ?? resolveRowDistrict(this.labels, this.selectedDistrict);
    this.districtsByName.set(name, district);
    const isOutsideScope =
      typeof district !== 'string' && !isDistrictInScope(this.scope, district.code);
    return isOutsideScope ? 'other_district' : district;
  }

  private readRow(record: FeeRecord): ImportedFeeRow | FeeSkipReason {
    this.followsHeading = false;
    if (record.hasExtraCells) {
      return 'extra_cells';
    }
    const district = this.resolveDistrict();
    if (typeof district === 'string') {
      return district;
    }
    if (!this.itemName) {
      return 'missing_item_name';
    }
    const feeKrw = this.readFee(record);
    if (typeof feeKrw === 'string') {
      return feeKrw;
    }
    const { data: fields } = feeItemFieldsSchema.safeParse({
      category: this.labels.category || this.headingCategory || DEFAULT_CATEGORY,
      itemName: this.itemName,
      sizeLabel: this.labels.sizeLabel,
      feeKrw,
    });
    if (
      !fields ||
      Object.values(fields).some((value) => DAMAGED_TEXT_PATTERN.test(String(value)))
    ) {
      return 'invalid_text';
    }
    const { category, itemName, sizeLabel } = fields;
    const { sheetName, rowNumber } = record.location;
    return {
      districtCode: district.code,
      category,
      itemName,
      sizeLabel,
      feeKrw,
      sheetName,
      rowNumber,
    };
  }
}
