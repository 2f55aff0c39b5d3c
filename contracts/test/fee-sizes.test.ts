import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  findSurchargeWithoutBase,
  isMeasurementConsistent,
  listSurcharges,
} from '../src/catalog/fee-lines.ts';
import { listSeparateParts } from '../src/catalog/fee-sizes/separate-parts.ts';
import {
  getAxisKey,
  getRowSizeFields,
  getSizeFields,
} from '../src/catalog/fee-sizes/size-fields.ts';
import { listSizeVariants, selectFeeLines } from '../src/catalog/fee-sizes/size-selection.ts';

function createRows(itemName, sizeLabels) {
  return sizeLabels.map((sizeLabel) => ({ itemName, sizeLabel, ...getSizeFields(sizeLabel) }));
}

/** Each range in interval notation. */
function formatRanges(sizeLabel) {
  return getSizeFields(sizeLabel).sizeRanges.map(
    ({ unit, min, max, isMinInclusive, isMaxInclusive }) =>
      `${unit} ${isMinInclusive ? '[' : '('}${min ?? ''},${max ?? ''}${isMaxInclusive ? ']' : ')'}`,
  );
}

/** Formats each selection for `measurements`, which follow the axes of the first variant. */
function selectLabels(sizeLabels, ...measurements) {
  const rows = createRows('품목', sizeLabels);
  const [variant] = listSizeVariants(rows);
  const values = Object.fromEntries(
    variant.axes.map((axis, index) => [getAxisKey(axis), measurements[index]]),
  );
  return selectFeeLines(variant, values, rows).map((lines) =>
    lines.map(({ row, qty }) => `${row.sizeLabel} × ${qty}`).join(' + '),
  );
}

describe('sizeRanges', () => {
  it.each([
    ['폭 0.9m 이상', 'cm [90,)'],
    ['300ℓ미만', 'liter (,300)'],
    ['1,000L 초과', 'liter (1000,)'],
    ['1+000mm이상', 'cm [100,)'],
    ['소(길이1·5m이하)', 'cm (,150]'],
    ['3인용', 'person [3,3]'],
    ['1,2인용', 'person [1,2]'],
    ['5단 이상', 'count [5,)'],
    ['25~42인치 미만', 'inch [25,42)'],
    ['가장 긴 면 50cm 이상 1m 미만', 'cm [50,100)'],
    ['29인치 미만-20인치 이상', 'inch [20,29)'],
    ['중(높이70cm~40cm)', 'cm [40,70]'],
    ['66㎡(20평) 이상 264㎡(80평) 미만', 'm2 [66,264)'],
    ['80평형이상', 'm2 [264,)'],
    ['소형(50cm)미만', 'cm (,50)'],
    ['120㎝ 미만 1쪽', 'cm (,120)'],
    ['1m20cm이상2m미만', 'cm [120,200)'],
    ['높이 150cm상', 'cm [150,)'],
    ['3㎏까지(1㎏ 추가 500원)', 'kg (,3]'],
    ['돌침대(1인용 및 2인용)', 'person [1,2]'],
    ['2톤 이하', 'kg (,2000]'],
    ['13000cal/h(66㎡)미만', 'm2 (,66)'],
    ['66㎡형 이상(19평형)', 'm2 [66,)'],
    ['1쪽(3자)0.9m미만', 'cm (,90)'],
    ['90센티미터 이상 1/2쪽', 'cm [90,)'],
    ['5단 이상(3단양수 포함)', 'count [5,)'],
    ['5kg 이하 (배출갯수를 20개이하로 제한)', 'kg (,5]'],
  ])('of %s is %s', (sizeLabel, expected) => {
    expect(formatRanges(sizeLabel)).toEqual([expected]);
  });

  it.each(['60×180cm이상', '가로 60cm 높이 180cm 이상', '높이 60cm 또는 길이 1.8m 이상'])(
    'of %s bounds both sides',
    (sizeLabel) => {
      expect(formatRanges(sizeLabel)).toEqual(['cm [60,)', 'cm [180,)']);
    },
  );

  it.each([
    '',
    '모든 규격',
    '2층 침대',
    '폭30㎝당',
    '90*100이상',
    '폭120㎠이상',
    '높이 1㎡ 이상',
    '폭 85m 이상 ~ 110cm 미만',
  ])('of "%s" is empty', (sizeLabel) => {
    expect(formatRanges(sizeLabel)).toEqual([]);
  });

  it.each([
    ['에어컨', 'm2'],
    ['수족관', 'liter'],
  ])('of a %s in ㎥ has the unit %s', (itemName, unit) => {
    expect(getRowSizeFields({ itemName, sizeLabel: '66㎥ 미만' }).sizeRanges).toMatchObject([
      { unit },
    ]);
  });

  it('never has a minimum above its maximum, whatever the label', () => {
    const unit = fc.constantFrom(
      ...'폭|높이|1|0.5|120|cm|m|인용|이상|미만|~|×| |(|)|당'.split('|'),
    );
    const labels = fc.sample(fc.string({ unit, minLength: 8, maxLength: 8 }), {
      seed: 1,
      numRuns: 3000,
    });

    const ranges = labels.flatMap((label) => getSizeFields(label).sizeRanges);

    expect(ranges.filter(({ min, max }) => !((min ?? 0) <= (max ?? Infinity)))).toEqual([]);
  });
});

