import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { ShareModule } from '../../services/share/share.module.ts';
import { OperatorUserSanctionsController } from './operator-user-sanctions.controller.ts';
import { UserSanctionEntity } from './user-sanction.entity.ts';
import { UserSanctionsService } from './user-sanctions.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([UserSanctionEntity]),
    AuditLogModule,
    NotificationsModule,
    ShareModule,
    UsersModule,
  ],
  controllers: [OperatorUserSanctionsController],
  providers: [UserSanctionsService],
  exports: [UserSanctionsService],
})
export class UserSanctionsModule {}
