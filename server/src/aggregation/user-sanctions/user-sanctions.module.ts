import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { PartnersModule } from '../../partners/accounts/partners.module.ts';
import { CarryOutModule } from '../../services/carry-out/carry-out.module.ts';
import { ClothesModule } from '../../services/clothes/clothes.module.ts';
import { SalesModule } from '../../services/sales/sales.module.ts';
import { ShareModule } from '../../services/share/share.module.ts';
import { OperatorUserSanctionsController } from './operator-user-sanctions.controller.ts';
import { SuspensionEffectsService } from './suspension-effects.service.ts';
import { UserSanctionEntity } from './user-sanction.entity.ts';
import { UserSanctionsService } from './user-sanctions.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([UserSanctionEntity]),
    AuditLogModule,
    CarryOutModule,
    ClothesModule,
    NotificationsModule,
    PartnersModule,
    SalesModule,
    ShareModule,
    UsersModule,
  ],
  controllers: [OperatorUserSanctionsController],
  providers: [SuspensionEffectsService, UserSanctionsService],
  exports: [UserSanctionsService],
})
export class UserSanctionsModule {}
