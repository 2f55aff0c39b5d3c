// Any document without scripts on the dashboard's origin.
const IDLE_PATH = '/health';

/**
 * Keeps one browser context and page for each locale. A new one would open a window and a renderer
 * process and compile the dashboard's scripts again, which costs more than most tests do.
 */
export class PagePool {
  private readonly pagesByLocale = new Map();

  constructor(private readonly browser) {}

  async acquirePage({ locale, viewport, colorScheme }) {
    if (!this.pagesByLocale.has(locale)) {
      const context = await this.browser.newContext({ locale });
      this.pagesByLocale.set(locale, await context.newPage());
    }
    const page = this.pagesByLocale.get(locale);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme, media: 'screen' });
    return page;
  }

  /** Removes what a test and the dashboard stored. An init script or an exposed function would stay. */
  async releasePage(page) {
    const context = page.context();
    const otherPages = context.pages().filter((otherPage) => otherPage !== page);
    await Promise.all(otherPages.map((otherPage) => otherPage.close()));
    await page.unrouteAll();
    await context.setOffline(false);
    await page.goto(IDLE_PATH);
    await page.evaluate(() => {
      localStorage.clear();
      sessionStorage.clear();
    });
    await page.clearConsoleMessages();
    await context.clearCookies();
  }
}
