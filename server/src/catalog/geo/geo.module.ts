import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BuildingEntity } from './building.entity.ts';
import { GeoSearchService } from './geo-search.service.ts';
import { GeoController } from './geo.controller.ts';
import { RoadEntity } from './road.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([BuildingEntity, RoadEntity])],
  controllers: [GeoController],
  providers: [GeoSearchService],
})
export class GeoModule {}
