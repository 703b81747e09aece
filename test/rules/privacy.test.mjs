import { test } from 'node:test';
import { accountPath, blockPath, blocksPath } from '../../functions/shared/paths/core.js';
import { SERVER_TIME, createRules, list, read, remove, write } from './support.mjs';

const rules = await createRules();

const BLOCK = blockPath('owner', 'member');
const block = { name: 'Mei Tanaka', createdAt: SERVER_TIME };

test('only its owner makes, sees and lifts a block', async () => {
  await rules.only(['owner'], write(BLOCK, block));
  await rules.only(['owner'], read(BLOCK));
  await rules.only(['owner'], list({ path: blocksPath('owner') }));
  await rules.only(['owner'], remove(BLOCK));
});

test('a block can be sent twice', async () => {
  await rules.allows('owner', write(BLOCK, block));
  await rules.allows('owner', write(BLOCK, block));
});

test('a block has a name, the time and nothing else', async () => {
  for (const change of [
    { name: 'x'.repeat(81) },
    { name: 7 },
    { createdAt: new Date(0) },
    { role: 'staff' },
  ]) {
    await rules.denies('owner', write(BLOCK, { ...block, ...change }));
  }
});

test('people cannot block themselves', () =>
  rules.denies('owner', write(blockPath('owner', 'owner'), block)));

test('a deleted account cannot block', async () => {
  await rules.seed({ [accountPath('owner')]: null });
  await rules.denies('owner', write(BLOCK, block));
});
