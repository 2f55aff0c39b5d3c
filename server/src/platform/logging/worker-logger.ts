import { Logger } from '@nestjs/common';
import { Logger as WorkerLogger } from 'graphile-worker';

/** Forwards graphile-worker's warnings and errors without their metadata, which holds job payloads. */
export const workerLogger = new WorkerLogger(() => (level, message) => {
  if (level === 'error' || level === 'warning') {
    Logger.warn(message, 'Jobs');
  }
});
