import { screen, waitFor } from '@testing-library/react-native';
import { createCarryOutPartner, createOpenRequest, START_INSTANT } from '../carry-out/fixtures';
import { fillRequestUntilDate } from '../carry-out/form-steps';
import { fillClothesForm } from '../clothes/form-steps';
import { fillReportUntilTransport, WEIGHT_LIMIT_MESSAGE } from '../construction/form-steps';
import {
  createPaidOrder,
  createUnpaidOrder,
  ORDER_INSTANT,
  RESERVATION_NO_PATTERN,
} from '../orders/fixtures';
import { addItem, goToReviewStep } from '../orders/form-steps';
import { createBuyer, createListing } from '../sales/fixtures';
import { createNeighbor, createPendingRequest, generateUniqueTitle } from '../share/fixtures';
import { openPostForm, submitPost, waitForUpload } from '../share/form-steps';
import {
  BUNDANG_ADDRESS,
  createResident,
  createUser,
  device,
  getPathname,
  goOffline,
  JEJU_ADDRESS,
  moveClock,
  PICKUP_DATE,
  pressControl,
  renderApp,
  restartApp,
  runJobs,
  setPaymentOutcomes,
  switchAccount,
  typeText,
} from '../support';

it('acceptance 1: a new account adds an address, pays for a sofa and two chairs, and sees its number', async () => {
  await moveClock(ORDER_INSTANT);
  await renderApp({ account: await createUser(), url: '/orders/new' });
  await pressControl('주소 추가');
  await typeText('주소 검색', '서울특별시 강남구 테헤란로 152');
  await pressControl('서울특별시 강남구 테헤란로 152');
  await pressControl('이 위치로 설정');
  await pressControl('저장');

  await addItem('쇼파 3인용');
  await addItem('의자 1인용');
  await pressControl('의자 1인용 늘리기');
  await goToReviewStep();
  await pressControl('11,000원 결제하기');

  expect(await screen.findByText('11,000원을 결제했어요')).toBeOnTheScreen();
  expect(screen.getByText(RESERVATION_NO_PATTERN)).toBeOnTheScreen();
});

it('acceptance 2: cancelling a scheduled order shows cancelled, then refunded', async () => {
  const resident = await createResident();
  const order = await createPaidOrder(resident);
  await moveClock('2027-01-08T18:00:00+09:00');
  await setPaymentOutcomes({ refundOutcome: 'failed' });
  await renderApp({ account: resident, url: `/orders/${order.id}` });

  await pressControl('신청 취소');
  expect(await screen.findByText('7,000원을 환불하고 있어요')).toBeOnTheScreen();
  await setPaymentOutcomes({ refundOutcome: 'refunded' });

  // The worker may still hold the first attempt, which a single run would skip.
  await waitFor(async () => {
    await runJobs();
    expect(await resident.api.get(`/payments/${order.paymentId}`)).toMatchObject({
      status: 'refunded',
    });
  });
  expect(await screen.findByText('7,000원을 환불했어요')).toBeOnTheScreen();
});

it('acceptance 3: with the camera denied, offers only the gallery and submits the post', async () => {
  device.photoPicker.permissions.camera = 'denied';
  const owner = await openPostForm();

  await pressControl('앨범에서 고르기');
  await waitForUpload();

  expect(screen.queryByLabelText('사진 찍기')).toBeNull();
  expect((await submitPost(owner)).photoIds).toHaveLength(1);
});

it('acceptance 4: accepting a request reserves the post, opens a chat and declines the others', async () => {
  const title = generateUniqueTitle();
  const { owner, post, request: otherRequest } = await createPendingRequest({ title });
  await renderApp({ account: await createNeighbor('박서연'), url: '/share' });
  await pressControl(new RegExp(title));
  await pressControl('나눔 신청하기');
  await typeText('메시지 (선택)', '저녁에 갈게요.');
  await pressControl('신청 보내기');
  await screen.findByLabelText('신청 내역 보기');
  await switchAccount(owner, `/share-posts/${post.id}`);

  await pressControl('박서연님의 신청 수락하기');

  expect(await screen.findByPlaceholderText('메시지 보내기')).toBeOnTheScreen();
  expect(await owner.api.get(`/share-posts/${post.id}`)).toMatchObject({ status: 'reserved' });
  expect(await owner.api.get(`/pickup-requests/${otherRequest.id}`)).toMatchObject({
    status: 'declined',
  });
});

