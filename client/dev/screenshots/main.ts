import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../local-servers/chromium';
import { startPreviewServer } from '../local-servers/preview-server';
import { startTemporaryApis } from '../local-servers/temporary-apis';
import { parseOptions } from './options';
import { runScenario, type ScenarioContext } from './run-scenario';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../.data/screenshots');

async function loadScenarios(namePrefixes: string[]): Promise<Scenario[]> {
  const scenarios: Scenario[] = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const scenarioModule = await import(path.join(SCENARIO_DIRECTORY, fileName));
    scenarios.push(...scenarioModule.scenarios);
  }
  const matches = scenarios.filter(
    ({ name }) =>
      namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
  if (matches.length === 0) {
    throw new Error(
      `No scenario matches. The names are: ${scenarios.map(({ name }) => name).join(', ')}`,
    );
  }
  return matches;
}

async function runScenarios(scenarios: Scenario[], context: ScenarioContext): Promise<void> {
  const { state } = context.variant;
  // Steps need sample data on screen, and a route function needs it in the account.
  const applicableScenarios = scenarios.filter(({ route, runSteps }) => {
    const hasSampleData = state === 'default' || state === 'offline';
    return hasSampleData || (!runSteps && (state !== 'empty' || typeof route === 'string'));
  });
  for (const scenario of applicableScenarios) {
    await runScenario(scenario, context).catch((error: Error) => {
      console.error(`Scenario ${scenario.name} failed: ${error.message}`);
      process.exitCode = 1;
    });
  }
}

async function captureScreenshots(): Promise<void> {
  const { namePrefixes, variants } = parseOptions();
  const scenarios = await loadScenarios(namePrefixes);
  const browser = await chromium.launch({ executablePath: findChromium() });
  const apis = await startTemporaryApis(1);
  const [apiUrl] = apis.urls;
  try {
    const preview = await startPreviewServer(apiUrl);
    for (const variant of variants) {
      const outputDirectory = path.join(OUTPUT_DIRECTORY, variant.name);
      await runScenarios(scenarios, {
        browser,
        apiUrl,
        previewUrl: preview.url,
        outputDirectory,
        variant,
      });
    }
    await preview.stop();
  } finally {
    await Promise.all([apis.stop(), browser.close()]);
  }
}

captureScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
