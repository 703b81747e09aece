import { readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { indexesFor } from './firestoreIndexes.mjs';

const ROOT = new URL('../../', import.meta.url);

async function filesIn(folder, ending) {
  const names = (await readdir(new URL(folder, ROOT))).filter((name) => name.endsWith(ending));
  return names.sort().map((name) => `${folder}/${name}`);
}

async function buildRules() {
  const fragments = await Promise.all(
    (await filesIn('rules', '.rules')).map(
      async (file) => `// ${file}\n${await readFile(new URL(file, ROOT), 'utf8')}`,
    ),
  );
  return `rules_version = '2';

// Written by \`npm run firestore\` from rules/. Whatever no rule allows is denied.
service cloud.firestore {
  match /databases/{database}/documents {
${fragments
  .join('\n')
  .trimEnd()
  .replace(/^(?=.)/gm, '    ')}
  }
}
`;
}

export async function buildIndexes() {
  const files = await filesIn('functions/shared/queries', '.js');
  return indexesFor(await Promise.all(files.map((file) => import(new URL(file, ROOT)))));
}

/**
 * Returns whether the file changed. The write is atomic and skipped when `text` is already there,
 * because a running emulator reloads the rules on every write.
 */
async function replaceFile(fileName, text) {
  const path = fileURLToPath(new URL(fileName, ROOT));
  if (existsSync(path) && (await readFile(path, 'utf8')) === text) return false;
  const temporaryPath = `${path}.${process.pid}`;
  await writeFile(temporaryPath, text);
  await rename(temporaryPath, path);
  return true;
}

/** Writes firestore.rules and firestore.indexes.json. Returns the names of those that changed. */
export async function buildFirestoreConfig() {
  const [rules, indexes] = await Promise.all([buildRules(), buildIndexes()]);
  const textByFileName = {
    'firestore.rules': rules,
    'firestore.indexes.json': `${JSON.stringify(indexes, null, 2)}\n`,
  };
  const changedFiles = [];
  for (const [fileName, text] of Object.entries(textByFileName)) {
    if (await replaceFile(fileName, text)) changedFiles.push(fileName);
  }
  return changedFiles;
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  await buildFirestoreConfig();
  process.stdout.write('Wrote firestore.rules and firestore.indexes.json.\n');
}
