import {
  type SaveBankAccountRequest,
  saveBankAccountRequestSchema,
} from '@holgabun/contracts/identity/account-security';
import {
  type CodeDelivery,
  codeDeliverySchema,
  type CodeRequest,
  codeRequestSchema,
  type VerifyRequest,
  verifyRequestSchema,
} from '@holgabun/contracts/identity/auth';
import { type User, userSchema } from '@holgabun/contracts/identity/users';
import { Body, Controller, Delete, Ip, Post, Put } from '@nestjs/common';
import { OneTimeCodesService } from '../../identity/one-time-codes/one-time-codes.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { type Language, RequestLanguage } from '../../platform/http/request-language.ts';
import { Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { PayoutAccountsService } from './payout-accounts.service.ts';
import { PhoneNumbersService } from './phone-numbers.service.ts';

@Controller('me')
export class AccountSecurityController {
  constructor(
    private readonly oneTimeCodes: OneTimeCodesService,
    private readonly payoutAccounts: PayoutAccountsService,
    private readonly phoneNumbers: PhoneNumbersService,
    private readonly users: UsersService,
  ) {}

  @Post('phone/request-code')
  @Idempotent()
  @Operation('Send an SMS code to a new phone number', codeDeliverySchema)
  requestPhoneCode(
    @Body({ schema: codeRequestSchema }) { phone }: CodeRequest,
    @Ip() ip: string,
    @RequestLanguage() language: Language,
  ): Promise<CodeDelivery> {
    return this.oneTimeCodes.sendCode({ phone, purpose: 'phone_change' }, ip, language);
  }

  @Put('phone')
  @Operation('Change the phone number', userSchema)
  changePhone(
    @UserId() userId: string,
    @Body({ schema: verifyRequestSchema }) request: VerifyRequest,
  ): Promise<User> {
    return this.phoneNumbers.changePhone(userId, request);
  }

  @Post('bank-account/request-code')
  @Idempotent()
  @Operation('Send an SMS code for a change of payout account', codeDeliverySchema)
  requestBankAccountCode(@UserId() userId: string, @Ip() ip: string): Promise<CodeDelivery> {
    return this.payoutAccounts.sendCode(userId, ip);
  }

  @Put('bank-account')
  @Operation('Set the payout account', userSchema)
  setBankAccount(
    @UserId() userId: string,
    @Body({ schema: saveBankAccountRequestSchema }) request: SaveBankAccountRequest,
  ): Promise<User> {
    return this.payoutAccounts.saveAccount(userId, request);
  }

  @Delete('bank-account')
  @Idempotent()
  @Operation('Delete the payout account', userSchema)
  deleteBankAccount(@UserId() userId: string): Promise<User> {
    return this.users.deleteBankAccount(userId);
  }
}
