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
} satisfies Record<string, DisposalMethod>;
