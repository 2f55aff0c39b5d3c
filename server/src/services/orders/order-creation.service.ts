import { calculateOrderTotal } from '@holgabun/contracts/orders/order-rules';
import type { CreateOrderRequest, Order } from '@holgabun/contracts/orders/orders';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { PutOutDatesService } from '../../catalog/districts/put-out-dates.service.ts';
import { lockActiveUser } from '../../identity/users/active-user-lock.ts';
import { Clock } from '../../platform/clock.ts';
import { insertRows } from '../../platform/database/insert-rows.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../platform/status-history/status-history.service.ts';
import { createLine, toLineEntities } from './order-lines.ts';
import {
  assertExpectedTotal,
  assertSurchargesHaveBase,
  OrderPricingService,
  priceItem,
} from './order-pricing.service.ts';
import { OrderEntity, OrderLineEntity } from './order.entity.ts';
import { toOrder } from './order-responses.ts';

export interface NewOrder extends CreateOrderRequest {
  id: string;
  userId: string;
}

@Injectable()
export class OrderCreationService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly addresses: AddressesService,
    private readonly photos: PhotosService,
    private readonly pricing: OrderPricingService,
    private readonly putOutDates: PutOutDatesService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async createOrder(userId: string, id: string, request: CreateOrderRequest): Promise<Order> {
    const order = await createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) =>
          this.insertOrder(manager, { ...request, id, userId }, { type: 'resident', id: userId }),
        ),
      () =>
        this.dataSource.manager.findOne(OrderEntity, {
          where: { id },
          relations: { lines: true },
          order: { lines: { position: 'ASC' } },
        }),
    );
    return toOrder(order, this.clock.now());
  }

  /** Creates an unpaid order. Its `lines` are in the order of `items`. */
  async insertOrder(
    manager: EntityManager,
    newOrder: NewOrder,
    actor: Actor,
  ): Promise<OrderEntity> {
    const { id, userId, addressId, items, putOutDate, putOutLocation } = newOrder;
    await lockActiveUser(manager, userId);
    const address = await this.addresses.getAddressSnapshot(manager, userId, addressId);
    const { expectedCollectionDate } = await this.putOutDates.getDateForNewOrder(
      manager,
      address,
      putOutDate,
    );

    const priceList = await this.pricing.loadPriceList(manager, address.districtCode, items);
    const lines = items.map((item, index) =>
      createLine(priceItem(priceList, item, index), item.photoIds),
    );
    const totalKrw = calculateOrderTotal(lines);
    assertSurchargesHaveBase(priceList, lines);
    assertExpectedTotal(totalKrw, newOrder.expectedTotalKrw);

    const order: OrderEntity = {
      id,
      userId,
      addressId,
      address,
      districtCode: address.districtCode,
      reservationNo: null,
      lines: toLineEntities(id, lines),
      totalKrw,
      putOutDate,
      expectedCollectionDate,
      putOutLocation,
      status: 'pending_payment',
      paymentId: null,
      overdueReport: null,
      revision: 0,
      createdAt: this.clock.now(),
    };
    await insertRows(manager, OrderEntity, [order]);
    await insertRows(manager, OrderLineEntity, order.lines);
    const photoIds = lines.flatMap((line) => line.photoIds);
    await this.photos.attachPhotos(manager, userId, photoIds, id);
    await this.statusHistory.recordChange(manager, [id], { status: order.status, actor });
    return order;
  }
}
