import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { OperatorSettingsController } from './operator-settings.controller.ts';
import { SettingsController } from './settings.controller.ts';
import { SettingsEntity } from './settings.entity.ts';
import { SettingsService } from './settings.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([SettingsEntity]), AuditLogModule],
  controllers: [OperatorSettingsController, SettingsController],
  providers: [SettingsService],
  exports: [SettingsService],
})
export class SettingsModule {}
