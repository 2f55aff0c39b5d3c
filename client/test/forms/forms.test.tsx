import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { createRejectedReport } from '../construction/fixtures';
import { createNeighbor, createPost } from '../share/fixtures';
import {
  createResident,
  device,
  disconnectAtRequest,
  GANGNAM_ADDRESS,
  getDateFromToday,
  getPathname,
  holdNextResponse,
  NOWON_ADDRESS,
  openUrl,
  PICKUP_DATE,
  pressControl,
  readDeviceStorage,
  renderApp,
  restartApp,
  setApiReachable,
  typeText,
  waitForPathname,
} from '../support';
import { CREATION_FORMS, EDIT_FORMS, findCreationForm } from './form-cases';
import {
  goToStep,
  listConfirmationTitles,
  openDictionaryEntry,
  openDraft,
  writeAccountValues,
} from './form-steps';

const MISSING_ADDRESS_MESSAGE = /전에 쓰던 주소가 주소록에 없어요/;

it.each([
  { outcome: 'keeps a draft', isReplacementConfirmed: false, expectedTitle: '쓰다 만 글' },
  { outcome: 'replaces a draft', isReplacementConfirmed: true, expectedTitle: '소파' },
])(
  '$outcome when the user says so before a prefilled form opens',
  async ({ isReplacementConfirmed, expectedTitle }) => {
    const account = await createResident();
    const entryId = await account.api.findId('/dictionary?q=소파');
    await renderApp({ account, url: '/share-posts/new' });
    await typeText('제목', '쓰다 만 글');
    await pressControl('뒤로');
    openUrl(`/dictionary/${entryId}`);
    device.confirmAction.mockResolvedValue(isReplacementConfirmed);

    await pressControl('무료나눔');

    expect(await screen.findByLabelText('제목')).toHaveDisplayValue(expectedTitle);
  },
);

