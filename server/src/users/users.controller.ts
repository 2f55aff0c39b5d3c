import { type BankAccount, bankAccountSchema } from '@holgabun/contracts/bank-account';
import {
  type OnboardingRequest,
  onboardingRequestSchema,
  type UpdateUserRequest,
  updateUserRequestSchema,
  type User,
  userSchema,
} from '@holgabun/contracts/users';
import { Body, Controller, Delete, Get, Patch, Post, Put } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Returns, UserId } from '../http/route-decorators.ts';
import { UsersService } from './users.service.ts';

@Controller('me')
export class UsersController {
  constructor(
    private readonly manager: EntityManager,
    private readonly users: UsersService,
  ) {}

  @Get()
  @Returns(userSchema)
  getUser(@UserId() userId: string): Promise<User> {
    return this.users.getUser(this.manager, userId);
  }

  @Patch()
  @Returns(userSchema)
  updateUser(
    @UserId() userId: string,
    @Body({ schema: updateUserRequestSchema }) request: UpdateUserRequest,
  ): Promise<User> {
    return this.users.updateUser(userId, request);
  }

  @Post('onboarding')
  @Returns(userSchema)
  completeOnboarding(
    @UserId() userId: string,
    @Body({ schema: onboardingRequestSchema }) request: OnboardingRequest,
  ): Promise<User> {
    return this.users.completeOnboarding(userId, request);
  }

  @Put('bank-account')
  @Returns(userSchema)
  setBankAccount(
    @UserId() userId: string,
    @Body({ schema: bankAccountSchema }) bankAccount: BankAccount,
  ): Promise<User> {
    return this.users.setBankAccount(userId, bankAccount);
  }

  @Delete('bank-account')
  @Returns(userSchema)
  deleteBankAccount(@UserId() userId: string): Promise<User> {
    return this.users.setBankAccount(userId, null);
  }
}
