import type { LoggerService } from '@nestjs/common';
import pino, { type LevelWithSilent, type Logger } from 'pino';

// One write for many lines. A process that is killed with SIGKILL loses the last 100 ms of them.
const DESTINATION_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 100 };

/** Database errors carry their query parameters, so only these fields of an error are logged. */
function serializeError(error: unknown): object {
  if (error instanceof Error) {
    return { type: error.name, message: error.message, stack: error.stack };
  }
  return { message: String(error) };
}

export function createLogger(level: LevelWithSilent): Logger {
  return pino(
    { level, serializers: { err: serializeError } },
    pino.destination(DESTINATION_OPTIONS),
  );
}

/** Sends the output of Nest's `Logger` to pino, so that every line is JSON. */
export class NestLoggerAdapter implements LoggerService {
  constructor(private readonly logger: Logger) {}

  log(message: string, context?: string): void {
    this.logger.debug({ context }, message);
  }

  warn(message: string, context?: string): void {
    this.logger.warn({ context }, message);
  }

  error(error: unknown): void {
    this.logger.error({ err: error });
  }
}
