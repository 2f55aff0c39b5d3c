import * as labels from '@holgabun/contracts/common/korean-labels';

export const clothes = {
  errors: {
    PICKUP_DATE_NOT_REACHED:
      '{{date}}부터 기록할 수 있어요. 더 일찍 가려면 수거일을 먼저 바꿔야 해요.',
    PICKUP_DATE_TOO_LATE: '90일 안의 날짜를 골라 주세요.',
  },
  notifications: {
    clothes_claimed: '파트너가 정해졌어요. {{date}}에 헌옷을 가지러 가요.',
    clothes_released: '파트너가 올 수 없게 되어 다른 파트너를 찾고 있어요.',
    clothes_unclaimed:
      '{{date}} 헌옷 수거를 맡은 파트너가 없어요. 날짜를 바꾸거나 기부할 수 있어요.',
    clothes_weighed: '헌옷 {{actualKg}}kg을 수거했어요. {{amountKrw}}이 곧 입금돼요.',
    clothes_rescheduled: '헌옷 수거 일정이 바뀌었어요. {{date}} 방문 시간을 확인해 주세요.',
    clothes_weight_corrected:
      '무게를 {{actualKg}}kg으로 정정했어요. 금액은 {{previousAmountKrw}}에서 {{amountKrw}}으로 바뀌어요.',
    clothes_expired: '맡은 파트너가 없어 헌옷 수거 예약을 취소했어요.',
    clothes_cancelled: '{{date}} 헌옷 수거가 취소됐어요.',
  },
  statuses: {
    clothes_pickup: labels.clothesPickupStatuses,
    clothes_job: { payout_due: '입금 확인 필요' },
  },
  title: '헌옷 판매',
  pickupHeading: '언제, 어디로 갈까요?',
  pickupDate: '수거일',
  pickupWindow: '방문 시간',
  address: '수거 주소',
  area: '동네',
  accepted: '받아요',
  refused: '받지 않아요',
  bags: '봉투 수',
  bagCount: '{{count}}봉투',
  estimatedWeight: '예상 무게',
  estimatedFormula: '예상 무게 × 단가',
  actualFormula: '실제 무게 × 단가',
  estimatedPayout: '예상 금액',
  payout: '판매 금액',
  form: {
    steps: { amount: '옷의 양', pickup: '주소·날짜' },
    rateTitle: '1kg에 {{rate}} 드려요',
    rateMessage: '문 앞에서 재고, 예약한 단가로 계산해요.',
    bagsHint: '큰 비닐봉투 기준',
    weightHint: '큰 봉투 하나가 5kg쯤이에요. 대략만 적어도 돼요.',
    acceptedItems: '옷, 짝이 맞는 신발, 가방, 모자',
    refusedItems: '솜이불, 베개, 젖었거나 곰팡이가 핀 옷',
    accountHint: '입금 계좌는 예약한 뒤에 등록해도 돼요.',
    submit: '수거 예약하기',
    success: '수거를 예약했어요',
  },
  stages: {
    open: {
      title: '파트너를 찾고 있어요',
      message: '{{date}}에 갈 파트너가 정해지면 알려 드릴게요.',
    },
    unclaimed: {
      title: '맡은 파트너가 없어요',
      message: '{{date}}에 갈 파트너를 찾지 못했어요. 날짜를 바꾸거나 기부해 보세요.',
    },
    claimed: { title: '{{date}}에 가지러 가요', message: '옷을 봉투에 담아 묶어 두세요.' },
    collected: {
      title: '입금을 기다리고 있어요',
      message: '무게를 쟀어요. 파트너가 입금하면 알려 드릴게요.',
    },
    missed: {
      title: '수거가 제때 되지 않았어요',
      message:
        '날짜를 다시 잡거나 다른 파트너를 찾아 보세요. 이미 가져갔다면 파트너에게 수거 기록을 요청해 주세요.',
    },
    written_off: {
      title: '입금 없이 종결됐어요',
      message: '홀가분이 이 대금을 종결했어요. 아래 사유를 확인해 주세요.',
    },
    reported: { title: '입금을 확인하고 있어요', message: '확인이 끝나면 알려 드릴게요.' },
    paid: { title: '판매가 끝났어요', message: '파트너가 입금을 마쳤어요. 계좌를 확인해 보세요.' },
    cancelled: { title: '취소된 예약이에요', message: '필요할 때 언제든 다시 예약해 주세요.' },
  },
  reschedule: {
    action: '날짜 바꾸기',
    hint: '예약한 단가는 그대로예요',
    assignedHint: '파트너와 먼저 상의해 주세요',
    submit: '이 날짜로 변경',
    success: '날짜를 바꿨어요',
  },
  replacePartner: { hint: '날짜를 고르면 근처 파트너에게 알려요' },
  correction: {
    action: '무게 정정',
    description: '금액을 다시 계산하고, 고객에게 사유를 알려요.',
    reason: '정정 사유',
    submit: '이 무게로 정정',
    success: '무게를 정정했어요',
  },
  donate: {
    action: '기부로 바꾸기',
    hint: '기부금 영수증을 받을 수 있어요',
    question: '기부로 바꿀까요?',
    message: '이 예약을 취소하고 기부 신청으로 넘어가요.',
  },
  cancel: {
    action: '예약 취소',
    question: '수거 예약을 취소할까요?',
    message: '취소 비용은 없어요.',
    success: '예약을 취소했어요',
  },
  job: {
    title: '헌옷 수거',
    stages: {
      open: {
        title: '{{date}} 수거 요청',
        message: '먼저 맡는 파트너에게 주소와 연락처가 보여요.',
      },
      unavailable: {
        title: '맡을 수 없는 수거예요',
        message: '다른 파트너가 맡았거나, 취소됐거나, 날짜가 지났어요.',
      },
      claimed: {
        title: '{{date}} 방문 예정',
        message: '가기 전에 전화하고, 문 앞에서 무게를 재 주세요.',
      },
      collected: {
        title: '고객에게 입금해 주세요',
        message: '아래 계좌로 보낸 뒤 입금 완료를 눌러 주세요.',
      },
      missed: {
        title: '수거 기한이 지났어요',
        message: '수거를 기록하거나 날짜를 다시 잡아 주세요. 고객이 다른 파트너를 찾을 수 있어요.',
      },
      written_off: {
        title: '입금 없이 종결됐어요',
        message: '홀가분이 이 대금을 종결했어요. 아래 사유를 확인해 주세요.',
      },
      reported: { title: '입금을 확인하고 있어요', message: '확인이 끝나면 알려 드릴게요.' },
      paid: { title: '수거를 마쳤어요', message: '수고하셨어요.' },
      cancelled: { title: '취소된 수거예요', message: '방문하지 않아도 돼요.' },
    },
    claim: {
      action: '이 수거 맡기',
      question: '{{date}}에 방문할 수 있나요?',
      message: '고객에게 업체 이름과 연락처가 전달돼요.',
      success: '수거를 맡았어요',
    },
    weigh: '무게 입력하기',
    release: {
      action: '수거 포기',
      description: '고객에게 사유가 전달되고, 다른 파트너가 맡을 수 있어요.',
      reason: '포기 사유',
      submit: '포기하기',
      success: '수거를 포기했어요',
    },
  },
  weighing: {
    title: '무게 입력',
    rate: '1kg에 {{rate}}',
    estimate: '고객이 적은 양은 {{bags}}, 약 {{weight}}이에요.',
    weight: '실제 무게',
    weightHint: '모든 봉투를 합한 무게를 적어 주세요.',
    photo: '저울 사진 (선택)',
    photoHint: '고객도 이 사진을 볼 수 있어요.',
    payout: '입금할 금액',
    submit: '무게 확정',
    question: '{{weight}}이 맞나요?',
    message: '입금을 기록하기 전까지 정정할 수 있어요.',
    farFromEstimate: '고객이 예상한 {{weight}}과 차이가 커요. 소수점을 확인해 주세요.',
    success: '무게를 기록했어요',
  },
};
