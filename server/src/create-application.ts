import 'reflect-metadata';
import { randomUUID } from 'node:crypto';
import fastifyCookie from '@fastify/cookie';
import fastifyMultipart from '@fastify/multipart';
import { MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import {
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import type { Bindings } from 'pino';
import { AppModule } from './app.module.ts';
import type { ApplicationDependencies } from './core.module.ts';
import { registerPermitRelease } from './platform/http/concurrency-limiter.ts';
import { ErrorFilter, MAX_JSON_BODY_BYTES, sendError } from './platform/http/error.filter.ts';
import { registerJsonBodyParser } from './platform/http/json-body.ts';
import { registerRequestHooks } from './platform/http/request-hooks.ts';
import { SchemaValidationPipe } from './platform/http/validation.ts';
import { createLogger, NestLoggerAdapter } from './platform/logging/logger.ts';

// Without it, a stalled upload would keep one of its account's permits indefinitely.
const REQUEST_RECEIVE_TIMEOUT_MS = 2 * MINUTE_MS;

/** Builds the application. Production, development and tests differ only in `dependencies`. */
export async function createApplication(
  dependencies: ApplicationDependencies,
): Promise<NestFastifyApplication> {
  const { config, clock } = dependencies;
  const logger = createLogger(config.logLevel);
  const adapter = new FastifyAdapter({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    // Fastify's default also passes a level and serializers, which makes pino rebuild the logger.
    childLoggerFactory: (parentLogger: FastifyBaseLogger, bindings: Bindings) =>
      parentLogger.child(bindings),
    genReqId: () => randomUUID(),
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    bodyLimit: MAX_JSON_BODY_BYTES,
    // The router refuses a malformed URL before Nest's filter can run.
    frameworkErrors: (error: Error, _request: FastifyRequest, reply: FastifyReply) =>
      sendError(reply, error),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
  });
  const application = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(dependencies),
    adapter,
    {
      logger: new NestLoggerAdapter(logger),
      abortOnError: false,
      // Fastify parses JSON itself. Nest's parsers would add URL-encoded forms, which no route accepts.
      bodyParser: false,
    },
  );

  await application.register(fastifyCookie);
  await application.register(fastifyMultipart);
  registerJsonBodyParser(adapter.getInstance());
  registerPermitRelease(adapter.getInstance());
  registerRequestHooks(adapter.getInstance(), config, clock);
  // A flush ends with fsync, which fails on a pipe after the lines are written.
  adapter.getInstance().addHook('onClose', (_instance, done) => logger.flush(() => done()));
  application.useGlobalPipes(new SchemaValidationPipe());
  application.useGlobalFilters(new ErrorFilter());
  return application;
}
