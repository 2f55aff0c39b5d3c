import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { connectSocket } from '../../src/services/socket';
import { createUser } from '../support';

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
