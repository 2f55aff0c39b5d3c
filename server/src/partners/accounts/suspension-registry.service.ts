import { PARTNER_KINDS, type PartnerKind } from '@holgabun/contracts/partners/partner-rules';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { HandlerRegistry } from '../../platform/handler-registry.ts';

/** Withdraws a partner's open offers and releases their assignments. The partner's row is locked. */
export type SuspensionHandler = (manager: EntityManager, partnerId: string) => Promise<void>;

/** Domains register here in `onModuleInit`, so that this module imports none of them. */
@Injectable()
export class SuspensionRegistry extends HandlerRegistry<PartnerKind, SuspensionHandler> {
  constructor() {
    super(PARTNER_KINDS);
  }
}
