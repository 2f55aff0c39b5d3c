import type { BilingualText, DisposalMethod } from './disposal-method.ts';

const BUY_SACK_STEP: BilingualText = [
  '종량제봉투 판매소에서 불연성 마대(특수규격봉투)를 사요.',
  'Buy a non-combustible sack (불연성 마대) where standard trash bags are sold.',
];
const PUT_OUT_STEP: BilingualText = [
  '들 수 있는 무게만 담아 묶고, 정해진 장소에 내놓아요.',
  'Fill it no heavier than you can lift, tie it and put it at the collection point.',
];
const WRAP_STEP: BilingualText = [
  '날카로운 부분은 신문지로 여러 겹 감싸요.',
  'Wrap sharp edges in layers of newspaper.',
];

export const NON_COMBUSTIBLE_METHODS = {
  ceramic: {
    wasteType: 'non_combustible',
    summary: [
      '타지 않는 쓰레기예요. 불연성 마대에 담아 버려요.',
      'It does not burn. Put it in a non-combustible sack.',
    ],
    steps: [BUY_SACK_STEP, WRAP_STEP, PUT_OUT_STEP],
    conditions: ['fewPieces'],
  },
  glassware: {
    wasteType: 'non_combustible',
    summary: [
      '유리병 수거함에 넣지 말고 불연성 마대에 담아 버려요.',
      'Put it in a non-combustible sack, not in the glass bottle bin.',
    ],
    steps: [BUY_SACK_STEP, WRAP_STEP, PUT_OUT_STEP],
    conditions: ['fewPieces'],
  },
  soil: {
    wasteType: 'non_combustible',
    summary: ['말려서 불연성 마대에 담아 버려요.', 'Dry it and put it in a non-combustible sack.'],
    steps: [
      [
        '변기나 하수구, 화단이나 산에 버리지 않아요.',
        'Never flush it, or dump it in a flower bed or on a hillside.',
      ],
      BUY_SACK_STEP,
      PUT_OUT_STEP,
    ],
    conditions: ['fewPieces'],
  },
  briquetteAsh: {
    wasteType: 'non_combustible',
    summary: [
      '완전히 식혀 투명 봉투에 담아 내놓아요.',
      'Let it cool completely and put it out in a clear bag.',
    ],
    steps: [
      ['불씨가 남지 않게 완전히 식혀요.', 'Let it cool until no ember is left.'],
      [
        '다른 쓰레기와 섞지 말고 내놓아요. 가정에서 나온 것은 대부분 무료로 가져가요.',
        'Put it out apart from other waste. Most districts collect it from homes for free.',
      ],
    ],
  },
  debris: {
    wasteType: 'construction',
    summary: [
      '5톤 미만은 공사장 생활폐기물로 신고하고 배출해요.',
      'Under 5 tons, report it as household construction waste.',
    ],
    steps: [
      [
        '타는 것, 타지 않는 것, 재활용품으로 나눠요.',
        'Sort it into combustible, non-combustible and recyclable waste.',
      ],
      [
        '배출하기 전에 시·군·구에 신고해요. 서울은 이 앱에서 신고할 수 있어요.',
        'Report it to your district before you put it out. In Seoul you can file in this app.',
      ],
      [
        '적은 양은 특수규격 마대에 담고, 많으면 허가받은 운반 업체에 맡겨요.',
        'Use special sacks for a small amount, and a licensed hauler for more.',
      ],
      [
        '공사 전체에서 5톤 이상 나오면 건설폐기물 처리 업체에 맡겨야 해요.',
        'A project that produces 5 tons or more must use a construction waste contractor.',
      ],
    ],
  },
} satisfies Record<string, DisposalMethod>;
