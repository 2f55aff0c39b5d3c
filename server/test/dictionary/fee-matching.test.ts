import { describe, expect, it } from 'vitest';
import { Dictionary } from '../../src/catalog/dictionary/dictionary.ts';
import { STARTER_ENTRIES } from '../../src/catalog/dictionary/starter/starter-entries.ts';

const dictionary = await Dictionary.fromEntries(STARTER_ENTRIES);

function createRow(label) {
  const [itemName, sizeLabel = ''] = label.split(' | ');
  return { label, itemName, sizeLabel };
}

function findLabels(entryName, labels) {
  const entry = dictionary.entries.find(({ name }) => name === entryName);
  return dictionary.feeMatcher.findRows(entry, labels.map(createRow)).map((row) => row.label);
}

describe('findRows', () => {
  it.each([
    ['소파', '쇼파 | 3인용'],
    ['소파', '소 파 | 모 든 규 격'],
    ['소화기', '폐소화기'],
    ['가방', '가방류'],
    ['온풍기', '에어컨, 온풍기 | 20평 미만'],
    ['에어컨', '에어컨(온풍기) | 20평 미만'],
    ['식탁', '식탁(의자별도) | 4인용'],
    ['대리석 식탁', '식탁 | 4인용(대리석)'],
    ['의자', '의자 | 목재, 철재'],
    ['의자', '회전의자'],
    ['매트리스', '침대 | 1인용매트리스'],
    ['침대', '침대 | 2인용 세트(매트리스+침대틀)'],
    ['책상', '책상 | 서랍장 2개 혹은 1m 이상'],
    ['이불', '이불 | 이불 1장당'],
    ['이불', '이불 | 50L 봉투 기준'],
    ['소파', '소파 | 1인 추가시'],
    ['돌침대', '돌침대(옥, 황토) | 2인용'],
    ['자동판매기', '자동판매기 | 음료, 담배'],
    ['유모차', '유아용품 | 유모차, 보행기'],
  ])('matches %s to the row %s', (entryName, label) => {
    expect(findLabels(entryName, [label])).toEqual([label]);
  });

  it.each([
    ['안마의자', '의자 | 1인용'],
    ['의자', '안마의자'],
    ['의자', '의자 | 전신 안마의자'],
    ['김치냉장고', '냉장고 | 300L 미만'],
    ['냉장고', '김치냉장고'],
    ['냉장고', '냉장고 | 김치냉장고 130ℓ미만'],
    ['의자', '식탁(의자별도) | 4인용'],
    ['침대', '수족관 | 수족관받침대 모든 규격'],
    ['침대', '침대 | 2인용 매트리스'],
    ['매트리스', '침대 | 2인용(매트리스 별도)'],
    ['매트리스', '침대 | 2인용 세트(매트리스+침대틀)'],
    ['텔레비전', '텔레비전(받침대)'],
    ['피아노', '의자 | 피아노의자'],
    ['장판', '전기장판'],
    ['변기', '유아용품 | 변기'],
    ['통기타', '기타 | 1개당'],
  ])('does not match %s to the row %s', (entryName, label) => {
    expect(findLabels(entryName, [label])).toEqual([]);
  });

  it('uses the rows of the parent for a kind that the district does not list', () => {
    expect(findLabels('식탁 의자', ['의자 | 1인용', '회전의자'])).toEqual(['의자 | 1인용']);
  });

  it('prefers the rows of a kind to those of its parent', () => {
    expect(findLabels('사무용 의자', ['의자 | 1인용', '회전의자'])).toEqual(['회전의자']);
  });
});

describe('describeRow', () => {
  it('gives a row the Korean and English names of its entry as aliases', () => {
    const { aliases } = dictionary.feeMatcher.describeRow(createRow('쇼파 | 3인용'));

    expect(aliases).toEqual(expect.arrayContaining(['소파', '쇼파', 'Sofa']));
  });

  it('translates the item that the fee is for', () => {
    const { englishName } = dictionary.feeMatcher.describeRow(createRow('침대 | 1인용 매트리스'));

    expect(englishName).toBe('Mattress');
  });

  it.each([
    ['냉장고', true],
    ['선풍기', true],
    ['전기장판', false],
    ['TV받침대', false],
    ['알 수 없는 품목', false],
  ])('sets isAppliance of %s to %s', (label, expected) => {
    expect(dictionary.feeMatcher.describeRow(createRow(label)).isAppliance).toBe(expected);
  });
});
