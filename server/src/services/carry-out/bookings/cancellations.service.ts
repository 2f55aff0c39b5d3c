import type { CarryOut } from '@holgabun/contracts/carry-out/carry-out';
import {
  calculatePaidTotal,
  canReportNoShow,
  canResidentCancel,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { AuditLogService } from '../../../identity/audit-log/audit-log.service.ts';
import { Clock } from '../../../platform/clock.ts';
import { InvalidStatusError } from '../../../platform/http/api-error.ts';
import { PartnersService } from '../../../partners/accounts/partners.service.ts';
import {
  type Actor,
  StatusHistoryService,
} from '../../../platform/status-history/status-history.service.ts';
import { CarryOutNotifier } from '../carry-out-notifier.service.ts';
import { toCarryOut } from '../carry-out-responses.ts';
import { ExtraChargesService } from '../changes/extra-charges.service.ts';
import {
  CARRY_OUT_LIFECYCLE,
  CarryOutRequestEntity,
} from '../requests/carry-out-request.entity.ts';
import { isPaid } from '../requests/request-state.ts';
import { RequestStatusService } from '../requests/request-status.service.ts';
import { BookingPaymentsService } from './booking-payments.service.ts';

@Injectable()
export class CancellationsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly auditLog: AuditLogService,
    private readonly bookingPayments: BookingPaymentsService,
    private readonly extraCharges: ExtraChargesService,
    private readonly notifier: CarryOutNotifier,
    private readonly partners: PartnersService,
    private readonly requestStatus: RequestStatusService,
    private readonly statusHistory: StatusHistoryService,
  ) {}

  cancelAsResident(userId: string, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.requestStatus.lockRequest(manager, { id, userId });
      if (!canResidentCancel(request)) {
        throw new InvalidStatusError(
          `request ${id} has started or ended; its status is ${request.status}`,
        );
      }
      await this.cancelRequest(manager, request, { type: 'resident', id: userId });
    });
  }

  reportNoShow(userId: string, id: string): Promise<void> {
    const actor: Actor = { type: 'resident', id: userId };
    return this.dataSource.transaction(async (manager) => {
      const request = await this.requestStatus.lockRequest(manager, { id, userId });
      if (!canReportNoShow(request, this.clock.now())) {
        throw new InvalidStatusError(
          `request ${id} must be booked, past its arrival window, and not in progress`,
        );
      }
      await this.requestStatus.recordEvent(manager, id, 'no_show', actor);
      await this.cancelRequest(manager, request, actor);
    });
  }

  cancelAsPartner(userId: string, id: string, reason: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const partner = await this.partners.lockApprovedPartner(manager, userId, 'carry_out');
      const request = await this.requestStatus.lockRequest(manager, { id, partnerId: partner.id });
      await this.cancelRequest(manager, request, { type: 'partner', id: userId }, reason);
    });
  }

  cancelAsOperator(operatorId: string, id: string, reason: string): Promise<CarryOut> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.requestStatus.lockRequest(manager, { id });
      await this.cancelRequest(manager, request, { type: 'operator', id: operatorId }, reason);
      await this.auditLog.recordAction(manager, {
        operatorId,
        action: 'cancel',
        targetType: 'carry_out',
        targetId: id,
      });
      return toCarryOut(await manager.findOneByOrFail(CarryOutRequestEntity, { id }));
    });
  }

  /** `request` is locked. Refunds every payment, and notifies each party except `actor`. */
  async cancelRequest(
    manager: EntityManager,
    request: CarryOutRequestEntity,
    actor: Actor,
    reason?: string,
  ): Promise<void> {
    await this.statusHistory.changeStatus(manager, CARRY_OUT_LIFECYCLE, [request], {
      status: 'cancelled',
      actor,
      reason,
    });
    if (isPaid(request)) {
      await this.extraCharges.withdrawPendingCharge(manager, request.id);
      await this.bookingPayments.requestRefund(
        manager,
        request,
        'cancellation',
        calculatePaidTotal(request),
      );
    }
    if (actor.type !== 'resident') {
      await this.notifier.notifyResident(manager, request, 'carry_out_cancelled');
    }
    if (actor.type !== 'partner') {
      await this.notifier.notifyInvolvedPartners(manager, request, 'carry_out_job_cancelled');
    }
  }
}
