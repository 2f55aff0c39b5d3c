import { type ServiceSettings, serviceSettingsSchema } from '@holgabun/contracts/common/settings';
import { Controller, Get } from '@nestjs/common';
import { Operation } from '../../platform/http/route-decorators.ts';
import { SettingsService } from './settings.service.ts';

@Controller('settings')
export class SettingsController {
  constructor(private readonly settings: SettingsService) {}

  @Get()
  @Operation('Get service settings', serviceSettingsSchema)
  getServiceSettings(): Promise<ServiceSettings> {
    return this.settings.getServiceSettings();
  }
}
