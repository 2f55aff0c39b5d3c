import { randomUUID } from 'node:crypto';
import { createCarryOutRequestSchema } from '@holgabun/contracts/carry-out/carry-out';
import {
  canResidentCancel,
  isAcceptingQuotes,
  MAX_ITEMS_LENGTH,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { formatListedItem } from '@holgabun/contracts/disposal-plans/item-list';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import type { Actor } from '../../platform/status-history/status-history.service.ts';
import { CancellationsService } from '../../services/carry-out/bookings/cancellations.service.ts';
import { RequestEditsService } from '../../services/carry-out/requests/request-edits.service.ts';
import { RequestStatusService } from '../../services/carry-out/requests/request-status.service.ts';
import { RequestsService } from '../../services/carry-out/requests/requests.service.ts';
import type { PlanItemEntity } from './disposal-plan.entity.ts';
import { describeItem, getRecordOwner } from './offer-creation.service.ts';
import {
  getItemStatus,
  getPlanDates,
  isItemGone,
  listItemLines,
  type PlanState,
} from './plan-state.ts';
import { linkRecords, PlanStore } from './plan-store.service.ts';

function getCarryOutDate(state: PlanState): string {
  return getPlanDates(state).putOutDate ?? state.plan.deadlineDate;
}

/** Leaves out what a pickup or the e-waste service fetches from the door. */
function listCarriedItems(state: PlanState): PlanItemEntity[] {
  return state.items.filter((item) => {
    const isFetched = item.hasFreePickup || ['clothes_sale', 'donation'].includes(item.optionType);
    return !isItemGone(state, item) && (!isFetched || listItemLines(state, item).length > 0);
  });
}

/** Returns one text line for each item, with its size if the request has room for that. */
function formatLines(items: PlanItemEntity[]): string[] {
  const lines = [items.map(describeItem), items.map(formatListedItem)].find(
    (candidate) => candidate.join('\n').length <= MAX_ITEMS_LENGTH,
  );
  if (!lines) {
    const message = `the item names of a carry-out request must total at most ${MAX_ITEMS_LENGTH} characters`;
    throw new ApiError('PLAN_CARRY_OUT_TOO_LARGE', message);
  }
  return lines;
}

export function isCarryOutMissing(state: PlanState, now: Date): boolean {
  const { carryOutAccess, carryOutId } = state.plan;
  return (
    carryOutAccess !== null &&
    carryOutId === null &&
    getCarryOutDate(state) >= getSeoulDate(now) &&
    listCarriedItems(state).length > 0
  );
}

@Injectable()
export class PlanCarryOutService {
  constructor(
    private readonly cancellations: CancellationsService,
    private readonly clock: Clock,
    private readonly requestEdits: RequestEditsService,
    private readonly requests: RequestsService,
    private readonly requestStatus: RequestStatusService,
    private readonly store: PlanStore,
  ) {}

  async createRequest(manager: EntityManager, state: PlanState): Promise<void> {
    const { plan } = state;
    const items = listCarriedItems(state);
    const lines = formatLines(items);
    const date = getCarryOutDate(state);
    const request = createCarryOutRequestSchema.parse({
      ...plan.carryOutAccess,
      addressId: plan.addressId,
      items: lines.join('\n'),
      date,
      sameDay: date === getSeoulDate(this.clock.now()),
    });
    const id = randomUUID();
    await this.requests.insertRequest(manager, { ...request, ...getRecordOwner(plan), id });
    await linkRecords(manager, plan.id, 'carry_out', [id]);
    plan.carryOutId = id;
    for (const item of state.items) {
      item.carryOutLine = lines[items.indexOf(item)] ?? null;
    }
  }

  /** Removes single text lines, so that the resident's own edits of the list stay. */
  async removeGoneItems(manager: EntityManager, state: PlanState): Promise<void> {
    const { carryOutId, userId } = state.plan;
    // The partner may have carried out a collected item, and not have reported it yet.
    const goneItems = state.items
      .filter((item) => item.carryOutLine && isItemGone(state, item))
      .filter((item) => getItemStatus(state, item) !== 'collected');
    if (!carryOutId || goneItems.length === 0) {
      return;
    }
    const request = await this.requestStatus.lockRequest(manager, { id: carryOutId });
    let lines = request.items.split('\n');
    for (const item of goneItems) {
      const goneIndex = lines.findIndex((line) => line.trim() === item.carryOutLine);
      lines = lines.filter((_line, index) => index !== goneIndex);
      item.carryOutLine = null;
    }
    const remainingItems = lines.join('\n').trim();
    if (remainingItems === '') {
      await this.cancelRequest(manager, state, { type: 'resident', id: userId });
    } else {
      await this.requestEdits.reduceItems(manager, request, remainingItems);
    }
    await this.store.reloadRecords(manager, state);
  }

  /** A booking keeps its date, which only both parties can change. */
  async moveRequest(manager: EntityManager, state: PlanState): Promise<void> {
    if (state.plan.carryOutId) {
      const request = await this.requestStatus.lockRequest(manager, { id: state.plan.carryOutId });
      if (isAcceptingQuotes(request.status)) {
        await this.requestEdits.editRequest(manager, request, { date: getCarryOutDate(state) });
      }
    }
  }

  /** Refunds a booking. Work that has started goes on. */
  async cancelRequest(manager: EntityManager, { plan }: PlanState, actor: Actor): Promise<void> {
    if (plan.carryOutId) {
      const request = await this.requestStatus.lockRequest(manager, { id: plan.carryOutId });
      if (canResidentCancel(request)) {
        await this.cancellations.cancelRequest(manager, request, actor);
      }
    }
  }
}
