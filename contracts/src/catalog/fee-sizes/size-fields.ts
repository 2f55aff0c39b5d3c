import { z } from 'zod';
import { translateSizeLabel } from './english-size-label.ts';
import {
  convertAmount,
  type Measure,
  type Quantity,
  type SizeSegment,
  splitSizeLabel,
} from './size-segments.ts';
import { SIZE_DIMENSIONS, SIZE_UNITS, type SizeDimension } from './size-terms.ts';

/** What is measured. `dimension` is null where the label names none. */
const sizeAxisSchema = z.object({
  unit: z.enum(SIZE_UNITS),
  dimension: z.enum(SIZE_DIMENSIONS).nullable(),
});
export type SizeAxis = z.infer<typeof sizeAxisSchema>;

/** An open end is null. An amount without a comparator, such as `3인용`, is both ends. */
const sizeRangeSchema = sizeAxisSchema.extend({
  min: z.number().nullable(),
  max: z.number().nullable(),
  isMinInclusive: z.boolean(),
  isMaxInclusive: z.boolean(),
});
export type SizeRange = z.infer<typeof sizeRangeSchema>;

const sizeRateSchema = sizeAxisSchema.extend({ amount: z.number() });
export type SizeRate = z.infer<typeof sizeRateSchema>;

export const sizeFieldsSchema = z.object({
  sizeRanges: z.array(sizeRangeSchema),
  /** The fee is for each started `amount`, as in `폭30㎝당`. Null for a fee for each piece. */
  sizeRate: sizeRateSchema.nullable(),
  /**
   * The words that tell this kind of the item from others, such as 대리석. Null where the label has
   * a number or a condition that the fields above do not express.
   */
  sizeVariant: z.string().nullable(),
  /** The row only adds to another row of its item. */
  isSurcharge: z.boolean(),
  /** Null where the label cannot be translated whole. */
  englishSizeLabel: z.string().nullable(),
});
export type SizeFields = z.infer<typeof sizeFieldsSchema>;

const SURCHARGE_PATTERN =
  /추가(?!접수|신청|신고)|가산|초과시?마다|초과(시매|\()?[\d.]+[^\d()]*마다|초과시매/;
const PARENTHESES_PATTERN = /\([^()]*\)/g;
// The number in `(1개까지 배출가능)` or `(3단양수 포함)` is not the size of the row's item.
const NUMBERED_NOTE_PATTERN =
  /\([^()]*(배출 ?가능|제한|전문업체|본다|탱크:)[^()]*\)|(?<=\d.*)[([]\d[^()\]]*포함[)\]]/g;
const UNPARSED_CONDITION_PATTERN = /\d(?![층륜발열])|이상|이하|미만|초과|또는|혹은|추가|마다/;
// The class of a size, what the fee is for, and notes on what is left out.
const NEUTRAL_WORD_PATTERN =
  /^((중|특|초)?[소중대]형?|일반[형용]?|모든규격|장|기준|공통|기본금액|직접운반|(분리되는|한)?[개쪽짝]?(당(단가)?)?|.*(별도(적용)?|배출))$/;
// `대형 1.2m 이상(회전의자 포함)` is a size class that also covers other items, and not a kind.
const CLASS_EXAMPLE_PATTERN = /^[소중대]형?[ (].*(포함|등)\)$/;
const AREA_RATED_ITEM_PATTERN = /에어[컨콘]|온풍기|난방기/;
const BOX_DIMENSIONS = ['width', 'depth', 'height'] as const;

/** `가로2m(1m 추가 1000)` is a base row that only mentions its surcharge. */
function removeSurchargeNotes(sizeLabel: string): string {
  const hasOwnSize = /\d|규격/.test(sizeLabel.replace(PARENTHESES_PATTERN, ''));
  return sizeLabel.replace(PARENTHESES_PATTERN, (note) =>
    /추가|가산|초과\s?시/.test(note) && (hasOwnSize || /\d00|천원/.test(note)) ? '' : note,
  );
}

export function isSurchargeLabel(sizeLabel: string): boolean {
  return SURCHARGE_PATTERN.test(removeSurchargeNotes(sizeLabel).replace(/\s/g, ''));
}

function listMeasures(segments: SizeSegment[]): Measure[] {
  return segments.filter((segment) => typeof segment !== 'string');
}

