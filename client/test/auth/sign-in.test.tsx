import { screen, waitFor } from '@testing-library/react-native';
import { SESSION_TOKEN_KEY } from '../../src/config/storage-keys';
import {
  createPhoneNumber,
  createUser,
  devApi,
  device,
  getLatestSmsCode,
  getPathname,
  goOffline,
  holdNextResponse,
  moveClock,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support';
import { requestCode, signIn } from './form-steps';

function getIncorrectCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

it('takes a new user through the code and onboarding to Home', async () => {
  await renderApp();

  await signIn(createPhoneNumber());
  await typeText('이름 또는 별명', '새이웃');
  await pressControl(/만 14세 이상/);
  await pressControl('시작하기');

  expect(await screen.findByText(/새이웃님/)).toBeOnTheScreen();
});

it('does not finish onboarding without consent', async () => {
  await renderApp();
  await signIn(createPhoneNumber());

  await typeText('이름 또는 별명', '새이웃');
  await pressControl('시작하기');

  expect(await screen.findByText('꼭 필요한 항목이에요.')).toBeOnTheScreen();
  expect(getPathname()).toBe('/onboarding');
});

it('shows an error beside a landline number and keeps it, formatted', async () => {
  await renderApp();

  await typeText('휴대폰 번호', '0212345678');
  await pressControl('인증번호 받기');

  expect(await screen.findByText('휴대폰 번호를 다시 확인해 주세요.')).toBeOnTheScreen();
  expect(screen.getByLabelText('휴대폰 번호')).toHaveDisplayValue('02-1234-5678');
});

it('says how many attempts remain after an incorrect code', async () => {
  await renderApp();
  const code = await requestCode(createPhoneNumber());

  await typeText('인증번호', getIncorrectCode(code));

  expect(
    await screen.findByText('인증번호가 맞지 않아요. 4번 더 입력할 수 있어요.'),
  ).toBeOnTheScreen();
});

it('says how long the number is locked after the fifth incorrect code', async () => {
  const phone = createPhoneNumber();
  await renderApp();
  const code = getIncorrectCode(await requestCode(phone));
  await Promise.allSettled([1, 2, 3, 4].map(() => devApi.post('/auth/verify', { phone, code })));

  await typeText('인증번호', code);

  expect(await screen.findByText(/15분 뒤에 다시 시도해 주세요/)).toBeOnTheScreen();
});

it('signs in with a new code after the first one expired', async () => {
  const { user } = await createUser({ displayName: '단골' });
  await renderApp();
  const expiredCode = await requestCode(user.phone);
  await moveClock(new Date(Date.now() + 6 * 60_000));
  await typeText('인증번호', expiredCode);
  await screen.findByText('인증번호가 만료됐어요. 새 인증번호를 받아 주세요.');

  await pressControl('인증번호 다시 받기');
  await screen.findByText('새 인증번호를 보냈어요');
  await typeText('인증번호', await getLatestSmsCode(user.phone));

  expect(await screen.findByText(/단골님/)).toBeOnTheScreen();
});

it('sends a new code from the phone number screen after the first one expired', async () => {
  const { user } = await createUser({ displayName: '단골' });
  await renderApp();
  const expiredCode = await requestCode(user.phone);
  await moveClock(new Date(Date.now() + 6 * 60_000));
  await typeText('인증번호', expiredCode);
  await screen.findByText('인증번호가 만료됐어요. 새 인증번호를 받아 주세요.');

  await pressControl('뒤로');
  await signIn(user.phone);

  expect(await screen.findByText(/단골님/)).toBeOnTheScreen();
});

it('offers a retry when the code request times out', async () => {
  await renderApp();
  void holdNextResponse('POST /auth/request-code');

  await typeText('휴대폰 번호', createPhoneNumber());
  await pressControl('인증번호 받기');

  expect(await screen.findByText('응답이 늦어지고 있어요. 다시 시도해 주세요.')).toBeOnTheScreen();
  expect(await screen.findByLabelText('다시 시도')).toBeEnabled();
});

it('disables the code request and says why when offline', async () => {
  await renderApp();

  goOffline();

  expect(screen.getByText('오프라인이에요. 인터넷 연결을 확인해 주세요.')).toBeOnTheScreen();
  expect(screen.getByLabelText('인증번호 받기')).toBeDisabled();
});

it('opens a link that arrived before sign-in', async () => {
  const { user } = await createUser();
  await renderApp({ url: '/settings/profile' });

  await signIn(user.phone);

  await waitFor(() => expect(getPathname()).toBe('/settings/profile'));
});

it('keeps the query string of a link that arrived before sign-in', async () => {
  const { user } = await createUser();
  await renderApp({ url: `/report?targetType=user&targetId=${user.id}` });

  await signIn(user.phone);

  expect(await screen.findByText('사용자 신고')).toBeOnTheScreen();
});

it('stays signed in across a restart', async () => {
  const { user } = await createUser({ displayName: '단골' });
  await renderApp();
  await signIn(user.phone);
  await screen.findByText(/단골님/);

  await restartApp();

  expect(await screen.findByText(/단골님/)).toBeOnTheScreen();
});

it('discards a keychain token that an earlier install left', async () => {
  const { token } = await createUser();
  await device.secureStore.setItem(SESSION_TOKEN_KEY, token);

  await renderApp();

  expect(getPathname()).toBe('/sign-in');
  expect(await device.secureStore.getItem(SESSION_TOKEN_KEY)).toBeNull();
});

it('revokes the token on sign-out', async () => {
  const account = await createUser();
  await renderApp({ account, url: '/profile' });

  await pressControl('로그아웃');

  expect(await screen.findByLabelText('인증번호 받기')).toBeOnTheScreen();
  await waitFor(() => expect(account.api.get('/me')).rejects.toThrow('returned 401'));
});

it('returns to sign-in when the session is revoked elsewhere', async () => {
  const account = await createUser();
  await renderApp({ account, url: '/settings/profile' });
  await account.api.post('/auth/sign-out');

  await restartApp('/settings/profile');

  expect(await screen.findByLabelText('인증번호 받기')).toBeOnTheScreen();
});

it('shows the terms with the company details to a signed-out user', async () => {
  await renderApp();

  await pressControl('이용약관');

  expect(await screen.findByText('제1조 목적')).toBeOnTheScreen();
  expect(await screen.findByText('홀가분 주식회사 (예시)')).toBeOnTheScreen();
});
