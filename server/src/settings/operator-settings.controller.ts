import {
  type OperatorSettings,
  operatorSettingsSchema,
  type UpdateSettingsRequest,
  updateSettingsRequestSchema,
} from '@holgabun/contracts/settings';
import { Body, Get, Patch } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { OperatorController, OperatorId, Returns } from '../http/route-decorators.ts';
import { SettingsService } from './settings.service.ts';

@OperatorController('settings')
export class OperatorSettingsController {
  constructor(
    private readonly manager: EntityManager,
    private readonly settings: SettingsService,
  ) {}

  @Get()
  @Returns(operatorSettingsSchema)
  getSettings(): Promise<OperatorSettings> {
    return this.settings.getSettings(this.manager);
  }

  @Patch()
  @Returns(operatorSettingsSchema)
  updateSettings(
    @OperatorId() operatorId: string,
    @Body({ schema: updateSettingsRequestSchema }) request: UpdateSettingsRequest,
  ): Promise<OperatorSettings> {
    return this.settings.updateSettings(operatorId, request);
  }
}
