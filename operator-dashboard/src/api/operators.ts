import type { CodeDelivery } from '@holgabun/contracts/identity/auth';
import type {
  CreateOperatorRequest,
  Operator,
  OperatorCredentials,
  OperatorVerifyRequest,
  UpdateOperatorRequest,
} from '@holgabun/contracts/identity/operators';
import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@holgabun/contracts/common/pagination';
import { getJson, patchJson, postIdempotentJson, postJson } from './http-client';

export function requestSignInCode(credentials: OperatorCredentials): Promise<CodeDelivery> {
  return postJson('/auth/request-code', credentials);
}

export function verifySignInCode(request: OperatorVerifyRequest): Promise<Operator> {
  return postJson('/auth/verify', request);
}

export function getCurrentOperator(): Promise<Operator> {
  return getJson('/auth/me');
}

export function signOut(): Promise<void> {
  return postJson('/auth/sign-out');
}

export function listOperators(query: PageQuery): Promise<Page<Operator>> {
  return getJson('/accounts', query);
}

export async function listAllOperators(cursor?: string): Promise<Operator[]> {
  const { items, nextCursor } = await listOperators({ cursor, limit: MAX_PAGE_SIZE });
  return nextCursor ? [...items, ...(await listAllOperators(nextCursor))] : items;
}

export function getOperator(id: string): Promise<Operator> {
  return getJson(`/accounts/${id}`);
}

export function createOperator(
  request: CreateOperatorRequest,
  idempotencyKey: string,
): Promise<Operator> {
  return postIdempotentJson('/accounts', request, idempotencyKey);
}

export function updateOperator(id: string, request: UpdateOperatorRequest): Promise<Operator> {
  return patchJson(`/accounts/${id}`, request);
}
