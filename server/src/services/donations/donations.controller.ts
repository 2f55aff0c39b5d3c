import {
  type CreateDonationRequest,
  createDonationRequestSchema,
  type Donation,
  type DonationDetail,
  donationDetailSchema,
  donationSchema,
  type DonationYearTotal,
  donationYearTotalSchema,
  type ReceiptLink,
  receiptLinkSchema,
  type ReceiptName,
  receiptNameSchema,
  type ReceiptRequest,
  receiptRequestSchema,
  type RescheduleDonationRequest,
  rescheduleDonationRequestSchema,
} from '@holgabun/contracts/donations/donations';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { Body, Controller, Get, Post, Query, type StreamableFile } from '@nestjs/common';
import {
  type SignedUrlQuery,
  signedUrlQuerySchema,
} from '../../platform/crypto/url-signer.service.ts';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import { Access, IdParam, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { DonationsService } from './donations.service.ts';
import { ReceiptsService } from './receipts.service.ts';

@Controller('donations')
export class DonationsController {
  constructor(
    private readonly donations: DonationsService,
    private readonly receipts: ReceiptsService,
  ) {}

  @Post()
  @Idempotent()
  @Operation('Create a donation', donationDetailSchema)
  createDonation(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createDonationRequestSchema }) request: CreateDonationRequest,
  ): Promise<DonationDetail> {
    return this.donations.createDonation(userId, id, request);
  }

  @Get()
  @Operation('List donations', createPageSchema(donationSchema))
  listDonations(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Donation>> {
    return this.donations.listDonations(userId, query);
  }

  @Get('year-totals')
  @Operation('List donation totals by year', createPageSchema(donationYearTotalSchema))
  listYearTotals(@UserId() userId: string): Promise<Page<DonationYearTotal>> {
    return this.donations.listYearTotals(userId);
  }

  @Get(':id')
  @Operation('Get a donation', donationDetailSchema)
  getDonation(@UserId() userId: string, @IdParam() id: string): Promise<DonationDetail> {
    return this.donations.getDonation(userId, id);
  }

  @Post(':id/reschedule')
  @Idempotent()
  @Operation('Move the date of a donation', donationDetailSchema)
  rescheduleDonation(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: rescheduleDonationRequestSchema }) { pickupDate }: RescheduleDonationRequest,
  ): Promise<DonationDetail> {
    return this.donations.rescheduleDonation(userId, id, pickupDate);
  }

  @Post(':id/cancel')
  @Idempotent()
  @Operation('Cancel a donation', donationDetailSchema)
  cancelDonation(@UserId() userId: string, @IdParam() id: string): Promise<DonationDetail> {
    return this.donations.cancelDonation(userId, id);
  }

  @Post(':id/request-receipt')
  @Idempotent()
  @Operation('Request a receipt, or correct its name', donationDetailSchema)
  requestReceipt(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: receiptRequestSchema }) request: ReceiptRequest,
  ): Promise<DonationDetail> {
    return this.donations.requestReceipt(userId, id, request);
  }

  @Get(':id/receipt-name')
  @Operation("Get the donor's name on the receipt", receiptNameSchema)
  getReceiptName(@UserId() userId: string, @IdParam() id: string): Promise<ReceiptName> {
    return this.donations.getReceiptName(userId, id);
  }

  @Get(':id/receipt-link')
  @Operation('Get a receipt link', receiptLinkSchema)
  getReceiptLink(@UserId() userId: string, @IdParam() id: string): Promise<ReceiptLink> {
    return this.donations.getReceiptLink(userId, id);
  }

  /** The phone's browser opens the link without a bearer token, so the signature authorizes it. */
  @Get(':id/receipt')
  @Access('public')
  @Operation('Download a receipt', 'application/pdf')
  downloadReceipt(
    @IdParam() id: string,
    @Query({ schema: signedUrlQuerySchema }) query: SignedUrlQuery,
  ): Promise<StreamableFile> {
    return this.receipts.readSignedReceipt(id, query);
  }
}
