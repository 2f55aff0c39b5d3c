import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { SESSION_LIFETIME_MS } from '@holgabun/contracts/identity/session-lifetime';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import DataLoader from 'dataloader';
import { DataSource, type EntityManager, LessThanOrEqual, Not } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { generateToken, hashToken } from '../../platform/crypto/tokens.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { UsersService } from '../users/users.service.ts';
import { findSessionUsers } from './session-queries.ts';
import { SessionEntity } from './session.entity.ts';

const ACTIVITY_WRITE_INTERVAL_MS = DAY_MS;

@Injectable()
export class SessionsService implements OnModuleInit, PersonalDataProvider {
  // Requests that arrive in one turn of the event loop share a statement. No result is kept.
  private readonly sessionLoader = new DataLoader(
    (tokenHashes: readonly string[]) =>
      findSessionUsers(this.dataSource.manager, tokenHashes, this.clock.now()),
    { cache: false, batchScheduleFn: setImmediate },
  );

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerScheduledJob({
      name: 'delete_expired_sessions',
      frequency: 'hourly',
      run: () => this.deleteExpiredSessions(),
    });
  }

  /** Returns the bearer token. */
  async createSession(manager: EntityManager, userId: string): Promise<string> {
    const token = generateToken();
    const expiresAt = addDuration(this.clock.now(), SESSION_LIFETIME_MS);
    await manager.insert(SessionEntity, { tokenHash: hashToken(token), userId, expiresAt });
    await this.users.recordActivity(manager, userId);
    return token;
  }

  /**
   * Returns the id of the token's user, and records their activity. It reads the database on every
   * call, so that a revoked token fails at once on every replica.
   */
  async authenticateToken(token: string): Promise<string | null> {
    const now = this.clock.now();
    const session = await this.sessionLoader.load(hashToken(token));
    if (session && session.lastActiveAt < addDuration(now, -ACTIVITY_WRITE_INTERVAL_MS)) {
      await this.users.recordActivity(this.dataSource.manager, session.userId);
    }
    return session?.userId ?? null;
  }

  async deleteOtherSessions(userId: string, currentToken: string): Promise<void> {
    await this.dataSource.manager.delete(SessionEntity, {
      userId,
      tokenHash: Not(hashToken(currentToken)),
    });
  }

  async deleteSession(token: string): Promise<void> {
    await this.dataSource.manager.delete(SessionEntity, { tokenHash: hashToken(token) });
  }

  async deleteUserSessions(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(SessionEntity, { userId });
  }

  closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    return this.deleteUserSessions(manager, userId);
  }

  purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    return this.deleteUserSessions(manager, userId);
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const sessions = await manager.findBy(SessionEntity, { userId });
    return { sessions: sessions.map(({ expiresAt }) => ({ expiresAt })) };
  }

  private async deleteExpiredSessions(): Promise<void> {
    await this.dataSource.manager.delete(SessionEntity, {
      expiresAt: LessThanOrEqual(this.clock.now()),
    });
  }
}
