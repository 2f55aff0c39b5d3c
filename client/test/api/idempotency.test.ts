import { postJson, setApiSession } from '../../src/api/client';
import { createClosableStorage, loadAccountStore } from '../../src/store/account-store';
import { GANGNAM_ADDRESS } from '../support';
import { createUser, type TestAccount } from '../support/api';
import { dropNextResponse } from '../support/network';

/** Loads the account's stored values, as the app does when it starts. */
async function startSession({ token, user }: TestAccount) {
  const store = await loadAccountStore(user.id, createClosableStorage());
  setApiSession({ token, store, onExpired: jest.fn() });
}

async function postWithLostResponse() {
  dropNextResponse('POST /addresses');
  await expect(postJson('/addresses', GANGNAM_ADDRESS)).rejects.toMatchObject({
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

  await postJson('/addresses', GANGNAM_ADDRESS);

  expect((await account.api.get('/addresses')).items).toHaveLength(1);
});

it('treats changed input as a new submission', async () => {
  await postWithLostResponse();

  const address = await postJson('/addresses', { ...GANGNAM_ADDRESS, label: '회사' });

  expect(address).toMatchObject({ label: '회사' });
});

it('treats the same input after a success as a new submission', async () => {
  await postJson('/addresses', GANGNAM_ADDRESS);

  await postJson('/addresses', GANGNAM_ADDRESS);

  expect((await account.api.get('/addresses')).items).toHaveLength(2);
});
