import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@holgabun/contracts/common/pagination';
import {
  type CreateKeywordAlertRequest,
  createKeywordAlertRequestSchema,
  type KeywordAlert,
  keywordAlertSchema,
} from '@holgabun/contracts/share/keyword-alerts';
import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { NewRecordId } from '../../../platform/http/idempotency.ts';
import { IdParam, Operation, UserId } from '../../../platform/http/route-decorators.ts';
import { Idempotent } from '../../../platform/idempotency/idempotent.decorator.ts';
import { KeywordAlertsService } from './keyword-alerts.service.ts';

@Controller('keyword-alerts')
export class KeywordAlertsController {
  constructor(private readonly alerts: KeywordAlertsService) {}

  @Get()
  @Operation('List keyword alerts', createPageSchema(keywordAlertSchema))
  listAlerts(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<KeywordAlert>> {
    return this.alerts.listAlerts(userId, query);
  }

  @Post()
  @Idempotent()
  @Operation('Create a keyword alert for nearby share posts', keywordAlertSchema)
  createAlert(
    @UserId() userId: string,
    @NewRecordId() id: string,
    @Body({ schema: createKeywordAlertRequestSchema }) body: CreateKeywordAlertRequest,
  ): Promise<KeywordAlert> {
    return this.alerts.createAlert(userId, id, body);
  }

  @Delete(':id')
  @Idempotent()
  @HttpCode(HttpStatus.NO_CONTENT)
  @Operation('Delete a keyword alert')
  deleteAlert(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    return this.alerts.deleteAlert(userId, id);
  }
}
