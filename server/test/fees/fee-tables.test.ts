import { beforeEach, describe, expect, it } from 'vitest';
import { createResident, listAuditEntries, signInOperator } from '../support/accounts.ts';
import { listItems } from '../support/api-client.ts';
import { createFeeItem, formatFeeRows } from '../support/fees.ts';
import { createTestContext, startReplica } from '../support/test-context.ts';

const testContext = createTestContext();
const GANGNAM = { districtCode: '11680' };
let resident;
let operator;

beforeEach(async () => {
  await testContext.dataSource.query('DELETE FROM fee_items');
  resident = await createResident(testContext);
  operator = await signInOperator(testContext);
});

function listGangnamItems() {
  return listItems(resident, '/fee-items', GANGNAM);
}

describe('GET /fee-items', () => {
  it('lists only the district’s items, by name and then by fee', async () => {
    await createFeeItem(testContext, { itemName: '의자', sizeLabel: '1인용', feeKrw: 2000 });
    await createFeeItem(testContext);
    await createFeeItem(testContext, { sizeLabel: '1인용', feeKrw: 3000 });
    await createFeeItem(testContext, { districtCode: '11440' });

    expect(formatFeeRows(await listGangnamItems())).toEqual([
      '가구류|쇼파|1인용|3000',
      '가구류|쇼파|3인용|7000',
      '가구류|의자|1인용|2000',
    ]);
  });

  it('marks the rows of an item that has several fees', async () => {
    await createFeeItem(testContext, { sizeLabel: '1인용', feeKrw: 3000 });
    await createFeeItem(testContext, { feeKrw: 7000 });
    await createFeeItem(testContext, { feeKrw: 9000 });

    const items = await listGangnamItems();

    expect(items.map((item) => item.hasSeveralFees)).toEqual([false, true, true]);
  });

  it('adds what the dictionary knows about an item', async () => {
    await createFeeItem(testContext, { itemName: '냉장고', sizeLabel: '500L 이상' });

    expect(await listGangnamItems()).toMatchObject([
      { englishName: 'Refrigerator', isAppliance: true },
    ]);
  });

  it('adds the size fields', async () => {
    await createFeeItem(testContext, { sizeLabel: '폭 0.9m 이상' });

    expect(await listGangnamItems()).toMatchObject([
      {
        sizeRanges: [{ unit: 'cm', min: 90, max: null }],
        isSurcharge: false,
        englishSizeLabel: 'Width 0.9 m or more',
      },
    ]);
  });

  it('responds with 304 while the table is unchanged', async () => {
    await createFeeItem(testContext);
    const { headers } = await resident.apiClient.get('/fee-items', GANGNAM);

    const response = await resident.apiClient
      .withHeaders({ 'if-none-match': headers.get('etag') })
      .get('/fee-items', GANGNAM);

    expect(response.status).toBe(304);
  });

  it('sends the new table to the holder of an older ETag', async () => {
    const feeItem = await createFeeItem(testContext);
    const { headers } = await resident.apiClient.get('/fee-items', GANGNAM);
    await operator.apiClient.patch(`/operator/fee-items/${feeItem.id}`, { feeKrw: '8,000' });

    const response = await resident.apiClient
      .withHeaders({ 'if-none-match': headers.get('etag') })
      .get('/fee-items', GANGNAM);

    expect(formatFeeRows(response.body.items)).toEqual(['가구류|쇼파|3인용|8000']);
  });

  it('shows an edit at once on a replica that has served the table', async () => {
    const feeItem = await createFeeItem(testContext);
    const replicaResident = await createResident(await startReplica(testContext));
    await listItems(replicaResident, '/fee-items', GANGNAM);

    await operator.apiClient.patch(`/operator/fee-items/${feeItem.id}`, { feeKrw: 8000 });

    const items = await listItems(replicaResident, '/fee-items', GANGNAM);
    expect(formatFeeRows(items)).toEqual(['가구류|쇼파|3인용|8000']);
  });

  it('drops a deleted item from a table that it has served', async () => {
    await createFeeItem(testContext, { itemName: '의자' });
    const feeItem = await createFeeItem(testContext);
    await listGangnamItems();

    await operator.apiClient.delete(`/operator/fee-items/${feeItem.id}`);

    expect(await listGangnamItems()).toMatchObject([{ itemName: '의자' }]);
  });

  it('shows a row that replaced another in a table that it has served', async () => {
    const feeItem = await createFeeItem(testContext);
    await listGangnamItems();

    await operator.apiClient.delete(`/operator/fee-items/${feeItem.id}`);
    await createFeeItem(testContext, { itemName: '의자' });

    expect(await listGangnamItems()).toMatchObject([{ itemName: '의자' }]);
  });

  it('applies a dictionary edit to a table that it has served', async () => {
    await createFeeItem(testContext, { itemName: '똠방틀' });
    await listGangnamItems();

    await operator.apiClient.post('/operator/dictionary-entries', {
      name: '똠방틀',
      englishName: 'Drying frame',
      wasteType: 'bulky',
      method: '신고 후 내놓아요.',
    });

    expect(await listGangnamItems()).toMatchObject([{ englishName: 'Drying frame' }]);
  });
});

