import { readFileSync } from 'node:fs';

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** Runs every rule of axe on the page as it is now. */
export async function findAxeViolations(page) {
  if (await page.evaluate(() => !window.axe)) {
    // The content security policy would refuse a script element.
    await page.evaluate(AXE_SOURCE);
  }
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations;
  });
}
