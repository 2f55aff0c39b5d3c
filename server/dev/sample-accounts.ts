/** The test logins. The code of each sign-in is random, and the development API prints it. */
export const SAMPLE_USERS = {
  resident: { phone: '01020000001', displayName: '김하늘', role: 'resident' },
  picker: { phone: '01020000002', displayName: '이도윤', role: 'picker' },
  neighbor: { phone: '01020000003', displayName: '박서연', role: 'resident' },
  partner: { phone: '01020000004', displayName: '최강산', role: 'resident' },
  secondPartner: { phone: '01020000005', displayName: '정우진', role: 'resident' },
  thirdPartner: { phone: '01020000006', displayName: '한미래', role: 'resident' },
  pendingPartner: { phone: '01020000007', displayName: '오새봄', role: 'resident' },
  suspendedPartner: { phone: '01020000008', displayName: '임다솜', role: 'resident' },
  mover: { phone: '01020000021', displayName: '송이안', role: 'resident' },
} as const;
export type SampleUserName = keyof typeof SAMPLE_USERS;

export const SAMPLE_OPERATOR = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'operator@holgabun.example',
  password: 'holgabun-operator',
  name: '윤지안',
  phone: '01020000009',
};

/** The other roles share the password and the phone number of `SAMPLE_OPERATOR`. */
export const SAMPLE_OPERATOR_NAMES = {
  support: '서다온',
  finance: '문재희',
  district_clerk: '강민서',
  crew: '배한결',
};

/** 강남구, the district of the sample clerk and crew. */
export const SAMPLE_DISTRICT_CODE = '11680';
