export const accounts = {
  description: '운영자는 비밀번호와 문자 인증번호로 로그인하고, 모든 메뉴를 쓸 수 있어요.',
  createdAt: '등록 일시',
  enabled: '사용 중',
  disabled: '사용 중지',
  phoneHint: '로그인 인증번호를 받을 번호예요.',
  passwordHint: '{{limit}}자 이상 입력해 주세요.',
  newPassword: '새 비밀번호',
  newPasswordHint: '바꾸지 않으려면 비워 두세요.',
  create: {
    label: '추가',
    title: '운영자 추가',
    description: '비밀번호는 본인에게 직접 전달해 주세요.',
    success: '운영자를 추가했어요.',
  },
  update: {
    label: '저장',
    title: '운영자 정보 수정',
    description: '{{email}}',
    success: '운영자 정보를 수정했어요.',
  },
  disable: {
    label: '사용 중지',
    title: '이 계정을 사용 중지할까요?',
    description: '바로 로그아웃되고, 다시 로그인할 수 없어요.',
    success: '계정을 사용 중지했어요.',
  },
  enable: {
    label: '다시 사용',
    title: '이 계정을 다시 사용할까요?',
    description: '기존 비밀번호로 다시 로그인할 수 있어요.',
    success: '계정을 다시 사용할 수 있어요.',
  },
};

export const settings = {
  description: '서비스 전체에 적용되는 값이에요.',
  saved: '설정을 저장했어요.',
  clothes: '헌옷 판매',
  clothesRate: '1kg당 매입 단가 (원)',
  clothesRateHint: '새 예약부터 적용돼요. 이미 한 예약은 예약 당시 단가를 따라요.',
  charity: '기부금 영수증에 적히는 단체',
  charityMissing: '단체 정보를 입력해야 기부금 영수증을 발급할 수 있어요.',
  charityName: '단체명',
  registrationNo: '사업자등록번호 또는 고유번호',
  registrationNoHint: '숫자 10자리',
  legalBasis: '기부금 공제 근거 법령',
  legalBasisHint: '예: 법인세법 시행령 제39조제1항제1호바목',
};
