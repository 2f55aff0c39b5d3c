import { beforeEach, describe, expect, it } from 'vitest';
import { DictionaryPersonalDataService } from '../../src/catalog/dictionary/dictionary-personal-data.service.ts';
import { createResident, signInOperator } from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { findEntry } from '../support/dictionary.ts';
import { bindDataProvider } from '../support/personal-data.ts';
import { createTestContext } from '../support/test-context.ts';

const SUGGESTIONS_PATH = '/operator/dictionary-suggestions';

const testContext = createTestContext();
const personalData = bindDataProvider(testContext, DictionaryPersonalDataService);
let operator;
let resident;

beforeEach(async () => {
  operator = await signInOperator(testContext);
  resident = await createResident(testContext);
});

function postSuggestion(name = '다듬잇돌') {
  return resident.apiClient.post('/dictionary/suggestions', { name });
}

async function listPendingIds() {
  const items = await listItems(operator, SUGGESTIONS_PATH, {
    status: 'pending',
    limit: 100,
  });
  return items.map((suggestion) => suggestion.id);
}

describe('suggestions', () => {
  it('puts a suggestion in the operator queue', async () => {
    const suggestion = await getSuccessBody(postSuggestion());

    expect(await listPendingIds()).toContain(suggestion.id);
  });

  it('rejects a blank name', async () => {
    const response = await postSuggestion('  ');

    expect(response.body.fieldErrors.name.code).toBe('REQUIRED');
  });

  it('accepts 20 of 21 concurrent suggestions', async () => {
    const responses = await runConcurrently(21, () => postSuggestion());

    expect(responses.flatMap((response) => response.body.code ?? [])).toEqual([
      'SUGGESTION_LIMIT_REACHED',
    ]);
  });

  it('notifies the resident of the entry when a suggestion is accepted', async () => {
    const suggestion = await getSuccessBody(postSuggestion());
    const entry = await findEntry(resident.apiClient, '절구');

    await operator.apiClient.post(`${SUGGESTIONS_PATH}/${suggestion.id}/accept`, {
      entryId: entry.id,
    });

    const response = await resident.apiClient.get('/notifications');
    expect(response.body.items).toMatchObject([
      { type: 'dictionary_suggestion_accepted', recordId: entry.id, params: { itemName: '절구' } },
    ]);
  });

  it('does not accept a suggestion with an unknown entry', async () => {
    const suggestion = await getSuccessBody(postSuggestion());

    const response = await operator.apiClient.post(`${SUGGESTIONS_PATH}/${suggestion.id}/accept`, {
      entryId: suggestion.id,
    });

    expect(response.status).toBe(404);
  });

  it('removes a dismissed suggestion from the queue', async () => {
    const suggestion = await getSuccessBody(postSuggestion());

    await operator.apiClient.post(`${SUGGESTIONS_PATH}/${suggestion.id}/dismiss`);

    expect(await listPendingIds()).not.toContain(suggestion.id);
  });

  it('rejects a second decision', async () => {
    const suggestion = await getSuccessBody(postSuggestion());
    await operator.apiClient.post(`${SUGGESTIONS_PATH}/${suggestion.id}/dismiss`);

    const response = await operator.apiClient.post(`${SUGGESTIONS_PATH}/${suggestion.id}/dismiss`);

    expect(response.status).toBe(409);
  });
});

describe('personal data', () => {
  it('exports the suggestions of the user', async () => {
    await postSuggestion();

    const records = await personalData.exportRecords(resident);

    expect(records).toMatchObject({ dictionarySuggestions: [{ name: '다듬잇돌' }] });
  });

  it('purges the suggestions of the user', async () => {
    const suggestion = await getSuccessBody(postSuggestion());

    await personalData.purgeRecords(resident);

    expect(await listPendingIds()).not.toContain(suggestion.id);
  });
});
