import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  parseFee,
  removeNameLetterSpacing,
  removeSizeLetterSpacing,
} from '../../src/catalog/fees/import/fee-text.ts';

const PROPERTY_OPTIONS = { seed: 20270107 };
const feeArbitrary = fc.integer({ min: 0, max: 1_000_000 });

describe('parseFee', () => {
  it.each([
    ['₩7,000', 7000],
    ['７，０００원', 7000],
    ['7000.0', 7000],
    ['1만 5천원', 15_000],
    ['무상수거', 0],
  ])('reads %s as %i', (text, feeKrw) => {
    expect(parseFee(text)).toBe(feeKrw);
  });

  it.each(['7.000', '70,00', '-7000', '7000.5', '2000 3000', '1,000원/kg', '별도 문의', '원', '-'])(
    'does not read %s',
    (text) => {
      expect(parseFee(text)).toBeNull();
    },
  );

  it('does not scale an amount that names its own unit', () => {
    expect(parseFee('500원', 1000)).toBe(500);
  });

  it('reads every grouped amount', () => {
    const property = fc.property(feeArbitrary, (feeKrw) => {
      expect(parseFee(`${feeKrw.toLocaleString('en')}원`)).toBe(feeKrw);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads no range', () => {
    const separatorArbitrary = fc.constantFrom('~', '-', ' ~ ', '/', '원~');
    const property = fc.property(feeArbitrary, separatorArbitrary, feeArbitrary, (...parts) => {
      expect(parseFee(parts.join(''))).toBeNull();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('letter spacing', () => {
  it.each([
    ['식 탁(나 무)', '식탁(나무)'],
    ['TV 받 침', 'TV 받침'],
    ['상 및 탁자', '상 및 탁자'],
    ['돌 침대', '돌 침대'],
  ])('of the name %s gives %s', (text, expectedName) => {
    expect(removeNameLetterSpacing(text)).toBe(expectedName);
  });

  it.each([
    ['유 아 용', '유아용'],
    ['가장 긴 면 1m', '가장 긴 면 1m'],
  ])('of the size %s gives %s', (text, expectedSize) => {
    expect(removeSizeLetterSpacing(text)).toBe(expectedSize);
  });
});
