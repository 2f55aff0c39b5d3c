import path from 'node:path';
import { Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { registerDashboardFiles } from './dashboard-files.ts';

const EXPORT_DIRECTORY = path.resolve(import.meta.dirname, '../../../../operator-dashboard/out');

/** Serves the operator dashboard from the API's origin, which its SameSite cookie requires. */
@Module({})
export class DashboardModule implements OnModuleInit {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  onModuleInit(): void {
    registerDashboardFiles(this.adapterHost.httpAdapter.getInstance(), EXPORT_DIRECTORY);
  }
}
