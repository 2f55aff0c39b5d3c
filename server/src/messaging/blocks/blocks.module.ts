import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { UsersModule } from '../../identity/users/users.module.ts';
import { BlocksService } from './blocks.service.ts';
import { UserBlockEntity } from './user-block.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([UserBlockEntity]), UsersModule],
  providers: [BlocksService],
  exports: [BlocksService],
})
export class BlocksModule {}
