import * as labels from '@holgabun/contracts/common/korean-labels';

export const donations = {
  errors: {
    TAX_ID_REQUIRED: '영수증을 받으려면 주민등록번호가 필요해요.',
    CHARITY_DETAILS_REQUIRED: '기부 단체 정보가 아직 등록되지 않았어요.',
  },
  notifications: {
    donation_collected: '기부 물품을 잘 받았어요. 고마워요.',
    donation_reopened: '기부 수거 결과가 잘못 입력되어 예약 상태로 되돌렸어요.',
    donation_receipted: '{{amountKrw}} 기부금 영수증이 나왔어요.',
    donation_rescheduled: '기부 수거일이 바뀌었어요. {{date}}에 가지러 가요.',
    donation_receipt_voided:
      '기부금 영수증({{receiptNo}}) 발급이 취소됐어요. 이 영수증은 제출하지 말아 주세요.',
    donation_cancelled: '기부 수거가 취소됐어요. 사유를 확인해 주세요.',
  },
  statuses: {
    donation: labels.donationStatuses,
  },
  title: '기부',
  goods: '기부 물품',
  kinds: labels.donationKinds,
  acceptedItems: {
    clothes: '바로 입을 수 있는 깨끗한 옷, 신발, 가방',
    books: '낙서 없는 단행본, 아동 도서, 전집',
  },
  refusedItems: {
    clothes: '얼룩지거나 해진 옷, 입던 속옷, 교복과 단체복',
    books: '잡지, 다 푼 문제집, 젖거나 찢어진 책',
  },
  form: {
    goodsHeading: '무엇을 기부하시나요?',
    boxes: '상자 수',
    boxesHint: '혼자 들 수 있는 크기',
    charityHint: '무료로 가지러 가요. 단체가 물품을 살펴보고 가치를 매기면 기부금 영수증이 나와요.',
    submit: '기부 예약하기',
    withReceipt: '영수증 신청하고 예약',
    withoutReceipt: '영수증 없이 예약',
    success: '기부를 예약했어요',
  },
  stages: {
    booked: {
      title: '{{date}}에 가지러 가요',
      message: '상자에 ‘기부’라고 적어 문 앞에 놓아 주세요.',
    },
    inspecting: { title: '물품을 살펴보고 있어요', message: '영수증이 나오면 알려 드릴게요.' },
    collected: { title: '잘 받았어요', message: '나눠 주셔서 고마워요.' },
    receipted: {
      title: '영수증이 나왔어요',
      message: '{{year}}년 귀속 연말정산이나 종합소득세 신고에 쓸 수 있어요.',
    },
    cancelled: { title: '취소된 기부예요', message: '필요할 때 언제든 다시 예약해 주세요.' },
  },
  receipt: {
    question: '기부금 영수증을 받으시겠어요?',
    description: '세액공제를 받으려면 실명과 주민등록번호가 필요해요.',
    donorName: '기부자 실명',
    donorNamePlaceholder: '신분증에 적힌 이름',
    editName: '이름 고치기',
    nameHint: '영수증이 나오기 전까지 고칠 수 있어요.',
    nameUnavailable: '인터넷에 연결되면 볼 수 있어요.',
    pending: '발급 전인 기부금 영수증',
    pendingAtDeletion: '탈퇴하면 발급되지 않아요. 세액공제가 필요하면 받은 뒤에 탈퇴해 주세요.',
    notRequested: '영수증 없이 예약한 기부예요. 지금도 신청할 수 있어요.',
    request: '영수증 신청하기',
    submit: '신청하기',
    requestSuccess: '영수증을 신청했어요',
    valuation: '기부 인정 금액',
    number: '영수증 번호',
    open: '영수증 열기',
  },
  cancel: {
    action: '예약 취소',
    question: '기부 예약을 취소할까요?',
    message: '취소 비용은 없어요.',
    success: '예약을 취소했어요',
  },
  list: {
    title: '기부 내역',
    totalsTitle: '연도별 기부금',
    year: '{{year}}년 · 영수증 {{count}}장',
    totalsHint: '수거한 날이 속한 해의 기부금으로 인정돼요.',
    donate: '기부하기',
    emptyTitle: '아직 기부한 물품이 없어요',
    emptyMessage: '안 입는 옷과 다 읽은 책을 기부하고 세액공제를 받아 보세요.',
  },
};
