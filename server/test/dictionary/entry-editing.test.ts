import { beforeEach, describe, expect, it } from 'vitest';
import { createResident, listAuditEntries, signInOperator } from '../support/accounts.ts';
import { getSuccessBody } from '../support/api-client.ts';
import { getSortedStatuses } from '../support/concurrency.ts';
import { findEntry, searchEntryNames } from '../support/dictionary.ts';
import { createTestContext, startReplica } from '../support/test-context.ts';

const ENTRIES_PATH = '/operator/dictionary-entries';
const ENTRY_FIELDS = { wasteType: 'bulky', method: '대형폐기물로 신고해요.' };

const testContext = createTestContext();
let operator;
let resident;

beforeEach(async () => {
  operator = await signInOperator(testContext);
  resident = await createResident(testContext);
});

function createEntry(name, apiClient = operator.apiClient) {
  return apiClient.post(ENTRIES_PATH, { ...ENTRY_FIELDS, name });
}

async function updateEntry(name, fields) {
  const { id } = await findEntry(resident.apiClient, name);
  return operator.apiClient.patch(`${ENTRIES_PATH}/${id}`, fields);
}

async function deleteEntry(name) {
  const { id } = await findEntry(resident.apiClient, name);
  return getSuccessBody(operator.apiClient.delete(`${ENTRIES_PATH}/${id}`));
}

async function startReplicaClient() {
  const replica = await startReplica(testContext);
  return replica.apiClient.withHeaders(resident.apiClient.headers);
}

