import type { BilingualText, DisposalMethod } from './disposal-method.ts';

const PAPER_BIN_STEP: BilingualText = [
  '젖지 않게 펴서 모은 뒤 묶어 종이류로 내놓아요.',
  'Keep it dry, flatten and bundle it, and put it out with paper.',
];
const RINSE_STEP: BilingualText = ['내용물을 비우고 물로 헹궈요.', 'Empty it and rinse it.'];
const PLASTIC_BIN_STEP: BilingualText = [
  '플라스틱류 수거함에 넣어요.',
  'Put it in the plastics bin.',
];
const SEPARATE_STEP: BilingualText = [
  '이물질을 닦고, 다른 재질로 된 부분은 떼어 내요.',
  'Wipe it clean and remove parts made of other materials.',
];

export const RECYCLABLE_METHODS = {
  paper: {
    wasteType: 'recyclable',
    summary: ['물기 없이 모아 종이류로 분리배출해요.', 'Keep it dry and recycle it with paper.'],
    steps: [
      [
        '테이프, 철심, 비닐처럼 종이가 아닌 것을 떼어 내요.',
        'Remove tape, staples, film and anything else that is not paper.',
      ],
      PAPER_BIN_STEP,
    ],
    conditions: ['coated'],
  },
  confidentialPaper: {
    wasteType: 'recyclable',
    summary: [
      '개인정보를 지우고 속지만 종이류로 분리배출해요.',
      'Remove personal details, and recycle the inner pages with paper.',
    ],
    steps: [
      [
        '표지, 마그네틱 띠, 개인정보가 적힌 면은 잘라 종량제봉투에 버려요.',
        'Cut up the cover, the magnetic strip and pages with personal details for a standard trash bag.',
      ],
      PAPER_BIN_STEP,
    ],
    conditions: ['coated'],
  },
  cardboard: {
    wasteType: 'recyclable',
    summary: [
      '테이프와 송장을 떼고 접어서 종이류로 분리배출해요.',
      'Remove tape and labels, flatten it and recycle it with paper.',
    ],
    steps: [
      [
        '안을 비우고 테이프, 송장, 비닐 창을 떼어 내요.',
        'Empty it and remove tape, shipping labels and plastic windows.',
      ],
      PAPER_BIN_STEP,
    ],
    conditions: ['soiled'],
  },
  book: {
    wasteType: 'recyclable',
    summary: [
      '코팅된 표지와 스프링을 떼고 종이류로 분리배출해요.',
      'Remove coated covers and spiral bindings, and recycle it with paper.',
    ],
    steps: [
      [
        '코팅된 표지, 스프링, 부록 CD는 떼어 따로 버려요.',
        'Take off coated covers, spiral bindings and discs, and discard them separately.',
      ],
      [
        '들 수 있는 만큼씩 끈으로 묶어 종이류로 내놓아요.',
        'Tie the books in bundles that you can lift, and put them out with paper.',
      ],
    ],
    services: ['share', 'book_donation'],
  },
  carton: {
    wasteType: 'recyclable',
    summary: [
      '헹궈 말린 뒤 일반 종이와 따로 종이팩으로 분리배출해요.',
      'Rinse and dry it, and recycle it with cartons, apart from other paper.',
    ],
    steps: [
      ['빨대와 뚜껑을 떼고 물로 헹궈 말려요.', 'Remove the straw and cap, then rinse and dry it.'],
      [
        '종이팩 수거함에 넣어요. 수거함이 없으면 따로 묶어 종이류 옆에 내놓아요.',
        'Use the carton bin. Without one, bundle cartons separately beside the paper.',
      ],
    ],
    conditions: ['soiled'],
  },
  paperCup: {
    wasteType: 'recyclable',
    summary: [
      '헹궈 말린 뒤 같은 것끼리 모아 분리배출해요.',
      'Rinse and dry it, and recycle it with others of its kind.',
    ],
    steps: [
      RINSE_STEP,
      [
        '겹쳐서 봉투에 담거나 묶어, 다른 종이와 섞이지 않게 내놓아요.',
        'Stack and bag them so that they stay apart from other paper.',
      ],
    ],
    conditions: ['soiled'],
  },
  clearBottle: {
    wasteType: 'recyclable',
    summary: [
      '라벨을 떼고 찌그러뜨려 투명 페트병으로 따로 분리배출해요.',
      'Remove the label, crush it and recycle it with clear PET bottles.',
    ],
    steps: [
      RINSE_STEP,
      ['라벨은 떼어 비닐류로 버려요.', 'Peel off the label and recycle it with plastic film.'],
      [
        '찌그러뜨리고 뚜껑을 닫아 투명 페트병 수거함에 넣어요.',
        'Crush it, close the cap and put it in the clear PET bin.',
      ],
    ],
    conditions: ['soiled'],
  },
  plasticContainer: {
    wasteType: 'recyclable',
    summary: [
      '비우고 헹궈서 플라스틱류로 분리배출해요.',
      'Empty it, rinse it and recycle it with plastics.',
    ],
    steps: [
      RINSE_STEP,
      [
        '라벨, 은박, 고무 패킹, 스프링이 든 펌프는 떼어 따로 버려요.',
        'Remove labels, foil, rubber seals and spring pumps, and discard them separately.',
      ],
      PLASTIC_BIN_STEP,
    ],
    conditions: ['soiled', 'mixedMaterials'],
  },
  bottledProduct: {
    wasteType: 'recyclable',
    summary: [
      '내용물을 비운 뒤 용기를 재질에 맞게 분리배출해요.',
      'Empty it, then recycle the container by its material.',
    ],
    steps: [
      [
        '남은 내용물은 신문지나 휴지에 흡수시켜 종량제봉투에 버려요.',
        'Soak up what is left with newspaper or tissue, and put that in a standard trash bag.',
      ],
      [
        '용기를 헹구고 펌프와 라벨을 떼어 플라스틱류나 유리병류로 내놓아요.',
        'Rinse the container, remove the pump and label, and recycle it with plastics or glass bottles.',
      ],
    ],
    conditions: ['soiled', 'mixedMaterials'],
  },
  drink: {
    wasteType: 'recyclable',
    summary: [
      '남은 음료는 싱크대에 비우고 용기를 재질에 맞게 분리배출해요.',
      'Pour what is left down the sink, and recycle the container by its material.',
    ],
    steps: [
      RINSE_STEP,
      [
        '라벨과 빨대를 떼고 캔, 유리병, 페트병, 비닐로 나눠 내놓아요.',
        'Remove the label and straw, and sort it as a can, glass, PET or film.',
      ],
    ],
  },
  houseware: {
    wasteType: 'recyclable',
    summary: [
      '금속은 고철로, 플라스틱은 플라스틱류로 분리배출해요.',
      'Recycle a metal one as scrap metal, and a plastic one with plastics.',
    ],
    steps: [
      SEPARATE_STEP,
      [
        '재질에 맞춰 고철이나 플라스틱류 수거함에 넣어요.',
        'Put it in the scrap metal bin or the plastics bin, by its material.',
      ],
    ],
    conditions: ['mixedMaterials', 'woodOrSilicone', 'ceramicOrGlass'],
  },
  plasticGoods: {
    wasteType: 'recyclable',
    summary: [
      '다른 재질을 떼고 플라스틱류로 분리배출해요.',
      'Remove other materials and recycle it with plastics.',
    ],
    steps: [SEPARATE_STEP, PLASTIC_BIN_STEP],
    conditions: ['mixedMaterials'],
  },
  plasticFilm: {
    wasteType: 'recyclable',
    summary: [
      '이물질을 털어 내고 비닐류로 분리배출해요.',
      'Shake it clean and recycle it with plastic film.',
    ],
    steps: [
      [
        '내용물과 공기를 빼고 스티커를 떼요. 묻은 것은 헹궈 말려요.',
        'Empty it, let out any air and remove stickers. Rinse and dry it if needed.',
      ],
      [
        '딱지처럼 접지 말고 펴서 투명 봉투에 모아 내놓아요.',
        'Collect it flat in a clear bag, without folding or knotting it.',
      ],
    ],
    conditions: ['soiled'],
  },
  styrofoam: {
    wasteType: 'recyclable',
    summary: [
      '테이프와 스티커를 떼고 스티로폼으로 분리배출해요.',
      'Remove tape and stickers, and recycle it with foam.',
    ],
    steps: [
      [
        '테이프와 스티커를 떼고 깨끗이 씻어 말려요.',
        'Remove tape and stickers, then wash and dry it.',
      ],
      [
        '날리지 않게 묶어 내놓아요. 색이나 무늬가 있는 것은 받지 않는 지역이 많아요.',
        'Tie it so that it cannot blow away. Many districts refuse colored or printed foam.',
      ],
    ],
    conditions: ['soiled'],
  },
  glassBottle: {
    wasteType: 'recyclable',
    summary: [
      '뚜껑을 떼고 헹궈서 유리병류로 분리배출해요.',
      'Remove the cap, rinse it and recycle it with glass bottles.',
    ],
    steps: [
      RINSE_STEP,
      [
        '뚜껑은 재질에 맞게 따로 버리고, 병은 깨지지 않게 유리병 수거함에 넣어요.',
        'Sort the cap by its material, and put the bottle in the glass bin without breaking it.',
      ],
    ],
    conditions: ['broken'],
  },
  depositBottle: {
    wasteType: 'recyclable',
    summary: [
      '가게에 돌려주고 빈용기 보증금을 받아요.',
      'Return it to a shop for the bottle deposit.',
    ],
    steps: [
      RINSE_STEP,
      [
        '보증금 표시가 있으면 마트나 편의점에 돌려줘요. 표시가 없으면 유리병 수거함에 넣어요.',
        'If it has a deposit mark, return it to a supermarket or convenience store. Otherwise use the glass bin.',
      ],
    ],
    conditions: ['broken'],
  },
  can: {
    wasteType: 'recyclable',
    summary: ['비우고 헹궈서 캔류로 분리배출해요.', 'Empty it, rinse it and recycle it with cans.'],
    steps: [
      RINSE_STEP,
      [
        '플라스틱 뚜껑은 떼고, 되도록 납작하게 눌러 캔류 수거함에 넣어요.',
        'Remove any plastic lid, flatten it if you can, and put it in the can bin.',
      ],
    ],
    conditions: ['soiled'],
  },
  pressurizedCan: {
    wasteType: 'recyclable',
    summary: [
      '가스를 완전히 뺀 뒤 캔류로 분리배출해요.',
      'Release all the gas, then recycle it with cans.',
    ],
    steps: [
      [
        '불씨가 없고 바람이 통하는 바깥에서 노즐을 눌러 남은 가스를 빼요.',
        'Outdoors and away from any flame, press the nozzle until no gas is left.',
      ],
      [
        '뚜껑을 떼고 캔류 수거함에 넣어요. 내용물이 많이 남았으면 주민센터에 문의해요.',
        'Remove the cap and use the can bin. If much is left inside, ask your community center.',
      ],
    ],
  },
  metal: {
    wasteType: 'recyclable',
    summary: [
      '다른 재질을 떼고 고철로 분리배출해요.',
      'Remove other materials and recycle it as scrap metal.',
    ],
    steps: [
      SEPARATE_STEP,
      [
        '고철 수거함에 넣어요. 작거나 뾰족한 것은 캔이나 투명 봉투에 모아 내놓아요.',
        'Use the scrap metal bin. Collect small or pointed pieces in a can or a clear bag.',
      ],
    ],
    conditions: ['mixedMaterials'],
  },
} satisfies Record<string, DisposalMethod>;
