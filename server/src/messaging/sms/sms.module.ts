import { Module } from '@nestjs/common';
import { UsersModule } from '../../identity/users/users.module.ts';
import { SmsService } from './sms.service.ts';

@Module({
  imports: [UsersModule],
  providers: [SmsService],
  exports: [SmsService],
})
export class SmsModule {}
