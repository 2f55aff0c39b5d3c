import { addDuration, MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import type { ReceiptLink } from '@holgabun/contracts/donations/donations';
import type { Order } from '@holgabun/contracts/orders/orders';
import { Injectable, StreamableFile } from '@nestjs/common';
import PQueue from 'p-queue';
import { Clock } from '../../../platform/clock.ts';
import { Config } from '../../../platform/config/config.ts';
import { type SignedUrlQuery, UrlSigner } from '../../../platform/crypto/url-signer.service.ts';
import { InvalidStatusError } from '../../../platform/http/api-error.ts';
import { OrdersService } from '../orders.service.ts';
import { renderOrderReceiptPdf } from './order-receipt-pdf.ts';

const LINK_LIFETIME_MS = 5 * MINUTE_MS;

// Concurrent receipts would reach their longest step, which embeds the font, one after another.
const renderQueue = new PQueue({ concurrency: 1 });

function getReceiptPath(orderId: string): string {
  return `/orders/${orderId}/receipt`;
}

function assertPaid(order: Order): asserts order is Order & { reservationNo: string } {
  if (!order.reservationNo) {
    throw new InvalidStatusError(`order ${order.id} is unpaid and has no receipt`);
  }
}

/** A receipt is rendered on each request, so it always lists every charge and refund to date. */
@Injectable()
export class OrderReceiptsService {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly orders: OrdersService,
    private readonly urlSigner: UrlSigner,
  ) {}

  async getReceiptLink(userId: string, id: string): Promise<ReceiptLink> {
    const order = await this.orders.getOrder({ id, userId });
    assertPaid(order);
    const expiresAt = addDuration(this.clock.now(), LINK_LIFETIME_MS);
    return { receiptUrl: this.urlSigner.signPath(getReceiptPath(id), expiresAt) };
  }

  async readSignedReceipt(id: string, query: SignedUrlQuery): Promise<StreamableFile> {
    this.urlSigner.verifyPath(getReceiptPath(id), query);
    const order = await this.orders.getOrder({ id });
    assertPaid(order);
    const { reservationNo } = order;
    const content = {
      company: this.config.company,
      order,
      reservationNo,
      issuedAt: this.clock.now(),
    };
    const pdf = await renderQueue.add(() => renderOrderReceiptPdf(content), {
      throwOnTimeout: true,
    });
    return new StreamableFile(pdf, {
      type: 'application/pdf',
      disposition: `inline; filename="receipt-${reservationNo}.pdf"`,
    });
  }
}
