import { type ReceiptLink, receiptLinkSchema } from '@holgabun/contracts/donations/donations';
import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import {
  type SignedUrlQuery,
  signedUrlQuerySchema,
} from '../../../platform/crypto/url-signer.service.ts';
import { Access, IdParam, Operation, UserId } from '../../../platform/http/route-decorators.ts';
import { OrderReceiptsService } from './order-receipts.service.ts';

@Controller('orders/:id')
export class OrderReceiptsController {
  constructor(private readonly receipts: OrderReceiptsService) {}

  @Get('receipt-link')
  @Operation('Get a link to the payment receipt of an order', receiptLinkSchema)
  getOrderReceiptLink(@UserId() userId: string, @IdParam() id: string): Promise<ReceiptLink> {
    return this.receipts.getReceiptLink(userId, id);
  }

  /** The phone's browser opens the link without a bearer token, so the signature authorizes it. */
  @Get('receipt')
  @Access('public')
  @Operation('Download the payment receipt of an order', 'application/pdf')
  downloadOrderReceipt(
    @IdParam() id: string,
    @Query({ schema: signedUrlQuerySchema }) query: SignedUrlQuery,
  ): Promise<StreamableFile> {
    return this.receipts.readSignedReceipt(id, query);
  }
}
