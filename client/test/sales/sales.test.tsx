import { screen, userEvent } from '@testing-library/react-native';
import {
  createOperatorApi,
  createResident,
  device,
  moveClock,
  moveServerAndAppClocks,
  pickDate,
  PICKUP_DATE,
  pressControl,
  renderApp,
  typeText,
} from '../support';
import { addBankAccount, createAcceptedListing, createBuyer, createListing } from './fixtures';
import { completeItemStep } from './form-steps';

it('opens free share with the item and the photo of an unsold listing', async () => {
  const { seller, listing, path } = await createListing();
  await moveClock(listing.closesAt);
  await renderApp({ account: seller, url: path });

  await pressControl('무료나눔 올리기');

  expect(await screen.findByDisplayValue('소파')).toBeOnTheScreen();
  expect(screen.getByLabelText('사진 1 삭제')).toBeOnTheScreen();
});

it('opens the sticker form with a search for the item of an unsold listing', async () => {
  const { seller, listing, path } = await createListing();
  await moveClock(listing.closesAt);
  await renderApp({ account: seller, url: path });

  await pressControl('대형폐기물로 배출하기');

  expect(await screen.findByDisplayValue('소파')).toBeOnTheScreen();
});

it('opens the sticker form without a search for unsold other furniture', async () => {
  const { seller, listing, path } = await createListing('other_furniture');
  await moveClock(listing.closesAt);
  await renderApp({ account: seller, url: path });

  await pressControl('대형폐기물로 배출하기');

  expect(await screen.findByLabelText('품목 검색')).toHaveDisplayValue('');
});

it('shows the closing when the countdown ends on an open screen', async () => {
  const { seller, listing, path } = await createListing();
  await renderApp({ account: seller, url: path });
  await screen.findByText(/^마감까지 [12]일/);

  await moveServerAndAppClocks(listing.closesAt);

  expect(await screen.findByText('입찰 없이 마감됐어요')).toBeOnTheScreen();
});

it('requires a photo, and offers the gallery when the camera is denied', async () => {
  device.photoPicker.permissions.camera = 'denied';
  await renderApp({ account: await createResident(), url: '/sale-listings/new' });
  await completeItemStep();
  await screen.findByLabelText('앨범에서 고르기');

  await pressControl('다음');

  expect(await screen.findByText('사진을 1장 이상 추가해 주세요.')).toBeOnTheScreen();
});

it('sells to the highest bidder by default', async () => {
  const { seller, listing, path } = await createListing();
  const [lowBidder, highBidder] = await Promise.all([createBuyer(), createBuyer('으뜸매입')]);
  await lowBidder.api.post('/bids', { listingId: listing.id, amountKrw: 70_000 });
  await highBidder.api.post('/bids', { listingId: listing.id, amountKrw: 90_000 });
  await renderApp({ account: seller, url: path });

  await pressControl('90,000원에 팔기');

  await screen.findByText('판매가 확정됐어요');
  expect(screen.getByText('으뜸매입')).toBeOnTheScreen();
});

it('clears the selection when the selected bid changes', async () => {
  const { seller, listing, path } = await createListing();
  const buyer = await createBuyer();
  await buyer.api.post('/bids', { listingId: listing.id, amountKrw: 90_000 });
  await renderApp({ account: seller, url: path });
  await userEvent.press(await screen.findByRole('radio'));

  await buyer.api.post('/bids', { listingId: listing.id, amountKrw: 30_000 });

  expect(await screen.findByText(/고른 입찰이 바뀌었어요/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('30,000원에 팔기')).not.toBeOnTheScreen();
});

it('takes the lower price that the seller agrees to', async () => {
  const { seller, buyer, path } = await createAcceptedListing();
  await buyer.api.post(`/partner${path}/propose-price`, {
    amountKrw: 75_000,
    reason: '팔걸이 얼룩',
  });
  await renderApp({ account: seller, url: path });

  await pressControl('동의');

  await screen.findByText('판매가 확정됐어요');
  expect(screen.getByText('75,000원')).toBeOnTheScreen();
});

it("shows a partner's bid after they place it", async () => {
  const { path } = await createListing();
  await renderApp({ account: await createBuyer(), url: `/partner${path}` });

  await pressControl('입찰하기');
  await typeText('입찰가', '30,000');
  await pressControl('이 가격으로 입찰');

  await screen.findByText('내 입찰가');
  expect(await screen.findByText('30,000원')).toBeOnTheScreen();
});

it('leads the partner from scheduling to the recorded payout', async () => {
  const { seller, buyer, path } = await createAcceptedListing();
  await addBankAccount(seller);
  await moveClock(`${PICKUP_DATE}T09:00:00+09:00`);
  await renderApp({ account: buyer, url: `/partner${path}` });

  await pressControl('수거 일정 잡기');
  await pickDate('수거일', PICKUP_DATE);
  await pressControl('이 일정으로 확정');
  await pressControl('수거 완료');
  await pressControl('입금 완료');

  await screen.findByText('매입을 마쳤어요');
  expect((await seller.api.get(path)).payout).toMatchObject({
    status: 'transferred',
    amountKrw: 90_000,
  });
});

it('lets a suspended partner pay what they owe', async () => {
  const { seller, buyer, path } = await createAcceptedListing();
  await addBankAccount(seller);
  await buyer.api.post(`/partner${path}/collect`);
  const { partner } = await buyer.api.get('/partner');
  const operatorApi = await createOperatorApi();
  await operatorApi.post(`/operator/partners/${partner.id}/suspend`, { reason: '서류 만료' });
  await renderApp({ account: buyer, url: '/partner/status' });

  await pressControl(/90,000원/);
  await pressControl('입금 완료');

  expect(await screen.findByText('매입을 마쳤어요')).toBeOnTheScreen();
});

it('opens the schedule sheet with the time that the other party has set', async () => {
  const { seller, buyer, path } = await createAcceptedListing();
  const schedule = { collectionDate: PICKUP_DATE, collectionSlot: 'morning' };
  await buyer.api.post(`/partner${path}/schedule`, schedule);
  await renderApp({ account: seller, url: path });
  await screen.findByText(/오전 9시~12시/);
  await buyer.api.post(`/partner${path}/schedule`, { ...schedule, collectionSlot: 'evening' });
  await screen.findByText(/저녁 5시~8시/);

  await pressControl('수거 일정 바꾸기');

  expect(screen.getByLabelText('저녁 5시~8시')).toBeChecked();
});
