import {
  type CreateRemittanceRequest,
  createRemittanceRequestSchema,
  type Remittance,
  remittanceSchema,
} from '@holgabun/contracts/billing/statements';
import { type ReasonRequest, reasonRequestSchema } from '@holgabun/contracts/common/fields';
import { Body, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { RemittancesService } from './remittances.service.ts';

@OperatorController('remittances')
export class OperatorRemittancesController {
  constructor(private readonly remittances: RemittancesService) {}

  @Post()
  @Idempotent()
  @RequiresPermission('manage_statements')
  @Operation('Record a remittance against a statement', remittanceSchema)
  createRemittance(
    @OperatorId() operatorId: string,
    @NewRecordId() id: string,
    @Body({ schema: createRemittanceRequestSchema }) request: CreateRemittanceRequest,
  ): Promise<Remittance> {
    return this.remittances.createRemittance(operatorId, id, request);
  }

  @Post(':id/void')
  @Idempotent()
  @HttpCode(HttpStatus.OK)
  @RequiresPermission('manage_statements')
  @Operation('Void a remittance', remittanceSchema)
  voidRemittance(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: reasonRequestSchema }) { reason }: ReasonRequest,
  ): Promise<Remittance> {
    return this.remittances.voidRemittance(operatorId, id, reason);
  }
}
