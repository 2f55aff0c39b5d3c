import {
  hasPermission,
  isDistrictRole,
  OPERATOR_ROLES,
} from '@holgabun/contracts/identity/permissions';
import { beforeAll, describe, expect, it } from 'vitest';
import { signInOperator } from '../support/accounts.ts';
import { GANGNAM_ADDRESS } from '../support/addresses.ts';
import { createDedicatedTestContext } from '../support/test-context.ts';
import { drainWriteLog, installWriteLog } from '../support/write-log.ts';
import { OTHER_CALLER_FACTORIES, PUBLIC } from './access-rules.ts';
import { sendRouteRequest } from './route-case.ts';
import { ROUTE_CASES, ROUTES_BY_NAME } from './route-table.ts';

const USER_CALLER_NAMES = ['otherResident', 'pendingPartner', 'otherPartner'];
// 울릉군, where no case has a record.
const OTHER_DISTRICT_CODE = '47940';
const JSON_PHONE_PATTERN = /(?<=")010\d{8}(?=")/g;

// With one connection, a route that takes a second one inside its transaction times out.
const testContext = createDedicatedTestContext({ databasePoolSize: 1 });
const otherCallers = {};

beforeAll(async () => {
  await installWriteLog(testContext);
  for (const [name, createCaller] of Object.entries(OTHER_CALLER_FACTORIES)) {
    otherCallers[name] = await createCaller(testContext);
  }
  for (const role of OPERATOR_ROLES) {
    otherCallers[role] = await signInOperator(testContext, {
      role,
      districtCodes: [OTHER_DISTRICT_CODE],
    });
  }
  // These sessions must outlast the clock moves of the fixtures.
  await testContext.dataSource.query(`UPDATE operator_sessions SET "expiresAt" = '2099-01-01'`);
});

function listPrivateValues(response, reader, { privateText }) {
  const json = JSON.stringify(response.body);
  const phones = (json.match(JSON_PHONE_PATTERN) ?? []).filter((phone) => phone !== reader.phone);
  const texts = [GANGNAM_ADDRESS.roadAddress, `"lng":${GANGNAM_ADDRESS.lng},`, privateText];
  return [...phones, ...texts.filter((text) => text && json.includes(text))];
}

function listRejectedRoles({ accessLevel, permission }) {
  return accessLevel === 'operator'
    ? OPERATOR_ROLES.filter((role) => !hasPermission(role, permission))
    : [];
}

/** The district roles that the route admits, apart from the routes of their own account. */
function listScopedRoles({ permission }) {
  return OPERATOR_ROLES.filter(
    (role) =>
      isDistrictRole(role) && permission !== 'read_own_account' && hasPermission(role, permission),
  );
}

/** Returns the codes of the districts that a JSON response names, without the caller's own. */
function listForeignDistrictCodes(response) {
  const districtCodes = JSON.stringify(response.body).match(/(?<="districtCode":")\d{5}/g) ?? [];
  return districtCodes.filter((code) => code !== OTHER_DISTRICT_CODE);
}

it('has one case for each route', () => {
  const caseNames = ROUTE_CASES.map((routeCase) => routeCase.name);

  expect(caseNames.sort()).toEqual([...ROUTES_BY_NAME.keys()].sort());
});

describe.each(ROUTE_CASES.map((routeCase) => [routeCase.name, routeCase]))(
  '%s',
  (_name, { route, accessRule, createRequest }) => {
    const admittedUserNames =
      accessRule === PUBLIC ? [] : USER_CALLER_NAMES.filter((name) => !accessRule[name]);
    const rejectedStatuses = {
      ...accessRule,
      ...Object.fromEntries(listRejectedRoles(route).map((role) => [role, 403])),
    };
    const scopedRoles = listScopedRoles(route);
    const statusesByCaller = {};
    const scopedResponses = {};
    let request;
    let writtenTables;
    let scopedWrittenTables;
    let authorizedResponse;

    // The authorized request comes last, so that its success shows that the rejected ones were valid.
    beforeAll(async () => {
      request = await createRequest(testContext);
      await drainWriteLog(testContext);
      for (const name of Object.keys(rejectedStatuses)) {
        const response = await sendRouteRequest(route, { ...request, caller: otherCallers[name] });
        statusesByCaller[name] = response.status;
      }
      writtenTables = await drainWriteLog(testContext);
      for (const role of scopedRoles) {
        scopedResponses[role] = await sendRouteRequest(route, {
          ...request,
          caller: otherCallers[role],
        });
      }
      scopedWrittenTables = await drainWriteLog(testContext);
      authorizedResponse = await sendRouteRequest(route, { ...request, ...request.signature });
    });

    it('admits the authorized caller', () => {
      expect(authorizedResponse.status, authorizedResponse.body.message).toBe(route.successStatus);
    });

    if (accessRule !== PUBLIC) {
      it('rejects the other callers', () => {
        expect(statusesByCaller).toEqual(rejectedStatuses);
      });

      it('writes nothing for a rejected caller', () => {
        expect(writtenTables).toEqual([]);
      });
    }

    if (scopedRoles.length > 0) {
      it.each(scopedRoles)('shows no record to a %s of another district', (role) => {
        const response = scopedResponses[role];

        expect(response.status).toBeLessThan(500);
        expect(listPrivateValues(response, otherCallers[role], request)).toEqual([]);
        expect(listForeignDistrictCodes(response)).toEqual([]);
      });

      it('changes no record for an operator of another district', () => {
        expect(scopedWrittenTables.filter((table) => table !== 'audit_entries')).toEqual([]);
      });
    }

    if (typeof route.response === 'object') {
      // Parsing drops unknown fields, so the result differs from a body that has one.
      it('returns exactly the fields of its schema', () => {
        const { body } = authorizedResponse;

        expect(body).not.toEqual({ items: [], nextCursor: null });
        expect(body).toEqual(route.response.parse(body));
      });
    }

    if (route.method === 'GET') {
      it.each(admittedUserNames)('admits %s without another’s private values', async (name) => {
        const caller = otherCallers[name];

        const response = await sendRouteRequest(route, { ...request, caller });

        expect(response.status).toBe(200);
        expect(listPrivateValues(response, caller, request)).toEqual([]);
        expect(JSON.stringify(authorizedResponse.body)).toContain(request.privateText ?? '');
      });
    } else {
      it.each(admittedUserNames)('admits %s', async (name) => {
        const caller = await OTHER_CALLER_FACTORIES[name](testContext);
        const newRequest = await createRequest(testContext);

        const response = await sendRouteRequest(route, { ...newRequest, caller });

        expect(response.status).toBe(route.successStatus);
      });
    }
  },
);
