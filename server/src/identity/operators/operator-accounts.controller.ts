import {
  type CreateOperatorRequest,
  createOperatorRequestSchema,
  type Operator,
  operatorSchema,
  type UpdateOperatorRequest,
  updateOperatorRequestSchema,
} from '@holgabun/contracts/identity/operators';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import { Body, Get, Patch, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../platform/http/idempotency.ts';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { Idempotent } from '../../platform/idempotency/idempotent.decorator.ts';
import { OperatorsService } from './operators.service.ts';

@OperatorController('accounts')
export class OperatorAccountsController {
  constructor(private readonly operators: OperatorsService) {}

  @Get()
  @RequiresPermission('manage_operators')
  @Operation('List operators', createPageSchema(operatorSchema))
  listOperators(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<Operator>> {
    return this.operators.listOperators(query);
  }

  @Get(':id')
  @RequiresPermission('manage_operators')
  @Operation('Get an operator', operatorSchema)
  getOperator(@IdParam() id: string): Promise<Operator> {
    return this.operators.getOperator(id);
  }

  @Post()
  @Idempotent()
  @RequiresPermission('manage_operators')
  @Operation('Create an operator', operatorSchema)
  createOperator(
    @OperatorId() operatorId: string,
    @NewRecordId() id: string,
    @Body({ schema: createOperatorRequestSchema }) request: CreateOperatorRequest,
  ): Promise<Operator> {
    return this.operators.createOperator(operatorId, id, request);
  }

  @Patch(':id')
  @RequiresPermission('manage_operators')
  @Operation('Update an operator', operatorSchema)
  updateOperator(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: updateOperatorRequestSchema }) request: UpdateOperatorRequest,
  ): Promise<Operator> {
    return this.operators.updateOperator(operatorId, id, request);
  }
}
