import { Module } from '@nestjs/common';
import { APP_INTERCEPTOR } from '@nestjs/core';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessLogEntryEntity } from './access-log-entry.entity.ts';
import { AccessLogInterceptor } from './access-log.interceptor.ts';
import { AccessLogService } from './access-log.service.ts';
import { OperatorAccessLogController } from './operator-access-log.controller.ts';

/** Import it before `IdempotencyModule`, so that a replayed response is logged too. */
@Module({
  imports: [TypeOrmModule.forFeature([AccessLogEntryEntity])],
  controllers: [OperatorAccessLogController],
  providers: [AccessLogService, { provide: APP_INTERCEPTOR, useClass: AccessLogInterceptor }],
})
export class AccessLogModule {}
