export const crew = {
  selectDistrict: '지역을 고르면 오늘 수거할 곳이 나와요.',
  stops: '오늘 수거할 곳',
  empty: '지금 수거할 곳이 없어요. 물건에 적힌 번호는 위에서 조회할 수 있어요.',
  truncated: '최근 {{limit, number}}곳만 보여요. 더 오래된 신청은 번호로 조회해 주세요.',
  refresh: '목록 새로 고침',
  groups: { missed: '미수거 신고', waiting: '신청자·담당자 확인 중' },
  lookup: {
    title: '번호 조회',
    label: '물건에 적힌 번호',
    placeholder: '숫자 8자리 또는 끝 4자리',
    submit: '조회',
    clear: '조회 닫기',
    last_digits: '끝 4자리가 같은 신청이에요. 주소와 품목이 맞는지 확인해 주세요.',
    similar: '똑같은 번호는 없고, 비슷한 번호가 있어요. 주소와 품목이 맞는지 확인해 주세요.',
    noLastDigits: '끝 4자리로는 수거 전인 신청만 찾아요. 8자리를 모두 입력해 보세요.',
    offline: '서버에 연결하지 못해서 마지막으로 받은 목록에서 찾았어요.',
  },
  verdicts: {
    valid: { title: '유효한 번호', advice: '품목이 맞으면 수거해 주세요.' },
    wrong_day: { title: '배출일이 아님', advice: '배출일 전에 내놓은 물건이에요.' },
    unpaid: { title: '신청 내용과 다름', advice: '신청자가 고칠 때까지 두고 가세요.' },
    refunded: { title: '환불된 번호', advice: '수거하지 마세요.' },
    collected: { title: '이미 수거함', advice: '이 번호로 더 수거할 물건은 없어요.' },
    unknown: { title: '없는 번호', advice: '담당 지역에서 찾지 못했어요.' },
  },
  collect: '수거 완료',
  collectOthers: '나머지 품목 수거 완료',
  reportLoaded: '이미 실었다고 알리기',
  lineResults: '품목별 결과 입력',
  lineResultsHint: '사유와 사진은 신청자에게 보여요.',
  correctSize: '실제 규격',
  correctSizeHint: '신청자가 이 규격으로 차액을 결제해요.',
  unknownSize: '모름 (신청자가 선택)',
  takePhoto: '사진 찍기',
  photoAttached: '사진을 넣었어요',
  removePhoto: '빼기',
  unreadablePhoto: '사진을 읽지 못했어요. 다시 찍어 주세요.',
  saveResults: '결과 저장',
  storageFull:
    '휴대폰에 공간이 없어 저장하지 못했어요. 사진을 빼거나 신호가 잡힌 뒤 다시 해 주세요.',
  undo: '되돌리기',
  recentResults: '최근 입력한 결과',
  resultCounts: '수거 {{collectedCount}} · 미수거 {{failedCount}}',
  pendingCount: '{{pendingCount}}건 전송 대기 중 · 이 화면을 열어 두세요',
  entryStatuses: {
    queued: '휴대폰에 저장했어요. 신호가 잡히면 보내요.',
    undo_queued: '신호가 잡히면 되돌려요.',
    recorded: '결과를 보냈어요.',
    outdated: '그사이 신청이 바뀌어 반영하지 못한 품목이 있어요. 번호를 다시 조회해 주세요.',
    discrepancy: '환불된 품목이 있어 운영자에게 알렸어요.',
    refused: '결과를 기록하지 못했어요.',
    undo_refused: '되돌리지 못했어요. 담당자에게 알려 주세요.',
  },
};

export const overdueOrders = {
  description:
    '수거 예정일이 지난 신청이에요. 가져갔다는 답은 7일 안에 처리하지 않으면 수거 완료가 돼요.',
  empty: '예정일이 지난 신청이 없어요.',
  expectedDate: '수거 예정일',
  answer: '신청자 응답',
  answers: { still_here: '아직 있어요', taken: '가져갔어요', unanswered: '응답 없음' },
};

export const discrepancies = {
  description: '환불한 품목을 수거팀이 가져간 건이에요. 수수료를 누가 부담할지 정해 주세요.',
  empty: '이 상태인 건이 없어요. 지난 결정은 전체에서 볼 수 있어요.',
  collectedAt: '수거 일시',
  amount: '환불한 금액',
  statuses: {
    open: '결정 대기',
    compensated: '회사 부담',
    waived: '지자체 면제',
    dismissed: '잘못된 기록',
  },
  decisions: {
    compensated: '회사가 지자체에 {{amountKrw, number}}원을 내요',
    waived: '지자체가 수수료를 받지 않기로 했어요',
    dismissed: '잘못된 기록이고, 수거하지 않았어요',
  },
  decide: {
    label: '결정하기',
    title: '수수료를 어떻게 처리할까요?',
    description:
      '회사가 내는 금액은 이번 달 지자체 정산서에 더해요. 신청자에게는 다시 청구하지 않고, 결정은 바꿀 수 없어요.',
    success: '결정을 기록했어요.',
  },
};
