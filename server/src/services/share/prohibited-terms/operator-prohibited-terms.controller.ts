import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import {
  type CreateProhibitedTermRequest,
  createProhibitedTermRequestSchema,
  type ProhibitedTerm,
  prohibitedTermSchema,
} from '@holgabun/contracts/share/prohibited-terms';
import { Body, Delete, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../../platform/http/idempotency.ts';
import {
  IdParam,
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { ProhibitedTermsService } from './prohibited-terms.service.ts';

@OperatorController('prohibited-terms')
export class OperatorProhibitedTermsController {
  constructor(private readonly terms: ProhibitedTermsService) {}

  @Get()
  @RequiresPermission('moderate_content')
  @Operation('List prohibited terms', createPageSchema(prohibitedTermSchema))
  listTerms(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<ProhibitedTerm>> {
    return this.terms.listTerms(query);
  }

  @Post()
  @Idempotent()
  @RequiresPermission('moderate_content')
  @Operation('Add a prohibited term', prohibitedTermSchema)
  createTerm(
    @OperatorId() operatorId: string,
    @NewRecordId() id: string,
    @Body({ schema: createProhibitedTermRequestSchema }) body: CreateProhibitedTermRequest,
  ): Promise<ProhibitedTerm> {
    return this.terms.createTerm(operatorId, id, body.term);
  }

  @Delete(':id')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @RequiresPermission('moderate_content')
  @Operation('Delete a prohibited term')
  deleteTerm(@OperatorId() operatorId: string, @IdParam() id: string): Promise<void> {
    return this.terms.deleteTerm(operatorId, id);
  }
}
