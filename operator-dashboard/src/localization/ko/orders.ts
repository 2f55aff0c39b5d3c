import * as labels from '@holgabun/contracts/common/korean-labels';

export const orders = {
  description: '대형폐기물 배출 신청을 찾아 수거 결과를 기록하거나 환불해요.',
  empty:
    '조건에 맞는 신청이 없어요. 예약번호나 휴대폰 번호를 끝까지 입력했는지, 필터가 맞는지 확인해 주세요.',
  reservationNo: '예약번호',
  noReservationNo: '번호 발급 전',
  putOutDate: '배출일',
  putOutLocation: '배출 장소',
  itemSummary: '{{itemName}} 외 {{otherCount}}건',
  viewPayments: '결제 내역 보기',
  failureNote: '신청자에게 남길 말 (선택)',
  statuses: {
    ...labels.orderStatuses,
    reported_still_here: '신청자: 아직 있어요',
    reported_taken: '신청자: 가져갔어요',
  },
  amendment: {
    charged: '{{amountKrw, number}}원 추가 결제',
    refunded: '{{amountKrw, number}}원 환불',
  },
  sizeCorrection: '현장 확인: {{item}}',
  reopen: {
    label: '수거 완료 되돌리기',
    title: '수거 예정으로 되돌릴까요?',
    description:
      '신청자에게 알림이 가고 사유도 보여요. 배출일이 지났으면 신청자가 새 배출일을 고르거나 취소할 수 있어요.',
    success: '수거 예정으로 되돌렸어요.',
  },
  failureReasons: labels.failureReasons,
  collect: {
    label: '수거 완료 처리',
    title: '수거 완료로 처리할까요?',
    description: '신청자에게 알림이 가고, 되돌리기 전에는 취소하거나 환불할 수 없어요.',
    success: '수거 완료로 처리했어요.',
  },
  recordFailure: {
    label: '미수거 기록',
    title: '수거하지 못한 이유를 남겨 주세요',
    description: '신청자가 알림을 받고 배출일을 바꾸거나 취소할 수 있어요.',
    success: '미수거로 기록했어요.',
  },
  refund: {
    label: '취소하고 환불',
    title: '신청을 취소하고 환불할까요?',
    description:
      '수거하지 않은 품목의 {{amountKrw, number}}원을 환불해요. 사유는 신청자에게도 보여요.',
    success: '신청을 취소하고 환불을 요청했어요.',
  },
};

export const collections = {
  description: '지역과 배출일별 목록을 인쇄하고, 수거 결과를 한꺼번에 기록해요.',
  selectionHint: '배출일을 고르면 그날 신청이 있는 지역이 나와요.',
  dueTitle: '수거 결과를 기다리는 목록',
  dueHint: '배출일이 오늘까지인 목록, 최근 {{limit}}개',
  dueEmpty:
    '오늘까지의 수거 결과를 모두 기록했어요. 내일 목록은 위에서 지역과 배출일을 골라 주세요.',
  dateTitle: '{{date}} 배출 신청이 있는 지역',
  totalCount: '전체 신청',
  uncollectedCount: '남은 신청',
  orderCount: '{{orderCount, number}}건',
  empty: '이날 수거할 신청이 없어요. 다른 지역이나 배출일을 골라 주세요.',
  print: '인쇄',
  crewCheck: '확인',
  bulkHint: '수거 예정인 신청을 {{limit, number}}건까지 골라 한꺼번에 처리할 수 있어요.',
  skipped: '{{skippedCount}}건은 그사이 상태가 바뀌어 건너뛰었어요.',
  bulkCollect: {
    label: '{{orderCount}}건 수거 완료 처리',
    title: '선택한 {{orderCount}}건을 수거 완료로 처리할까요?',
    description: '신청자에게 알림이 가고, 되돌리기 전에는 취소하거나 환불할 수 없어요.',
    success: '수거 완료로 처리했어요.',
  },
};
