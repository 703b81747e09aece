// npm run screenshots [-- area…] [--only NAME]… [--width 360] [--dark-width 430] [--scale 2]
import '../dev/stack/emulatorEnvironment.mjs';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { fromRoot } from '../dev/stack/addresses.mjs';
import { isEnding, Problem, runProgram } from '../dev/stack/lifetime.mjs';
import { PHONE_SCREEN } from './e2e/support/browser.mjs';
import { createCatalogNavigator, groupByPerson, readCatalog } from './e2e/support/catalog.mjs';
import { openLiveWorld } from './e2e/support/liveWorld.mjs';
import { createPhone } from './e2e/support/phone.mjs';
import { launchBrowser, prepareStage } from './e2e/support/stage.mjs';

const POLL_INTERVAL_MS = 250;
const MAX_ATTEMPTS = 12;
const OPTIONS = {
  only: { type: 'string', multiple: true, default: [''] },
  width: { type: 'string' },
  'dark-width': { type: 'string' },
  scale: { type: 'string' },
};

function parsePositiveOption(values, name) {
  if (values[name] === undefined) return undefined;
  if (!(Number(values[name]) > 0)) throw new Problem(`--${name} takes a positive number.`);
  return Number(values[name]);
}

/** Returns the first screenshot that equals the previous one, so loading and transitions are over. */
async function takeStableScreenshot(page) {
  let screenshot = await page.screenshot();
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    await sleep(POLL_INTERVAL_MS);
    const previous = screenshot;
    screenshot = await page.screenshot();
    if (screenshot.equals(previous)) break;
  }
  return screenshot;
}

async function setAppearance(page, colorScheme, width) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ ...PHONE_SCREEN, width });
}

async function saveScreenshots(page, pathPrefix, widths) {
  mkdirSync(dirname(fromRoot(pathPrefix)), { recursive: true });
  writeFileSync(fromRoot(`${pathPrefix}-light.png`), await takeStableScreenshot(page));
  await setAppearance(page, 'dark', widths.dark);
  writeFileSync(fromRoot(`${pathPrefix}-dark.png`), await takeStableScreenshot(page));
  await setAppearance(page, 'light', widths.light);
}

/** Returns whether `entry` succeeded. A failed entry is captured too, which usually shows why. */
async function captureEntry(entry, { phone, showEntry, outputDirectory, widths }) {
  const fileName = entry.name.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  const pathPrefix = `${outputDirectory}/${entry.area}/${fileName}`;
  const errors = [];
  await showEntry(entry).catch((error) => errors.push(error.message));
  await saveScreenshots(phone.page, pathPrefix, widths);
  errors.push(...phone.errors.splice(0));

  const hasSucceeded = errors.length === 0;
  console.log([`${hasSucceeded ? '✓' : '✘'} ${pathPrefix}-{light,dark}.png`, ...errors].join('\n'));
  return hasSucceeded;
}

async function main() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const width = parsePositiveOption(values, 'width') ?? PHONE_SCREEN.width;
  const widths = { light: width, dark: parsePositiveOption(values, 'dark-width') ?? width };
  const pixelRatio = parsePositiveOption(values, 'scale');
  const outputDirectory = values.width ? `reports/screens/${width}` : 'reports/screens';
  const isSelected = ({ name }) =>
    values.only.some((text) => name.toLowerCase().includes(text.toLowerCase()));
  const entries = (await readCatalog(positionals)).filter(isSelected);
  if (entries.length === 0) throw new Problem('No screen in test/catalog matches.');

  await prepareStage({ withSample: true });
  const environment = { browser: await launchBrowser(), world: await openLiveWorld() };
  const results = [];
  for (const [person, personEntries] of groupByPerson(entries)) {
    const phone = await createPhone(environment, { width, pixelRatio });
    const showEntry = createCatalogNavigator(phone, person);
    for (const entry of personEntries) {
      if (isEnding()) break;
      results.push(await captureEntry(entry, { phone, showEntry, outputDirectory, widths }));
    }
    await phone.close();
  }
  return results.every(Boolean);
}

runProgram(main);
