import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allocateItems } from '../src/orders/amendments.ts';

const CURRENT_FEE_KRW = 3000;

const itemShape = {
  feeItemId: fc.constantFrom('sofa', 'desk'),
  qty: fc.integer({ min: 1, max: 4 }),
};
const itemsArbitrary = fc.array(fc.record(itemShape), { maxLength: 5 });
const linesArbitrary = fc.uniqueArray(
  fc.record({
    ...itemShape,
    id: fc.uuid(),
    feeKrw: fc.constantFrom(2000, CURRENT_FEE_KRW),
    collectedAt: fc.constantFrom(null, '2027-01-08T01:00:00.000Z'),
  }),
  { selector: (line) => line.id, maxLength: 5 },
);

function listAllocations(lines, items) {
  return allocateItems(lines, items, () => CURRENT_FEE_KRW).flatMap((item) => item.allocations);
}

function sumQuantities(rows) {
  return rows.reduce((sum, row) => sum + row.qty, 0);
}

it('allocates exactly the requested quantity', () => {
  const property = fc.property(linesArbitrary, itemsArbitrary, (lines, items) => {
    expect(sumQuantities(listAllocations(lines, items))).toBe(sumQuantities(items));
  });
  fc.assert(property, { seed: 1 });
});

it('keeps no line twice', () => {
  const property = fc.property(linesArbitrary, itemsArbitrary, (lines, items) => {
    const keptLines = listAllocations(lines, items).flatMap(({ keptLine }) => keptLine ?? []);

    expect(new Set(keptLines).size).toBe(keptLines.length);
  });
  fc.assert(property, { seed: 1 });
});

it('adds no quantity to a line that is collected or has an old fee', () => {
  const property = fc.property(linesArbitrary, itemsArbitrary, (lines, items) => {
    const invalidAllocations = listAllocations(lines, items)
      .filter(({ keptLine, qty }) => keptLine && qty > keptLine.qty)
      .filter(({ keptLine }) => keptLine.collectedAt || keptLine.feeKrw !== CURRENT_FEE_KRW);

    expect(invalidAllocations).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

it('keeps every line as it is when the list is unchanged', () => {
  const property = fc.property(linesArbitrary, (lines) => {
    const items = lines.map(({ feeItemId, qty }) => ({ feeItemId, qty }));

    expect(listAllocations(lines, items)).toEqual(
      lines.map((line) => ({ keptLine: line, qty: line.qty })),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
