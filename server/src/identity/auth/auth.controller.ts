import {
  type CodeDelivery,
  codeDeliverySchema,
  type CodeRequest,
  codeRequestSchema,
  type Session,
  sessionSchema,
  type VerifyRequest,
  verifyRequestSchema,
} from '@holgabun/contracts/identity/auth';
import { Body, Controller, HttpCode, HttpStatus, Ip, Post, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Access, Operation } from '../../platform/http/route-decorators.ts';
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
  ): Promise<CodeDelivery> {
    return this.oneTimeCodes.sendCode({ phone, purpose: 'sign_in' }, ip);
  }

  @Post('verify')
  @Access('public')
  @Operation('Sign in with an SMS code', sessionSchema)
  async verifyCode(
    @Body({ schema: verifyRequestSchema }) { phone, code }: VerifyRequest,
  ): Promise<Session> {
    await this.oneTimeCodes.verifyCode({ phone, purpose: 'sign_in' }, code);
    return this.auth.startSession(phone);
  }

  @Post('sign-out')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Operation('End the current session')
  signOut(@Req() request: FastifyRequest): Promise<void> {
    return this.auth.endSession(getBearerToken(request));
  }
}
