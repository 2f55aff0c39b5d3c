import type {
  OperatorSettlement,
  OperatorSettlementDetail,
  PayeeBankAccountRequest,
  RepaymentRequest,
  SettlementBalance,
  SettlementExport,
  SettlementExportRequest,
  SettlementQuery,
  TransferRequest,
  WriteOffRequest,
} from '@holgabun/contracts/billing/settlements';
import type { ReasonRequest } from '@holgabun/contracts/common/fields';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { getFile, getJson, postIdempotentJson, putJson } from './http-client';

export type BalanceRow = SettlementBalance & { id: string };

export async function listBalances(query: PageQuery): Promise<Page<BalanceRow>> {
  const page = await getJson<Page<SettlementBalance>>('/settlements/balances', query);
  return { ...page, items: page.items.map((balance) => ({ ...balance, id: balance.partnerId })) };
}

export function setPayeeBankAccount(
  partnerId: string,
  request: PayeeBankAccountRequest,
): Promise<void> {
  return putJson(`/settlements/balances/${partnerId}/bank-account`, request);
}

export function createSettlementExport(
  request: SettlementExportRequest,
  idempotencyKey: string,
): Promise<SettlementExport> {
  return postIdempotentJson('/settlements/export', request, idempotencyKey);
}

export function getTransferFile(exportId: string): Promise<Blob> {
  return getFile('/settlements/export', { exportId });
}

export function recordRepayment(
  request: RepaymentRequest,
  idempotencyKey: string,
): Promise<OperatorSettlementDetail> {
  return postIdempotentJson('/settlements/repay', request, idempotencyKey);
}

export function writeOffDebt(
  request: WriteOffRequest,
  idempotencyKey: string,
): Promise<OperatorSettlementDetail> {
  return postIdempotentJson('/settlements/write-off', request, idempotencyKey);
}

export function listSettlements(query: SettlementQuery): Promise<Page<OperatorSettlement>> {
  return getJson('/settlements', query);
}

export function getSettlement(id: string): Promise<OperatorSettlementDetail> {
  return getJson(`/settlements/${id}`);
}

export function transferSettlement(
  id: string,
  request: TransferRequest,
  idempotencyKey: string,
): Promise<OperatorSettlementDetail> {
  return postIdempotentJson(`/settlements/${id}/transfer`, request, idempotencyKey);
}

export function releaseSettlement(
  id: string,
  action: 'void' | 'reverse',
  request: ReasonRequest,
  idempotencyKey: string,
): Promise<OperatorSettlementDetail> {
  return postIdempotentJson(`/settlements/${id}/${action}`, request, idempotencyKey);
}
