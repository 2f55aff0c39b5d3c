import { setImmediate as waitForEventLoop } from 'node:timers/promises';
import NetInfo, {
  type NetInfoChangeHandler,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { act, waitFor } from '@testing-library/react-native';
import WebSocket from 'ws';

// A closing handshake starts a 30 s timer, which would keep Jest's worker alive after the last test.
WebSocket.prototype.close = WebSocket.prototype.terminate;

type ResponseHandler = (response: Response) => Promise<Response>;

const sendHttpRequest = globalThis.fetch;
const networkListeners = new Set<NetInfoChangeHandler>();
const responseHandlers = new Map<string, ResponseHandler>();
let requestsController = new AbortController();
let isConnected = true;
let isApiReachable = true;
let disconnectingRoute: string | null = null;
let pendingRequestCount = 0;
/** Null unless `pauseNetwork` was called. */
let pausedRequests: { url: string; resume: () => void }[] | null = null;
const resumedUrls = new Set<string>();

/** The app's requests in this test, such as `GET /home`, without their query strings. */
export const sentRequests: string[] = [];

function waitForAbort(signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

async function receiveResponse(request: Request, route: string) {
  const handleResponse = responseHandlers.get(route);
  responseHandlers.delete(route);
  if (pausedRequests && !resumedUrls.has(request.url)) {
    await new Promise<void>((resume) => pausedRequests?.push({ url: request.url, resume }));
  }
  const response = await sendHttpRequest(request);
  // The request counts as pending until its whole body has arrived.
  await response.clone().arrayBuffer();
  return handleResponse ? handleResponse(response) : response;
}

let requestsAborted = waitForAbort(requestsController.signal);

globalThis.fetch = async (input, init) => {
  const request = new Request(input, init);
  const route = `${request.method} ${new URL(request.url).pathname}`;
  sentRequests.push(route);
  if (route === disconnectingRoute) {
    disconnectingRoute = null;
    isApiReachable = false;
  }
  if (!isConnected || !isApiReachable) {
    throw new TypeError('fetch failed');
  }
  pendingRequestCount += 1;
  try {
    return await Promise.race([
      receiveResponse(request, route),
      waitForAbort(request.signal),
      requestsAborted,
    ]);
  } finally {
    pendingRequestCount -= 1;
  }
};

function notifyListener(listener: NetInfoChangeHandler) {
  listener({ isConnected } as NetInfoState);
}

export function resetNetwork() {
  isConnected = true;
  isApiReachable = true;
  disconnectingRoute = null;
  pausedRequests = null;
  sentRequests.length = 0;
  responseHandlers.clear();
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    notifyListener(listener);
    return () => networkListeners.delete(listener);
  });
}

/** Fails the requests of an unmounted app, and any that their failure starts. */
export async function abortRequests() {
  const wasApiReachable = isApiReachable;
  isApiReachable = false;
  requestsController.abort();
  await Promise.allSettled([requestsAborted, waitForEventLoop()]);
  requestsController = new AbortController();
  requestsAborted = waitForAbort(requestsController.signal);
  isApiReachable = wasApiReachable;
}

export function goOffline() {
  isConnected = false;
  act(() => networkListeners.forEach(notifyListener));
}

export function goOnline() {
  isConnected = true;
  act(() => networkListeners.forEach(notifyListener));
}

/** With `false`, requests fail while the phone still reports a network. */
export function setApiReachable(isReachable: boolean) {
  isApiReachable = isReachable;
}

/** The API is unreachable from the next request to `route` on, so no earlier request disables a button. */
export function disconnectAtRequest(route: string) {
  disconnectingRoute = route;
}

/** The API handles the next request to `route`, such as `POST /orders`, and its response is lost. */
export function dropNextResponse(route: string) {
  responseHandlers.set(route, () => Promise.reject(new TypeError('fetch failed')));
}

/** Loses the responses to the next request to `route` and to the app's automatic repeat of it. */
export function dropResponseAndRepeat(route: string) {
  responseHandlers.set(route, () => {
    dropNextResponse(route);
    return Promise.reject(new TypeError('fetch failed'));
  });
}

/** Waits until no request is pending, and the last response has started no further one. */
export function waitForIdleNetwork() {
  return waitFor(async () => {
    expect(pendingRequestCount).toBe(0);
    const sentCount = sentRequests.length;
    await waitForEventLoop();
    expect(sentRequests.length).toBe(sentCount);
  });
}

/** From now on, a request gets its response only through `completeRoundTrip`. */
export function pauseNetwork() {
  pausedRequests = [];
  resumedUrls.clear();
}

/** Serves the URLs requested so far. A request that depends on one of their responses stays paused. */
export async function completeRoundTrip() {
  await waitFor(() => expect(pausedRequests?.length).toBeGreaterThan(0));
  await waitForEventLoop();
  for (const { url, resume } of pausedRequests?.splice(0) ?? []) {
    resumedUrls.add(url);
    resume();
  }
}

/** Holds the next response of `route`. Resolves, once it is held, to a function that delivers it. */
export function holdNextResponse(route: string) {
  return new Promise<() => void>((resolveHeld) => {
    responseHandlers.set(
      route,
      (response) => new Promise((deliver) => resolveHeld(() => deliver(response))),
    );
  });
}
