import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MEMBER_BATCH_SIZE } from '../../../functions/shared/member-import/schema.js';
import { pathOf } from '../../../functions/src/platform/index.js';
import { setUpImport } from '../member-import/support.mjs';
import { foundOrganization } from '../organization.mjs';
import { createPost } from '../post.mjs';
import { createWorld } from '../world.mjs';
import { MAX_COMMIT_BYTES, MAX_INDEX_ENTRIES_PER_DOCUMENT, measureWrite } from '../writeSize.mjs';

// Replacing a document removes its index entries and adds new ones in the same commit.
const REPLACEMENT_FACTOR = 2;

async function measureFirstRecord(world, collection) {
  const [record] = await world.store.find({ group: collection, limit: 1 });
  const { id, ...fields } = record;
  return measureWrite(pathOf(record), fields);
}

function assertAtMost(actual, limit) {
  assert.ok(actual <= limit, `Expected at most ${limit}, received ${actual}.`);
}

test('a full batch of re-imported members fits in one commit', async () => {
  const { world, importRows } = await setUpImport();
  await importRows({
    name: 'Maximiliana Konstantinopoulou-Featherstonehaugh',
    email: 'planning.directorate@waterfront-regeneration.example',
    memberNumber: randomUUID().slice(0, 30),
  });
  const offer = await measureFirstRecord(world, 'memberOffers');
  const reservation = await measureFirstRecord(world, 'numberReservations');

  const rowBytes = offer.byteCount + reservation.byteCount;
  assertAtMost(REPLACEMENT_FACTOR * MEMBER_BATCH_SIZE * rowBytes, MAX_COMMIT_BYTES);
});

test('the search entry of the longest post fits the index and commit limits', async () => {
  const world = await createWorld();
  // Chinese has no spaces, so every character starts a prefix.
  const characters = Array.from({ length: 20_000 }, (_, index) =>
    String.fromCodePoint(0x4e00 + index),
  );
  await createPost(world, await foundOrganization(world), { body: characters.join('') });
  const { byteCount, indexEntryCount } = await measureFirstRecord(world, 'postSearch');

  assertAtMost(indexEntryCount, MAX_INDEX_ENTRIES_PER_DOCUMENT);
  assertAtMost(REPLACEMENT_FACTOR * byteCount, MAX_COMMIT_BYTES);
});
