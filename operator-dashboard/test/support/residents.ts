import { randomInt } from 'node:crypto';

/** A new resident with an address in 강남구. `get` and `post` return the body and throw on an error status. */
export async function createResident(request) {
  const phone = `010${randomInt(30_000_000, 100_000_000)}`;
  const signInResponse = await request.post('/dev/sign-in', { data: { phone } });
  const { token } = await signInResponse.json();
  const options = {
    headers: { authorization: `Bearer ${token}`, 'accept-language': 'ko' },
    failOnStatusCode: true,
  };
  const get = async (path, params) => (await request.get(path, { ...options, params })).json();
  const post = async (path, data) => (await request.post(path, { ...options, data })).json();
  const patch = async (path, data) => (await request.patch(path, { ...options, data })).json();
  const address = await post('/addresses', {
    label: '우리 집',
    roadAddress: '서울특별시 강남구 테헤란로 152',
    lat: 37.5,
    lng: 127.0365,
  });
  return { phone, addressId: address.id, get, post, patch };
}
