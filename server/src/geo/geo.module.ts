import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BuildingEntity } from './building.entity.ts';
import { RoadEntity } from './road.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([BuildingEntity, RoadEntity])],
})
export class GeoModule {}
