import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { connectSocket } from '../../src/services/socket';
import { fillBusinessStep, fillServicesStep } from '../carry-out/form-steps';
import {
  createUser,
  device,
  pressControl,
  renderApp,
  restartApp,
  waitForTextCount,
} from '../support';

describe('the socket', () => {
  async function suspendAndResumeApp() {
    const handlers = {
      onRecordChanged: jest.fn(),
      onFirstConnect: jest.fn(),
      onReconnect: jest.fn(),
      onRefused: jest.fn(),
    };
    const closeSocket = connectSocket((await createUser()).token, handlers);
    const changeAppState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
    await waitFor(() => expect(handlers.onFirstConnect).toHaveBeenCalled());
    changeAppState?.('background');
    changeAppState?.('active');
    await waitFor(() => expect(handlers.onReconnect).toHaveBeenCalled());
    closeSocket();
    return handlers;
  }

  it('opens one new connection when the app returns from the background', async () => {
    const { onReconnect } = await suspendAndResumeApp();

    expect(onReconnect).toHaveBeenCalledTimes(1);
  });

  it('does not report its own disconnection as a refusal', async () => {
    const { onRefused } = await suspendAndResumeApp();

    expect(onRefused).not.toHaveBeenCalled();
  });
});

it('attaches an ID photo after Android killed the app behind the camera', async () => {
  await renderApp({ account: await createUser(), url: '/partner/apply' });
  await fillBusinessStep();
  await fillServicesStep();
  await pressControl('성범죄 경력 조회 동의서 파일에서 고르기');
  await screen.findByText('첨부했어요');
  device.photoPicker.pickPhotos.mockReturnValue(new Promise(() => undefined));
  device.photoPicker.getPendingPhotos.mockResolvedValueOnce(['file:///camera.jpg']);
  await pressControl('사진 찍기');
  await waitFor(() => expect(device.photoPicker.pickPhotos).toHaveBeenCalled());

  await restartApp('/');

  await waitForTextCount('첨부했어요', 2);
});
