import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import {
  COLLECTION_TABLE_DEFINITION,
  readCollectionFile,
} from '../../src/services/collections/imports/collection-file.ts';
import { openTable } from '../../src/platform/spreadsheets/table-reader.ts';
import { createCsv, createXlsx } from '../support/spreadsheets.ts';

const HEADER = '예약번호,수거결과,수거일,사유';

async function readFile(bytes) {
  return readCollectionFile(await openTable(await bytes, COLLECTION_TABLE_DEFINITION, {}));
}

it.each([
  ['a number with spaces in lower case', createCsv(HEADER, 'cmgb 1234 5678,수거 완료,,')],
  ['only a number column', createCsv('접수번호', 'CMGB12345678')],
  ['a list without a header', createCsv('CMGB12345678')],
  ['English headers', createCsv('reservationNo,result', 'CMGB12345678,collected')],
  [
    'CP949 whose only Korean is the header',
    iconv.encode('예약번호,수거여부\nCMGB12345678,Y', 'cp949'),
  ],
])('reads %s as collected', async (_description, bytes) => {
  const { rows } = await readFile(bytes);

  expect(rows).toMatchObject([{ reservationNo: 'CMGB12345678', failure: null }]);
});

it('reads the date cell of an xlsx file', async () => {
  const { rows } = await readFile(
    createXlsx({
      rows: [
        ['예약번호', '수거일'],
        ['CMGB12345678', new Date('2027-01-09')],
      ],
    }),
  );

  expect(rows).toMatchObject([{ date: '2027-01-09', time: null }]);
});

it.each([
  ['미수거,,물건 없음', 'not_found'],
  ['미수거(규격 상이),,', 'wrong_size'],
  ['수거불가,,수거 대상 아님', 'not_accepted'],
  ['N,,차량 진입 불가', 'other'],
  [',,wrong_size', 'wrong_size'],
])('reads %s as a failure for the reason %s', async (cells, reason) => {
  const { rows } = await readFile(createCsv(HEADER, `CMGB12345678,${cells}`));

  expect(rows).toMatchObject([{ failure: { reason } }]);
});

it.each([
  ['CMGB1234,수거완료,,', 'invalid_reservation_no'],
  ['CMGB12345678,수거예정,,', 'unreadable_result'],
  ['CMGB12345678,수거완료(규격 상이),,', 'unreadable_result'],
  ['CMGB12345678,,,', 'missing_result'],
  ['CMGB12345678,,2027.1.8,', 'missing_result'],
  ['CMGB12345678,수거완료,2027.2.30,', 'unreadable_date'],
])('skips %s as %s', async (line, reason) => {
  const file = await readFile(createCsv(HEADER, line));

  expect(file).toMatchObject({ rows: [], skippedRows: [{ rowNumber: 2, reason }] });
});

it('takes the later of two visits and reports the other as a duplicate', async () => {
  const file = await readFile(
    createCsv(HEADER, 'CMGB12345678,미수거,2027.1.8,', 'CMGB12345678,수거완료,2027.1.9,'),
  );

  expect(file).toMatchObject({
    rows: [{ rowNumber: 3 }],
    skippedRows: [{ rowNumber: 2, reason: 'duplicate' }],
  });
});

it('does not ignore an unknown column that may hold the result', async () => {
  await expect(readFile(createCsv('예약번호,조치', 'CMGB12345678,미수거'))).rejects.toMatchObject({
    code: 'IMPORT_COLUMNS_UNKNOWN',
  });
});

it.each([
  ['미수거,2027.1.8 09:00,물건 없음', '수거완료,2027.1.8 15:00,'],
  ['수거완료,2027.1.8 15:00,', '미수거,2027.1.8 09:00,물건 없음'],
  ['미수거,09:00,물건 없음', '수거완료,15:00,'],
  ['미수거 09:00,,', '수거완료 15:00,,'],
  ['미수거,,', '수거완료,,'],
])('reads the visits %s and %s as collected', async (firstVisit, secondVisit) => {
  const { rows } = await readFile(
    createCsv(HEADER, `CMGB12345678,${firstVisit}`, `CMGB12345678,${secondVisit}`),
  );

  expect(rows).toMatchObject([{ failure: null }]);
});

it('takes the later of two failures on one day', async () => {
  const { rows } = await readFile(
    createCsv(
      HEADER,
      'CMGB12345678,미수거,2027.1.8 9:00,물건 없음',
      'CMGB12345678,미수거,2027.1.8 15:00,규격 상이',
    ),
  );

  expect(rows).toMatchObject([{ failure: { reason: 'wrong_size' } }]);
});

it.each([
  ['예약번호,수거결과,비고', '미수거,규격 상이'],
  ['예약번호,수거결과,사유,비고', '미수거,,규격 상이'],
  ['예약번호,비고', '규격 상이'],
])('reads a reason in the 비고 of %s', async (header, cells) => {
  const { rows } = await readFile(createCsv(header, `CMGB12345678,${cells}`));

  expect(rows).toMatchObject([{ failure: { reason: 'wrong_size', note: '규격 상이' } }]);
});

it('does not collect an undated row of a file whose only result is the date', async () => {
  const file = await readFile(createCsv('예약번호,수거일', 'CMGB12345678,'));

  expect(file.skippedRows).toMatchObject([{ reason: 'missing_result' }]);
});

it('does not report a total row as skipped', async () => {
  const file = await readFile(createCsv(HEADER, 'CMGB12345678,수거완료,,', '합계,1,,'));

  expect(file.skippedRows).toEqual([]);
});
