import { createResident, signInOperator } from '../support/accounts.ts';
import { createPartner } from '../support/partners.ts';

/** Callers who have no part in the record of a case. Both partners cover its district. */
export const OTHER_CALLER_FACTORIES = {
  anonymous: (testContext) => ({ apiClient: testContext.apiClient }),
  otherResident: (testContext) => createResident(testContext),
  pendingPartner: (testContext) => createPartner(testContext, { status: 'pending' }),
  otherPartner: (testContext) => createPartner(testContext),
  operator: (testContext) => signInOperator(testContext),
};

// An access rule gives the status of each caller that is rejected. The other callers are admitted.

export const PUBLIC = {};
export const ANY_USER = { anonymous: 401, operator: 401 };
export const OWNER = { ...ANY_USER, otherResident: 404, pendingPartner: 404, otherPartner: 404 };
export const APPROVED_PARTNER = { ...ANY_USER, otherResident: 403, pendingPartner: 403 };
export const ASSIGNED_PARTNER = { ...APPROVED_PARTNER, otherPartner: 404 };
export const OPERATOR = {
  anonymous: 401,
  otherResident: 401,
  pendingPartner: 401,
  otherPartner: 401,
};

/** The body names the authorized caller's documents, and a partner cannot apply again. */
export const APPLICANT = {
  ...ANY_USER,
  otherResident: 422,
  pendingPartner: 409,
  otherPartner: 409,
};

// No session replaces a signature.
export const SIGNED_LINK = { ...OWNER, anonymous: 404, operator: 404 };
export const SIGNED_WEBHOOK = { ...OPERATOR, operator: 401 };
