import {
  type OperatorSettlement,
  type OperatorSettlementDetail,
  operatorSettlementDetailSchema,
  operatorSettlementSchema,
  type SettlementQuery,
  settlementQuerySchema,
  type TransferFileQuery,
  transferFileQuerySchema,
  type TransferRequest,
  transferRequestSchema,
} from '@holgabun/contracts/billing/settlements';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Body, Get, HttpCode, HttpStatus, Post, Query, type StreamableFile } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { EXPORT_MEDIA_TYPES } from '../../platform/spreadsheets/table-export.ts';
import { SettlementFilesService } from './settlement-files.service.ts';
import { SettlementStatusService } from './settlement-status.service.ts';
import { SettlementsService } from './settlements.service.ts';

@OperatorController('settlements')
export class OperatorSettlementsController {
  constructor(
    private readonly files: SettlementFilesService,
    private readonly settlements: SettlementsService,
    private readonly settlementStatus: SettlementStatusService,
  ) {}

  @Get()
  @RequiresPermission('manage_settlements')
  @Operation('List settlement batches', createPageSchema(operatorSettlementSchema))
  listSettlements(
    @Query({ schema: settlementQuerySchema }) query: SettlementQuery,
  ): Promise<Page<OperatorSettlement>> {
    return this.settlements.listSettlements(query);
  }

  @Get('export')
  @RequiresPermission('manage_settlements')
  @Operation('Download the bank transfers of reserved batches', EXPORT_MEDIA_TYPES.csv)
  exportTransfers(
    @OperatorId() operatorId: string,
    @Query({ schema: transferFileQuerySchema }) query: TransferFileQuery,
  ): Promise<StreamableFile> {
    return this.files.exportTransfers(operatorId, query);
  }

  @Get(':id')
  @RequiresPermission('manage_settlements')
  @Operation('Get a settlement batch', operatorSettlementDetailSchema)
  getSettlement(@IdParam() id: string): Promise<OperatorSettlementDetail> {
    return this.settlements.getSettlement({ id });
  }

  @Post(':id/transfer')
  @Idempotent()
  @HttpCode(HttpStatus.OK)
  @RequiresPermission('manage_settlements')
  @Operation('Mark a settlement batch transferred', operatorSettlementDetailSchema)
  async transferSettlement(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: transferRequestSchema }) { note }: TransferRequest,
  ): Promise<OperatorSettlementDetail> {
    await this.settlementStatus.markTransferred(operatorId, id, note);
    return this.settlements.getSettlement({ id });
  }

  @Post(':id/void')
  @Idempotent()
  @HttpCode(HttpStatus.OK)
  @RequiresPermission('manage_settlements')
  @Operation('Void a reserved settlement batch', operatorSettlementDetailSchema)
  async voidSettlement(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorSettlementDetail> {
    await this.settlementStatus.voidSettlement(operatorId, id, reason);
    return this.settlements.getSettlement({ id });
  }

  @Post(':id/reverse')
  @Idempotent()
  @HttpCode(HttpStatus.OK)
  @RequiresPermission('manage_settlements')
  @Operation('Reverse a transferred settlement batch', operatorSettlementDetailSchema)
  async reverseSettlement(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorSettlementDetail> {
    await this.settlementStatus.reverseSettlement(operatorId, id, reason);
    return this.settlements.getSettlement({ id });
  }
}
