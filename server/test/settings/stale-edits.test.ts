import { beforeEach, describe, expect, it } from 'vitest';
import { signInOperator } from '../support/accounts.ts';
import { getSuccessBody } from '../support/api-client.ts';
import { SEJONG_CALENDAR, SEJONG_PATH } from '../support/districts.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
let apiClient;

beforeEach(async () => {
  ({ apiClient } = await signInOperator(testContext));
});

async function createOperatorAndGetPath() {
  const { id } = await signInOperator(testContext, { role: 'support' });
  return `/operator/accounts/${id}`;
}

describe.each([
  {
    record: 'a calendar',
    method: 'put',
    getPath: () => `${SEJONG_PATH}/calendar`,
    buildFields: (version) => ({ ...SEJONG_CALENDAR, closedDates: [`2027-02-0${version}`] }),
  },
  {
    record: 'a district',
    method: 'patch',
    getPath: () => SEJONG_PATH,
    buildFields: (version) => ({ notice: `안내 ${version}` }),
  },
  {
    record: 'the settings',
    method: 'patch',
    getPath: () => '/operator/settings',
    buildFields: (version) => ({ clothesRatePerKg: version * 100 }),
  },
  {
    record: 'an operator',
    method: 'patch',
    getPath: createOperatorAndGetPath,
    buildFields: (version) => ({ name: `상담원 ${version}` }),
  },
])('after an edit of $record', ({ method, getPath, buildFields }) => {
  let path;
  let originalRecord;
  let editedRecord;

  function saveVersion(version, expectedFields) {
    return apiClient[method](path, { ...buildFields(version), expectedFields });
  }

  beforeEach(async () => {
    path = await getPath();
    originalRecord = await getSuccessBody(saveVersion(1));
    editedRecord = await getSuccessBody(saveVersion(2, originalRecord));
  });

  it('refuses another edit that is based on the original', async () => {
    const response = await saveVersion(3, originalRecord);

    expect(response).toMatchObject({ status: 409, body: { code: 'STALE_WRITE' } });
  });

  it('accepts a repeat of the edit', async () => {
    expect((await saveVersion(2, originalRecord)).body).toEqual(editedRecord);
  });

  it('accepts another edit that is based on the result', async () => {
    expect((await saveVersion(3, editedRecord)).body).toMatchObject(buildFields(3));
  });
});

it('keeps both of two concurrent edits that change different fields', async () => {
  const expectedFields = await getSuccessBody(apiClient.get(SEJONG_PATH));
  await apiClient.patch(SEJONG_PATH, { notice: '폭설로 늦어져요', expectedFields });

  const response = await apiClient.patch(SEJONG_PATH, { putOutHours: '20시 이후', expectedFields });

  expect(response.body).toMatchObject({ notice: '폭설로 늦어져요', putOutHours: '20시 이후' });
});
