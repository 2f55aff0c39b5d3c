import { buffer } from 'node:stream/consumers';
import { readXlsx } from 'hucre/xlsx';
import { expect, it } from 'vitest';
import { createTableExport } from '../../src/platform/spreadsheets/table-export.ts';

const COLUMNS = [{ header: '값', getValue: (value) => value }];

function createStream(format, rows) {
  return createTableExport({ name: 'table', format, columns: COLUMNS, rows }).getStream();
}

it('keeps the types of xlsx cells', async () => {
  const { sheets } = await readXlsx(
    await buffer(createStream('xlsx', ['=1+1', '0012', '<a>&', -500])),
  );

  expect(sheets[0].rows.flat()).toEqual(['값', '=1+1', '0012', '<a>&', -500]);
});

it('escapes text, but no number, that Excel would run as a formula in CSV', async () => {
  const bytes = await buffer(createStream('csv', ['=1+1', -500]));

  expect(bytes.toString()).toBe("\ufeff값\r\n'=1+1\r\n-500\r\n");
});

it('writes the header of an empty CSV table', async () => {
  const bytes = await buffer(createStream('csv', []));

  expect(bytes.toString()).toBe('\ufeff값\r\n');
});

it.each(['csv', 'xlsx'])(
  'starts a %s download before the rows end, and stops reading with it',
  async (format) => {
    let isClosed = false;
    async function* generateInfiniteRows() {
      try {
        for (let index = 0; ; index += 1) {
          yield index;
        }
      } finally {
        isClosed = true;
      }
    }

    let byteCount = 0;
    for await (const chunk of createStream(format, generateInfiniteRows())) {
      byteCount += chunk.length;
      if (byteCount > 20_000) {
        break;
      }
    }

    await expect.poll(() => isClosed).toBe(true);
  },
);

it.each(['csv', 'xlsx'])('fails a %s download whose rows fail', async (format) => {
  async function* generateRows() {
    yield 1;
    throw new Error('connection lost');
  }

  await expect(buffer(createStream(format, generateRows()))).rejects.toThrow('connection lost');
});
