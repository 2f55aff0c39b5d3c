import { KOREAN_BANK_NAMES } from '@holgabun/contracts/identity/bank-names';
import { formatBusinessNo } from '@holgabun/contracts/partners/business-number';
import {
  type CreateSettlementRequest,
  createSettlementRequestSchema,
  type Settlement,
  type SettlementBalance,
  settlementBalanceSchema,
  settlementSchema,
} from '@holgabun/contracts/carry-out/operator-carry-out';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { Body, Get, Post, Query, type StreamableFile } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import {
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import {
  createTableExport,
  EXPORT_MEDIA_TYPES,
  type ExportColumn,
} from '../../platform/spreadsheets/table-export.ts';
import { SettlementsService, type Transfer } from './settlements.service.ts';

/** Hyphens keep Excel from reading the digits as a number and dropping leading zeros. Banks ignore them. */
function formatAccountNo(accountNo: string): string {
  return accountNo.replace(/(\d{4})(?=\d)/g, '$1-');
}

const TRANSFER_COLUMNS: ExportColumn<Transfer>[] = [
  { header: '상호', getValue: (transfer) => transfer.businessName },
  { header: '사업자등록번호', getValue: (transfer) => formatBusinessNo(transfer.businessNo) },
  {
    header: '은행',
    getValue: ({ bankAccount }) => bankAccount && KOREAN_BANK_NAMES[bankAccount.bank],
  },
  {
    header: '계좌번호',
    getValue: ({ bankAccount }) => bankAccount && formatAccountNo(bankAccount.accountNo),
  },
  { header: '예금주', getValue: ({ bankAccount }) => bankAccount && bankAccount.holderName },
  { header: '작업 수', getValue: (transfer) => transfer.jobCount },
  { header: '환불 차감액', getValue: (transfer) => transfer.refundKrw },
  { header: '이체 금액', getValue: (transfer) => transfer.amountKrw },
];

@OperatorController('settlements')
export class OperatorSettlementsController {
  constructor(private readonly settlements: SettlementsService) {}

  @Get()
  @RequiresPermission('manage_settlements')
  @Operation('List settlements', createPageSchema(settlementSchema))
  listSettlements(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<Settlement>> {
    return this.settlements.listSettlements(query);
  }

  @Get('balances')
  @RequiresPermission('manage_settlements')
  @Operation('List partner balances', createPageSchema(settlementBalanceSchema))
  listBalances(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<SettlementBalance>> {
    return this.settlements.listBalances(query);
  }

  @Get('export')
  @RequiresPermission('manage_settlements')
  @Operation('Export the bank transfers that are due', EXPORT_MEDIA_TYPES.csv)
  async exportTransfers(@OperatorId() operatorId: string): Promise<StreamableFile> {
    const rows = await this.settlements.exportTransfers(operatorId);
    return createTableExport({
      name: 'settlements',
      format: 'csv',
      columns: TRANSFER_COLUMNS,
      rows,
    });
  }

  @Post()
  @RequiresPermission('manage_settlements')
  @Operation('Create a settlement', settlementSchema)
  createSettlement(
    @OperatorId() operatorId: string,
    @NewRecordId() id: string,
    @Body({ schema: createSettlementRequestSchema }) values: CreateSettlementRequest,
  ): Promise<Settlement> {
    return this.settlements.createSettlement(operatorId, id, values);
  }
}
