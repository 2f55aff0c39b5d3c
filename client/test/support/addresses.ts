import { createUser } from './api';

export const GANGNAM_ADDRESS = {
  label: '우리 집',
  roadAddress: '서울특별시 강남구 테헤란로 152',
  lat: 37.5,
  lng: 127.0365,
};
export const BUNDANG_ADDRESS = {
  label: '부모님 댁',
  roadAddress: '경기도 성남시 분당구 불정로 6',
  lat: 37.3595,
  lng: 127.1052,
};

export async function createUserWithAddress(address = GANGNAM_ADDRESS) {
  const account = await createUser();
  await account.api.post('/addresses', address);
  return account;
}
