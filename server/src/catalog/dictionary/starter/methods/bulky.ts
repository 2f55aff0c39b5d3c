import type { BilingualText, DisposalMethod } from './disposal-method.ts';

const REPORT_SUMMARY: BilingualText = [
  '대형폐기물로 신고하고 배출일에 내놓아요.',
  'Report it as bulky waste and put it out on your chosen date.',
];
const REPORT_STEP: BilingualText = [
  '품목과 크기를 골라 신고하고 수수료를 내요.',
  'Choose the item and size, and pay the district’s fee.',
];
const LABEL_STEP: BilingualText = [
  '예약번호를 종이에 크게 적어 잘 보이게 붙여요.',
  'Write the reservation number on paper and tape it where it shows.',
];
const PUT_OUT_STEP: BilingualText = [
  '배출일에 수거 차량이 닿는 건물 밖에 내놓아요.',
  'On the date, put it outside where the truck can reach it.',
];

export const BULKY_METHODS = {
  furniture: {
    wasteType: 'bulky',
    summary: REPORT_SUMMARY,
    steps: [
      [
        '안을 비우고, 움직이는 부분은 테이프로 고정해요. 얹어 둔 유리는 따로 신고해요.',
        'Empty it and tape any moving parts. A loose glass top is reported separately.',
      ],
      REPORT_STEP,
      LABEL_STEP,
      PUT_OUT_STEP,
    ],
    services: ['share', 'carry_out'],
  },
  seating: {
    wasteType: 'bulky',
    summary: REPORT_SUMMARY,
    steps: [
      [
        '몇 인용인지 확인해요. 여러 개로 나뉘는 제품은 조각마다 신고해요.',
        'Count the seats. Each separate piece is reported on its own.',
      ],
      REPORT_STEP,
      LABEL_STEP,
      PUT_OUT_STEP,
    ],
    services: ['share', 'carry_out'],
  },
  bed: {
    wasteType: 'bulky',
    summary: [
      '매트리스와 침대 틀을 구분해 대형폐기물로 신고해요.',
      'Report it as bulky waste, counting the mattress and the frame separately.',
    ],
    steps: [
      [
        '1인용인지 2인용인지 확인해요. 매트리스와 틀의 수수료를 따로 받는 지역이 많아요.',
        'Check whether it is a single or a double. Many districts charge for the mattress and the frame separately.',
      ],
      REPORT_STEP,
      LABEL_STEP,
      PUT_OUT_STEP,
    ],
    services: ['share', 'carry_out'],
  },
  heavyItem: {
    wasteType: 'bulky',
    summary: [
      '대형폐기물로 신고하고, 무거우니 운반은 전문가에게 맡겨요.',
      'Report it as bulky waste, and leave the heavy lifting to professionals.',
    ],
    steps: [
      [
        '수거원은 집 안으로 들어오지 않아요. 건물 밖까지 옮길 방법을 먼저 정해요.',
        'Collection crews do not come indoors. First arrange how to get it outside.',
      ],
      REPORT_STEP,
      LABEL_STEP,
      PUT_OUT_STEP,
    ],
    services: ['share', 'carry_out'],
  },
  bulkyItem: {
    wasteType: 'bulky',
    summary: REPORT_SUMMARY,
    steps: [
      [
        '접거나 분해할 수 있으면 부피를 줄여 끈으로 묶어요.',
        'If it folds or comes apart, make it compact and tie it together.',
      ],
      REPORT_STEP,
      LABEL_STEP,
      PUT_OUT_STEP,
    ],
    services: ['share'],
  },
  fixture: {
    wasteType: 'bulky',
    summary: ['떼어 낸 뒤 대형폐기물로 신고해요.', 'Remove it, then report it as bulky waste.'],
    steps: [
      [
        '수도, 가스, 전기에 연결된 것은 설비 업체에 철거를 맡겨요. 못과 나사는 빼 주세요.',
        'Have a professional disconnect any water, gas or wiring. Pull out nails and screws.',
      ],
      REPORT_STEP,
      LABEL_STEP,
      PUT_OUT_STEP,
    ],
    conditions: ['renovation'],
    services: ['carry_out'],
  },
  bedding: {
    wasteType: 'bulky',
    summary: [
      '끈으로 묶어 대형폐기물로 신고해요. 의류수거함에는 넣지 않아요.',
      'Tie it up and report it as bulky waste. Clothing bins do not take it.',
    ],
    steps: [
      [
        '말거나 접어서 끈으로 묶고, 비에 젖지 않게 해요.',
        'Roll or fold it, tie it, and keep it out of the rain.',
      ],
      REPORT_STEP,
      LABEL_STEP,
      PUT_OUT_STEP,
    ],
    conditions: ['fitsInBag'],
  },
  heatedBedding: {
    wasteType: 'bulky',
    summary: [
      '폐가전 무상수거가 안 되는 품목이라 대형폐기물로 신고해요.',
      'Report it as bulky waste. The free e-waste service does not take it.',
    ],
    steps: [
      [
        '온도조절기는 떼어 소형 폐가전 수거함에 넣어요. 물이 든 제품은 물을 빼요.',
        'Detach the controller for the small-appliance box, and drain any water.',
      ],
      REPORT_STEP,
      LABEL_STEP,
      PUT_OUT_STEP,
    ],
  },
  glassPanel: {
    wasteType: 'bulky',
    summary: [
      '유리병과 달리 재활용이 안 돼요. 대형폐기물로 신고해요.',
      'Unlike bottles, this glass is not recycled. Report it as bulky waste.',
    ],
    steps: [
      [
        '깨져도 흩어지지 않게 유리 면에 테이프를 붙여요.',
        'Tape across the glass so that it cannot scatter if it breaks.',
      ],
      REPORT_STEP,
      LABEL_STEP,
      PUT_OUT_STEP,
    ],
    conditions: ['broken'],
    services: ['share'],
  },
  fuelAppliance: {
    wasteType: 'bulky',
    summary: [
      '연료를 끊거나 비운 뒤 대형폐기물로 신고해요.',
      'Disconnect or empty the fuel, then report it as bulky waste.',
    ],
    steps: [
      [
        '도시가스는 지역 고객센터에 철거를 신청해요. 기름, 숯, 가스통은 모두 빼요.',
        'Ask the city gas company to disconnect a gas line. Remove all oil, charcoal and canisters.',
      ],
      REPORT_STEP,
      LABEL_STEP,
      PUT_OUT_STEP,
    ],
    services: ['share', 'carry_out'],
  },
  extinguisher: {
    wasteType: 'bulky',
    summary: [
      '분사하거나 분해하지 말고 대형폐기물로 신고해요.',
      'Report it as bulky waste without discharging or opening it.',
    ],
    steps: [
      [
        '안전핀을 꽂은 채로 둬요. 압력계가 없는 옛 가압식은 터질 수 있으니 소방서에 먼저 물어봐요.',
        'Leave the pin in. An old model without a pressure gauge can burst, so ask the fire station first.',
      ],
      REPORT_STEP,
      LABEL_STEP,
      PUT_OUT_STEP,
    ],
  },
  vehiclePart: {
    wasteType: 'bulky',
    summary: [
      '교체한 정비소에 맡기거나 대형폐기물로 신고해요.',
      'Leave it with the garage that replaces it, or report it as bulky waste.',
    ],
    steps: [
      [
        '새것으로 바꿀 때 판매점이나 정비소에 회수를 요청해요.',
        'Ask the shop or garage to take it when you buy the new one.',
      ],
      [
        '집에 남은 것은 우리 지역 수수료표에 있는지 확인하고 신고해요.',
        'For one left at home, check that your district lists it, then report it.',
      ],
      LABEL_STEP,
      PUT_OUT_STEP,
    ],
  },
  electricVehicle: {
    wasteType: 'bulky',
    summary: [
      '배터리를 분리한 뒤 본체를 대형폐기물로 신고해요.',
      'Remove the battery, then report the body as bulky waste.',
    ],
    steps: [
      [
        '배터리는 불이 날 수 있어요. 단자에 테이프를 붙여 판매점이나 주민센터에 가져가고, 빠지지 않으면 억지로 뜯지 말고 제조사에 문의해요.',
        'The battery is a fire risk. Tape its terminals and take it to the dealer or community center. If it is built in, ask the maker and do not pry it out.',
      ],
      REPORT_STEP,
      LABEL_STEP,
      PUT_OUT_STEP,
    ],
    services: ['share', 'carry_out'],
  },
} satisfies Record<string, DisposalMethod>;
