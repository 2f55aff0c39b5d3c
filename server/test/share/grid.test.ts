import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  getCellDistanceMeters,
  getCellId,
  getSnappedPoint,
  listCellIdsByDistance,
} from '../../src/services/share/grid.ts';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 300 };

function createDegreesArbitrary(min, max) {
  return fc.integer({ min: min * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);
}

const pointArbitrary = fc.record({
  lat: createDegreesArbitrary(33, 39),
  lng: createDegreesArbitrary(124, 132),
});
const offsetArbitrary = createDegreesArbitrary(-0.04, 0.04);

it('moves a point by at most half the diagonal of a cell', () => {
  const property = fc.property(pointArbitrary, (point) => {
    expect(getCellDistanceMeters(point, getCellId(point))).toBeLessThan(220);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('keeps a snapped point in its cell', () => {
  const property = fc.property(pointArbitrary, (point) => {
    expect(getCellId(getSnappedPoint(getCellId(point)))).toBe(getCellId(point));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('lists a cell exactly when its center is within the radius', () => {
  const property = fc.property(
    pointArbitrary,
    offsetArbitrary,
    offsetArbitrary,
    (origin, latOffset, lngOffset) => {
      const cellId = getCellId({ lat: origin.lat + latOffset, lng: origin.lng + lngOffset });
      const isListed = listCellIdsByDistance(origin, 3000).includes(cellId);
      expect(isListed).toBe(getCellDistanceMeters(origin, cellId) <= 3000);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
