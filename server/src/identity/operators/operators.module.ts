import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../audit-log/audit-log.module.ts';
import { OneTimeCodesModule } from '../one-time-codes/one-time-codes.module.ts';
import { OperatorAccountsController } from './operator-accounts.controller.ts';
import { OperatorAuthController } from './operator-auth.controller.ts';
import { OperatorSessionEntity } from './operator-session.entity.ts';
import { OperatorSessionsService } from './operator-sessions.service.ts';
import { OperatorEntity } from './operator.entity.ts';
import { OperatorsService } from './operators.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([OperatorSessionEntity, OperatorEntity]),
    AuditLogModule,
    OneTimeCodesModule,
  ],
  controllers: [OperatorAccountsController, OperatorAuthController],
  providers: [OperatorSessionsService, OperatorsService],
  exports: [OperatorSessionsService],
})
export class OperatorsModule {}
