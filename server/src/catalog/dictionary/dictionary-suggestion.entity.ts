import {
  SUGGESTION_STATUS_TRANSITIONS,
  type SuggestionStatus,
} from '@holgabun/contracts/catalog/dictionary-suggestions';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Lifecycle } from '../../platform/status-history/status-history.service.ts';

@Entity('dictionary_suggestions')
@Index('dictionary_suggestions_newest', ['createdAt', 'id'])
@Index('dictionary_suggestions_by_status', ['status', 'createdAt', 'id'])
@Index('dictionary_suggestions_by_user', ['userId', 'createdAt'])
export class DictionarySuggestionEntity {
  @PrimaryColumn('uuid') id: string;
  @Column('uuid') @ForeignKey('users') userId: string;
  @Column('text') name: string;
  @Column('text') note: string;
  @Column('text') status: SuggestionStatus;
  /** Not a foreign key, because a starter entry has no row. */
  @Column('uuid', { nullable: true }) entryId: string | null;
  @Column('timestamptz') createdAt: Date;
}

export const SUGGESTION_LIFECYCLE: Lifecycle<DictionarySuggestionEntity> = {
  entity: DictionarySuggestionEntity,
  transitions: SUGGESTION_STATUS_TRANSITIONS,
  skipsListeners: true,
};
