import { SESSION_LIFETIME_MS } from '@holgabun/contracts/identity/session-lifetime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { getServerNow } from '../../src/store/server-time';
import { bookClothesPickup } from '../clothes/fixtures';
import {
  createResident,
  createUser,
  GANGNAM_ADDRESS,
  goOffline,
  holdNextResponse,
  moveClock,
  pressControl,
  readDeviceStorage,
  renderApp,
  restartApp,
  setApiReachable,
  typeText,
} from '../support';
import { signIn } from './form-steps';

const OFFLINE_BANNER = '오프라인이에요. 저장된 내용을 보여 드려요.';

async function signOut() {
  await pressControl('내 정보');
  await pressControl('로그아웃');
  await screen.findByLabelText('휴대폰 번호');
}

it('keeps a cached list across a restart after its refetch failed', async () => {
  const account = await createResident();
  await bookClothesPickup(account, 3);
  await renderApp({ account, url: '/activity' });
  await screen.findByText('헌옷 3봉투');
  setApiReachable(false);
  await restartApp('/activity');
  await screen.findByText(OFFLINE_BANNER);

  await restartApp('/activity');

  expect(await screen.findByText('헌옷 3봉투')).toBeOnTheScreen();
});

it("stores a response that arrives after sign-out in no account's cache", async () => {
  const firstAccount = await createResident();
  const secondAccount = await createResident(GANGNAM_ADDRESS, { displayName: '다음 사람' });
  const firstPickup = await bookClothesPickup(firstAccount, 3);
  const secondPickup = await bookClothesPickup(secondAccount, 5);
  const heldResponse = holdNextResponse('GET /home');
  await renderApp({ account: firstAccount });
  const deliverResponse = await heldResponse;
  await signOut();
  await signIn(secondAccount.user.phone);
  await screen.findByText(/다음 사람님/);
  await screen.findByText('헌옷 5봉투');

  deliverResponse();
  goOffline();
  await restartApp();

  const storedText = await readDeviceStorage();
  expect(storedText).toContain(secondPickup.id);
  expect(storedText).not.toContain(firstPickup.id);
});

it('restores a draft after a restart', async () => {
  await renderApp({ account: await createUser(), url: '/support-tickets/new' });
  await typeText('문의 내용', '쓰다 만 문의');

  await restartApp('/support-tickets/new');

  expect(screen.getByLabelText('문의 내용')).toHaveDisplayValue('쓰다 만 문의');
});

it('leaves nothing of the account on the phone after sign-out', async () => {
  const account = await createUser();
  await renderApp({ account, url: '/settings/profile' });
  await typeText('이름 또는 별명', '쓰다 만 이름');
  await pressControl('뒤로');

  await signOut();

  await waitFor(async () => expect(await readDeviceStorage()).not.toContain(account.user.id));
});

it('deletes the drafts of an account that another phone has deleted', async () => {
  const account = await createUser();
  await renderApp({ account, url: '/support-tickets/new' });
  await typeText('문의 내용', '쓰다 만 문의');
  await account.api.delete('/me');

  await restartApp();

  await screen.findByLabelText('휴대폰 번호');
  await waitFor(async () => expect(await readDeviceStorage()).not.toContain('쓰다 만 문의'));
});

it('keeps the drafts of a session that reaches its lifetime', async () => {
  const { user } = await createResident(GANGNAM_ADDRESS, { displayName: '오랜 이웃' });
  await renderApp();
  await signIn(user.phone);
  await screen.findByText(/오랜 이웃님/);
  await restartApp('/support-tickets/new');
  await typeText('문의 내용', '쓰다 만 문의');
  await moveClock(new Date(getServerNow().getTime() + 2 * SESSION_LIFETIME_MS).toISOString());

  await restartApp();

  await screen.findByLabelText('휴대폰 번호');
  expect(await readDeviceStorage()).toContain('쓰다 만 문의');
});

it('starts with an empty cache when the stored data is corrupt', async () => {
  const account = await createResident();
  await bookClothesPickup(account, 3);
  await AsyncStorage.setItem(`account/${account.user.id}/query-cache`, '{"truncated');
  await AsyncStorage.setItem(`account/${account.user.id}/values`, '{"truncated');

  await renderApp({ account });

  expect(await screen.findByText('헌옷 3봉투')).toBeOnTheScreen();
});
