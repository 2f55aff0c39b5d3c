import { beforeAll, describe, expect, it } from 'vitest';
import { DictionaryService } from '../../src/catalog/dictionary/dictionary.service.ts';
import { createResident } from '../support/accounts.ts';
import { findEntry, searchEntryNames } from '../support/dictionary.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
let apiClient;

beforeAll(async () => {
  ({ apiClient } = await createResident(testContext));
});

describe('GET /dictionary', () => {
  it.each([
    [' Rice cooker ', '전기밥솥'],
    ['ㅅㅍ', '소파'],
    ['쇼파', '소파'],
    ['sofa', '소파'],
    ['냉자', '냉장고'],
    ['ㄴㅈㄱ', '냉장고'],
    ['sodwkdrh', '냉장고'],
    ['냉장거', '냉장고'],
    ['냉장고'.normalize('NFD'), '냉장고'],
    ['의자', '의자'],
    ['침데', '침대'],
    ['chiar', '의자'],
    ['boxes', '종이 상자'],
    ['cans', '음료수 캔'],
    ['pans', '프라이팬'],
    ['beds', '침대'],
    ['knives', '칼'],
    ['glasses', '안경'],
  ])('ranks the entry first for %j', async (query, expected) => {
    const names = await searchEntryNames(apiClient, query);

    expect(names[0]).toBe(expected);
  });

  it.each([
    '%',
    '_',
    '   ',
    'qzxqzx',
    'aaaa',
    '방송국',
    '다이아몬드',
    '컨트리',
    '유튜브',
    '블록체인',
    '와일드카드',
    '오픈소스',
    '박스오피스',
    '소화전',
    '바보',
    'ㅋㅋㅋ',
    'hello',
    '무료수거',
    '뷁쉛뛝',
    '존재하지 않는 물건',
    '가나다라마바사',
    "' OR 1=1 --",
  ])('finds nothing for %j', async (query) => {
    expect(await searchEntryNames(apiClient, query)).toEqual([]);
  });

  it.each([
    ['오래된 소파', '소파'],
    ['소파 버리는 법', '소파'],
    ['old sofa', '소파'],
    ['소파 3인용', '소파'],
    ['현미밥', '밥'],
    ['소파 폐기 비용', '소파'],
    ['자개장롱', '장롱'],
    ['이케아쇼파', '소파'],
    ['와인박스', '종이 상자'],
    ['책장류(3단)', '책장'],
    ['유리 식탁', '식탁'],
    ['old chairs', '의자'],
    ['냉장고 무료수거', '냉장고'],
    ['책상 스티커 가격', '책상'],
    ['대형폐기물 소파', '소파'],
    ['에어컨 철거', '에어컨'],
    ['장롱 10자', '장롱'],
    ['의자 두개', '의자'],
    ['책상 120x60', '책상'],
    ['매트리스 퀸사이즈', '매트리스'],
    ['sofa 3 seater', '소파'],
    ['침대프레임만', '침대 프레임'],
    ['냉장고는요?', '냉장고'],
    ['how to throw away a sofa', '소파'],
  ])('falls back to the main noun of %s and marks the result', async (query, expected) => {
    expect(await findEntry(apiClient, query)).toMatchObject({
      name: expected,
      isPartialMatch: true,
    });
  });

  it.each([
    ['국자(금속)', 'recyclable'],
    ['나무 국자', 'general'],
    ['원목 국자', 'general'],
    ['도자기 국자', 'non_combustible'],
  ])('responds to %s with the condition for its material', async (query, expected) => {
    expect(await findEntry(apiClient, query)).toMatchObject({ name: '국자', wasteType: expected });
  });

  it.each([
    ['깨진 소주병', '소주병', 'non_combustible'],
    ['소주병 깨진 거', '소주병', 'non_combustible'],
    ['기름 묻은 피자박스', '피자 상자', 'general'],
    ['greasy pizza boxes', '피자 상자', 'general'],
    ['젖은 신문지', '신문', 'general'],
    ['찢어진 청바지', '청바지', 'general'],
  ])('responds to %s with the condition for its state', async (query, name, wasteType) => {
    expect(await findEntry(apiClient, query)).toMatchObject({ name, wasteType });
  });

  it('marks a result whose spelling was corrected', async () => {
    expect((await findEntry(apiClient, '냉장거')).isPartialMatch).toBe(true);
  });

  it.each(['전동 빗자루', '실리콘 쓰레받기'])(
    'finds nothing for %s, whose material rules out the answer',
    async (query) => {
      expect(await searchEntryNames(apiClient, query)).toEqual([]);
    },
  );

  it('rejects a NUL character', async () => {
    const response = await apiClient.get('/dictionary', { q: '소파\0' });

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors.q.code).toBe('INVALID_CHARACTER');
  });

  it('accepts 100 characters', async () => {
    const response = await apiClient.get('/dictionary', { q: '가'.repeat(100) });

    expect(response.status).toBe(200);
  });

  it('rejects 101 characters and names the limit', async () => {
    const response = await apiClient.get('/dictionary', { q: '가'.repeat(101) });

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors.q).toMatchObject({ code: 'TOO_LONG', limit: 100 });
  });

  it('continues the ranking on the next page', async () => {
    const firstPage = await apiClient.get('/dictionary', { q: '식탁', limit: 2 });
    const cursor = firstPage.body.nextCursor;

    const secondPage = await apiClient.get('/dictionary', { q: '식탁', limit: 2, cursor });

    const bothPages = await apiClient.get('/dictionary', { q: '식탁', limit: 4 });
    expect([...firstPage.body.items, ...secondPage.body.items]).toEqual(bothPages.body.items);
  });

  it.each([
    ['en', 'Sofa'],
    ['en-AU', 'Sofa'],
    ['ja, en;q=0.8', 'Sofa'],
    ['en;q=0.5, ko-KR', '소파'],
    ['fr', '소파'],
    [';;;', '소파'],
  ])('follows Accept-Language %j', async (header, expected) => {
    const entry = await findEntry(apiClient.withHeaders({ 'accept-language': header }), '소파');

    expect(entry.name).toBe(expected);
  });

  it.each([
    ['소파', 'bulky'],
    ['계란 껍질', 'general'],
    ['치킨 뼈', 'general'],
    ['바나나 껍질', 'food'],
    ['건전지', 'recyclable'],
    ['냉장고', 'electronic'],
    ['감기약', 'hazardous'],
    ['뚝배기', 'non_combustible'],
    ['벽돌', 'construction'],
  ])('classifies %s as %s', async (query, expected) => {
    const entry = await findEntry(apiClient, query);

    expect(entry.wasteType).toBe(expected);
  });
});

