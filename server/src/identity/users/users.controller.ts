import {
  type OnboardingRequest,
  onboardingRequestSchema,
  type TermsAcknowledgement,
  termsAcknowledgementSchema,
  type UpdateUserRequest,
  updateUserRequestSchema,
  type User,
  userSchema,
} from '@holgabun/contracts/identity/users';
import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Operation, UserId } from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { UsersService } from './users.service.ts';

@Controller('me')
export class UsersController {
  constructor(
    private readonly manager: EntityManager,
    private readonly users: UsersService,
  ) {}

  @Get()
  @Operation('Get the profile', userSchema)
  getUser(@UserId() userId: string): Promise<User> {
    return this.users.getUser(this.manager, userId);
  }

  @Patch()
  @Operation('Update the profile', userSchema)
  updateUser(
    @UserId() userId: string,
    @Body({ schema: updateUserRequestSchema }) request: UpdateUserRequest,
  ): Promise<User> {
    return this.users.updateUser(userId, request);
  }

  @Post('onboarding')
  @Idempotent()
  @Operation('Complete onboarding', userSchema)
  completeOnboarding(
    @UserId() userId: string,
    @Body({ schema: onboardingRequestSchema }) request: OnboardingRequest,
  ): Promise<User> {
    return this.users.completeOnboarding(userId, request);
  }

  @Post('terms-acknowledgement')
  @Idempotent()
  @Operation('Acknowledge the notice of new terms', userSchema)
  acknowledgeTerms(
    @UserId() userId: string,
    @Body({ schema: termsAcknowledgementSchema }) { termsVersion }: TermsAcknowledgement,
  ): Promise<User> {
    return this.users.acknowledgeTerms(userId, termsVersion);
  }
}