describe('operator entries', () => {
  it('makes a new entry searchable at once', async () => {
    await createEntry('디딜방아');

    expect(await searchEntryNames(resident.apiClient, 'ㄷㄷㅂㅇ')).toEqual(['디딜방아']);
  });

  it('shows Korean text to English readers where the English is missing', async () => {
    await createEntry('베틀');
    const englishClient = resident.apiClient.withHeaders({ 'accept-language': 'en' });

    expect(await findEntry(englishClient, '베틀')).toMatchObject({ name: '베틀', ...ENTRY_FIELDS });
  });

  it('returns the first entry for a repeated Idempotency-Key', async () => {
    const apiClient = operator.apiClient.withHeaders({ 'idempotency-key': 'entry-1' });
    const firstResponse = await createEntry('지게', apiClient);

    const secondResponse = await createEntry('지게', apiClient);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('rejects the name of a starter entry in another spacing', async () => {
    const response = await createEntry('김치 냉장고');

    expect(response.body.fieldErrors.name.code).toBe('DICTIONARY_NAME_TAKEN');
  });

  it('creates one entry for concurrent requests with the same name', async () => {
    const responses = await Promise.all([createEntry('멍석'), createEntry('멍석')]);

    expect(getSortedStatuses(responses)).toEqual([201, 422]);
  });

  it('does not rename an entry to a name that is taken', async () => {
    const response = await updateEntry('문갑', { name: '소파' });

    expect(response.body.code).toBe('DICTIONARY_NAME_TAKEN');
  });

  it('frees the name of a deleted entry', async () => {
    await deleteEntry('벼루');

    const response = await createEntry('벼루');

    expect(response.status).toBe(201);
  });

  it('keeps the fields that an update leaves out', async () => {
    const response = await updateEntry('족자', { wasteType: 'bulky' });

    expect(response.body).toMatchObject({ wasteType: 'bulky', englishName: 'Hanging scroll' });
  });

  it('records a change in the audit log', async () => {
    const { id } = await deleteEntry('주판');

    const entries = await listAuditEntries(operator, 'dictionary_entry');

    expect(entries).toContainEqual(expect.objectContaining({ action: 'delete', targetId: id }));
  });

  it('filters the list by waste type', async () => {
    const response = await operator.apiClient.get(ENTRIES_PATH, { wasteType: 'hazardous' });

    expect(new Set(response.body.items.map((entry) => entry.wasteType))).toEqual(
      new Set(['hazardous']),
    );
  });
});

describe('concurrent edits', () => {
  it('refuses an update of a revision that another operator replaced', async () => {
    await updateEntry('금고', { expectedRevision: 0, method: '문을 열어 두세요.' });

    const response = await updateEntry('금고', { expectedRevision: 0, method: '비워 주세요.' });

    expect(response).toMatchObject({ status: 409, body: { code: 'STALE_WRITE' } });
    expect((await findEntry(resident.apiClient, '금고')).method).toBe('문을 열어 두세요.');
  });

  it('refuses the deletion of a revision that another operator replaced', async () => {
    const { id } = await getSuccessBody(updateEntry('병풍', { method: '접어서 묶어 주세요.' }));

    const response = await operator.apiClient.delete(`${ENTRIES_PATH}/${id}?expectedRevision=0`);

    expect(response).toMatchObject({ status: 409, body: { code: 'STALE_WRITE' } });
  });

  it('accepts the deletion of the current revision', async () => {
    const { id, revision } = await getSuccessBody(createEntry('물레방아'));

    const response = await operator.apiClient.delete(
      `${ENTRIES_PATH}/${id}?expectedRevision=${revision}`,
    );

    expect(response.status).toBe(200);
  });

  it('accepts an update of the current revision', async () => {
    const { revision } = await getSuccessBody(updateEntry('평상', { method: '닦아 주세요.' }));

    const response = await updateEntry('평상', { expectedRevision: revision, aliases: [] });

    expect(response.status).toBe(200);
  });

  it('returns the first result for a repeated update', async () => {
    const request = { expectedRevision: 0, method: '접어서 내놓아요.' };
    const firstResponse = await updateEntry('탁구대', request);

    const secondResponse = await updateEntry('탁구대', request);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });
});

describe('broader items', () => {
  async function getParentName(name) {
    const { id } = await findEntry(resident.apiClient, name);
    const entry = await getSuccessBody(operator.apiClient.get(`${ENTRIES_PATH}/${id}`));
    return entry.parentName;
  }

  it('rejects a new entry whose parent does not exist', async () => {
    const request = { ...ENTRY_FIELDS, name: '연자방아', parentName: '없는 품목' };

    const response = await operator.apiClient.post(ENTRIES_PATH, request);

    expect(response.body.fieldErrors.parentName.code).toBe('DICTIONARY_PARENT_INVALID');
  });

  it.each(['없는 품목', '의자', '식탁 의자'])(
    'rejects %s as the parent of 의자',
    async (parentName) => {
      const response = await updateEntry('의자', { parentName });

      expect(response.body.fieldErrors.parentName.code).toBe('DICTIONARY_PARENT_INVALID');
    },
  );

  it('stores the name of a parent that is given by its alias', async () => {
    const response = await updateEntry('빈백', { parentName: '쇼파' });

    expect(response.body.parentName).toBe('소파');
  });

  it('follows a renamed parent', async () => {
    await updateEntry('캐비닛', { name: '보관용 캐비닛' });

    expect(await getParentName('파일 캐비닛')).toBe('보관용 캐비닛');
  });

  it('removes a deleted parent from its kinds', async () => {
    await deleteEntry('도마');

    expect(await getParentName('플라스틱 도마')).toBeNull();
  });
});

describe('replicas', () => {
  it("lists an operator's edit at once on another replica", async () => {
    const replica = await startReplica(testContext);
    const replicaClient = replica.apiClient.withHeaders(operator.apiClient.headers);
    await createEntry('써레');

    const response = await replicaClient.get(ENTRIES_PATH, { q: '써레' });

    expect(response.body.items[0].name).toBe('써레');
  });

  it('keeps an edit of a starter entry when a server starts', async () => {
    await updateEntry('병풍', { method: '구청에 문의해요.' });

    const replicaClient = await startReplicaClient();

    expect(await findEntry(replicaClient, '병풍')).toMatchObject({ method: '구청에 문의해요.' });
  });

  it('keeps a starter entry deleted when a server starts', async () => {
    const { id } = await deleteEntry('오르골');

    const replicaClient = await startReplicaClient();

    const response = await replicaClient.get(`/dictionary/${id}`);
    expect(response.status).toBe(404);
  });

  it('shows an edit on a replica that is already running', async () => {
    const replicaClient = await startReplicaClient();

    await updateEntry('항아리', { aliases: ['오지그릇독'] });

    await expect.poll(() => searchEntryNames(replicaClient, '오지그릇독')).toEqual(['항아리']);
  });

  it('shows an edit on a replica that lost its pooled database connections', async () => {
    const databaseUrl = new URL(testContext.config.databaseUrl);
    databaseUrl.searchParams.set('application_name', 'replica');
    const replica = await startReplica(testContext, { databaseUrl: databaseUrl.href });
    await testContext.dataSource.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'replica'
         AND query NOT LIKE 'LISTEN%'`,
    );

    await createEntry('도리깨');

    const replicaClient = replica.apiClient.withHeaders(resident.apiClient.headers);
    await expect.poll(() => searchEntryNames(replicaClient, '도리깨')).toEqual(['도리깨']);
  });
});
