import { randomUUID } from 'node:crypto';
import {
  access,
  constants,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Config } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';

/** The server builds both parts from ids and constants, never from a request's text. */
export interface MediaKey {
  collection: string;
  fileName: string;
}

/** Files under `MEDIA_DIRECTORY`, which all replicas share. */
@Injectable()
export class MediaStorage implements OnModuleInit {
  private isContentRequired = false;

  constructor(
    private readonly config: Config,
    private readonly dataSource: DataSource,
  ) {}

  /** Once a file is stored, a missing directory is a lost volume, and a new one would hide that. */
  async onModuleInit(): Promise<void> {
    if (!(await this.hasStoredFiles())) {
      await mkdir(this.config.mediaDirectory, { recursive: true });
    }
  }

  /**
   * Treats an empty directory as an unmounted volume if the database references files. The
   * benchmark does not call it, because its generated photo rows have no files.
   */
  async requireStoredFiles(): Promise<void> {
    this.isContentRequired = await this.hasStoredFiles();
  }

  async assertAvailable(): Promise<void> {
    try {
      await access(this.config.mediaDirectory, constants.R_OK | constants.W_OK);
    } catch {
      throw new ApiError('SERVICE_UNAVAILABLE', 'MEDIA_DIRECTORY is missing or not writable');
    }
    if (this.isContentRequired && (await readdir(this.config.mediaDirectory)).length === 0) {
      throw new ApiError(
        'SERVICE_UNAVAILABLE',
        'MEDIA_DIRECTORY is empty, but the database references files',
      );
    }
  }

  /** Writes through a temporary file, so that a crash never leaves half of a file. */
  async writeFile(key: MediaKey, bytes: Buffer): Promise<void> {
    await this.assertAvailable();
    const filePath = this.getPath(key);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    await mkdir(path.dirname(filePath), { recursive: true });
    try {
      await writeFile(temporaryPath, bytes, { flush: true, mode: 0o600 });
      await rename(temporaryPath, filePath);
    } catch (error) {
      // No purge knows `temporaryPath`, and it can hold an ID photo.
      await rm(temporaryPath, { force: true });
      throw error;
    }
  }

  /** Returns null for a file that does not exist. */
  async readFile(key: MediaKey): Promise<Buffer | null> {
    try {
      return await readFile(this.getPath(key));
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ENOENT') {
        await this.assertAvailable();
        return null;
      }
      throw error;
    }
  }

  async deleteFile(key: MediaKey): Promise<void> {
    await this.assertAvailable();
    await rm(this.getPath(key), { force: true });
  }

  async listFiles(extension: string): Promise<MediaKey[]> {
    await this.assertAvailable();
    const relativePaths = await readdir(this.config.mediaDirectory, { recursive: true });
    return relativePaths
      .filter((relativePath) => relativePath.endsWith(extension))
      .map((relativePath) => ({
        collection: path.dirname(path.dirname(relativePath)),
        fileName: path.basename(relativePath),
      }));
  }

  private async hasStoredFiles(): Promise<boolean> {
    const { manager } = this.dataSource;
    return (await manager.exists('photos')) || manager.exists('partner_documents');
  }

  /** The first two characters of the name pick a subdirectory, which keeps directories small. */
  private getPath({ collection, fileName }: MediaKey): string {
    return path.join(this.config.mediaDirectory, collection, fileName.slice(0, 2), fileName);
  }
}
