const KOREAN_TEXTS = {
  brand: '홀가분',
  otherLanguage: { code: 'en', name: 'English' },
  title: '회원 탈퇴',
  introduction: '앱이 없어도 휴대폰 인증만으로 탈퇴할 수 있어요.',
  effectsTitle: '탈퇴하면 이렇게 돼요',
  effects: [
    {
      heading: '바로 로그아웃돼요',
      detail: '모든 기기에서 로그아웃되고, 프로필과 나눔 글이 숨겨져요.',
    },
    {
      heading: '진행 중인 신청은 취소돼요',
      detail:
        '결제한 금액은 결제한 수단으로 환불돼요. 아직 나오지 않은 기부금 영수증은 발급되지 않아요. 주고받을 대금은 탈퇴해도 남고, 정리될 때까지 연락처와 계좌를 암호화해 보관해요.',
    },
    {
      heading: '30일 안에 개인정보를 지워요',
      detail:
        '휴대폰 번호, 주소, 사진, 채팅을 삭제해요. 같은 번호로 새로 가입할 수는 있지만 복구할 수는 없어요.',
    },
    {
      heading: '결제 기록과 영수증은 5년간 남아요',
      detail: '법에 따라 계정과 분리해 보관해요.',
    },
  ],
  formTitle: '본인 확인',
  scriptRequired: '브라우저에서 자바스크립트를 켜거나 고객센터로 문의해 주세요.',
  phone: '가입한 휴대폰 번호',
  requestCode: '인증번호 받기',
  resendCode: '인증번호 다시 받기',
  code: '인증번호',
  codeHint: '문자로 보낸 6자리 숫자를 5분 안에 입력해 주세요.',
  consent: '되돌릴 수 없다는 것을 확인했어요',
  submit: '탈퇴하기',
  answer: '쓰던 이름 또는 주소의 도로명',
  answerHint:
    '휴대폰 번호는 주인이 바뀌기도 해서 한 가지만 더 확인할게요. 예: 홍길동 또는 세종대로',
  submitAnswer: '확인하고 탈퇴하기',
  resultTitle: '탈퇴가 끝났어요',
  resultDetail: '개인정보는 30일 안에 삭제돼요. 그동안 홀가분을 이용해 주셔서 고마워요.',
  amounts: [
    { field: 'refundKrw', label: '환불 예정 금액' },
    { field: 'receivableKrw', label: '아직 받지 못한 대금' },
    { field: 'payableKrw', label: '아직 보내지 않은 대금' },
  ],
  currency: { prefix: '', suffix: '원' },
  support: '번호가 바뀌었거나 도움이 필요하면 고객센터로 연락해 주세요.',
  errors: {
    INVALID_PHONE: '휴대폰 번호를 확인해 주세요.',
    VALIDATION_FAILED: '인증번호 6자리를 입력해 주세요.',
    CODE_INCORRECT: '인증번호가 맞지 않아요.',
    CODE_EXPIRED: '인증번호가 만료됐어요. 다시 받아 주세요.',
    CODE_RESEND_TOO_SOON: '인증번호는 30초 뒤에 다시 받을 수 있어요.',
    CODE_DAILY_LIMIT_REACHED: '오늘은 인증번호를 더 받을 수 없어요. 내일 다시 시도해 주세요.',
    PHONE_LOCKED: '인증번호를 여러 번 틀렸어요. 15분 뒤에 다시 시도해 주세요.',
    INVALID_ANSWER: '이름이나 도로명을 입력해 주세요.',
    CONFIRMATION_INCORRECT: '계정 정보와 달라요. 모두 5번까지 입력할 수 있어요.',
    CONFIRMATION_LOCKED: '여러 번 맞지 않아 더 입력할 수 없어요. 고객센터로 문의해 주세요.',
    CONFIRMATION_EXPIRED: '확인 시간이 지났어요. 인증번호를 다시 받아 주세요.',
    RATE_LIMITED: '요청이 너무 많아요. 잠시 뒤에 다시 시도해 주세요.',
    NOT_FOUND: '이 번호로 가입한 계정이 없거나 이미 탈퇴했어요.',
    SERVICE_UNAVAILABLE: '요청을 처리하지 못했어요. 연결을 확인하고 다시 시도해 주세요.',
  },
};

const ENGLISH_TEXTS: typeof KOREAN_TEXTS = {
  brand: 'Holgabun',
  otherLanguage: { code: 'ko', name: '한국어' },
  title: 'Delete your account',
  introduction: 'You don’t need the app, only a code sent to your phone.',
  effectsTitle: 'What happens',
  effects: [
    {
      heading: 'You are signed out at once',
      detail: 'Every device is signed out, and your profile and posts are hidden.',
    },
    {
      heading: 'Open requests are cancelled',
      detail:
        'What you paid goes back to your payment method. A pending donation receipt is never issued. Money that you owe or are owed remains due, and the details needed to settle it are kept encrypted until then.',
    },
    {
      heading: 'Your data is erased within 30 days',
      detail:
        'That includes your number, addresses, photos and chats. You can join again with the same number, but nothing can be restored.',
    },
    {
      heading: 'Payments and receipts stay five years',
      detail: 'The law requires it. They are kept apart from your account.',
    },
  ],
  formTitle: 'Confirm it’s you',
  scriptRequired: 'Turn on JavaScript in your browser, or contact customer support.',
  phone: 'Mobile number of your account',
  requestCode: 'Send code',
  resendCode: 'Send a new code',
  code: 'Code',
  codeHint: 'Enter the 6 digits from the text message within 5 minutes.',
  consent: 'I understand that this can’t be undone',
  submit: 'Delete my account',
  answer: 'Your name in the app, or your road',
  answerHint:
    'Phone numbers change hands, so we ask one more thing. Write a road in Korean, such as 세종대로.',
  submitAnswer: 'Confirm and delete',
  resultTitle: 'Your account is deleted',
  resultDetail: 'Your personal data will be erased within 30 days. Thank you for using Holgabun.',
  amounts: [
    { field: 'refundKrw', label: 'Refund on its way' },
    { field: 'receivableKrw', label: 'Still due to you' },
    { field: 'payableKrw', label: 'Still due from you' },
  ],
  currency: { prefix: '₩', suffix: '' },
  support: 'If your number has changed or you need help, contact customer support.',
  errors: {
    INVALID_PHONE: 'Enter a Korean mobile number.',
    VALIDATION_FAILED: 'Enter the 6-digit code.',
    CODE_INCORRECT: 'That code isn’t right.',
    CODE_EXPIRED: 'That code has expired. Ask for a new one.',
    CODE_RESEND_TOO_SOON: 'Wait 30 seconds before asking for a new code.',
    CODE_DAILY_LIMIT_REACHED: 'No more codes can be sent today. Try again tomorrow.',
    PHONE_LOCKED: 'Too many wrong codes. Try again in 15 minutes.',
    INVALID_ANSWER: 'Enter your name or your road.',
    CONFIRMATION_INCORRECT: 'That doesn’t match the account. You have five tries in all.',
    CONFIRMATION_LOCKED: 'Too many answers didn’t match. Contact customer support.',
    CONFIRMATION_EXPIRED: 'This check has timed out. Ask for a new code.',
    RATE_LIMITED: 'Too many requests. Try again later.',
    NOT_FOUND: 'This number has no account, or it is already deleted.',
    SERVICE_UNAVAILABLE: 'We couldn’t complete that. Check your connection and try again.',
  },
};

export const PAGE_TEXTS = { ko: KOREAN_TEXTS, en: ENGLISH_TEXTS };
