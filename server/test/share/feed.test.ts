import { beforeEach, describe, expect, it } from 'vitest';
import { createResident } from '../support/accounts.ts';
import { BUNDANG_ADDRESS } from '../support/addresses.ts';
import {
  createOpenPost,
  createPendingRequest,
  createReservation,
  getFeed,
  listFeedTitles,
} from '../support/share.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();
let reader;

beforeEach(async () => {
  await testContext.dataSource.query(`UPDATE share_posts SET status = 'deleted'`);
  reader = await createResident(testContext);
});

async function createPostsAtDistances() {
  const addressesByTitle = {
    '12 km': BUNDANG_ADDRESS,
    '2 km': { lat: 37.518, lng: 127.0365 },
    '0 km': { lat: 37.5, lng: 127.0365 },
    '7 km': { lat: 37.47, lng: 127.105 },
    '4 km': { lat: 37.487, lng: 127.079 },
  };
  for (const [title, address] of Object.entries(addressesByTitle)) {
    await createOpenPost(testContext, { title, address });
  }
}

describe('listing', () => {
  it.each([
    [1, ['0 km']],
    [3, ['0 km', '2 km']],
    [5, ['0 km', '2 km', '4 km']],
    [10, ['0 km', '2 km', '4 km', '7 km']],
  ])('lists the posts within %i km, nearest first', async (radius, expectedTitles) => {
    await createPostsAtDistances();

    expect(await listFeedTitles(reader, { radius })).toEqual(expectedTitles);
  });

  it('gives each post once across pages that end inside a cell', async () => {
    await createPostsAtDistances();
    await createOpenPost(testContext, { title: 'newer' });
    await createOpenPost(testContext, { title: 'newest' });

    const titles = [];
    let cursor = '';
    do {
      const { body } = await getFeed(reader, { radius: 10, limit: 2, ...(cursor && { cursor }) });
      titles.push(...body.items.map((post) => post.title));
      cursor = body.nextCursor;
    } while (cursor);

    expect(titles).toEqual(['newest', 'newer', '0 km', '2 km', '4 km', '7 km']);
  });

  it('leaves out a reserved post', async () => {
    await createReservation(testContext);

    expect(await listFeedTitles(reader)).toEqual([]);
  });

  it('leaves out a post at its availableUntil before any job has run', async () => {
    const { post } = await createOpenPost(testContext);
    testContext.clock.freezeAt(post.availableUntil);

    expect(await listFeedTitles(reader)).toEqual([]);
  });

  it.each([
    { radius: 2 },
    { radius: 0.1 },
    { lat: '' },
    { lat: 90 },
    { lng: 'east' },
    { cursor: 'abcd' },
  ])('rejects the query %o', async (query) => {
    expect((await getFeed(reader, query)).body.code).toBe('VALIDATION_FAILED');
  });
});

describe('the keyword filter', () => {
  it.each([
    ['냉장고', ['LG 김치냉장고']],
    ['냉자', ['LG 김치냉장고']],
    [' lg ', ['LG 김치냉장고']],
    ['책상'.normalize('NFD'), ['원목 책상 1200']],
    ['원목책상', ['원목 책상 1200']],
    ['책상 원목', ['원목 책상 1200']],
    ['책상 냉장고', []],
    ["':*&!%\\", []],
  ])('responds to %j with %j', async (q, expectedTitles) => {
    await createOpenPost(testContext, { title: 'LG 김치냉장고' });
    await createOpenPost(testContext, { title: '원목 책상 1200' });

    expect(await listFeedTitles(reader, { q })).toEqual(expectedTitles);
  });

  it.each([
    ['소파', '가죽 쇼파'],
    ['sofa', '가죽 쇼파'],
    ['가죽 쇼파', '소파 (가죽)'],
    ['여행 가방', '28인치 캐리어'],
  ])('finds by the dictionary’s aliases that %s is %s', async (q, title) => {
    await createOpenPost(testContext, { title });

    expect(await listFeedTitles(reader, { q })).toEqual([title]);
  });

  it.each([
    ['장롱', '농구공'],
    ['벽시계', '손목시계'],
  ])('does not match a short alias of %s in %s', async (q, title) => {
    await createOpenPost(testContext, { title });

    expect(await listFeedTitles(reader, { q })).toEqual([]);
  });

  it('finds the nearby matches of a keyword that most posts match', async () => {
    await createOpenPost(testContext, { title: '소파' });
    await testContext.dataSource.query(`
      INSERT INTO share_posts
      SELECT copy.* FROM share_posts post, generate_series(1, 50) AS copy_index, jsonb_populate_record(
        post, jsonb_build_object('id', gen_random_uuid(), 'cellId', copy_index)
      ) copy WHERE post.status = 'open'`);
    await createOpenPost(testContext, { title: '가죽 소파', address: { lat: 37.505 } });
    await createOpenPost(testContext, { title: '책상' });

    expect(await listFeedTitles(reader, { q: '소파' })).toEqual(['소파', '가죽 소파']);
  });
});

describe('privacy before acceptance', () => {
  it('puts no exact point, address or phone number in any response to the picker', async () => {
    const address = { lat: 37.500123, lng: 127.036567 };
    const { owner, picker, post, request } = await createPendingRequest(testContext, { address });
    const paths = [
      '/share-posts?lat=37.5&lng=127.03&radius=1',
      `/share-posts/${post.id}`,
      `/pickup-requests?postId=${post.id}`,
      `/pickup-requests/${request.id}`,
      '/pickup-requests',
      '/activity',
    ];

    const responses = await Promise.all(paths.map((path) => picker.apiClient.get(path)));

    for (const body of [request, ...responses.map((response) => response.body)]) {
      const text = JSON.stringify(body);
      expect(text).toContain('3인용 소파');
      expect(text).not.toMatch(/37\.5001|127\.0365|테헤란로|1203호/);
      expect(text).not.toContain(owner.phone.slice(-8));
    }
  });

  it('gives two addresses of one cell the same location for any search center', async () => {
    await createOpenPost(testContext, { address: { lat: 37.4977, lng: 127.0343 } });
    await createOpenPost(testContext, { address: { lat: 37.5002, lng: 127.0375 } });

    const postCounts = new Set();
    for (let lat = 37.504; lat < 37.511; lat += 0.0002) {
      const { items } = (await getFeed(reader, { lat })).body;
      const locations = items.map((post) => [post.lat, post.lng, post.distanceMeters]);
      expect(locations[0]).toEqual(locations[1]);
      postCounts.add(items.length);
    }

    expect([...postCounts]).toEqual([2, 0]);
  });
});
