import { screen } from '@testing-library/react-native';
import { findFeeItem } from '../orders/fixtures';
import {
  createResident,
  device,
  GANGNAM_ADDRESS,
  goOffline,
  JEJU_ADDRESS,
  moveClock,
  pressControl,
  renderApp,
  runJobs,
  setPaymentOutcomes,
  typeText,
  uploadPhoto,
} from '../support';
import {
  completeAssignment,
  createBookedAssignment,
  createCarryOutPartner,
  createOpenRequest,
  sendQuote,
  START_INSTANT,
} from './fixtures';
import { fillRequestUntilDate } from './form-steps';

beforeEach(() => moveClock(START_INSTANT));

it('shows the question of a partner who has not quoted', async () => {
  const { resident, partner, request } = await createOpenRequest();
  const { threadId } = await partner.api.post(`/partner/carry-out/${request.id}/thread`);
  await partner.api.post(`/chat/${threadId}/messages`, { text: '소파가 분리되나요?' });

  await renderApp({ account: resident, url: `/carry-out/${request.id}` });

  expect(await screen.findByText('소파가 분리되나요?')).toBeOnTheScreen();
});

it('posts a same-day request for a basement before 14:00', async () => {
  const resident = await createResident(JEJU_ADDRESS);
  await renderApp({ account: resident, url: '/carry-out/new' });
  await fillRequestUntilDate();

  await pressControl('오늘 바로 내리기');
  await pressControl('무료로 견적 받기');

  await screen.findByText('견적을 기다리고 있어요');
  const { items } = await resident.api.get('/carry-out');
  expect(items).toMatchObject([{ sameDay: true, date: '2030-05-01', floor: -2 }]);
});

it('lists quotes by price as they arrive', async () => {
  const { resident, partner, request } = await createOpenRequest();
  await renderApp({ account: resident, url: `/carry-out/${request.id}` });
  await screen.findByText('견적을 기다리고 있어요');

  await sendQuote(partner, request, 60_000);
  await sendQuote(await createCarryOutPartner({ businessName: '한라용달' }), request, 45_000);

  await screen.findByText('45,000원');
  const labels = screen.getAllByRole('radio').map((row) => row.props.accessibilityLabel);
  expect(labels).toEqual(['한라용달 45,000원', '튼튼운반 60,000원']);
});

it('books another quote after the one being paid for is withdrawn', async () => {
  const { resident, partner, request } = await createOpenRequest();
  const quote = await sendQuote(partner, request, 50_000);
  await sendQuote(await createCarryOutPartner({ businessName: '한라용달' }), request, 55_000);
  await setPaymentOutcomes({ paymentOutcome: 'slow', refundOutcome: 'failed' });
  await renderApp({ account: resident, url: `/carry-out/${request.id}` });
  await pressControl('튼튼운반 50,000원');
  await pressControl('50,000원 결제하기');
  await screen.findByText(/결제 결과를/);
  await partner.api.delete(`/quotes/${quote.id}`);
  await setPaymentOutcomes({ paymentOutcome: 'paid' });
  await screen.findByText(/결제한 견적이 철회돼/);

  await pressControl('한라용달 55,000원');
  await pressControl('55,000원 결제하기');

  expect(await screen.findByText('예약이 확정됐어요')).toBeOnTheScreen();
});

it('books another quote after a pending payment is abandoned', async () => {
  const { resident, partner, request } = await createOpenRequest();
  const quote = await sendQuote(partner, request, 50_000);
  await sendQuote(await createCarryOutPartner({ businessName: '한라용달' }), request, 55_000);
  await setPaymentOutcomes({ paymentOutcome: 'slow' });
  await resident.api.post(`/quotes/${quote.id}/select`);
  await resident.api.post('/payments', { orderRef: request.id, amountKrw: 50_000 });
  await renderApp({ account: resident, url: `/carry-out/${request.id}` });
  await pressControl('결제 그만두기');
  await screen.findByLabelText('50,000원 결제하기');
  await setPaymentOutcomes({ paymentOutcome: 'paid' });

  await pressControl('한라용달 55,000원');
  await pressControl('55,000원 결제하기');

  expect(await screen.findByText('예약이 확정됐어요')).toBeOnTheScreen();
});

it('disables paying while offline', async () => {
  const { resident, partner, request } = await createOpenRequest();
  await sendQuote(partner, request, 50_000);
  await renderApp({ account: resident, url: `/carry-out/${request.id}` });
  await pressControl('튼튼운반 50,000원');

  goOffline();

  expect(
    await screen.findByRole('button', { name: '50,000원 결제하기', disabled: true }),
  ).toBeOnTheScreen();
});

