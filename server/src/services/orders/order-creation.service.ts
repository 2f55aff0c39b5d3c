import { calculateOrderTotal } from '@holgabun/contracts/orders/order-rules';
import type {
  CreateOrderRequest,
  Order,
  OrderLine,
  OrderLineRequest,
} from '@holgabun/contracts/orders/orders';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { lockActiveUser } from '../../identity/users/active-user-lock.ts';
import { Clock } from '../../platform/clock.ts';
import { buildColumnsSql, prepareStatement, queryRow } from '../../platform/database/sql.ts';
import type { FeeMatcher } from '../../catalog/dictionary/fee-matching/fee-matcher.ts';
import { FeesService } from '../../catalog/fees/fees.service.ts';
import { ApiError, FieldRuleError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { OrderEntity } from './order.entity.ts';
import { toOrder } from './order-responses.ts';
import { assertPutOutDate } from './put-out-date.ts';

@Injectable()
export class OrderCreationService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly addresses: AddressesService,
    private readonly fees: FeesService,
    private readonly photos: PhotosService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  async createOrder(userId: string, id: string, request: CreateOrderRequest): Promise<Order> {
    const feeMatcher = await this.fees.getFeeMatcher();
    const order = await createIdempotentRecord(
      () =>
        this.dataSource.transaction((manager) =>
          this.insertOrder(manager, userId, id, request, feeMatcher),
        ),
      () => this.dataSource.manager.findOneBy(OrderEntity, { id }),
    );
    return toOrder(order, this.clock.now());
  }

  private async insertOrder(
    manager: EntityManager,
    userId: string,
    id: string,
    request: CreateOrderRequest,
    feeMatcher: FeeMatcher,
  ): Promise<OrderEntity> {
    const { addressId, putOutDate, putOutLocation, expectedTotalKrw } = request;
    const now = this.clock.now();
    assertPutOutDate(putOutDate, now);
    await lockActiveUser(manager, userId);
    const address = await this.addresses.getAddressSnapshot(manager, userId, addressId);
    const items = await this.priceLines(manager, address.districtCode, request.items, feeMatcher);
    const totalKrw = calculateOrderTotal(items);
    if (expectedTotalKrw !== undefined && expectedTotalKrw !== totalKrw) {
      const message = `expectedTotalKrw is ${expectedTotalKrw}, but the current fees total ${totalKrw}`;
      throw new ApiError('ORDER_TOTAL_CHANGED', message, { params: { totalKrw } });
    }
    await this.photos.attachPhotos(
      manager,
      userId,
      items.flatMap((line) => line.photoIds),
    );

    const order = await queryRow<OrderEntity>(
      manager,
      prepareStatement(`INSERT INTO orders (id, "userId", "addressId", address, "districtCode", items, "totalKrw",
         "putOutDate", "putOutLocation", status, "createdAt")
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, 'pending_payment', $10)
       RETURNING ${buildColumnsSql(manager, OrderEntity)}`),
      [
        id,
        userId,
        addressId,
        address,
        address.districtCode,
        JSON.stringify(items),
        totalKrw,
        putOutDate,
        putOutLocation,
        now,
      ],
    );
    await this.statusHistory.recordChange(manager, [id], {
      status: order.status,
      actor: { type: 'resident', id: userId },
    });
    return order;
  }

  private async priceLines(
    manager: EntityManager,
    districtCode: string,
    lines: OrderLineRequest[],
    feeMatcher: FeeMatcher,
  ): Promise<OrderLine[]> {
    const feeItemsById = await this.fees.findItemsById(
      manager,
      districtCode,
      lines.map((line) => line.feeItemId),
    );
    return lines.map(({ feeItemId, qty, photoIds }, index) => {
      const feeItem = feeItemsById.get(feeItemId);
      if (!feeItem) {
        const message = `feeItemId ${feeItemId} is not in the fee table of district ${districtCode}`;
        throw new FieldRuleError(`items.${index}.feeItemId`, 'FEE_ITEM_UNAVAILABLE', message);
      }
      const { category, itemName, sizeLabel, feeKrw } = feeItem;
      const { englishName } = feeMatcher.describeRow(feeItem);
      return { feeItemId, category, itemName, englishName, sizeLabel, feeKrw, qty, photoIds };
    });
  }
}
