const KOREAN_TEXTS = {
  brand: '홀가분',
  title: '대형폐기물 신고필증 확인',
  otherLanguage: { code: 'en', name: 'English' },
  labels: {
    reservationNo: '예약번호',
    district: '지자체',
    putOutDate: '배출일',
    items: '신고한 품목',
    collected: '수거 완료',
  },
  verdicts: {
    valid: {
      heading: '유효한 신고필증이에요',
      message: '수수료를 냈고 수거를 기다리고 있어요. 아래 품목과 같은 물건인지 확인해 주세요.',
    },
    wrong_day: {
      heading: '아직 배출일이 아니에요',
      message: '수수료는 냈어요. 아래 배출일부터 내놓을 수 있어요.',
    },
    refunded: {
      heading: '취소된 신고필증이에요',
      message: '신고가 취소되어 이 번호로는 물건을 내놓을 수 없어요.',
    },
    collected: {
      heading: '이미 수거가 끝난 번호예요',
      message: '신고한 물건은 모두 수거됐어요. 이 번호는 다시 쓸 수 없어요.',
    },
    unknown: {
      heading: '없는 번호예요',
      message: '영문 4자와 숫자 8자가 맞는지 확인해 주세요. 홀가분에서 발급한 번호만 조회돼요.',
    },
    rate_limited: {
      heading: '지금은 조회할 수 없어요',
      message: '짧은 시간에 너무 많이 조회했어요. 1분 뒤에 다시 열어 주세요.',
    },
  },
  privacyNote: '신고한 사람의 이름, 연락처, 주소는 공개하지 않아요.',
};

const ENGLISH_TEXTS: typeof KOREAN_TEXTS = {
  brand: 'Holgabun',
  title: 'Bulky waste certificate',
  otherLanguage: { code: 'ko', name: '한국어' },
  labels: {
    reservationNo: 'Number',
    district: 'District',
    putOutDate: 'Put-out date',
    items: 'Declared items',
    collected: 'Collected',
  },
  verdicts: {
    valid: {
      heading: 'This certificate is valid',
      message: 'The fee is paid and collection is due. Check that the items match the list below.',
    },
    wrong_day: {
      heading: 'Not the put-out date yet',
      message: 'The fee is paid. The items may go out from the date below.',
    },
    refunded: {
      heading: 'This certificate was cancelled',
      message: 'Nothing may be put out under this number.',
    },
    collected: {
      heading: 'Already collected',
      message: 'Every declared item has been collected. This number can’t be used again.',
    },
    unknown: {
      heading: 'Unknown number',
      message: 'Check the four letters and eight digits. Only numbers from Holgabun show here.',
    },
    rate_limited: {
      heading: 'Can’t check right now',
      message: 'There were too many checks in a short time. Try again in a minute.',
    },
  },
  privacyNote: 'The resident’s name, phone number and address are never shown.',
};

export const PAGE_TEXTS = { ko: KOREAN_TEXTS, en: ENGLISH_TEXTS };
