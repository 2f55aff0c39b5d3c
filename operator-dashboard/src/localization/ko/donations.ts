import * as labels from '@holgabun/contracts/common/korean-labels';

export const donations = {
  description: '수거를 기록하고, 기부 단체의 평가액으로 기부금 영수증을 발급해요.',
  empty: '이 상태의 기부가 없어요. 다른 상태를 골라 보세요.',
  donor: '기부자',
  legalName: '영수증에 적을 기부자 실명',
  boxes: '상자 수',
  pickupDate: '수거 희망일',
  collectedDate: '수거일',
  valuation: '평가액',
  unitPrice: '단가',
  addLine: '품목 추가',
  receipt: '기부금 영수증',
  receiptRequested: '신청함',
  receiptNotRequested: '신청 안 함',
  downloadReceipt: '영수증 내려받기',
  kinds: labels.donationKinds,
  titles: {
    clothes: '의류 기부',
    books: '도서 기부',
  },
  statuses: { ...labels.donationStatuses, awaiting_valuation: '평가 대기' },
  collect: {
    label: '수거 완료 처리',
    title: '언제 수거했나요?',
    description: '수거일이 영수증의 기부일이 되고, 공제받는 해를 정해요.',
    success: '수거 완료로 처리했어요.',
  },
  reopen: {
    label: '수거 완료 되돌리기',
    title: '수거 완료로 잘못 처리했나요?',
    description:
      '예약 상태로 되돌려요. 수거일이 지났다면 날짜를 바꿔 주세요. 기부자에게 알림이 가고 사유가 보여요.',
    success: '예약 상태로 되돌렸어요.',
  },
  cancel: {
    label: '기부 취소',
    title: '기부 신청을 취소할까요?',
    description: '기부자에게 알림이 가고 사유가 보여요.',
    success: '기부 신청을 취소했어요.',
  },
  reschedule: {
    label: '날짜 변경',
    title: '언제 수거할까요?',
    description: '기부자에게 알림이 가고 사유가 보여요.',
    success: '날짜를 바꿨어요.',
  },
  valuationForm: {
    label: '미리 보기',
    title: '기부금 영수증 발급',
    description: '기부 단체가 평가한 내용을 입력해 주세요. 미리 보기를 확인해야 발급돼요.',
  },
  issueReceipt: {
    label: '영수증 발급',
    title: '이대로 발급할까요?',
    description: '기부자가 바로 열어 볼 수 있어요. 고치려면 새 번호로 다시 발급해야 해요.',
    success: '영수증을 발급했어요.',
  },
  taxId: '주민등록번호',
  charity: '기부 단체',
  voidReceipt: {
    label: '발급 취소',
    title: '영수증 발급을 취소할까요?',
    description:
      '기부자에게 이 영수증을 쓰지 말라고 알리고 사유를 보여 줘요. 그 뒤에 고쳐서 다시 발급할 수 있어요.',
    success: '영수증 발급을 취소했어요.',
  },
  register: {
    title: '영수증 발급 대장',
    description: '최근 5년 동안 발급한 영수증이에요. 취소한 것과 탈퇴한 기부자의 것도 있어요.',
    empty: '조건에 맞는 영수증이 없어요. 번호나 날짜를 바꿔 보세요.',
    receiptNo: '영수증 번호',
    issuedAt: '발급일',
    valid: '유효',
    voided: '취소됨',
    viewDonation: '기부 보기',
    allDonations: '기부 목록',
    voidWithoutDonor:
      '기부자가 탈퇴해서 알리거나 다시 발급할 수 없어요. 영수증에는 무효 표시가 찍혀요.',
  },
};
