import { ACTIVITY_RECORD_TYPES, type RecordType } from '@holgabun/contracts/common/records';
import { JOB_RECORD_TYPES } from '@holgabun/contracts/partners/job-board';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createBookedAssignment,
  createOpenRequest,
  sendQuote,
  START_INSTANT,
} from '../carry-out/fixtures';
import { bookClothesPickup } from '../clothes/fixtures';
import { createReport } from '../construction/fixtures';
import { createPaidPlan } from '../disposal-plans/fixtures';
import { createPaidOrder, createUnpaidOrder, RESERVATION_NO_PATTERN } from '../orders/fixtures';
import { createAcceptedListing, createBuyer, createListing } from '../sales/fixtures';
import {
  createNeighbor,
  createPendingRequest,
  createPost,
  createReservation,
  generateUniqueTitle,
} from '../share/fixtures';
import {
  createResident,
  goOffline,
  moveClock,
  moveServerAndAppClocks,
  openUrl,
  PICKUP_DATE,
  pressControl,
  renderApp,
  restartApp,
  sentRequests,
  setPaymentOutcomes,
  type TestAccount,
  waitForIdleNetwork,
  waitForTextCount,
} from '../support';
import { waitForCacheWrites } from '../support/query-timers';

interface RecordCase {
  recordType: RecordType;
  createRecord: () => Promise<{ account: TestAccount; id: string }>;
  /** Shows only once every query of the record's screen has data. */
  detailText: string | RegExp;
  listUrl: string;
  listFilter?: string | RegExp;
  rowLabel: RegExp;
}

const RECORD_CASES: RecordCase[] = [
  {
    recordType: 'order',
    async createRecord() {
      const account = await createResident();
      return { account, id: (await createPaidOrder(account)).id };
    },
    detailText: '진행 상황',
    listUrl: '/orders',
    rowLabel: /쇼파/,
  },
  {
    recordType: 'share_post',
    async createRecord() {
      const { owner, post } = await createPendingRequest();
      return { account: owner, id: post.id };
    },
    detailText: '이도윤',
    listUrl: '/share-posts/mine',
    rowLabel: /3인용 소파/,
  },
  {
    recordType: 'pickup_request',
    async createRecord() {
      const { picker, request } = await createPendingRequest();
      return { account: picker, id: request.id };
    },
    detailText: '수락을 기다리고 있어요',
    listUrl: '/share-posts/mine',
    listFilter: '신청한 나눔',
    rowLabel: /3인용 소파/,
  },
  {
    recordType: 'chat_thread',
    async createRecord() {
      const { owner, picker, messagesPath } = await createReservation();
      await owner.api.post(messagesPath, { text: '언제 오세요?' });
      const { threadId } = await owner.api.post(messagesPath, { text: '저녁에 있어요' });
      return { account: picker, id: threadId };
    },
    detailText: '언제 오세요?',
    listUrl: '/inbox',
    listFilter: /^채팅/,
    rowLabel: /저녁에 있어요/,
  },
  {
    recordType: 'carry_out',
    async createRecord() {
      await moveClock(START_INSTANT);
      const { resident, partner, request } = await createOpenRequest();
      await sendQuote(partner, request, 50_000);
      return { account: resident, id: request.id };
    },
    detailText: '튼튼운반',
    listUrl: '/activity',
    listFilter: '내려드림',
    rowLabel: /3인용 소파/,
  },
  {
    recordType: 'sale_listing',
    async createRecord() {
      const { seller, listing } = await createListing();
      return { account: seller, id: listing.id };
    },
    detailText: '아직 입찰이 없어요',
    listUrl: '/activity',
    listFilter: '중고 판매',
    rowLabel: /소파/,
  },
  {
    recordType: 'clothes_pickup',
    async createRecord() {
      const account = await createResident();
      return { account, id: (await bookClothesPickup(account, 3)).id };
    },
    detailText: '파트너를 찾고 있어요',
    listUrl: '/activity',
    listFilter: '진행 중',
    rowLabel: /헌옷 3봉투/,
  },
  {
    recordType: 'disposal_plan',
    async createRecord() {
      const account = await createResident();
      return { account, id: (await createPaidPlan(account)).id };
    },
    detailText: '물건별 진행',
    listUrl: '/activity',
    rowLabel: /자전거 외 1건/,
  },
  {
    recordType: 'donation',
    async createRecord() {
      const account = await createResident();
      const { id } = await account.api.post('/donations', {
        addressId: account.address.id,
        kind: 'books',
        boxes: 2,
        pickupDate: PICKUP_DATE,
        isReceiptRequested: false,
      });
      return { account, id };
    },
    detailText: '예약 취소',
    listUrl: '/donations',
    rowLabel: /2상자/,
  },
  {
    recordType: 'construction_report',
    async createRecord() {
      const account = await createResident();
      return { account, id: (await createReport(account)).id };
    },
    detailText: /420kg/,
    listUrl: '/activity',
    rowLabel: /^공사장 폐기물, /,
  },
  {
    recordType: 'carry_out_job',
    async createRecord() {
      await moveClock(START_INSTANT);
      const { partner, request } = await createBookedAssignment();
      return { account: partner, id: request.id };
    },
    detailText: /광양9길/,
    listUrl: '/partner/jobs',
    rowLabel: /3인용 소파/,
  },
  {
    recordType: 'sale_job',
    async createRecord() {
      const { buyer, listing } = await createAcceptedListing();
      return { account: buyer, id: listing.id };
    },
    detailText: /테헤란로 152/,
    listUrl: '/partner/jobs',
    rowLabel: /소파/,
  },
  {
    recordType: 'clothes_job',
    async createRecord() {
      const { id } = await bookClothesPickup(await createResident(), 3);
      const account = await createBuyer();
      await account.api.post(`/clothes-pickups/${id}/claim`);
      return { account, id };
    },
    detailText: /테헤란로 152/,
    listUrl: '/partner/jobs',
    rowLabel: /3봉투/,
  },
];

