import type { Session } from '@holgabun/contracts/identity/auth';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { UsersService } from '../users/users.service.ts';

@Injectable()
export class AuthService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly realtime: RealtimeService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  /** Signs in the owner of a verified phone number, and creates their account the first time. */
  startSession(verifiedPhone: string): Promise<Session> {
    return this.dataSource.transaction(async (manager) => {
      const user = await this.users.findOrCreateUser(manager, verifiedPhone);
      const token = await this.sessions.createSession(manager, user.id);
      return { token, user };
    });
  }

  async endSession(token: string): Promise<void> {
    await this.sessions.deleteSession(token);
    this.realtime.disconnectSession(token);
  }
}
