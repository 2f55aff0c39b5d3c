import type { NestFastifyApplication } from '@nestjs/platform-fastify';

export function registerPartnerRoute(application: NestFastifyApplication): void {
  void application;
}
