import {
  type CodeDelivery,
  codeDeliverySchema,
  type CodeRequest,
  codeRequestSchema,
} from '@holgabun/contracts/identity/auth';
import { Body, Controller, HttpCode, HttpStatus, Ip, Post, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { type Language, RequestLanguage } from '../../platform/http/request-language.ts';
import { Access, Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OneTimeCodesService } from '../one-time-codes/one-time-codes.service.ts';
import { AuthService } from './auth.service.ts';
import { getBearerToken } from './bearer-token.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly oneTimeCodes: OneTimeCodesService,
  ) {}

  @Post('request-code')
  @Access('public')
  @Operation('Send a sign-in code by SMS', codeDeliverySchema)
  requestCode(
    @Body({ schema: codeRequestSchema }) { phone }: CodeRequest,
    @Ip() ip: string,
    @RequestLanguage() language: Language,
  ): Promise<CodeDelivery> {
    return this.oneTimeCodes.sendCode({ phone, purpose: 'sign_in' }, ip, language);
  }

  @Post('sign-out')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @Operation('End the current session')
  signOut(@Req() request: FastifyRequest): Promise<void> {
    return this.auth.endSession(getBearerToken(request));
  }

  @Post('sign-out-others')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @Operation('End the sessions of all other devices')
  signOutOthers(@UserId() userId: string, @Req() request: FastifyRequest): Promise<void> {
    return this.auth.endOtherSessions(userId, getBearerToken(request));
  }
}
