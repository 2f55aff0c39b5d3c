import { randomUUID } from 'node:crypto';
import { removeDuplicates } from '@holgabun/contracts/common/fields';
import type {
  CollectionFailure,
  Order,
  OrderLine,
  PricedItem,
} from '@holgabun/contracts/orders/orders';
import { Any, type EntityManager } from 'typeorm';
import { OrderEntity, OrderLineEntity } from './order.entity.ts';

export type CollectionState = Pick<
  OrderLineEntity,
  'collectedAt' | 'collectionFailure' | 'sizeCorrection'
>;

export const NO_COLLECTION_RESULT = {
  collectedAt: null,
  collectionFailure: null,
  sizeCorrection: null,
};

export function createLine(item: PricedItem, photoIds: string[]): OrderLine {
  return { ...item, ...NO_COLLECTION_RESULT, id: randomUUID(), photoIds };
}

export function toLineEntities(orderId: string, lines: OrderLine[]): OrderLineEntity[] {
  return lines.map((line, position) => ({
    ...line,
    orderId,
    position,
    collectedAt: line.collectedAt ? new Date(line.collectedAt) : null,
  }));
}

export function findCollectionFailure({ lines }: OrderEntity): CollectionFailure | null {
  return lines.find((line) => line.collectionFailure)?.collectionFailure ?? null;
}

export function listUncollectedLines({ lines }: OrderEntity): OrderLineEntity[] {
  return lines.filter((line) => !line.collectedAt);
}

/** The resident's photos of the items and of a missed collection, and the crew's of a failure. */
export function listOrderPhotoIds({
  lines,
  overdueReport,
}: Pick<Order, 'overdueReport'> & {
  lines: Pick<OrderLine, 'photoIds' | 'collectionFailure'>[];
}): string[] {
  return removeDuplicates([
    ...lines.flatMap((line) => [...line.photoIds, ...(line.collectionFailure?.photoIds ?? [])]),
    ...(overdueReport?.photoIds ?? []),
  ]);
}

/**
 * Sets `lines` on each of `orders`. It is a separate statement, because a join in the statement
 * that waits for an order's lock would return the lines from before the wait.
 */
export async function loadLines(manager: EntityManager, orders: OrderEntity[]): Promise<void> {
  if (orders.length === 0) {
    return;
  }
  const ordersById = new Map(orders.map((order) => [order.id, order]));
  const lines = await manager.find(OrderLineEntity, {
    where: { orderId: Any([...ordersById.keys()]) },
    order: { position: 'ASC' },
  });
  for (const order of orders) {
    order.lines = [];
  }
  for (const line of lines) {
    ordersById.get(line.orderId)?.lines.push(line);
  }
}

/** Makes a pending amendment of each of the locked `orders` lapse. */
export async function incrementRevision(
  manager: EntityManager,
  orders: OrderEntity[],
): Promise<void> {
  await manager.increment(OrderEntity, { id: Any(orders.map((order) => order.id)) }, 'revision', 1);
  for (const order of orders) {
    order.revision += 1;
  }
}

/** Replaces the collection state of `lines`, in the database and in the given entities. */
export async function setCollectionState(
  manager: EntityManager,
  lines: OrderLineEntity[],
  state: Partial<CollectionState>,
): Promise<void> {
  const fields = { ...NO_COLLECTION_RESULT, ...state };
  await manager.update(OrderLineEntity, { id: Any(lines.map((line) => line.id)) }, fields);
  for (const line of lines) {
    Object.assign(line, fields);
  }
}
