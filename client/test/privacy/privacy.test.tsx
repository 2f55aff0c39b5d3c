import { screen, waitFor } from '@testing-library/react-native';
import { createPaidOrder } from '../orders/fixtures';
import {
  createPartner,
  createResident,
  createUser,
  device,
  disconnectAtRequest,
  openUrl,
  pressControl,
  readDeviceStorage,
  renderApp,
  typeText,
  waitForIdleNetwork,
} from '../support';

async function confirmDeletion() {
  await pressControl('되돌릴 수 없다는 것을 확인했어요');
  await pressControl('탈퇴하기');
}

async function downloadData() {
  await pressControl('내 정보 내려받기');
  await waitFor(() => expect(device.fileSharing.jsonByFileName.size).toBe(1));
}

it('passes the downloaded data to the share sheet', async () => {
  const account = await createUser();
  await renderApp({ account, url: '/settings/privacy' });

  await downloadData();

  expect(device.fileSharing.jsonByFileName.get('holgabun-my-data.json')).toContain(
    account.user.phone,
  );
});

it('states on Home that Holgabun is an intermediary', async () => {
  await renderApp({ account: await createUser() });

  expect(await screen.findByText(/통신판매중개자로서 거래 당사자가 아니에요/)).toBeOnTheScreen();
});

it('names the configured processors in the privacy policy', async () => {
  await renderApp({ url: '/legal/privacy' });

  expect(await screen.findByText('바른문자 (예시)')).toBeOnTheScreen();
});

it('subscribes a partner to new jobs by SMS', async () => {
  const account = await createPartner({ kinds: ['carry_out'], regions: ['11'] });
  await renderApp({ account, url: '/profile' });

  await pressControl('문자 알림');
  await pressControl('새 일감');

  await waitFor(async () =>
    expect(await account.api.get('/me/sms-settings')).toMatchObject({ isJobDigestEnabled: true }),
  );
});

it('lists the open order and its refund before deletion is enabled', async () => {
  const account = await createResident();
  await createPaidOrder(account);

  await renderApp({ account, url: '/settings/delete-account' });

  expect(await screen.findByText('7,000원')).toBeOnTheScreen();
  expect(screen.getByText('대형폐기물')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '탈퇴하기' })).toBeDisabled();
});

it('deletes the account and returns to sign-in', async () => {
  const account = await createUser();
  await renderApp({ account, url: '/profile' });
  await pressControl('회원 탈퇴');

  await confirmDeletion();

  expect(await screen.findByText('탈퇴가 끝났어요. 그동안 고마웠어요.')).toBeOnTheScreen();
  expect(screen.getByLabelText('휴대폰 번호')).toBeOnTheScreen();
  await expect(account.api.get('/me')).rejects.toThrow('401');
});

it('leaves no cache, draft or downloaded file on the phone', async () => {
  const account = await createUser();
  await renderApp({ account, url: '/settings/profile' });
  await typeText('이름 또는 별명', '쓰다 만 이름');
  openUrl('/settings/delete-account');
  await downloadData();

  await confirmDeletion();
  await screen.findByText('탈퇴가 끝났어요. 그동안 고마웠어요.');

  expect(await readDeviceStorage()).not.toContain(account.user.id);
  expect(device.fileSharing.jsonByFileName.size).toBe(0);
});

it('keeps the account when the dialog is declined', async () => {
  const account = await createUser();
  device.confirmAction.mockResolvedValue(false);
  await renderApp({ account, url: '/settings/delete-account' });

  await confirmDeletion();
  await waitFor(() => expect(device.confirmAction).toHaveBeenCalled());
  await waitForIdleNetwork();

  expect(await account.api.get('/me')).toMatchObject({ deletionRequestedAt: null });
});

it('stays signed in when the request does not reach the server', async () => {
  await renderApp({ account: await createUser(), url: '/settings/delete-account' });
  await screen.findByText('계정은 이렇게 돼요');
  disconnectAtRequest('DELETE /me');

  await confirmDeletion();

  await screen.findByText('오프라인이에요. 저장된 내용을 보여 드려요.');
  expect(screen.getByText('탈퇴하기 전에 확인해 주세요')).toBeOnTheScreen();
});
