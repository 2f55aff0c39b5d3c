import { randomUUID } from 'node:crypto';
import { SAMPLE_CHARITY } from '../../../dev/seeds/settings.ts';
import { OneTimeCodesService } from '../../../src/identity/one-time-codes/one-time-codes.service.ts';
import { OperatorEntity } from '../../../src/identity/operators/operator.entity.ts';
import { hashPassword } from '../../../src/identity/operators/passwords.ts';
import { createResident, generatePhone, readLatestCode } from '../../support/accounts.ts';
import { getSuccessBody } from '../../support/api-client.ts';
import { OPERATOR, PUBLIC } from '../access-rules.ts';
import { createEmptyFixture, defineCases } from '../route-case.ts';

const PASSWORD = 'correct horse battery';
// Hashing is slow by design, so every account of these cases shares one hash.
const PASSWORD_HASH = await hashPassword(PASSWORD);

function buildAccountFields() {
  return { email: `${randomUUID()}@holgabun.example`, name: '윤지안', phone: generatePhone() };
}

async function createOperatorAccount({ dataSource, clock }) {
  const account = { ...buildAccountFields(), id: randomUUID() };
  await dataSource.manager.insert(OperatorEntity, {
    ...account,
    passwordHash: PASSWORD_HASH,
    role: 'support',
    districtCodes: [],
    isEnabled: true,
    createdAt: clock.now(),
  });
  return account;
}

export const OPERATOR_CASES = [
  ...defineCases(PUBLIC, createOperatorAccount, {
    'POST /operator/auth/request-code': ({ email }) => ({ body: { email, password: PASSWORD } }),
    'POST /operator/auth/verify': async ({ email, phone }, testContext) => {
      const oneTimeCodes = testContext.application.get(OneTimeCodesService);
      await oneTimeCodes.sendCode({ phone, purpose: 'operator_sign_in' }, '127.0.0.1');
      return { body: { email, password: PASSWORD, code: readLatestCode(testContext, phone) } };
    },
  }),
  ...defineCases(OPERATOR, createOperatorAccount, {
    'GET /operator/accounts': () => ({}),
    'GET /operator/accounts/:id': ({ id }) => ({ id }),
    'PATCH /operator/accounts/:id': ({ id }) => ({
      id,
      body: { name: '한지안', isEnabled: false },
    }),
  }),
  ...defineCases(OPERATOR, createEmptyFixture, {
    'POST /operator/accounts': () => ({ body: { ...buildAccountFields(), password: PASSWORD } }),
    'GET /operator/auth/me': () => ({}),
    'POST /operator/auth/sign-out': () => ({}),
    'GET /operator/audit-log': () => ({}),
    'GET /operator/overview/queue-counts': () => ({}),
    'GET /operator/settings': () => ({}),
    'PATCH /operator/settings': () => ({
      body: { clothesRatePerKg: 300, charity: SAMPLE_CHARITY },
    }),
  }),
  ...defineCases(OPERATOR, createResident, {
    'GET /operator/deletion-requests': async (resident) => {
      await getSuccessBody(resident.apiClient.delete('/me'));
      return {};
    },
  }),
];
