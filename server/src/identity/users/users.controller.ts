import { type BankAccount, bankAccountSchema } from '@holgabun/contracts/identity/bank-account';
import {
  type OnboardingRequest,
  onboardingRequestSchema,
  type UpdateUserRequest,
  updateUserRequestSchema,
  type User,
  userSchema,
} from '@holgabun/contracts/identity/users';
import { Body, Controller, Delete, Get, Patch, Post, Put } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Operation, UserId } from '../../platform/http/route-decorators.ts';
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
  @Operation('Complete onboarding', userSchema)
  completeOnboarding(
    @UserId() userId: string,
    @Body({ schema: onboardingRequestSchema }) request: OnboardingRequest,
  ): Promise<User> {
    return this.users.completeOnboarding(userId, request);
  }

  @Put('bank-account')
  @Operation('Set the payout account', userSchema)
  setBankAccount(
    @UserId() userId: string,
    @Body({ schema: bankAccountSchema }) bankAccount: BankAccount,
  ): Promise<User> {
    return this.users.setBankAccount(userId, bankAccount);
  }

  @Delete('bank-account')
  @Operation('Delete the payout account', userSchema)
  deleteBankAccount(@UserId() userId: string): Promise<User> {
    return this.users.setBankAccount(userId, null);
  }
}
