// Renders the app's PNG icons from assets/icon.svg: node dev/tools/render-icons.mjs
import { readFile, writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { PNG } from 'pngjs';
import { findChromium } from '../stack/prerequisites.mjs';

const assets = new URL('../../assets/', import.meta.url);
const ICONS = [
  // The App Store refuses an icon with an alpha channel.
  { file: 'icon.png', colorType: 2, css: '' },
  // Android masks this one to any shape, so the mark stays inside the middle circle.
  {
    file: 'adaptive-icon.png',
    colorType: 6,
    css: '#ground { display: none } #mark { scale: 0.66; transform-origin: center }',
  },
];

const svg = await readFile(new URL('icon.svg', assets), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const { file, colorType, css } of ICONS) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
  const picture = PNG.sync.read(await page.screenshot({ omitBackground: true }));
  await writeFile(new URL(file, assets), PNG.sync.write(picture, { colorType }));
}
await browser.close();
