import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import { requestCode } from '../auth/form-steps';
import { createBookedAssignment, START_INSTANT } from '../carry-out/fixtures';
import { listOrders, ORDER_INSTANT, RESERVATION_NO_PATTERN } from '../orders/fixtures';
import { addItem, goToPutOutStep } from '../orders/form-steps';
import { fillListingForm } from '../sales/form-steps';
import { openPostForm, submitPost } from '../share/form-steps';
import {
  createPhoneNumber,
  createResident,
  createUser,
  device,
  moveClock,
  pickDate,
  pressAndroidBack,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support';

// React Native overwrites a field whose value lags or differs, which ends the composition.
it.each([
  ['/settings/profile', '이름 또는 별명'],
  ['/carry-out/new', '옮길 물건'],
])('echoes an unfinished syllable unchanged and at once on %s', async (url, label) => {
  await renderApp({ account: await createUser(), url });

  fireEvent.changeText(await screen.findByLabelText(label), '홀가ㅂㆍ');

  expect(screen.getByLabelText(label)).toHaveProp('value', '홀가ㅂㆍ');
});

it("returns to the previous step, with its input, on Android's back button", async () => {
  await renderApp({ account: await createResident(), url: '/orders/new' });
  await addItem('쇼파 3인용');
  await goToPutOutStep();

  await pressAndroidBack();

  expect(await screen.findByLabelText('쇼파 3인용 늘리기')).toBeOnTheScreen();
});

it("returns from the code to the phone number on Android's back button", async () => {
  await renderApp({ account: await createUser(), url: '/settings/phone' });
  await typeText('새 휴대폰 번호', createPhoneNumber());
  await pressControl('인증번호 받기');
  await screen.findByLabelText('인증번호');

  await pressAndroidBack();

  expect(await screen.findByLabelText('새 휴대폰 번호')).toBeOnTheScreen();
});

it('stores the date that was picked in the calendar', async () => {
  await moveClock(ORDER_INSTANT);
  const resident = await createResident();
  await renderApp({ account: resident, url: '/orders/new' });
  await addItem('쇼파 3인용');
  await goToPutOutStep();

  await pickDate('배출일', '2027-04-01');
  await pressControl('다음');
  await pressControl('7,000원 결제하기');

  await screen.findByText(RESERVATION_NO_PATTERN);
  expect(await listOrders(resident)).toMatchObject([{ putOutDate: '2027-04-01' }]);
});

it('lists an item in the category that was chosen in the picker', async () => {
  const seller = await createResident();
  await renderApp({ account: seller, url: '/sale-listings/new' });

  await fillListingForm();
  await pressControl('입찰 받기');

  await screen.findByText('아직 입찰이 없어요');
  expect((await seller.api.get('/sale-listings')).items).toMatchObject([
    { category: 'dryer', ageYears: 4, condition: 'B' },
  ]);
});

it('keeps the draft when the system kills the app behind the camera', async () => {
  const owner = await openPostForm();
  device.photoPicker.pickPhotos.mockReturnValue(new Promise(() => undefined));
  await pressControl('사진 찍기');
  await waitFor(() => expect(device.photoPicker.pickPhotos).toHaveBeenCalled());

  await restartApp('/share-posts/new');

  expect((await submitPost(owner)).title).toBe('원목 의자');
});

it('lets the system fill in the SMS code', async () => {
  await renderApp();

  await requestCode(createPhoneNumber());

  expect(screen.getByLabelText('인증번호')).toHaveProp(
    'autoComplete',
    Platform.select({ android: 'sms-otp', ios: 'one-time-code' }),
  );
});

it("opens a job's address in the system's map app", async () => {
  const openLink = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await moveClock(START_INSTANT);
  const { partner, request } = await createBookedAssignment();
  await renderApp({ account: partner, url: `/partner/carry-out/${request.id}` });

  await pressControl('지도 열기');

  expect(decodeURI(openLink.mock.lastCall[0])).toBe(
    Platform.select({
      android: 'geo:33.4996,126.5312?q=제주특별자치도 제주시 광양9길 10',
      ios: 'maps://?q=제주특별자치도 제주시 광양9길 10&sll=33.4996,126.5312',
    }),
  );
});

it('announces a toast to the screen reader', async () => {
  const announce = Platform.select({
    android: AccessibilityInfo.announceForAccessibility,
    ios: AccessibilityInfo.announceForAccessibilityWithOptions,
  });
  await renderApp({ account: await createUser(), url: '/settings/profile' });
  await typeText('이름 또는 별명', '새 이름');

  await pressControl('저장');

  await waitFor(() => expect(announce.mock.lastCall?.[0]).toBe('저장했어요'));
});
