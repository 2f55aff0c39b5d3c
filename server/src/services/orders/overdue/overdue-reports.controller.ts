import {
  type MissedCollectionRequest,
  missedCollectionRequestSchema,
  type OrderDetail,
  orderDetailSchema,
} from '@holgabun/contracts/orders/orders';
import { Body, Controller, Post } from '@nestjs/common';
import { IdParam, Operation, UserId } from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { OrdersService } from '../orders.service.ts';
import { OverdueReportsService } from './overdue-reports.service.ts';

@Controller('orders/:id')
export class OverdueReportsController {
  constructor(
    private readonly orders: OrdersService,
    private readonly reports: OverdueReportsService,
  ) {}

  @Post('missed-collection')
  @Idempotent()
  @Operation('Report that the items of an overdue order are still there', orderDetailSchema)
  async reportMissedCollection(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: missedCollectionRequestSchema }) request: MissedCollectionRequest,
  ): Promise<OrderDetail> {
    await this.reports.saveReport(userId, id, { ...request, answer: 'still_here' });
    return this.orders.getOrder({ id, userId });
  }

  @Post('report-taken')
  @Idempotent()
  @Operation('Report that the items of an overdue order were taken', orderDetailSchema)
  async reportTaken(@UserId() userId: string, @IdParam() id: string): Promise<OrderDetail> {
    await this.reports.saveReport(userId, id, { answer: 'taken', note: '', photoIds: [] });
    return this.orders.getOrder({ id, userId });
  }
}
