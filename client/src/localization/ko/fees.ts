export const fees = {
  surchargeNote: '추가 요금이에요. 기본 규격을 먼저 담아 주세요.',
  needsBase: '추가 요금만으로는 신청할 수 없어요. 기본 규격도 담아 주세요.',
  rateNote: '크기나 무게만큼 수량을 늘려 주세요.',
  measuredItems: '{{sizes}} {{count}}개',
  remove: '{{label}} 빼기',
  severalFees:
    '지자체 수수료표에 같은 물건의 금액이 여러 개 적혀 있어요. 적게 내면 수거되지 않으니 담당 부서에 확인해 주세요.',
  closedSale: {
    title: '앱으로 신청을 받지 않는 지역이에요',
    message: '{{district}} 담당 부서에 직접 신청하거나 다른 방법으로 정리해 보세요.',
  },
  unlistedAppliance: {
    title: '수수료표에 없는 가전이에요',
    message: '무상수거가 안 되는 제품만 비슷한 품목으로 신청해 주세요.',
  },
  assistant: {
    open: '맞는 규격 찾기',
    openFor: '{{name}} 맞는 규격 찾기',
    variant: '어떤 종류인가요?',
    standardVariant: '일반',
    changeVariant: '다른 종류 고르기',
    invalidNumber: '0보다 크고 100,000 이하인 숫자로 적어 주세요.',
    invalidCount: '소수점 없이 숫자로 적어 주세요.',
    noRow: '이 크기에 맞는 규격이 수수료표에 없어요. 담당 부서에 확인한 뒤 목록에서 골라 주세요.',
    noRowInVariant:
      '이 종류에는 맞는 규격이 없어요. 다른 종류를 살펴보거나 담당 부서에 확인해 주세요.',
    matchingRows: '맞는 규격이 여러 개예요',
    sectionCount: '쪽 수',
    parts: '함께 버리는 것이 있나요?',
    partsHint: '이 지역은 아래 물건의 수수료가 따로 있어요.',
    partSize: '규격',
    partQty: '수량',
    needsPartSize: '함께 버리는 물건의 규격을 골라 주세요.',
    tooLarge: '한 규격의 수량은 {{limit}}까지예요. 나누어 신청해 주세요.',
    add: '담기 · {{total}}',
    showList: '목록에서 직접 고르기',
  },
  units: {
    cm: 'cm',
    m2: '㎡',
    liter: 'L',
    kg: 'kg',
    inch: '인치',
    person: '인용',
    count: '개',
  },
  questions: {
    width: {
      label: '폭이 얼마인가요?',
      hint: '정면에서 왼쪽 끝부터 오른쪽 끝까지 재 주세요.',
    },
    height: {
      label: '높이가 얼마인가요?',
      hint: '바닥부터 맨 위까지 재 주세요.',
    },
    depth: {
      label: '세로가 얼마인가요?',
      hint: '앞에서 뒤까지 재 주세요. 문이나 액자처럼 납작한 물건은 위아래 길이예요.',
    },
    length: {
      label: '길이가 얼마인가요?',
      hint: '긴 쪽을 끝에서 끝까지 재 주세요.',
    },
    longest_side: {
      label: '가장 긴 쪽이 얼마인가요?',
      hint: '가로, 세로, 높이 중 가장 긴 쪽을 재 주세요.',
    },
    short_side: {
      label: '짧은 쪽이 얼마인가요?',
      hint: '가장 넓은 면에서 짧은 쪽을 재 주세요.',
    },
    several_sides: {
      label: '한 변이 얼마인가요?',
      hint: '가로와 세로를 재 주세요.',
    },
    diameter: {
      label: '지름이 얼마인가요?',
      hint: '가장 넓은 곳에서 가운데를 지나도록 재 주세요.',
    },
    diagonal: {
      label: '대각선이 얼마인가요?',
      hint: '한 모서리에서 맞은편 모서리까지 재 주세요.',
    },
    thickness: {
      label: '두께가 얼마인가요?',
      hint: '눕혀 놓고 아랫면부터 윗면까지 재 주세요.',
    },
    tiers: {
      label: '몇 단인가요?',
      hint: '위아래로 놓인 서랍이나 칸을 세어 주세요.',
    },
    burners: {
      label: '화구가 몇 개인가요?',
      hint: '냄비를 올리는 자리를 세어 주세요.',
    },
    sections: {
      label: '몇 쪽인가요?',
      hint: '따로 떨어지거나 접히는 부분을 세어 주세요.',
    },
    cm: {
      label: '크기가 얼마인가요?',
      hint: '수수료표에 재는 곳이 적혀 있지 않아요. 가장 긴 쪽을 재 주세요.',
    },
    m2: {
      label: '면적이 얼마인가요?',
      hint: '가로(m)와 세로(m)를 곱해 주세요. 냉난방 기기는 라벨에 적힌 사용 면적이에요. 1평은 3.3㎡예요.',
    },
    liter: {
      label: '용량이 얼마인가요?',
      hint: '문 안쪽이나 옆면의 라벨에 적혀 있어요. 1㎥는 1,000L예요.',
    },
    kg: {
      label: '몇 kg인가요?',
      hint: '세탁기나 통은 라벨에 적힌 용량을, 그 밖의 물건은 무게를 적어 주세요. 1톤은 1,000kg이에요.',
    },
    inch: {
      label: '몇 인치인가요?',
      hint: '라벨에 적힌 크기예요. 화면은 대각선 길이(cm)를 2.54로 나누면 돼요.',
    },
    person: {
      label: '몇 인용인가요?',
      hint: '함께 앉거나 누울 수 있는 사람 수예요. 보통 싱글은 1인용, 더블과 퀸은 2인용이에요.',
    },
    count: {
      label: '몇 개인가요?',
      hint: '함께 내놓을 개수를 세어 주세요.',
    },
  },
  terms: {
    sections: '쪽(짝)은 따로 떨어지는 한 통이에요. 세 통짜리 장롱은 3쪽이고, 폭은 한 통만 재요.',
    singlePedestal: '편수는 서랍이 한쪽에만 있는 책상이에요.',
    doublePedestal: '양수는 서랍이 양쪽에 있는 책상이에요.',
  },
  parts: {
    mattress: '매트리스',
    bed_frame: '침대 틀',
    headboard: '침대 머리판',
    glass: '유리',
    mirror: '거울',
    chair: '의자',
    drawer: '서랍',
    outdoor_unit: '실외기',
    surcharge: '추가 요금이 붙는 구성',
  },
};
