import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessLog } from '../../platform/http/access-log.ts';
import { AccessLogEntryEntity } from './access-log-entry.entity.ts';
import { AccessLogService } from './access-log.service.ts';
import { OperatorAccessLogController } from './operator-access-log.controller.ts';

@Global()
@Module({
  imports: [TypeOrmModule.forFeature([AccessLogEntryEntity])],
  controllers: [OperatorAccessLogController],
  providers: [AccessLogService, { provide: AccessLog, useExisting: AccessLogService }],
  exports: [AccessLog],
})
export class AccessLogModule {}
