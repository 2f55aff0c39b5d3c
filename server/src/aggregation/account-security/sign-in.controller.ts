import {
  type ConfirmAccountRequest,
  confirmAccountRequestSchema,
  type NewAccountRequest,
  newAccountRequestSchema,
} from '@holgabun/contracts/identity/account-security';
import {
  type Session,
  sessionSchema,
  type VerifyRequest,
  verifyRequestSchema,
} from '@holgabun/contracts/identity/auth';
import { Body, Controller, Post } from '@nestjs/common';
import { Access, Operation } from '../../platform/http/route-decorators.ts';
import { SignInService } from './sign-in.service.ts';

@Controller('auth')
@Access('public')
export class SignInController {
  constructor(private readonly signIn: SignInService) {}

  @Post('verify')
  @Operation('Sign in with an SMS code', sessionSchema)
  verifyCode(@Body({ schema: verifyRequestSchema }) request: VerifyRequest): Promise<Session> {
    return this.signIn.signInWithCode(request);
  }

  @Post('confirm-account')
  @Operation('Confirm an account with its name or road, and sign in', sessionSchema)
  confirmAccount(
    @Body({ schema: confirmAccountRequestSchema }) request: ConfirmAccountRequest,
  ): Promise<Session> {
    return this.signIn.signInWithAnswer(request);
  }

  @Post('new-account')
  @Operation('Detach an unconfirmed account from the number and start a new one', sessionSchema)
  startNewAccount(
    @Body({ schema: newAccountRequestSchema }) { confirmationToken }: NewAccountRequest,
  ): Promise<Session> {
    return this.signIn.startNewAccount(confirmationToken);
  }
}
