import { screen } from '@testing-library/react-native';
import {
  createOperatorApi,
  createResident,
  createUser,
  getPathname,
  goOffline,
  holdNextResponse,
  pressControl,
  renderApp,
  restartApp,
  type TestAccount,
  typeText,
  waitForIdleNetwork,
  waitForPathname,
  waitForTextCount,
} from '../support';

const SEARCH_LABEL = '버릴 물건 검색';

async function openDictionary(account?: TestAccount) {
  await renderApp({ account: account ?? (await createUser()), url: '/dictionary' });
}

async function openEntry(name: string, account?: TestAccount) {
  await openDictionary(account ?? (await createResident()));
  await typeText(SEARCH_LABEL, name);
  await waitForTextCount('이사할 때 자주 버려요', 0);
  await pressControl(name);
}

describe('search', () => {
  it('keeps the later results when an earlier response arrives last', async () => {
    await openDictionary();
    await waitForIdleNetwork();
    const heldResponse = holdNextResponse('GET /dictionary');
    await typeText(SEARCH_LABEL, '안마의자');
    await waitForTextCount('이사할 때 자주 버려요', 0);
    const deliverResponse = await heldResponse;
    await typeText(SEARCH_LABEL, '뚝배기');
    await screen.findByText('뚝배기');

    deliverResponse();
    await waitForIdleNetwork();

    expect(screen.getByText('뚝배기')).toBeOnTheScreen();
    expect(screen.queryByText('안마의자')).toBeNull();
  });

  it('shows "No match" for a percent sign', async () => {
    await openDictionary();

    await typeText(SEARCH_LABEL, '%');

    expect(await screen.findByText('검색 결과가 없어요')).toBeOnTheScreen();
  });

  it('suggests the text that had no match', async () => {
    await openDictionary();
    await typeText(SEARCH_LABEL, '도리깨');

    await pressControl('제안 보내기');

    await screen.findByText('제안을 보냈어요');
    const operatorApi = await createOperatorApi();
    const { items } = await operatorApi.get('/operator/dictionary-suggestions');
    expect(items).toContainEqual(expect.objectContaining({ name: '도리깨' }));
  });

  it('keeps an opened entry in the recent searches after a restart', async () => {
    await openEntry('뚝배기', await createUser());
    await screen.findByText('버리는 순서');

    await restartApp('/dictionary');

    expect(await screen.findByLabelText('뚝배기 다시 검색')).toBeOnTheScreen();
  });
});

describe('entry', () => {
  it('shows the range of the fees at the selected address', async () => {
    await openEntry('소파');

    expect(await screen.findByLabelText('대형폐기물 배출')).toHaveTextContent(/3,000원~.*강남구/);
  });

  it('opens the order with the chosen size in it', async () => {
    await openEntry('소파');

    await pressControl('쇼파 3인용, 7,000원');

    expect(await screen.findByLabelText(/3인용.* 줄이기/)).toBeOnTheScreen();
  });

  it('opens the share form with the item as its title', async () => {
    await openEntry('소파');

    await pressControl('무료나눔');

    await waitForPathname('/share-posts/new');
    expect(await screen.findByDisplayValue('소파')).toBeOnTheScreen();
  });

  it('asks a resident without an address to add one for the fee', async () => {
    await openEntry('소파', await createUser());

    await pressControl('대형폐기물 배출');

    await waitForPathname('/addresses/new');
  });

  it('shows the options of an entry that was opened before when offline', async () => {
    await openEntry('소파');
    await screen.findByLabelText('쇼파 3인용, 7,000원');
    goOffline();

    await restartApp(getPathname());

    expect(await screen.findByLabelText('쇼파 3인용, 7,000원')).toBeOnTheScreen();
  });
});

it('leads the entry with the answer that the result showed for a material', async () => {
  await openDictionary();
  await typeText(SEARCH_LABEL, '나무 국자');

  await pressControl('국자');

  await screen.findByText('이럴 땐 달라요');
  expect(screen.getAllByText(/버려요|분리배출해요/)[0]).toHaveTextContent(
    '나무, 실리콘, 고무, 섬유, 가죽으로 된 것은 종량제봉투에 버려요.',
  );
});
