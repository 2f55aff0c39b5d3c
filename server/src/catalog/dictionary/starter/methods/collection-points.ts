import type { BilingualText, DisposalMethod } from './disposal-method.ts';

const BATTERY_BOX_STEP: BilingualText = [
  '아파트 분리수거장이나 주민센터의 폐건전지함에 넣어요.',
  'Put it in the battery box at your apartment complex or community center.',
];

export const COLLECTION_POINT_METHODS = {
  clothes: {
    wasteType: 'recyclable',
    summary: [
      '깨끗하고 마른 상태로 의류수거함에 넣어요.',
      'Put it in a clothing bin, clean and dry.',
    ],
    steps: [
      [
        '주머니를 비우고 세탁해 말려요. 짝이 있는 것은 함께 묶어요.',
        'Empty the pockets, wash and dry it, and tie pairs together.',
      ],
      [
        '젖지 않게 봉투에 담아 의류수거함에 넣어요.',
        'Bag it to keep it dry, and put it in a clothing bin.',
      ],
    ],
    conditions: ['wornOut'],
    services: ['clothes_sale', 'share', 'clothes_donation'],
  },
  battery: {
    wasteType: 'recyclable',
    summary: [
      '종량제봉투에 넣지 말고 폐건전지함에 넣어요.',
      'Put it in a battery box, never in a trash bag.',
    ],
    steps: [
      [
        '기기에서 빼고 물기를 닦아요. 액이 샌 것은 장갑을 끼고 비닐에 싸요.',
        'Take it out of the device and dry it. Wear gloves to bag one that leaks.',
      ],
      BATTERY_BOX_STEP,
    ],
  },
  lithiumBattery: {
    wasteType: 'recyclable',
    summary: [
      '불이 날 수 있어요. 단자에 테이프를 붙여 폐건전지함에 넣어요.',
      'It is a fire risk. Tape the terminals and put it in a battery box.',
    ],
    steps: [
      [
        '단자를 테이프로 감싸요. 누르거나 뚫거나 분해하지 않아요.',
        'Tape over the terminals. Never crush, pierce or open it.',
      ],
      BATTERY_BOX_STEP,
      [
        '부풀었거나 수거함보다 크면 주민센터나 제조사 서비스센터에 직접 가져가요.',
        'Take a swollen or oversized one to the community center or the maker’s service center.',
      ],
    ],
  },
  lamp: {
    wasteType: 'recyclable',
    summary: [
      '깨지지 않게 폐형광등 수거함에 넣어요.',
      'Put it in a lamp collection box without breaking it.',
    ],
    steps: [
      [
        '등기구에서 빼고 포장을 벗겨요. 형광등이 깨지면 수은이 나오니 바로 환기해요.',
        'Take it out of the fitting and its packaging. A broken fluorescent lamp releases mercury, so air the room.',
      ],
      [
        '아파트 분리수거장이나 주민센터의 폐형광등 수거함에 넣어요.',
        'Put it in the lamp box at your apartment complex or community center.',
      ],
    ],
    conditions: ['broken'],
  },
  cookingOil: {
    wasteType: 'recyclable',
    summary: [
      '하수구에 붓지 말고 폐식용유 수거함에 모아요.',
      'Pour it into a used cooking oil bin, never down the drain.',
    ],
    steps: [
      [
        '식힌 뒤 찌꺼기를 걸러 아파트나 주민센터의 폐식용유 수거함에 부어요.',
        'Cool and strain it, then use the oil bin at your apartment complex or community center.',
      ],
      [
        '양이 적으면 신문지나 키친타월에 흡수시켜 종량제봉투에 버려요.',
        'Soak up a small amount with newspaper or paper towels, and use a standard trash bag.',
      ],
    ],
  },
  takeBack: {
    wasteType: 'recyclable',
    summary: [
      '판매점이나 정비소, 제조사에 회수를 맡겨요.',
      'Return it to a dealer, a garage or the maker.',
    ],
    steps: [
      [
        '분해하거나 내용물을 쏟지 말고, 새지 않게 담아요.',
        'Do not open or drain it. Pack it so that nothing leaks.',
      ],
      [
        '산 곳이나 제조사에 회수를 요청해요. 받는 곳이 없으면 시·군·구청 청소 부서에 문의해요.',
        'Ask the seller or the maker to take it. If none will, ask your district’s sanitation office.',
      ],
    ],
  },
} satisfies Record<string, DisposalMethod>;
