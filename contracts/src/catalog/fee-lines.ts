import { z } from 'zod';
import {
  getRowSizeFields,
  getSizeFields,
  isSurchargeLabel,
  type SizeFields,
} from './fee-sizes/size-fields.ts';
import { SIZE_UNITS, type SizeUnit } from './fee-sizes/size-terms.ts';

export const MAX_MEASURED_VALUE = 100_000;
const MAX_MEASURED_ITEM_COUNT = 20;

const UNIT_SUFFIXES: Record<SizeUnit, { ko: string; en: string }> = {
  cm: { ko: 'cm', en: ' cm' },
  m2: { ko: '㎡', en: ' m²' },
  liter: { ko: 'L', en: ' L' },
  kg: { ko: 'kg', en: ' kg' },
  inch: { ko: '인치', en: '-inch' },
  person: { ko: '인용', en: '-person' },
  count: { ko: '개', en: '-piece' },
};

/** The sizes behind the `qty` of a line whose fee is a rate: one value for each physical item. */
export const lineMeasurementSchema = z.object({
  unit: z.enum(SIZE_UNITS),
  values: z
    .array(z.number().positive().max(MAX_MEASURED_VALUE))
    .min(1)
    .max(MAX_MEASURED_ITEM_COUNT),
});
export type LineMeasurement = z.infer<typeof lineMeasurementSchema>;

export interface LineAmount {
  qty: number;
  measurement?: LineMeasurement | null;
}

interface NamedLine {
  itemName: string;
  sizeLabel: string;
  /** Without it, the label decides. */
  isSurcharge?: boolean;
}

/** Counts each started `rateAmount`. Rounding first keeps 9.9 / 3.3 at 3. */
export function countRateUnits(value: number, rateAmount: number): number {
  return Math.max(1, Math.ceil(Number((value / rateAmount).toFixed(6))));
}

export function isMeasurementConsistent({
  sizeLabel,
  qty,
  measurement,
}: LineAmount & { sizeLabel: string }): boolean {
  if (!measurement) {
    return true;
  }
  const { sizeRate } = getSizeFields(sizeLabel);
  if (sizeRate?.unit !== measurement.unit) {
    return false;
  }
  const unitCounts = measurement.values.map((value) => countRateUnits(value, sizeRate.amount));
  return qty === unitCounts.reduce((sum, count) => sum + count, 0);
}

/** The number of physical items: 1 for a wardrobe that is charged as 10 × 30 cm. */
export function countLineItems({ qty, measurement }: LineAmount): number {
  return measurement ? measurement.values.length : qty;
}

/** The sum keeps a measurement only while it accounts for the whole `qty`. */
export function addLineAmounts(current: LineAmount | undefined, added: LineAmount): LineAmount {
  if (!current) {
    return added;
  }
  const qty = current.qty + added.qty;
  if (!current.measurement || !added.measurement) {
    return { qty, measurement: null };
  }
  const values = [...current.measurement.values, ...added.measurement.values];
  return { qty, measurement: { unit: added.measurement.unit, values } };
}

export function formatMeasurement(
  { unit, values }: LineMeasurement,
  language: 'ko' | 'en',
): string {
  return values.map((value) => `${value}${UNIT_SUFFIXES[unit][language]}`).join(', ');
}

/** Equal for `물탱크` and `물탱크류(정화조)`, which one table uses for a base row and its surcharge. */
export function getItemStem(itemName: string): string {
  return itemName.replace(/\(.*\)|\s/g, '').replace(/류$/, '');
}

function listBaseStems(lines: readonly NamedLine[]): Set<string> {
  const baseLines = lines.filter((line) => !(line.isSurcharge ?? isSurchargeLabel(line.sizeLabel)));
  return new Set(baseLines.map((line) => getItemStem(line.itemName)));
}

/** Returns the index of the first surcharge whose item has no base line, or -1. */
export function findSurchargeWithoutBase(lines: readonly NamedLine[]): number {
  const baseStems = listBaseStems(lines);
  return lines.findIndex((line) => !baseStems.has(getItemStem(line.itemName)));
}

/** `rows` is a whole table. An item's only row is no surcharge, whatever its label says. */
export function listSurcharges<Row extends NamedLine>(rows: readonly Row[]): Row[] {
  const baseStems = listBaseStems(rows);
  return rows.filter(
    (row) => isSurchargeLabel(row.sizeLabel) && baseStems.has(getItemStem(row.itemName)),
  );
}

export function addSizeFields<Row extends NamedLine>(rows: readonly Row[]): (Row & SizeFields)[] {
  const surcharges = listSurcharges(rows);
  return rows.map((row) => ({
    ...row,
    ...getRowSizeFields(row),
    isSurcharge: surcharges.includes(row),
  }));
}
