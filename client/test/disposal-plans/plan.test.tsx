import { screen, waitFor } from '@testing-library/react-native';
import { createPaidOrder, importNowonFees, ORDER_INSTANT } from '../orders/fixtures';
import {
  createResident,
  devApi,
  device,
  goOffline,
  holdNextResponse,
  moveClock,
  NOWON_ADDRESS,
  pressAndroidBack,
  pressControl,
  renderApp,
  restartApp,
  SEJONG_ADDRESS,
  setPaymentOutcomes,
  typeText,
  waitForIdleNetwork,
} from '../support';
import { createPaidPlan, completeNeighborPickup, HOUSEHOLD_FEE_ROWS } from './fixtures';

const FORM_URL = '/disposal-plans/new';
const DEADLINE = '1월 15일 (금)';

/** A pair is a field and its text. Anything else is one tap. */
type Input = string | [string, string];

async function applyInputs(inputs: Input[]) {
  for (const input of inputs) {
    await (Array.isArray(input) ? typeText(...input) : pressControl(input));
  }
}

async function openForm(address?: typeof NOWON_ADDRESS) {
  await moveClock(ORDER_INSTANT);
  await renderApp({ account: await createResident(address), url: FORM_URL });
}

it('clears a household of 12 things in 32 inputs and one payment, and refunds the bicycle', async () => {
  await moveClock(ORDER_INSTANT);
  await importNowonFees(HOUSEHOLD_FEE_ROWS);
  const resident = await createResident(NOWON_ADDRESS);
  await renderApp({ account: resident });
  const gridTaps = '침대 프레임,매트리스,장롱,책장,냉장고,세탁기,소파,피아노,자전거,헌 옷,책'.split(
    ',',
  );
  const listInputs: Input[] = ['한 번에 비우기', DEADLINE, ...gridTaps, '책장 늘리기', '다음'];
  const bedInputs: Input[] = ['침대틀 퀸', '담기 · 6,000원', '매트리스 퀸'];
  const wardrobeInputs: Input[] = [
    ['폭이 얼마인가요?', '120'],
    ['높이가 얼마인가요?', '190'],
    '담기 · 8,000원',
  ];
  const otherSizeInputs: Input[] = ['책장 높이120cm이상', '소파 3인용', '자전거 성인용'];
  const reviewInputs: Input[] = ['다음', ...Array(6).fill('사진 찍기'), '58,000원 결제하기'];
  const inputs = [
    ...listInputs,
    ...bedInputs,
    ...wardrobeInputs,
    ...otherSizeInputs,
    ...reviewInputs,
  ];

  await applyInputs(inputs);
  await screen.findByText('지금 할 일');
  await completeNeighborPickup(resident, '자전거');

  expect(inputs).toHaveLength(32);
  expect(await screen.findByText('수수료 5,000원 환불')).toBeOnTheScreen();
  const orderId = await resident.api.findId('/orders');
  expect(await devApi.get(`/dev/payment-gateway/transactions?orderRef=${orderId}`)).toMatchObject({
    items: [
      { type: 'charge', amountKrw: 58_000 },
      { type: 'refund', amountKrw: 5000 },
    ],
  });
});

it('adds a typed list, and leaves an unknown name in the field', async () => {
  await openForm();

  await applyInputs([['비울 물건', '침대, 장농 2, 쀍뛟, 책 3상자'], '목록에 담기']);

  expect(await screen.findByText('침대, 장롱 × 2, 책 × 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('비울 물건')).toHaveDisplayValue('쀍뛟');
});

it('keeps a list that was made offline across a restart', async () => {
  await openForm();
  await waitForIdleNetwork();
  goOffline();
  await applyInputs(['의자', '의자 늘리기']);

  await restartApp(FORM_URL);

  expect(await screen.findByText('의자 × 2')).toBeOnTheScreen();
});

it("offers the district's next put-out day when the deadline is before it", async () => {
  await openForm(SEJONG_ADDRESS);
  await applyInputs(['1월 9일 (토)', '이불', '다음']);

  await pressControl('다음 배출일 1월 11일 (월)까지로 바꾸기');

  expect(await screen.findByText('신고필증 2,000원')).toBeOnTheScreen();
});

it('starts an e-waste plan without a payment, and ends it from the checklist', async () => {
  await openForm();
  await applyInputs([DEADLINE, '세탁기', '다음', '세탁기: 무상수거', '다음', '결제 없이 시작하기']);

  await pressControl('세탁기');

  expect(await screen.findByText(/모두 비웠어요/)).toBeOnTheScreen();
});

it('keeps the plan after a failed payment, and starts it with the next', async () => {
  await openForm();
  await setPaymentOutcomes({ paymentOutcome: 'failed' });
  await applyInputs([DEADLINE, '자전거', '다음']);
  await screen.findByText('신고필증 3,000원');
  await applyInputs(['다음', '3,000원 결제하기']);
  await screen.findByText('결제하면 바로 시작해요');
  await setPaymentOutcomes({ paymentOutcome: 'paid' });

  await pressControl(/3,000원.*결제/);

  expect(await screen.findByText(/비우기 시작했어요/)).toBeOnTheScreen();
});

it("returns from the fee search to the size question on Android's back button", async () => {
  await openForm();
  await applyInputs([DEADLINE, '소파', '다음', '수수료표에서 찾기']);

  await pressAndroidBack();

  expect(screen.getByText('소파, 어떤 규격인가요?')).toBeOnTheScreen();
});

it('offers no second sticker for an expired post while its plan loads', async () => {
  const resident = await createResident();
  const { items, deadlineDate } = await createPaidPlan(resident);
  await moveClock(`${deadlineDate}T10:00:00+09:00`);
  void holdNextResponse(`GET /disposal-plans/by-record/${items[0].recordId}`);

  await renderApp({ account: resident, url: `/share-posts/${items[0].recordId}` });

  await screen.findByText('자전거');
  expect(screen.queryAllByLabelText('대형폐기물로 배출하기').length).toBe(0);
});

describe('a running plan', () => {
  beforeEach(async () => {
    const resident = await createResident();
    const plan = await createPaidPlan(resident);
    await renderApp({ account: resident, url: `/disposal-plans/${plan.id}` });
  });

  it('lists the effects of its cancellation first', async () => {
    await pressControl('계획 취소');

    expect(await screen.findByText('수수료 11,000원을 돌려받아요')).toBeOnTheScreen();
    expect(screen.getByText('나눔 글을 내려요')).toBeOnTheScreen();
  });

  it('starts again with its items and sizes after a cancellation', async () => {
    await applyInputs(['계획 취소', '계획 취소하기']);

    await applyInputs(['이 목록으로 다시 시작하기', '다음']);

    expect(await screen.findByText('신고필증 8,000원')).toBeOnTheScreen();
  });

  it('schedules the put-out reminder, although Home lists no order', async () => {
    await waitFor(() =>
      expect(device.reminders.listScheduled()).toMatchObject([
        { title: expect.stringContaining('자전거') },
      ]),
    );
  });
});

it('offers a line of a paid order until its put-out date', async () => {
  const resident = await createResident();
  const order = await createPaidOrder(resident);
  await renderApp({ account: resident, url: `/orders/${order.id}` });

  await pressControl('쇼파 3인용: 배출일까지 무료로 나눠 보기');

  expect(await screen.findByText('주인을 찾고 있어요')).toBeOnTheScreen();
});
