import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type IssuedReceipt,
  type IssuedReceiptQuery,
  issuedReceiptQuerySchema,
  issuedReceiptSchema,
} from '@holgabun/contracts/donations/donations';
import { Body, Get, Post, Query, type StreamableFile } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OperatorReceiptsService } from './operator-receipts.service.ts';
import { ReceiptsService } from './receipts.service.ts';

@OperatorController('donation-receipts')
export class OperatorReceiptsController {
  constructor(
    private readonly operatorReceipts: OperatorReceiptsService,
    private readonly receipts: ReceiptsService,
  ) {}

  @Get()
  @RequiresPermission('read_records')
  @Operation('List issued receipts', createPageSchema(issuedReceiptSchema))
  listReceipts(
    @Query({ schema: issuedReceiptQuerySchema }) query: IssuedReceiptQuery,
  ): Promise<Page<IssuedReceipt>> {
    return this.receipts.listReceipts(query);
  }

  @Get(':id/file')
  @RequiresPermission('read_records')
  @Operation('View an issued receipt', 'application/pdf')
  viewReceipt(@OperatorId() operatorId: string, @IdParam() id: string): Promise<StreamableFile> {
    return this.operatorReceipts.viewIssuedReceipt(operatorId, id);
  }

  @Post(':id/void')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Void an issued receipt', issuedReceiptSchema)
  voidIssuedReceipt(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<IssuedReceipt> {
    return this.operatorReceipts.voidIssuedReceipt(operatorId, id, reason);
  }
}
