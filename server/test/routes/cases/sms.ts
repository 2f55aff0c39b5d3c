import { createResident } from '../../support/accounts.ts';
import { ANY_USER, OPERATOR } from '../access-rules.ts';
import { createEmptyFixture, defineCases } from '../route-case.ts';

export const SMS_CASES = [
  ...defineCases(ANY_USER, createResident, {
    'GET /me/sms-settings': (caller) => ({ caller }),
    'PATCH /me/sms-settings': (caller) => ({
      caller,
      body: { isUrgentSmsEnabled: false, isJobDigestEnabled: true },
    }),
  }),
  ...defineCases(OPERATOR, createEmptyFixture, {
    'GET /operator/overview/sms-counts': () => ({}),
  }),
];
