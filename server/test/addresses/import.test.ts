import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import iconv from 'iconv-lite';
import { beforeEach, expect, it, vi } from 'vitest';
import { importAddressFiles } from '../../src/catalog/geo/import/address-import.ts';
import { locateAddress } from '../../src/catalog/geo/locate-address.ts';
import { createResident } from '../support/accounts.ts';
import { searchAddresses } from '../support/addresses.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
let resident;

// In the order of the file's columns.
const ENTRANCE = {
  code: '11680',
  serial: '1',
  legalCode: '1168010100',
  province: '서울특별시',
  district: '강남구',
  neighborhood: '역삼동',
  roadCode: '116804166001',
  road: '새봄로7길',
  level: '0',
  mainNo: '22',
  subNo: '0',
  building: '햇살똠타워',
  postalCode: '06130',
  use: '주택',
  isComplex: '0',
  office: '역삼1동',
  x: '959032.5',
  y: '1944630.1',
};
const ROAD_ADDRESS = '서울특별시 강남구 새봄로7길 22';

beforeEach(async () => {
  resident = await createResident(testContext);
  await testContext.dataSource.query('DELETE FROM buildings; DELETE FROM roads');
});

function formatRow(overrides = {}) {
  return Object.values({ ...ENTRANCE, ...overrides }).join('|');
}

async function writeAddressFile(rows, encoding = 'cp949') {
  const filePath = path.join(testContext.config.mediaDirectory, `${randomUUID()}.txt`);
  await writeFile(filePath, iconv.encode(rows.join('\r\n'), encoding));
  return filePath;
}

function importFiles(filePaths) {
  return importAddressFiles(testContext.dataSource, filePaths, vi.fn());
}

async function importRows(rows, encoding) {
  return importFiles([await writeAddressFile(rows, encoding)]);
}

it.each([
  '새봄로7길 22',
  '서울 강남구 새봄로 7길22',
  'ㅅㅂㄹ7ㄱ 22',
  'toqhafh7rlf 22',
  '22 Saebom-ro 7-gil, Gangnam-gu',
  '역삼동 햇살똠타워 1203호',
  '햇살똠타워',
  '햇살똠 타우',
  '똠타워',
  '강남구 햇살똠',
])('finds an imported building for "%s"', async (query) => {
  await importRows([formatRow()]);

  const [result] = await searchAddresses(resident, query);

  expect(result).toMatchObject({ roadAddress: ROAD_ADDRESS, isApproximate: false });
});

it.each(['cp949', 'utf-8', 'utf-16'])('reads %s', async (encoding) => {
  await importRows([formatRow()], encoding);

  expect(await searchAddresses(resident, ROAD_ADDRESS)).toMatchObject([
    { buildingName: '햇살똠타워' },
  ]);
});

it('converts the origin of EPSG:5179 to 38 N, 127.5 E', async () => {
  await importRows([
    formatRow({ province: '경기도', district: '가평군', x: '1000000', y: '2000000' }),
  ]);

  expect(await searchAddresses(resident, '새봄로7길 22')).toMatchObject([{ lat: 38, lng: 127.5 }]);
});

it.each([
  [
    { province: '경기도', district: '용인시 처인구', neighborhood: '모현읍' },
    '경기도 용인시 처인구 모현읍 새봄로7길 22',
  ],
  [
    { province: '세종특별자치시', district: '', neighborhood: '보람동' },
    '세종특별자치시 새봄로7길 22',
  ],
  [
    { province: '전라남도', district: '목포시', neighborhood: '용당동' },
    '전남광주통합특별시 목포시 새봄로7길 22',
  ],
  [
    { province: '인천광역시', district: '중구', neighborhood: '운서동' },
    '인천광역시 영종구 새봄로7길 22',
  ],
  [{ level: '1', subNo: '3' }, '서울특별시 강남구 새봄로7길 지하 22-3'],
])('imports %j as %s', async (overrides, roadAddress) => {
  await importRows([formatRow(overrides)]);

  expect(await searchAddresses(resident, roadAddress)).toMatchObject([
    { kind: 'building', roadAddress },
  ]);
});

it('keeps a quotation mark at the start of a building name', async () => {
  await importRows([formatRow({ building: '"가동' }), formatRow({ mainNo: '24' })]);

  expect(await searchAddresses(resident, ROAD_ADDRESS)).toMatchObject([{ buildingName: '"가동' }]);
});