it('acceptance 5: a request at 15:00 cannot be flagged same day', async () => {
  await moveClock('2030-05-01T15:00:00+09:00');
  await renderApp({ account: await createResident(JEJU_ADDRESS), url: '/carry-out/new' });

  await fillRequestUntilDate();

  expect(screen.getByLabelText('오늘 바로 내리기')).toBeDisabled();
  expect(screen.getByText(/당일 작업은 오후 2시 전까지만 신청할 수 있어요/)).toBeOnTheScreen();
});

it('acceptance 6: a pending partner sees the awaiting-approval message and no jobs', async () => {
  await moveClock(START_INSTANT);
  await createOpenRequest('업라이트 피아노');

  await renderApp({ account: await createCarryOutPartner({ status: 'pending' }), url: '/partner' });

  expect(await screen.findByText('승인을 기다리고 있어요')).toBeOnTheScreen();
  expect(screen.queryByText('업라이트 피아노')).not.toBeOnTheScreen();
});

it('acceptance 7: a listing without bids closes after 48 hours and suggests free share or a sticker', async () => {
  const { seller, listing, path } = await createListing();
  await moveClock(new Date(Date.parse(listing.createdAt) + 48 * 3_600_000));

  await renderApp({ account: seller, url: path });

  expect(await screen.findByText('입찰 없이 마감됐어요')).toBeOnTheScreen();
  expect(screen.getByText('무료나눔 올리기')).toBeOnTheScreen();
  expect(screen.getByText('대형폐기물로 배출하기')).toBeOnTheScreen();
  expect((await seller.api.get(path)).status).toBe('closed_no_bid');
});

it('acceptance 8: blocks 6,000 kg with the 5-ton message and numbers the same report at 4,000 kg', async () => {
  await fillReportUntilTransport('6000');
  expect(await screen.findByText(WEIGHT_LIMIT_MESSAGE)).toBeOnTheScreen();

  await typeText('예상 배출량', '4,000');
  await pressControl('다음');
  await typeText('차량 번호', '80바 1234');
  await pressControl('신고하기');

  expect(await screen.findByText(/^CW-\d{4}-\d{6}$/)).toBeOnTheScreen();
});

it('acceptance 9: explains that the report is unavailable outside Seoul', async () => {
  await renderApp({ account: await createResident(BUNDANG_ADDRESS) });

  await pressControl('공사장 폐기물, 서울에서만 신고할 수 있어요');

  expect(await screen.findByText(/경기도 성남시의 배출 방법은/)).toBeOnTheScreen();
  expect(screen.getByLabelText('다음')).toBeDisabled();
});

it('acceptance 10: finds " Rice cooker " despite the spaces and the case', async () => {
  await renderApp({ account: await createUser(), url: '/dictionary', language: 'en' });

  await typeText('Search for an item', ' Rice cooker ');

  expect(await screen.findByRole('button', { name: 'Rice cooker' })).toHaveTextContent(/E-waste/);
});

it('acceptance 11: offline, the order list shows cached data under a banner and Pay is disabled', async () => {
  const resident = await createResident();
  await createUnpaidOrder(resident);
  await renderApp({ account: resident, url: '/orders' });
  await pressControl(/^쇼파, 결제 대기/);
  await screen.findByLabelText('7,000원 결제하기');

  goOffline();
  await restartApp('/orders');

  expect(await screen.findByText(/^오프라인이에요/)).toBeOnTheScreen();
  await pressControl(/^쇼파, 결제 대기/);
  expect(await screen.findByLabelText('7,000원 결제하기')).toBeDisabled();
});

it('acceptance 12: a pickup of 12.5 kg at 300 KRW per kg shows a payout of 3,750 KRW', async () => {
  const buyer = await createBuyer();
  await renderApp({ account: await createResident(), url: '/clothes-pickups/new' });
  await fillClothesForm();
  await pressControl('수거 예약하기');
  await screen.findByText('파트너를 찾고 있어요');

  await buyer.api.post(`${getPathname()}/claim`);
  await moveClock(`${PICKUP_DATE}T09:00:00+09:00`);
  await buyer.api.post(`${getPathname()}/weigh`, { actualKg: 12.5 });
  await restartApp(getPathname());

  expect(await screen.findByText('3,750원')).toBeOnTheScreen();
  expect(screen.getByText('12.5kg × 300원')).toBeOnTheScreen();
});
