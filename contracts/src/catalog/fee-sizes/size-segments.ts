import { normalizeSizeLabel } from './size-normalization.ts';
import {
  COMPARATOR,
  DIMENSION,
  UNIT,
  type Comparator,
  COMPARATORS,
  DIMENSION_TERMS,
  type DimensionTerm,
  UNIT_TERMS,
  type UnitTerm,
} from './size-terms.ts';

/** One number with the words around it, such as `높이 1m 이상`. */
export interface Quantity extends Omit<PartialQuantity, 'unitTerm'> {
  unitTerm: UnitTerm;
}

/** A quantity whose unit a neighbour may still supply, as in `25~42인치`. */
interface PartialQuantity {
  dimensionTerm: DimensionTerm | undefined;
  amount: number;
  unitTerm: UnitTerm | undefined;
  comparator: Comparator | undefined;
}

/** `sides` has several entries for `60×180cm`. `upperSides` is the second half of a pair of bounds. */
export interface Measure<Side = Quantity> {
  sides: Side[];
  upperSides: Side[];
  /** The fee is for each such amount. */
  isRate: boolean;
  text: string;
}

/** A string is the text between measures. */
export type SizeSegment = string | Measure;

const LONGEST_OF = '중(?:가장)?긴(?:부분|쪽|면|것)(?:의길이)?|\\(큰수\\)';
const DIMENSIONS = `${DIMENSION}(?:(?:또는|및|[,+·/])?${DIMENSION}|\\(${DIMENSION}\\)){0,2}(?:${LONGEST_OF})?`;
const QUANTITY = `(?:(${DIMENSIONS})[이가의:,]?)?(\\d+(?:\\.\\d+)?)(?:(${UNIT})(?:용량|[형용])?)?(${COMPARATOR})?`;

const QUANTITY_PATTERN = new RegExp(QUANTITY, 'g');
const MEASURE_PATTERN = new RegExp(`${QUANTITY}(?:[x*×]${QUANTITY})*(?:당|마다)?`, 'g');
const DIMENSION_PATTERN = new RegExp(DIMENSION, 'g');
const LONGEST_SIDE_PATTERN = new RegExp(`또는|${LONGEST_OF}`);

function readDimension(text: string): DimensionTerm | undefined {
  const words = text.match(DIMENSION_PATTERN) ?? [];
  const terms = words.flatMap((word) => DIMENSION_TERMS.get(word) ?? []);
  const names = terms
    .filter((term) => term.dimension !== 'longest_side')
    .map((term) => term.english);
  if (LONGEST_SIDE_PATTERN.test(text)) {
    return { dimension: 'longest_side', english: names.join(' or ') };
  }
  return terms.length > 1 ? { dimension: 'several_sides', english: names.join('/') } : terms[0];
}

/** In `60×180cm 이상` the unit and the comparator apply to both sides. */
function readMeasure(text: string): Measure<PartialQuantity> {
  const quantities = [...text.matchAll(QUANTITY_PATTERN)].map(
    ([, dimensions = '', amount, unit = '', comparator = '']) => ({
      dimensionTerm: readDimension(dimensions),
      amount: Number(amount),
      unitTerm: UNIT_TERMS.get(unit),
      comparator: COMPARATORS.get(comparator),
    }),
  );
  const sides = quantities.map((quantity) => ({
    ...quantity,
    unitTerm: quantity.unitTerm ?? quantities.find((side) => side.unitTerm)?.unitTerm,
    comparator: quantity.comparator ?? quantities.at(-1)?.comparator,
  }));
  return { sides, upperSides: [], isRate: /(당|마다)$/.test(text), text };
}

/** Returns the amount in the unit of a size range. */
export function convertAmount({ amount, unitTerm }: PartialQuantity): number {
  return Number((amount * (unitTerm?.factor ?? 1)).toFixed(3));
}