it('links to the sticker that is already paid for the date of the booking', async () => {
  const { resident, request } = await createBookedAssignment();
  const feeItem = await findFeeItem(resident, '쇼파 3인용');
  const order = await resident.api.post('/orders', {
    addressId: request.addressId,
    items: [{ feeItemId: feeItem.id, qty: 1 }],
    putOutDate: request.date,
  });
  await resident.api.post('/payments', { orderRef: order.id, amountKrw: 7000 });
  await renderApp({ account: resident, url: `/carry-out/${request.id}` });

  await pressControl('같은 날 배출 신청이 있어요');

  expect(await screen.findByText('쇼파 3인용')).toBeOnTheScreen();
});

it("opens the sticker form with the booking's address", async () => {
  const { resident, request } = await createBookedAssignment();
  await resident.api.post('/addresses', GANGNAM_ADDRESS);
  await renderApp({ account: resident, url: `/carry-out/${request.id}` });

  await pressControl('배출 신청하기');

  await screen.findByLabelText('다음');
  expect(await screen.findByText(/광양9길/)).toBeOnTheScreen();
});

it('states the refund before a booking is cancelled', async () => {
  const { resident, request } = await createBookedAssignment();
  await renderApp({ account: resident, url: `/carry-out/${request.id}` });

  await pressControl('예약 취소');

  expect(device.confirmAction).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('50,000원') }),
  );
});

it('shows the refund of a cancelled booking', async () => {
  const { resident, request } = await createBookedAssignment();
  await renderApp({ account: resident, url: `/carry-out/${request.id}` });

  await pressControl('예약 취소');
  await screen.findByText('취소된 내려드림이에요');
  await runJobs();

  expect(await screen.findByText('50,000원을 모두 환불했어요.')).toBeOnTheScreen();
});

it('reports a problem with a completed job', async () => {
  const { resident, partner, request } = await createBookedAssignment();
  await completeAssignment(partner, request);
  await renderApp({ account: resident, url: `/carry-out/${request.id}` });

  await pressControl('문제가 있어요');
  await typeText('어떤 문제가 있었나요?', '벽이 긁혔어요');
  await pressControl('신고 접수하기');

  expect(await screen.findByText('검토 중')).toBeOnTheScreen();
});

it('clears the selection of a quote whose price is edited', async () => {
  const { resident, partner, request } = await createOpenRequest();
  const quote = await sendQuote(partner, request, 30_000);
  await renderApp({ account: resident, url: `/carry-out/${request.id}` });
  await pressControl('튼튼운반 30,000원');

  await partner.api.put(`/quotes/${quote.id}`, { priceKrw: 80_000 });

  expect(await screen.findByText(/고른 견적이 바뀌었거나/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('80,000원 결제하기')).not.toBeOnTheScreen();
});

it('marks a quote as unconfirmed after the request is edited', async () => {
  const { resident, partner, request } = await createOpenRequest();
  await sendQuote(partner, request, 30_000);
  await renderApp({ account: resident, url: `/carry-out/${request.id}` });
  await pressControl('요청 보기·수정');
  await pressControl('요청 수정');

  await pressControl('분해해야 하는 물건이 있어요');
  await pressControl('다음');
  await screen.findByText('어디에 있나요?');
  await pressControl('다음');
  await pressControl('저장');

  expect(await screen.findByText('파트너 확인 중')).toBeOnTheScreen();
});

it("accepts the partner's new date", async () => {
  const { resident, partner, request } = await createBookedAssignment();
  await partner.api.post(`/partner/carry-out/${request.id}/date-proposal`, {
    date: '2030-05-06',
    timeWindow: 'morning',
  });
  await renderApp({ account: resident, url: `/carry-out/${request.id}` });

  await pressControl('새 일정으로 바꾸기');

  expect(await screen.findByText(/6일.*오전 9시~12시에 파트너가 방문해요/)).toBeOnTheScreen();
});

it('pays an extra charge', async () => {
  const { resident, partner, request } = await createBookedAssignment();
  const photo = await uploadPhoto(partner);
  await partner.api.post(`/partner/carry-out/${request.id}/extra-charges`, {
    amountKrw: 20_000,
    reason: '장롱 분해',
    photoIds: [photo.id],
  });
  await renderApp({ account: resident, url: `/carry-out/${request.id}` });

  await pressControl('20,000원 결제하기');

  expect(await screen.findByText('70,000원')).toBeOnTheScreen();
});
