import type { Payment, Refund } from '@holgabun/contracts/billing/payments';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import type { SmsLogEntry } from '@holgabun/contracts/messaging/sms';
import type {
  OperatorUser,
  ReattachAccountRequest,
  UserRecord,
  UserReport,
} from '@holgabun/contracts/support/operator-users';
import { getJson, postIdempotentJson } from './http-client';

type UserListQuery = PageQuery & { userId: string };

export function getUser(id: string): Promise<OperatorUser> {
  return getJson(`/users/${id}`);
}

export function listUserRecords({ userId, ...query }: UserListQuery): Promise<Page<UserRecord>> {
  return getJson(`/users/${userId}/records`, query);
}

export function listUserAssignments({
  userId,
  ...query
}: UserListQuery): Promise<Page<UserRecord>> {
  return getJson(`/users/${userId}/assignments`, query);
}

export function listUserPayments({ userId, ...query }: UserListQuery): Promise<Page<Payment>> {
  return getJson(`/users/${userId}/payments`, query);
}

export function listUserRefunds({ userId, ...query }: UserListQuery): Promise<Page<Refund>> {
  return getJson(`/users/${userId}/refunds`, query);
}

export function listUserReports({ userId, ...query }: UserListQuery): Promise<Page<UserReport>> {
  return getJson(`/users/${userId}/reports`, query);
}

export function listUserSmsMessages({
  userId,
  ...query
}: UserListQuery): Promise<Page<SmsLogEntry>> {
  return getJson(`/users/${userId}/sms-messages`, query);
}

export function reattachAccount(
  userId: string,
  request: ReattachAccountRequest,
  idempotencyKey: string,
): Promise<OperatorUser> {
  return postIdempotentJson(`/users/${userId}/reattach`, request, idempotencyKey);
}
