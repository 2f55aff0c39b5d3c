import * as labels from '@holgabun/contracts/common/korean-labels';

export const payments = {
  description: '배출 신청과 내려드림의 모든 결제 시도예요.',
  empty: '조건에 맞는 결제가 없어요. 다른 상태를 골라 보세요.',
  requestedAt: '요청 일시',
  providerRef: '결제사 거래번호',
  copyProviderRef: '번호 복사',
  refundedAmount: '환불한 금액',
  clearOrderFilter: '신청 한 건만 보는 중',
  statuses: {
    pending: '확인 중',
    paid: '결제 완료',
    failed: '실패',
    refunded: '환불 완료',
  },
};

export const refunds = {
  description:
    '결제사가 확인할 때까지 자동으로 다시 요청해요. 계속 실패하면 결제사에 문의해 주세요.',
  empty: '이 상태의 환불이 없어요. 지난 환불은 전체에서 볼 수 있어요.',
  lastAttemptAt: '마지막 시도',
  stuck: '지연 · {{attemptCount}}회 실패',
  retrySucceeded: '환불이 완료됐어요.',
  retryFailed: '결제사가 아직 환불을 확인하지 않았어요.',
  statuses: {
    pending: '처리 중',
    refunded: '환불 완료',
  },
  causes: {
    cancellation: '신청 취소',
    amendment: '품목 변경',
    unmatched_payment: '만료되거나 중복된 결제',
    ...labels.claimTypes,
  },
  awaitingTransfer: '계좌 이체 대기',
  stopRetries: {
    label: '재시도 중지',
    title: '계좌 이체로 환불할까요?',
    description:
      '결제사에서도 환불되지 않도록, 돈을 보내기 전에 재시도를 먼저 중지해요. 그다음 이체하고 여기에 기록해 주세요.',
    success: '재시도를 중지했어요. 이제 이체해도 돼요.',
  },
  resumeRetries: {
    label: '재시도 재개',
    title: '결제사에 환불을 다시 요청할까요?',
    description:
      '아무도 이체하지 않았는지 은행에서 확인해 주세요. 이미 이체했다면 두 번 환불될 수 있어요.',
    success: '재시도를 재개했어요.',
  },
  transferRef: '거래 번호',
  transferred: '계좌 이체 {{transferRef}}',
  transfer: {
    label: '계좌 이체 기록',
    title: '{{amountKrw, number}}원을 계좌로 보냈나요?',
    description: '기록하면 환불이 완료되고, 되돌릴 수 없어요.',
    success: '계좌 이체를 기록했어요.',
  },
};
