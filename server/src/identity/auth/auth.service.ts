import type { Session } from '@holgabun/contracts/identity/auth';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { UsersService } from '../users/users.service.ts';

@Injectable()
export class AuthService {
  constructor(
    private readonly realtime: RealtimeService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  /** The caller has verified an SMS code at the user's number. */
  async startSession(manager: EntityManager, userId: string): Promise<Session> {
    await this.users.recordPhoneVerification(manager, userId);
    const token = await this.sessions.createSession(manager, userId);
    return { token, user: await this.users.getUser(manager, userId) };
  }

  async endOtherSessions(userId: string, currentToken: string): Promise<void> {
    await this.sessions.deleteOtherSessions(userId, currentToken);
    this.realtime.disconnectOtherSessions(userId, currentToken);
  }

  async endSession(token: string): Promise<void> {
    await this.sessions.deleteSession(token);
    this.realtime.disconnectSession(token);
  }
}
