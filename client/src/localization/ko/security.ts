export const security = {
  errors: {
    ACCOUNT_CONFIRMATION_REQUIRED: '내 계정이 맞는지 한 가지만 더 확인할게요.',
    CONFIRMATION_INCORRECT: '계정 정보와 달라요. {{remainingAttemptCount}}번 더 입력할 수 있어요.',
    CONFIRMATION_LOCKED:
      '여러 번 맞지 않아 더 입력할 수 없어요. 고객센터에 문의하거나 새 계정으로 시작해 주세요.',
    CONFIRMATION_EXPIRED: '확인 시간이 지났어요. 뒤로 가서 인증번호를 다시 받아 주세요.',
    PHONE_IN_USE:
      '이 번호로 쓰고 있는 다른 계정이 있어요. 그 계정을 탈퇴하거나 고객센터에 문의해 주세요.',
    PHONE_RECENTLY_CHANGED:
      '휴대폰 번호를 바꾼 지 얼마 안 됐어요. 안전을 위해 {{availableAt}}부터 계좌를 바꿀 수 있어요.',
    PHONE_REQUIRED: '내 정보에서 휴대폰 번호를 먼저 등록해 주세요.',
    CODE_REQUIRED: '문자 인증이 필요해요.',
    ACCOUNT_SUSPENDED: '이용이 정지된 동안에는 쓸 수 없어요. 사유는 내 정보에서 볼 수 있어요.',
    OPEN_LIMIT_REACHED:
      '진행 중인 $t(security.quotaNames.{{quotaName}}) {{limit}}건을 모두 채웠어요. 하나가 끝나면 다시 해 주세요.',
    DAILY_LIMIT_REACHED:
      '$t(security.quotaNames.{{quotaName}}) 하루 한도 {{limit}}건을 모두 썼어요. 내일 다시 해 주세요.',
  },
  quotaNames: {
    disposal_plan: '한 번에 비우기',
    share_post: '나눔 글',
    sale_listing: '중고 판매',
    pickup_request: '나눔 신청',
    carry_out: '내려드림 요청',
    clothes_pickup: '헌옷 수거',
    donation: '기부',
    construction_report: '공사장 폐기물 신고',
    support_ticket: '문의',
    photo: '사진 올리기',
    content_report: '신고',
    chat_message: '채팅 메시지',
    data_export: '내 정보 내려받기',
  },
  notifications: {
    account_warned: '이용약관 위반으로 경고를 받았어요. 사유: {{reason}}',
    account_suspended: '계정 이용이 정지됐어요. 사유: {{reason}}',
    account_reinstated: '이용 정지가 풀렸어요. 사유: {{reason}}',
    phone_changed: '휴대폰 번호가 바뀌었어요. 직접 바꾸지 않았다면 고객센터에 알려 주세요.',
    payout_account_changed: '입금 계좌가 바뀌었어요. 직접 바꾸지 않았다면 고객센터에 알려 주세요.',
  },
  title: '보안',
  callSupport: '고객센터에 전화하기',
  confirmation: {
    title: '계정 확인',
    headline: '반가워요!\n내 계정이 맞는지 확인할게요',
    description:
      '휴대폰 번호는 주인이 바뀌기도 해서, 주소와 이용 내역을 열기 전에 한 가지만 여쭤봐요.',
    answer: '쓰던 이름 또는 주소의 도로명',
    answerHint: '둘 중 기억나는 하나만 적어 주세요. 예: 홍길동 또는 세종대로',
    submit: '내 계정으로 계속하기',
    newHeading: '홀가분이 처음인가요?',
    newDescription: '이 번호를 전에 쓰던 분의 계정일 수 있어요. 새 계정으로 바로 시작할 수 있어요.',
    newLabel: '새 계정으로 시작하기',
    newQuestion: '새 계정으로 시작할까요?',
    newMessage:
      '이전 계정의 주소와 이용 내역은 옮겨지지 않고, 이 번호로는 이전 계정에 로그인할 수 없게 돼요.',
  },
  phone: {
    title: '휴대폰 번호 바꾸기',
    current: '지금 번호',
    currentCaption: '로그인하고 안내 문자를 받는 번호예요',
    newPhone: '새 휴대폰 번호',
    newPhoneHint: '주소와 이용 내역은 그대로 남아요.',
    unchanged: '지금 쓰는 번호와 같아요.',
    notice: '번호를 바꾸면 이전 번호로 알려 드리고, 24시간 동안은 입금 계좌를 바꿀 수 없어요.',
    success: '휴대폰 번호를 바꿨어요',
    missingTitle: '휴대폰 번호를 등록해 주세요',
    missingMessage:
      '쓰던 번호로 새 계정이 만들어졌어요. 지금 쓰는 번호를 등록해야 다음에도 로그인할 수 있어요.',
    missingAction: '번호 등록하기',
  },
  otherDevices: {
    label: '다른 기기에서 로그아웃',
    question: '다른 기기에서 모두 로그아웃할까요?',
    message: '이 휴대폰만 로그인 상태로 남아요.',
    success: '다른 기기에서 모두 로그아웃했어요',
  },
  suspension: {
    title: '계정 이용이 정지됐어요',
    message:
      '사유: {{reason}}\n대형폐기물 배출, 환불과 입금, 문의, 회원 탈퇴는 그대로 할 수 있어요.',
  },
};
