import { existsSync } from 'node:fs';
import serveFiles from 'serve-handler';
import { fromRoot } from './addresses.mjs';
import { fingerprint } from './files.mjs';
import { Problem } from './lifetime.mjs';
import { recall, remember } from './memory.mjs';
import { isListening, serve } from './ports.mjs';
import { capture } from './processes.mjs';

const FOLDER = fromRoot('dev/dist');
const EXPORT = ['export', '--platform', 'web', '--no-minify', '--max-workers', '2', 'dev'];
const SOURCES = [
  'App.jsx',
  'app.config.js',
  'assets',
  'babel.config.js',
  'dev',
  'functions/shared',
  'metro.config.js',
  'package-lock.json',
  'src',
];

const isBundled = (file) => !file.endsWith('.mjs');

async function exportIfChanged() {
  const sources = fingerprint(SOURCES, isBundled);
  if (recall('webExport') === sources && existsSync(`${FOLDER}/index.html`)) return;

  console.log('Building the app for the browser…');
  remember('webExport', null);
  const { ok, output } = await capture('expo', EXPORT);
  if (!ok) throw new Problem(`The app didn't build:\n${output}`);
  remember('webExport', sources);
}

/** Serves the dev entry as static files, rebuilt only when its sources have changed. */
export async function ensureWebExport() {
  await exportIfChanged();
  if (await isListening('webExport')) return;
  const rewrites = [{ source: '**', destination: '/index.html' }];
  await serve('webExport', (request, response) =>
    serveFiles(request, response, { public: FOLDER, rewrites, etag: true }),
  );
}
