import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { StatusChangeEntity } from './status-change.entity.ts';
import { StatusHistoryService } from './status-history.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([StatusChangeEntity])],
  providers: [StatusHistoryService],
  exports: [StatusHistoryService],
})
export class StatusHistoryModule {}
