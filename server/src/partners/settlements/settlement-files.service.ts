import {
  getLedgerEntryType,
  type LedgerEntryType,
  type SettlementEntry,
  type SettlementLink,
} from '@holgabun/contracts/billing/settlements';
import { addDuration, getSeoulDate, MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import * as koreanLabels from '@holgabun/contracts/common/korean-labels';
import { formatBusinessNo } from '@holgabun/contracts/partners/business-number';
import { Injectable, type StreamableFile } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AuditLogService } from '../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../platform/clock.ts';
import { type SignedUrlQuery, UrlSigner } from '../../platform/crypto/url-signer.service.ts';
import { createTableExport, type ExportColumn } from '../../platform/spreadsheets/table-export.ts';
import { type Payee, PayeesService } from './payees.service.ts';
import { SettlementEntity } from './settlement.entity.ts';
import { SettlementsService } from './settlements.service.ts';

const LINK_LIFETIME_MS = 5 * MINUTE_MS;
const ENTRY_TYPE_LABELS: Record<LedgerEntryType, string> = {
  job: '작업',
  refund: '환불',
  carriedForward: '이월',
  compensation: '차감액 보전',
};

/** Hyphens keep Excel from reading the digits as a number and dropping leading zeros. Banks ignore them. */
function formatAccountNo(accountNo: string): string {
  return accountNo.replace(/(\d{4})(?=\d)/g, '$1-');
}

function getExportPath(id: string): string {
  return `/partner/settlements/${id}/export`;
}

const TRANSFER_COLUMNS: ExportColumn<SettlementEntity & Payee>[] = [
  { header: '상호', getValue: (transfer) => transfer.businessName },
  { header: '사업자등록번호', getValue: (transfer) => formatBusinessNo(transfer.businessNo) },
  {
    header: '은행',
    getValue: ({ bankAccount }) => bankAccount && koreanLabels.banks[bankAccount.bank],
  },
  {
    header: '계좌번호',
    getValue: ({ bankAccount }) => bankAccount && formatAccountNo(bankAccount.accountNo),
  },
  { header: '예금주', getValue: ({ bankAccount }) => bankAccount && bankAccount.holderName },
  { header: '작업 수', getValue: (transfer) => transfer.jobCount },
  { header: '환불 차감액', getValue: (transfer) => transfer.refundKrw },
  { header: '이체 금액', getValue: (transfer) => transfer.amountKrw },
  { header: '정산 번호', getValue: (transfer) => transfer.id },
];

const ENTRY_COLUMNS: ExportColumn<SettlementEntry>[] = [
  { header: '일자', getValue: (entry) => entry.date },
  { header: '구분', getValue: (entry) => ENTRY_TYPE_LABELS[getLedgerEntryType(entry)] },
  { header: '품목', getValue: (entry) => entry.items, width: 40 },
  { header: '금액', getValue: (entry) => entry.amountKrw },
  { header: '작업 번호', getValue: (entry) => entry.jobId, width: 40 },
];

@Injectable()
export class SettlementFilesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly payees: PayeesService,
    private readonly settlements: SettlementsService,
    private readonly urlSigner: UrlSigner,
  ) {}

  /** Lists only batches that are still reserved, each with its unmasked bank account. */
  async exportTransfers(
    operatorId: string,
    filters: { exportId?: string },
  ): Promise<StreamableFile> {
    const { manager } = this.dataSource;
    const batches = await manager.findBy(SettlementEntity, { ...filters, status: 'reserved' });
    const getPayee = await this.payees.loadBatchPayees(manager, batches);
    const rows = batches.map((batch) => ({ ...batch, ...getPayee(batch) }));
    rows.sort((first, second) => first.businessName.localeCompare(second.businessName));
    await this.auditLog.recordAction(manager, {
      operatorId,
      action: 'export',
      targetType: 'settlement',
      details: { rowCount: rows.length },
    });
    return createTableExport({
      name: 'settlements',
      format: 'csv',
      columns: TRANSFER_COLUMNS,
      rows,
    });
  }

  async getExportLink(userId: string, id: string): Promise<SettlementLink> {
    await this.settlements.getOwnSettlement(userId, id);
    const expiresAt = addDuration(this.clock.now(), LINK_LIFETIME_MS);
    return { exportUrl: this.urlSigner.signPath(getExportPath(id), expiresAt) };
  }

  async readSignedExport(id: string, query: SignedUrlQuery): Promise<StreamableFile> {
    this.urlSigner.verifyPath(getExportPath(id), query);
    const { entries, createdAt } = await this.settlements.getSettlement({ id });
    return createTableExport({
      name: `settlement-${getSeoulDate(new Date(createdAt))}`,
      format: 'xlsx',
      columns: ENTRY_COLUMNS,
      rows: entries,
    });
  }
}
