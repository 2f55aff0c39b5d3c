import { Readable } from 'node:stream';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../../platform/clock.ts';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { QuotasService } from '../../platform/quotas/quotas.service.ts';
import { PERSONAL_DATA_PROVIDERS } from './personal-data-providers.ts';

const MIN_CHUNK_LENGTH = 16_384;

function isList(value: unknown): value is unknown[] | AsyncIterable<unknown> {
  return Array.isArray(value) || (value instanceof Object && Symbol.asyncIterator in value);
}

async function* serializeSection(section: unknown): AsyncGenerator<string> {
  if (!isList(section)) {
    yield JSON.stringify(section ?? null);
    return;
  }
  let chunk = '[';
  let separator = '';
  for await (const item of section) {
    chunk += separator + JSON.stringify(item);
    separator = ',';
    if (chunk.length >= MIN_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield `${chunk}]`;
}

@Injectable()
export class DataExportService {
  private readonly logger = new Logger(DataExportService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly quotas: QuotasService,
    @Inject(PERSONAL_DATA_PROVIDERS) private readonly providers: PersonalDataProvider[],
  ) {}

  /** Returns the JSON of a `PersonalDataExport`. A failure destroys the stream before its end. */
  async exportPersonalData(userId: string): Promise<Readable> {
    await this.dataSource.transaction((manager) =>
      this.quotas.consumeQuota(manager, userId, 'data_export'),
    );
    const stream = Readable.from(this.serializeExport(userId), { objectMode: false });
    return stream.on('error', (error) =>
      this.logger.error(`export of user ${userId} failed: ${error.message}`),
    );
  }

  /** Reads outside a transaction, which would hold a connection for as long as the download takes. */
  private async *serializeExport(userId: string): AsyncGenerator<string> {
    yield `{"exportedAt":${JSON.stringify(this.clock.now())},"sections":{`;
    let separator = '';
    for (const provider of this.providers) {
      const sections = await provider.exportRecords(this.dataSource.manager, userId);
      for (const [name, section] of Object.entries(sections)) {
        yield `${separator}${JSON.stringify(name)}:`;
        yield* serializeSection(section);
        separator = ',';
      }
    }
    yield '}}';
  }
}
