import {
  type OperatorSettlementDetail,
  operatorSettlementDetailSchema,
  type PayeeBankAccountRequest,
  payeeBankAccountRequestSchema,
  type RepaymentRequest,
  repaymentRequestSchema,
  type SettlementBalance,
  settlementBalanceSchema,
  type SettlementExport,
  type SettlementExportRequest,
  settlementExportRequestSchema,
  settlementExportSchema,
  type WriteOffRequest,
  writeOffRequestSchema,
} from '@holgabun/contracts/billing/settlements';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { Body, Get, HttpCode, HttpStatus, Post, Put, Query } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { BalancesService } from './balances.service.ts';
import { DebtsService } from './debts.service.ts';
import { SettlementsService } from './settlements.service.ts';

@OperatorController('settlements')
export class OperatorBalancesController {
  constructor(
    private readonly balances: BalancesService,
    private readonly debts: DebtsService,
    private readonly settlements: SettlementsService,
  ) {}

  @Get('balances')
  @RequiresPermission('manage_settlements')
  @Operation('List partner balances', createPageSchema(settlementBalanceSchema))
  listBalances(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<SettlementBalance>> {
    return this.balances.listBalances(query);
  }

  @Put('balances/:id/bank-account')
  @HttpCode(HttpStatus.NO_CONTENT)
  @RequiresPermission('manage_settlements')
  @Operation('Set the bank account of a partner who deleted their account')
  setPayeeBankAccount(
    @OperatorId() operatorId: string,
    @IdParam() partnerId: string,
    @Body({ schema: payeeBankAccountRequestSchema }) request: PayeeBankAccountRequest,
  ): Promise<void> {
    return this.balances.setBankAccount(operatorId, partnerId, request);
  }

  @Post('export')
  @Idempotent()
  @HttpCode(HttpStatus.OK)
  @RequiresPermission('manage_settlements')
  @Operation('Reserve the balances that are due in batches', settlementExportSchema)
  createSettlementExport(
    @OperatorId() operatorId: string,
    @Body({ schema: settlementExportRequestSchema }) { partnerId }: SettlementExportRequest,
  ): Promise<SettlementExport> {
    return this.balances.createExport(operatorId, partnerId);
  }

  @Post('repay')
  @Idempotent()
  @HttpCode(HttpStatus.OK)
  @RequiresPermission('manage_settlements')
  @Operation("Record a partner's repayment of a negative balance", operatorSettlementDetailSchema)
  async recordRepayment(
    @OperatorId() operatorId: string,
    @Body({ schema: repaymentRequestSchema }) request: RepaymentRequest,
  ): Promise<OperatorSettlementDetail> {
    const id = await this.debts.settleDebt(operatorId, { ...request, isWriteOff: false });
    return this.settlements.getSettlement({ id });
  }

  @Post('write-off')
  @Idempotent()
  @HttpCode(HttpStatus.OK)
  @RequiresPermission('manage_settlements')
  @Operation("Write off a partner's negative balance", operatorSettlementDetailSchema)
  async writeOffDebt(
    @OperatorId() operatorId: string,
    @Body({ schema: writeOffRequestSchema }) request: WriteOffRequest,
  ): Promise<OperatorSettlementDetail> {
    const id = await this.debts.settleDebt(operatorId, { ...request, note: '', isWriteOff: true });
    return this.settlements.getSettlement({ id });
  }
}
