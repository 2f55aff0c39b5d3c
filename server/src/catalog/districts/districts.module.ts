import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { DistrictProfileEntity } from './district-profile.entity.ts';
import { DistrictsController } from './districts.controller.ts';
import { DistrictsService } from './districts.service.ts';
import { DistrictImportsService } from './import/district-imports.service.ts';
import { OperatorDistrictImportsController } from './import/operator-district-imports.controller.ts';
import { OperatorDistrictsController } from './operator-districts.controller.ts';
import { PutOutDatesService } from './put-out-dates.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([DistrictProfileEntity]), AuditLogModule],
  controllers: [
    DistrictsController,
    OperatorDistrictsController,
    OperatorDistrictImportsController,
  ],
  providers: [DistrictsService, DistrictImportsService, PutOutDatesService],
  exports: [DistrictsService, PutOutDatesService],
})
export class DistrictsModule {}
