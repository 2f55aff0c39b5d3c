import { type ServiceSettings, serviceSettingsSchema } from '@holgabun/contracts/settings';
import { Controller, Get } from '@nestjs/common';
import { Returns } from '../http/route-decorators.ts';
import { SettingsService } from './settings.service.ts';

@Controller('settings')
export class SettingsController {
  constructor(private readonly settings: SettingsService) {}

  @Get()
  @Returns(serviceSettingsSchema)
  getServiceSettings(): Promise<ServiceSettings> {
    return this.settings.getServiceSettings();
  }
}
