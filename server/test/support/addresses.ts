import { getSuccessBody, listItems } from './api-client.ts';

/** District 11680, 역삼동. */
export const GANGNAM_ADDRESS = {
  roadAddress: '서울특별시 강남구 테헤란로 152',
  lat: 37.5,
  lng: 127.0365,
};
/** District 11440, 성산동. */
export const MAPO_ADDRESS = {
  roadAddress: '서울특별시 마포구 월드컵로 212',
  lat: 37.5663,
  lng: 126.9016,
};
/** District 41130, 백현동. */
export const BUNDANG_ADDRESS = {
  roadAddress: '경기도 성남시 분당구 판교역로 166',
  lat: 37.3953,
  lng: 127.1104,
};
/** District 26350, 중동. */
export const BUSAN_ADDRESS = {
  roadAddress: '부산광역시 해운대구 중동2로 11',
  lat: 35.1631,
  lng: 129.1636,
};

export function createAddress(user, overrides = {}) {
  return getSuccessBody(
    user.apiClient.post('/addresses', {
      label: '우리 집',
      unitDetail: '101동 1203호',
      ...GANGNAM_ADDRESS,
      ...overrides,
    }),
  );
}

export function searchAddresses(user, q) {
  return listItems(user, '/geo/search', { q });
}

/** District 36110, 연동면. */
export const SEJONG_ADDRESS = {
  roadAddress: '세종특별자치시 연동면 청연로 570',
  lat: 36.5585,
  lng: 127.327,
};
