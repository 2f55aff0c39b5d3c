import { countRateUnits, type LineAmount } from '../fee-lines.ts';
import { getAxisKey, type SizeAxis, type SizeFields, type SizeRange } from './size-fields.ts';

const MAX_QUESTION_COUNT = 3;
const SECTION_PATTERN = /(?<![양긴]\s?)[쪽짝](?!\s?서랍)(?<!문짝)/;

export interface SizedRow extends SizeFields {
  itemName: string;
  sizeLabel: string;
}

/** One kind of an item. Without `axes` it has a single row. */
export interface SizeVariant<Row> {
  name: string;
  rows: [Row, ...Row[]];
  /** What must be measured to choose among `rows`. */
  axes: SizeAxis[];
}

export interface SelectedLine<Row> extends LineAmount {
  row: Row;
}

/** Measured values by `getAxisKey`. */
export type SizeValues = Partial<Record<string, number>>;

/** The fee is for each 쪽 of a wardrobe or cabinet. */
export function isChargedBySection({ itemName, sizeLabel }: SizedRow): boolean {
  return SECTION_PATTERN.test(`${itemName} ${sizeLabel}`);
}

/** `3인용` is a condition, but `폭 0.8m` or `문 2개` only describes a typical item. */
function isCondition({ unit, dimension, min, max }: SizeRange): boolean {
  return min !== max || unit === 'person' || dimension === 'tiers' || dimension === 'burners';
}

function listOwnAxes({ sizeRanges, sizeRate }: SizedRow): SizeAxis[] {
  return [...(sizeRate ? [sizeRate] : []), ...sizeRanges.filter(isCondition)];
}

/** In `높이 1m 이상` and `1m 미만`, both rows mean the height. A section is measured by its width. */
function resolveAxis({ unit, dimension }: SizeAxis, rows: readonly SizedRow[]): SizeAxis {
  const siblingAxes = rows.flatMap(listOwnAxes).filter((axis) => axis.unit === unit);
  const [siblingDimension, otherDimension] = new Set(
    siblingAxes.flatMap((axis) => axis.dimension ?? []),
  );
  if (dimension || otherDimension) {
    return { unit, dimension };
  }
  const sectionDimension = unit === 'cm' && rows.some(isChargedBySection) ? 'width' : null;
  return { unit, dimension: siblingDimension ?? sectionDimension };
}

function findRateSurcharge<Row extends SizedRow>(
  [axis, otherAxis]: SizeAxis[],
  itemRows: readonly Row[],
): Row | undefined {
  return axis && !otherAxis
    ? itemRows.find((row) => row.isSurcharge && row.sizeRate?.unit === axis.unit)
    : undefined;
}

function listAxes(rows: readonly SizedRow[], itemRows: readonly SizedRow[]): SizeAxis[] {
  const axes = rows.flatMap(listOwnAxes).map((axis) => resolveAxis(axis, rows));
  const distinctAxes = [...new Map(axes.map((axis) => [getAxisKey(axis), axis])).values()];
  const labelCount = new Set(rows.map((row) => row.sizeLabel)).size;
  const hasRate =
    rows.some((row) => row.sizeRate) || findRateSurcharge(distinctAxes, itemRows) !== undefined;
  const isMeasurable =
    rows.every((row) => listOwnAxes(row).length > 0) &&
    (labelCount > 1 || hasRate) &&
    distinctAxes.length <= MAX_QUESTION_COUNT;
  return isMeasurable ? distinctAxes : [];
}

function getVariantName({ itemName, sizeVariant }: SizedRow): string {
  const name = itemName.replace(/\s/g, '');
  return (sizeVariant ?? '')
    .split(', ')
    .filter((word) => word !== name)
    .join(', ');
}

/** A rate in the name, as in `장판(3.3㎡당)`, is not among the size fields. */
function isParsedWhole({ itemName, sizeVariant }: SizedRow): boolean {
  return typeof sizeVariant === 'string' && !/\d[^\d쪽짝개장]+당/.test(itemName);
}

function createSingleRowVariant<Row extends SizedRow>(row: Row): SizeVariant<Row> {
  return { name: row.sizeLabel, rows: [row], axes: [] };
}

/**
 * `itemRows` are all rows under one item name. If any label is parsed only in part, no variant has
 * axes, because that row might be the one that a measurement falls in.
 */
