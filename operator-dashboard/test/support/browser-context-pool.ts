/**
 * Keeps one browser context for each locale. A new context would open a window and a renderer
 * process and compile the dashboard's scripts again, which costs more than most tests do.
 */
export class BrowserContextPool {
  private readonly contextsByLocale = new Map();

  constructor(private readonly browser) {}

  async acquireContext(locale) {
    if (!this.contextsByLocale.has(locale)) {
      const context = await this.browser.newContext({ locale });
      // This page keeps the renderer process alive, which `--process-per-site` gives to the others.
      const idlePage = await context.newPage();
      await idlePage.goto('/health');
      this.contextsByLocale.set(locale, context);
    }
    return this.contextsByLocale.get(locale);
  }

  /** Closes the pages of a test, and removes what the test and the dashboard stored. */
  async releaseContext(context) {
    const [idlePage, ...testPages] = context.pages();
    await Promise.all(testPages.map((page) => page.close()));
    await context.unrouteAll();
    await context.setOffline(false);
    await context.clearCookies();
    await idlePage.evaluate(() => localStorage.clear());
  }
}
