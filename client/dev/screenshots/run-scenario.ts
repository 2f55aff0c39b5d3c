import path from 'node:path';
import type { Session } from '@holgabun/contracts/identity/auth';
import type { Browser, Page } from '@playwright/test';
import { createInstance } from 'i18next';
import {
  PREFERENCES_KEY,
  SESSION_TOKEN_KEY,
  SESSION_USER_KEY,
} from '../../src/config/storage-keys';
import * as english from '../../src/localization/en';
import * as korean from '../../src/localization/ko';
import {
  createApiClient,
  SAMPLE_USERS,
  signInOperator,
  signInUser,
} from '../local-servers/api-client';
import type { Variant } from './options';
import { capturePage, getViewport, trackRequests } from './page-capture';
import type { Scenario } from './scenario';
import { assertNoOverlappingTargets } from './touch-targets';

const DRAWINGS_DIRECTORY = path.resolve(__dirname, '../../../server/dev/seeds/drawings');
const PAGE_LOAD_TIMEOUT_MS = 60_000;
const ACTION_TIMEOUT_MS = 15_000;

export interface ScenarioContext {
  browser: Browser;
  apiUrl: string;
  previewUrl: string;
  outputDirectory: string;
  variant: Variant;
}

async function openPage(
  { browser, previewUrl, variant }: ScenarioContext,
  session: Session | undefined,
): Promise<Page> {
  const { language, theme } = variant;
  const storedValues = {
    [PREFERENCES_KEY]: JSON.stringify({ state: { language, theme } }),
    fontScale: String(variant.textScale),
    ...(session && {
      [SESSION_TOKEN_KEY]: session.token,
      [SESSION_USER_KEY]: JSON.stringify(session.user),
    }),
  };
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
  const page = await browser.newPage({
    viewport: getViewport(variant),
    deviceScaleFactor: 2,
    locale: language,
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // A development bundle connects to Metro, which does not run here.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  page.on('dialog', (dialog) => void dialog.accept());
  page.on('pageerror', (error) => console.error(`Page error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && variant.state === 'default') {
      console.error(
        `Console error: ${message.text().slice(0, 300)} (${message.location().url.slice(0, 80)})`,
      );
    }
  });
  return page;
}

async function interceptApi(page: Page, { apiUrl, variant }: ScenarioContext): Promise<void> {
  if (variant.state === 'loading') {
    await page.route(`${apiUrl}/**`, () => undefined);
  } else if (variant.state === 'error') {
    const json = { code: 'INTERNAL_ERROR', message: 'simulated failure' };
    await page.route(`${apiUrl}/**`, (route) => route.fulfill({ status: 500, json }));
  }
}

export async function runScenario(scenario: Scenario, context: ScenarioContext): Promise<void> {
  const { apiUrl, variant } = context;
  const user = scenario.user && variant.state === 'empty' ? 'new' : scenario.user;
  const account = user && (await signInUser(apiUrl, user === 'new' ? {} : SAMPLE_USERS[user]));
  const api = account?.api ?? createApiClient(apiUrl);
  const route = typeof scenario.route === 'string' ? scenario.route : await scenario.route(api);
  const translate = await createInstance().init({
    lng: variant.language,
    resources: { ko: { translation: { ...korean } }, en: { translation: { ...english } } },
    interpolation: { escapeValue: false },
  });
  const page = await openPage(context, account);
  const waitUntilIdle = trackRequests(page);
  const findControl = (label: string | RegExp) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

  async function attachPhotos(...drawingNames: string[]): Promise<void> {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      findControl(translate('photos.sources.gallery')).click(),
    ]);
    await fileChooser.setFiles(
      drawingNames.map((name) => path.join(DRAWINGS_DIRECTORY, `${name}.svg`)),
    );
  }

  async function captureFile(name: string): Promise<void> {
    await waitUntilIdle();
    await capturePage(page, path.join(context.outputDirectory, `${name}.png`), variant);
  }

  async function captureAndCheck(name: string): Promise<void> {
    await captureFile(name);
    await assertNoOverlappingTargets(page);
  }

  try {
    await interceptApi(page, context);
    await page.goto(`${context.previewUrl}${route}`, { timeout: PAGE_LOAD_TIMEOUT_MS });
    await page.getByRole('heading').first().waitFor();
    await scenario.runSteps?.({
      page,
      api,
      signInOperator: () => signInOperator(apiUrl),
      t: (key, params) => translate(key, { ...params, defaultValue: key }),
      pressControl: (label) => findControl(label).click(),
      typeText: (label, text) => findControl(label).fill(text),
      attachPhotos,
      captureScreenshot: (name) => captureAndCheck(`${scenario.name}-${name}`),
    });
    if (variant.state === 'offline') {
      await waitUntilIdle();
      await page.context().setOffline(true);
    }
    await captureAndCheck(scenario.name);
  } catch (error) {
    await captureFile(`${scenario.name}-failed`);
    throw error;
  } finally {
    await page.close();
  }
}
