import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { queryRows } from '../../platform/database/sql.ts';
import { SuspensionRegistry } from '../../partners/accounts/suspension-registry.service.ts';
import { SYSTEM_ACTOR } from '../../platform/status-history/status-history.service.ts';
import { CancellationsService } from './bookings/cancellations.service.ts';
import { QuotesService } from './quotes/quotes.service.ts';
import { RequestStatusService } from './requests/request-status.service.ts';

/** A suspended partner must not visit a home, so their bookings are refunded and their quotes withdrawn. */
@Injectable()
export class CarryOutSuspensionService implements OnModuleInit {
  constructor(
    private readonly cancellations: CancellationsService,
    private readonly quotes: QuotesService,
    private readonly requestStatus: RequestStatusService,
    private readonly suspensions: SuspensionRegistry,
  ) {}

  onModuleInit(): void {
    this.suspensions.registerHandler('carry_out', (manager, partnerId) =>
      this.releaseRequests(manager, partnerId),
    );
  }

  private async releaseRequests(manager: EntityManager, partnerId: string): Promise<void> {
    const quotes = await queryRows<{ id: string; requestId: string }>(
      manager,
      `SELECT quotes.id, "requestId"
       FROM quotes JOIN carry_out_requests request ON request.id = "requestId"
       WHERE quotes."partnerId" = $1 AND status IN ('quoted', 'booked') ORDER BY "requestId"`,
      [partnerId],
    );
    for (const quote of quotes) {
      // A payment can book the request until it is locked, so the status is read after that.
      const request = await this.requestStatus.lockRequest(manager, { id: quote.requestId });
      if (request.status === 'quoted') {
        await this.quotes.removeQuote(manager, request, quote.id);
      } else if (request.status === 'booked' && request.partnerId === partnerId) {
        await this.cancellations.cancelRequest(manager, request, SYSTEM_ACTOR);
      }
    }
  }
}
