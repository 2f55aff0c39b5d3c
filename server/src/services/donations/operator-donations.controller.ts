import {
  type CollectDonationRequest,
  collectDonationRequestSchema,
  type IssueReceiptRequest,
  issueReceiptRequestSchema,
  type OperatorDonation,
  type OperatorDonationDetail,
  operatorDonationDetailSchema,
  type OperatorDonationQuery,
  operatorDonationQuerySchema,
  operatorDonationSchema,
  type OperatorRescheduleDonationRequest,
  operatorRescheduleDonationSchema,
  type ReceiptPreview,
  receiptPreviewSchema,
} from '@holgabun/contracts/donations/donations';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import { createPageSchema, type Page } from '@holgabun/contracts/common/pagination';
import { Body, Get, Post, Query, type StreamableFile } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OperatorDonationQueriesService } from './operator-donation-queries.service.ts';
import { OperatorDonationsService } from './operator-donations.service.ts';
import { OperatorReceiptsService } from './operator-receipts.service.ts';

@OperatorController('donations')
export class OperatorDonationsController {
  constructor(
    private readonly manager: EntityManager,
    private readonly donations: OperatorDonationsService,
    private readonly queries: OperatorDonationQueriesService,
    private readonly receipts: OperatorReceiptsService,
  ) {}

  @Get()
  @RequiresPermission('read_records')
  @Operation('List donations', createPageSchema(operatorDonationSchema))
  listDonations(
    @Query({ schema: operatorDonationQuerySchema }) query: OperatorDonationQuery,
  ): Promise<Page<OperatorDonation>> {
    return this.queries.listDonations(query);
  }

  @Get(':id')
  @RequiresPermission('read_records')
  @Operation('Get a donation', operatorDonationDetailSchema)
  getDonation(@IdParam() id: string): Promise<OperatorDonationDetail> {
    return this.queries.getDonation(this.manager, id);
  }

  @Post(':id/collect')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Mark a donation as collected', operatorDonationDetailSchema)
  collectDonation(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: collectDonationRequestSchema }) request: CollectDonationRequest,
  ): Promise<OperatorDonationDetail> {
    return this.donations.collectDonation(operatorId, id, request);
  }

  @Post(':id/reopen')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Undo the collection of a donation', operatorDonationDetailSchema)
  reopenDonation(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorDonationDetail> {
    return this.donations.reopenDonation(operatorId, id, reason);
  }

  @Post(':id/reschedule')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Move the date of a donation', operatorDonationDetailSchema)
  rescheduleDonation(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: operatorRescheduleDonationSchema }) request: OperatorRescheduleDonationRequest,
  ): Promise<OperatorDonationDetail> {
    return this.donations.rescheduleDonation(operatorId, id, request);
  }

  @Post(':id/cancel')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Cancel a donation', operatorDonationDetailSchema)
  cancelDonation(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorDonationDetail> {
    return this.donations.cancelDonation(operatorId, id, reason);
  }

  @Post(':id/receipt')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Issue a receipt', operatorDonationDetailSchema)
  issueReceipt(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: issueReceiptRequestSchema }) request: IssueReceiptRequest,
  ): Promise<OperatorDonationDetail> {
    return this.receipts.issueReceipt(operatorId, id, request);
  }

  @Get(':id/receipt-preview')
  @RequiresPermission('correct_records')
  @Operation('Preview a receipt', receiptPreviewSchema)
  previewReceipt(@IdParam() id: string): Promise<ReceiptPreview> {
    return this.receipts.previewReceipt(id);
  }

  @Post(':id/void-receipt')
  @Idempotent()
  @RequiresPermission('correct_records')
  @Operation('Void a receipt', operatorDonationDetailSchema)
  voidReceipt(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<OperatorDonationDetail> {
    return this.receipts.voidValidReceipt(operatorId, id, reason);
  }

  @Get(':id/receipt')
  @RequiresPermission('read_records')
  @Operation('View a receipt', 'application/pdf')
  viewReceipt(@OperatorId() operatorId: string, @IdParam() id: string): Promise<StreamableFile> {
    return this.receipts.viewValidReceipt(operatorId, id);
  }
}
