import { screen } from '@testing-library/react-native';
import { bookClothesPickup } from '../clothes/fixtures';
import {
  createPartner,
  createResident,
  createUser,
  holdNextResponse,
  pressControl,
  renderApp,
  restartApp,
  setApiReachable,
  typeText,
  waitForPathname,
} from '../support';

describe('Home', () => {
  it('shows the cached records on its first render', async () => {
    const account = await createResident();
    await bookClothesPickup(account, 3);
    await renderApp({ account });
    await screen.findByText('헌옷 3봉투');
    void holdNextResponse('GET /home');

    await restartApp();

    expect(screen.getByText('헌옷 3봉투')).toBeOnTheScreen();
  });

  it('loads by itself once an unreachable API responds again', async () => {
    const account = await createResident();
    await bookClothesPickup(account, 3);
    setApiReachable(false);
    await renderApp({ account });
    await screen.findByText('진행 중인 내역을 불러오지 못했어요');

    setApiReachable(true);

    expect(await screen.findByText('헌옷 3봉투')).toBeOnTheScreen();
  });

  it('leads a picker to the share feed', async () => {
    await renderApp({ account: await createUser({ role: 'picker' }) });

    await pressControl('우리 동네 무료나눔');

    await waitForPathname('/share');
  });
});

it('counts a notification on the Inbox tab as it arrives over the socket', async () => {
  const account = await createResident();
  const partner = await createPartner({ kinds: ['clothes'], regions: ['11680'] });
  const pickup = await bookClothesPickup(account, 3);
  await renderApp({ account });
  await screen.findByText('헌옷 3봉투');

  await partner.api.post(`/clothes-pickups/${pickup.id}/claim`);

  expect(await screen.findByLabelText('소식, 읽지 않은 소식 1개')).toBeOnTheScreen();
});

describe('Activity', () => {
  it('lists only finished records under the past filter', async () => {
    const account = await createResident();
    await bookClothesPickup(account, 3);
    const cancelledPickup = await bookClothesPickup(account, 5);
    await account.api.post(`/clothes-pickups/${cancelledPickup.id}/cancel`);
    await renderApp({ account, url: '/activity' });

    await pressControl('지난 내역');

    expect(await screen.findByText('헌옷 5봉투')).toBeOnTheScreen();
    expect(screen.queryByText('헌옷 3봉투')).not.toBeOnTheScreen();
  });
});

describe('Profile', () => {
  it('keeps the chosen language across a restart', async () => {
    await renderApp({ account: await createUser(), url: '/profile' });
    await pressControl('언어');
    await pressControl('English');

    await restartApp('/profile');

    expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  });

  it('shows the new name after it is saved', async () => {
    await renderApp({ account: await createUser(), url: '/profile' });
    await pressControl(/프로필 수정/);

    await typeText('이름 또는 별명', '새 이름');
    await pressControl('저장');

    expect(await screen.findByLabelText('새 이름, 프로필 수정')).toBeOnTheScreen();
  });
});

it('leads from an unknown link to Home', async () => {
  await renderApp({ account: await createUser(), url: '/no-such-page' });

  await pressControl('홈으로');

  expect(await screen.findByText('큰 짐 버리기')).toBeOnTheScreen();
});
