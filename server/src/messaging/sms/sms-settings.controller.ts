import {
  type SmsSettings,
  smsSettingsSchema,
  type UpdateSmsSettingsRequest,
  updateSmsSettingsRequestSchema,
} from '@holgabun/contracts/messaging/sms';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { Operation, UserId } from '../../platform/http/route-decorators.ts';
import { SmsSettingsService } from './sms-settings.service.ts';

@Controller('me/sms-settings')
export class SmsSettingsController {
  constructor(private readonly smsSettings: SmsSettingsService) {}

  @Get()
  @Operation('Get the SMS settings', smsSettingsSchema)
  getSettings(@UserId() userId: string): Promise<SmsSettings> {
    return this.smsSettings.getSettings(userId);
  }

  @Patch()
  @Operation('Change the SMS settings', smsSettingsSchema)
  updateSettings(
    @UserId() userId: string,
    @Body({ schema: updateSmsSettingsRequestSchema }) changes: UpdateSmsSettingsRequest,
  ): Promise<SmsSettings> {
    return this.smsSettings.updateSettings(userId, changes);
  }
}
