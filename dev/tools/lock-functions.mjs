import { execSync } from 'node:child_process';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// A deploy uploads functions/ alone, and npm keeps no lockfile for a workspace. Given the root's
// lockfile, npm keeps the locked versions that functions/package.json needs and prunes the rest.

const ROOT_URL = new URL('../../', import.meta.url);
const directory = await mkdtemp(join(tmpdir(), 'lapel-functions-'));
const lockfilePath = join(directory, 'package-lock.json');

try {
  await copyFile(new URL('functions/package.json', ROOT_URL), join(directory, 'package.json'));
  await copyFile(new URL('package-lock.json', ROOT_URL), lockfilePath);
  execSync('npm install --package-lock-only --engine-strict --no-audit --no-fund', {
    cwd: directory,
    stdio: 'inherit',
  });
  await copyFile(lockfilePath, new URL('functions/package-lock.json', ROOT_URL));
} finally {
  await rm(directory, { recursive: true });
}
process.stdout.write('Wrote functions/package-lock.json.\n');
