import * as labels from '@holgabun/contracts/common/korean-labels';

export const settlements = {
  description: '이체 목록을 만들어 은행에서 송금한 뒤, 정산 건마다 이체를 기록해요.',
  balances: '정산 대기',
  noBalances:
    '정산할 작업이 없어요. 신청자가 완료를 확인하거나 완료 후 72시간이 지나면 여기에 나타나요.',
  batches: '정산 건',
  noBatches: '해당하는 정산 건이 없어요. 이체 목록을 만들거나 다른 상태를 골라 주세요.',
  statuses: labels.settlementStatuses,
  account: '정산 계좌',
  noAccount: '미등록',
  closed: '탈퇴',
  jobCount: '작업 수',
  refunds: '환불 차감',
  balance: '정산할 금액',
  action: '처리',
  debt: '돌려받을 금액',
  createdAt: '만든 일시',
  amount: '정산 금액',
  repaidAmount: '돌려받은 금액',
  writeOffAmount: '면제할 금액',
  carriedForward: '이월',
  compensation: '차감액 보전',
  note: '메모',
  businessNo: '사업자등록번호',
  batchNo: '정산 번호',
  batchCount: '이체 건수',
  entryDate: '날짜',
  items: '작업',
  bank: '은행',
  accountNo: '계좌번호',
  holderName: '예금주',
  download: '이체 목록 내려받기',
  exportOne: '따로 정산',
  skipped:
    '계좌가 없는 파트너 {{skippedCount, number}}곳은 빠졌어요. 정산 대기에 그대로 남아 있어요.',
  export: {
    label: '이체 목록 만들기',
    title: '이체 목록을 만들까요?',
    description:
      '지금까지의 작업으로 금액을 확정해요. 그 뒤에 생긴 작업과 환불은 다음 정산에 들어가요.',
  },
  exported: {
    title: '이체 목록을 만들었어요',
    description: '목록을 내려받아 송금한 뒤, 정산 건마다 이체를 기록해 주세요.',
  },
  nothingExported: {
    title: '새로 이체할 금액이 없어요',
    description: '다른 운영자가 먼저 만들었다면 이체 예정에서 볼 수 있어요.',
  },
  record: {
    label: '이체 기록',
    title: '{{businessName}} 이체 기록',
    description:
      '은행에서 {{amountKrw, number}}원을 보낸 뒤에 기록해 주세요. 파트너에게 알림이 가요.',
    success: '이체를 기록했어요.',
  },
  void: {
    label: '정산 취소',
    title: '이 정산 건을 취소할까요?',
    description:
      '송금하지 않았는지 먼저 확인해 주세요. 작업은 정산 대기로 돌아가고, 사유는 파트너에게 보여요.',
    success: '정산 건을 취소했어요.',
  },
  reverse: {
    label: '기록 되돌리기',
    title: '이 기록을 되돌릴까요?',
    description:
      '은행에서 반송됐거나 잘못 기록한 경우에만 되돌려 주세요. 금액은 정산 대기로 돌아가고, 파트너에게 사유를 알려요.',
    success: '기록을 되돌렸어요.',
  },
  repay: {
    label: '반환 기록',
    title: '{{businessName}} 반환 기록',
    description:
      '돌려받을 {{debtKrw, number}}원 가운데 입금된 금액을 기록해 주세요. 나머지는 정산 대기에 남아요.',
    success: '반환을 기록했어요.',
  },
  writeOff: {
    label: '반환 면제',
    title: '{{businessName}} 반환 면제',
    description:
      '돌려받을 {{debtKrw, number}}원 가운데 면제한 금액은 홀가분이 부담해요. 사유는 파트너에게 보여요.',
    success: '반환을 면제했어요.',
  },
  setAccount: {
    label: '계좌 입력',
    title: '{{businessName}} 정산 계좌',
    description:
      '탈퇴한 파트너는 앱에서 계좌를 바꿀 수 없어요. 사업자 본인의 계좌인지 확인한 뒤 입력해 주세요.',
    success: '계좌를 저장했어요.',
  },
};

export const reconciliation = {
  description: '결제에서 환불을 뺀 금액이 지자체와 파트너의 몫과 맞는지 확인해요.',
  balanced: '장부가 맞아요. 원인을 알 수 없는 차이가 없어요.',
  unbalanced:
    '원인을 알 수 없는 차이가 {{recordCount, number}}건 있어요. 아래 목록에서 확인해 주세요.',
  received: '받은 금액',
  owed: '줄 금액',
  districts: '지자체 몫',
  partners: '파트너 몫',
  transferred: '이체한 금액',
  difference: '차이',
  differences: '차이가 나는 건',
  record: '대상',
  cause: '원인',
  allCauses: '모든 원인',
  causes: {
    unexplained: '원인 불명',
    job_not_completed: '작업 완료 전',
    refund_pending: '환불 진행 중',
    other_month: '다른 달에 반영',
    adjustment: '회사 부담',
    retention_ended: '보존 기간 만료',
  },
  empty: '이 달에는 차이가 나는 건이 없어요.',
  noMatch: '이 원인에 해당하는 건이 없어요. 다른 원인을 골라 주세요.',
};