/** Two unnamed sides, as in `60×180cm`, apply whichever way the item is turned. */
function getDimension(side: Quantity, sides: Quantity[]): SizeDimension | null {
  const dimension = side.dimensionTerm?.dimension ?? side.unitTerm.dimension;
  if (dimension || sides.length === 1 || side.unitTerm.unit !== 'cm') {
    return dimension ?? null;
  }
  if (sides.length > 2 || sides.some((other) => other.dimensionTerm?.dimension)) {
    return BOX_DIMENSIONS[sides.indexOf(side)] ?? null;
  }
  const [shortSide] = [...sides].sort(
    (first, second) => convertAmount(first) - convertAmount(second),
  );
  return side === shortSide ? 'short_side' : 'longest_side';
}

/** `1쪽` and `1개당` name what the fee is for, and not a size. */
function isOnePiece({ amount, unitTerm, comparator }: Quantity): boolean {
  const isPiece = !unitTerm.dimension || unitTerm.dimension === 'sections';
  return unitTerm.unit === 'count' && isPiece && amount === 1 && !comparator;
}

function listRanges({ sides, upperSides, isRate }: Measure): SizeRange[] {
  return sides.flatMap((side, index) => {
    const { unit } = side.unitTerm;
    const upperSide = upperSides[index] ?? side;
    if (!unit || isRate || isOnePiece(upperSide)) {
      return [];
    }
    const min = side.comparator?.end === 'max' ? null : convertAmount(side);
    const max = upperSide.comparator?.end === 'min' ? null : convertAmount(upperSide);
    return {
      unit,
      dimension: getDimension(side, sides),
      min,
      max,
      isMinInclusive: min !== null && (side.comparator?.isInclusive ?? true),
      isMaxInclusive: max !== null && (upperSide.comparator?.isInclusive ?? true),
    };
  });
}

/** The rates that depend on a measurement. */
function listRateMeasures(measures: Measure[]): Measure[] {
  return measures.filter(({ isRate, sides }) => isRate && !sides.every(isOnePiece));
}

/** Two rates, or one for two sides such as `0.9m×1.8m당`, give no single quantity. */
function findRate(measures: Measure[]): SizeRate | null {
  const sides = listRateMeasures(measures).flatMap((rate) => [...rate.sides, ...rate.upperSides]);
  const [side] = sides;
  if (!side?.unitTerm.unit || sides.length > 1 || convertAmount(side) === 0) {
    return null;
  }
  const { unit } = side.unitTerm;
  return { unit, dimension: getDimension(side, sides), amount: convertAmount(side) };
}

function findVariant(segments: SizeSegment[]): string | null {
  const measures = listMeasures(segments);
  const text = segments.filter((segment) => typeof segment === 'string').join(' ');
  const ranges = measures.flatMap(listRanges);
  const isParsedWhole =
    !(UNPARSED_CONDITION_PATTERN.test(text) && (measures.length > 0 || /\d/.test(text))) &&
    measures.every(({ sides }) => sides.every((side) => side.unitTerm.unit)) &&
    (listRateMeasures(measures).length === 0 || findRate(measures) !== null) &&
    ranges.every((range) => range.dimension !== 'several_sides') &&
    new Set(ranges.map(getAxisKey)).size === ranges.length;
  const words = text
    .replace(CLASS_EXAMPLE_PATTERN, '')
    .replace(/\([^()]*별도(적용)?\)/g, ' ')
    .split(/[ (),/+~*·.-]+/);
  return isParsedWhole ? words.filter((word) => !NEUTRAL_WORD_PATTERN.test(word)).join(', ') : null;
}

export function getAxisKey({ unit, dimension }: SizeAxis): string {
  return `${unit} ${dimension}`;
}

export function getSizeFields(sizeLabel: string): SizeFields {
  const sizeText = removeSurchargeNotes(sizeLabel).replace(NUMBERED_NOTE_PATTERN, '');
  const measures = listMeasures(splitSizeLabel(sizeText));
  const isSurcharge = isSurchargeLabel(sizeLabel);
  // The last amount of a surcharge, as in `1인 추가 시`, is a rate even without 당.
  const increments = measures.slice(-1).map((measure) => ({ ...measure, isRate: true }));
  return {
    sizeRanges: isSurcharge ? [] : measures.flatMap(listRanges),
    sizeRate: findRate(isSurcharge ? increments : measures),
    sizeVariant: findVariant(splitSizeLabel(sizeLabel)),
    isSurcharge,
    englishSizeLabel: translateSizeLabel(sizeLabel),
  };
}

/** Some districts type ㎥ for the floor area, in ㎡, that an air conditioner serves. */
export function getRowSizeFields(row: { itemName: string; sizeLabel: string }): SizeFields {
  const isAreaRated = AREA_RATED_ITEM_PATTERN.test(row.itemName);
  return getSizeFields(isAreaRated ? row.sizeLabel.replace(/㎥/g, '㎡') : row.sizeLabel);
}
