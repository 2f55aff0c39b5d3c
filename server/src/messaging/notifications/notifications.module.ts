import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { RealtimeModule } from '../../identity/realtime/realtime.module.ts';
import { SmsModule } from '../sms/sms.module.ts';
import { NotificationEntity } from './notification.entity.ts';
import { NotificationsController } from './notifications.controller.ts';
import { NotificationsService } from './notifications.service.ts';
import { SmsEscalationScheduler } from './sms-escalation.scheduler.ts';

@Module({
  imports: [TypeOrmModule.forFeature([NotificationEntity]), RealtimeModule, SmsModule],
  controllers: [NotificationsController],
  providers: [NotificationsService, SmsEscalationScheduler],
  exports: [NotificationsService],
})
export class NotificationsModule {}
