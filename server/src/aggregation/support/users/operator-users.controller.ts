import {
  type Payment,
  paymentSchema,
  type Refund,
  refundSchema,
} from '@holgabun/contracts/billing/payments';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { type SmsLogEntry, smsLogEntrySchema } from '@holgabun/contracts/messaging/sms';
import {
  type OperatorUser,
  operatorUserSchema,
  type ReattachAccountRequest,
  reattachAccountRequestSchema,
  type UserRecord,
  userRecordSchema,
  type UserReport,
  userReportSchema,
} from '@holgabun/contracts/support/operator-users';
import { Body, Get, Post, Query } from '@nestjs/common';
import { SmsLogService } from '../../../messaging/sms/sms-log.service.ts';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { ExistingUserId } from './existing-user.pipe.ts';
import { OperatorUsersService } from './operator-users.service.ts';
import { UserHistoryQueriesService } from './user-history-queries.service.ts';

@OperatorController('users')
@RequiresPermission('manage_users')
export class OperatorUsersController {
  constructor(
    private readonly history: UserHistoryQueriesService,
    private readonly smsLog: SmsLogService,
    private readonly users: OperatorUsersService,
  ) {}

  @Get(':id')
  @Operation('Get a user', operatorUserSchema)
  getUser(@IdParam() id: string): Promise<OperatorUser> {
    return this.users.getUser(id);
  }

  @Get(':id/records')
  @Operation('List the records of a user in every service', createPageSchema(userRecordSchema))
  listRecords(
    @ExistingUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<UserRecord>> {
    return this.history.listRecords(userId, query);
  }

  @Get(':id/assignments')
  @Operation('List the assignments of a user who is a partner', createPageSchema(userRecordSchema))
  listAssignments(
    @ExistingUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<UserRecord>> {
    return this.history.listAssignments(userId, query);
  }

  @Get(':id/payments')
  @Operation('List the payments of a user', createPageSchema(paymentSchema))
  listPayments(
    @ExistingUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Payment>> {
    return this.history.listPayments(userId, query);
  }

  @Get(':id/refunds')
  @Operation('List the refunds of a user', createPageSchema(refundSchema))
  listRefunds(
    @ExistingUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Refund>> {
    return this.history.listRefunds(userId, query);
  }

  @Get(':id/reports')
  @Operation('List the content reports by and about a user', createPageSchema(userReportSchema))
  listReports(
    @ExistingUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<UserReport>> {
    return this.history.listReports(userId, query);
  }

  @Get(':id/sms-messages')
  @Operation('List the text messages to a user', createPageSchema(smsLogEntrySchema))
  listSmsMessages(
    @ExistingUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<SmsLogEntry>> {
    return this.smsLog.listMessages(userId, query);
  }

  @Post(':id/reattach')
  @Idempotent()
  @Operation('Attach an account to a phone number and end its sessions', operatorUserSchema)
  async reattachAccount(
    @OperatorId() operatorId: string,
    @IdParam() userId: string,
    @Body({ schema: reattachAccountRequestSchema }) request: ReattachAccountRequest,
  ): Promise<OperatorUser> {
    await this.users.reattachAccount(operatorId, userId, request);
    return this.users.getUser(userId);
  }
}
