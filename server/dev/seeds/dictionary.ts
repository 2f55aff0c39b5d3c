import { randomUUID } from 'node:crypto';
import { SuggestionsService } from '../../src/catalog/dictionary/suggestions.service.ts';
import { getSampleUserId, type SeedContext } from './seed-context.ts';

const SAMPLE_SUGGESTIONS = [
  { name: '디딜방아', note: '할머니 댁을 정리하다 나왔어요. 20kg쯤 돼요.' },
  { name: '도예 물레', note: '' },
];

export async function seedDictionary(context: SeedContext): Promise<void> {
  const suggestions = context.application.get(SuggestionsService);
  const userId = await getSampleUserId(context, 'resident');
  for (const request of SAMPLE_SUGGESTIONS) {
    await suggestions.createSuggestion(userId, randomUUID(), request);
  }
}
