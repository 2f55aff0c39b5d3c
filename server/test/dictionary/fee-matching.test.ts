import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Dictionary } from '../../src/catalog/dictionary/dictionary.ts';
import { STARTER_ENTRIES } from '../../src/catalog/dictionary/starter/starter-entries.ts';

const dictionary = await Dictionary.fromEntries(STARTER_ENTRIES);

function createRow(label) {
  const [itemName, sizeLabel = ''] = label.split(' | ');
  return { label, itemName, sizeLabel, feeKrw: 1000, isSurcharge: sizeLabel.includes('추가') };
}

function matchLabels(entryName, labels) {
  const entry = dictionary.entries.find(({ name }) => name === entryName);
  const { feeItems, relatedFeeItems } = dictionary.feeMatcher.matchRows(
    entry,
    labels.map(createRow),
  );
  return {
    own: feeItems.map((row) => row.label),
    related: relatedFeeItems.map((row) => row.label),
  };
}

function findLabels(entryName, labels) {
  return matchLabels(entryName, labels).own;
}

describe('matchRows', () => {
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
    ['소파', '소파(안락의자) | 3인용'],
    ['소파', '소파 | 1인용, 스툴, 빈백'],
    ['책상', '책상 | 서랍 미부착'],
    ['장롱', '장농 | 폭0.9m이상 장 1쪽'],
    ['냉장고', '냉장고(김치냉장고, 온장고) | 300ℓ 미만'],
    ['침대', '침대 침대틀 | 일반형 1인용'],
    ['침대', '침대2인용 | 세트(매트리스+틀)'],
    ['신발장', '서랍장 신발장 | 6단 이상'],
    ['수족관', '어항수족관'],
    ['스키', '스키+보드'],
    ['에어컨', '냉·난방기 | 66㎡ 미만'],
    ['화분', '화분 | 대(높이 70cm초과)'],
    ['자개장', '장롱/옷장 | 100cm이상(쪽당)'],
    ['돌침대', '돌침대(옥, 황토) | 2인용'],
    ['자동판매기', '자동판매기 | 음료, 담배'],
    ['유모차', '유아용품 | 유모차, 보행기'],
    ['책상', '책상(유리별도) | 한쪽 서랍'],
    ['책상', '책상 | 책상 양수(서랍2개이하)(유리별도)상판120cm이하'],
    ['냉장고', '(김치)냉장고 | 300ℓ 미만'],
    ['가스레인지', '전자(가스)렌지'],
    ['가스 오븐', '가스(오븐)레인지'],
    ['미끄럼틀', '유아용 미끄럼틀 그네 | 유아용 미끄럼틀그네'],
    ['가스레인지', '가스, 전자레인지'],
    ['세탁기', '(빨래)건조기. 세탁기 | 10kg 미만'],
    ['거울', '유리(거울, 판유리) | 1㎡당'],
    ['이불', '이불/요/담요 | 솜이불(1채당)'],
    ['침대', '침대세트(틀+매트리스) | 1인용'],
    ['화장대', '화장대 | 기본(거울, 서랍)'],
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
    ['텔레비전', 'TV,오디오받침대'],
    ['피아노', '의자 | 피아노의자'],
    ['장판', '전기장판'],
    ['소파', '자동차시트 | 소파1인용 준용'],
    ['변기', '유아용품 | 변기'],
    ['통기타', '기타 | 1개당'],
    ['욕조', '욕조 | 족욕'],
    ['매트리스', '침대세트(틀+매트리스) | 1인용'],
    ['침대', '침대 | 침대 2인용,퀸 매트리스'],
  ])('does not match %s to the row %s', (entryName, label) => {
    expect(findLabels(entryName, [label])).toEqual([]);
  });

  it.each([
    ['소파', '소파(안락의자) | 3인용', '침대(목재) | 소파베드(접이식침대)'],
    ['소파', '소파 | 3인용', '소파(거실용 테이블)'],
    ['책상', '책상 | 서랍 부착', '좌식 책상'],
    ['침대', '침대 | 2인용(틀)', '침대 | 2인용 (매트리스)'],
    ['침대', '침대 | 2인용', '병원침대'],
    ['식탁', '식탁 | 4인용', '식탁다리'],
    ['에어컨', '에어컨 스탠드형', '에어컨실외기'],
  ])('gives %s the row %s and relates %s', (entryName, ownLabel, relatedLabel) => {
    expect(matchLabels(entryName, [relatedLabel, ownLabel])).toEqual({
      own: [ownLabel],
      related: [relatedLabel],
    });
  });

  it.each([
    ['침대', 'TV받침대'],
    ['의자', '식탁(의자별도)'],
    ['종이 상자', '아이스박스'],
  ])('does not relate %s to %s', (entryName, label) => {
    expect(matchLabels(entryName, [label]).related).toEqual([]);
  });

  it('lists every row under a name exactly once, whichever item its size names', () => {
    const bulkyEntry = fc.constantFrom(
      ...dictionary.entries.filter(({ wasteType }) => wasteType === 'bulky'),
    );
    fc.assert(
      fc.property(bulkyEntry, bulkyEntry, (entry, other) => {
        const labels = [entry.name, ...entry.aliases].flatMap((name) => [
          `${name} | ${other.name}`,
          `${name}(${other.name})`,
        ]);

        const { own, related } = matchLabels(entry.name, labels);

        expect([...own, ...related].sort()).toEqual(labels.sort());
      }),
      { seed: 1 },
    );
  });

  it('puts a surcharge after the rows that it adds to', () => {
    expect(findLabels('소파', ['쇼파 | 1인 추가 시', '쇼파 | 1인용'])).toEqual([
      '쇼파 | 1인용',
      '쇼파 | 1인 추가 시',
    ]);
  });

  it('does not price an item by a surcharge alone', () => {
    expect(findLabels('리클라이너', ['소파 | 리클라이너 추가', '소파 | 1인용'])).toEqual([
      '소파 | 1인용',
    ]);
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

  it.each([
    ['침대 | 1인용 매트리스', 'Mattress'],
    ['침대 | 1인용 세트(매트리스 1개+틀)', 'Bed'],
    ['장농 | 폭0.9m이상 장 1쪽', 'Wardrobe'],
    ['소파(안락의자) | 4인용', 'Sofa / Armchair'],
    ['침대틀 | 돌침대 2인용', 'Bed frame'],
    ['난로 | 벽걸이', 'Fuel heater'],
    ['화일캐비넷 | 파일 3단이하', 'Filing cabinet'],
    ['전자레인지 선반', 'Shelving unit'],
    ['식기세척(건조)기', 'Dishwasher / Dish dryer'],
    ['돌/흙/옥/황토 침대', 'Stone bed'],
    ['피아노 | 그랜드형', 'Grand piano'],
    ['유아용 그네+변기', 'Swing / Potty'],
    ['스키,보드', 'Skis / Snowboard'],
    ['여행가방 | 기내용 외, 골프백', 'Suitcase / Golf bag'],
    ['식탁 | 식탁(돌, 대리석)', 'Marble dining table'],
    ['침대 | 서랍형 평상형 소파형 1인용', 'Bed'],
    ['돌(흙침대) | 1인용', 'Stone bed'],
    ['돌·옥·황토 보료', 'Floor mattress'],
    ['가스레인지 전기밥솥', 'Gas stove / Rice cooker'],
    ['난로 라디에이터', 'Fuel heater / Electric heater'],
    ['장식장 책장신발장', 'Display cabinet / Bookcase / Shoe cabinet'],
    ['싱크대 음식물처리기', 'Food waste processor'],
    ['시스템 책상 | 책장+상판+받침서랍', 'Desk'],
    ['책꽂이(장식장 형태 외)', 'Book rack'],
    ['유아용매트 | 1인용 매트리스 크기기준', 'Play mat'],
    ['비데(전기비데 제외)', null],
    ['서랍 | 장롱/옷장용', null],
  ])('translates %s as %s', (label, expected) => {
    expect(dictionary.feeMatcher.describeRow(createRow(label)).englishName).toBe(expected);
  });

  it.each([
    ['냉장고', true],
    ['선풍기', true],
    ['에어컨 스탠드형 | 66㎡(20평)미만', true],
    ['업소용 제작 냉장고', true],
    ['선반 | 전자렌지', false],
    ['전기장판', false],
    ['TV받침대', false],
    ['알 수 없는 품목', false],
  ])('sets isAppliance of %s to %s', (label, expected) => {
    expect(dictionary.feeMatcher.describeRow(createRow(label)).isAppliance).toBe(expected);
  });
});
