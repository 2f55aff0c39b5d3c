import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  generatePhone,
  listAuditEntries,
  readLatestCode,
  signInOperator,
} from '../support/accounts.ts';
import { getSuccessBody } from '../support/api-client.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

async function createAccount() {
  const creator = await signInOperator(testContext);
  const account = {
    email: `${randomUUID()}@holgabun.example`,
    name: '새 운영자',
    phone: generatePhone(),
    password: 'a-long-test-password',
  };
  const { id } = await getSuccessBody(creator.apiClient.post('/operator/accounts', account));
  return { creator, account: { ...account, id } };
}

async function signIn({ email, password, phone }) {
  await testContext.apiClient.post('/operator/auth/request-code', { email, password });
  const code = readLatestCode(testContext, phone);
  const response = await testContext.apiClient.post('/operator/auth/verify', {
    email,
    password,
    code,
  });
  const setCookie = response.headers.get('set-cookie');
  return {
    setCookie,
    apiClient: testContext.apiClient.withHeaders({ cookie: setCookie.split(';')[0] }),
  };
}

describe('operator sign-in', () => {
  it('opens a session with the password and the SMS code', async () => {
    const { account } = await createAccount();

    const { apiClient } = await signIn(account);

    expect((await apiClient.get('/operator/auth/me')).body.email).toBe(account.email);
  });

  it('sets an httpOnly, same-site cookie', async () => {
    const { account } = await createAccount();

    expect((await signIn(account)).setCookie).toContain('HttpOnly; SameSite=Strict');
  });

  it('rejects a wrong password', async () => {
    const { account } = await createAccount();

    const response = await testContext.apiClient.post('/operator/auth/request-code', {
      email: account.email,
      password: 'wrong',
    });

    expect(response.body.code).toBe('CREDENTIALS_INCORRECT');
  });

  it("rejects a code that the app's sign-in sent to the same number", async () => {
    const { account } = await createAccount();
    await testContext.apiClient.post('/auth/request-code', { phone: account.phone });
    const code = readLatestCode(testContext, account.phone);

    const response = await testContext.apiClient.post('/operator/auth/verify', {
      ...account,
      code,
    });

    expect(response.body.code).toBe('CODE_EXPIRED');
  });

  it.each([
    { 'sec-fetch-site': 'cross-site' },
    { 'sec-fetch-site': 'same-site' },
    { origin: 'https://other.example' },
  ])('rejects a valid cookie with the header %j', async (headers) => {
    const operator = await signInOperator(testContext);

    expect(
      (await operator.apiClient.withHeaders(headers).post('/operator/auth/sign-out')).status,
    ).toBe(403);
  });
});

describe('operator accounts', () => {
  it.each([{ isEnabled: false }, { password: 'another-long-password' }])(
    'ends the sessions of an account at the update %j',
    async (update) => {
      const { creator, account } = await createAccount();
      const { apiClient } = await signIn(account);

      await creator.apiClient.patch(`/operator/accounts/${account.id}`, update);

      expect((await apiClient.get('/operator/auth/me')).status).toBe(401);
    },
  );

  it('rejects an email that is in use', async () => {
    const { creator, account } = await createAccount();

    const response = await creator.apiClient.post('/operator/accounts', account);

    expect(response.body.fieldErrors.email.code).toBe('ALREADY_EXISTS');
  });

  it('rejects an operator who disables their own account', async () => {
    const operator = await signInOperator(testContext);

    const response = await operator.apiClient.patch(`/operator/accounts/${operator.id}`, {
      isEnabled: false,
    });

    expect(response.body.code).toBe('CANNOT_DISABLE_SELF');
  });

  it('records a new account in the audit log', async () => {
    const { creator, account } = await createAccount();

    const entries = await listAuditEntries(creator, 'operator');

    expect(entries).toContainEqual(
      expect.objectContaining({
        action: 'create',
        targetId: account.id,
        operatorName: creator.name,
      }),
    );
  });
});
