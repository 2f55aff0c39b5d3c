import { randomInt } from 'node:crypto';
import type { Session } from '@holgabun/contracts/identity/auth';
import { SAMPLE_USERS, type SampleUserName } from '../../../server/dev/sample-accounts.ts';

export { SAMPLE_USERS, type SampleUserName };

type ParsedJson = ReturnType<typeof JSON.parse>;

// Tests replace the global `fetch` to take the app offline. This client stays online.
const sendHttpRequest = globalThis.fetch;

/** Calls the API from a test or a screenshot scenario. A call resolves to the response body. */
export function createApiClient(apiUrl: string, headers: Record<string, string> = {}) {
  async function sendRequest(method: string, path: string, body?: object) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await sendHttpRequest(`${apiUrl}${path}`, {
      method,
      headers: isJson ? { ...headers, 'content-type': 'application/json' } : headers,
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }

  async function requestBody(method: string, path: string, body?: object) {
    const response = await sendRequest(method, path, body);
    return JSON.parse((await response.text()) || 'null');
  }

  return {
    sendRequest,
    get: <Body = ParsedJson>(path: string): Promise<Body> => requestBody('GET', path),
    post: <Body = ParsedJson>(path: string, body: object = {}): Promise<Body> =>
      requestBody('POST', path, body),
    put: (path: string, body: object = {}) => requestBody('PUT', path, body),
    patch: (path: string, body: object) => requestBody('PATCH', path, body),
    delete: (path: string) => requestBody('DELETE', path),

    /** Returns the id of the first item of the list at `path` that has all of `fields`. */
    async findId(path: string, fields: Record<string, unknown> = {}): Promise<string> {
      const page = await requestBody('GET', path);
      for (const item of page.items) {
        if (Object.entries(fields).every(([name, value]) => item[name] === value)) {
          return item.id;
        }
      }
      throw new Error(`GET ${path} has no item with ${JSON.stringify(fields)}`);
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

export interface TestAccount extends Session {
  api: ApiClient;
}

export interface TestProfile {
  phone?: string;
  displayName?: string;
  role?: string;
  acceptedTermsVersion?: string;
}

export function createPhoneNumber(): string {
  return `010${randomInt(30_000_000, 100_000_000)}`;
}

/** Signs in without an SMS code. An unknown phone number gets an onboarded account. */
export async function signInUser(apiUrl: string, profile: TestProfile): Promise<TestAccount> {
  const session = await createApiClient(apiUrl).post('/dev/sign-in', {
    phone: createPhoneNumber(),
    ...profile,
  });
  return { ...session, api: createApiClient(apiUrl, { authorization: `Bearer ${session.token}` }) };
}

export async function signInOperator(apiUrl: string): Promise<ApiClient> {
  const response = await createApiClient(apiUrl).sendRequest('POST', '/dev/operator-sign-in');
  const [cookie = ''] = String(response.headers.get('set-cookie')).split(';');
  return createApiClient(apiUrl, { cookie });
}

export async function readSmsCode(api: ApiClient, phone: string): Promise<string> {
  const { items } = await api.get(`/dev/sms-messages?phone=${phone}`);
  return items[0].text.match(/\d{6}/)[0];
}
