import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as `user` until the test ends. `changes` collects the `recordChanged` events. */
export async function connectSocket(testContext, user) {
  const socket = io(testContext.baseUrl, {
    transports: ['websocket'],
    auth: { token: user.token },
    reconnection: false,
    forceNew: true,
    ca: testContext.certificate,
  });
  onTestFinished(() => {
    socket.close();
  });
  const changes = [];
  socket.on('recordChanged', (change) => changes.push(change));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return { socket, changes };
}
