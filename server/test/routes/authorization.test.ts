import { beforeAll, describe, expect, it } from 'vitest';
import { GANGNAM_ADDRESS } from '../support/addresses.ts';
import { createTestContext, TEST_START_INSTANT } from '../support/test-context.ts';
import { drainWriteLog, installWriteLog } from '../support/write-log.ts';
import { OTHER_CALLER_FACTORIES, PUBLIC } from './access-rules.ts';
import { sendRouteRequest } from './route-case.ts';
import { ROUTE_CASES, ROUTES_BY_NAME } from './route-table.ts';

const USER_CALLER_NAMES = ['otherResident', 'pendingPartner', 'otherPartner'];
const JSON_PHONE_PATTERN = /(?<=")010\d{8}(?=")/g;

// With one connection, a route that takes a second one inside its transaction times out.
const testContext = createTestContext({ databasePoolSize: 1 });
const otherCallers = {};

beforeAll(async () => {
  testContext.clock.moveTo(TEST_START_INSTANT);
  await installWriteLog(testContext);
  for (const [name, createCaller] of Object.entries(OTHER_CALLER_FACTORIES)) {
    otherCallers[name] = await createCaller(testContext);
  }
});

function listPrivateValues(response, reader, { privateText }) {
  const json = JSON.stringify(response.body);
  const phones = (json.match(JSON_PHONE_PATTERN) ?? []).filter((phone) => phone !== reader.phone);
  const texts = [GANGNAM_ADDRESS.roadAddress, `"lng":${GANGNAM_ADDRESS.lng},`, privateText];
  return [...phones, ...texts.filter((text) => text && json.includes(text))];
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
    const statusesByCaller = {};
    let request;
    let writtenTables;
    let authorizedResponse;

    // The authorized request comes last, so that its success shows that the rejected ones were valid.
    beforeAll(async () => {
      request = await createRequest(testContext);
      await drainWriteLog(testContext);
      for (const name of Object.keys(accessRule)) {
        const response = await sendRouteRequest(route, { ...request, caller: otherCallers[name] });
        statusesByCaller[name] = response.status;
      }
      writtenTables = await drainWriteLog(testContext);
      authorizedResponse = await sendRouteRequest(route, { ...request, ...request.signature });
    });

    it('admits the authorized caller', () => {
      expect(authorizedResponse.status, authorizedResponse.body.message).toBe(route.successStatus);
    });

    if (accessRule !== PUBLIC) {
      it('rejects the other callers', () => {
        expect(statusesByCaller).toEqual(accessRule);
      });

      it('writes nothing for a rejected caller', () => {
        expect(writtenTables).toEqual([]);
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
