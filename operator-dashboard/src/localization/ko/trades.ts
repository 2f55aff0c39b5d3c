import * as labels from '@holgabun/contracts/common/korean-labels';

export const trades = {
  seller: '판매자',
  visit: '방문 일정',
  date: '바꿀 날짜',
  timeWindow: '방문 시간',
  payout: '판매 대금',
  statuses: { ...labels.saleListingStatuses, ...labels.clothesPickupStatuses },
  reschedule: {
    label: '날짜 변경',
    title: '언제 수거할까요?',
    description: '판매자와 파트너에게 알림이 가고 사유가 보여요.',
    success: '날짜를 바꿨어요.',
  },
  cancel: {
    label: '판매 취소',
    title: '판매를 취소할까요?',
    description:
      '파트너가 물건을 가져가지 않았는지 먼저 확인해 주세요. 양쪽에 알림이 가고 사유가 보여요.',
    success: '판매를 취소했어요.',
  },
};

export const saleListings = {
  description: '주민이 파트너에게 파는 가전과 가구예요.',
  empty: '이 상태의 판매가 없어요. 다른 상태를 골라 보세요.',
  brand: '브랜드',
  age: '사용 연수',
  condition: '등급',
  notes: '덧붙인 말',
  bidCount: '입찰 수',
  closesAt: '입찰 마감',
  price: '판매 가격',
  proposedPrice: '조정 요청 가격',
  categories: labels.saleCategories,
  statuses: labels.saleListingStatuses,
};

export const clothesPickups = {
  description: '파트너가 수거하고 무게만큼 값을 치르는 헌옷이에요.',
  empty: '이 상태의 수거가 없어요. 다른 상태를 골라 보세요.',
  bags: '봉투 수',
  estimatedWeight: '예상 무게',
  actualWeight: '실제 무게',
  correctedWeight: '정정할 무게 (kg)',
  rate: '1kg 단가',
  statuses: labels.clothesPickupStatuses,
  newAmount: '판매 대금이 {{amount}}으로 바뀌어요.',
  farFromEstimate: '판매자가 예상한 {{estKg}}kg과 차이가 커요. 소수점을 확인해 주세요.',
  correctWeight: {
    label: '무게 정정',
    title: '실제 무게가 얼마였나요?',
    description: '판매자와 파트너에게 알림이 가고 사유가 보여요.',
    success: '무게를 정정했어요.',
  },
};

export const payouts = {
  description:
    '중고 판매나 헌옷 대금 가운데 미입금 신고가 들어왔거나 기한이 지난 것이에요. 양쪽에 확인한 뒤 처리해요.',
  empty: '이 상태의 대금이 없어요. 다른 상태를 골라 보세요.',
  seller: '판매자',
  collectedAt: '수거 일시',
  transferredAt: '파트너 송금 기록',
  notTransferred: '기록 없음',
  reportedAt: '신고 일시',
  statuses: {
    due: '송금 대기',
    transferred: '송금 완료',
    missing: '미입금',
    overdue: '기한 지남',
    resolved: '입금 확인',
    written_off: '미지급 종결',
  },
  dueAt: '입금 기한',
  bankAccount: '판매자 계좌',
  business: '사업자 정보',
  sellerDeleted: '판매자가 탈퇴했어요. 연락처와 계좌는 대금이 정리될 때까지만 보관해요.',
  transferUnconfirmed:
    '판매자가 탈퇴해서 미입금 신고를 할 수 없어요. 돈을 받았는지 판매자에게 확인하고 결과를 기록해 주세요.',
  partnerDeleted:
    '파트너가 탈퇴해서 앱에서 입금을 기록할 수 없어요. 판매자 계좌를 알려 주고 결과를 기록해 주세요.',
  paid: {
    label: '입금 확인',
    title: '판매자가 돈을 받았나요?',
    description: '실제로 입금된 뒤에만 확인해 주세요. 적은 내용은 양쪽에 보여요.',
    success: '입금 완료로 기록했어요.',
  },
  stillDue: {
    label: '기한 다시 정하기',
    title: '언제까지 입금하기로 했나요?',
    description:
      '송금 기록은 지워지고, 이 날짜가 지나면 기한 지남 목록에 올라와요. 적은 내용은 양쪽에 보여요.',
    success: '입금 기한을 다시 정했어요.',
  },
  writtenOff: {
    label: '미지급 종결',
    title: '입금 없이 종결할까요?',
    description: '탈퇴한 판매자나 파트너의 정보는 영구히 지워져요. 적은 내용은 양쪽에 보여요.',
    success: '미지급으로 종결했어요.',
  },
};
