import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { readFeeFile } from '../../src/catalog/fees/import/fee-file.ts';
import { FEE_TABLE_DEFINITION } from '../../src/catalog/fees/import/fee-table-definition.ts';
import { openTable } from '../../src/platform/spreadsheets/table-reader.ts';
import { formatFeeRows } from '../support/fees.ts';
import { createCsv, createXlsx } from '../support/spreadsheets.ts';

const HEADER = '분류,품목,규격,수수료';
const CLEAN_LINES = [
  HEADER,
  '가구류,쇼파,1인용,3000',
  '가구류,쇼파,3인용,7000',
  '가전제품류,선풍기,,0',
];
const CLEAN_TEXT = CLEAN_LINES.join('\n');
const CLEAN_CELLS = CLEAN_LINES.map((line) => line.split(','));
const CLEAN_ROWS = ['가구류|쇼파|1인용|3000', '가구류|쇼파|3인용|7000', '가전제품류|선풍기||0'];

async function readFile(bytes, { districtCode, ...mapping } = { districtCode: '11680' }) {
  return readFeeFile(await openTable(await bytes, FEE_TABLE_DEFINITION, mapping), districtCode);
}

describe('a fee file gives the rows of the clean file', () => {
  it.each([
    ['in UTF-8', Buffer.from(CLEAN_TEXT)],
    ['in UTF-8 with a byte order mark', Buffer.from(`\ufeff${CLEAN_TEXT}`)],
    ['in CP949', iconv.encode(CLEAN_TEXT, 'cp949')],
    ['in UTF-16LE', iconv.encode(CLEAN_TEXT, 'utf-16le', { addBOM: true })],
    ['in UTF-16BE', iconv.encode(CLEAN_TEXT, 'utf-16be', { addBOM: true })],
    ['in decomposed Hangul', Buffer.from(CLEAN_TEXT.normalize('NFD'))],
    ['with semicolons', Buffer.from(CLEAN_TEXT.replaceAll(',', ';').replaceAll('000', ',000'))],
    ['with tabs and CRLF', Buffer.from(CLEAN_LINES.join('\r\n').replaceAll(',', '\t'))],
    [
      'with a title and blank rows',
      createCsv('대형폐기물 품목별 수수료', ',,,', CLEAN_LINES.join('\n\n')),
    ],
    ['with a repeated header', createCsv(...CLEAN_LINES.toSpliced(2, 0, HEADER))],
    [
      'with a total and a footnote',
      createCsv(CLEAN_TEXT, '합계,,,10000', '※ 유사 품목의 수수료를 적용'),
    ],
    [
      'with amounts as text',
      createCsv(
        HEADER,
        '가구류,쇼파,1인용,"3,000원"',
        '가구류,쇼파,3인용,7천원',
        '가전제품류,선풍기,-,면제',
      ),
    ],
    [
      'with merged cells saved as blanks',
      createCsv(HEADER, '가구류,쇼파,1인용,3000', ',,3인용,7000', '가전제품류,선풍기,,무료'),
    ],
    ['with ditto marks', createCsv(...CLEAN_LINES.with(2, '〃,〃,3인용,7000'))],
    [
      'with letter-spaced names',
      createCsv(
        '품목별,세 부 품 목,규 격,부과금액(원)',
        '"가\n구\n류",쇼 파,1인용,3000',
        ',,3인용,7000',
        '가 전 제 품 류,선 풍 기,,0',
      ),
    ],
    [
      'with category headings',
      createCsv(
        '품명,규격,금액',
        '1. 가구류',
        '쇼파,1인용,3000',
        '쇼파,3인용,7000',
        '2. 가전제품류',
        '선풍기,,0',
      ),
    ],
    ['with amounts in thousands', createCsv('(단위: 천원)', CLEAN_TEXT.replaceAll('000', ''))],
    ['as xlsx', createXlsx({ rows: CLEAN_CELLS })],
    ['as xlsx behind a cover sheet', createXlsx({ rows: [['안내']] }, { rows: CLEAN_CELLS })],
    [
      'as xlsx with a hidden older sheet',
      createXlsx(
        { rows: CLEAN_CELLS },
        { hidden: true, rows: [CLEAN_CELLS[0], ['가구류', '쇼파', '1인용', 1000]] },
      ),
    ],
    [
      'as xlsx with a sheet for each category',
      createXlsx(
        {
          name: '가구류',
          rows: [
            ['품목', '규격', '수수료'],
            ['쇼파', '1인용', 3000],
            ['쇼파', '3인용', 7000],
          ],
        },
        {
          name: '가전제품류',
          rows: [
            ['품목', '수수료'],
            ['선풍기', 0],
          ],
        },
      ),
    ],
  ])('%s', async (_description, bytes) => {
    const { rows } = await readFile(bytes);

    expect(formatFeeRows(rows)).toEqual(CLEAN_ROWS);
  });
});

