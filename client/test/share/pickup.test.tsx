import { screen } from '@testing-library/react-native';
import { goToPutOutStep } from '../orders/form-steps';
import {
  createOperatorApi,
  createResident,
  moveClock,
  pressControl,
  renderApp,
  typeText,
  uploadPhoto,
  waitForPathname,
} from '../support';
import {
  createNeighbor,
  createPendingRequest,
  createPost,
  createReservation,
  generateUniqueTitle,
} from './fixtures';

it('shows the picker the address as soon as the owner accepts', async () => {
  const { owner, picker, request } = await createPendingRequest();
  await renderApp({ account: picker, url: `/pickup-requests/${request.id}` });
  await screen.findByText('수락을 기다리고 있어요');

  await owner.api.post(`/pickup-requests/${request.id}/accept`);

  expect(await screen.findByText(/중동2로 11.*302호/)).toBeOnTheScreen();
});

it('completes the pickup when the second side marks Picked up', async () => {
  const { owner, picker, request } = await createReservation();
  await picker.api.post(`/pickup-requests/${request.id}/picked-up`);
  await renderApp({ account: owner, url: `/pickup-requests/${request.id}` });

  await pressControl('전달 완료');

  expect(await screen.findByText('나눔을 마쳤어요')).toBeOnTheScreen();
});

it('posts an expired item again with its text and photo', async () => {
  const owner = await createNeighbor();
  const photo = await uploadPhoto(owner);
  const post = await createPost(owner, { photoIds: [photo.id] });
  await moveClock(post.availableUntil);
  await renderApp({ account: owner, url: `/share-posts/${post.id}` });

  await pressControl('다시 나눔하기');
  await pressControl('나눔 올리기');
  await screen.findByText('신청한 이웃');

  const { items } = await owner.api.get('/share-posts/mine');
  expect(items[0]).toMatchObject({ status: 'open', title: '3인용 소파', photoIds: [photo.id] });
});

it('moves an untaken post to a sticker with its title and photo', async () => {
  const owner = await createResident();
  const photo = await uploadPhoto(owner);
  const post = await createPost(owner, { photoIds: [photo.id] });
  await moveClock(post.availableUntil);
  await renderApp({ account: owner, url: `/share-posts/${post.id}` });

  await pressControl('대형폐기물로 배출하기');
  await screen.findByDisplayValue('3인용 소파');
  await pressControl('쇼파 3인용 담기');
  await goToPutOutStep();

  expect(await screen.findByLabelText('사진 1 삭제')).toBeOnTheScreen();
});

it("removes a blocked user's post from the feed", async () => {
  const title = generateUniqueTitle();
  await createPost(await createNeighbor(), { title });
  await renderApp({ account: await createNeighbor('박서연'), url: '/share' });
  await typeText('나눔 검색', title);
  await pressControl(new RegExp(title));

  await pressControl('신고 및 차단');
  await pressControl('차단하기');

  expect(await screen.findByText('찾는 물건이 아직 없어요')).toBeOnTheScreen();
});

it("puts a reported post in the operators' queue", async () => {
  const { picker, post } = await createPendingRequest();
  await renderApp({ account: picker, url: `/share-posts/${post.id}` });

  await pressControl('신고 및 차단');
  await pressControl('글 신고');
  await pressControl('돈을 요구해요');
  await pressControl('신고하기');
  await screen.findByLabelText('신청 내역 보기');

  const { items } = await (await createOperatorApi()).get('/operator/content-reports');
  expect(items).toContainEqual(
    expect.objectContaining({ targetId: post.id, reason: 'payment_demanded' }),
  );
});

it('names the item, neighbourhood and date in a notification', async () => {
  const { owner } = await createPendingRequest();

  await renderApp({ account: owner, url: '/inbox' });

  expect(await screen.findByText(/^3인용 소파 · .+동 · \d+월 \d+일/)).toBeOnTheScreen();
});

it('opens the record of a notification, which then counts as read', async () => {
  const { owner, post } = await createPendingRequest();
  await renderApp({ account: owner, url: '/inbox' });

  await pressControl(/^읽지 않음, ‘3인용 소파’ 나눔에 새 신청이 왔어요/);
  await waitForPathname(`/share-posts/${post.id}`);
  await pressControl('뒤로');

  expect(await screen.findByLabelText(/^‘3인용 소파’ 나눔에 새 신청/)).toBeOnTheScreen();
});

it('tells a declined picker that the post is open again', async () => {
  const { owner, picker, post, request } = await createPendingRequest();
  const otherPicker = await createNeighbor('박서연');
  const { id } = await otherPicker.api.post('/pickup-requests', { postId: post.id });
  await owner.api.post(`/pickup-requests/${id}/accept`);
  await renderApp({ account: picker, url: `/pickup-requests/${request.id}` });
  await screen.findByText('다른 이웃과 예약됐어요');

  await owner.api.post(`/pickup-requests/${id}/release`);

  expect(await screen.findByText('다시 신청할 수 있어요')).toBeOnTheScreen();
});

it('saves a search without results as a keyword alert', async () => {
  const picker = await createNeighbor();
  await renderApp({ account: picker, url: '/share' });
  await typeText('나눔 검색', '유모차');
  await pressControl('올라오면 알림 받기');
  await screen.findByLabelText('기준 주소');

  await pressControl('키워드 추가');

  expect(await screen.findByLabelText('유모차 키워드 삭제')).toBeOnTheScreen();
});
