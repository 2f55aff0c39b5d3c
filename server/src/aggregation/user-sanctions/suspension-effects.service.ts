import { Injectable } from '@nestjs/common';
import { type EntityManager } from 'typeorm';
import { PartnersService } from '../../partners/accounts/partners.service.ts';
import { SuspensionRegistry } from '../../partners/accounts/suspension-registry.service.ts';
import { SYSTEM_ACTOR } from '../../platform/status-history/status-history.service.ts';
import { CancellationsService } from '../../services/carry-out/bookings/cancellations.service.ts';
import { RequestStatusService } from '../../services/carry-out/requests/request-status.service.ts';
import { ClothesStatusService } from '../../services/clothes/clothes-status.service.ts';
import { SaleStatusService } from '../../services/sales/sale-status.service.ts';
import { ReservationsService } from '../../services/share/reservations.service.ts';

/** Ends what a suspended user offers to other users. Their orders, bookings and payouts remain. */
@Injectable()
export class SuspensionEffectsService {
  constructor(
    private readonly cancellations: CancellationsService,
    private readonly clothesStatus: ClothesStatusService,
    private readonly partners: PartnersService,
    private readonly requestStatus: RequestStatusService,
    private readonly reservations: ReservationsService,
    private readonly saleStatus: SaleStatusService,
    private readonly suspensions: SuspensionRegistry,
  ) {}

  /** The caller holds `lockAccountChanges` and the user's lock. */
  async withdrawOffers(manager: EntityManager, userId: string): Promise<void> {
    await this.releasePartnerWork(manager, userId);
    await this.cancelUnbookedCarryOuts(manager, userId);
    await this.saleStatus.cancelUnsoldListings(manager, userId);
    await this.clothesStatus.cancelUnclaimedPickups(manager, userId);
    await this.reservations.endUserRequests(manager, userId);
  }

  /** The partner's status does not change, so the user's reinstatement also restores the partner. */
  private async releasePartnerWork(manager: EntityManager, userId: string): Promise<void> {
    const partner = await this.partners.findPartner(manager, userId);
    if (!partner) {
      return;
    }
    for (const releaseAssignments of this.suspensions.listHandlers()) {
      await releaseAssignments(manager, partner.id);
    }
  }

  private async cancelUnbookedCarryOuts(manager: EntityManager, userId: string): Promise<void> {
    for (const request of await this.requestStatus.lockRequests(manager, { userId })) {
      if (request.status === 'open' || request.status === 'quoted') {
        await this.cancellations.cancelRequest(manager, request, SYSTEM_ACTOR);
      }
    }
  }
}
