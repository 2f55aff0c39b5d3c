import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { OneTimeCodeEntity } from './one-time-code.entity.ts';
import { OneTimeCodesService } from './one-time-codes.service.ts';
import { PhoneLockoutEntity } from './phone-lockout.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([OneTimeCodeEntity, PhoneLockoutEntity])],
  providers: [OneTimeCodesService],
  exports: [OneTimeCodesService],
})
export class OneTimeCodesModule {}
