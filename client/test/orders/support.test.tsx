import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createResident,
  devApi,
  moveClock,
  openUrl,
  pressControl,
  renderApp,
  restartApp,
  runJobs,
  typeText,
} from '../support';
import { createNeighbor, createPost } from '../share/fixtures';
import {
  createPaidOrder,
  getLatestTicket,
  listOrders,
  ORDER_INSTANT,
  RESERVATION_NO_PATTERN,
  suggestChair,
} from './fixtures';
import { addItem, goToReviewStep } from './form-steps';

beforeEach(() => moveClock(ORDER_INSTANT));

it('sells the row that support suggests for a photo of an unlisted cabinet', async () => {
  const resident = await createResident();
  await renderApp({ account: resident, url: '/orders/new' });
  await typeText('품목 검색', '각게수리');
  await pressControl('사진으로 물어보기');
  await pressControl('앨범에서 고르기');
  await screen.findByLabelText('사진 1 삭제');
  await pressControl('문의 보내기');
  await screen.findByText('답변 대기');
  await restartApp();
  const { id } = await getLatestTicket(resident);
  const { items: messages } = await resident.api.get(`/support-tickets/${id}/messages`);
  expect(messages[0].photos).toHaveLength(1);

  const feeItem = await suggestChair(resident);
  await moveClock('2027-01-07T10:05:00+09:00');
  await runJobs();
  const { items: smsMessages } = await devApi.get(`/dev/sms-messages?phone=${resident.user.phone}`);
  expect(smsMessages[0].text).toContain('답변');

  openUrl('/support-tickets');
  await pressControl(/답변 완료$/);
  await pressControl('신청서에 담기');
  await goToReviewStep();
  await pressControl(/원 결제하기$/);

  await screen.findByText(RESERVATION_NO_PATTERN);
  expect(await listOrders(resident)).toMatchObject([{ items: [{ feeItemId: feeItem.id }] }]);
});

it('continues the unfinished order in one form when a suggested row is added', async () => {
  const resident = await createResident();
  await renderApp({ account: resident, url: '/orders/new' });
  await addItem('쇼파 3인용');
  await typeText('품목 검색', '각게수리');
  await pressControl('사진으로 물어보기');
  await pressControl('문의 보내기');
  await screen.findByText('답변 대기');
  await suggestChair(resident);

  await pressControl('신청서에 담기');

  await screen.findByText('9,000원');
  expect(screen.getAllByLabelText('품목 검색', { includeHiddenElements: true }).length).toBe(1);
});

it.each([
  ['orders', createResident, createPaidOrder],
  ['share-posts', createNeighbor, createPost],
])(
  'attaches the record whose detail under /%s asked for help',
  async (path, createAccount, createRecord) => {
    const account = await createAccount();
    const record = await createRecord(account);
    await renderApp({ account, url: `/${path}/${record.id}` });

    await pressControl('이 내역 문의하기');
    await typeText('문의 내용', '도와주세요');
    await pressControl('문의 보내기');

    await screen.findByText('문의한 내역 보기');
    expect((await getLatestTicket(account)).recordId).toBe(record.id);
  },
);

it('reopens a closed inquiry with a message', async () => {
  const resident = await createResident();
  const { id } = await resident.api.post('/support-tickets', { text: '도와주세요' });
  await renderApp({ account: resident, url: `/support-tickets/${id}` });
  await pressControl('해결됐어요');
  await screen.findByText('종료');

  await typeText('메시지', '아직 안 됐어요');
  await pressControl('보내기');

  expect(await screen.findByText('답변 대기')).toBeOnTheScreen();
});

it('calls support from Help in Profile', async () => {
  const openLink = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ account: await createResident(), url: '/profile' });

  await pressControl('고객센터');
  await pressControl('전화하기');

  await waitFor(() => expect(openLink).toHaveBeenCalledWith(expect.stringMatching(/^tel:\d/)));
});
