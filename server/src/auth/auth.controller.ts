import {
  type CodeDelivery,
  codeDeliverySchema,
  type CodeRequest,
  codeRequestSchema,
  type Session,
  sessionSchema,
  type VerifyRequest,
  verifyRequestSchema,
} from '@holgabun/contracts/auth';
import { Body, Controller, HttpCode, HttpStatus, Ip, Post, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Access, Returns } from '../http/route-decorators.ts';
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
  @Returns(codeDeliverySchema)
  requestCode(
    @Body({ schema: codeRequestSchema }) { phone }: CodeRequest,
    @Ip() ip: string,
  ): Promise<CodeDelivery> {
    return this.oneTimeCodes.sendCode({ phone, purpose: 'sign_in' }, ip);
  }

  @Post('verify')
  @Access('public')
  @Returns(sessionSchema)
  async verifyCode(
    @Body({ schema: verifyRequestSchema }) { phone, code }: VerifyRequest,
  ): Promise<Session> {
    await this.oneTimeCodes.verifyCode({ phone, purpose: 'sign_in' }, code);
    return this.auth.startSession(phone);
  }

  @Post('sign-out')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@Req() request: FastifyRequest): Promise<void> {
    return this.auth.endSession(getBearerToken(request));
  }
}
