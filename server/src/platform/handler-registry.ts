import type { OnApplicationBootstrap } from '@nestjs/common';

/**
 * Holds one handler for each key, so that a module can call the groups above it without importing
 * them. Handlers register in `onModuleInit`. A missing or duplicate handler fails the startup.
 */
export class HandlerRegistry<Key extends string, Handler> implements OnApplicationBootstrap {
  private readonly handlers = new Map<Key, Handler>();

  constructor(private readonly keys: readonly Key[]) {}

  registerHandler(key: Key, handler: Handler): void {
    if (this.handlers.has(key)) {
      throw new Error(`${this.constructor.name} already has a handler for key ${key}`);
    }
    this.handlers.set(key, handler);
  }

  getHandler(key: Key): Handler {
    const handler = this.handlers.get(key);
    if (!handler) {
      throw new Error(`${this.constructor.name} has no handler for key ${key}`);
    }
    return handler;
  }

  /** Returns every handler, in the order of the keys. */
  listHandlers(): Handler[] {
    return this.keys.map((key) => this.getHandler(key));
  }

  onApplicationBootstrap(): void {
    this.listHandlers();
  }
}
