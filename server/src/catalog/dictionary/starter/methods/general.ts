import type { BilingualText, DisposalMethod } from './disposal-method.ts';

const BAG_STEP: BilingualText = [
  '우리 지역 종량제봉투에 담아 묶고, 정해진 요일과 장소에 내놓아요.',
  'Tie it in your district’s standard trash bag, and put it out on a collection day.',
];

export const GENERAL_METHODS = {
  general: {
    wasteType: 'general',
    summary: [
      '재활용이 안 돼요. 종량제봉투에 버려요.',
      'It cannot be recycled. Use a standard trash bag.',
    ],
    steps: [
      [
        '물기를 없애고, 날리거나 흘러나올 수 있으면 한 번 감싸요.',
        'Dry it, and wrap anything that could scatter or leak.',
      ],
      BAG_STEP,
    ],
  },
  mixedMaterial: {
    wasteType: 'general',
    summary: [
      '여러 재질이 섞여 있어 종량제봉투에 버려요.',
      'It is made of mixed materials, so use a standard trash bag.',
    ],
    steps: [
      [
        '쉽게 떨어지는 금속이나 플라스틱 부분은 떼어 분리배출해요.',
        'Recycle any metal or plastic parts that come off easily.',
      ],
      BAG_STEP,
    ],
  },
  reusableGoods: {
    wasteType: 'general',
    summary: [
      '아직 쓸 만하면 나눔하고, 아니면 종량제봉투에 버려요.',
      'Give it away if it is still usable. Otherwise use a standard trash bag.',
    ],
    steps: [
      [
        '여러 재질이 섞여 있어 재활용 수거함에는 넣지 않아요.',
        'Keep it out of the recycling bins, because it is made of mixed materials.',
      ],
      BAG_STEP,
    ],
    conditions: ['tooLarge'],
    services: ['share'],
  },
  smallPlastic: {
    wasteType: 'general',
    summary: [
      '작아서 선별되지 않는 플라스틱이라 종량제봉투에 버려요.',
      'This plastic is too small to be sorted, so use a standard trash bag.',
    ],
    steps: [
      [
        '플라스틱 수거함에 넣어도 선별장에서 골라낼 수 없어요.',
        'Sorting plants cannot pick it out, even from the plastics bin.',
      ],
      BAG_STEP,
    ],
  },
  rubber: {
    wasteType: 'general',
    summary: [
      '고무, 실리콘, 스펀지류는 재활용이 안 돼요. 종량제봉투에 버려요.',
      'Rubber, silicone and sponge are not recycled. Use a standard trash bag.',
    ],
    steps: [
      [
        '플라스틱이나 비닐 수거함에 넣지 않아요. 길거나 큰 것은 잘라요.',
        'Keep it out of the plastic and film bins. Cut up a long or large piece.',
      ],
      BAG_STEP,
    ],
  },
  fabric: {
    wasteType: 'general',
    summary: [
      '헌 옷과 섞지 말고 종량제봉투에 버려요.',
      'Use a standard trash bag, and keep it apart from used clothes.',
    ],
    steps: [['말린 뒤 접어서 부피를 줄여요.', 'Dry it and fold it small.'], BAG_STEP],
  },
  hygiene: {
    wasteType: 'general',
    summary: ['변기에 넣지 말고 종량제봉투에 버려요.', 'Use a standard trash bag. Never flush it.'],
    steps: [
      ['더러운 면이 안으로 가게 접거나 말아요.', 'Fold or roll it with the soiled side in.'],
      BAG_STEP,
    ],
  },
  treatedPaper: {
    wasteType: 'general',
    summary: [
      '종이로 재활용되지 않아요. 종량제봉투에 버려요.',
      'It cannot be recycled as paper. Use a standard trash bag.',
    ],
    steps: [
      [
        '코팅이나 약품 처리, 이물질 때문에 종이류에 섞으면 안 돼요. 개인정보가 있으면 잘라요.',
        'Its coating, chemicals or residue would spoil recycled paper. Cut up any personal details.',
      ],
      BAG_STEP,
    ],
  },
  personalRecord: {
    wasteType: 'general',
    summary: [
      '개인정보가 보이지 않게 잘라 종량제봉투에 버려요.',
      'Cut it up so that no personal data can be read, and use a standard trash bag.',
    ],
    steps: [
      [
        '이름, 번호, 칩이나 기록면을 가위로 여러 번 잘라요.',
        'Cut through names, numbers, chips and recorded surfaces several times.',
      ],
      BAG_STEP,
    ],
  },
  sharp: {
    wasteType: 'general',
    summary: [
      '다치지 않게 두꺼운 종이로 감싸 종량제봉투에 버려요.',
      'Wrap it in thick paper so that no one is hurt, and use a standard trash bag.',
    ],
    steps: [
      [
        '날이나 뾰족한 끝을 두꺼운 종이로 여러 겹 싸고 테이프로 고정해요.',
        'Wrap the blade or point in layers of thick paper, and tape it.',
      ],
      BAG_STEP,
    ],
  },
  wood: {
    wasteType: 'general',
    summary: [
      '나무 제품은 분리배출 품목이 아니에요. 종량제봉투에 버려요.',
      'Wood is not collected for recycling. Use a standard trash bag.',
    ],
    steps: [
      [
        '봉투가 찢어지지 않게 뾰족한 부분을 감싸요.',
        'Wrap any sharp ends so that they cannot tear the bag.',
      ],
      BAG_STEP,
    ],
    conditions: ['tooLarge'],
  },
  plant: {
    wasteType: 'general',
    summary: [
      '음식물이 아니에요. 흙을 털고 잘라 종량제봉투에 버려요.',
      'It is not food waste. Shake off the soil, cut it up and use a standard trash bag.',
    ],
    steps: [
      [
        '흙, 철사, 포장은 떼어 내고 봉투에 들어가게 잘라요.',
        'Remove soil, wire and wrapping, and cut it to fit the bag.',
      ],
      BAG_STEP,
    ],
    conditions: ['tooLarge'],
  },
  inedibleScraps: {
    wasteType: 'general',
    summary: [
      '음식물쓰레기가 아니에요. 종량제봉투에 버려요.',
      'It is not food waste. Use a standard trash bag.',
    ],
    steps: [
      [
        '사료나 퇴비로 만들기 어려운 부분이에요. 먹을 수 있는 부분은 떼어 음식물로 버리고 물기를 빼요.',
        'It cannot become feed or compost. Put any edible part in food waste, and drain the rest.',
      ],
      BAG_STEP,
    ],
  },
  liquid: {
    wasteType: 'general',
    summary: [
      '내용물은 종이에 흡수시켜 종량제봉투에 버려요.',
      'Soak up the contents with paper, and use a standard trash bag.',
    ],
    steps: [
      [
        '환기하면서 신문지나 휴지에 흡수시켜요. 다른 제품과 섞지 않아요.',
        'With a window open, soak it up with newspaper or tissue. Never mix products.',
      ],
      [
        '깨끗이 비운 용기는 재질에 맞게 분리배출해요.',
        'Recycle the clean, empty container by its material.',
      ],
      BAG_STEP,
    ],
  },
  gelPack: {
    wasteType: 'general',
    summary: [
      '뜯지 말고 통째로 종량제봉투에 버려요.',
      'Put it in a standard trash bag whole, without opening it.',
    ],
    steps: [
      [
        '내용물을 하수구나 변기에 버리지 않아요. 열이 나는 제품은 완전히 식혀요.',
        'Never pour the contents down a drain or toilet. Let a heating pack cool completely.',
      ],
      BAG_STEP,
    ],
  },
  dryIce: {
    wasteType: 'general',
    summary: [
      '바람이 통하는 곳에 두면 저절로 사라져요. 포장만 종량제봉투에 버려요.',
      'Let it evaporate in a ventilated place, then put only its wrapper in a standard trash bag.',
    ],
    steps: [
      [
        '맨손으로 만지거나 밀폐 용기, 변기, 싱크대에 넣지 않아요.',
        'Never touch it with bare hands, or put it in a sealed container, toilet or sink.',
      ],
    ],
  },
  flammable: {
    wasteType: 'general',
    summary: [
      '불이 붙지 않게 한 뒤 종량제봉투에 버려요.',
      'Make sure that it cannot ignite, then use a standard trash bag.',
    ],
    steps: [
      [
        '가스나 연료는 끝까지 쓰고, 화약이나 불씨가 있는 것은 물에 충분히 적셔요.',
        'Use up any gas or fuel. Soak anything with powder or embers thoroughly in water.',
      ],
      BAG_STEP,
    ],
  },
  pet: {
    wasteType: 'general',
    summary: [
      '동물병원이나 허가받은 동물장묘업체에 맡길 수 있어요.',
      'A vet or a licensed pet funeral service can take care of your pet.',
    ],
    steps: [
      [
        '동물병원이나 동물장묘업체에 맡겨요. 법으로는 종량제봉투 배출도 되지만, 땅에 묻는 것은 안 돼요.',
        'Contact a vet or a pet funeral service. The law also allows a standard trash bag, but not burial.',
      ],
      [
        '등록한 반려동물은 30일 안에 변경 신고를 해요.',
        'Report the death of a registered pet within 30 days.',
      ],
    ],
  },
} satisfies Record<string, DisposalMethod>;
