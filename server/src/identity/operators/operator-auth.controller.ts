import { type CodeDelivery, codeDeliverySchema } from '@holgabun/contracts/identity/auth';
import {
  type Operator,
  type OperatorCredentials,
  operatorCredentialsSchema,
  operatorSchema,
  type OperatorVerifyRequest,
  operatorVerifyRequestSchema,
} from '@holgabun/contracts/identity/operators';
import { Body, Get, HttpCode, HttpStatus, Ip, Post, Req, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Config } from '../../platform/config/config.ts';
import {
  Access,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { assertSameOrigin } from '../../platform/http/same-origin.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OneTimeCodesService } from '../one-time-codes/one-time-codes.service.ts';
import { clearOperatorCookie, getOperatorToken, setOperatorCookie } from './operator-cookie.ts';
import { OperatorSessionsService } from './operator-sessions.service.ts';
import { OperatorsService } from './operators.service.ts';

@OperatorController('auth')
export class OperatorAuthController {
  constructor(
    private readonly config: Config,
    private readonly oneTimeCodes: OneTimeCodesService,
    private readonly operators: OperatorsService,
    private readonly sessions: OperatorSessionsService,
  ) {}

  @Post('request-code')
  @Access('public')
  @Operation('Send a sign-in code by SMS', codeDeliverySchema)
  async requestCode(
    @Body({ schema: operatorCredentialsSchema }) credentials: OperatorCredentials,
    @Ip() ip: string,
  ): Promise<CodeDelivery> {
    const { phone } = await this.operators.verifyCredentials(credentials, ip);
    return this.oneTimeCodes.sendCode({ phone, purpose: 'operator_sign_in' }, ip);
  }

  @Post('verify')
  @Access('public')
  @Operation('Sign in with an SMS code', operatorSchema)
  async verifyCode(
    @Body({ schema: operatorVerifyRequestSchema }) body: OperatorVerifyRequest,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Operator> {
    assertSameOrigin(request);
    const operator = await this.operators.verifyCredentials(body, request.ip);
    await this.oneTimeCodes.verifyCode(
      { phone: operator.phone, purpose: 'operator_sign_in' },
      body.code,
    );
    setOperatorCookie(reply, await this.sessions.createSession(operator.id), this.config);
    return operator;
  }

  @Get('me')
  @RequiresPermission('read_own_account')
  @Operation('Get the signed-in operator', operatorSchema)
  getCurrentOperator(@OperatorId() operatorId: string): Promise<Operator> {
    return this.operators.getOperator(operatorId);
  }

  @Post('sign-out')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @RequiresPermission('read_own_account')
  @Operation('End the current session')
  async signOut(
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    await this.sessions.deleteSession(getOperatorToken(request));
    clearOperatorCookie(reply);
  }
}
