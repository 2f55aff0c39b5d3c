// Labels of the enum values that several of the app, the dashboard and the server's files show.

export const banks = {
  kookmin: 'KB국민은행',
  shinhan: '신한은행',
  woori: '우리은행',
  hana: '하나은행',
  nonghyup: 'NH농협은행',
  ibk: 'IBK기업은행',
  kakao: '카카오뱅크',
  toss: '토스뱅크',
  kbank: '케이뱅크',
  sc: 'SC제일은행',
  citi: '한국씨티은행',
  im: 'iM뱅크',
  busan: '부산은행',
  kyongnam: '경남은행',
  kwangju: '광주은행',
  jeonbuk: '전북은행',
  jeju: '제주은행',
  suhyup: '수협은행',
  kdb: 'KDB산업은행',
  post_office: '우체국',
  saemaul: '새마을금고',
  credit_union: '신협',
  savings_bank: '저축은행',
};

export const constructionWasteTypes = {
  concrete: '콘크리트·벽돌',
  wood: '목재',
  tile: '타일·도기',
  drywall: '석고보드',
  wallpaper: '벽지·장판',
  glass: '유리',
  metal: '금속',
  plastic: '합성수지',
  insulation: '단열재',
  other: '기타',
};

export const transportMethods = { special_bags: '특수규격봉투', hauler: '운반 업체' };

export const wasteTypes = {
  bulky: '대형폐기물',
  general: '일반쓰레기',
  recyclable: '재활용',
  electronic: '폐가전',
  food: '음식물쓰레기',
  hazardous: '유해폐기물',
  non_combustible: '불연성 쓰레기',
  construction: '공사장 폐기물',
};

export const donationKinds = { clothes: '옷', books: '책' };

export const timeWindows = {
  morning: '오전 9시~12시',
  afternoon: '오후 12시~5시',
  evening: '저녁 5시~8시',
  anyTime: '시간 무관',
  noneLeft: '이 날짜에는 남은 시간대가 없어요. 다른 날짜를 골라 주세요.',
};

export const partnerKinds = { carry_out: '내려드림', purchase: '중고 매입', clothes: '헌옷 수거' };

export const saleCategories = {
  refrigerator: '냉장고',
  kimchi_refrigerator: '김치냉장고',
  washing_machine: '세탁기',
  dryer: '건조기',
  air_conditioner: '에어컨',
  television: 'TV',
  microwave: '전자레인지',
  computer: '컴퓨터',
  other_appliance: '기타 가전',
  sofa: '소파',
  bed: '침대',
  wardrobe: '장롱',
  dresser: '서랍장',
  desk: '책상',
  dining_table: '식탁',
  chair: '의자',
  bookcase: '책장',
  other_furniture: '기타 가구',
};

export const extraChargeStatuses = {
  pending: '답변 대기',
  paid: '결제 완료',
  declined: '거절됨',
  withdrawn: '철회됨',
};

export const orderStatuses = {
  pending_payment: '결제 대기',
  paid: '결제 완료',
  scheduled: '수거 예정',
  collected: '수거 완료',
  cancelled: '취소됨',
  refunded: '환불 완료',
  collection_failed: '미수거',
  overdue: '수거 지연',
  reported_still_here: '미수거 신고함',
  reported_taken: '가져갔다고 알림',
  result_undone: '수거 결과 되돌림',
  rescheduled: '배출일 변경됨',
  amended: '신청 변경됨',
  reopened: '수거 완료 되돌림',
};

export const settlementStatuses = {
  reserved: '이체 예정',
  transferred: '이체 완료',
  repaid: '반환 완료',
  offset: '상계 완료',
  written_off: '반환 면제',
  voided: '취소됨',
  reversed: '이체 취소',
};

export const sharePostStatuses = {
  open: '나눔 중',
  reserved: '예약 중',
  picked_up: '나눔 완료',
  expired: '기간 만료',
  deleted: '삭제됨',
};

export const pickupRequestStatuses = {
  pending: '수락 대기',
  accepted: '예약 확정',
  declined: '종료',
  done: '나눔 완료',
  other_accepted: '다른 이웃과 예약',
  withdrawn: '신청 취소',
  released: '예약 취소',
  no_show: '약속 불참',
  post_expired: '기간 만료',
  post_deleted: '글 삭제됨',
  post_reopened: '다시 신청 가능',
  reservation_expired: '예약 만료',
  closed: '종료',
};