describe('resolveNames', () => {
  it('returns the best entry for each name, and null for an unknown one', () => {
    const dictionary = testContext.application.get(DictionaryService);

    const entries = dictionary.resolveNames(['쇼파 3인용', 'qzxqzx', 'chairs'], 'en');

    expect(entries).toMatchObject([{ name: 'Sofa' }, null, { name: 'Chair' }]);
  });
});

describe('GET /dictionary/:id', () => {
  it('returns the steps in the language of the request', async () => {
    const { id } = await findEntry(apiClient, '냉장고');
    const englishClient = apiClient.withHeaders({ 'accept-language': 'en' });

    const response = await englishClient.get(`/dictionary/${id}`);

    expect(response.body.steps).toContain('Book a date on 1599-0903 or at 15990903.or.kr.');
  });

  it('returns the conditions that change the answer', async () => {
    const { id } = await findEntry(apiClient, '인형');

    const response = await apiClient.get(`/dictionary/${id}`);

    expect(response.body.conditions).toEqual([
      { wasteType: 'bulky', text: '종량제봉투에 들어가지 않는 크기라면 대형폐기물로 신고해요.' },
    ]);
  });

  it('returns 404 for an unknown id', async () => {
    const response = await apiClient.get('/dictionary/00000000-0000-4000-8000-000000000000');

    expect(response.status).toBe(404);
  });
});
