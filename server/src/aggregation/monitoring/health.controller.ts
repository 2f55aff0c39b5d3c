import { Controller, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { ApiError } from '../../platform/http/api-error.ts';
import { Access, Operation } from '../../platform/http/route-decorators.ts';
import { MediaStorage } from '../../platform/media/media-storage.service.ts';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(
    private readonly dataSource: DataSource,
    private readonly mediaStorage: MediaStorage,
  ) {}

  @Get()
  @Access('public')
  @Operation('Check readiness', healthSchema)
  async checkHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.mediaStorage.assertAvailable();
    try {
      await this.dataSource.query('SELECT 1');
      return { status: 'ok' };
    } catch {
      throw new ApiError('SERVICE_UNAVAILABLE', 'the database is unreachable');
    }
  }
}