describe('fee rows', () => {
  it('repeats a fee that an xlsx file merges over two rows', async () => {
    const bytes = createXlsx({
      rows: [
        ['품목', '규격', '수수료'],
        ['난로', '가스', 2000],
        [null, '석유', null],
      ],
      merges: [{ startRow: 1, endRow: 2, startCol: 2, endCol: 2 }],
    });

    const { rows } = await readFile(bytes);

    expect(formatFeeRows(rows)).toEqual(['기타|난로|가스|2000', '기타|난로|석유|2000']);
  });

  it('reads the amounts of each sheet in its own unit', async () => {
    const bytes = createXlsx(
      {
        rows: [
          ['품목', '수수료(천원)'],
          ['쇼파', 7],
        ],
      },
      {
        rows: [
          ['품목', '수수료(원)'],
          ['베개', 500],
        ],
      },
    );

    const { rows } = await readFile(bytes);

    expect(rows.map((row) => row.feeKrw)).toEqual([7000, 500]);
  });

  it('reads the rare syllables that CP949 adds to EUC-KR', async () => {
    const { rows } = await readFile(iconv.encode('품목,수수료\n똠얌 냄비,1000', 'cp949'));

    expect(rows).toMatchObject([{ itemName: '똠얌 냄비' }]);
  });

  it('joins a name that wraps onto the next row', async () => {
    const { rows } = await readFile(
      createCsv(HEADER, '가구류,책 상,양수,8000', ',(유리별도),편수,5000'),
    );

    expect(rows.map((row) => row.itemName)).toEqual(['책상(유리별도)', '책상(유리별도)']);
  });

  it('reads tables that stand side by side, each under its heading', async () => {
    const header = '품 목,규 격,가 격,품 목,규 격,가 격';
    const { rows } = await readFile(
      createCsv(
        '가전제품류',
        header,
        '냉장고,대형,8000,난로,가스,2000',
        ',소형,4000,,석유,3000',
        '가구류',
        header,
        '소파,3인용,7000,의자,,1000',
        ',1인용,3000,,,',
      ),
    );

    expect(formatFeeRows(rows)).toEqual([
      '가전제품류|냉장고|대형|8000',
      '가전제품류|냉장고|소형|4000',
      '가전제품류|난로|가스|2000',
      '가전제품류|난로|석유|3000',
      '가구류|소파|3인용|7000',
      '가구류|소파|1인용|3000',
      '가구류|의자||1000',
    ]);
  });

  it.each([
    ['first', '생활용품,금 고,가장 긴면,15000', ',(가 정 용),1m 미만,'],
    ['second', '생활용품,금 고,가장 긴면,', ',(가 정 용),1m 미만,15000'],
  ])('joins a wrapped size whose fee is on its %s row', async (_position, ...lines) => {
    const { rows } = await readFile(createCsv(HEADER, ...lines));

    expect(formatFeeRows(rows)).toEqual(['생활용품|금고(가정용)|가장 긴면 1m 미만|15000']);
  });

  it('takes the category from the name of the only sheet', async () => {
    const { rows } = await readFile(
      createXlsx({
        name: '가구류',
        rows: [
          ['품목', '수수료'],
          ['의자', 2000],
        ],
      }),
    );

    expect(formatFeeRows(rows)).toEqual(['가구류|의자||2000']);
  });

  it('takes no category from a list of headings above the table', async () => {
    const { rows } = await readFile(
      createCsv('품목,규격,수수료', '가전제품류,,', '가구류,,', '냉장고,대형,9000'),
    );

    expect(formatFeeRows(rows)).toEqual(['기타|냉장고|대형|9000']);
  });

  it('reads a blank fee as 0 when the row is marked free', async () => {
    const { rows } = await readFile(
      createCsv('품목,규격,유무료여부,수수료', '선풍기,가정용,무료,'),
    );

    expect(rows).toMatchObject([{ feeKrw: 0 }]);
  });

  it.each([
    ['가구류,쇼파,3인용,5000~7000', 'unreadable_fee'],
    ['가구류,쇼파,3인용,1000001', 'unreadable_fee'],
    ['가구류,쇼파,3인용,', 'missing_fee'],
    ['가구류,#REF!,3인용,7000', 'invalid_text'],
    ['가구류,,3인용,7000', 'missing_item_name'],
    ['가구류,쇼파,3인용,7,000', 'extra_cells'],
    [`가구류,${'가'.repeat(201)},3인용,7000`, 'invalid_text'],
  ])('reports row %# with its number and reason', async (line, reason) => {
    const file = await readFile(createCsv(HEADER, '', line));

    expect(file).toMatchObject({ rows: [], skippedRows: [{ rowNumber: 3, reason }] });
  });
});

