import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import {
  type IssuedReceipt,
  type IssuedReceiptQuery,
  issuedReceiptQuerySchema,
  issuedReceiptSchema,
} from '@holgabun/contracts/donations/donations';
import { Get, Query, type StreamableFile } from '@nestjs/common';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { OperatorDonationsService } from './operator-donations.service.ts';
import { ReceiptsService } from './receipts.service.ts';

@OperatorController('donation-receipts')
export class OperatorReceiptsController {
  constructor(
    private readonly donations: OperatorDonationsService,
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
    return this.donations.viewIssuedReceipt(operatorId, id);
  }
}
