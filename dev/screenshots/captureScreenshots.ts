// Usage: npm run screenshots -- [--width 320] [--text-scale 2] [feature | feature/scenario]...
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { type Browser, chromium } from 'playwright-core';
import { addCleanupTask, exitProgram, runProgram } from '../runner/lifecycle';
import { findCommand } from '../runner/prerequisites';
import { seedEmulators } from '../seed';
import { AppDriver, type Scenarios } from './AppDriver';
import { writeCameraFrame } from './cameraFrame';
import { exportPreview, getPreviewUrl, routeRequests } from './previewServer';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const SAFE_AREA_INSETS = { top: 47, bottom: 24 };
/** The browser and the SDK log these for the requests that a scenario fails on purpose. */
const EXPECTED_CONSOLE_ERRORS = /Failed to load resource|Could not reach Cloud Firestore|WebSocket/;

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { width: { type: 'string', default: '390' }, 'text-scale': { type: 'string' } },
});
const width = Number(options.width);
const textScale = options['text-scale'];
const outputDirectory = path.join(
  'screenshots',
  textScale ? `${width}-text-${textScale}` : `${width}`,
);

async function launchBrowser(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? findCommand('chromium');
  if (!executablePath)
    throw new Error('"chromium" is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${await writeCameraFrame(null)}`,
    ],
  });
}

/** Returns whether the scenario passed. A failure is saved as `failed-{name}.png`. */
async function runScenario(
  browser: Browser,
  feature: string,
  [name, runSteps]: [string, Scenarios[string]],
): Promise<boolean> {
  const context = await browser.newContext({
    viewport: { width, height: width < 390 ? 640 : 844 },
    deviceScaleFactor: 2,
    locale: 'en-US',
    permissions: ['local-network-access'],
  });
  context.setDefaultTimeout(20_000);
  await routeRequests(context);
  if (textScale) {
    await context.addInitScript((value) => sessionStorage.setItem('textScale', value), textScale);
  }
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  const app = new AppDriver(page, path.join(outputDirectory, feature));
  let pageErrorCount = 0;
  function reportPageError(message: string): void {
    if (app.arePageErrorsAllowed || EXPECTED_CONSOLE_ERRORS.test(message)) return;
    pageErrorCount += 1;
    console.error(`  page error: ${message.slice(0, 400)}`);
  }
  page.on('pageerror', (error) => reportPageError(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') reportPageError(message.text());
  });
  console.log(`${feature}/${name}`);
  try {
    await page.goto(getPreviewUrl());
    await runSteps(app);
    for (const control of app.unlabeledControls) {
      console.error(`  no role or label: ${control.slice(0, 400)}`);
    }
    return pageErrorCount === 0 && app.unlabeledControls.size === 0;
  } catch (error) {
    console.error(`  failed: ${String(error).slice(0, 600)}`);
    await app.saveScreenshot(`failed-${name}`);
    return false;
  } finally {
    await context.close();
  }
}

runProgram(async () => {
  await Promise.all([seedEmulators(), exportPreview()]);
  const browser = await launchBrowser();
  addCleanupTask(() => browser.close());
  let failureCount = 0;
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const feature = path.parse(fileName).name;
    const { scenarios }: { scenarios: Scenarios } = await import(
      path.join(SCENARIO_DIRECTORY, fileName)
    );
    for (const scenario of Object.entries(scenarios)) {
      const isSelected =
        filters.length === 0 ||
        filters.includes(feature) ||
        filters.includes(`${feature}/${scenario[0]}`);
      if (isSelected && !(await runScenario(browser, feature, scenario))) failureCount += 1;
    }
  }
  await exitProgram(failureCount === 0 ? 0 : 1);
});