describe('operator fee tables', () => {
  const NEW_ITEM = {
    ...GANGNAM,
    category: '가구류',
    itemName: '의자',
    sizeLabel: '',
    feeKrw: 2000,
  };

  it('shows a typed item to residents', async () => {
    await operator.apiClient.post('/operator/fee-items', NEW_ITEM);

    expect(formatFeeRows(await listGangnamItems())).toEqual(['가구류|의자||2000']);
  });

  it.each([
    ['feeKrw', -1],
    ['feeKrw', 1_000_001],
    ['itemName', ' '],
    ['districtCode', '41135'],
  ])('rejects %s of %j', async (field, value) => {
    const response = await operator.apiClient.post('/operator/fee-items', {
      ...NEW_ITEM,
      [field]: value,
    });

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('removes a deleted item', async () => {
    const feeItem = await createFeeItem(testContext);

    await operator.apiClient.delete(`/operator/fee-items/${feeItem.id}`);

    expect(await listGangnamItems()).toEqual([]);
  });

  it('audits an edit', async () => {
    const feeItem = await createFeeItem(testContext);

    await operator.apiClient.patch(`/operator/fee-items/${feeItem.id}`, { feeKrw: 8000 });

    const entries = await listAuditEntries(operator, 'fee_item');
    expect(entries.filter((entry) => entry.targetId === feeItem.id)).toMatchObject([
      { action: 'update', details: { feeKrw: 8000 } },
    ]);
  });

  it.each([
    ['official', 1],
    ['sample', 1],
    ['missing', 228],
  ])('filters districts by the status %s', async (status, districtCount) => {
    await createFeeItem(testContext);
    await createFeeItem(testContext, { districtCode: '11440', isSample: true });

    const response = await operator.apiClient.get('/operator/fee-tables', { status });

    expect(response.body.items).toHaveLength(districtCount);
  });

  it('exports UTF-8 with a byte order mark', async () => {
    await createFeeItem(testContext);

    const response = await operator.apiClient.get('/operator/fee-tables/11680/export');

    expect(response.body.toString()).toBe(
      '\ufeff시도명,시군구명,대형폐기물구분명,대형폐기물명,대형폐기물규격,수수료\r\n서울특별시,강남구,가구류,쇼파,3인용,7000\r\n',
    );
  });

  it('exports a formula as text', async () => {
    await createFeeItem(testContext, { sizeLabel: '=1+1' });

    const response = await operator.apiClient.get('/operator/fee-tables/11680/export');

    expect(response.body.toString()).toContain("서울특별시,강남구,가구류,쇼파,'=1+1,7000\r\n");
  });

  it('imports its own export without a change', async () => {
    await createFeeItem(testContext, { sizeLabel: '=1+1' });
    await createFeeItem(testContext, { itemName: '텔레비전, TV', sizeLabel: '42" 이상' });
    const { body: bytes } = await operator.apiClient.get('/operator/fee-tables/11680/export');

    const response = await operator.apiClient.uploadFile(
      '/operator/fee-imports',
      bytes,
      'fees.csv',
    );

    expect(response.body.report.unchangedCount).toBe(2);
  });
});

describe('fee search', () => {
  it('finds a row by a name that only the dictionary knows', async () => {
    const feeItem = await createFeeItem(testContext, { itemName: '장롱', sizeLabel: '1쪽' });

    const response = await resident.apiClient.get('/fee-items/search', { ...GANGNAM, q: '자개장' });

    expect(response.body.feeItemIds).toEqual([feeItem.id]);
  });

  it('recognizes an appliance that the table lacks', async () => {
    const response = await resident.apiClient.get('/fee-items/search', { ...GANGNAM, q: '냉장고' });

    expect(response.body).toEqual({ feeItemIds: [], isAppliance: true });
  });

  it('finds 쇼파 for an operator who types 소파', async () => {
    const feeItem = await createFeeItem(testContext);
    await createFeeItem(testContext, { itemName: '책상' });

    expect(await listItems(operator, '/operator/fee-tables/11680', { q: '소파' })).toEqual([
      feeItem,
    ]);
  });
});

describe('conflicting edits', () => {
  it('refuses a new row that differs from another only in spacing', async () => {
    const feeItem = await createFeeItem(testContext);

    const response = await operator.apiClient.post('/operator/fee-items', {
      ...feeItem,
      sizeLabel: '3 인용',
    });

    expect(response.body.code).toBe('ALREADY_EXISTS');
  });

  it('refuses an update that makes a row equal to another', async () => {
    await createFeeItem(testContext);
    const { id } = await createFeeItem(testContext, { feeKrw: 9000 });

    const response = await operator.apiClient.patch(`/operator/fee-items/${id}`, { feeKrw: 7000 });

    expect(response.body.code).toBe('ALREADY_EXISTS');
  });

  it('refuses an update of a row that changed after it was read', async () => {
    const expectedFields = await createFeeItem(testContext);
    const path = `/operator/fee-items/${expectedFields.id}`;
    await operator.apiClient.patch(path, { feeKrw: 8000, expectedFields });

    const response = await operator.apiClient.patch(path, { feeKrw: 9000, expectedFields });

    expect(response).toMatchObject({ status: 409, body: { code: 'STALE_WRITE' } });
  });

  it('accepts the repeat of an update', async () => {
    const expectedFields = await createFeeItem(testContext);
    const path = `/operator/fee-items/${expectedFields.id}`;
    await operator.apiClient.patch(path, { feeKrw: 8000, expectedFields });

    const response = await operator.apiClient.patch(path, { feeKrw: 8000, expectedFields });

    expect(response.status).toBe(200);
  });
});

describe('a clerk of another district', () => {
  let clerk;

  beforeEach(async () => {
    clerk = await signInOperator(testContext, { role: 'district_clerk', districtCodes: ['11440'] });
  });

  it('lists only its own tables', async () => {
    expect(await listItems(clerk, '/operator/fee-tables')).toMatchObject([
      { districtCode: '11440' },
    ]);
  });

  it.each([
    ['get', '/operator/fee-tables/11680'],
    ['get', '/operator/fee-tables/11680/export'],
    ['post', '/operator/fee-items'],
    ['patch', '/operator/fee-items/:id'],
    ['delete', '/operator/fee-items/:id'],
  ])('receives 404 from %s %s', async (method, path) => {
    const feeItem = await createFeeItem(testContext);

    const response = await clerk.apiClient[method](path.replace(':id', feeItem.id), feeItem);

    expect(response.status).toBe(404);
  });
});
