import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { processInBatches } from '../database/batches.ts';
import { queryRows } from '../database/sql.ts';
import { MediaStorage } from '../media/media-storage.service.ts';
import { EncryptionService } from './encryption.service.ts';

const ENCRYPTED_COLUMN_PREFIX = 'encrypted';
const ENCRYPTED_FILE_EXTENSION = '.enc';

/** Encrypts stored data again with the current key. It finds the columns and files by their names. */
@Injectable()
export class KeyRotationService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly encryption: EncryptionService,
    private readonly mediaStorage: MediaStorage,
  ) {}

  /** Returns the number of values and files that an older key had encrypted. */
  async rotateKeys(): Promise<number> {
    const encryptedColumns = this.dataSource.entityMetadatas
      .flatMap((entity) => entity.columns)
      .filter((column) => column.databaseName.startsWith(ENCRYPTED_COLUMN_PREFIX));

    let rotatedCount = await this.rotateFiles();
    for (const column of encryptedColumns) {
      rotatedCount += await this.rotateColumn(column.entityMetadata.tableName, column.databaseName);
    }
    return rotatedCount;
  }

  private async rotateColumn(table: string, column: string): Promise<number> {
    let rotatedCount = 0;
    await processInBatches(this.dataSource, async (manager, batchSize) => {
      // A locked row keeps its ctid, which identifies it whatever the table's primary key is.
      const rows = await queryRows<{ ctid: string; value: Buffer }>(
        manager,
        `SELECT ctid, "${column}" AS value FROM "${table}"
         WHERE position($1 IN "${column}") <> 1 LIMIT $2 FOR NO KEY UPDATE`,
        [this.encryption.getCurrentKeyId(), batchSize],
      );
      for (const { ctid, value } of rows) {
        await manager.query(`UPDATE "${table}" SET "${column}" = $2 WHERE ctid = $1`, [
          ctid,
          this.reencryptValue(value),
        ]);
      }
      rotatedCount += rows.length;
      return rows.length;
    });
    return rotatedCount;
  }

  private async rotateFiles(): Promise<number> {
    let rotatedCount = 0;
    for (const key of await this.mediaStorage.listFiles(ENCRYPTED_FILE_EXTENSION)) {
      const bytes = await this.mediaStorage.readFile(key);
      if (bytes && bytes.indexOf(this.encryption.getCurrentKeyId()) !== 0) {
        await this.mediaStorage.writeFile(key, this.reencryptValue(bytes));
        rotatedCount += 1;
      }
    }
    return rotatedCount;
  }

  private reencryptValue(encrypted: Buffer): Buffer {
    return this.encryption.encrypt(this.encryption.decrypt(encrypted));
  }
}
