import { randomUUID } from 'node:crypto';
import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { removeDuplicates } from '@holgabun/contracts/common/fields';
import { addDuration } from '@holgabun/contracts/common/seoul-time';
import type { CreatePlanRequest } from '@holgabun/contracts/disposal-plans/plans';
import {
  MAX_ORDER_LINE_COUNT,
  UNPAID_ORDER_LIFETIME_MS,
} from '@holgabun/contracts/orders/order-rules';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AddressesService } from '../../catalog/addresses/addresses.service.ts';
import { DictionaryCache } from '../../catalog/dictionary/dictionary-cache.service.ts';
import { Clock } from '../../platform/clock.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import { createIdempotentRecord } from '../../platform/http/idempotency.ts';
import { PhotosService } from '../../platform/media/photos.service.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import { OrderCreationService } from '../../services/orders/order-creation.service.ts';
import type { OrderEntity } from '../../services/orders/order.entity.ts';
import { DisposalOptionsService } from '../disposal-options/disposal-options.service.ts';
import { DisposalPlanEntity } from './disposal-plan.entity.ts';
import { PlanDatesService } from './plan-dates.service.ts';
import { getPlanDates, type PlanState } from './plan-state.ts';
import { lockUserPlans, PlanStore } from './plan-store.service.ts';
import { PlanSyncService } from './plan-sync.service.ts';
import {
  assertItemOption,
  listOrderLines,
  type RequestedItem,
  toItemEntities,
} from './requested-items.ts';

interface NewPlan extends CreatePlanRequest {
  id: string;
  userId: string;
  address: AddressSnapshot;
  items: RequestedItem[];
}

@Injectable()
export class PlanCreationService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly addresses: AddressesService,
    private readonly clock: Clock,
    private readonly dictionaryCache: DictionaryCache,
    private readonly disposalOptions: DisposalOptionsService,
    private readonly orderCreation: OrderCreationService,
    private readonly photos: PhotosService,
    private readonly planDates: PlanDatesService,
    private readonly quotas: QuotasService,
    private readonly store: PlanStore,
    private readonly sync: PlanSyncService,
  ) {}

  async createPlan(userId: string, id: string, request: CreatePlanRequest): Promise<void> {
    await createIdempotentRecord<unknown>(
      async () => {
        const newPlan = await this.resolveRequest(userId, id, request);
        await this.dataSource.transaction((manager) => this.insertPlan(manager, newPlan));
      },
      () => this.dataSource.manager.findOneBy(DisposalPlanEntity, { id, userId }),
    );
  }

  /** Creates a plan around the locked, paid `order`. Its first sync adds an item for each line. */
  async insertPlanForOrder(manager: EntityManager, order: OrderEntity): Promise<string> {
    const id = randomUUID();
    const plan: DisposalPlanEntity = {
      id,
      userId: order.userId,
      addressId: order.addressId,
      address: order.address,
      deadlineDate: order.putOutDate,
      status: 'active',
      isFromOrder: true,
      isSharingUnsold: false,
      orderId: order.id,
      carryOutAccess: null,
      carryOutId: null,
      recordError: null,
      nextSyncAt: null,
      createdAt: this.clock.now(),
    };
    await this.store.insertPlan(manager, plan, []);
    return id;
  }

  private async resolveRequest(
    userId: string,
    id: string,
    request: CreatePlanRequest,
  ): Promise<NewPlan> {
    const { manager } = this.dataSource;
    const address = await this.addresses.getAddressSnapshot(manager, userId, request.addressId);
    this.planDates.assertDeadline(request.deadlineDate);
    const entryIds = request.items.map((item) => item.dictionaryEntryId);
    const optionsByEntryId = await this.disposalOptions.listOptionsByEntry(
      userId,
      entryIds,
      address,
    );
    const items = request.items.map((item) => ({
      ...item,
      entry: this.dictionaryCache.getDictionary().getEntry(item.dictionaryEntryId),
      options: optionsByEntryId.get(item.dictionaryEntryId) ?? [],
    }));
    return { ...request, id, userId, address, items };
  }

  private async insertPlan(manager: EntityManager, newPlan: NewPlan): Promise<void> {
    const { id, userId, addressId, address, deadlineDate, isSharingUnsold } = newPlan;
    await lockUserPlans(manager, userId);
    await this.quotas.consumeQuota(manager, userId, 'disposal_plan');
    const order = await this.insertOrder(manager, newPlan);
    const now = this.clock.now();
    const state: PlanState = {
      plan: {
        id,
        userId,
        addressId,
        address,
        deadlineDate,
        status: order ? 'pending_payment' : 'active',
        isFromOrder: false,
        isSharingUnsold,
        orderId: order?.id ?? null,
        carryOutAccess: newPlan.carryOut ?? null,
        carryOutId: null,
        recordError: null,
        nextSyncAt: order ? addDuration(now, UNPAID_ORDER_LIFETIME_MS) : now,
        createdAt: now,
      },
      items: toItemEntities(id, newPlan.items, order?.lines ?? []),
      order,
      recordsById: new Map(),
    };
    newPlan.items.forEach((item, index) => assertItemOption(item, index, getPlanDates(state), now));
    await this.store.insertPlan(manager, state.plan, state.items);
    const photoIds = removeDuplicates(state.items.flatMap((item) => item.photoIds));
    await this.photos.attachPhotos(manager, userId, photoIds, id);

    if (order) {
      await this.assertRecordsAllowed(manager, state);
    } else {
      await this.store.changePlan(manager, state.plan, (storedState) =>
        this.sync.createMissingRecords(manager, storedState),
      );
    }
  }

  private async insertOrder(manager: EntityManager, newPlan: NewPlan): Promise<OrderEntity | null> {
    const { userId, addressId, address, deadlineDate, putOutLocation, expectedTotalKrw } = newPlan;
    const items = newPlan.items.flatMap(listOrderLines);
    if (items.length === 0) {
      return null;
    }
    if (items.length > MAX_ORDER_LINE_COUNT) {
      const message = `items must need at most ${MAX_ORDER_LINE_COUNT} order lines, received ${items.length}`;
      throw new ApiError('PLAN_TOO_MANY_STICKERS', message, {
        params: { limit: MAX_ORDER_LINE_COUNT },
      });
    }
    const putOutDate = await this.planDates.getPutOutDate(manager, address, deadlineDate);
    return this.orderCreation.insertOrder(
      manager,
      { id: randomUUID(), userId, addressId, items, putOutDate, putOutLocation, expectedTotalKrw },
      { type: 'resident', id: userId },
    );
  }

  /** Creates the records and rolls them back, so that each service refuses before the payment. */
  private async assertRecordsAllowed(manager: EntityManager, state: PlanState): Promise<void> {
    await manager.query('SAVEPOINT dry_run');
    await this.sync.createMissingRecords(manager, state);
    await manager.query('ROLLBACK TO SAVEPOINT dry_run');
  }
}
