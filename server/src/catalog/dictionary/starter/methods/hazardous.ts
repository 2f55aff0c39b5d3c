import type { BilingualText, DisposalMethod } from './disposal-method.ts';

const DROP_OFF_STEP: BilingualText = [
  '생활계 유해폐기물 수거함에 넣어요. 수거함 위치는 주민센터에서 알려 줘요.',
  'Take it to a household hazardous waste box. Your community center knows where one is.',
];

export const HAZARDOUS_METHODS = {
  medicine: {
    wasteType: 'hazardous',
    summary: [
      '약국, 보건소, 주민센터의 폐의약품 수거함에 넣어요.',
      'Take it to a medicine box at a pharmacy, health center or community center.',
    ],
    steps: [
      [
        '종이 상자는 빼요. 가루약은 뜯지 말고, 물약과 연고는 마개를 닫아 용기째 모아요.',
        'Remove the paper box. Leave powders sealed, and keep liquids and ointments in their closed containers.',
      ],
      [
        '폐의약품 수거함에 넣어요. 하수구나 종량제봉투에는 버리지 않아요.',
        'Put it in a medicine collection box, never in a drain or a trash bag.',
      ],
      [
        '서울 등 일부 지역은 물약을 뺀 약을 봉투에 ‘폐의약품’이라고 적어 우체통에 넣어도 돼요.',
        'In Seoul and some other areas, a postbox takes non-liquid medicine in an envelope marked 폐의약품.',
      ],
    ],
  },
  mercury: {
    wasteType: 'hazardous',
    summary: [
      '수은이 들어 있어요. 밀봉해서 유해폐기물로 배출해요.',
      'It contains mercury. Seal it and hand it in as hazardous waste.',
    ],
    steps: [
      [
        '깨지지 않게 감싸 밀폐 용기에 담아요.',
        'Pad it against breaking and seal it in an airtight container.',
      ],
      [
        '깨졌다면 환기하고, 청소기 대신 장갑을 끼고 빳빳한 종이로 모아요.',
        'If it broke, air the room and gather it with gloves and stiff paper, never a vacuum cleaner.',
      ],
      DROP_OFF_STEP,
    ],
  },
  chemical: {
    wasteType: 'hazardous',
    summary: [
      '하수구에 붓지 말고 용기째 밀봉해 유해폐기물로 배출해요.',
      'Seal it in its container and hand it in as hazardous waste. Never pour it away.',
    ],
    steps: [
      [
        '원래 용기에 담아 뚜껑을 꼭 닫아요. 다른 약품과 섞지 않고 불에서 멀리 둬요.',
        'Keep it tightly closed in its own container, unmixed and away from flames.',
      ],
      DROP_OFF_STEP,
    ],
    conditions: ['emptyContainer'],
  },
  radioactive: {
    wasteType: 'hazardous',
    summary: [
      '비닐로 밀봉하고 제조사나 시·군·구청에 수거를 문의해요.',
      'Seal it in plastic, and ask the maker or your district about collection.',
    ],
    steps: [
      [
        '비닐로 감싸 사람이 머물지 않는 곳에 둬요.',
        'Wrap it in plastic and keep it away from living areas.',
      ],
      [
        '리콜 제품은 제조사가 회수해요. 그 밖에는 시·군·구청 청소 부서의 안내를 따라요.',
        'The maker collects a recalled product. Otherwise follow your district’s sanitation office.',
      ],
    ],
  },
  asbestos: {
    wasteType: 'hazardous',
    summary: [
      '석면이 들어 있을 수 있어요. 직접 뜯지 말고 시·군·구청 환경 부서에 문의해요.',
      'It may contain asbestos. Leave it in place and ask your district’s environment office.',
    ],
    steps: [
      [
        '자르거나 부수지 않아요. 종량제봉투나 마대, 공사장 생활폐기물로는 버릴 수 없어요.',
        'Do not cut or break it. It cannot go in a trash bag, a sack or construction waste.',
      ],
      [
        '석면 해체·제거 업체에 맡겨요. 주택 슬레이트는 철거비를 지원하는 지역이 많아요.',
        'Hire a registered asbestos contractor. Many districts subsidize removal from homes.',
      ],
    ],
  },
} satisfies Record<string, DisposalMethod>;
