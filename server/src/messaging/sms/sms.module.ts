import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { UsersModule } from '../../identity/users/users.module.ts';
import { SmsLogService } from './sms-log.service.ts';
import { SmsMessageEntity } from './sms-message.entity.ts';
import { SmsSettingsController } from './sms-settings.controller.ts';
import { SmsSettingsEntity } from './sms-settings.entity.ts';
import { SmsSettingsService } from './sms-settings.service.ts';
import { SmsService } from './sms.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([SmsMessageEntity, SmsSettingsEntity]), UsersModule],
  controllers: [SmsSettingsController],
  providers: [SmsLogService, SmsService, SmsSettingsService],
  exports: [SmsLogService, SmsService, SmsSettingsService],
})
export class SmsModule {}
