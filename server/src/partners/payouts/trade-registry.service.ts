import { PAYOUT_RECORD_TYPES, type PayoutRecordType } from '@holgabun/contracts/billing/payouts';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { HandlerRegistry } from '../../platform/handler-registry.ts';
import type { Actor } from '../../platform/status-history/status-history.service.ts';
import type { PayoutEntity } from './payout.entity.ts';
import type { Trade } from './trade.ts';

interface TradeHandler {
  entity: new () => Trade;
  /** Runs when the payout of `id` gets or loses its `transferredAt`. */
  setPaid?(manager: EntityManager, id: string, isPaid: boolean, actor: Actor): Promise<void>;
}

@Injectable()
export class TradeRegistry extends HandlerRegistry<PayoutRecordType, TradeHandler> {
  constructor() {
    super(PAYOUT_RECORD_TYPES);
  }

  getTrade(manager: EntityManager, { id, recordType }: PayoutEntity): Promise<Trade> {
    return manager.findOneByOrFail(this.getHandler(recordType).entity, { id });
  }
}
