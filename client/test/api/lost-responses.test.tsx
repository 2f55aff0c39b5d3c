import { screen, waitFor } from '@testing-library/react-native';
import { fillRequestUntilDate } from '../carry-out/form-steps';
import { bookClothesPickup, movePickupToToday } from '../clothes/fixtures';
import { fillClothesForm, fillPickupStep } from '../clothes/form-steps';
import { enterWorkPeriod } from '../construction/form-steps';
import { RESERVATION_NO_PATTERN } from '../orders/fixtures';
import { addItem, goToReviewStep } from '../orders/form-steps';
import { createBuyer } from '../sales/fixtures';
import { fillListingForm } from '../sales/form-steps';
import { createNeighbor, createPost } from '../share/fixtures';
import {
  createResident,
  createUser,
  device,
  disconnectAtRequest,
  dropNextResponse,
  dropResponseAndRepeat,
  getDateFromToday,
  getPathname,
  goOnline,
  JEJU_ADDRESS,
  pickDate,
  PICKUP_DATE,
  pressControl,
  renderApp,
  restartApp,
  setApiReachable,
  typeText,
  waitForIdleNetwork,
  waitForPathname,
} from '../support';

const CONNECTION_ERROR = '서버에 연결할 수 없어요. 인터넷 연결을 확인해 주세요.';

async function fillPostForm() {
  await typeText('제목', '원목 의자');
  await screen.findByText(/테헤란로 152/);
}

/** Each form is at `<path>/new`, and posts to `path`. */
const FORM_CASES = [
  {
    path: '/support-tickets',
    listPath: '/support-tickets',
    fillForm: () => typeText('문의 내용', '도와주세요'),
    submitLabel: '문의 보내기',
    savedText: '답변 대기',
  },
  {
    path: '/share-posts',
    fillForm: fillPostForm,
    submitLabel: '나눔 올리기',
    savedText: '신청한 이웃',
  },
  {
    path: '/clothes-pickups',
    fillForm: fillClothesForm,
    submitLabel: '수거 예약하기',
    savedText: '파트너를 찾고 있어요',
  },
  {
    path: '/orders',
    async fillForm() {
      await addItem('쇼파 3인용');
      await goToReviewStep();
    },
    submitLabel: '7,000원 결제하기',
    savedText: RESERVATION_NO_PATTERN,
  },
  {
    path: '/carry-out',
    address: JEJU_ADDRESS,
    async fillForm() {
      await fillRequestUntilDate();
      await pickDate('작업일', PICKUP_DATE);
    },
    submitLabel: '무료로 견적 받기',
    savedText: '장롱 2짝',
  },
  {
    path: '/sale-listings',
    fillForm: fillListingForm,
    submitLabel: '입찰 받기',
    savedText: '아직 입찰이 없어요',
  },
  {
    path: '/donations',
    async fillForm() {
      await pressControl('책');
      await fillPickupStep();
    },
    sheetLabel: '기부 예약하기',
    submitLabel: '영수증 없이 예약',
    savedText: '예약 취소',
  },
  {
    path: '/construction-reports',
    async fillForm() {
      await screen.findByText('우리 집');
      await enterWorkPeriod(3, 7);
      await pressControl('목재');
      await typeText('예상 배출량', '300');
      await pressControl('다음');
      await pressControl('특수규격봉투');
    },
    submitLabel: '신고하기',
    savedText: /^CW-/,
  },
];

async function submitWithoutResponse(submitLabel: string, route: string) {
  dropResponseAndRepeat(route);
  await pressControl(submitLabel);
  await screen.findAllByText(CONNECTION_ERROR);
  await waitForIdleNetwork();
}

it.each(FORM_CASES)(
  'shows the one saved record when the form of $path is submitted again',
  async ({
    path,
    listPath = '/activity',
    address,
    fillForm,
    sheetLabel,
    submitLabel,
    savedText,
  }) => {
    const openSheet = () => sheetLabel && pressControl(sheetLabel);
    const account = await createResident(address);
    await renderApp({ account, url: `${path}/new` });
    await fillForm();
    await openSheet();
    await submitWithoutResponse(submitLabel, `POST ${path}`);

    await openSheet();
    await pressControl(submitLabel);

    await waitFor(() => expect(getPathname()).not.toBe(`${path}/new`));
    await screen.findByText(savedText);
    expect((await account.api.get(listPath)).items).toHaveLength(1);
  },
);