describe('the district of a row', () => {
  it.each([
    ['서울특별시,중구', '11140'],
    ['대구광역시,중구', '27110'],
    ['세종특별자치시,없음', '36110'],
    ['전라남도,목포시', '12110'],
    ['경기도,성남시 분당구', '41130'],
    [',서울특별시 강남구', '11680'],
  ])('of %s is %s', async (names, districtCode) => {
    const { rows } = await readFile(
      createCsv('시도명,시군구명,품목,수수료', `${names},쇼파,7000`),
      {},
    );

    expect(rows).toMatchObject([{ districtCode }]);
  });

  it('is not guessed for an abolished district', async () => {
    const file = await readFile(
      createCsv('시도명,시군구명,품목,수수료', '인천광역시,서구,쇼파,7000'),
      {},
    );

    expect(file.skippedRows).toMatchObject([{ reason: 'abolished_district' }]);
  });

  it('is not overridden by the selected district', async () => {
    const file = await readFile(
      createCsv('시도명,시군구명,품목,수수료', '서울특별시,중구,쇼파,7000'),
    );

    expect(file.skippedRows).toMatchObject([{ reason: 'other_district' }]);
  });

  it.each([[CLEAN_TEXT], ['시군구명,품목,수수료\n중구,쇼파,7000']])(
    'must be given for file %#',
    async (text) => {
      await expect(readFile(createCsv(text), {})).rejects.toMatchObject({
        code: 'IMPORT_DISTRICT_REQUIRED',
      });
    },
  );
});

describe('columns', () => {
  it.each([
    ['an unknown item column', '물건,규격,수수료'],
    ['an unknown column that may be the size', '품목,치수,수수료'],
    ['two fee columns', '품목,규격,현행 수수료,개정 수수료'],
    [
      'a current and a revised table side by side',
      '현행,,,개정안,,\n품목,규격,수수료,품목,규격,수수료',
    ],
    ['a header that is merged over two columns', '품목,,수수료'],
  ])('are not guessed for %s', async (_description, header) => {
    await expect(readFile(createCsv(header, '쇼파,3인용,7000'))).rejects.toMatchObject({
      code: 'IMPORT_COLUMNS_UNKNOWN',
    });
  });

  it('keep the first row of a mapped file that has no header', async () => {
    const mapping = { districtCode: '11680', itemName: 1, feeKrw: 2 };

    const { rows } = await readFile(createCsv('쇼파,7000', '의자,2000'), mapping);

    expect(formatFeeRows(rows)).toEqual(['기타|쇼파||7000', '기타|의자||2000']);
  });
});
