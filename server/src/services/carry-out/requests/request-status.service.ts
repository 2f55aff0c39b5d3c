import type { CarryOutEvent } from '@holgabun/contracts/carry-out/carry-out-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager, FindOptionsWhere } from 'typeorm';
import { PartnersService } from '../../../partners/accounts/partners.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { NotFoundError } from '../../../platform/http/api-error.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../../platform/status-history/status-history.service.ts';
import { CarryOutRequestEntity } from './carry-out-request.entity.ts';
import { applyDeadline, assertPaidStatus, type PaidRequest } from './request-state.ts';

/** Every write to a request, its quotes, extra charges or claims holds the lock on the request's row. */
@Injectable()
export class RequestStatusService {
  constructor(
    private readonly clock: Clock,
    private readonly partners: PartnersService,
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

  /** Locks the approved partner of `partnerUserId`, and then their assignment. */
  async lockAssignment(
    manager: EntityManager,
    partnerUserId: string,
    id: string,
    expectedStatus: 'booked' | 'done',
  ): Promise<PaidRequest> {
    const partner = await this.partners.lockApprovedPartner(manager, partnerUserId, 'carry_out');
    const request = await this.lockRequest(manager, { id, partnerId: partner.id });
    assertPaidStatus(request, expectedStatus);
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
