import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { QuotaUsageEntity } from './quota-usage.entity.ts';
import { QuotasService } from './quotas.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([QuotaUsageEntity])],
  providers: [QuotasService],
  exports: [QuotasService],
})
export class QuotasModule {}