describe('a form with a draft', () => {
  async function openPostForm() {
    const account = await createResident();
    await renderApp({ account, url: '/share-posts/new' });
    await fillPostForm();
    return account;
  }

  async function changeSavedPickup() {
    const account = await createResident();
    await renderApp({ account, url: '/clothes-pickups/new' });
    await fillClothesForm();
    await submitWithoutResponse('수거 예약하기', 'POST /clothes-pickups');
    await pickDate('수거일', getDateFromToday(5));
    return account;
  }

  it('shows the saved record by itself when one response is lost', async () => {
    const account = await openPostForm();
    dropNextResponse('POST /share-posts');

    await pressControl('나눔 올리기');

    await screen.findByText('신청한 이웃');
    expect((await account.api.get('/activity')).items).toHaveLength(1);
  });

  it('creates no second record from a draft that was edited after a restart', async () => {
    const account = await openPostForm();
    await submitWithoutResponse('나눔 올리기', 'POST /share-posts');
    await restartApp('/share-posts/new');
    await typeText('제목', '튼튼한 원목 의자');

    await pressControl('나눔 올리기');

    await screen.findByText('신청한 이웃');
    expect((await account.api.get('/activity')).items).toHaveLength(1);
  });

  it('says that later changes were not saved, and opens the saved record', async () => {
    const account = await changeSavedPickup();

    await pressControl('수거 예약하기');

    await screen.findByText('파트너를 찾고 있어요');
    expect(device.confirmAction.mock.lastCall?.[0].title).toBe('앞서 보낸 내용이 이미 저장됐어요');
    expect((await account.api.get('/activity')).items).toMatchObject([{ date: PICKUP_DATE }]);
  });

  it('stays open when the user declines to open the saved record', async () => {
    await changeSavedPickup();
    device.confirmAction.mockResolvedValue(false);

    await pressControl('수거 예약하기');

    await screen.findByText(/다시 보내면 따로 접수돼요/);
    expect(getPathname()).toBe('/clothes-pickups/new');
  });

  it('saves the edited input when the first request never arrived', async () => {
    const account = await openPostForm();
    disconnectAtRequest('POST /share-posts');
    await pressControl('나눔 올리기');
    await screen.findAllByText(CONNECTION_ERROR);
    await waitForIdleNetwork();
    setApiReachable(true);
    goOnline();
    await typeText('제목', '튼튼한 원목 의자');

    await pressControl('나눔 올리기');

    await screen.findByText('신청한 이웃');
    expect((await account.api.get('/activity')).items).toMatchObject([
      { title: '튼튼한 원목 의자' },
    ]);
  });
});

it('sends a new pickup request after the one without a response was withdrawn', async () => {
  const post = await createPost(await createNeighbor());
  const picker = await createNeighbor();
  await renderApp({ account: picker, url: `/share-posts/${post.id}` });
  await pressControl('나눔 신청하기');
  dropResponseAndRepeat('POST /pickup-requests');
  await pressControl('신청 보내기');
  await pressControl('신청 내역 보기');
  await pressControl('신청 취소하기');
  await screen.findAllByText('신청을 취소했어요');
  await pressControl('뒤로');

  await pressControl('나눔 신청하기');
  await pressControl('신청 보내기');

  await screen.findByLabelText('신청 내역 보기');
  expect((await picker.api.get('/pickup-requests')).items).toMatchObject([
    { status: 'pending' },
    { status: 'declined' },
  ]);
});

it.each(['8', '9'])(
  'closes the weighing form on a retry with %s kg after 8 kg was recorded',
  async (weight) => {
    const seller = await createResident();
    const { id } = await bookClothesPickup(seller, 3);
    const path = `/clothes-pickups/${id}`;
    const buyer = await createBuyer();
    await buyer.api.post(`${path}/claim`);
    await movePickupToToday(seller, path);
    await renderApp({ account: buyer, url: `/partner${path}/weigh` });
    await typeText('실제 무게', '8');
    await submitWithoutResponse('무게 확정', `POST ${path}/weigh`);

    await typeText('실제 무게', weight);
    await pressControl('무게 확정');

    await waitForPathname(`/partner${path}`);
    expect(await screen.findAllByText('2,400원')).not.toHaveLength(0);
  },
);

it('reports the deletion of the account', async () => {
  await renderApp({ account: await createUser(), url: '/settings/delete-account' });
  await pressControl('되돌릴 수 없다는 것을 확인했어요');
  dropResponseAndRepeat('DELETE /me');

  await pressControl('탈퇴하기');

  await waitForPathname('/sign-in');
  await waitForIdleNetwork();
  expect(await screen.findByText('탈퇴가 끝났어요. 그동안 고마웠어요.')).toBeOnTheScreen();
});
