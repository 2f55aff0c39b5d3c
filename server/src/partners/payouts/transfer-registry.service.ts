import { PAYOUT_RECORD_TYPES, type PayoutRecordType } from '@holgabun/contracts/billing/payouts';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { HandlerRegistry } from '../../platform/handler-registry.ts';
import type { Actor } from '../../platform/status-history/status-history.service.ts';

/** Marks the listing or the pickup as paid. It runs once for a payout. */
type TransferHandler = (manager: EntityManager, recordId: string, actor: Actor) => Promise<void>;

@Injectable()
export class TransferRegistry extends HandlerRegistry<PayoutRecordType, TransferHandler> {
  constructor() {
    super(PAYOUT_RECORD_TYPES);
  }
}