export const ticketStatuses = { open: '답변 대기', answered: '답변 완료', closed: '종료' };

export const failureReasons = {
  not_found: '배출 장소에 물건이 없었어요',
  wrong_size: '신청한 규격과 달랐어요',
  not_accepted: '수거할 수 없는 품목이에요',
  other: '현장 사정으로 수거하지 못했어요',
};

export const statementEntryTypes = {
  charge: '결제',
  top_up: '추가 결제',
  cancellation: '취소 환불',
  reduction: '변경 환불',
  adjustment: '조정',
};

export const recordTypes = {
  disposal_plan: '한 번에 비우기',
  order: '대형폐기물',
  share_post: '무료나눔',
  pickup_request: '나눔 신청',
  carry_out: '내려드림',
  sale_listing: '중고 판매',
  clothes_pickup: '헌옷 판매',
  donation: '기부',
  construction_report: '공사장 폐기물',
};

export const reportReasons = {
  payment_demanded: '돈을 요구해요',
  prohibited_item: '나눌 수 없는 물건이에요',
  spam: '광고나 도배예요',
  abuse: '욕설이나 괴롭힘이에요',
  other: '다른 문제가 있어요',
};

export const partnerStatuses = {
  pending: '심사 중',
  approved: '승인 완료',
  rejected: '반려',
  suspended: '활동 정지',
};

export const partnerChecks = {
  phone: '휴대폰 본인확인',
  idDoc: '신분증 확인',
  record: '성범죄 경력 조회',
};

export const partnerDocumentTypes = {
  id_photo: '대표자 신분증',
  record_consent: '성범죄 경력 조회 동의서',
};

export const carryOutStatuses = {
  open: '견적 요청',
  quoted: '견적 도착',
  booked: '예약 확정',
  started: '작업 시작',
  done: '작업 완료',
  cancelled: '취소됨',
  expired: '기간 만료',
  rescheduled: '일정 변경',
  extra_charge_paid: '추가 요금 결제',
  no_show: '미방문 신고',
  confirmed: '완료 확인',
  disputed: '문제 신고',
  price_claimed: '최저가 보상 신청',
  refunded: '환불 완료',
};

export const carryOutAccess = {
  floor: '{{floor}}층',
  basement: '지하 {{floor}}층',
  outdoors: '실외',
  lift: '엘리베이터 있음',
  stairs: '계단만 있음',
};

export const extraWork = {
  title: '추가 작업',
  needsDismantling: '분해 필요',
  needsLadderTruck: '사다리차 필요',
};

export const claimTypes = {
  price_claim: '최저가 보상',
  dispute: '문제 신고',
};

export const claimStatuses = {
  pending: '검토 중',
  approved: '승인',
  rejected: '반려',
};

const tradeStatuses = {
  collected: '수거 완료',
  cancelled: '취소됨',
  payout_reported_missing: '미입금 신고',
  missed: '수거 지연',
  payout_still_due: '입금 기한 연장',
  payout_written_off: '미지급 종결',
  payout_resolved: '미입금 해결',
};

export const saleListingStatuses = {
  ...tradeStatuses,
  bidding: '입찰 중',
  accepted: '판매 확정',
  closed_no_bid: '입찰 없이 마감',
  expired: '기간 만료',
  collection_scheduled: '수거 일정 확정',
  price_proposed: '가격 조정 요청',
  price_approved: '가격 조정 동의',
  price_declined: '가격 조정 거절',
  released: '낙찰 취소',
  payout_transferred: '입금 완료',
  price_withdrawn: '가격 조정 취소',
};

export const clothesPickupStatuses = {
  ...tradeStatuses,
  booked: '예약 완료',
  paid: '입금 완료',
  claimed: '파트너 배정',
  unclaimed: '파트너 없음',
  released: '배정 취소',
  rescheduled: '날짜 변경',
  weight_corrected: '무게 정정',
  transfer_voided: '입금 기록 취소',
};

export const donationStatuses = {
  booked: '예약 완료',
  collected: '수거 완료',
  reopened: '수거 완료 되돌림',
  receipted: '영수증 발급',
  rescheduled: '날짜 변경',
  receipt_voided: '영수증 발급 취소',
  cancelled: '취소됨',
};

export const constructionStatuses = {
  submitted: '신고 접수',
  accepted: '구청 승인',
  rejected: '반려',
  reopened: '다시 검토',
  withdrawn: '철회',
};
