import { Controller, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { ApiError } from '../http/api-error.ts';
import { Access, Returns } from '../http/route-decorators.ts';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly dataSource: DataSource) {}

  @Get()
  @Access('public')
  @Returns(healthSchema)
  async checkHealth(): Promise<z.infer<typeof healthSchema>> {
    try {
      await this.dataSource.query('SELECT 1');
      return { status: 'ok' };
    } catch {
      throw new ApiError('SERVICE_UNAVAILABLE', 'the database is unreachable');
    }
  }
}
