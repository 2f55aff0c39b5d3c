import {
  type DeletionSummary,
  deletionSummarySchema,
  personalDataExportSchema,
} from '@holgabun/contracts/aggregation/account-deletion';
import { type User, userSchema } from '@holgabun/contracts/identity/users';
import { Controller, Delete, Get, StreamableFile } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Operation, UserId } from '../../platform/http/route-decorators.ts';
import { UsersService } from '../../identity/users/users.service.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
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
  @Operation('Get the effects of deleting the account', deletionSummarySchema)
  getDeletionSummary(@UserId() userId: string): Promise<DeletionSummary> {
    return this.accountDeletion.summarizeEffects(this.manager, userId);
  }

  @Delete()
  @Idempotent()
  @Operation('Request deletion of the account', userSchema)
  async deleteAccount(@UserId() userId: string): Promise<User> {
    await this.accountDeletion.requestDeletion(userId, 'app');
    return this.users.getUser(this.manager, userId);
  }

  @Get('export')
  @Operation('Export the personal data of the account', personalDataExportSchema)
  async exportPersonalData(@UserId() userId: string): Promise<StreamableFile> {
    const json = await this.dataExport.exportPersonalData(userId);
    return new StreamableFile(json, { type: 'application/json; charset=utf-8' });
  }
}
