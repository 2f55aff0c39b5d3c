import { DAY_MS } from '@holgabun/contracts/common/seoul-time';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  device,
  goOffline,
  goOnline,
  getServerTimeMs,
  getTestNow,
  moveClock,
  pressControl,
  restartApp,
  runJobs,
  typeText,
} from '../support';
import { openPostForm, submitPost, waitForUpload } from './form-steps';

it('submits without photos when the camera is denied', async () => {
  device.photoPicker.permissions.camera = 'denied';
  const owner = await openPostForm();

  expect(await submitPost(owner)).toMatchObject({ title: '원목 의자', photoIds: [] });
});

it('lets the last syllable of a 40-character title be composed', async () => {
  const owner = await openPostForm();
  await typeText('제목', '가'.repeat(39));

  // A 10-key keyboard shows 41 characters on the way from 안 to 않.
  await userEvent.type(screen.getByLabelText('제목'), '안ㅅ', { skipBlur: true });
  expect(screen.getByText('41/40')).toBeOnTheScreen();
  await typeText('제목', `${'가'.repeat(39)}않`);

  expect((await submitPost(owner)).title).toBe(`${'가'.repeat(39)}않`);
});

it('resumes a failed upload after a restart, once the connection returns', async () => {
  const owner = await openPostForm();
  goOffline();
  await pressControl('앨범에서 고르기');
  await screen.findByLabelText('사진 1 다시 올리기');
  await restartApp('/share-posts/new');
  await screen.findByLabelText('사진 1 다시 올리기');

  goOnline();
  await waitForUpload();

  expect((await submitPost(owner)).photoIds).toHaveLength(1);
});

it('uploads a photo again when the server has deleted the unattached upload', async () => {
  const owner = await openPostForm();
  await pressControl('앨범에서 고르기');
  await waitForUpload();

  await moveClock(new Date(getServerTimeMs() + 8 * DAY_MS));
  await runJobs();
  await moveClock(getTestNow());

  expect((await submitPost(owner)).coverPhoto).toMatchObject({ width: 8 });
});

it('deletes the local file once the post is submitted', async () => {
  const owner = await openPostForm();
  await pressControl('앨범에서 고르기');
  await waitFor(() => expect(device.photoStorage.listPhotoKeys()).toHaveLength(1));

  await submitPost(owner);

  expect(device.photoStorage.listPhotoKeys()).toEqual([]);
});
