import * as labels from '@holgabun/contracts/common/korean-labels';

export const carryOut = {
  description: '내려드림 신청의 진행 상황을 보고, 필요하면 취소해요.',
  empty: '이 상태의 신청이 없어요. 다른 상태를 골라 보세요.',
  request: '내려드림 신청',
  date: '작업일',
  price: '결제 금액',
  startedAt: '작업 시작',
  completedAt: '작업 완료',
  requestPhotos: '신청 사진',
  completionPhotos: '완료 사진',
  extraWork: labels.extraWork,
  access: labels.carryOutAccess,
  extraCharge: '추가 요금',
  extraChargePhotos: '추가 요금 사진',
  extraChargeStatuses: labels.extraChargeStatuses,
  overdueNotice:
    '결제했지만 작업일이 지났어요. 양쪽에 전화해 주세요. 앱에서 일정을 다시 잡거나 작업을 완료하도록 안내하고, 어렵다면 취소해서 전액 환불해요.',
  statuses: { ...labels.carryOutStatuses, overdue: '작업일 지남' },
  cancel: {
    label: '신청 취소',
    title: '내려드림 신청을 취소할까요?',
    description: '결제한 금액은 전액 환불돼요. 사유는 신청자에게도 보여요.',
    success: '신청을 취소했어요.',
  },
};

export const claims = {
  empty: '이 상태의 요청이 없어요. 지난 요청은 전체에서 볼 수 있어요.',
  statement: '요청 내용',
  response: '파트너 답변',
  responsePhotos: '파트너 사진',
  awaitingResponse:
    '파트너가 {{deadline}}까지 답변할 수 있어요. 환불 승인은 답변을 기다린 뒤에 해 주세요.',
  noResponse: '파트너가 기한 안에 답변하지 않았어요.',
  evidence: '증빙 사진',
  lowerPrice: '더 낮은 견적',
  refund: '환불 금액',
  types: labels.claimTypes,
  descriptions: {
    price_claim: '같은 작업의 더 낮은 견적인지 확인하고 차액을 환불해요.',
    dispute: '결정할 때까지 해당 작업의 정산이 보류돼요.',
  },
  statuses: { ...labels.claimStatuses, compensated: '차감액 보전' },
  refundDifference: {
    label: '차액 환불',
    title: '차액 {{amountKrw, number}}원을 환불할까요?',
    description: '신청자의 결제 수단으로 환불하며, 되돌릴 수 없어요.',
    success: '차액 환불을 요청했어요.',
  },
  refundDispute: {
    label: '환불 승인',
    title: '얼마를 환불할까요?',
    description: '{{refundableKrw, number}}원까지 환불할 수 있고, 파트너 정산에서 차감돼요.',
    success: '환불을 요청했어요.',
  },
  reject: {
    label: '반려',
    title: '요청을 반려할까요?',
    description: '환불하지 않아요. 사유는 신청자에게 보여요.',
    success: '요청을 반려했어요.',
  },
  reopen: {
    label: '다시 검토',
    title: '이 요청을 다시 검토할까요?',
    description: '반려를 취소하고 검토 중으로 되돌려요.',
    success: '검토 중으로 되돌렸어요.',
  },
  compensate: {
    label: '차감액 보전',
    title: '파트너에게 {{amountKrw, number}}원을 돌려줄까요?',
    description:
      '잘못 승인한 요청을 바로잡아요. 신청자가 받은 환불은 그대로 두고 회사가 부담하며, 되돌릴 수 없어요.',
    success: '파트너의 다음 정산에 더했어요.',
  },
};
