import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { OrderEntity } from '../orders/order.entity.ts';
import { DiscrepancyEntity } from './discrepancies/discrepancy.entity.ts';
import { VisitEntity } from './stops/visit.entity.ts';

async function listOrderIds(manager: EntityManager, userId: string): Promise<string[]> {
  const orders = await manager.find(OrderEntity, { select: { id: true }, where: { userId } });
  return orders.map((order) => order.id);
}

@Injectable()
export class CollectionsPersonalDataService implements PersonalDataProvider {
  /** A discrepancy stays without its reason, because a district's statement can include its amount. */
  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const orderId = Any(await listOrderIds(manager, userId));
    await manager.delete(VisitEntity, { orderId });
    await manager.update(DiscrepancyEntity, { orderId }, { decisionReason: null });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const orderId = Any(await listOrderIds(manager, userId));
    return { collectionDiscrepancies: await manager.findBy(DiscrepancyEntity, { orderId }) };
  }
}