describe('a prefill', () => {
  it.each(CREATION_FORMS)(
    'leaves no draft of $name while it is untouched',
    async ({ name, path }) => {
      const account = await createResident();
      const prefill = { itemName: '타일', date: PICKUP_DATE, constructionWasteType: 'tile' };
      await writeAccountValues(account, { [`prefill/${name}`]: prefill });
      await renderApp({ account, url: `${path}/new` });

      await pressControl('뒤로');
      await waitForPathname('/');

      expect(await readDeviceStorage()).not.toMatch(/(draft|prefill)\//);
    },
  );

  it('becomes a draft with the first change', async () => {
    await openDictionaryEntry('소파');
    await pressControl('무료나눔');
    await pressControl('앨범에서 고르기');
    await screen.findByLabelText('사진 1 삭제');

    await restartApp('/share-posts/new');

    expect(await screen.findByLabelText('제목')).toHaveDisplayValue('소파');
  });

  it("describes a sale listing with the dictionary's item name", async () => {
    await openDictionaryEntry('안마의자');

    await pressControl('중고 판매');
    await typeText('사용 기간', '4');
    await pressControl('다음');

    expect(await screen.findByDisplayValue('안마의자')).toBeOnTheScreen();
  });
});

describe.each(EDIT_FORMS)('an unsaved edit of a $name', ({ label, savedText, createRecord }) => {
  async function startEdit() {
    const { account, url } = await createRecord();
    await renderApp({ account, url });
    await typeText(label, '60000');
    return url;
  }

  it('is discarded when the user confirms leaving', async () => {
    const url = await startEdit();

    await pressControl('뒤로');
    await waitForPathname('/');
    openUrl(url);

    expect(await screen.findByLabelText(label)).toHaveDisplayValue(savedText);
    expect(listConfirmationTitles()).toEqual(['저장하지 않고 나갈까요?']);
  });

  it('can be discarded after a restart', async () => {
    await restartApp(await startEdit());

    expect(await screen.findByDisplayValue(savedText)).toBeOnTheScreen();
    expect(listConfirmationTitles()).toEqual(['저장하지 않은 수정이 있어요']);
  });
});

describe('a deleted address', () => {
  it.each(CREATION_FORMS)('is not replaced in a draft of $name', async (formCase) => {
    await openDraft(formCase, { addressId: randomUUID() });

    await goToStep(formCase.addressStepIndex);

    expect(await screen.findByText(MISSING_ADDRESS_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText(/테헤란로 152/)).toBeNull();
  });

  it('stays the address of a post whose title is edited', async () => {
    const owner = await createNeighbor();
    const postPath = `/share-posts/${(await createPost(owner)).id}`;
    await owner.api.post('/addresses', GANGNAM_ADDRESS);
    await owner.api.delete(`/addresses/${owner.address.id}`);
    await renderApp({ account: owner, url: `${postPath}/edit` });
    await screen.findByText(/중동2로 11/);

    await typeText('제목', '가죽 소파');
    await pressControl('수정 완료');
    await waitForPathname('/');

    expect(await owner.api.get(postPath)).toMatchObject({
      title: '가죽 소파',
      addressId: owner.address.id,
    });
  });

  it('is not replaced when a construction report is filed again', async () => {
    const resident = await createResident();
    const { id } = await createRejectedReport(resident);
    await resident.api.post('/addresses', NOWON_ADDRESS);
    await resident.api.delete(`/addresses/${resident.address.id}`);
    await renderApp({ account: resident, url: `/construction-reports/${id}` });

    await pressControl('고쳐서 다시 신고하기');

    expect(await screen.findByText(MISSING_ADDRESS_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a slow submission', () => {
  async function submitAndNavigate(formCase, url: string) {
    await openDraft(formCase);
    await goToStep(formCase.submission.stepIndex);
    const heldResponse = holdNextResponse(`POST ${formCase.path}`);
    for (const label of formCase.submission.labels) {
      await pressControl(label);
    }
    const deliverResponse = await heldResponse;
    openUrl(url);
    deliverResponse();
    await waitFor(async () => expect(await readDeviceStorage()).not.toContain('draft/'));
  }

  it.each(CREATION_FORMS.filter(({ submission }) => submission))(
    'of $name leaves the screen that the user opened meanwhile',
    async (formCase) => {
      await submitAndNavigate(formCase, '/profile');

      expect(getPathname()).toBe('/profile');
    },
  );

  it('opens its record when the user returns to the form', async () => {
    await submitAndNavigate(findCreationForm('share_post'), '/legal/terms');

    await pressControl('뒤로');

    expect(await screen.findByText('신청한 이웃')).toBeOnTheScreen();
  });
});

describe('scrolling to the first error', () => {
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  // The test renderer has no layout, so the errors are measured at 900, 1000 and so on.
  beforeEach(() => {
    let top = 800;
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_content, onMeasured) => onMeasured(0, (top += 100), 0, 0));
  });

  afterEach(() => {
    jest.mocked(View.prototype.measureLayout).mockReset();
  });

  it.each([
    ['/share-posts/new', '나눔 올리기'],
    ['/carry-out/new', '다음'],
    ['/sale-listings/new', '다음'],
    ['/clothes-pickups/new', '다음'],
    ['/construction-reports/new', '다음'],
    ['/partner/apply', '다음'],
    ['/settings/payout-account', '저장'],
  ])('happens when %s is submitted empty', async (url, label) => {
    await renderApp({ account: await createResident(), url });

    await pressControl(label);

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 780 }));
  });

  it('happens again on a second submission of a draft whose end date has passed', async () => {
    await openDraft(findCreationForm('share_post'), { endDate: getDateFromToday(-1) });
    await pressControl('나눔 올리기');
    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 780 }));

    await pressControl('나눔 올리기');

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 880 }));
  });
});

it.each([
  ['/share', '나눔 검색'],
  ['/dictionary', '버릴 물건 검색'],
  ['/addresses/new', '주소 검색'],
  ['/orders/new', '품목 검색'],
])('names the limit of a 101-character search on %s', async (url, label) => {
  await renderApp({ account: await createResident(), url });

  await typeText(label, '가'.repeat(101));

  expect(await screen.findByText('100자까지 입력할 수 있어요.')).toBeOnTheScreen();
});

it('uploads a failed photo again when its thumbnail is pressed', async () => {
  await renderApp({ account: await createResident(), url: '/share-posts/new' });
  disconnectAtRequest('POST /photos');
  await pressControl('앨범에서 고르기');
  await screen.findByLabelText('사진 1 다시 올리기');
  setApiReachable(true);

  await pressControl('사진 1 다시 올리기');

  expect(await screen.findByLabelText('사진 1 크게 보기')).toBeOnTheScreen();
});
