import { readFileSync } from 'node:fs';
import { DARK_COLORS, LIGHT_COLORS } from '@holgabun/contracts/common/design-tokens';
import { expect, type Page, test } from '@playwright/test';
import type { MapAppearance, MapCommand, MapEvent } from '../../src/screens/addresses/map-messages';
import { buildMapPage, MAP_PAGE_PATH } from '../build-map-page';

const PAGE_HTML = readFileSync(MAP_PAGE_PATH, 'utf8');
const TOPOLOGY_JSON = readFileSync(
  require.resolve('@holgabun/contracts/data/boundaries.generated.topojson'),
  'utf8',
);
const APPEARANCE: MapAppearance = {
  colors: LIGHT_COLORS,
  language: 'ko',
  districtCodes: ['11680'],
  zoomInLabel: '확대',
  zoomOutLabel: '축소',
};

/** Dispatches a message as react-native-webview does on `platform`. */
function sendCommand(page: Page, command: MapCommand, platform = 'ios') {
  return page.evaluate(
    ({ data, isIos }) =>
      (isIos ? window : document).dispatchEvent(new MessageEvent('message', { data })),
    { data: JSON.stringify(command), isIos: platform === 'ios' },
  );
}

/** Opens the page at 테헤란로 152, and returns the list that collects its events. */
async function openMap(page: Page, appearance: Partial<MapAppearance> = {}, platform?: string) {
  const events: MapEvent[] = [];
  await page.exposeFunction('receiveMessage', (json: string) => events.push(JSON.parse(json)));
  await page.evaluate('window.ReactNativeWebView = { postMessage: receiveMessage }');
  await page.setContent(PAGE_HTML);
  await expect.poll(() => events).toEqual([{ type: 'ready' }]);
  const point = { lat: 37.5, lng: 127.0365 };
  await sendCommand(page, { type: 'load', topologyJson: TOPOLOGY_JSON, point }, platform);
  await sendCommand(
    page,
    { type: 'appearance', appearance: { ...APPEARANCE, ...appearance } },
    platform,
  );
  return events;
}

/** Returns the highest green value (0 to 255) among the middle pixels of the tiles. */
async function readTileBrightness(page: Page) {
  const greenValues = await page.evaluate(() =>
    Array.from(
      document.querySelectorAll('canvas'),
      (canvas) => canvas.getContext('2d')?.getImageData(128, 128, 1, 1).data[1] ?? 0,
    ),
  );
  return Math.max(...greenValues);
}

test('the committed page is the build of its sources', () => {
  expect(buildMapPage() === PAGE_HTML, 'run `npm run generate:map-page` in client').toBe(true);
});

for (const platform of ['ios', 'android']) {
  test(`opens at the point that the app sends on ${platform}`, async ({ page }) => {
    const events = await openMap(page, {}, platform);

    await expect
      .poll(() => events.at(-1))
      .toEqual({ type: 'pin', pin: { lat: 37.5, lng: 127.0365, districtCode: '11680' } });
  });
}

test('names the neighbourhood under the pin in the language of the app', async ({ page }) => {
  await openMap(page, { language: 'en' });

  await expect(page.getByRole('status')).toHaveText('Yeoksam-dong, Gangnam-gu');
});

test('reports the district that a drag brings under the pin', async ({ page }) => {
  const events = await openMap(page);

  await page.mouse.move(60, 300);
  await page.mouse.down();
  await page.mouse.move(260, 300);
  await page.mouse.up();

  await expect.poll(() => events.at(-1)).toMatchObject({ pin: { districtCode: '11650' } });
});

test('moves a tapped point under the pin', async ({ page }) => {
  await openMap(page);

  await page.mouse.click(30, 300);

  await expect(page.getByRole('status')).toHaveText('서초구 서초동');
});

test('draws light tiles in the light theme', async ({ page }) => {
  await openMap(page);

  expect(await readTileBrightness(page)).toBeGreaterThan(200);
});

test('redraws the tiles when the theme changes', async ({ page }) => {
  await openMap(page);

  await sendCommand(page, {
    type: 'appearance',
    appearance: { ...APPEARANCE, colors: DARK_COLORS },
  });

  expect(await readTileBrightness(page)).toBeLessThan(128);
});

test('requests nothing from the network', async ({ page }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  const events = await openMap(page);

  await page.getByRole('button', { name: '축소' }).click();
  await expect.poll(() => events).toHaveLength(3);

  expect(requestUrls).toEqual([]);
});

test('treats markup in a message as text', async ({ page }) => {
  await openMap(page, { zoomInLabel: '"><b>확대</b>' });

  await expect(page.getByRole('button', { name: '"><b>확대</b>' })).toHaveText('+');
});
