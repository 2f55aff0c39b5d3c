export const accounts = {
  description: '운영자는 비밀번호와 문자 인증번호로 로그인하고, 역할에 맞는 메뉴만 쓸 수 있어요.',
  role: '역할',
  roles: {
    admin: '관리자',
    support: '고객 지원',
    finance: '재무',
    district_clerk: '지자체 담당자',
    crew: '수거반',
  },
  roleHints: {
    admin: '운영자 계정과 설정을 포함해 모든 메뉴를 써요.',
    support: '회원, 문의, 신청 내역, 환불, 신고, 파트너, 사전을 맡아요.',
    finance: '결제, 환불, 입금, 파트너 정산, 지자체 정산을 맡아요.',
    district_clerk: '담당 지역의 배출 신청, 수거, 수수료표, 공사장 폐기물, 정산을 맡아요.',
    crew: '담당 지역의 수거 목록만 봐요. 이름과 전화번호는 보이지 않아요.',
  },
  districts: '담당 지역',
  addDistrict: '지역 추가',
  removeDistrict: '{{district}} 빼기',
  editorPassword: '내 비밀번호',
  editorPasswordHint: '휴대폰 번호나 비밀번호를 바꿀 때 필요해요.',
  createdAt: '등록 일시',
  enabled: '사용 중',
  disabled: '사용 중지',
  phoneHint: '로그인 인증번호를 받을 번호예요.',
  passwordHint: '{{limit}}자 이상, 추측하기 어렵게 정해 주세요.',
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

export const sanctions = {
  title: '이용 제한',
  empty: '경고나 이용 정지를 받은 적이 없어요.',
  states: { warn: '경고', suspend: '이용 정지', reinstate: '정지 해제' },
  warn: {
    label: '경고하기',
    title: '이 회원에게 경고할까요?',
    description: '사유가 회원에게 그대로 전달돼요. 이용은 제한되지 않아요.',
    success: '경고를 보냈어요.',
  },
  suspend: {
    label: '이용 정지하기',
    title: '이 회원의 이용을 정지할까요?',
    description:
      '나눔 글이 숨겨지고 새 글, 신청, 견적, 채팅이 막혀요. 파트너가 정해지지 않은 신청과 파트너로서 낸 견적·입찰, 맡은 작업은 취소돼요. 배출 신청, 환불, 입금, 문의, 탈퇴는 계속 할 수 있어요. 사유는 회원에게 전달돼요.',
    success: '이용을 정지했어요.',
  },
  reinstate: {
    label: '정지 해제하기',
    title: '이용 정지를 풀까요?',
    description: '모든 기능을 다시 쓸 수 있어요. 사유는 회원에게 전달돼요.',
    success: '이용 정지를 풀었어요.',
  },
};
