import { extractText } from 'unpdf';
import { beforeEach, describe, expect, it } from 'vitest';
import { signInOperator } from '../support/accounts.ts';
import { getSuccessBody, listItems } from '../support/api-client.ts';
import { bookDonation, createDonor, createReceiptedDonation } from '../support/donations.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
const LONG_NAME =
  'NGUYỄN THỊ PHƯƠNG ALEXANDRA WOLFESCHLEGELSTEINHAUSEN 박하늘별님구름햇님보다사랑스러우리';
const THIRTY_ITEMS = Array.from({ length: 30 }, (_value, index) => ({
  itemName: `전집 ${index + 1}권`,
  qty: 1,
  unitPriceKrw: 1000,
}));

/** Returns the text of each page without white space, which depends on where lines wrap. */
async function readPages(pdf) {
  const { text: pages } = await extractText(new Uint8Array(pdf));
  return pages.map((page) => page.replace(/\s/g, ''));
}

async function readReceiptPages(overrides) {
  const { receiptUrl } = await createReceiptedDonation(
    testContext,
    await createDonor(testContext),
    overrides,
  );
  const { body } = await testContext.apiClient.get(receiptUrl);
  return readPages(body);
}

it('prints the statutory fields', async () => {
  const expectedTexts = [
    '[별지제45호의2서식]',
    '일련번호2027-0000',
    '남궁하늘',
    '900101-2234567',
    '서울특별시강남구테헤란로152,101동1203호',
    '사단법인다시봄나눔',
    '101-82-00000',
    '서울특별시중구소공로34',
    '법인세법시행령제39조제1항제1호바목',
    '40현물2027-01-07겨울코트218,00036,000',
    '합계(원)63,000',
  ];

  const [page] = await readReceiptPages();

  expect(expectedTexts.filter((text) => !page.includes(text))).toEqual([]);
});

it('prints the display name when the booking has no donorName', async () => {
  const [page] = await readReceiptPages({ booking: { donorName: undefined } });

  expect(page).toContain('성명(법인명)홍길동');
});

it('prints the name that the operator corrected', async () => {
  const [page] = await readReceiptPages({ valuation: { donorName: '남궁바다' } });

  expect(page).toContain('성명(법인명)남궁바다');
});

it('prints a long name in full', async () => {
  const [page] = await readReceiptPages({ booking: { donorName: LONG_NAME } });

  expect(page).toContain(`성명(법인명)${LONG_NAME.replaceAll(' ', '')}주민등록번호`);
});

it('prints each of 30 rows', async () => {
  const pages = await readReceiptPages({ valuation: { items: THIRTY_ITEMS } });

  expect(pages.join('').match(/전집\d+권/g)).toHaveLength(30);
});

it('repeats the column labels on the second page', async () => {
  const pages = await readReceiptPages({ valuation: { items: THIRTY_ITEMS } });

  expect(pages.map((page) => page.includes('코드구분연월일품명수량단가금액'))).toEqual([
    true,
    true,
  ]);
});

it.each(['王小明', '하늘😀'])(
  'rejects the name %s, which the font cannot print',
  async (donorName) => {
    const response = await bookDonation(await createDonor(testContext), { donorName });

    expect(response.body.fieldErrors.donorName.code).toBe('INVALID_CHARACTER');
  },
);

describe('a voided receipt', () => {
  let pages;

  beforeEach(async () => {
    const donor = await createDonor(testContext);
    const { id, receiptNo } = await createReceiptedDonation(testContext, donor, {
      valuation: { items: THIRTY_ITEMS },
    });
    const operator = await signInOperator(testContext);
    await getSuccessBody(
      operator.apiClient.post(`/operator/donations/${id}/void-receipt`, { reason: '품목 누락' }),
    );
    const [receipt] = await listItems(operator, '/operator/donation-receipts', { receiptNo });
    const { body } = await operator.apiClient.get(`/operator/donation-receipts/${receipt.id}/file`);
    pages = await readPages(body);
  });

  it('has a dated stamp on every page', () => {
    const stampedPage = expect.stringContaining('무효VOID2027-01-07발급취소');

    expect(pages).toEqual([stampedPage, stampedPage]);
  });

  it('keeps its content', () => {
    expect(pages.join('')).toContain('합계(원)30,000');
  });
});
