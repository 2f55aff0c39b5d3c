import { Counter } from 'prom-client';

// Shorter than the app's 10 s request timeout, so that the app receives the server's own response.
const DEFAULT_TIMEOUT_MS = 7000;

export const providerFailureCounter = new Counter({
  name: 'holgabun_provider_failures_total',
  help: 'Requests to the SMS provider or the payment gateway that timed out or failed.',
  labelNames: ['base_url'],
  registers: [],
});

export interface ProviderOptions {
  baseUrl: string;
  secret: string;
  timeoutMs?: number;
}

/** JSON over HTTPS with a bearer secret and a timeout: what the SMS and gateway contracts share. */
export class ProviderClient {
  constructor(private readonly options: ProviderOptions) {}

  /** Returns null for status 404. */
  async get(path: string): Promise<unknown> {
    const response = await this.sendRequest(path, { method: 'GET', headers: {} });
    if (response.status === 404) {
      await response.body?.cancel();
      return null;
    }
    return this.readBody(response);
  }

  async post(path: string, idempotencyKey: string, body: object): Promise<unknown> {
    const headers = { 'content-type': 'application/json', 'idempotency-key': idempotencyKey };
    return this.readBody(
      await this.sendRequest(path, { method: 'POST', headers, body: JSON.stringify(body) }),
    );
  }

  private sendRequest(
    path: string,
    request: RequestInit & { headers: Record<string, string> },
  ): Promise<Response> {
    const { baseUrl, secret, timeoutMs = DEFAULT_TIMEOUT_MS } = this.options;
    return fetch(baseUrl.replace(/\/$/, '') + path, {
      ...request,
      headers: { ...request.headers, authorization: `Bearer ${secret}` },
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    }).catch((error: Error) => this.throwFailure(error));
  }

  private async readBody(response: Response): Promise<unknown> {
    const text = await response.text().catch((error: Error) => this.throwFailure(error));
    if (!response.ok) {
      this.throwFailure(new Error(`${response.url} responded with status ${response.status}`));
    }
    return text ? JSON.parse(text) : undefined;
  }

  private throwFailure(error: Error): never {
    providerFailureCounter.inc({ base_url: this.options.baseUrl });
    throw error;
  }
}
