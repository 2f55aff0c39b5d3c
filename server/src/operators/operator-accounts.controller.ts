import {
  type CreateOperatorRequest,
  createOperatorRequestSchema,
  type Operator,
  operatorSchema,
  type UpdateOperatorRequest,
  updateOperatorRequestSchema,
} from '@holgabun/contracts/operators';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/pagination';
import { Body, Get, Patch, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../http/idempotency.ts';
import { IdParam, OperatorController, OperatorId, Returns } from '../http/route-decorators.ts';
import { OperatorsService } from './operators.service.ts';

@OperatorController('accounts')
export class OperatorAccountsController {
  constructor(private readonly operators: OperatorsService) {}

  @Get()
  @Returns(createPageSchema(operatorSchema))
  listOperators(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<Operator>> {
    return this.operators.listOperators(query);
  }

  @Post()
  @Returns(operatorSchema)
  createOperator(
    @OperatorId() operatorId: string,
    @NewRecordId() id: string,
    @Body({ schema: createOperatorRequestSchema }) request: CreateOperatorRequest,
  ): Promise<Operator> {
    return this.operators.createOperator(operatorId, id, request);
  }

  @Patch(':id')
  @Returns(operatorSchema)
  updateOperator(
    @OperatorId() operatorId: string,
    @IdParam() id: string,
    @Body({ schema: updateOperatorRequestSchema }) request: UpdateOperatorRequest,
  ): Promise<Operator> {
    return this.operators.updateOperator(operatorId, id, request);
  }
}
