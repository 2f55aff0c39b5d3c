import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { requestDeletion } from '../support/account-deletion.ts';
import { createResident, generatePhone, signInOperator } from '../support/accounts.ts';
import { getSuccessBody } from '../support/api-client.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { createConstructionReport } from '../support/construction.ts';
import { createPaidOrder } from '../support/orders.ts';
import { createApplicant } from '../support/partners.ts';
import { createTestContext, TEST_START_INSTANT } from '../support/test-context.ts';

const testContext = createTestContext();
let operator;
let resident;
let order;

beforeAll(async () => {
  testContext.clock.moveTo(TEST_START_INSTANT);
  operator = await signInOperator(testContext, { role: 'support' });
  resident = await createResident(testContext, { displayName: '박순자', phone: '01098764321' });
  order = await createPaidOrder(testContext, resident);
});

function findMatches(q) {
  return getSuccessBody(operator.apiClient.get('/operator/search', { q }));
}

async function findUserIds(q) {
  return (await findMatches(q)).users.map((user) => user.userId);
}

async function findRecordIds(q) {
  return (await findMatches(q)).records.map(({ record }) => record.id);
}

describe('users', () => {
  it.each([
    '01098764321',
    '010-9876-4321',
    '010 9876 4321',
    '010.9876.4321',
    '(010) 9876-4321',
    '+82 10-9876-4321',
    '821098764321',
    '０１０９８７６４３２１',
    '9876-4321',
    '4321',
    '박순자',
    '박 순자',
    '박순',
    '순자',
    '박순자'.normalize('NFD'),
    '박순자 4321',
  ])('finds a user by %s', async (q) => {
    expect(await findUserIds(q)).toEqual([resident.id]);
  });

  it.each(['박순자 0000', '이순자 4321', '%', '_', '\\', "'", '321'])(
    'finds no user by %s',
    async (q) => {
      expect(await findUserIds(q)).toEqual([]);
    },
  );

  it('ignores the case of a Latin name', async () => {
    const user = await createResident(testContext, { displayName: 'Mary Jones' });

    expect(await findUserIds('JONES')).toEqual([user.id]);
  });

  it('finds a user by a former number', async () => {
    const user = await createResident(testContext);
    await operator.apiClient.post(`/operator/users/${user.id}/reattach`, {
      phone: generatePhone(),
    });

    expect(await findUserIds(user.phone)).toEqual([user.id]);
  });

  it('does not find a user who requested deletion', async () => {
    const user = await createResident(testContext);
    await requestDeletion(user);

    expect(await findUserIds(user.phone)).toEqual([]);
  });

  it('marks a result of more than 50 users as truncated', async () => {
    await runConcurrently(51, () => createResident(testContext, { displayName: '김민수' }));

    expect(await findMatches('김민수')).toMatchObject({ users: { length: 50 }, isTruncated: true });
  });
});

describe('partners', () => {
  beforeAll(async () => {
    await createApplicant(testContext, { businessName: '(주)번개 용달', businessNo: '1208147521' });
  });

  it.each(['번개용달', '번개', '120-81-47521', '1208147521'])(
    'finds a partner by %s',
    async (q) => {
      expect((await findMatches(q)).users).toMatchObject([{ businessName: '(주)번개 용달' }]);
    },
  );
});

describe('records', () => {
  it('finds an order by any part of its number that has four digits', async () => {
    const parts = fc
      .tuple(fc.integer({ min: 0, max: 8 }), fc.integer({ min: 8, max: 12 }))
      .map(([start, end]) => order.reservationNo.slice(start, end))
      .filter((part) => /\d{4}/.test(part));

    await fc.assert(
      fc.asyncProperty(parts, async (part) => {
        expect(await findRecordIds(part)).toEqual([order.id]);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('ignores the case and the separators of a reservation number', async () => {
    const groups = order.reservationNo.toLowerCase().match(/.{4}/g);

    expect(await findRecordIds(groups.join('-'))).toEqual([order.id]);
  });

  it('does not find an order by its digits after another district’s letters', async () => {
    expect(await findRecordIds(`ZZZZ${order.reservationNo.slice(4)}`)).toEqual([]);
  });

  it('finds a construction report by its number', async () => {
    const report = await createConstructionReport(resident);

    expect(await findRecordIds(report.reportNo.toLowerCase())).toEqual([report.id]);
  });
});
