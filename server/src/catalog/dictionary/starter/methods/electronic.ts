import type { BilingualText, DisposalMethod } from './disposal-method.ts';

const BOOKING_STEP: BilingualText = [
  '1599-0903이나 15990903.or.kr에서 방문 날짜를 예약해요.',
  'Book a date on 1599-0903 or at 15990903.or.kr.',
];
const VISIT_STEP: BilingualText = [
  '예약한 날 수거 기사가 집으로 와서 무료로 가져가요.',
  'On that date a crew comes to your home and takes it for free.',
];
const COLLECTION_BOX_STEP: BilingualText = [
  '아파트 분리수거장이나 주민센터의 소형 폐가전 수거함에 넣어요.',
  'Put it in the small-appliance box at your apartment complex or community center.',
];
const FIVE_ITEMS_STEP: BilingualText = [
  '5개 이상이거나 대형 가전과 함께라면 1599-0903에서 무료로 방문 수거해요.',
  'With five or more items, or with a large appliance, 1599-0903 collects from your home for free.',
];

export const ELECTRONIC_METHODS = {
  largeAppliance: {
    wasteType: 'electronic',
    summary: [
      '폐가전 무상방문수거(1599-0903)가 한 대도 무료로 가져가요.',
      'The national e-waste service (1599-0903) collects even one for free.',
    ],
    steps: [
      [
        '플러그를 뽑고 안에 든 물건이나 물을 비워요. 고장 난 제품도 괜찮아요.',
        'Unplug it and remove any contents or water. It does not have to work.',
      ],
      BOOKING_STEP,
      VISIT_STEP,
    ],
    conditions: ['dismantled'],
    services: ['share', 'large_e_waste', 'carry_out'],
  },
  installedAppliance: {
    wasteType: 'electronic',
    summary: [
      '먼저 철거한 뒤 폐가전 무상방문수거(1599-0903)를 신청해요.',
      'Have it uninstalled, then book the free e-waste service (1599-0903).',
    ],
    steps: [
      [
        '벽이나 배관에 연결된 제품은 미리 철거해 둬요. 렌탈 제품은 렌탈 회사에 반납해요.',
        'Have it taken off the wall or pipes beforehand. A rented unit goes back to the rental company.',
      ],
      BOOKING_STEP,
      VISIT_STEP,
    ],
    conditions: ['dismantled'],
    services: ['share', 'large_e_waste', 'carry_out'],
  },
  smallAppliance: {
    wasteType: 'electronic',
    summary: [
      '소형 폐가전 수거함에 넣거나, 5개 이상 모아 무상수거를 신청해요.',
      'Use a small-appliance box, or gather five for a free pickup.',
    ],
    steps: [
      [
        '내용물을 비우고 필터와 건전지를 빼요.',
        'Empty it, and take out any filters and batteries.',
      ],
      COLLECTION_BOX_STEP,
      FIVE_ITEMS_STEP,
    ],
    conditions: ['noCollectionBox'],
    services: ['share', 'small_e_waste'],
  },
  electronicAccessory: {
    wasteType: 'electronic',
    summary: ['소형 폐가전 수거함에 넣어요.', 'Put it in a small-appliance collection box.'],
    steps: [
      [
        '건전지가 있으면 빼고, 선은 감아서 묶어요.',
        'Take out any batteries, and coil and tie any cord.',
      ],
      COLLECTION_BOX_STEP,
      FIVE_ITEMS_STEP,
    ],
    services: ['share', 'small_e_waste'],
  },
  batteryDevice: {
    wasteType: 'electronic',
    summary: [
      '배터리가 들어 있어요. 종량제봉투 말고 소형 폐가전 수거함에 넣어요.',
      'It holds a battery. Use a small-appliance box, never a trash bag.',
    ],
    steps: [
      [
        '빠지는 배터리는 폐건전지함에 넣어요. 내장 배터리는 불이 날 수 있으니 뜯지 않아요.',
        'Put a removable battery in the battery box. Leave a built-in one in place, because it can catch fire.',
      ],
      COLLECTION_BOX_STEP,
      FIVE_ITEMS_STEP,
    ],
    services: ['share', 'small_e_waste'],
  },
  dataDevice: {
    wasteType: 'electronic',
    summary: [
      '개인정보를 지운 뒤 소형 폐가전으로 배출해요.',
      'Erase your data, then dispose of it as a small appliance.',
    ],
    steps: [
      [
        '자료를 옮기고 로그아웃한 뒤 초기화해요. 유심과 메모리 카드는 빼요.',
        'Back it up, sign out and reset it. Remove any SIM and memory cards.',
      ],
      COLLECTION_BOX_STEP,
      FIVE_ITEMS_STEP,
    ],
    services: ['share', 'small_e_waste'],
  },
  computer: {
    wasteType: 'electronic',
    summary: [
      '본체와 모니터를 세트로 내면 무상방문수거(1599-0903)가 가져가요.',
      'The free e-waste service (1599-0903) collects a computer and monitor as a set.',
    ],
    steps: [
      ['저장장치가 있으면 자료를 완전히 지우거나 떼어 내요.', 'Wipe or remove any storage drive.'],
      [
        '본체와 모니터 세트는 1599-0903에 방문 수거를 예약해요.',
        'For a computer with its monitor, book a pickup on 1599-0903.',
      ],
      [
        '하나만 버릴 때는 소형 폐가전 수거함에 넣거나 다른 소형 가전과 5개를 채워요.',
        'For one piece, use a small-appliance box or make up five small items.',
      ],
    ],
    conditions: ['noCollectionBox'],
    services: ['share', 'small_e_waste'],
  },
} satisfies Record<string, DisposalMethod>;
