export const GANGNAM_ADDRESS = {
  label: '우리 집',
  roadAddress: '서울특별시 강남구 테헤란로 152',
  lat: 37.5,
  lng: 127.0365,
};

/** Outside Seoul. */
export const BUNDANG_ADDRESS = {
  label: '부모님 댁',
  roadAddress: '경기도 성남시 분당구 불정로 6',
  lat: 37.3595,
  lng: 127.1052,
};

/** The only district whose fees a test may change. */
export const NOWON_ADDRESS = {
  label: '우리 집',
  roadAddress: '서울특별시 노원구 노해로 437',
  lat: 37.6542,
  lng: 127.0568,
};

/** The sample data has no jobs here. */
export const JEJU_ADDRESS = {
  label: '우리 집',
  roadAddress: '제주특별자치도 제주시 광양9길 10',
  unitDetail: '301호',
  lat: 33.4996,
  lng: 126.5312,
};

/** The sample data has no posts here. */
export const BUSAN_ADDRESS = {
  label: '우리 집',
  roadAddress: '부산광역시 해운대구 중동2로 11',
  unitDetail: '302호',
  lat: 35.1631,
  lng: 129.1636,
};

/** The sample calendar allows only Mondays here. */
export const SEJONG_ADDRESS = {
  label: '우리 집',
  roadAddress: '세종특별자치시 연동면 청연로 570',
  lat: 36.5585,
  lng: 127.327,
};
