import { readdirSync } from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { orderKeys } from '../../src/api/orders';
import { getAddressBookKey, getQueryCacheKey } from '../../src/config/storage-keys';
import { signIn } from '../auth/form-steps';
import { ACCOUNT_NO, addBankAccount } from '../sales/fixtures';
import {
  closeApp,
  completeRoundTrip,
  holdNextResponse,
  pauseNetwork,
  pressControl,
  renderApp,
  sentRequests,
  waitForIdleNetwork,
} from '../support';
import { createAllRecords, createCollectedListing, createWeighedPickup } from './fixtures';

/** Needs a signed-out app, a link's parameters, or a settlement, which takes three days. */
const SKIPPED_FILE_PATTERN = /^\(auth\)|^\+|_layout|^report|settlements.\[id]/;
// An approved partner is redirected from the application form.
const PARTNER_ROUTE_PATTERN = /^\/partner(\/(?!apply)|$)/;

const ROUTES = readdirSync(path.resolve(__dirname, '../../src/app'), { recursive: true })
  .map(String)
  .filter((file) => file.endsWith('.tsx') && !SKIPPED_FILE_PATTERN.test(file))
  .map((file) => `/${file.replaceAll(path.sep, '/').replace(/\(tabs\)\/|(\/?index)?\.tsx$/g, '')}`);

/** The key roots of later queries that draw nothing. A ticket marks its notifications as read. */
const DEFERRED_QUERIES = { '/support-tickets/[id]': ['notifications'] };

let fixture: Awaited<ReturnType<typeof createAllRecords>>;

beforeAll(async () => {
  fixture = await createAllRecords();
});

/** Opens `route` by a link with an empty query cache, and serves one round trip. */
async function openRoute(route: string, isPartner = PARTNER_ROUTE_PATTERN.test(route)) {
  const account = isPartner ? fixture.partner : fixture.resident;
  const addresses = isPartner ? [] : [fixture.resident.address];
  await AsyncStorage.setItem(getAddressBookKey(account.user.id), JSON.stringify(addresses));
  const url = route.replace(/([\w-]+)\/\[id]/, (_match, name) => `${name}/${fixture.ids[name]}`);
  pauseNetwork();
  await renderApp({ account, url });
  await completeRoundTrip();
}

function listQueriesWithoutData(queryClient: QueryClient) {
  return (
    queryClient
      .getQueriesData({ type: 'active' })
      // The reminders' query belongs to no screen.
      .filter(([queryKey, data]) => data === undefined && queryKey !== orderKeys.active)
      .map(([[keyRoot]]) => keyRoot)
  );
}

it.each(ROUTES)('loads %s in one round trip', async (route) => {
  const mountSpy = jest.spyOn(QueryClient.prototype, 'mount');

  await openRoute(route);

  const queryClient = mountSpy.mock.contexts.at(-1);
  await waitFor(() => {
    expect(screen.queryAllByLabelText('불러오는 중').length).toBe(0);
    expect(listQueriesWithoutData(queryClient)).toEqual(DEFERRED_QUERIES[route] ?? []);
  });
});

it.each([
  ['/pickup-requests/[id]', '채팅 (1)'],
  ['/chat/[id]', '예약 확정 · 자세히 보기'],
])('opens %s with "%s" after one round trip', async (route, text) => {
  await openRoute(route);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it.each([
  ['sale', createCollectedListing],
  ['clothes pickup', createWeighedPickup],
])(
  "shows the seller's account of an unpaid %s after one round trip",
  async (_name, createTrade) => {
    const trade = await createTrade();
    await addBankAccount(trade.seller);
    pauseNetwork();
    await renderApp({ account: trade.buyer, url: `/partner${trade.path}` });

    await completeRoundTrip();

    expect(await screen.findByText(ACCOUNT_NO)).toBeOnTheScreen();
  },
);

it.each([
  ['resident', false, ['GET /addresses', 'GET /company', 'GET /districts/11680', 'GET /home']],
  ['partner', true, ['GET /addresses', 'GET /company', 'GET /home', 'GET /partner/jobs']],
])("opens a %s's Home with four concurrent requests", async (_role, isPartner, requests) => {
  await openRoute('/', isPartner);

  expect([...sentRequests].sort()).toEqual(requests);
});

it.each([
  ['/activity', /헌옷 3봉투/],
  ['/carry-out/[id]', /^튼튼운반( 사업자.*)?$/],
  ['/dictionary', /^소파$/],
  ['/disposal-plans/[id]', /^매트리스/],
  ['/donations', /2상자/],
  ['/inbox', /견적/],
  ['/orders', /자전거 외 1건/],
  ['/partner/jobs', /3봉투/],
  ['/share-posts/mine', /원목 협탁/],
  ['/support-tickets', /도와주세요/],
])('draws a row of %s on its detail screen before any response', async (route, title) => {
  await openRoute(route);

  await pressControl(title);

  expect(screen.getByRole('header', { name: title })).toBeOnTheScreen();
});

describe('requests the feed without waiting for the address book', () => {
  it('after a sign-in', async () => {
    void holdNextResponse('GET /addresses');
    await renderApp();
    await signIn(fixture.resident.user.phone);

    await pressControl('나눔');

    await waitFor(() => expect(sentRequests).toContain('GET /share-posts'));
  });

  it('after an update has discarded the query cache', async () => {
    await renderApp({ account: fixture.resident, url: '/addresses' });
    await waitForIdleNetwork();
    await closeApp();
    await AsyncStorage.removeItem(getQueryCacheKey(fixture.resident.user.id));
    pauseNetwork();

    await renderApp({ url: '/share' });

    await waitFor(() => expect(sentRequests).toContain('GET /share-posts'));
  });
});
