import type { RecordChange, ServerEvents } from '@holgabun/contracts/common/records';
import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server, type Socket } from 'socket.io';
import type { EntityManager } from 'typeorm';
import { Config } from '../../platform/config/config.ts';
import { hashToken } from '../../platform/crypto/tokens.ts';
import { runAfterCommit } from '../../platform/database/after-commit.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { AdapterPool } from './adapter-pool.ts';

// A client sends only its handshake.
const MAX_CLIENT_MESSAGE_BYTES = 1024;

type ClientEvents = Record<string, never>;

function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

function getSessionRoom(token: string): string {
  return `session:${hashToken(token)}`;
}

/** The server chooses each socket's rooms from its token. A client cannot subscribe to anything. */
@Injectable()
export class RealtimeService
  implements OnModuleInit, BeforeApplicationShutdown, OnApplicationShutdown
{
  private readonly logger = new Logger(RealtimeService.name);
  private readonly pool: AdapterPool;
  private readonly server = new Server<ClientEvents, ServerEvents>({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });

  constructor(
    config: Config,
    private readonly httpAdapterHost: HttpAdapterHost,
    private readonly sessions: SessionsService,
  ) {
    this.pool = new AdapterPool(config.databaseUrl);
  }

  onModuleInit(): void {
    this.server.adapter(
      createAdapter(this.pool, { errorHandler: (error) => this.logger.warn(error.message) }),
    );
    this.server.use((socket, next) => {
      this.authenticateSocket(socket).then(
        (isAuthenticated) => next(isAuthenticated ? undefined : new Error('UNAUTHENTICATED')),
        () => next(new Error('SERVICE_UNAVAILABLE')),
      );
    });
    this.server.attach(this.httpAdapterHost.httpAdapter.getHttpServer());
  }

  /** Tells the open apps of `userIds` to refetch, once the transaction of `manager` has committed. */
  publishChange(manager: EntityManager, userIds: string[], change: RecordChange): void {
    // socket.io reads an empty list of rooms as every socket.
    if (userIds.length > 0) {
      runAfterCommit(manager, () =>
        this.server.to(userIds.map(getUserRoom)).emit('recordChanged', change),
      );
    }
  }

  disconnectSession(token: string): void {
    this.server.in(getSessionRoom(token)).disconnectSockets(true);
  }

  disconnectOtherSessions(userId: string, currentToken: string): void {
    this.server
      .in(getUserRoom(userId))
      .except(getSessionRoom(currentToken))
      .disconnectSockets(true);
  }

  disconnectUser(userId: string): void {
    this.server.in(getUserRoom(userId)).disconnectSockets(true);
  }

  /** Closes the transports, so that the HTTP server can close and the apps reconnect to another replica. */
  beforeApplicationShutdown(): void {
    this.server.engine.close();
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.waitForListener();
    await this.server.sockets.adapter.close();
    await this.pool.end();
  }

  private async authenticateSocket(socket: Socket): Promise<boolean> {
    const token: unknown = socket.handshake.auth.token;
    if (typeof token !== 'string') {
      return false;
    }
    const userId = await this.sessions.authenticateToken(token);
    if (userId) {
      await socket.join([getUserRoom(userId), getSessionRoom(token)]);
    }
    return userId !== null;
  }
}
