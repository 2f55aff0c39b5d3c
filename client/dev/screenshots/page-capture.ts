import { setTimeout as sleep } from 'node:timers/promises';
import type { Page, Request } from '@playwright/test';
import type { Variant } from './options';

// Longer than the search debounce and the sheet animation.
const IDLE_DURATION_MS = 450;
const POLL_INTERVAL_MS = 50;
const IDLE_TIMEOUT_MS = 5000;
const MAX_PAGE_HEIGHT = 4000;

/** Returns a function that waits until the page has been without requests for a moment. */
export function trackRequests(page: Page): () => Promise<void> {
  const openRequests = new Set<Request>();
  let lastActivityMs = 0;
  function handleRequestEnd(request: Request): void {
    openRequests.delete(request);
    lastActivityMs = Date.now();
  }
  page.on('request', (request) => openRequests.add(request));
  page.on('requestfinished', handleRequestEnd);
  page.on('requestfailed', handleRequestEnd);

  return async () => {
    lastActivityMs = Date.now();
    const deadlineMs = Date.now() + IDLE_TIMEOUT_MS;
    const isIdle = (): boolean =>
      openRequests.size === 0 && Date.now() - lastActivityMs > IDLE_DURATION_MS;
    while (!isIdle() && Date.now() < deadlineMs) {
      await sleep(POLL_INTERVAL_MS);
    }
  };
}

/** `Text` applies `fontScale` itself, but an input relies on the phone to do so. */
async function scaleInputText(page: Page, scale: number): Promise<void> {
  await page.locator(':is(input, textarea):not([data-scaled])').evaluateAll((elements, factor) => {
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      element.dataset.scaled = 'true';
    }
  }, scale);
}

function measureHiddenHeight(page: Page): Promise<number> {
  return page.locator('div').evaluateAll((elements) => {
    const scrollViews = elements.filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
}

export function getViewport({ width }: Variant): { width: number; height: number } {
  return { width, height: width <= 320 ? 640 : 844 };
}

export async function capturePage(page: Page, filePath: string, variant: Variant): Promise<void> {
  const viewport = getViewport(variant);
  if (variant.textScale !== 1) {
    await scaleInputText(page, variant.textScale);
  }
  if (variant.isFullHeight) {
    const height = Math.min(MAX_PAGE_HEIGHT, viewport.height + (await measureHiddenHeight(page)));
    await page.setViewportSize({ ...viewport, height });
  }
  await page.screenshot({ path: filePath });
  await page.setViewportSize(viewport);
  console.log(filePath);
}
