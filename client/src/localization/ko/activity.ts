import * as labels from '@holgabun/contracts/common/korean-labels';

export const activity = {
  title: '이용 내역',
  stateFilter: '진행 상태',
  states: { all: '전체', active: '진행 중', finished: '지난 내역' },
  typeFilter: '서비스 종류',
  allTypes: '모든 서비스',
  types: labels.recordTypes,
  pendingActions: {
    pay: '결제를 마쳐 주세요',
    put_out: '예약번호를 붙여 내놓아 주세요',
    reschedule: '날짜를 다시 골라 주세요',
    choose_quote: '견적을 골라 주세요',
    answer_date_proposal: '일정 변경 요청에 답해 주세요',
    answer_extra_charge: '추가 요금 요청에 답해 주세요',
    confirm_completion: '완료 사진을 확인해 주세요',
    choose_bid: '들어온 입찰을 확인해 주세요',
    answer_price: '가격 조정 요청에 답해 주세요',
    choose_picker: '나눔 받을 이웃을 골라 주세요',
    confirm_pickup: '물건이 전달됐는지 확인해 주세요',
  },
  orderTitle: '{{title}} 외 {{count}}건',
  clothesTitle: '헌옷 {{count}}봉투',
  donationTitle: '{{kind}} {{count}}상자',
  empty: {
    title: '아직 이용 내역이 없어요',
    message: '버리고, 나누고, 판매한 내역이 여기에 모여요.',
    action: '서비스 둘러보기',
  },
  noMatch: {
    title: '조건에 맞는 내역이 없어요',
    message: '다른 상태나 서비스를 골라 보세요.',
    action: '전체 내역 보기',
  },
};
