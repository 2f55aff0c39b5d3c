import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { OneTimeCodesModule } from '../one-time-codes/one-time-codes.module.ts';
import { OperatorsModule } from '../operators/operators.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { SessionsModule } from '../sessions/sessions.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AccessGuard } from './access.guard.ts';
import { AuthController } from './auth.controller.ts';
import { AuthService } from './auth.service.ts';

@Module({
  imports: [OneTimeCodesModule, OperatorsModule, RealtimeModule, SessionsModule, UsersModule],
  controllers: [AuthController],
  providers: [AuthService, { provide: APP_GUARD, useClass: AccessGuard }],
  exports: [AuthService],
})
export class AuthModule {}
