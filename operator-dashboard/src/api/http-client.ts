import axios, { type AxiosRequestConfig } from 'axios';
import { toApiError } from './api-error';
import { recordServerTime } from './server-time';

const REQUEST_TIMEOUT_MS = 15_000;
export const FILE_TIMEOUT_MS = 120_000;

const httpClient = axios.create({ baseURL: '/operator', timeout: REQUEST_TIMEOUT_MS });

httpClient.interceptors.response.use(
  (response) => {
    recordServerTime(response.headers['x-server-time']);
    return response;
  },
  async (error: unknown) => {
    throw await toApiError(error);
  },
);

export async function getJson<Result>(path: string, params?: object): Promise<Result> {
  return (await httpClient.get<Result>(path, { params })).data;
}

export async function postJson<Result>(
  path: string,
  body?: object,
  config?: AxiosRequestConfig,
): Promise<Result> {
  return (await httpClient.post<Result>(path, body ?? {}, config)).data;
}

/** A repeat with the same `idempotencyKey` returns the first result. */
export function postIdempotentJson<Result>(
  path: string,
  body: object,
  idempotencyKey: string,
): Promise<Result> {
  return postJson(path, body, { headers: { 'Idempotency-Key': idempotencyKey } });
}

export async function putJson<Result>(path: string, body: object): Promise<Result> {
  return (await httpClient.put<Result>(path, body)).data;
}

export async function patchJson<Result>(path: string, body: object): Promise<Result> {
  return (await httpClient.patch<Result>(path, body)).data;
}

export async function deleteJson(path: string): Promise<void> {
  await httpClient.delete(path);
}

export async function getFile(path: string, params?: object): Promise<Blob> {
  const response = await httpClient.get<Blob>(path, {
    params,
    responseType: 'blob',
    timeout: FILE_TIMEOUT_MS,
  });
  return response.data;
}
