import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { QuotasModule } from '../../platform/quotas/quotas.module.ts';
import { UserEntity } from './user.entity.ts';
import { UsersController } from './users.controller.ts';
import { UsersPersonalDataService } from './users-personal-data.service.ts';
import { UsersService } from './users.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([UserEntity]), QuotasModule],
  controllers: [UsersController],
  providers: [UsersPersonalDataService, UsersService],
  exports: [UsersPersonalDataService, UsersService],
})
export class UsersModule {}
