import { getItemStem } from '../fee-lines.ts';
import type { SizedRow } from './size-selection.ts';

export type PartName =
  | 'mattress'
  | 'bed_frame'
  | 'headboard'
  | 'glass'
  | 'mirror'
  | 'chair'
  | 'drawer'
  | 'outdoor_unit'
  | 'surcharge';

interface PartRule {
  name: PartName;
  /** Finds the part in a label. */
  wordPattern: RegExp;
  /** Items that usually have the part, even where their label does not mention it. */
  ownerPattern?: RegExp;
  /** Finds the part's own rows by item name and size. */
  rowPattern: RegExp;
}

const MATTRESS_PATTERN = /[매메]트[리릭레]스(?!커버|틀|받침)/;

const PART_RULES: PartRule[] = [
  {
    name: 'mattress',
    wordPattern: /[매메]트(?!리스(틀|받침)|판)/,
    ownerPattern: /^침대/,
    rowPattern: MATTRESS_PATTERN,
  },
  {
    name: 'bed_frame',
    wordPattern: /틀|프레임|받침|구조물/,
    ownerPattern: /^침대.*[매메]트[리릭레]스/,
    rowPattern: /^침대.*(틀|프레임|받침|구조물)/,
  },
  {
    name: 'headboard',
    wordPattern: /헤드|머리판/,
    ownerPattern: /^침대/,
    rowPattern: /^침대.*(헤드|머리판)/,
  },
  {
    name: 'glass',
    wordPattern: /유리/,
    ownerPattern: /^(책상|식탁|탁자|테이블)/,
    rowPattern: /^(책상|식탁|탁자|판|강화|거울.?)?\|?유리(?!장|문|창|병|진열|식탁|탁자|있|없)/,
  },
  { name: 'mirror', wordPattern: /거울/, rowPattern: /^(유리.?)?거울/ },
  { name: 'chair', wordPattern: /의자/, rowPattern: /^(식탁)?의자/ },
  {
    name: 'drawer',
    wordPattern: /서랍/,
    rowPattern: /(^|\|)(침대|책상|행거)?서랍(?![장형식없이통])/,
  },
  {
    name: 'outdoor_unit',
    wordPattern: /실외기/,
    ownerPattern: /^에어[컨콘]/,
    rowPattern: /실외기/,
  },
];

export interface SeparatePart<Row> {
  name: PartName;
  rows: Row[];
}

const EXCLUSION_NOTE_PATTERN = /[^()|/\d]*(별도|제외|미포함)/g;
const BED_PART_PATTERN = /[매메]트리스(?!틀|받침)|머리판|헤드|프레임|틀|받침/g;
const SET_PATTERN = /[세셋]트|전체/;

/** Splits `침대 틀(헤드 별도)` into what the fee covers and what it leaves out. */
function splitCoverage({ itemName, sizeLabel }: SizedRow): { covered: string; excluded: string } {
  const text = `${itemName}|${sizeLabel}`.replace(/\s/g, '');
  return {
    covered: text.replace(EXCLUSION_NOTE_PATTERN, ''),
    excluded: text.match(EXCLUSION_NOTE_PATTERN)?.join() ?? '',
  };
}

function lacksPart(row: SizedRow, { wordPattern, ownerPattern }: PartRule): boolean {
  const { covered, excluded } = splitCoverage(row);
  const isCovered = wordPattern.test(covered) || SET_PATTERN.test(covered);
  return wordPattern.test(excluded) || (!isCovered && Boolean(ownerPattern?.test(covered)));
}

function isPartRow(row: SizedRow, { rowPattern }: PartRule): boolean {
  const { covered } = splitCoverage(row);
  const bedPartCount = covered.split('|')[1]?.match(BED_PART_PATTERN)?.length ?? 0;
  const isWholeItem = SET_PATTERN.test(covered) || covered.includes('포함') || bedPartCount > 1;
  return !row.isSurcharge && !isWholeItem && rowPattern.test(covered);
}

/** Returns the parts that the fee of `row` leaves out and that `tableRows` has fees for. */
export function listSeparateParts<Row extends SizedRow>(
  row: Row,
  tableRows: readonly Row[],
): SeparatePart<Row>[] {
  const otherRows = tableRows.filter((other) => other !== row);
  const parts = PART_RULES.filter((rule) => lacksPart(row, rule)).map((rule) => ({
    name: rule.name,
    rows: otherRows.filter((other) => isPartRow(other, rule)),
  }));
  const stem = getItemStem(row.itemName);
  // A surcharge with a rate follows from the measurement.
  const surcharges = otherRows.filter(
    (other) => other.isSurcharge && !other.sizeRate && getItemStem(other.itemName) === stem,
  );
  return [...parts, { name: 'surcharge' as const, rows: surcharges }].filter(
    ({ rows }) => rows.length > 0,
  );
}
