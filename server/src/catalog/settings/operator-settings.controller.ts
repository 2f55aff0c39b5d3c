import {
  type OperatorSettings,
  operatorSettingsSchema,
  type UpdateSettingsRequest,
  updateSettingsRequestSchema,
} from '@holgabun/contracts/common/settings';
import { Body, Get, Patch } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import {
  Operation,
  OperatorController,
  OperatorId,
  RequiresPermission,
} from '../../platform/http/route-decorators.ts';
import { SettingsService } from './settings.service.ts';

@OperatorController('settings')
export class OperatorSettingsController {
  constructor(
    private readonly manager: EntityManager,
    private readonly settings: SettingsService,
  ) {}

  @Get()
  @RequiresPermission('manage_settings')
  @Operation('Get settings', operatorSettingsSchema)
  getSettings(): Promise<OperatorSettings> {
    return this.settings.getSettings(this.manager);
  }

  @Patch()
  @RequiresPermission('manage_settings')
  @Operation('Update settings', operatorSettingsSchema)
  updateSettings(
    @OperatorId() operatorId: string,
    @Body({ schema: updateSettingsRequestSchema }) request: UpdateSettingsRequest,
  ): Promise<OperatorSettings> {
    return this.settings.updateSettings(operatorId, request);
  }
}