export function listSizeVariants<Row extends SizedRow>(
  itemRows: readonly Row[],
): SizeVariant<Row>[] {
  const baseRows = itemRows.filter((row) => !row.isSurcharge);
  if (!baseRows.every(isParsedWhole)) {
    return baseRows.map(createSingleRowVariant);
  }
  const rowsByName = new Map<string, [Row, ...Row[]]>();
  for (const row of baseRows) {
    const name = getVariantName(row);
    const rows = rowsByName.get(name);
    rowsByName.set(name, rows ? [...rows, row] : [row]);
  }
  return [...rowsByName].flatMap(([name, rows]) => {
    const axes = listAxes(rows, itemRows);
    return axes.length > 0 ? [{ name, rows, axes }] : rows.map(createSingleRowVariant);
  });
}

function isInRange(
  value: number,
  { min, max, isMinInclusive, isMaxInclusive }: SizeRange,
): boolean {
  const meetsMin = min === null || value > min || (isMinInclusive && value === min);
  const meetsMax = max === null || value < max || (isMaxInclusive && value === max);
  return meetsMin && meetsMax;
}

function indexConditions(row: SizedRow, rows: readonly SizedRow[]): Map<string, SizeRange> {
  const conditions = row.sizeRanges.filter(isCondition);
  return new Map(conditions.map((range) => [getAxisKey(resolveAxis(range, rows)), range]));
}

/** True if every item that fits `inner` also fits `outer`, as `500L 이상` is within `300L 이상`. */
function isWithin(inner: SizedRow, outer: SizedRow, rows: readonly SizedRow[]): boolean {
  const innerRanges = indexConditions(inner, rows);
  return [...indexConditions(outer, rows)].every(([axisKey, { min, max }]) => {
    const range = innerRanges.get(axisKey);
    return (range?.min ?? 0) >= (min ?? 0) && (range?.max ?? Infinity) <= (max ?? Infinity);
  });
}

function toLine<Row extends SizedRow>(
  row: Row,
  rows: readonly Row[],
  values: SizeValues,
): SelectedLine<Row> {
  const { sizeRate } = row;
  const value = sizeRate && values[getAxisKey(resolveAxis(sizeRate, rows))];
  if (!sizeRate || !value) {
    return { row, qty: 1 };
  }
  const measurement = { unit: sizeRate.unit, values: [value] };
  return { row, qty: countRateUnits(value, sizeRate.amount), measurement };
}

/**
 * For a size beyond every bound. A 5-seat sofa is the largest row, `3인용`, and twice `1인 추가 시`.
 * A 900 L refrigerator is its match, `800L 이상`, and once `100L당 추가`.
 */
function selectWithSurcharge<Row extends SizedRow>(
  { rows, axes }: SizeVariant<Row>,
  values: SizeValues,
  itemRows: readonly Row[],
  matches: Row[],
): SelectedLine<Row>[][] | undefined {
  const [axis] = axes;
  const surcharge = findRateSurcharge(axes, itemRows);
  if (!axis || !surcharge?.sizeRate) {
    return undefined;
  }
  const axisKey = getAxisKey(axis);
  const getBound = (row: Row): number => {
    const range = indexConditions(row, rows).get(axisKey);
    return range?.max ?? range?.min ?? Infinity;
  };
  const largestBound = Math.max(...rows.map(getBound));
  const excess = (values[axisKey] ?? 0) - largestBound;
  if (excess <= 0) {
    return undefined;
  }
  const surchargeLine = { row: surcharge, qty: countRateUnits(excess, surcharge.sizeRate.amount) };
  const baseRows =
    matches.length > 0 ? matches : rows.filter((row) => getBound(row) === largestBound);
  return baseRows.map((row) => [{ row, qty: 1 }, surchargeLine]);
}

/**
 * Returns each way to charge an item of the measured size, with the base line first. There is none
 * where the table has a gap, and there are several where its rows overlap.
 */
export function selectFeeLines<Row extends SizedRow>(
  variant: SizeVariant<Row>,
  values: SizeValues,
  itemRows: readonly Row[],
): SelectedLine<Row>[][] {
  const { rows } = variant;
  const matches = rows.filter((row) =>
    [...indexConditions(row, rows)].every(
      ([axisKey, range]) => variant.axes.length === 0 || isInRange(values[axisKey] ?? NaN, range),
    ),
  );
  const narrowestMatches = matches.filter(
    (row) => !matches.some((other) => isWithin(other, row, rows) && !isWithin(row, other, rows)),
  );
  return (
    selectWithSurcharge(variant, values, itemRows, narrowestMatches) ??
    narrowestMatches.map((row) => [toLine(row, rows, values)])
  );
}
