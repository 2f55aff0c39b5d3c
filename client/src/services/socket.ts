import type { RecordChange, ServerEvents } from '@holgabun/contracts/common/records';
import { AppState, type AppStateStatus } from 'react-native';
import { io, type Socket } from 'socket.io-client';
import { getApiUrl } from '../config/api-url';

const REFUSED_CONNECTION_RETRY_MS = 10_000;

interface SocketHandlers {
  onRecordChanged: (change: RecordChange) => void;
  /** Events may have been lost between the first screen's requests and this moment. */
  onFirstConnect: () => void;
  /** Events may have been lost while the socket was disconnected. */
  onReconnect: () => void;
  /** The server closed or refused the connection, which it does when a session is revoked. */
  onRefused: () => void;
}

/** Keeps a connection while the app is in the foreground. Returns a function that closes it. */
export function connectSocket(token: string, handlers: SocketHandlers): () => void {
  const socket: Socket<ServerEvents> = io(getApiUrl(), {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  let wasInterrupted = false;
  let isInBackground = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleInterruption(): void {
    wasInterrupted = true;
    // socket.io reconnects by itself only after a transport failure.
    if (!socket.active && !isInBackground) {
      handlers.onRefused();
      retryTimer = setTimeout(() => socket.connect(), REFUSED_CONNECTION_RETRY_MS);
    }
  }

  // The system drops a suspended app's connection silently, which only a missed ping would reveal.
  function handleAppStateChange(status: AppStateStatus): void {
    isInBackground = status === 'background';
    if (isInBackground) {
      clearTimeout(retryTimer);
      socket.disconnect();
    } else if (!socket.active) {
      clearTimeout(retryTimer);
      socket.connect();
    }
  }

  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  socket.on('recordChanged', handlers.onRecordChanged);
  socket.on('disconnect', handleInterruption);
  socket.on('connect_error', handleInterruption);
  socket.on('connect', () => {
    if (wasInterrupted) {
      handlers.onReconnect();
    } else {
      handlers.onFirstConnect();
    }
  });

  return () => {
    appStateSubscription.remove();
    clearTimeout(retryTimer);
    socket.off().disconnect();
  };
}
