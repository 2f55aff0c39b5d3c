import {
  type DeletionSummary,
  deletionSummarySchema,
  type PersonalDataExport,
  personalDataExportSchema,
} from '@holgabun/contracts/account-deletion';
import { type User, userSchema } from '@holgabun/contracts/users';
import { Controller, Delete, Get } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Returns, UserId } from '../http/route-decorators.ts';
import { UsersService } from '../users/users.service.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { DataExportService } from './data-export.service.ts';

@Controller('me')
export class AccountDeletionController {
  constructor(
    private readonly manager: EntityManager,
    private readonly accountDeletion: AccountDeletionService,
    private readonly dataExport: DataExportService,
    private readonly users: UsersService,
  ) {}

  @Get('deletion-summary')
  @Returns(deletionSummarySchema)
  getDeletionSummary(@UserId() userId: string): Promise<DeletionSummary> {
    return this.accountDeletion.summarizeEffects(this.manager, userId);
  }

  @Delete()
  @Returns(userSchema)
  async deleteAccount(@UserId() userId: string): Promise<User> {
    await this.accountDeletion.requestDeletion(userId, 'app');
    return this.users.getUser(this.manager, userId);
  }

  @Get('export')
  @Returns(personalDataExportSchema)
  exportPersonalData(@UserId() userId: string): Promise<PersonalDataExport> {
    return this.dataExport.exportPersonalData(userId);
  }
}
