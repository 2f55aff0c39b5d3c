import { screen, waitFor } from '@testing-library/react-native';
import {
  createOperatorApi,
  disconnectAtRequest,
  dropNextResponse,
  goOffline,
  goOnline,
  pressControl,
  renderApp,
  restartApp,
  setApiReachable,
  typeText,
} from '../support';
import { createReservation } from './fixtures';
import { waitForUpload } from './form-steps';

async function openChat() {
  const fixture = await createReservation();
  await renderApp({ account: fixture.picker, url: fixture.chatPath });
  await screen.findByPlaceholderText('메시지 보내기');
  return fixture;
}

async function sendMessage(text: string) {
  await typeText('메시지', text);
  await pressControl('보내기');
}

it('marks a message that arrives in the open chat as read', async () => {
  const { owner, chatPath, messagesPath } = await openChat();

  await owner.api.post(messagesPath, { text: '언제 오세요?' });
  await screen.findByText('언제 오세요?');

  await waitFor(async () => expect((await owner.api.get(chatPath)).otherReadSequenceNo).toBe(1));
});

it("clears the count on the record's chat button once the chat is read", async () => {
  const { owner, picker, request, messagesPath } = await createReservation();
  await owner.api.post(messagesPath, { text: '언제 오세요?' });
  await renderApp({ account: picker, url: `/pickup-requests/${request.id}` });
  await pressControl('채팅 (1)');
  await screen.findByText('언제 오세요?');

  await pressControl('뒤로');

  expect(await screen.findByLabelText('채팅')).toBeOnTheScreen();
});

it("shows the reservation's new status in the open chat", async () => {
  const { owner, picker, request } = await openChat();

  await picker.api.post(`/pickup-requests/${request.id}/picked-up`);
  await owner.api.post(`/pickup-requests/${request.id}/picked-up`);

  expect(await screen.findByLabelText('3인용 소파, 나눔 완료')).toBeOnTheScreen();
});

it('shows a message once, as sent, when the server stored it and the response was lost', async () => {
  const { messagesPath } = await openChat();
  dropNextResponse(`POST ${messagesPath}`);

  await sendMessage('7시에 갈게요');

  await screen.findByLabelText(/^나, 7시에 갈게요, 오[전후]/);
  expect(screen.getAllByText('7시에 갈게요')).toHaveLength(1);
});

it('keeps an unsent message across a restart and delivers it on resend', async () => {
  const { owner, chatPath, messagesPath } = await openChat();
  disconnectAtRequest(`POST ${messagesPath}`);
  await sendMessage('7시에 갈게요');
  await screen.findByText('보내지 못했어요');
  setApiReachable(true);
  await restartApp(chatPath);

  await pressControl('다시 보내기');

  await waitFor(async () =>
    expect((await owner.api.get(messagesPath)).items).toMatchObject([{ text: '7시에 갈게요' }]),
  );
});

it('keeps an unsent photo across a restart and delivers it on resend', async () => {
  const { owner, chatPath, messagesPath } = await openChat();
  await pressControl('사진 첨부');
  await pressControl('앨범에서 고르기');
  await waitForUpload();
  disconnectAtRequest(`POST ${messagesPath}`);
  await pressControl('보내기');
  await screen.findByText('보내지 못했어요');
  setApiReachable(true);
  await restartApp(chatPath);

  await pressControl('다시 보내기');

  await waitFor(async () =>
    expect((await owner.api.get(messagesPath)).items).toMatchObject([
      { photos: [{ id: expect.any(String) }] },
    ]),
  );
});

it('catches up on messages that were sent while offline', async () => {
  const { owner, messagesPath } = await openChat();
  goOffline();
  await owner.api.post(messagesPath, { text: '문 앞에 두었어요' });

  goOnline();

  expect(await screen.findByText('문 앞에 두었어요')).toBeOnTheScreen();
});

it('replaces a message in the open chat when an operator removes it', async () => {
  const { owner, picker, messagesPath } = await openChat();
  const { id } = await owner.api.post(messagesPath, { text: '3만 원 주세요' });
  await screen.findByText('3만 원 주세요');
  await picker.api.post('/content-reports', {
    targetType: 'chat_message',
    targetId: id,
    reason: 'payment_demanded',
  });
  const operatorApi = await createOperatorApi();

  await operatorApi.post(`/operator/chat-messages/${id}/remove`);

  expect(await screen.findByText('삭제된 메시지예요.')).toBeOnTheScreen();
  expect(screen.queryByText('3만 원 주세요')).toBeNull();
});
