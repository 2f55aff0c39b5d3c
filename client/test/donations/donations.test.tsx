import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createOperatorApi,
  createResident,
  GANGNAM_ADDRESS,
  moveClock,
  pickDate,
  PICKUP_DATE,
  pressControl,
  readDeviceStorage,
  renderApp,
  typeText,
} from '../support';

async function openReceiptPrompt() {
  const donor = await createResident();
  await renderApp({ account: donor, url: '/donations/new' });
  await pressControl('책');
  await pressControl('다음');
  await screen.findByText(/테헤란로 152/);
  await pickDate('수거일', PICKUP_DATE);
  await pressControl('기부 예약하기');
  return donor;
}

async function createReceiptedDonation() {
  await moveClock('2030-12-20T10:00:00+09:00');
  const donor = await createResident();
  await donor.api.patch('/me', { taxId: '900101-2234567' });
  const { id } = await donor.api.post('/donations', {
    addressId: donor.address.id,
    kind: 'clothes',
    boxes: 2,
    pickupDate: '2030-12-21',
    isReceiptRequested: true,
  });
  const operatorApi = await createOperatorApi();
  await operatorApi.post(`/operator/donations/${id}/collect`);
  await operatorApi.post(`/operator/donations/${id}/receipt`, {
    items: [{ itemName: '코트', qty: 2, unitPriceKrw: 18_000 }],
  });
  return { donor, id };
}

it("books with a foreign resident's tax ID from the prompt", async () => {
  const donor = await openReceiptPrompt();

  await typeText('기부자 실명', 'NGUYEN THI MAI');
  await typeText('주민등록번호', '900101-6234567');
  await pressControl('영수증 신청하고 예약');

  await screen.findByLabelText('예약 취소');
  expect((await donor.api.get('/donations')).items).toMatchObject([
    { kind: 'books', isReceiptRequested: true },
  ]);
});

it('stores neither the tax ID nor the legal name on the phone', async () => {
  await openReceiptPrompt();

  await typeText('기부자 실명', '남궁하늘');
  await typeText('주민등록번호', '9001012234567');
  const storageBeforeBooking = await readDeviceStorage();
  await pressControl('영수증 신청하고 예약');
  await screen.findByLabelText('예약 취소');

  expect(storageBeforeBooking).toContain('draft/donation');
  expect(storageBeforeBooking + (await readDeviceStorage())).not.toMatch(/9001012234567|남궁하늘/);
});

it('lets a donor without a tax ID book without a receipt', async () => {
  await openReceiptPrompt();

  await pressControl('영수증 없이 예약');

  expect(await screen.findByText(/영수증 없이 예약한 기부예요/)).toBeOnTheScreen();
});

it('opens a working link after the one on screen has expired', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { donor, id } = await createReceiptedDonation();
  await renderApp({ account: donor, url: `/donations/${id}` });
  await screen.findByText('영수증이 나왔어요');
  await moveClock('2030-12-20T11:00:00+09:00');

  await pressControl('영수증 열기');

  await waitFor(() => expect(openUrl).toHaveBeenCalled());
  const response = await fetch(String(openUrl.mock.lastCall?.[0]));
  expect(response.headers.get('content-type')).toBe('application/pdf');
  expect(await response.text()).toMatch(/^%PDF/);
});

it('shows the total of each tax year', async () => {
  const { donor } = await createReceiptedDonation();

  await renderApp({ account: donor, url: '/donations' });

  expect(await screen.findByText('2030년 · 영수증 1장')).toBeOnTheScreen();
});

it('corrects the legal name before the receipt is issued', async () => {
  await openReceiptPrompt();
  await typeText('기부자 실명', '남궁하눌');
  await typeText('주민등록번호', '9001012234567');
  await pressControl('영수증 신청하고 예약');

  await pressControl(/남궁하눌/);
  await typeText('기부자 실명', '남궁하늘');
  await pressControl('저장');

  expect(await screen.findByText('기부자 실명: 남궁하늘')).toBeOnTheScreen();
});

it('marks an address without a building number as the error of a booking', async () => {
  const donor = await createResident({
    ...GANGNAM_ADDRESS,
    roadAddress: '서울특별시 강남구 역삼동',
  });
  await renderApp({ account: donor, url: '/donations/new' });
  await pressControl('다음');
  await screen.findByLabelText('주소 마저 입력하기');
  await pickDate('수거일', PICKUP_DATE);
  await pressControl('기부 예약하기');

  await pressControl('영수증 없이 예약');

  expect(await screen.findByRole('alert', { name: /건물 번호나 번지/ })).toBeOnTheScreen();
});
