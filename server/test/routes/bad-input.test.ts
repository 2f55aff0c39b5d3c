import { readdir } from 'node:fs/promises';
import { errorResponseSchema } from '@holgabun/contracts/common/errors';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { createDedicatedTestContext } from '../support/test-context.ts';
import { drainWriteLog, installWriteLog } from '../support/write-log.ts';
import {
  applyMutation,
  listInvalidMutations,
  listMutationArbitraries,
} from './request-mutations.ts';
import { buildUrl, sendRouteRequest } from './route-case.ts';
import { ROUTE_CASES } from './route-table.ts';

const VALUES_PER_FIELD = Number(process.env.FUZZ_VALUES_PER_FIELD || 1);
const MAX_FIELDS_PER_ROUTE = 100;

const testContext = createDedicatedTestContext();

beforeAll(() => installWriteLog(testContext));

function listNamedCases(isIncluded) {
  return ROUTE_CASES.filter(({ route }) => isIncluded(route)).map((routeCase, index) => [
    routeCase.name,
    routeCase,
    index,
  ]);
}

async function createValidRequest({ createRequest }) {
  const request = await createRequest(testContext);
  await drainWriteLog(testContext);
  return { ...request, ...request.signature };
}

function expectCleanResponse(route, response, writtenTables) {
  expect(response.status).toBeLessThan(500);
  if (response.status >= 400) {
    expect(response.body).toEqual(errorResponseSchema.parse(response.body));
    expect(writtenTables).toEqual([]);
  } else if (typeof route.response === 'object') {
    expect(response.body).toEqual(route.response.parse(response.body));
  }
}

// A certificate route answers any malformed number with its page for an unknown one.
const INPUT_CASES = listNamedCases(
  (route) => route.bodySchema || route.querySchema || route.path.includes(':'),
).filter(([name]) => !name.startsWith('GET /certificates/'));

describe.each(INPUT_CASES)('%s', (_name, routeCase, routeIndex) => {
  const { route } = routeCase;
  let validRequest;

  beforeAll(async () => {
    validRequest = await createValidRequest(routeCase);
  });

  it('refuses each malformed field without a write', async () => {
    for (const mutation of listInvalidMutations(route, validRequest)) {
      const response = await sendRouteRequest(route, applyMutation(validRequest, mutation));

      expect.soft(response.body.code, JSON.stringify(mutation)).toBe('VALIDATION_FAILED');
    }
    expect(await drainWriteLog(testContext)).toEqual([]);
  });

  it('responds to a boundary value with its schema, or with a 4xx and no write', async () => {
    let request = validRequest;
    let hasRecordChanged = false;

    async function checkMutation(mutation) {
      const response = await sendRouteRequest(route, applyMutation(request, mutation));
      expectCleanResponse(route, response, await drainWriteLog(testContext));
      if (response.status < 400) {
        hasRecordChanged = route.method !== 'GET';
      } else if (hasRecordChanged && response.body.code !== 'VALIDATION_FAILED') {
        // An earlier value's write may have caused this refusal, so a new record gets the value too.
        request = await createValidRequest(routeCase);
        hasRecordChanged = false;
        await checkMutation(mutation);
      }
    }

    for (const [fieldIndex, mutation] of listMutationArbitraries(route, validRequest).entries()) {
      await fc.assert(fc.asyncProperty(fc.noBias(mutation), checkMutation), {
        seed: routeIndex * MAX_FIELDS_PER_ROUTE + fieldIndex,
        numRuns: VALUES_PER_FIELD,
        endOnFailure: true,
      });
    }
  });
});

describe.each(listNamedCases((route) => route.acceptsFile))('%s', (_name, routeCase) => {
  const multipartType = 'multipart/form-data; boundary=b';
  const partStart = '--b\r\nContent-Disposition: form-data; ';
  const fileStart = `${partStart}name="file"; filename="a.jpg"\r\n\r\n`;
  const bodyEnd = '\r\n--b--\r\n';
  let request;

  beforeAll(async () => {
    request = await createValidRequest(routeCase);
  });

  function listMediaFiles() {
    return readdir(testContext.config.mediaDirectory, { recursive: true });
  }

  it.each([
    ['no boundary', 'multipart/form-data', `${fileStart}text${bodyEnd}`],
    ['another boundary', 'multipart/form-data; boundary=c', `${fileStart}text${bodyEnd}`],
    ['no body', multipartType, ''],
    ['no part', multipartType, '--b--\r\n'],
    ['a truncated header', multipartType, partStart],
    ['a truncated file', multipartType, `${fileStart}text`],
    ['an empty file', multipartType, `${fileStart}${bodyEnd}`],
    [
      'a text field in place of the file',
      multipartType,
      `${partStart}name="file"\r\n\r\ntext${bodyEnd}`,
    ],
    [
      'a field named __proto__',
      multipartType,
      `${partStart}name="__proto__"; filename="a"\r\n\r\ntext${bodyEnd}`,
    ],
    ['an unknown media type', 'application/xml', '<file/>'],
  ])('rejects an upload with %s and stores nothing', async (_description, contentType, body) => {
    const mediaFiles = await listMediaFiles();

    const response = await fetch(new URL(buildUrl(routeCase.route, request), testContext.baseUrl), {
      method: 'POST',
      headers: { ...request.caller.apiClient.headers, 'content-type': contentType },
      body,
    });

    expect(response.status).toBeOneOf([400, 422]);
    expect(await drainWriteLog(testContext)).toEqual([]);
    expect(await listMediaFiles()).toEqual(mediaFiles);
  });
});
