import * as labels from '@holgabun/contracts/common/korean-labels';

export const support = {
  notifications: {
    support_ticket_answered: '문의에 답변이 도착했어요.',
    support_ticket_expired:
      '제때 답변드리지 못해 죄송해요. 아직 도움이 필요하면 다시 남기거나 전화해 주세요.',
  },
  statuses: {
    support_ticket: labels.ticketStatuses,
  },
  title: '고객센터',
  profileHint: '자주 묻는 질문, 전화, 문의',
  deskName: '홀가분 고객센터',
  contact: '고객센터에 문의하기',
  call: '전화하기',
  ask: '문의하기',
  askHint: '글과 사진을 남기면 상담원이 답해요',
  askAboutRecord: '이 내역 문의하기',
  askWithPhoto: '사진으로 물어보기',
  commonQuestions: '자주 묻는 질문',
  questions: {
    label: {
      question: '스티커를 출력해야 하나요?',
      answer:
        '아니요. 종이에 예약번호를 크게 적어 물건마다 잘 보이게 붙이고, 배출일에 내놓으면 돼요.',
    },
    missedCollection: {
      question: '내놓았는데 가져가지 않았어요',
      answer:
        '신청 내역에서 수거 예정일과 미수거 사유를 확인해 주세요. 예정일이 지났다면 그 화면에서 바로 알려 주세요.',
    },
    changeOrder: {
      question: '배출일이나 품목을 바꾸고 싶어요',
      answer:
        '신청 내역에서 바꿀 수 있고, 예약번호는 그대로예요. 배출 전날 오후 6시가 지나 날짜를 바꿀 수 없다면 문의해 주세요.',
    },
    refund: {
      question: '취소하면 환불되나요?',
      answer:
        '스티커는 아직 수거되지 않은 품목이면 언제든 취소할 수 있어요. 결제한 수단으로 돌려드려요.',
    },
    unlistedItem: {
      question: '버릴 물건이 목록에 없어요',
      answer:
        '종류와 크기가 가장 비슷한 품목을 골라 주세요. 모르겠다면 검색 결과에서 ‘사진으로 물어보기’를 눌러 주세요.',
    },
    heavyItem: {
      question: '무거워서 밖에 내놓을 수 없어요',
      answer:
        '홈에서 내려드림을 신청하면 파트너의 견적을 받을 수 있어요. 견적은 운반비라서 스티커는 따로 신청해야 해요.',
    },
    appliance: {
      question: '가전제품도 스티커가 필요한가요?',
      answer:
        '냉장고, 세탁기 같은 대형 가전은 폐가전 무상방문수거({{eWastePhone}})로 무료로 버릴 수 있어요.',
    },
    payout: {
      question: '판매 대금이 들어오지 않았어요',
      answer:
        '입금 계좌가 등록되어 있는지 확인해 주세요. 그래도 들어오지 않았다면 판매 내역에서 알려 주세요. 파트너에게 확인해 드려요.',
    },
    newPhone: {
      question: '휴대폰 번호가 바뀌었어요',
      answer:
        '내 정보에서 번호를 바꾸면 내역이 그대로 남아요. 이전 계정에 로그인할 수 없다면 전화해 주세요.',
    },
  },
  tickets: {
    title: '내 문의',
    emptyTitle: '아직 문의가 없어요',
    emptyMessage: '궁금하거나 불편한 점이 있으면 아래 버튼으로 남겨 주세요.',
  },
  form: {
    text: '문의 내용',
    textPlaceholder: '어떤 도움이 필요한지 적어 주세요',
    textHint: '주민등록번호나 카드 번호는 적지 마세요.',
    recordAttached: '보고 있던 내역이 함께 전달돼요. 번호는 적지 않아도 돼요.',
    itemHint: '물건 전체가 보이는 사진과 대략의 크기를 보내 주세요. 맞는 품목을 찾아 드릴게요.',
    itemQuestion: '‘{{itemName}}’, 어떤 품목으로 신청하면 되나요?',
    submit: '문의 보내기',
  },
  ticket: {
    introduction: '상담원이 순서대로 답변해요. 답변이 오면 알려 드릴게요.',
    openRecord: '문의한 내역 보기',
    close: '해결됐어요',
    closedHint: '종료된 문의예요. 메시지를 보내면 다시 열려요.',
  },
  suggestion: {
    title: '상담원이 찾은 품목',
    add: '신청서에 담기',
    noAddress: '이 지역의 주소를 먼저 등록해 주세요.',
  },
};
