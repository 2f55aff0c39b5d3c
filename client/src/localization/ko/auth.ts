export const auth = {
  signIn: {
    headline: '큰 짐은 내려놓고\n홀가분하게',
    tagline: '대형폐기물 배출부터 나눔, 판매, 기부까지',
    phone: '휴대폰 번호',
    phoneHint: '처음이라면 이 번호로 가입돼요. 이웃에게는 공개되지 않아요.',
    submit: '인증번호 받기',
  },
  verify: {
    title: '휴대폰 인증',
    headline: '문자로 받은 인증번호\n6자리를 입력해 주세요',
    sentTo: '{{phone}} 번호로 보냈어요.',
    code: '인증번호',
    remaining: '남은 시간 {{time}}',
    incomplete: '6자리를 모두 입력해 주세요.',
    resend: '인증번호 다시 받기',
    resendIn: '문자가 오지 않으면 {{count}}초 뒤에 다시 받을 수 있어요.',
    resent: '새 인증번호를 보냈어요',
  },
  onboarding: {
    title: '가입하기',
    headline: '반가워요!\n어떻게 불러 드릴까요?',
    consentToAll: '모두 동의해요',
    submit: '시작하기',
  },
};