async function openHome(account: TestAccount) {
  await renderApp({ account });
  await waitFor(() => expect(sentRequests).toContain('GET /activity'));
  await waitForIdleNetwork();
}

it('has a case for each type of record that can be active', () => {
  expect(RECORD_CASES.map(({ recordType }) => recordType)).toEqual(
    expect.arrayContaining([...ACTIVITY_RECORD_TYPES, ...Object.values(JOB_RECORD_TYPES)]),
  );
});

describe.each(RECORD_CASES)('$recordType', (recordCase) => {
  const { createRecord, detailText, listUrl, listFilter, rowLabel } = recordCase;

  it('opens offline from its list, although neither was visited', async () => {
    await openHome((await createRecord()).account);
    goOffline();

    openUrl(listUrl);
    if (listFilter) {
      await pressControl(listFilter);
    }
    await pressControl(rowLabel);

    expect(await screen.findAllByText(detailText)).not.toHaveLength(0);
  });
});

describe('offline', () => {
  it('shows the number of an order whose slow payment settled while Home was open', async () => {
    const account = await createResident();
    const order = await createUnpaidOrder(account);
    await setPaymentOutcomes({ paymentOutcome: 'slow' });
    const payment = await account.api.post('/payments', {
      orderRef: order.id,
      amountKrw: order.totalKrw,
    });
    await openHome(account);
    await setPaymentOutcomes({ paymentOutcome: 'paid' });
    await account.api.get(`/payments/${payment.id}`);
    await waitForTextCount('결제를 마쳐 주세요', 0);
    await waitForIdleNetwork();
    goOffline();

    await restartApp(`/orders/${order.id}`);

    expect(await screen.findByText(RESERVATION_NO_PATTERN)).toBeOnTheScreen();
  });

  it('shows a support ticket that was never opened', async () => {
    const account = await createResident();
    await account.api.post('/support-tickets', { text: '도와주세요' });
    await openHome(account);
    goOffline();

    openUrl('/support-tickets');
    await pressControl(/도와주세요/);

    expect(await screen.findByLabelText('해결됐어요')).toBeOnTheScreen();
  });

  it('shows a post of the feed that was never opened', async () => {
    const title = generateUniqueTitle();
    await createPost(await createNeighbor(), { title, description: '다리가 튼튼해요' });
    await renderApp({ account: await createNeighbor(), url: '/share' });
    await screen.findByText(title);
    await waitForIdleNetwork();
    goOffline();

    await pressControl(new RegExp(title));

    expect(screen.getByText('다리가 튼튼해요')).toBeOnTheScreen();
  });
});

describe('online', () => {
  it('shows a new post on the return to the Share tab', async () => {
    await renderApp({ account: await createNeighbor(), url: '/share' });
    await waitFor(() => expect(sentRequests).toContain('GET /share-posts'));
    await waitForIdleNetwork();
    openUrl('/profile');
    const { title } = await createPost(await createNeighbor(), { title: generateUniqueTitle() });

    openUrl('/share');

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('removes a cancelled request on the return to the job board', async () => {
    await moveClock(START_INSTANT);
    const { resident, partner, request } = await createOpenRequest(generateUniqueTitle());
    await renderApp({ account: partner, url: '/partner' });
    await screen.findByText(request.items);
    openUrl('/partner/status');
    await resident.api.post(`/carry-out/${request.id}/cancel`);

    await pressControl('뒤로');

    await waitForTextCount(request.items, 0);
  });

  it('removes an unpaid order from Home when it expires', async () => {
    const account = await createResident();
    await createUnpaidOrder(account);
    const [{ deadlineAt }] = (await account.api.get('/home')).activeItems;
    await openHome(account);
    await screen.findByText('쇼파');

    await moveServerAndAppClocks(deadlineAt);

    await waitForTextCount('쇼파', 0);
  });

  it('prefetches nothing at a start with a current cache', async () => {
    const account = await createResident();
    await bookClothesPickup(account, 3);
    await openHome(account);
    await waitForCacheWrites();
    sentRequests.length = 0;

    await restartApp();
    await waitFor(() => expect(sentRequests).toContain('GET /home'));
    await waitForIdleNetwork();

    expect([...sentRequests].sort()).toEqual(['GET /addresses', 'GET /home']);
  });
});
