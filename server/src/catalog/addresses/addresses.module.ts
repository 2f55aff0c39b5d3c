import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DistrictsModule } from '../districts/districts.module.ts';
import { AddressEntity } from './address.entity.ts';
import { AddressesPersonalDataService } from './addresses-personal-data.service.ts';
import { AddressesController } from './addresses.controller.ts';
import { AddressesService } from './addresses.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([AddressEntity]), DistrictsModule],
  controllers: [AddressesController],
  providers: [AddressesService, AddressesPersonalDataService],
  exports: [AddressesService, AddressesPersonalDataService],
})
export class AddressesModule {}