function isPair(first: PartialQuantity, separator: string, second: PartialQuantity): boolean {
  const secondDimension = second.dimensionTerm?.dimension;
  const hasSameAxis =
    first.unitTerm?.unit === second.unitTerm?.unit &&
    first.unitTerm?.dimension === second.unitTerm?.dimension &&
    (!secondDimension || secondDimension === first.dimensionTerm?.dimension);
  if (!hasSameAxis) {
    return false;
  }
  if (first.comparator && second.comparator) {
    return /^[~,-]?$/.test(separator) && first.comparator.end !== second.comparator.end;
  }
  const isEnumeration = /^[,+·및]$/.test(separator) && second.amount === first.amount + 1;
  return isEnumeration || /^[~-]$/.test(separator);
}

/** Returns the measure that two neighbours form as lower and upper bound, in either order. */
function joinBounds(
  first: Measure<PartialQuantity>,
  separator: string,
  second: Measure<PartialQuantity>,
): Measure<PartialQuantity> | undefined {
  const firstSides = first.sides.map((side) => ({
    ...side,
    unitTerm: side.unitTerm ?? second.sides[0]?.unitTerm,
  }));
  const secondSides = second.sides.map((side, index) => ({
    ...side,
    dimensionTerm: side.dimensionTerm ?? firstSides[index]?.dimensionTerm,
    unitTerm: side.unitTerm ?? firstSides[0]?.unitTerm,
  }));
  const [start] = firstSides;
  const [end] = secondSides;
  const canJoin =
    !first.isRate && first.upperSides.length === 0 && firstSides.length === secondSides.length;
  if (!canJoin || !start || !end || !isPair(start, separator, end)) {
    return undefined;
  }
  const isDescending = start.comparator
    ? start.comparator.end === 'max'
    : !end.comparator && convertAmount(start) > convertAmount(end);
  return {
    sides: isDescending ? secondSides : firstSides,
    upperSides: isDescending ? firstSides : secondSides,
    isRate: second.isRate,
    text: first.text + separator + second.text,
  };
}

/** Rejects a missing unit and a mistyped one, such as `높이 1㎡` or `가로 1.2cm`. */
function isPlausible(quantity: PartialQuantity): quantity is Quantity {
  const dimension = quantity.dimensionTerm?.dimension;
  const unit = quantity.unitTerm?.unit;
  if (unit === 'cm') {
    return dimension === 'thickness' || convertAmount(quantity) >= 3;
  }
  return unit !== undefined && (!dimension || unit === 'inch');
}

/** A measure that cannot be read with certainty stays text. */
function toSegment({ sides, upperSides, isRate, text }: Measure<PartialQuantity>): SizeSegment {
  const hasOrderedBounds = sides.every((lower, index) => {
    const upper = upperSides[index];
    return (
      !upper ||
      (convertAmount(lower) <= convertAmount(upper) &&
        lower.comparator?.end !== 'max' &&
        upper.comparator?.end !== 'min')
    );
  });
  return hasOrderedBounds && sides.every(isPlausible) && upperSides.every(isPlausible)
    ? { sides, upperSides, isRate, text }
    : text;
}

export function splitSizeLabel(sizeLabel: string): SizeSegment[] {
  const text = normalizeSizeLabel(sizeLabel);
  const parts: { prefix: string; measure: Measure<PartialQuantity> }[] = [];
  let offset = 0;
  for (const match of text.matchAll(MEASURE_PATTERN)) {
    const prefix = text.slice(offset, match.index);
    const measure = readMeasure(match[0]);
    const previousPart = parts.at(-1);
    const pair = previousPart && joinBounds(previousPart.measure, prefix, measure);
    if (pair) {
      previousPart.measure = pair;
    } else {
      parts.push({ prefix, measure });
    }
    offset = match.index + match[0].length;
  }
  const segments = parts.flatMap(({ prefix, measure }) => [prefix, toSegment(measure)]);
  return [...segments, text.slice(offset)].reduce(appendSegment, []);
}

function appendSegment(segments: SizeSegment[], segment: SizeSegment): SizeSegment[] {
  const lastSegment = segments.at(-1);
  if (typeof segment === 'string' && typeof lastSegment === 'string') {
    return [...segments.slice(0, -1), lastSegment + segment];
  }
  return segment === '' ? segments : [...segments, segment];
}