it('lists a building once, at an entrance that has coordinates', async () => {
  await importRows([formatRow({ x: '', y: '' }), formatRow({ serial: '2' })]);

  expect(await searchAddresses(resident, ROAD_ADDRESS)).toMatchObject([{ isApproximate: false }]);
});

it('marks a building without coordinates as approximate', async () => {
  await importRows([formatRow({ x: '', y: '' })]);

  expect(await searchAddresses(resident, ROAD_ADDRESS)).toMatchObject([
    { kind: 'building', isApproximate: true },
  ]);
});

it.each([
  ['at sea', { x: '800000', y: '1800000' }],
  ['in another district', { x: '950000', y: '1952000' }],
])('puts a building whose point is %s in its neighbourhood', async (_description, point) => {
  await importRows([formatRow(point)]);

  const [result] = await searchAddresses(resident, ROAD_ADDRESS);

  expect({ ...result, ...locateAddress(result) }).toMatchObject({
    kind: 'building',
    isApproximate: true,
    neighborhood: '역삼동',
  });
});

it.each([
  [{ y: '1944630|1' }, 'column_count'],
  [{ district: '없는구' }, 'unknown_district'],
  [{ building: '햇살\u0000' }, 'invalid_text'],
  [{ mainNo: '스물둘' }, 'invalid_number'],
  [{ x: '127.03', y: '37.5' }, 'invalid_point'],
  [{ x: '', neighborhood: '없는동' }, 'missing_point'],
])('reports a row with %j as %s', async (overrides, reason) => {
  const report = await importRows([formatRow(), '', formatRow(overrides)]);

  expect(report.files[0].skippedRows).toEqual([{ rowNumber: 3, reason }]);
});

it('changes nothing on a second import', async () => {
  await importRows([formatRow()]);

  expect(await importRows([formatRow()])).toMatchObject({
    addedCount: 0,
    changedCount: 0,
    removedCount: 0,
  });
});

it("replaces a district's buildings with those of a newer file", async () => {
  await importRows([formatRow(), formatRow({ subNo: '1' })]);

  await importRows([formatRow({ building: '새이름빌딩' })]);

  expect(await searchAddresses(resident, ROAD_ADDRESS)).toMatchObject([
    { buildingName: '새이름빌딩' },
  ]);
});

it('keeps a stored building whose row in a newer file is unreadable', async () => {
  await importRows([formatRow()]);

  await importRows([formatRow({ x: '#N/A' }), formatRow({ road: '가람로', building: '' })]);

  expect(await searchAddresses(resident, ROAD_ADDRESS)).toMatchObject([
    { buildingName: '햇살똠타워' },
  ]);
});

it('keeps the buildings of a district that the file does not have', async () => {
  await importRows([formatRow()]);

  await importRows([formatRow({ district: '서초구', neighborhood: '서초동' })]);

  expect(await searchAddresses(resident, '햇살똠타워')).toHaveLength(2);
});

it('imports nothing when one of the files holds no address', async () => {
  const filePaths = [
    await writeAddressFile([formatRow()]),
    await writeAddressFile(['품목,수수료']),
  ];

  await expect(importFiles(filePaths)).rejects.toThrow('Nothing was imported');

  expect(await searchAddresses(resident, '햇살똠타워')).toEqual([]);
});

it('imports nothing when a line late in the file is too long', async () => {
  const rows = [...Array(1000).fill(formatRow()), 'x'.repeat(100_000)];

  await expect(importRows(rows)).rejects.toThrow('Nothing was imported');

  expect(await searchAddresses(resident, '햇살똠타워')).toEqual([]);
});

it.each(['|', ',', '\t'])('reads a file saved with %j between quoted cells', async (delimiter) => {
  await importRows([
    Object.values(ENTRANCE)
      .map((cell) => `"${cell}"`)
      .join(delimiter),
  ]);

  expect(await searchAddresses(resident, ROAD_ADDRESS)).toMatchObject([
    { buildingName: '햇살똠타워' },
  ]);
});

it('names the cause when no row can be read', async () => {
  await expect(importRows([formatRow({ x: '959032,5' })])).rejects.toThrow('row 1: X and Y');
});
