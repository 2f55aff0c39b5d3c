import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';

/** Withdraws a partner's open offers and releases their jobs. The partner's row is locked. */
export type SuspensionHandler = (manager: EntityManager, partnerId: string) => Promise<void>;

/** Domains register here in `onModuleInit`, so that this module imports none of them. */
@Injectable()
export class SuspensionRegistry {
  private readonly handlers: SuspensionHandler[] = [];

  registerHandler(handler: SuspensionHandler): void {
    this.handlers.push(handler);
  }

  async runHandlers(manager: EntityManager, partnerId: string): Promise<void> {
    for (const handler of this.handlers) {
      await handler(manager, partnerId);
    }
  }
}
