import { MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { SAMPLE_OPERATOR } from '../../dev/sample-accounts.ts';
import {
  generatePhone,
  listAuditEntries,
  readLatestCode,
  receiveCode,
  signInOperator,
} from '../support/accounts.ts';
import { getSuccessBody } from '../support/api-client.ts';
import { createDedicatedTestContext } from '../support/test-context.ts';

const testContext = createDedicatedTestContext();

async function createAccount(fields = {}) {
  const creator = await signInOperator(testContext);
  const account = {
    email: `${randomUUID()}@holgabun.example`,
    name: '새 운영자',
    phone: generatePhone(),
    password: 'a-long-test-password',
    ...fields,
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

  it("works after ten of the app's codes went to the same number", async () => {
    const { account } = await createAccount();
    for (let index = 0; index < 10; index += 1) {
      testContext.clock.advanceBy(MINUTE_MS);
      await testContext.apiClient.post('/auth/request-code', { phone: account.phone });
    }

    expect((await signIn(account)).setCookie).toContain('operator_session=');
  });

  it("works while the app's sign-in is locked for the same number", async () => {
    const { account } = await createAccount();
    const { phone, code } = await receiveCode(testContext, '/auth/request-code', account.phone);
    const wrongCode = code === '000000' ? '111111' : '000000';
    for (let index = 0; index < 5; index += 1) {
      await testContext.apiClient.post('/auth/verify', { phone, code: wrongCode });
    }

    expect((await signIn(account)).setCookie).toContain('operator_session=');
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
  it.each([
    { isEnabled: false },
    { password: 'another-long-password', editorPassword: SAMPLE_OPERATOR.password },
  ])('ends the sessions of an account at the update %j', async (update) => {
    const { creator, account } = await createAccount();
    const { apiClient } = await signIn(account);

    await creator.apiClient.patch(`/operator/accounts/${account.id}`, update);

    expect((await apiClient.get('/operator/auth/me')).status).toBe(401);
  });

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

  it('rejects an operator who changes their own role', async () => {
    const operator = await signInOperator(testContext);

    const response = await operator.apiClient.patch(`/operator/accounts/${operator.id}`, {
      role: 'support',
    });

    expect(response.body.code).toBe('CANNOT_CHANGE_OWN_ROLE');
  });

  it.each([{ isEnabled: false }, { role: 'support' }])(
    'applies only one of two concurrent updates %j that admins make to each other',
    async (update) => {
      const { account: firstAccount } = await createAccount();
      const { account: secondAccount } = await createAccount();
      const firstAdmin = await signIn(firstAccount);
      const secondAdmin = await signIn(secondAccount);

      const responses = await Promise.all([
        firstAdmin.apiClient.patch(`/operator/accounts/${secondAccount.id}`, update),
        secondAdmin.apiClient.patch(`/operator/accounts/${firstAccount.id}`, update),
      ]);

      expect(responses.filter((response) => response.status === 200)).toHaveLength(1);
    },
  );

  it.each([
    { phone: '010-2222-3333' },
    { password: 'another-long-password' },
    { password: 'another-long-password', editorPassword: 'a-long-test-password' },
  ])('rejects the update %j without the editor’s own password', async (update) => {
    const { creator, account } = await createAccount();

    const response = await creator.apiClient.patch(`/operator/accounts/${account.id}`, update);

    expect(response.body.code).toBe('EDITOR_PASSWORD_INCORRECT');
  });

  it.each([
    'aaaaaaaaaaaa',
    '123456789012',
    'qwertyuiop12',
    'password1234',
    'clerk@holgabun.example',
  ])('rejects a new account with the password %s', async (password) => {
    const admin = await signInOperator(testContext);
    const account = {
      email: 'clerk@holgabun.example',
      name: '새 운영자',
      phone: generatePhone(),
      password,
    };

    const response = await admin.apiClient.post('/operator/accounts', account);

    expect(response.body.fieldErrors.password.code).toBe('PASSWORD_TOO_WEAK');
  });

  it('rejects a change to a weak password', async () => {
    const admin = await signInOperator(testContext);

    const response = await admin.apiClient.patch(`/operator/accounts/${admin.id}`, {
      password: 'aaaaaaaaaaaa',
      editorPassword: SAMPLE_OPERATOR.password,
    });

    expect(response.body.code).toBe('PASSWORD_TOO_WEAK');
  });

  it('rejects a district role without a district', async () => {
    const { creator, account } = await createAccount();

    const response = await creator.apiClient.patch(`/operator/accounts/${account.id}`, {
      role: 'crew',
    });

    expect(response.body.fieldErrors.districtCodes.code).toBe('TOO_FEW');
  });

  it('replaces the districts of an account', async () => {
    const { creator, account } = await createAccount({
      role: 'crew',
      districtCodes: ['11680', '11440'],
    });
    const { apiClient } = await signIn(account);

    await creator.apiClient.patch(`/operator/accounts/${account.id}`, { districtCodes: ['41130'] });

    expect((await apiClient.get('/operator/auth/me')).body.districtCodes).toEqual(['41130']);
  });

  it('applies a new role to an open session', async () => {
    const { creator, account } = await createAccount();
    const { apiClient } = await signIn(account);

    await creator.apiClient.patch(`/operator/accounts/${account.id}`, { role: 'finance' });

    expect((await apiClient.get('/operator/accounts')).status).toBe(403);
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
