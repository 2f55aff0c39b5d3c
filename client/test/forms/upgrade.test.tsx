import { readdirSync } from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import appConfig from '../../app.json';
import { loadQueryClient } from '../../src/api/query-cache';
import { readSession } from '../../src/services/session-storage';
import { createClosableStorage, loadAccountStore } from '../../src/store/account-store';
import { readDraft } from '../../src/store/drafts';
import { usePreferences } from '../../src/store/preferences';
import { readSavedAccess } from '../../src/screens/carry-out/form/use-saved-access';
import { createReservation } from '../share/fixtures';
import {
  createResident,
  device,
  PICKUP_DATE,
  pressControl,
  renderApp,
  type Resident,
  sentRequests,
  waitForIdleNetwork,
} from '../support';
// Release 1.0.0 wrote this storage through its screens. If a test fails, the app needs a migration.
import releasedStorage from './storage-1.0.0.json';

const USER_ID = releasedStorage.asyncStorage['session-user'].id;
const VALUES = releasedStorage.asyncStorage[`account/${USER_ID}/values`].state;

const DEFINITIONS_DIRECTORY = path.join(__dirname, '../../src/store/draft-definitions');
const DRAFT_DEFINITIONS = readdirSync(DEFINITIONS_DIRECTORY).flatMap((fileName) =>
  Object.values(require(path.join(DEFINITIONS_DIRECTORY, fileName))),
);

function listKeySuffixes(prefix: string) {
  const keys = Object.keys(VALUES).filter((key) => key.startsWith(prefix));
  return keys.map((key) => key.slice(prefix.length));
}

/** `replacements` maps stored ids, tokens and dates to ones that the test's API accepts. */
async function restoreStorage(replacements: Record<string, string> = {}) {
  let json = JSON.stringify(releasedStorage);
  for (const [storedText, newText] of Object.entries(replacements)) {
    json = json.replaceAll(storedText, newText);
  }
  const { secureStore, photoKeys, asyncStorage } = JSON.parse(json);
  for (const [key, value] of Object.entries(secureStore)) {
    await device.secureStore.setItem(key, value);
  }
  for (const [key, value] of Object.entries(asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  for (const key of photoKeys) {
    await device.photoStorage.savePhoto(key, 'file:///picked-photo.png');
  }
}

async function startUpgradedApp(account: Resident, url: string, replacements = {}) {
  await restoreStorage({
    [USER_ID]: account.user.id,
    [releasedStorage.secureStore['session-token']]: account.token,
    [VALUES['selected-address']]: account.address.id,
    ...replacements,
  });
  await renderApp({ url });
}

it('restores the session', async () => {
  await restoreStorage();

  expect(await readSession(device.secureStore)).toMatchObject({
    token: releasedStorage.secureStore['session-token'],
    user: releasedStorage.asyncStorage['session-user'],
  });
});

it('restores the preferences', async () => {
  await restoreStorage();

  await usePreferences.persist.rehydrate();

  expect(usePreferences.getState()).toMatchObject({ language: 'en', theme: 'dark' });
});

it.each(listKeySuffixes('draft/'))('opens the draft %s whole', async (name) => {
  const definition = DRAFT_DEFINITIONS.find((candidate) => candidate.name === name.split('/')[0]);
  await restoreStorage();

  const store = await loadAccountStore(USER_ID, createClosableStorage());

  expect(readDraft(store, { ...definition, name })).toMatchObject(VALUES[`draft/${name}`].values);
});

it("restores an address's floor and lift", async () => {
  const [addressId] = listKeySuffixes('carry-out-access/');
  await restoreStorage();

  const store = await loadAccountStore(USER_ID, createClosableStorage());

  expect(readSavedAccess(store, addressId)).toEqual({
    floor: '2',
    isBasement: true,
    hasLift: true,
  });
});

it('keeps the photo files of every draft', async () => {
  await startUpgradedApp(await createResident(), '/');

  await screen.findByText(/우리 집/);

  expect(device.photoStorage.listPhotoKeys()).toEqual(releasedStorage.photoKeys);
});

it('posts a draft with its uploaded photo and its queued photo', async () => {
  const account = await createResident();
  const { endDate } = VALUES['draft/share_post'].values;
  await startUpgradedApp(account, '/share-posts/new', { [endDate]: PICKUP_DATE });

  await pressControl('Post');
  await screen.findByText('Posted');

  expect((await account.api.get('/share-posts/mine')).items).toMatchObject([
    { title: '원목 의', photoIds: [expect.any(String), expect.any(String)] },
  ]);
});

it('repeats a pending submission with its idempotency key', async () => {
  const { pickupDate } = VALUES['draft/clothes_pickup'].values;
  await startUpgradedApp(await createResident(), '/clothes-pickups/new', {
    [pickupDate]: PICKUP_DATE,
  });
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await pressControl('Next');
  await pressControl('Book pickup');
  await waitFor(() => expect(sentRequests).toContain('POST /clothes-pickups'));
  await waitForIdleNetwork();
  const [request] = fetchSpy.mock.calls.find(([{ method }]) => method === 'POST');
  fetchSpy.mockRestore();

  expect(request.headers.get('idempotency-key')).toBe(
    VALUES['submission/clothes-pickups'].idempotencyKey,
  );
});

describe('a chat', () => {
  async function openChat() {
    const fixture = await createReservation();
    const [threadId] = listKeySuffixes('chat-outbox/');
    await startUpgradedApp(fixture.owner, fixture.chatPath, {
      [threadId]: path.basename(fixture.chatPath),
    });
    return fixture;
  }

  it('sends the message in its outbox', async () => {
    const { picker, messagesPath } = await openChat();

    await pressControl('Resend');

    await waitFor(async () =>
      expect((await picker.api.get(messagesPath)).items).toContainEqual(
        expect.objectContaining({ text: '7시에 오세요' }),
      ),
    );
  });

  it('restores the typed text', async () => {
    await openChat();

    expect(await screen.findByDisplayValue('공동현관은')).toBeOnTheScreen();
  });
});

it('lists the recent searches', async () => {
  await startUpgradedApp(await createResident(), '/dictionary');

  expect(await screen.findByText('안마의자')).toBeOnTheScreen();
});

it('restores the feed radius', async () => {
  await startUpgradedApp(await createResident(), '/share');

  expect(await screen.findByLabelText(/^5\s?km/)).toBeSelected();
});

describe('the query cache, whose responses lack newer fields', () => {
  it('belongs to another version than the app', () => {
    const { buster } = releasedStorage.asyncStorage[`account/${USER_ID}/query-cache`];

    expect(appConfig.expo.version).not.toBe(buster);
  });

  it('is discarded', async () => {
    await restoreStorage();

    const queryClient = await loadQueryClient(USER_ID, createClosableStorage());

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });
});
