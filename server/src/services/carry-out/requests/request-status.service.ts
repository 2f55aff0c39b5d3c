import {
  type CarryOutEvent,
  type CarryOutStatus,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager, FindOptionsWhere } from 'typeorm';
import { Clock } from '../../../platform/clock.ts';
import { NotFoundError } from '../../../platform/http/api-error.ts';
import {
  type Actor,
  type NewStatusChange,
  StatusHistoryService,
} from '../../../platform/status-history/status-history.service.ts';
import { CarryOutRequestEntity } from './carry-out-request.entity.ts';
import { applyDeadline } from './request-state.ts';

interface RequestStatusChange extends NewStatusChange<CarryOutStatus> {
  /** Other columns that change with the status. */
  values?: Partial<CarryOutRequestEntity>;
}

/** Every write to a request, its quotes or its claims holds the lock on the request's row. */
@Injectable()
export class RequestStatusService {
  constructor(
    private readonly clock: Clock,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  /** Locks in the order of ids, so that two transactions that lock several rows do not deadlock. */
  async lockRequests(
    manager: EntityManager,
    where: FindOptionsWhere<CarryOutRequestEntity>,
  ): Promise<CarryOutRequestEntity[]> {
    const requests = await manager.find(CarryOutRequestEntity, {
      where,
      order: { id: 'ASC' },
      lock: { mode: 'for_no_key_update' },
    });
    return requests.map((request) => applyDeadline(request, this.clock.now()));
  }

  async lockRequest(
    manager: EntityManager,
    where: { id: string; userId?: string; partnerId?: string },
  ): Promise<CarryOutRequestEntity> {
    const [request] = await this.lockRequests(manager, where);
    if (!request) {
      throw new NotFoundError('carry-out request', where.id);
    }
    return request;
  }

  recordEvent(
    manager: EntityManager,
    requestId: string,
    event: CarryOutEvent,
    actor: Actor,
  ): Promise<void> {
    return this.statusHistory.recordChange(manager, [requestId], { status: event, actor });
  }
}
