import { screen } from '@testing-library/react-native';
import {
  createOperatorApi,
  createResident,
  device,
  getDateFromToday,
  moveClock,
  pickDate,
  PICKUP_DATE,
  pressControl,
  readDeviceStorage,
  renderApp,
  restartApp,
  selectOption,
  typeText,
  waitForPathname,
} from '../support';
import { ACCOUNT_NO, addBankAccount, createBuyer } from '../sales/fixtures';
import { createClaimedPickup, createPickup } from './fixtures';

it('leads the partner from the claim to the recorded payout', async () => {
  const { seller, path } = await createPickup();
  await addBankAccount(seller);
  await moveClock(`${PICKUP_DATE}T09:00:00+09:00`);
  await renderApp({ account: await createBuyer(), url: `/partner${path}` });

  await pressControl('이 수거 맡기');
  await pressControl('무게 입력하기');
  await typeText('실제 무게', '8.04');
  await pressControl('무게 확정');
  await pressControl('입금 완료');

  await screen.findByText('수거를 마쳤어요');
  expect(await seller.api.get(path)).toMatchObject({ status: 'paid', payoutKrw: 2412 });
});

it.each(['0', '-3', 'abc'])('refuses the weight %s beside its field', async (weight) => {
  const { buyer, path } = await createClaimedPickup();
  await renderApp({ account: buyer, url: `/partner${path}/weigh` });

  await typeText('실제 무게', weight);
  await pressControl('무게 확정');

  expect(await screen.findByHintText(/0보다 큰 무게/)).toHaveAccessibleName('실제 무게');
});

it('asks to confirm a weight that is far from the estimate', async () => {
  const { buyer, path } = await createClaimedPickup();
  await renderApp({ account: buyer, url: `/partner${path}/weigh` });

  await typeText('실제 무게', '125');
  await pressControl('무게 확정');

  await screen.findByText('고객에게 입금해 주세요');
  expect(device.confirmAction.mock.lastCall?.[0].message).toContain('15kg과 차이가 커요');
});

it('corrects a mistyped weight before the payout', async () => {
  const { buyer, path } = await createClaimedPickup();
  await buyer.api.post(`${path}/weigh`, { actualKg: 125 });
  await renderApp({ account: buyer, url: `/partner${path}` });

  await pressControl('무게 정정');
  await typeText('실제 무게', '12.5');
  await typeText('정정 사유', '소수점 누락');
  await pressControl('이 무게로 정정');

  expect(await screen.findByText('12.5kg × 300원')).toBeOnTheScreen();
});

it('looks for another partner after a missed pickup', async () => {
  const { seller, path } = await createClaimedPickup();
  await moveClock(`${getDateFromToday(1)}T09:00:00+09:00`);
  await renderApp({ account: seller, url: path });

  await pressControl('다른 파트너 찾기');
  await pickDate('수거일', PICKUP_DATE);
  await pressControl('이 날짜로 변경');

  expect(await screen.findByText('파트너를 찾고 있어요')).toBeOnTheScreen();
});

it('replaces an unclaimed pickup with a donation', async () => {
  const { seller, path } = await createPickup();
  await moveClock(`${PICKUP_DATE}T09:00:00+09:00`);
  await renderApp({ account: seller, url: path });

  await pressControl('기부로 바꾸기');

  await screen.findByText('무엇을 기부하시나요?');
  expect((await seller.api.get(path)).status).toBe('cancelled');
});

it("stores no account number on the seller's phone", async () => {
  const seller = await createResident();
  await renderApp({ account: seller, url: '/settings/payout-account' });

  await selectOption('은행', 'KB국민은행');
  await typeText('계좌번호', ACCOUNT_NO);
  await typeText('예금주', '김하늘');
  const storageBeforeSaving = await readDeviceStorage();
  await pressControl('저장');
  await waitForPathname('/');

  expect((await seller.api.get('/me')).bankAccount.accountNo).toBe('**********1234');
  expect(storageBeforeSaving + (await readDeviceStorage())).not.toContain(ACCOUNT_NO);
});

it("caches the assignment without the account number on the partner's phone", async () => {
  const { seller, buyer, path } = await createClaimedPickup();
  await addBankAccount(seller);
  await buyer.api.post(`${path}/weigh`, { actualKg: 12.5 });

  await renderApp({ account: buyer, url: `/partner${path}` });
  await screen.findByText(ACCOUNT_NO);

  const storage = await readDeviceStorage();
  expect(storage).toContain('clothes_job');
  expect(storage).not.toContain(ACCOUNT_NO);
});

it('offers no action on a cached pickup after the partner is suspended', async () => {
  const { path } = await createPickup();
  const buyer = await createBuyer();
  const { partner } = await buyer.api.get('/partner');
  const operatorApi = await createOperatorApi();
  await renderApp({ account: buyer, url: `/partner${path}` });
  await screen.findByLabelText('이 수거 맡기');
  await operatorApi.post(`/operator/partners/${partner.id}/suspend`, { reason: '서류 만료' });

  await restartApp(`/partner${path}`);

  await screen.findByLabelText('돌아가기');
  expect(screen.queryByLabelText('이 수거 맡기')).not.toBeOnTheScreen();
});
