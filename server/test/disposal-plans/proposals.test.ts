import { ROOMS } from '@holgabun/contracts/disposal-plans/rooms';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { STARTER_ENTRIES } from '../../src/catalog/dictionary/starter/starter-entries.ts';
import { createResident } from '../support/accounts.ts';
import { BUSAN_ADDRESS, createAddress, SEJONG_ADDRESS } from '../support/addresses.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import { findEntry } from '../support/dictionary.ts';
import { setSejongCalendar } from '../support/districts.ts';
import { createFeeItem } from '../support/fees.ts';
import { createPartner } from '../support/partners.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
let resident;

beforeEach(async () => {
  resident = await createResident(testContext);
});

async function proposeItem(name, { address, deadlineDate = '2027-01-15' } = {}) {
  const { id: addressId } = await createAddress(resident, address);
  const { id: entryIds } = await findEntry(resident.apiClient, name);
  const query = { addressId, deadlineDate, entryIds };
  const proposal = await getSuccessBody(resident.apiClient.get('/disposal-plans/proposal', query));
  return { ...proposal, ...proposal.entries[0] };
}

it('has each entry of the grid in the starter dictionary, under the same names', () => {
  const gridEntries = ROOMS.flatMap((room) => room.entries);

  const starterEntries = gridEntries.map(({ entryId }) => ({
    entryId,
    ...STARTER_ENTRIES.get(entryId),
  }));

  expect(starterEntries).toMatchObject(gridEntries);
});

it('matches a typed list by alias, and reports a name that it does not know', async () => {
  const text = '장농 2, fridge, 책 3상자, 쀍뛟';

  expect(await listItems(resident, '/disposal-plans/item-matches', { text })).toMatchObject([
    { entry: { name: '장롱', englishName: 'Wardrobe' }, qty: 2 },
    { entry: { name: '냉장고' }, qty: 1 },
    { entry: { name: '책' }, qty: 3 },
    { entry: null, name: '쀍뛟' },
  ]);
});

describe('with a partner in Seoul', () => {
  beforeAll(async () => {
    await createPartner(testContext);
    await createFeeItem(testContext);
    await createFeeItem(testContext, { districtCode: '36110' });
  });

  it.each([
    ['소파', ['sale', 'share', 'sticker']],
    ['헌 옷', ['clothes_sale', 'donation', 'share']],
    ['책', ['donation', 'share']],
    ['이불', ['sticker']],
    ['건전지', []],
  ])('proposes for %s the options %j', async (name, optionTypes) => {
    expect(await proposeItem(name)).toMatchObject({ optionTypes });
  });

  it('proposes the last put-out date before the deadline', async () => {
    expect(await proposeItem('소파')).toMatchObject({ putOutDate: '2027-01-14' });
  });

  it('proposes nothing that takes 48 hours for a deadline of tomorrow', async () => {
    expect(await proposeItem('소파', { deadlineDate: '2027-01-08' })).toMatchObject({
      optionTypes: ['share', 'sticker'],
      putOutDate: '2027-01-08',
    });
  });

  it.each([
    ['소파', ['share']],
    ['헌 옷', ['donation', 'share']],
  ])('proposes for %s only %j without partners or a fee table', async (name, optionTypes) => {
    expect(await proposeItem(name, { address: BUSAN_ADDRESS })).toMatchObject({
      optionTypes,
      stickerStatus: 'table_missing',
    });
  });

  it("says that the deadline is before the district's next put-out day", async () => {
    await setSejongCalendar(testContext);

    const proposal = await proposeItem('소파', {
      address: SEJONG_ADDRESS,
      deadlineDate: '2027-01-12',
    });

    expect(proposal).toMatchObject({
      stickerStatus: 'no_put_out_date',
      nextPutOutDate: '2027-01-13',
      optionTypes: ['share'],
    });
  });
});
