import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { OrdersService } from '../orders/orders.service.ts';
import { DiscrepancyEntity } from './discrepancies/discrepancy.entity.ts';
import { VisitEntity } from './stops/visit.entity.ts';

@Injectable()
export class CollectionsPersonalDataService implements PersonalDataProvider {
  constructor(private readonly orders: OrdersService) {}

  /** A discrepancy stays without its reason, because a district's statement can include its amount. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const orderId = Any(await this.orders.listOrderIds(manager, userId));
    await manager.delete(VisitEntity, { orderId });
    await manager.update(DiscrepancyEntity, { orderId }, { decisionReason: null });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const orderId = Any(await this.orders.listOrderIds(manager, userId));
    return { collectionDiscrepancies: await manager.findBy(DiscrepancyEntity, { orderId }) };
  }
}
