import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';
import { getApiUrl } from '../config/api-url';
import { getLanguage } from '../localization/i18n';
import { recordServerTime } from '../store/server-time';
import { AlreadySavedError, ApiError, hasErrorCode, toApiError } from './api-error';
import { getKeyStore, sendWithIdempotencyKey } from './idempotency';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const HEALTH_CHECK_TIMEOUT_MS = 4000;

interface ApiSession {
  token: string;
  onExpired: () => void;
}

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    startTimeMs: number;
  }
}

let session: ApiSession | null = null;

export function setApiSession(newSession: ApiSession | null): void {
  session = newSession;
}

/** Rejects with an `ApiError`. */
const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

apiClient.interceptors.request.use((config) => {
  config.baseURL = getApiUrl();
  config.startTimeMs = Date.now();
  config.headers.set('Accept-Language', getLanguage());
  if (session && !config.headers.has('Authorization')) {
    config.headers.setAuthorization(`Bearer ${session.token}`);
  }
  return config;
});

function handleResponse(response: AxiosResponse): AxiosResponse {
  const serverTime: unknown = response.headers['x-server-time'];
  // A response from the phone's HTTP cache repeats the time of an earlier one.
  if (typeof serverTime === 'string' && response.headers['cache-control'] === 'no-store') {
    recordServerTime(serverTime, response.config.startTimeMs);
  }
  return response;
}

function handleFailure(error: unknown): never {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') {
    throw error;
  }
  if (error.response) {
    handleResponse(error.response);
  } else if (error.config?.url !== '/health' && onlineManager.isOnline()) {
    void checkApiHealth();
  }
  const apiError = toApiError(error);
  // A late 401 for an earlier account's token must not end the current session.
  const isCurrentSession = error.config?.headers.Authorization === `Bearer ${session?.token}`;
  if (apiError.code === 'UNAUTHENTICATED' && isCurrentSession) {
    session?.onExpired();
  }
  throw apiError;
}

apiClient.interceptors.response.use(handleResponse, handleFailure);

/** Sets the app's online state from whether the API responds. */
export async function checkApiHealth(): Promise<void> {
  const isReachable = await apiClient.get('/health', { timeout: HEALTH_CHECK_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
  onlineManager.setOnline(isReachable);
}

async function requestData<Result>(config: AxiosRequestConfig): Promise<Result> {
  const response = await apiClient.request<Result>(config);
  return response.data;
}

export function getJson<Result>(
  path: string,
  params?: object,
  config?: AxiosRequestConfig,
): Promise<Result> {
  return requestData({ ...config, method: 'GET', url: path, params });
}

/** Repeats a request once after a broken connection, which may have lost only the response. */
function sendRepeatableRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
  const firstSession = session;
  return requestData<Result>(config).catch((error: unknown) => {
    if (hasErrorCode(error, 'NETWORK_UNAVAILABLE') && session === firstSession) {
      return requestData<Result>(config);
    }
    throw error;
  });
}

/** Returns what the first request with a reused key saved, or undefined if no route serves it. */
async function findFirstResult(path: string, { firstResult, params }: ApiError): Promise<unknown> {
  if (!params.recordId) {
    return firstResult;
  }
  return getJson(`${path}/${params.recordId}`).catch((error: unknown) => {
    if (!hasErrorCode(error, 'NOT_FOUND')) {
      throw error;
    }
  });
}

function sendKeyedRequest<Result>(config: AxiosRequestConfig & { url: string }): Promise<Result> {
  return sendWithIdempotencyKey(getKeyStore(), config.url, async (idempotencyKey) => {
    const headers = { 'Idempotency-Key': idempotencyKey, ...config.headers };
    try {
      return await sendRepeatableRequest<Result>({ ...config, headers });
    } catch (error) {
      const isKeyReused = error instanceof ApiError && error.code === 'IDEMPOTENCY_KEY_REUSED';
      const savedResult = isKeyReused && (await findFirstResult(config.url, error));
      throw savedResult ? new AlreadySavedError(savedResult) : error;
    }
  });
}

/** In a session, adds an `Idempotency-Key` header unless `config` has one. */
export function postJson<Result>(
  path: string,
  body: object = {},
  config: AxiosRequestConfig = {},
): Promise<Result> {
  const request = { ...config, method: 'POST', url: path, data: body };
  return session ? sendKeyedRequest(request) : requestData(request);
}

export function patchJson<Result>(path: string, body: object): Promise<Result> {
  return sendRepeatableRequest({ method: 'PATCH', url: path, data: body });
}

export function putJson<Result>(path: string, body: object = {}): Promise<Result> {
  return sendRepeatableRequest({ method: 'PUT', url: path, data: body });
}

export function deleteJson<Result>(path: string): Promise<Result> {
  return sendKeyedRequest({ method: 'DELETE', url: path });
}

export async function postForm<Result>(
  path: string,
  formData: FormData,
  config?: AxiosRequestConfig,
): Promise<Result> {
  const response = await apiClient.postForm<Result>(path, formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    ...config,
  });
  return response.data;
}
