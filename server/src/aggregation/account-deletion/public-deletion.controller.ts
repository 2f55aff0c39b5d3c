import {
  type DeletionPageQuery,
  deletionPageQuerySchema,
  type DeletionSummary,
  deletionSummarySchema,
} from '@holgabun/contracts/aggregation/account-deletion';
import {
  type ConfirmAccountRequest,
  confirmAccountRequestSchema,
} from '@holgabun/contracts/identity/account-security';
import {
  type CodeDelivery,
  codeDeliverySchema,
  type CodeRequest,
  codeRequestSchema,
  type VerifyRequest,
  verifyRequestSchema,
} from '@holgabun/contracts/identity/auth';
import {
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Ip,
  Post,
  Query,
} from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Config } from '../../platform/config/config.ts';
import { ApiError } from '../../platform/http/api-error.ts';
import { type Language, RequestLanguage } from '../../platform/http/request-language.ts';
import { Access, Operation } from '../../platform/http/route-decorators.ts';
import { OneTimeCodesService } from '../../identity/one-time-codes/one-time-codes.service.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { AccountConfirmationsService } from '../account-security/account-confirmations.service.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { PAGE_SECURITY_POLICY, renderDeletionPage } from './deletion-page.ts';

/** Takes a deletion request without the app. Only the holder of a code learns whether its number has an account. */
@Controller('account-deletion')
@Access('public')
export class PublicDeletionController {
  constructor(
    private readonly manager: EntityManager,
    private readonly config: Config,
    private readonly accountDeletion: AccountDeletionService,
    private readonly confirmations: AccountConfirmationsService,
    private readonly oneTimeCodes: OneTimeCodesService,
    private readonly users: UsersService,
  ) {}

  @Get()
  @Header('content-type', 'text/html; charset=utf-8')
  @Header('content-security-policy', PAGE_SECURITY_POLICY)
  @Operation('Get the public account deletion page', 'text/html')
  getDeletionPage(
    @Query({ schema: deletionPageQuerySchema }) { language }: DeletionPageQuery,
    @RequestLanguage() browserLanguage: Language,
  ): string {
    return renderDeletionPage(language ?? browserLanguage, this.config.company);
  }

  @Post('request-code')
  @Operation('Send an SMS code for account deletion', codeDeliverySchema)
  requestDeletionCode(
    @Body({ schema: codeRequestSchema }) { phone }: CodeRequest,
    @Ip() ip: string,
    @RequestLanguage() language: Language,
  ): Promise<CodeDelivery> {
    return this.oneTimeCodes.sendCode({ phone, purpose: 'account_deletion' }, ip, language);
  }

  @Post('confirm')
  @HttpCode(HttpStatus.OK)
  @Operation('Delete an account with an SMS code', deletionSummarySchema)
  async confirmDeletion(
    @Body({ schema: verifyRequestSchema }) { phone, code }: VerifyRequest,
  ): Promise<DeletionSummary> {
    await this.oneTimeCodes.verifyCode({ phone, purpose: 'account_deletion' }, code);
    await this.confirmations.assertNoConfirmationRequired(phone, 'account_deletion');
    const userId = await this.users.findUserIdByPhone(this.manager, phone);
    if (!userId) {
      throw new ApiError('NOT_FOUND', 'phone has no account');
    }
    return this.accountDeletion.requestDeletion(userId, 'web');
  }

  @Post('confirm-account')
  @HttpCode(HttpStatus.OK)
  @Operation('Confirm an account with its name or road, and delete it', deletionSummarySchema)
  async confirmDeletionWithAnswer(
    @Body({ schema: confirmAccountRequestSchema }) request: ConfirmAccountRequest,
  ): Promise<DeletionSummary> {
    const userId = await this.confirmations.verifyAnswer(request, 'account_deletion');
    return this.accountDeletion.requestDeletion(userId, 'web');
  }
}
