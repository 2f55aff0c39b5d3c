import {
  type ConfirmAccountRequest,
  confirmAccountRequestSchema,
  type NewAccountRequest,
  newAccountRequestSchema,
} from '@holgabun/contracts/identity/account-security';
import {
  type SignInResult,
  signInResultSchema,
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
  @Operation('Sign in with an SMS code', signInResultSchema)
  verifyCode(@Body({ schema: verifyRequestSchema }) request: VerifyRequest): Promise<SignInResult> {
    return this.signIn.signInWithCode(request);
  }

  @Post('confirm-account')
  @Operation('Confirm an account with its name or road, and sign in', signInResultSchema)
  confirmAccount(
    @Body({ schema: confirmAccountRequestSchema }) request: ConfirmAccountRequest,
  ): Promise<SignInResult> {
    return this.signIn.signInWithAnswer(request);
  }

  @Post('new-account')
  @Operation(
    'Detach an unconfirmed account from the number and start a new one',
    signInResultSchema,
  )
  startNewAccount(
    @Body({ schema: newAccountRequestSchema }) { confirmationToken }: NewAccountRequest,
  ): Promise<SignInResult> {
    return this.signIn.startNewAccount(confirmationToken);
  }
}
