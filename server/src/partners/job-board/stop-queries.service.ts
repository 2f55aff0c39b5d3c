import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import { idSchema } from '@holgabun/contracts/common/fields';
import type { Page, PageQuery } from '@holgabun/contracts/common/pagination';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { PartnerStop } from '@holgabun/contracts/partners/job-board';
import { TIME_WINDOWS } from '@holgabun/contracts/partners/time-windows';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';
import { UsersService } from '../../identity/users/users.service.ts';
import { Clock } from '../../platform/clock.ts';
import { queryMergedRows } from '../../platform/database/merged-rows.ts';
import { decodeCursor, mapPage, toPage } from '../../platform/database/pagination.ts';
import { PartnersService } from '../accounts/partners.service.ts';
import { type JobSource, JobSourceRegistry } from './job-source-registry.service.ts';
import { buildKindColumnsSql } from './job-sources.ts';

interface StopRow extends Omit<PartnerStop, 'customer'> {
  userId: string;
  address: AddressSnapshot;
  /** The 1-based index of `timeWindow` in `WINDOW_ORDER`. */
  windowIndex: number;
}

const WINDOW_ORDER = [...TIME_WINDOWS, null];

const stopCursorSchema = z.tuple([z.int32(), idSchema]);

function buildStopSelectSql({ kind, stopsSql, hasReservationNos }: JobSource): string {
  return `
    SELECT id, ${buildKindColumnsSql(kind)}, status, "timeWindow"::text, address, "userId",
      "threadId"::uuid, "windowIndex",
      ${hasReservationNos ? '"reservationNos"' : 'ARRAY[]::text[]'} AS "reservationNos"
    FROM (${stopsSql}) source,
      array_position(CAST(:windowOrder AS text[]), "timeWindow"::text) "windowIndex"
    WHERE ("windowIndex", id) > (:...cursorValues)`;
}

@Injectable()
export class StopQueriesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly partners: PartnersService,
    private readonly sources: JobSourceRegistry,
    private readonly users: UsersService,
  ) {}

  /** Ordered by time window. Stops without one come last. */
  async listTodayStops(
    partnerUserId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<PartnerStop>> {
    const { manager } = this.dataSource;
    const partner = await this.partners.getApprovedPartner(manager, partnerUserId);
    const now = this.clock.now();
    const rows = await queryMergedRows<StopRow>(this.dataSource, {
      selectSqls: this.sources.getSources(partner.kinds).map(buildStopSelectSql),
      orderSql: '"windowIndex", id',
      limit,
      parameters: {
        partnerId: partner.id,
        now,
        date: getSeoulDate(now),
        windowOrder: WINDOW_ORDER,
        cursorValues: cursor ? decodeCursor(cursor, stopCursorSchema) : [0, NIL_UUID],
      },
    });
    const page = toPage(rows, limit, (row) => [row.windowIndex, row.id]);
    const userIds = page.items.map((row) => row.userId);
    const contacts = await this.users.findContacts(manager, userIds);
    return mapPage(page, ({ userId, address, windowIndex, ...fields }) => ({
      ...fields,
      customer: { displayName: null, phone: null, ...contacts.get(userId), address },
    }));
  }
}
