export const payments = {
  errors: {
    AMOUNT_MISMATCH: '결제 금액이 바뀌었어요. 새 금액을 확인해 주세요.',
    PAYMENT_IN_PROGRESS: '앞선 결제를 확인하고 있어요. 잠시 후 다시 시도해 주세요.',
    REFUND_EXCEEDS_PAYMENT: '결제한 금액보다 많이 환불할 수 없어요.',
  },
  notifications: {
    payment_returned: '마감된 신청에 뒤늦게 결제된 {{amountKrw}}을 환불했어요.',
  },
  pay: '{{amount}} 결제하기',
  payAgain: '{{amount}} 다시 결제하기',
  submitFree: '무료로 신청하기',
  pending: '{{amount}} 결제 결과를 확인하고 있어요. 나가도 계속돼요.',
  checkoutOpen: '{{amount}} 결제가 아직 끝나지 않았어요.',
  abandon: '결제 그만두기',
  abandonUnconfirmed: '결제사의 응답이 늦어요. 응답이 오는 대로 결제를 멈출게요.',
  pendingRefundNote: '{{amount}} 결제가 진행 중이에요. 결제가 끝나면 자동으로 환불해 드려요.',
  failed: '결제가 완료되지 않았어요. 결제 수단을 확인하고 다시 시도해 주세요.',
  unknownResult: '결제 결과를 받지 못했어요. 다시 눌러도 두 번 결제되지 않아요.',
  reopenCheckout: '결제창 다시 열기',
  checkoutUnavailable: '결제창을 열지 못했어요. 다시 열어 주세요.',
};
