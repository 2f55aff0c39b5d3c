import type {
  BookingParty,
  DateProposal,
  VisitTime,
} from '@holgabun/contracts/carry-out/booking-changes';
import { getLatestCarryOutDate } from '@holgabun/contracts/carry-out/carry-out-rules';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { NotificationType } from '@holgabun/contracts/messaging/notifications';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { assertTimeWindowOpen } from '../../../partners/accounts/time-window-checks.ts';
import { Clock } from '../../../platform/clock.ts';
import { FieldRuleError, InvalidStatusError } from '../../../platform/http/api-error.ts';
import { CarryOutNotifier } from '../carry-out-notifier.service.ts';
import { CarryOutRequestEntity } from '../requests/carry-out-request.entity.ts';
import {
  assertPaidStatus,
  findOpenDateProposal,
  type PaidRequest,
} from '../requests/request-state.ts';
import { RequestStatusService } from '../requests/request-status.service.ts';

interface PartyActor {
  type: BookingParty;
  /** The id of the user. */
  id: string;
}

function assertProposedTime(
  request: PaidRequest,
  { date, timeWindow }: VisitTime,
  now: Date,
): void {
  const today = getSeoulDate(now);
  const latestDate = getLatestCarryOutDate(now);
  if (date < today || date > latestDate) {
    const code = date < today ? 'CARRY_OUT_DATE_PASSED' : 'CARRY_OUT_DATE_TOO_LATE';
    throw new FieldRuleError('date', code, `date must be between ${today} and ${latestDate}`);
  }
  assertTimeWindowOpen('timeWindow', date, timeWindow, now);
  if (date === request.date && timeWindow === request.timeWindow) {
    throw new FieldRuleError(
      'timeWindow',
      'DATE_PROPOSAL_UNCHANGED',
      'date or timeWindow must differ from the booking',
    );
  }
}

/** Either party proposes a new date and window for a booking, and the other accepts or declines. */
@Injectable()
export class DateProposalsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly notifier: CarryOutNotifier,
    private readonly requestStatus: RequestStatusService,
  ) {}

  /** Replaces an open proposal of either party. */
  proposeDate(actor: PartyActor, id: string, visitTime: VisitTime): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.lockBooking(manager, actor, id);
      if (request.startedAt) {
        throw new InvalidStatusError(`assignment ${id} has started and cannot be moved`);
      }
      assertProposedTime(request, visitTime, this.clock.now());
      await manager.update(CarryOutRequestEntity, id, {
        dateProposal: { ...visitTime, proposedBy: actor.type },
      });
      await this.notifyOtherParty(
        manager,
        request,
        actor,
        'carry_out_date_proposed',
        visitTime.date,
      );
    });
  }

  /** `visitTime` is what the caller read, so that a replaced proposal is not accepted unseen. */
  acceptProposal(actor: PartyActor, id: string, visitTime: VisitTime): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.lockBooking(manager, actor, id);
      const { date, timeWindow, proposedBy } = this.getOpenProposal(request);
      if (
        proposedBy === actor.type ||
        date !== visitTime.date ||
        timeWindow !== visitTime.timeWindow
      ) {
        throw new InvalidStatusError(
          'date and timeWindow must equal the open proposal of the other party',
        );
      }
      const values = {
        date,
        timeWindow,
        sameDay: request.sameDay && date === request.date,
        dateProposal: null,
      };
      await manager.update(CarryOutRequestEntity, id, values);
      await this.requestStatus.recordEvent(manager, id, 'rescheduled', actor);
      await this.notifyOtherParty(
        manager,
        { ...request, ...values },
        actor,
        'carry_out_date_accepted',
        date,
      );
    });
  }

  /** Declines the other party's proposal, or withdraws the caller's own. */
  removeProposal(actor: PartyActor, id: string): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      const request = await this.lockBooking(manager, actor, id);
      const { date, proposedBy } = this.getOpenProposal(request);
      await manager.update(CarryOutRequestEntity, id, { dateProposal: null });
      const type =
        proposedBy === actor.type ? 'carry_out_date_withdrawn' : 'carry_out_date_declined';
      await this.notifyOtherParty(manager, request, actor, type, date);
    });
  }

  private getOpenProposal(request: PaidRequest): DateProposal {
    const proposal = findOpenDateProposal(request, this.clock.now());
    if (!proposal) {
      throw new InvalidStatusError(`request ${request.id} has no open date proposal`);
    }
    return proposal;
  }

  private async lockBooking(
    manager: EntityManager,
    actor: PartyActor,
    id: string,
  ): Promise<PaidRequest> {
    if (actor.type === 'partner') {
      return this.requestStatus.lockAssignment(manager, actor.id, id, 'booked');
    }
    const request = await this.requestStatus.lockRequest(manager, { id, userId: actor.id });
    assertPaidStatus(request, 'booked');
    return request;
  }

  private notifyOtherParty(
    manager: EntityManager,
    request: PaidRequest,
    actor: PartyActor,
    type: NotificationType,
    proposedDate: string,
  ): Promise<void> {
    const params = { proposedDate };
    return actor.type === 'partner'
      ? this.notifier.notifyResident(manager, request, type, params)
      : this.notifier.notifyPartners(manager, request, {
          partnerIds: [request.partnerId],
          type,
          params,
        });
  }
}
