import type { District } from '@holgabun/contracts/addresses/districts';
import type {
  FeeImportField,
  FeeSkipReason,
  ImportedFeeRow,
  SkippedFeeRow,
} from '@holgabun/contracts/catalog/fee-imports';
import { feeItemFieldsSchema, MAX_FEE_KRW } from '@holgabun/contracts/catalog/fees';
import type { TableRecord } from '../../../platform/spreadsheets/table-reader.ts';
import { isFreeText, parseFee, removeNameLetterSpacing } from './fee-text.ts';
import { resolveRowDistrict } from './row-district.ts';
import { EMPTY_LABELS, readRowLabels, type RowLabels } from './row-labels.ts';

const DEFAULT_CATEGORY = '기타';
const CATEGORY_HEADING_PATTERN =
  /^(?:[가-하]\.)?[^가-힣]*([가-힣 ·]{0,10}(?:류|제품|용품|가구|가전|기타))[^가-힣]*$/;
const NAME_SUFFIX_PATTERN = /^\([^()]+\)$/;
// What a decoder writes for bytes that are invalid in the file's encoding.
const REPLACEMENT_CHARACTER = '\ufffd';

type FeeRecord = TableRecord<FeeImportField>;

/** Turns the records of a fee file into fee rows. A record can depend on those above it. */
export class FeeRowCollector {
  readonly rows: ImportedFeeRow[] = [];
  readonly skippedRows: SkippedFeeRow[] = [];

  private sheetName: string | null = null;
  private labels = EMPTY_LABELS;
  /** With its suffix, which `labels.itemName` lacks. */
  private itemName = '';
  private itemStartIndex = 0;
  private headingCategory = '';
  private followsHeading = false;
  private readonly districtsByName = new Map<string, District | FeeSkipReason>();

  constructor(
    private readonly unitKrw: number,
    private readonly selectedDistrict?: District,
  ) {}

  addRecord(record: FeeRecord): void {
    if (record.location.sheetName !== this.sheetName) {
      this.startSheet(record.location.sheetName);
    }
    const row = this.readRecord(record);
    if (typeof row === 'string') {
      this.skippedRows.push({ ...record.location, reason: row, text: record.getExcerpt() });
    } else {
      this.rows.push(row);
    }
  }

  private readRecord(record: FeeRecord): ImportedFeeRow | FeeSkipReason {
    if (record.isTotal) {
      return 'heading_or_note';
    }
    this.updateLabels(record);
    return this.isHeadingOrNote(record) ? this.readHeading(record) : this.readRow(record);
  }

  private startSheet(sheetName: string | null): void {
    this.sheetName = sheetName;
    this.labels = EMPTY_LABELS;
    this.itemName = '';
    this.headingCategory = CATEGORY_HEADING_PATTERN.exec(sheetName ?? '')?.[1] ?? '';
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
    return !districtName && NAME_SUFFIX_PATTERN.test(itemName);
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
    const text = removeNameLetterSpacing(getText('itemName'));
    const category = CATEGORY_HEADING_PATTERN.exec(text)?.[1];
    if (category) {
      this.headingCategory = this.followsHeading ? '' : category.trim();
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
    return district;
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
    if (!fields || Object.values(fields).join().includes(REPLACEMENT_CHARACTER)) {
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
