import { addDuration, DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import DataLoader from 'dataloader';
import { DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import { generateToken, hashToken } from '../../platform/crypto/tokens.ts';
import { prepareStatement, queryRows } from '../../platform/database/sql.ts';
import { JobsService } from '../../platform/queue/jobs.service.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { SessionEntity } from './session.entity.ts';

const SESSION_LIFETIME_MS = 365 * DAY_MS;

@Injectable()
export class SessionsService implements OnModuleInit, PersonalDataProvider {
  // Requests that arrive in one turn of the event loop share a statement. No result is kept.
  private readonly userIdLoader = new DataLoader(
    (tokenHashes: readonly string[]) => this.findUserIds(tokenHashes),
    { cache: false, batchScheduleFn: setImmediate },
  );

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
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
    return token;
  }

  /** Reads the database on every call, so that a revoked token fails at once on every replica. */
  findUserId(token: string): Promise<string | null> {
    return this.userIdLoader.load(hashToken(token));
  }

  async deleteSession(token: string): Promise<void> {
    await this.dataSource.manager.delete(SessionEntity, { tokenHash: hashToken(token) });
  }

  closeOpenRecords(manager: EntityManager, userId: string): Promise<void> {
    return this.purgeRecords(manager, userId);
  }

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(SessionEntity, { userId });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const sessions = await manager.findBy(SessionEntity, { userId });
    return { sessions: sessions.map(({ expiresAt }) => ({ expiresAt })) };
  }

  private async findUserIds(tokenHashes: readonly string[]): Promise<(string | null)[]> {
    const sessions = await queryRows<Pick<SessionEntity, 'tokenHash' | 'userId'>>(
      this.dataSource.manager,
      prepareStatement(
        'SELECT "tokenHash", "userId" FROM sessions WHERE "tokenHash" = ANY($1) AND "expiresAt" > $2',
      ),
      [tokenHashes, this.clock.now()],
    );
    const userIdsByTokenHash = new Map(
      sessions.map(({ tokenHash, userId }) => [tokenHash, userId]),
    );
    return tokenHashes.map((tokenHash) => userIdsByTokenHash.get(tokenHash) ?? null);
  }

  private async deleteExpiredSessions(): Promise<void> {
    await this.dataSource.manager.delete(SessionEntity, {
      expiresAt: LessThanOrEqual(this.clock.now()),
    });
  }
}
