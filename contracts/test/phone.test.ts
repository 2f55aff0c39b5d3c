import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatPhone, normalizePhone } from '../src/common/phone.ts';

it.each([
  '010-1234-5678',
  '01012345678',
  '+82 10 1234 5678',
  '+82 010-1234-5678',
  '０１０－１２３４－５６７８',
  ' 010.1234.5678 ',
])('normalizes %j', (text) => {
  expect(normalizePhone(text)).toBe('01012345678');
});

it.each(['', '02-123-4567', '010-1234-567', '+1 202 555 0100', 'call 01012345678'])(
  'rejects %j',
  (text) => {
    expect(normalizePhone(text)).toBeNull();
  },
);

it('reads back any mobile number that it formats', () => {
  const property = fc.property(fc.stringMatching(/^010[0-9]{8}$/), (phone) => {
    expect(normalizePhone(formatPhone(phone))).toBe(phone);
  });
  fc.assert(property, { seed: 1 });
});
