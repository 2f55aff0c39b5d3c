import { signInOperator } from '../support/accounts.ts';
import { OPERATOR } from './access-rules.ts';

/**
 * Declares the routes that share an access rule and a fixture. Each builder receives a new fixture
 * and the test context, and returns a valid request with any of these fields:
 *
 * - `caller`: the authorized caller. The default is an operator under `OPERATOR`, and else anonymous.
 * - `id`, `params`: the path parameter `:id`, and any others.
 * - `query`, `body`, `file`, `headers`.
 * - `signature`: the `query` or `headers` that only the authorized caller sends.
 * - `privateText`: text that is in the authorized caller's response and in nobody else's.
 */
export function defineCases(accessRule, createFixture, buildersByRoute) {
  return Object.entries(buildersByRoute).map(([name, buildRequest]) => ({
    name,
    accessRule,
    async createRequest(testContext) {
      const request = await buildRequest(await createFixture(testContext), testContext);
      const defaultCaller =
        accessRule === OPERATOR ? await signInOperator(testContext) : testContext;
      return { caller: defaultCaller, ...request };
    },
  }));
}

export function createEmptyFixture() {
  return {};
}

/** An array in `query` repeats its key. */
export function buildUrl(route, { id, params, query = {} }) {
  const pathValues = { id, ...params };
  const path = route.path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(pathValues[name]),
  );
  const queryPairs = Object.entries(query).flatMap(([key, values]) =>
    [values].flat().map((value) => [key, value]),
  );
  return `${path}?${new URLSearchParams(queryPairs)}`;
}

export function sendRouteRequest(route, request) {
  const apiClient = request.caller.apiClient.withHeaders(request.headers);
  const url = buildUrl(route, request);
  return request.file
    ? apiClient.uploadFile(url, request.file.bytes, request.file.name)
    : apiClient.sendRequest(route.method, url, request.body);
}

export function parseLinkSignature(signedPath) {
  const [, queryText] = signedPath.split('?');
  return { query: Object.fromEntries(new URLSearchParams(queryText)) };
}