describe('englishSizeLabel', () => {
  it.each([
    ['모 든 규 격', 'Any size'],
    ['높이 1m 이상', 'Height 1 m or more'],
    ['300L이상 500L미만', '300 to under 500 L'],
    ['2인용 침대틀(헤드 별도)', '2-person bed frame (headboard charged separately)'],
    ['폭30㎝당', 'Per 30 cm of width'],
    ['양수', 'Drawers on both sides'],
    ['1인용 금은방 전용', null],
    ['constructor', null],
    ['', null],
  ])('of "%s" is %s', (sizeLabel, expected) => {
    expect(getSizeFields(sizeLabel).englishSizeLabel).toBe(expected);
  });
});

describe('surcharges', () => {
  it.each([
    ['1인 추가 시', true],
    ['1㎡ 초과마다 가산', true],
    ['초과 30cm마다', true],
    ['리클라이너(추가)', true],
    ['가로2m(1m 추가 1000)', false],
    ['90㎝ 초과 1쪽 당', false],
    ['폭50㎝마다', false],
  ])('isSurcharge of %s is %s', (sizeLabel, expected) => {
    expect(getSizeFields(sizeLabel).isSurcharge).toBe(expected);
  });

  it('do not include the only row of an item', () => {
    expect(listSurcharges(createRows('물탱크', ['1톤추가시']))).toEqual([]);
  });

  it('are not supported by the base line of another item', () => {
    const lines = [
      { itemName: '의자', sizeLabel: '1인용' },
      { itemName: '소파', sizeLabel: '1인 추가 시' },
    ];

    expect(findSurchargeWithoutBase(lines)).toBe(1);
  });
});

