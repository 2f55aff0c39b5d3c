import { DeviceEventEmitter } from 'react-native';
import { appendFilePart } from '../../src/services/device/file-part';

// The other tests send with Node's fetch. On a phone axios uses these two classes, and it looks for
// them when it loads.
Object.assign(globalThis, {
  FormData: require('react-native/Libraries/Network/FormData').default,
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
});
const {
  getJson,
  postForm,
}: typeof import('../../src/api/client') = require('../../src/api/client');
const sendRequest = jest.spyOn(require('react-native').Networking, 'sendRequest');

const REQUEST_ID = 1;
const PHOTO = { uri: 'file:///photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' };

/** Resolves to what JavaScript hands to the native networking module. */
function waitForNativeRequest() {
  return new Promise<{ headers: unknown; body: unknown }>((resolve) => {
    sendRequest.mockImplementationOnce(
      (_method, _name, _url, headers, body, _type, _isIncremental, _timeout, onCreated) => {
        (onCreated as (requestId: number) => void)(REQUEST_ID);
        resolve({ headers, body });
      },
    );
  });
}

function failNativeRequest(message: string) {
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, message]);
}

async function startUpload(onUploadProgress = jest.fn()) {
  const formData = new FormData();
  await appendFilePart(formData, 'file', PHOTO);
  const nativeRequest = waitForNativeRequest();
  void Promise.allSettled([postForm('/photos', formData, { onUploadProgress })]);
  return { formData, ...(await nativeRequest) };
}

afterEach(() => {
  failNativeRequest('test ended');
  jest.useRealTimers();
});

it('leaves the multipart content type and its boundary to the native module', async () => {
  const { headers } = await startUpload();

  expect(headers).not.toHaveProperty('content-type');
});

it('hands the form data to the native module unserialized', async () => {
  const { formData, body } = await startUpload();

  expect(body).toBe(formData);
});

it('reports upload progress as a fraction', async () => {
  const onUploadProgress = jest.fn();
  await startUpload(onUploadProgress);

  DeviceEventEmitter.emit('didSendNetworkData', [REQUEST_ID, 250, 1000]);

  expect(onUploadProgress.mock.lastCall[0].progress).toBe(0.25);
});

it.each([
  [9999, 'NETWORK_UNAVAILABLE'],
  [10_000, 'REQUEST_TIMEOUT'],
])('reports a native error after %i ms as %s', async (elapsedMs, expectedCode) => {
  jest.useFakeTimers();
  const nativeRequest = waitForNativeRequest();
  const response = getJson('/health');
  await nativeRequest;

  jest.advanceTimersByTime(elapsedMs);
  failNativeRequest('timeout');

  await expect(response).rejects.toMatchObject({ code: expectedCode });
});
