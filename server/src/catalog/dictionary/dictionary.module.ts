import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../../identity/audit-log/audit-log.module.ts';
import { NotificationsModule } from '../../messaging/notifications/notifications.module.ts';
import { StatusHistoryModule } from '../../platform/status-history/status-history.module.ts';
import { DictionaryCache } from './dictionary-cache.service.ts';
import { DictionaryEntryEntity } from './dictionary-entry.entity.ts';
import { DictionaryPersonalDataService } from './dictionary-personal-data.service.ts';
import { DictionarySuggestionEntity } from './dictionary-suggestion.entity.ts';
import { DictionaryController } from './dictionary.controller.ts';
import { DictionaryService } from './dictionary.service.ts';
import { EntryEditorService } from './entry-editor.service.ts';
import { OperatorEntriesController } from './operator-entries.controller.ts';
import { OperatorSuggestionsController } from './operator-suggestions.controller.ts';
import { SuggestionsService } from './suggestions.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([DictionaryEntryEntity, DictionarySuggestionEntity]),
    AuditLogModule,
    NotificationsModule,
    StatusHistoryModule,
  ],
  controllers: [DictionaryController, OperatorEntriesController, OperatorSuggestionsController],
  providers: [
    DictionaryCache,
    DictionaryPersonalDataService,
    DictionaryService,
    EntryEditorService,
    SuggestionsService,
  ],
  exports: [DictionaryCache, DictionaryPersonalDataService, DictionaryService],
})
export class DictionaryModule {}
