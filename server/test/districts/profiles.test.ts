import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, expect, it } from 'vitest';
import { DistrictProfileEntity } from '../../src/catalog/districts/district-profile.entity.ts';
import { createResident, listAuditEntries, signInOperator } from '../support/accounts.ts';
import { getSuccessBody } from '../support/api-client.ts';
import { createCsv } from '../support/spreadsheets.ts';
import { createTestContext } from '../support/test-context.ts';

const HEADER =
  '시도명,시군구명,관리구역대상지역명,미수거일,관리부서명,관리부서전화번호,데이터기준일자';
const GANGNAM_ROW = '서울특별시,강남구,없음,토+설연휴,자원순환과,02-555-0100,2025-01-01';

const testContext = createTestContext();
let operator;
let resident;

beforeEach(async () => {
  await testContext.dataSource.manager.clear(DistrictProfileEntity);
  operator = await signInOperator(testContext);
  resident = await createResident(testContext);
});

function importRows(...rows) {
  return operator.apiClient.uploadFile(
    '/operator/district-imports',
    createCsv(HEADER, ...rows),
    'rules.csv',
  );
}

function updateGangnam(details) {
  return operator.apiClient.patch('/operator/districts/11680', details);
}

function getProfile(districtCode) {
  return getSuccessBody(resident.apiClient.get(`/districts/${districtCode}`));
}

it('gives an empty profile for a district that nobody has edited', async () => {
  expect(await getProfile('47130')).toMatchObject({
    departmentPhone: '',
    isStickerSaleOpen: true,
    calendar: null,
  });
});

it('gives 404 for a code that no district has', async () => {
  expect((await resident.apiClient.get('/districts/99999')).status).toBe(404);
});

it.each([
  ['departmentPhone', '0234235973', '02-3423-5973'],
  ['departmentPhone', '(044) 300-4723', '044-300-4723'],
  ['departmentPhone', '15990903', '1599-0903'],
  ['websiteUrl', 'www.gangnam.go.kr/waste', 'https://www.gangnam.go.kr/waste'],
])('stores the %s "%s" as %s', async (field, text, expectedValue) => {
  await updateGangnam({ [field]: text });

  expect((await getProfile('11680'))[field]).toBe(expectedValue);
});

it.each([
  ['departmentPhone', '3423-5973'],
  ['websiteUrl', 'javascript:alert(1)'],
])('rejects the %s "%s"', async (field, text) => {
  const response = await updateGangnam({ [field]: text });

  expect(response.body.fieldErrors[field].code).toBe('INVALID_VALUE');
});

it('audits only the fields that changed', async () => {
  await updateGangnam({ notice: '저녁에 내놓아 주세요', putOutHours: '' });

  const entries = await listAuditEntries(operator, 'district');

  expect(entries.map((entry) => entry.details)).toContainEqual({ fields: 'notice' });
});

it('imports the department, its phone number and the days without collection', async () => {
  await importRows(GANGNAM_ROW);

  expect(await getProfile('11680')).toMatchObject({
    departmentName: '자원순환과',
    departmentPhone: '02-555-0100',
    notice: '생활쓰레기 미수거일: 토, 설연휴',
    calendar: null,
  });
});

it.each(['없음', '해당사항없음', '-'])('imports no notice from "%s"', async (text) => {
  await importRows(`서울특별시,강남구,없음,${text},자원순환과,02-555-0100,2025-01-01`);

  expect((await getProfile('11680')).notice).toBe('');
});

it('keeps what an operator typed and imports the other fields', async () => {
  await updateGangnam({ departmentPhone: '02-555-0199', departmentName: '' });

  await importRows(GANGNAM_ROW);

  expect(await getProfile('11680')).toMatchObject({
    departmentName: '자원순환과',
    departmentPhone: '02-555-0199',
  });
});

it('changes nothing when the same file is imported again', async () => {
  await importRows(GANGNAM_ROW);

  const response = await importRows(GANGNAM_ROW);

  expect(response.body.report).toMatchObject({ changed: { count: 0 }, unchangedCount: 1 });
});

it('prefers the newest phone number to the most frequent one', async () => {
  await importRows(GANGNAM_ROW, GANGNAM_ROW, '서울특별시,강남구,없음,,청소과,02-555-0101,2026.3.1');

  expect((await getProfile('11680')).departmentPhone).toBe('02-555-0101');
});

it('adds the area code to a local number in Seoul', async () => {
  await importRows('서울특별시,강남구,없음,,청소과,25550100,2025-01-01');

  expect((await getProfile('11680')).departmentPhone).toBe('02-2555-0100');
});

it('imports a file through the command', async () => {
  const { mediaDirectory, databaseUrl } = testContext.config;
  const filePath = path.join(mediaDirectory, 'rules.csv');
  await writeFile(filePath, createCsv(HEADER, GANGNAM_ROW));

  await promisify(execFile)('npm', ['run', 'import:districts', '--', filePath], {
    cwd: path.resolve(import.meta.dirname, '../../..'),
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });

  expect((await getProfile('11680')).departmentPhone).toBe('02-555-0100');
});

it('imports the office of a 면 as a local office', async () => {
  await importRows(
    '경기도,양평군,용문면,,용문면사무소,031-555-0101,2026-01-01',
    '경기도,양평군,전역,,청소과,031-555-0100,2025-01-01',
  );

  expect(await getProfile('41830')).toMatchObject({
    departmentName: '청소과',
    localOffices: [{ areaName: '용문면', departmentPhone: '031-555-0101' }],
  });
});

it.each([
  ['인천광역시,중구', ['28125', '28155']],
  ['경기도,남양주', ['41360']],
  ['경기도,광주시', ['41610']],
  ['세종특별자치시,없음', ['36110']],
  ['전라남도,목포시', ['12110']],
])('imports a row of %s into %j', async (regionCells, expectedCodes) => {
  const response = await importRows(`${regionCells},없음,,청소과,031-555-0100,2025-01-01`);

  expect(response.body.report.changed.rows.map((row) => row.districtCode)).toEqual(expectedCodes);
});

it.each([
  [',중구,없음,,청소과,02-555-0101,2025-01-01', 'unknown_district'],
  ['서울특별시,중구,없음,,청소과,,2025-01-01', 'invalid_phone'],
  ['서울특별시,중구,없음,,청소과,02-555-0101,01/02/2025', 'unreadable_date'],
])('skips the row "%s" as %s', async (row, reason) => {
  const response = await importRows(GANGNAM_ROW, row);

  expect(response.body.report.skipped.rows).toMatchObject([{ rowNumber: 3, reason }]);
});

it('refuses a file without any district', async () => {
  expect((await importRows()).body.code).toBe('IMPORT_HAS_NO_ROWS');
});
