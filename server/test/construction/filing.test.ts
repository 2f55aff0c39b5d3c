import { beforeEach, expect, it } from 'vitest';
import { ConstructionPersonalDataService } from '../../src/services/construction/construction-personal-data.service.ts';
import { createResident } from '../support/accounts.ts';
import { BUNDANG_ADDRESS, createAddress } from '../support/addresses.ts';
import { listItems } from '../support/api-client.ts';
import { runConcurrently } from '../support/concurrency.ts';
import { createConstructionReport, postConstructionReport } from '../support/construction.ts';
import { bindDataProvider } from '../support/personal-data.ts';
import { uploadPhoto } from '../support/photos.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
const personalData = bindDataProvider(testContext, ConstructionPersonalDataService);
let resident;

beforeEach(async () => {
  resident = await createResident(testContext);
});

function listReports() {
  return listItems(resident, '/construction-reports');
}

it('issues a report number for 4,999 kg', async () => {
  expect(await createConstructionReport(resident, { weightKg: 4999 })).toMatchObject({
    status: 'submitted',
    reportNo: expect.stringMatching(/^CW-2027-\d{6}$/),
    siteAddress: '서울특별시 강남구 테헤란로 152, 101동 1203호',
  });
});

it.each([5000, 6000, '5,000', 10_000_000_000])(
  'rejects %s kg with the 5-ton limit',
  async (weightKg) => {
    expect(await postConstructionReport(resident, { weightKg })).toMatchObject({
      status: 422,
      body: { code: 'WEIGHT_LIMIT_EXCEEDED' },
    });
  },
);

it('reads 4,000 as 4000 kg', async () => {
  expect((await createConstructionReport(resident, { weightKg: '4,000' })).weightKg).toBe(4000);
});

it('rejects a site outside Seoul', async () => {
  const address = await createAddress(resident, BUNDANG_ADDRESS);

  expect(await postConstructionReport(resident, { addressId: address.id })).toMatchObject({
    status: 422,
    body: { code: 'OUTSIDE_CAPITAL' },
  });
});

it.each([
  ['endDate', '2027-01-10', 'END_DATE_BEFORE_START'],
  ['endDate', '2027-02-30', 'INVALID_DATE'],
  ['wasteTypes', [], 'TOO_FEW'],
  ['weightKg', 0, 'TOO_SMALL'],
  ['weightKg', 1.5, 'INVALID_NUMBER'],
  ['vehicleNo', undefined, 'INVALID_VEHICLE_NO'],
  ['vehicleNo', '트럭', 'INVALID_VEHICLE_NO'],
])('rejects %s %j with %s', async (field, value, code) => {
  expect(await postConstructionReport(resident, { [field]: value })).toMatchObject({
    status: 400,
    body: { fieldErrors: { [field]: { code } } },
  });
});

it('stores a work period of one day', async () => {
  await createConstructionReport(resident, { endDate: '2027-01-11' });

  expect(await listReports()).toMatchObject([{ startDate: '2027-01-11', endDate: '2027-01-11' }]);
});

it.each([
  ['hauler', '서울80바1234'],
  ['special_bags', null],
])('stores the vehicle number of %s as %s', async (transportMethod, expectedVehicleNo) => {
  const report = await createConstructionReport(resident, {
    transportMethod,
    weightKg: 450,
    vehicleNo: '서울 80바 1234',
  });

  expect(report.vehicleNo).toBe(expectedVehicleNo);
});

it('files one report for a repeated Idempotency-Key', async () => {
  const address = await createAddress(resident);
  const apiClient = resident.apiClient.withHeaders({ 'idempotency-key': 'report' });

  await runConcurrently(5, () =>
    createConstructionReport({ apiClient }, { addressId: address.id }),
  );

  expect(await listReports()).toHaveLength(1);
});

it('keeps the site address after the address is deleted', async () => {
  const address = await createAddress(resident, { unitDetail: '' });
  await createConstructionReport(resident, { addressId: address.id });

  await resident.apiClient.delete(`/addresses/${address.id}`);

  expect(await listReports()).toMatchObject([{ siteAddress: '서울특별시 강남구 테헤란로 152' }]);
});

it("rejects another user's address", async () => {
  const address = await createAddress(await createResident(testContext));

  expect((await postConstructionReport(resident, { addressId: address.id })).status).toBe(404);
});

it("hides another user's report", async () => {
  const report = await createConstructionReport(await createResident(testContext));

  expect((await resident.apiClient.get(`/construction-reports/${report.id}`)).status).toBe(404);
});

it('lists a filed report in Activity as under way', async () => {
  await createConstructionReport(resident);

  const response = await resident.apiClient.get('/activity', { state: 'active' });

  expect(response.body.items).toMatchObject([
    { recordType: 'construction_report', date: '2027-01-11' },
  ]);
});

it("exports a user's reports", async () => {
  await createConstructionReport(resident);

  const records = await personalData.exportRecords(resident);

  expect(records).toMatchObject({ constructionReports: [{ vehicleNo: '80바1234' }] });
});

it('keeps a purged report without its street address and vehicle', async () => {
  const { reportNo } = await createConstructionReport(resident);

  await personalData.purgeRecords(resident);

  expect(await listReports()).toMatchObject([
    { reportNo, vehicleNo: null, siteAddress: expect.not.stringContaining('테헤란로') },
  ]);
});

it.each([451, 4000])('refuses %s kg in fewer than ten bags', async (weightKg) => {
  const response = await postConstructionReport(resident, {
    weightKg,
    transportMethod: 'special_bags',
  });

  expect(response).toMatchObject({ status: 422, body: { code: 'BAG_CAPACITY_EXCEEDED' } });
});

it('stores a put-out date of tomorrow and photos', async () => {
  const { id } = await uploadPhoto(resident);

  const report = await createConstructionReport(resident, {
    putOutDate: '2027-01-08',
    photoIds: [id],
  });

  expect(report).toMatchObject({ putOutDate: '2027-01-08', photos: [{ id }] });
});

it('refuses a put-out date of today', async () => {
  const response = await postConstructionReport(resident, { putOutDate: '2027-01-07' });

  expect(response.body.code).toBe('PUT_OUT_DATE_TOO_EARLY');
});
