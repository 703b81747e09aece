// npm run screenshots [-- area…] [--only NAME] [--width 360] [--scale 2]
import '../dev/stack/emulatorEnvironment.mjs';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { fromRoot } from '../dev/stack/addresses.mjs';
import { isEnding, Problem, runProgram } from '../dev/stack/lifetime.mjs';
import { openLiveWorld } from './e2e/support/liveWorld.mjs';
import { groupByPerson, readCatalog, showEntry } from './e2e/support/catalog.mjs';
import { createPhone } from './e2e/support/phone.mjs';
import { launchBrowser, prepareStage } from './e2e/support/stage.mjs';

const STILL_FOR_MS = 250;
const MOST_TRIES = 12;
const text = { type: 'string' };

function positive(name, value) {
  if (value === undefined) return undefined;
  if (!(Number(value) > 0)) throw new Problem(`--${name} takes a positive number.`);
  return Number(value);
}

/** Waits out loading and transitions: the picture is done when it stops changing. */
async function stillPicture(page) {
  let picture = await page.screenshot();
  for (let tries = 0; tries < MOST_TRIES; tries += 1) {
    await pause(STILL_FOR_MS);
    const previous = picture;
    picture = await page.screenshot();
    if (picture.equals(previous)) break;
  }
  return picture;
}

async function savePictures({ page }, stem) {
  mkdirSync(dirname(fromRoot(stem)), { recursive: true });
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    writeFileSync(fromRoot(`${stem}-${colorScheme}.png`), await stillPicture(page));
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

/** A screen that fails is still pictured, since the picture usually shows why. */
async function pictureEntry(phone, entry, folder) {
  const stem = `${folder}/${entry.area}/${entry.name.toLowerCase().replace(/[^a-z0-9]+/g, '-')}`;
  const faults = [];
  await showEntry(phone, entry).catch((error) => faults.push(error.message));
  await savePictures(phone, stem);
  faults.push(...phone.errors.splice(0));
  console.log([`${faults.length > 0 ? '✘' : '✓'} ${stem}-{light,dark}.png`, ...faults].join('\n'));
  return faults.length === 0;
}

async function main() {
  const options = { only: text, width: text, scale: text };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const [width, pixelRatio] = [positive('width', values.width), positive('scale', values.scale)];
  const folder = width ? `reports/screens/${width}` : 'reports/screens';
  const isWanted = ({ name }) => name.toLowerCase().includes((values.only ?? '').toLowerCase());
  const entries = (await readCatalog(positionals)).filter(isWanted);
  if (entries.length === 0) throw new Problem('No screen in test/catalog matches.');

  await prepareStage({ withSample: true });
  const stage = { browser: await launchBrowser(), world: await openLiveWorld() };
  const outcomes = [];
  for (const [person, theirs] of groupByPerson(entries)) {
    const phone = await createPhone(stage, { width, pixelRatio });
    if (person) await phone.open(person);
    for (const entry of theirs) {
      if (!isEnding()) outcomes.push(await pictureEntry(phone, entry, folder));
    }
    await phone.close();
  }
  return outcomes.every(Boolean);
}

runProgram(main);
