import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { getPickupDateRange } from '@holgabun/contracts/common/pickup-dates';
import type { PlanProposal } from '@holgabun/contracts/disposal-plans/proposals';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { PutOutDatesService } from '../../catalog/districts/put-out-dates.service.ts';
import { Clock } from '../../platform/clock.ts';
import { FieldRuleError } from '../../platform/http/api-error.ts';

@Injectable()
export class PlanDatesService {
  constructor(
    private readonly clock: Clock,
    private readonly putOutDates: PutOutDatesService,
  ) {}

  assertDeadline(deadlineDate: string): void {
    const { minDate, maxDate } = getPickupDateRange(this.clock.now());
    if (deadlineDate < minDate || deadlineDate > maxDate) {
      const message = `deadlineDate must be between ${minDate} and ${maxDate}, received ${deadlineDate}`;
      throw new FieldRuleError('deadlineDate', 'PLAN_DEADLINE_OUT_OF_RANGE', message);
    }
  }

  /** `putOutDate` is the last date on offer before the deadline, or else the deadline itself. */
  async findPutOutDates(
    manager: EntityManager,
    address: AddressSnapshot,
    deadlineDate: string,
  ): Promise<Pick<PlanProposal, 'putOutDate' | 'nextPutOutDate'>> {
    const { items } = await this.putOutDates.listPutOutDates(manager, address);
    const dates = items.map(({ date }) => date);
    const putOutDate =
      dates.findLast((date) => date < deadlineDate) ?? dates.find((date) => date === deadlineDate);
    return { putOutDate: putOutDate ?? null, nextPutOutDate: dates[0] ?? null };
  }

  async getPutOutDate(
    manager: EntityManager,
    address: AddressSnapshot,
    deadlineDate: string,
  ): Promise<string> {
    const dates = await this.findPutOutDates(manager, address, deadlineDate);
    if (!dates.putOutDate) {
      const message = `deadlineDate ${deadlineDate} is before the district's next put-out date, ${dates.nextPutOutDate}`;
      throw new FieldRuleError('deadlineDate', 'PLAN_DEADLINE_BEFORE_PUT_OUT', message);
    }
    return dates.putOutDate;
  }
}
