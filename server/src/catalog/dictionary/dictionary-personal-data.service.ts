import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { PersonalDataProvider } from '../../platform/personal-data-provider.ts';
import { StatusHistoryService } from '../../platform/status-history/status-history.service.ts';
import { toSuggestion } from './dictionary-responses.ts';
import { DictionarySuggestionEntity } from './dictionary-suggestion.entity.ts';

@Injectable()
export class DictionaryPersonalDataService implements PersonalDataProvider {
  constructor(private readonly statusHistory: StatusHistoryService) {}

  async purgeRecords(manager: EntityManager, userId: string): Promise<void> {
    const suggestions = await manager.findBy(DictionarySuggestionEntity, { userId });
    const suggestionIds = suggestions.map((suggestion) => suggestion.id);
    await this.statusHistory.deleteChanges(manager, suggestionIds);
    await manager.delete(DictionarySuggestionEntity, { userId });
  }

  async exportRecords(manager: EntityManager, userId: string): Promise<Record<string, unknown>> {
    const suggestions = await manager.findBy(DictionarySuggestionEntity, { userId });
    return { dictionarySuggestions: suggestions.map(toSuggestion) };
  }
}
