export const privacy = {
  headline: '꼭 필요한 정보만 보관해요',
  introduction: '기기의 위치, 연락처, 광고용 정보는 수집하지 않아요.',
  storedTitle: '보관하는 정보',
  stored: {
    account: { title: '휴대폰 번호와 이름', detail: '번호는 이웃에게 보이지 않아요.' },
    addresses: {
      title: '주소',
      detail: '파트너와 이웃은 거래가 정해지기 전까지 동네만 볼 수 있어요.',
    },
    activity: { title: '이용 내역, 사진, 채팅', detail: '사진의 촬영 위치는 올릴 때 지워요.' },
    secrets: { title: '계좌와 주민등록번호', detail: '등록한 경우에만 암호화해서 보관해요.' },
    payments: {
      title: '결제 기록과 기부금 영수증',
      detail: '법에 따라 5년간 보관해요. 카드 정보는 받지 않아요.',
    },
  },
  download: {
    title: '내 정보 사본',
    detail:
      '계정과 이용 내역을 파일 하나(JSON)에 담아 드려요. 계좌와 주민등록번호는 일부를 가리고, 사진은 7일 동안 열 수 있는 링크로 담아요.',
    action: '내 정보 내려받기',
  },
  deletion: {
    headline: '탈퇴하기 전에 확인해 주세요',
    receivableKrw: {
      title: '아직 받지 못한 {{amount}}이 있어요',
      detail:
        '탈퇴해도 받을 수 있어요. 입금될 때까지 이름, 연락처, 계좌를 암호화해 보관해요. 입금 계좌가 맞는지 확인해 주세요.',
    },
    payableKrw: {
      title: '아직 보내지 않은 {{amount}}이 있어요',
      detail:
        '탈퇴해도 보내야 하고, 정리될 때까지 사업자 정보와 연락처를 암호화해 보관해요. 입금을 마친 뒤에 탈퇴해 주세요.',
    },
    openRecordsTitle: '진행 중인 내역이 취소돼요',
    recordCount: '{{count}}건',
    partner: {
      title: '파트너 활동',
      detail: '견적과 입찰, 맡은 작업이 취소되고 고객이 낸 금액은 환불돼요.',
    },
    refund: '환불 예정 금액',
    effectsTitle: '계정은 이렇게 돼요',
    effects: {
      signOut: {
        title: '모든 기기에서 바로 로그아웃돼요',
        detail: '프로필과 나눔 글이 숨겨지고, 상대방에게는 탈퇴한 사용자로 보여요.',
      },
      purge: {
        title: '30일 안에 개인정보를 지워요',
        detail: '같은 번호로 새로 가입할 수는 있지만 주소, 사진, 채팅은 복구할 수 없어요.',
      },
      retention: {
        title: '결제 기록과 영수증은 5년간 남아요',
        detail:
          '법에 따라 계정과 분리해 보관해요. 기부금 영수증은 다시 받을 수 없으니 미리 저장해 주세요.',
      },
    },
    consent: '되돌릴 수 없다는 것을 확인했어요',
    consentRequired: '위 항목에 체크하면 탈퇴할 수 있어요.',
    submit: '탈퇴하기',
    question: '정말 탈퇴할까요?',
    message: '탈퇴한 계정은 되돌릴 수 없어요.',
    refundMessage: '{{amount}}이 결제한 수단으로 환불돼요. 탈퇴한 계정은 되돌릴 수 없어요.',
    success: '탈퇴가 끝났어요. 그동안 고마웠어요.',
  },
};
