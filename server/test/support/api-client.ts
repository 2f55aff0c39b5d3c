import { request } from 'undici';

/** Calls the API over HTTP. It returns every status, so that a test can assert on an error. */
export class ApiClient {
  constructor(
    readonly baseUrl,
    readonly headers = {},
  ) {}

  withHeaders(headers) {
    return new ApiClient(this.baseUrl, { ...this.headers, ...headers });
  }

  get(path, query) {
    return this.sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path);
  }

  post(path, body) {
    return this.sendRequest('POST', path, body);
  }

  put(path, body) {
    return this.sendRequest('PUT', path, body);
  }

  patch(path, body) {
    return this.sendRequest('PATCH', path, body);
  }

  delete(path) {
    return this.sendRequest('DELETE', path);
  }

  uploadFile(path, bytes, fileName) {
    const form = new FormData();
    form.set('file', new Blob([bytes]), fileName);
    return this.sendRequest('POST', path, form);
  }

  /** The `body` of the result is parsed JSON, or a Buffer for any other content type. */
  async sendRequest(method, path, body) {
    const isJsonRequest = body !== undefined && !(body instanceof FormData);
    const response = await request(new URL(path, this.baseUrl), {
      method,
      headers: isJsonRequest
        ? { 'content-type': 'application/json', ...this.headers }
        : this.headers,
      body: isJsonRequest ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.body.arrayBuffer());
    return {
      status: response.statusCode,
      headers: new Headers(response.headers),
      body: response.headers['content-type']?.includes('json') ? JSON.parse(bytes) : bytes,
    };
  }
}

/** Returns the body of a request that arranges a test, and throws for an error status. */
export async function getSuccessBody(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 400) {
    throw new Error(`expected a successful response, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Returns the items of the first page that `account` reads from a list route. */
export async function listItems(account, path, query) {
  const { items } = await getSuccessBody(account.apiClient.get(path, query));
  return items;
}
