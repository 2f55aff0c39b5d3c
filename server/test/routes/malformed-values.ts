import fc from 'fast-check';

const UNKNOWN_ID = '11111111-1111-4111-8111-111111111111';
const ID_PATTERN = /^[\da-f-]{36}$/;
const DATE_PATTERN = /^\d{4}-\d\d/;
const PROTOTYPE_NAMES = ['__proto__', 'constructor', 'prototype', 'toString', 'hasOwnProperty'];

const wrongType = fc.constantFrom(
  undefined,
  null,
  true,
  1,
  'text',
  [],
  [[]],
  [null],
  {},
  { length: 1 },
);

const prototypeKeyObject = fc
  .constantFrom(...PROTOTYPE_NAMES)
  .map((name) => Object.fromEntries([[name, { prototype: { status: 'approved' } }]]));

const number = fc.constantFrom(
  0,
  -1,
  0.5,
  1e-7,
  1.0005,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  Number.MAX_SAFE_INTEGER,
  1e21,
  Number.MAX_VALUE,
  'NaN',
  'Infinity',
  '1e3',
  '0x10',
  '-0',
  '１２',
  '9'.repeat(400),
);

const text = fc.constantFrom(
  ...PROTOTYPE_NAMES,
  '',
  ' ',
  '\u0000',
  '가\u0000나',
  '\ud800',
  '가\udfff',
  '\u200b',
  '\u202e',
  '\ufdfa'.repeat(20),
  '👨‍👩‍👧‍👦'.repeat(20),
  `e${'\u0301'.repeat(300)}`,
  'ㄱ'.repeat(100),
  '가'.repeat(1001),
  'a'.repeat(5000),
  `'"; --`,
  '\\',
  '%_',
  '$1 :now :...ids',
  '(a:* & !|',
  '{a,"b"}',
  '=1+1',
  'a\r\nb',
);

const calendarDate = fc.constantFrom(
  '0000-01-01',
  '1900-01-01',
  '2199-12-31',
  '9999-12-31',
  '2027-02-29',
  '2027-13-01',
  '2027-1-8',
  '2099-12',
  'infinity',
);

const instant = fc.constantFrom(
  '0000-01-01T00:00:00Z',
  '1900-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
  '2027-01-10T00:00:00+23:59',
  '2027-01-10T00:00:00-16:00',
  `2027-01-10T00:00:00.${'9'.repeat(200)}Z`,
  '2027-01-10T23:59:60Z',
  '2027-01-10T00:00:00',
);

const id = fc.constantFrom(
  UNKNOWN_ID,
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  `${UNKNOWN_ID}\n`,
  `{${UNKNOWN_ID}}`,
);

const anyValue = fc.oneof(wrongType, prototypeKeyObject, number, text, calendarDate, instant, id);

/** The first five have the shapes of the real sort keys, so that some of them reach the database. */
const cursor = fc
  .oneof(
    fc.tuple(instant, id),
    fc.tuple(calendarDate, id),
    fc.tuple(fc.oneof(number, fc.boolean()), instant, id),
    fc.tuple(number),
    fc.tuple(id),
    fc.array(anyValue, { maxLength: 3 }),
  )
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url').slice(0, 500));

/** A value of the valid one's kind is the most likely to pass validation and reach a query. */
function getSameKindArbitrary(fieldName, validValue) {
  if (fieldName === 'cursor') {
    return cursor;
  }
  if (Array.isArray(validValue)) {
    return fc.constantFrom(0, 2, 51).map((length) => Array(length).fill(validValue[0]));
  }
  if (typeof validValue === 'number' || fieldName === 'limit') {
    return number;
  }
  if (ID_PATTERN.test(validValue)) {
    return id;
  }
  if (/^\d{4}-\d\d-\d\dT/.test(validValue)) {
    return instant;
  }
  return DATE_PATTERN.test(validValue) ? calendarDate : text;
}

/** Returns values that no field which holds `validValue` may accept. */
export function listInvalidValues(validValue) {
  const wrongShape = [[[]]];
  if (typeof validValue === 'number') {
    return [wrongShape, 'text', 1e21];
  }
  if (ID_PATTERN.test(validValue)) {
    return [wrongShape, 'not-an-id'];
  }
  return DATE_PATTERN.test(validValue) ? [wrongShape, '2027-02-30'] : [wrongShape];
}

export function createBodyValueArbitrary(fieldName, validValue) {
  return fc.oneof(
    { arbitrary: getSameKindArbitrary(fieldName, validValue), weight: 2 },
    { arbitrary: anyValue, weight: 1 },
  );
}

function toUrlText(value) {
  return typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));
}

/** An empty segment would select another route. */
export function createPathValueArbitrary(fieldName, validValue) {
  return createBodyValueArbitrary(fieldName, validValue).map(toUrlText).filter(Boolean);
}

/** An array stands for a duplicate key. */
export function createQueryValueArbitrary(fieldName, validValue) {
  const value = createBodyValueArbitrary(fieldName, validValue).map(toUrlText);
  return fc.oneof(
    { arbitrary: value, weight: 5 },
    { arbitrary: value.map((secondValue) => [validValue ?? '', secondValue]), weight: 1 },
  );
}

export const prototypeNameArbitrary = fc.constantFrom(...PROTOTYPE_NAMES);
