import { expect, it } from 'vitest';
import {
  parseEnvironment,
  serverEnvironmentSchema,
  toConfig,
} from '../../src/platform/config/environment.ts';
import { createProductionVariables } from '../support/production-variables.ts';

const VARIABLES = createProductionVariables({
  databaseUrl: 'postgres://database.example/holgabun',
  mediaDirectory: '/srv/media',
  providerUrl: 'https://provider.example',
});

it('trusts no proxy by default', () => {
  expect(parseEnvironment(serverEnvironmentSchema, VARIABLES).TRUSTED_PROXIES).toEqual([]);
});

it('names a processor by its host unless its name is set', () => {
  const variables = { ...VARIABLES, SMS_PROVIDER_NAME: '한빛문자' };

  const { company } = toConfig(parseEnvironment(serverEnvironmentSchema, variables));

  expect(company).toMatchObject({ smsProvider: '한빛문자', paymentProvider: 'provider.example' });
});

it.each(Object.keys(VARIABLES))('has no default for %s', (name) => {
  expect(() =>
    parseEnvironment(serverEnvironmentSchema, { ...VARIABLES, [name]: undefined }),
  ).toThrow(name);
});

it.each([
  ['PAYMENT_GATEWAY_URL', 'http://provider.example'],
  ['SIGNING_SECRET', 'short'],
  ['ENCRYPTION_KEYS', 'c2hvcnQ='],
  ['TRUSTED_PROXIES', 'everyone'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseEnvironment(serverEnvironmentSchema, { ...VARIABLES, [name]: value })).toThrow(
    name,
  );
});
