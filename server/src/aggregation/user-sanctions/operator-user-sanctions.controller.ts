import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import {
  type SanctionHistory,
  sanctionHistorySchema,
} from '@holgabun/contracts/identity/user-sanctions';
import { Body, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { UserSanctionsService } from './user-sanctions.service.ts';

@OperatorController('users')
export class OperatorUserSanctionsController {
  constructor(
    private readonly manager: EntityManager,
    private readonly sanctions: UserSanctionsService,
  ) {}

  @Get(':id/sanctions')
  @RequiresPermission('manage_users')
  @Operation('Get the sanctions of a user', sanctionHistorySchema)
  getSanctionHistory(@IdParam() userId: string): Promise<SanctionHistory> {
    return this.sanctions.getHistory(this.manager, userId);
  }

  @Post(':id/warn')
  @Idempotent()
  @HttpCode(HttpStatus.OK)
  @RequiresPermission('manage_users')
  @Operation('Warn a user', sanctionHistorySchema)
  warnUser(
    @OperatorId() operatorId: string,
    @IdParam() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<SanctionHistory> {
    return this.sanctions.applySanction({ id, userId, operatorId, action: 'warn', reason });
  }

  @Post(':id/suspend')
  @Idempotent()
  @HttpCode(HttpStatus.OK)
  @RequiresPermission('manage_users')
  @Operation('Suspend a user', sanctionHistorySchema)
  suspendUser(
    @OperatorId() operatorId: string,
    @IdParam() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<SanctionHistory> {
    return this.sanctions.applySanction({ id, userId, operatorId, action: 'suspend', reason });
  }

  @Post(':id/reinstate')
  @Idempotent()
  @HttpCode(HttpStatus.OK)
  @RequiresPermission('manage_users')
  @Operation('Reinstate a user', sanctionHistorySchema)
  reinstateUser(
    @OperatorId() operatorId: string,
    @IdParam() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<SanctionHistory> {
    return this.sanctions.applySanction({ id, userId, operatorId, action: 'reinstate', reason });
  }
}
