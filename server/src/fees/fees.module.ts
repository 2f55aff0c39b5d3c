import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { FeeItemEntity } from './fee-item.entity.ts';
import { FeesController } from './fees.controller.ts';
import { FeesService } from './fees.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([FeeItemEntity])],
  controllers: [FeesController],
  providers: [FeesService],
  exports: [FeesService],
})
export class FeesModule {}