describe('selectFeeLines', () => {
  it.each([
    [299, '300L 미만 × 1'],
    [300, '300L 이상 × 1'],
    [550, '500L 이상 × 1'],
  ])('selects the narrowest row for %i L', (value, expected) => {
    expect(selectLabels(['300L 미만', '300L 이상', '500L 이상'], value)).toEqual([expected]);
  });

  it('selects the highest threshold at or below the value, in any table of thresholds', () => {
    const amount = fc.integer({ min: 1, max: 30 }).map((decimeters) => decimeters * 10);
    const property = fc.property(fc.tuple(amount, amount), amount, (amounts, value) => {
      const thresholds = [...new Set([10, ...amounts, 310])];
      const sizeLabels = thresholds.map((threshold) => `${threshold / 100}m 이상`);
      const expected = Math.max(...thresholds.filter((threshold) => threshold <= value));

      expect(selectLabels(sizeLabels, value)).toEqual([`${expected / 100}m 이상 × 1`]);
    });

    fc.assert(property, { seed: 2, numRuns: 200 });
  });

  it.each([
    ['폭30㎝당', 300, 10],
    ['폭30㎝당', 301, 11],
    ['3.3㎡당', 9.9, 3],
    ['㎡당', 2.5, 3],
  ])('counts %s for %d as %i', (sizeLabel, value, qty) => {
    expect(selectLabels([sizeLabel], value)).toEqual([`${sizeLabel} × ${qty}`]);
  });

  it('chooses among rates by a second measurement', () => {
    const sizeLabels = ['폭30㎝당(높이210㎝미만)', '폭30㎝당(높이210㎝이상)'];

    expect(selectLabels(sizeLabels, 300, 220)).toEqual(['폭30㎝당(높이210㎝이상) × 10']);
  });

  it('adds a surcharge for each seat beyond the largest row', () => {
    expect(selectLabels(['1인 추가 시', '1인용'], 3)).toEqual(['1인용 × 1 + 1인 추가 시 × 2']);
  });

  it.each([
    [800, '800L 이상 × 1'],
    [950, '800L 이상 × 1 + 100L당 추가 × 2'],
  ])('counts the surcharge of %i L from the bound of an open-ended row', (value, expected) => {
    expect(selectLabels(['800L 미만', '800L 이상', '100L당 추가'], value)).toEqual([expected]);
  });

  it('returns both rows where they overlap', () => {
    expect(selectLabels(['소(3단이하)', '대(3단이상)'], 3)).toHaveLength(2);
  });

  it('returns nothing in a gap of the table', () => {
    expect(selectLabels(['4인용 이하', '6인용 이상'], 5)).toEqual([]);
  });
});

describe('listSizeVariants', () => {
  it('keeps materials apart', () => {
    const rows = createRows('식탁', [
      '6인용 미만',
      '6인용 이상',
      '대리석 6인용 미만',
      '6인용 이상(대리석)',
    ]);

    expect(listSizeVariants(rows).map((variant) => variant.name)).toEqual(['', '대리석']);
  });

  it.each(['600L 이상 또는 높이 1.5m 이상', '45박스 이상'])(
    'asks for no measurement beside %s',
    (sizeLabel) => {
      const variants = listSizeVariants(
        createRows('냉장고', ['300L 미만', '300L 이상', sizeLabel]),
      );

      expect(variants.flatMap((variant) => variant.axes)).toEqual([]);
    },
  );
});

describe('listSeparateParts', () => {
  const partRows = [
    ...createRows('침대', ['2인용 매트리스', '헤드(2인용)']),
    ...createRows('책상유리', ['모든규격']),
  ];

  it.each([
    ['침대', '2인용 침대틀', ['mattress', 'headboard']],
    ['침대', '2인용 침대틀(헤드포함)', ['mattress']],
    ['침대', '2인용 세트', []],
    ['장식장', '1m 이상(유리별도)', ['glass']],
    ['장식장', '1m 이상', []],
  ])('of %s %s is %j', (itemName, sizeLabel, expected) => {
    const [row] = createRows(itemName, [sizeLabel]);

    expect(listSeparateParts(row, partRows).map((part) => part.name)).toEqual(expected);
  });
});

describe('isMeasurementConsistent', () => {
  it.each([
    ['폭30㎝당', 14, true],
    ['폭30㎝당', 13, false],
    ['30kg당', 14, false],
    ['1쪽', 14, false],
  ])('for 300 cm and 100 cm at %s with qty %i is %s', (sizeLabel, qty, expected) => {
    const measurement = { unit: 'cm', values: [300, 100] };

    expect(isMeasurementConsistent({ sizeLabel, qty, measurement })).toBe(expected);
  });
});
