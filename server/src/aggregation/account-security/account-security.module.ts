import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AddressesModule } from '../../catalog/addresses/addresses.module.ts';
import { AuthModule } from '../../identity/auth/auth.module.ts';
import { OneTimeCodesModule } from '../../identity/one-time-codes/one-time-codes.module.ts';
import { RealtimeModule } from '../../identity/realtime/realtime.module.ts';
import { SessionsModule } from '../../identity/sessions/sessions.module.ts';
import { UsersModule } from '../../identity/users/users.module.ts';
import { BlocksModule } from '../../messaging/blocks/blocks.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { SmsModule } from '../../messaging/sms/sms.module.ts';
import { AccountConfirmationEntity } from './account-confirmation.entity.ts';
import { AccountConfirmationsService } from './account-confirmations.service.ts';
import { AccountSecurityController } from './account-security.controller.ts';
import { PayoutAccountsService } from './payout-accounts.service.ts';
import { PhoneNumbersService } from './phone-numbers.service.ts';
import { SignInController } from './sign-in.controller.ts';
import { SignInService } from './sign-in.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([AccountConfirmationEntity]),
    AddressesModule,
    AuthModule,
    BlocksModule,
    NotificationsModule,
    OneTimeCodesModule,
    RealtimeModule,
    SessionsModule,
    SmsModule,
    UsersModule,
  ],
  controllers: [AccountSecurityController, SignInController],
  providers: [
    AccountConfirmationsService,
    PayoutAccountsService,
    PhoneNumbersService,
    SignInService,
  ],
  exports: [AccountConfirmationsService, PhoneNumbersService],
})
export class AccountSecurityModule {}
