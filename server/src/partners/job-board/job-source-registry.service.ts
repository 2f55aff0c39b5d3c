import { PARTNER_KINDS, type PartnerKind } from '@holgabun/contracts/partners/partner-rules';
import { Injectable } from '@nestjs/common';
import { HandlerRegistry } from '../../platform/handler-registry.ts';

/**
 * How one domain's records appear to partners. Each statement may use `:partnerId` and `:now`.
 * The job columns are id, status, summary (the fields of `jobSummarySchema` as jsonb), date,
 * "timeWindow", "isSameDay", address, "photoIds", "amountKrw", "closesAt" and "createdAt".
 */
export interface JobSource {
  kind: PartnerKind;
  /** Every job that is open at `:now`: the job columns, "userId" and "districtCode". */
  openJobsSql: string;
  /** The assignments of `:partnerId`: the job columns and state (`offered`, `active` or `finished`). */
  assignmentsSql: string;
  /**
   * The assignments of `:partnerId` that await a visit on `:date`: id, status, summary,
   * "timeWindow", address, "userId" (the customer) and "threadId".
   */
  stopsSql: string;
  /** True when `stopsSql` also has the column "reservationNos". */
  hasReservationNos?: boolean;
  /**
   * The earnings of `:partnerId`: id, "jobId", summary, date, "amountKrw", "isCarriedForward",
   * "isCompensation" and status.
   */
  earningsSql: string;
}

/** Domains register here in `onModuleInit`, so that this module imports none of them. */
@Injectable()
export class JobSourceRegistry extends HandlerRegistry<PartnerKind, JobSource> {
  constructor() {
    super(PARTNER_KINDS);
  }

  getSources(kinds: readonly PartnerKind[]): JobSource[] {
    return this.listHandlers().filter((source) => kinds.includes(source.kind));
  }
}
