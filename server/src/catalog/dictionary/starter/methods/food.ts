import type { BilingualText, DisposalMethod } from './disposal-method.ts';

const DRAIN_STEP: BilingualText = [
  '비닐, 이쑤시개 같은 이물질을 골라내고 물기를 꼭 짜요.',
  'Pick out wrappers and toothpicks, and drain it well.',
];
const FOOD_BIN_STEP: BilingualText = [
  '음식물 전용 봉투나 수거함에 넣어요. 기준은 지역마다 조금씩 달라요.',
  'Use a food waste bag or bin. The rules differ a little by district.',
];

export const FOOD_METHODS = {
  food: {
    wasteType: 'food',
    summary: ['물기를 빼고 음식물쓰레기로 버려요.', 'Drain it and put it in food waste.'],
    steps: [DRAIN_STEP, FOOD_BIN_STEP],
  },
  largeFood: {
    wasteType: 'food',
    summary: ['잘게 잘라 음식물쓰레기로 버려요.', 'Chop it up and put it in food waste.'],
    steps: [
      [
        '통째로 넣으면 처리 기계가 고장 나요. 작게 잘라요.',
        'Cut it small, because whole pieces jam the processing machines.',
      ],
      DRAIN_STEP,
      FOOD_BIN_STEP,
    ],
  },
  sauce: {
    wasteType: 'food',
    summary: [
      '용기에서 덜어 내 음식물쓰레기로 버려요.',
      'Scrape it out of its container and put it in food waste.',
    ],
    steps: [
      [
        '하수구에 붓지 말고 긁어 내요. 빈 용기는 헹궈서 분리배출해요.',
        'Scrape it out, and keep it out of the drain. Rinse and recycle the container.',
      ],
      FOOD_BIN_STEP,
    ],
  },
  saltyPaste: {
    wasteType: 'food',
    summary: [
      '물에 풀어 염분을 줄인 뒤 음식물쓰레기로 버려요.',
      'Dilute it to reduce the salt, then put it in food waste.',
    ],
    steps: [
      [
        '물에 풀어 체에 거르고 건더기만 모아요. 양이 많으면 주민센터에 먼저 물어봐요.',
        'Stir it into water and strain out the solids. For a large amount, ask your community center first.',
      ],
      FOOD_BIN_STEP,
    ],
    conditions: ['saltyPaste'],
  },
  saltedFood: {
    wasteType: 'food',
    summary: [
      '양념과 소금기를 헹군 뒤 음식물쓰레기로 버려요.',
      'Rinse off the seasoning and salt, then put it in food waste.',
    ],
    steps: [
      [
        '물에 헹궈 양념과 소금기를 빼고, 큰 것은 잘라요.',
        'Rinse out the seasoning and salt, and cut up large pieces.',
      ],
      DRAIN_STEP,
      FOOD_BIN_STEP,
    ],
  },
  liquidFood: {
    wasteType: 'food',
    summary: [
      '건더기만 음식물쓰레기로 버리고, 액체는 물과 함께 조금씩 흘려보내요.',
      'Put the solids in food waste, and rinse the liquid down the sink a little at a time.',
    ],
    steps: [
      [
        '위에 뜬 기름은 휴지로 걷어 종량제봉투에 버려요.',
        'Skim off any oil with tissue and put that in a standard trash bag.',
      ],
      [
        '체에 거른 건더기는 음식물로, 빈 용기는 헹궈서 재질에 맞게 버려요.',
        'Strain the solids into food waste. Rinse and recycle the container.',
      ],
    ],
  },
} satisfies Record<string, DisposalMethod>;
