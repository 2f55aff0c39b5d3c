import type { EntryFields } from '@holgabun/contracts/catalog/dictionary';
import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** An entry that an operator added, edited or deleted. It replaces the starter entry with its id. */
@Entity('dictionary_entries')
@Index('dictionary_entries_by_name', ['normalizedName'], { unique: true, where: 'NOT "isDeleted"' })
@Index('dictionary_entries_by_revision', ['revision'])
export class DictionaryEntryEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('text') normalizedName: string;
  @Column('jsonb') fields: EntryFields;
  @Column('boolean') isDeleted: boolean;
  /** Each change takes the next number, so the highest one identifies the state of the table. */
  @Column('integer') revision: number;
}
