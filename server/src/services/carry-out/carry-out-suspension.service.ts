import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { SuspensionRegistry } from '../../partners/accounts/suspension-registry.service.ts';
import { SYSTEM_ACTOR } from '../../platform/status-history/status-history.service.ts';
import { CancellationsService } from './bookings/cancellations.service.ts';
import { QuoteEntity } from './quotes/quote.entity.ts';
import { QuotesService } from './quotes/quotes.service.ts';
import { CarryOutRequestEntity } from './requests/carry-out-request.entity.ts';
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
    const quotes = await manager
      .createQueryBuilder(QuoteEntity, 'quote')
      .innerJoin(CarryOutRequestEntity, 'request', 'request.id = quote.requestId')
      .where({ partnerId })
      .andWhere('request.status IN (:...statuses)', { statuses: ['quoted', 'booked'] })
      .orderBy('quote.requestId')
      .getMany();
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
