import { postJson, setApiSession } from '../../src/api/client';
import { createClosableStorage, loadAccountStore } from '../../src/store/account-store';
import { createUser, type TestAccount } from '../support/api';
import { dropNextResponse } from '../support/network';

const ADDRESS = {
  label: '집',
  roadAddress: '서울특별시 강남구 테헤란로 152',
  lat: 37.5,
  lng: 127.0365,
};

/** Loads the account's stored values, as the app does when it starts. */
async function startSession({ token, user }: TestAccount) {
  const store = await loadAccountStore(user.id, createClosableStorage());
  setApiSession({ token, store, onExpired: jest.fn() });
}

async function postWithLostResponse() {
  dropNextResponse('POST /addresses');
  await expect(postJson('/addresses', ADDRESS)).rejects.toMatchObject({
    code: 'NETWORK_UNAVAILABLE',
  });
}

let account: TestAccount;

beforeEach(async () => {
  account = await createUser();
  await startSession(account);
});

it('creates one record when a submission is retried after a lost response and a restart', async () => {
  await postWithLostResponse();
  await startSession(account);

  await postJson('/addresses', ADDRESS);

  expect((await account.api.get('/addresses')).items).toHaveLength(1);
});

it('treats changed input as a new submission', async () => {
  await postWithLostResponse();

  const address = await postJson('/addresses', { ...ADDRESS, label: '회사' });

  expect(address).toMatchObject({ label: '회사' });
});

it('treats the same input after a success as a new submission', async () => {
  await postJson('/addresses', ADDRESS);

  await postJson('/addresses', ADDRESS);

  expect((await account.api.get('/addresses')).items).toHaveLength(2);
});
