import { screen, waitFor } from '@testing-library/react-native';
import { SESSION_TOKEN_KEY } from '../../src/config/storage-keys';
import {
  createOperatorApi,
  createPhoneNumber,
  createUser,
  devApi,
  device,
  getLatestSmsCode,
  getPathname,
  goOffline,
  holdNextResponse,
  getServerTimeMs,
  moveClock,
  pressControl,
  renderApp,
  restartApp,
  selectOption,
  typeText,
  waitForPathname,
  waitForTextCount,
} from '../support';
import { requestCode, signIn } from './form-steps';

function getIncorrectCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

it('takes a new user through the code and onboarding to Home', async () => {
  await renderApp();

  await signIn(createPhoneNumber());
  await typeText('이름 또는 별명', '새이웃');
  await pressControl('모두 동의해요');
  await pressControl('시작하기');

  expect(await screen.findByText(/새이웃님/)).toBeOnTheScreen();
});

it('does not finish onboarding without one of the consents', async () => {
  await renderApp();
  await signIn(createPhoneNumber());

  await typeText('이름 또는 별명', '새이웃');
  await pressControl('모두 동의해요');
  await pressControl(/제3자 제공/);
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
  await moveClock(new Date(getServerTimeMs() + 6 * 60_000));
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
  await moveClock(new Date(getServerTimeMs() + 6 * 60_000));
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

it.each(['/settings/profile', '/share'])('opens %s from a link before sign-in', async (url) => {
  const { user } = await createUser();
  await renderApp({ url });

  await signIn(user.phone);

  await waitForPathname(url);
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

describe('an idle account', () => {
  async function signInToIdleAccount() {
    const phone = createPhoneNumber();
    await devApi.post('/dev/idle-accounts', { phone });
    await renderApp();
    await signIn(phone);
  }

  async function submitAnswer(answer: string) {
    await typeText('쓰던 이름 또는 주소의 도로명', answer);
    await pressControl('내 계정으로 계속하기');
  }

  it('opens with the road after an incorrect answer', async () => {
    await signInToIdleAccount();
    await submitAnswer('세종대로');
    await screen.findByText('계정 정보와 달라요. 4번 더 입력할 수 있어요.');

    await submitAnswer('테헤란로');

    expect(await screen.findByText(/김하늘님/)).toBeOnTheScreen();
  });

  it('lets a new holder of the number start their own', async () => {
    await signInToIdleAccount();

    await pressControl('새 계정으로 시작하기');

    expect(await screen.findByLabelText('이름 또는 별명')).toBeOnTheScreen();
  });
});

it('changes the phone number with the code that the new number receives', async () => {
  const account = await createUser();
  const phone = createPhoneNumber();
  await renderApp({ account, url: '/settings/phone' });

  await typeText('새 휴대폰 번호', phone);
  await pressControl('인증번호 받기');
  await screen.findByLabelText('인증번호');
  await typeText('인증번호', await getLatestSmsCode(phone));

  await screen.findByText('휴대폰 번호를 바꿨어요');
  expect(await account.api.get('/me')).toMatchObject({ phone });
});

it('changes the payout account with a code', async () => {
  const account = await createUser();
  await account.api.put('/me/bank-account', {
    bank: 'toss',
    accountNo: '100012340000',
    holderName: '김하늘',
  });
  await renderApp({ account, url: '/settings/payout-account' });

  await selectOption('은행', 'KB국민은행');
  await typeText('계좌번호', '100012349876');
  await typeText('예금주', '김하늘');
  await pressControl('저장');
  await screen.findByLabelText('인증번호');
  await typeText('인증번호', await getLatestSmsCode(account.user.phone));

  await screen.findByText('저장했어요');
  expect((await account.api.get('/me')).bankAccount.accountNo).toBe('********9876');
});

it('saves the app’s language to the account', async () => {
  const account = await createUser();
  await account.api.patch('/me', { language: 'en' });

  await renderApp({ account });

  await waitFor(async () => expect((await account.api.get('/me')).language).toBe('ko'));
});

it('shows the reason of a suspension', async () => {
  const account = await createUser();
  const operatorApi = await createOperatorApi();
  await operatorApi.post(`/operator/users/${account.user.id}/suspend`, {
    reason: '반복된 광고 글',
  });

  await renderApp({ account, url: '/profile' });

  expect(await screen.findByText(/사유: 반복된 광고 글/)).toBeOnTheScreen();
});

it('announces changed terms until the user acknowledges them', async () => {
  const account = await createUser({ acceptedTermsVersion: '2027-01-07' });
  await renderApp({ account });

  await pressControl('확인했어요');

  await waitForTextCount('이용약관과 개인정보 처리방침이 바뀌어요', 0);
  expect((await account.api.get('/me')).pendingTermsVersion).toBeNull();
});
