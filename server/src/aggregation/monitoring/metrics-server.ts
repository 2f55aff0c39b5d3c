import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import createFastify, { type FastifyListenOptions } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { EntityManager } from 'typeorm';
import { queryRow } from '../../platform/database/sql.ts';
import { OVERDUE_REFUND_SQL } from '../../billing/payments/refund-sql.ts';
import { providerFailureCounter } from '../../platform/providers/provider-client.ts';

const DATABASE_GAUGES = [
  {
    name: 'holgabun_stuck_payments',
    help: 'Payments that have had no result from the gateway for an hour.',
    sql: `SELECT count(*) FROM payments WHERE status = 'pending' AND "createdAt" < now() - interval '1 hour'`,
  },
  {
    name: 'holgabun_stuck_refunds',
    help: 'Pending refunds with a failed attempt.',
    sql: `SELECT count(*) FROM refunds WHERE ${OVERDUE_REFUND_SQL}`,
  },
  {
    name: 'holgabun_queued_jobs',
    help: 'Jobs that are queued, running or waiting for a retry.',
    sql: 'SELECT count(*) FROM graphile_worker.jobs WHERE attempts < max_attempts',
  },
];

function createRegistry(application: NestFastifyApplication): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registry.registerMetric(providerFailureCounter);

  for (const { name, help, sql } of DATABASE_GAUGES) {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [registry],
      collect: async () => {
        const { count } = await queryRow<{ count: number }>(application.get(EntityManager), sql);
        gauge.set(count);
      },
    });
  }

  const requestDuration = new Histogram({
    name: 'holgabun_http_request_duration_seconds',
    help: 'Response time by route.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const fastify = application.getHttpAdapter().getInstance();
  fastify.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unknown',
      status: reply.statusCode,
    };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });
  return registry;
}

/** Serves Prometheus metrics on their own port. Call it before `application` listens. */
export async function startMetricsServer(
  application: NestFastifyApplication,
  address: FastifyListenOptions,
): Promise<void> {
  const registry = createRegistry(application);
  const server = createFastify();
  server.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  application
    .getHttpAdapter()
    .getInstance()
    .addHook('onClose', () => server.close());
  await server.listen(address);
}
