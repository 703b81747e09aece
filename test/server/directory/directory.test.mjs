import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY } from '../../../functions/shared/dates.js';
import { blockPath, userPath } from '../../../functions/shared/paths/core.js';
import { buildDirectoryQuery } from '../../../functions/shared/queries/directory.js';
import { saveDirectorySearchRecord } from '../../../functions/src/directory/entries.js';
import { buildDirectoryEntry } from '../../../functions/shared/directory.js';
import { canViewInDirectory } from '../../../functions/src/directory/index.js';
import { foundOrganization } from '../organization.mjs';
import { createWorld, refused } from '../world.mjs';

const ALVARO = {
  name: 'Álvaro Núñez',
  company: 'Metro Transit',
  jobTitle: 'Planner',
  interests: ['Cycling', 'Équité'],
};

async function createDirectory() {
  const world = await createWorld();
  const org = await foundOrganization(world);
  const { orgId, staff: viewer } = org;
  const alvaro = await org.member(ALVARO);
  await world.settle();

  const getNames = (entries) => entries.map(({ name }) => name);
  return {
    world,
    org,
    viewer,
    alvaro,
    listNames: async () => getNames(await world.store.find(buildDirectoryQuery({ orgId }))),
    async searchNames(text, options) {
      const { items } = await viewer.run('searchDirectory', { orgId, text, ...options });
      return getNames(items);
    },
    canViewAlvaro: () =>
      canViewInDirectory(world.ctx, { viewerId: viewer.uid, userId: alvaro.uid }),
  };
}

describe('searchDirectory', async () => {
  const { world, org, viewer, alvaro, searchNames } = await createDirectory();
  const { orgId } = org;

  for (const text of ['alv', 'NUNEZ álvaro', 'transit', 'equite', 'cyc metro alvaro']) {
    test(`matches "${text}"`, async () => {
      assert.deepEqual(await searchNames(text), [ALVARO.name]);
    });
  }

  for (const text of ['alvaro housing', 'varo', '', '*.[]']) {
    test(`returns nothing for "${text}"`, async () => {
      assert.deepEqual(await searchNames(text), []);
    });
  }

  test('combines text with interestKeys', async () => {
    assert.deepEqual(await searchNames('n', { interestKeys: ['equite'] }), [ALVARO.name]);
  });

  test('returns no email address', async () => {
    const result = await viewer.run('searchDirectory', { orgId, text: 'alvaro' });
    assert.ok(!JSON.stringify(result).includes(alvaro.email));
  });

  test('refuses a cursor that is not a record id', async () => {
    await refused(viewer.run('searchDirectory', { orgId, text: 'a', cursor: '../x' }), 'invalid');
  });

  test('pages through matches in name order', async () => {
    const names = Array.from({ length: 25 }, (_, index) => `Zed ${index + 10}`);
    const membership = await org.membershipOf(viewer);
    await world.store.batch((writer) => {
      names.forEach((name, index) => {
        const user = { id: `user-${99 - index}`, name };
        saveDirectorySearchRecord(writer, orgId, buildDirectoryEntry({ user, membership }));
      });
    });

    const { nextCursor: cursor } = await viewer.run('searchDirectory', { orgId, text: 'zed' });
    assert.deepEqual(
      [...(await searchNames('zed')), ...(await searchNames('zed', { cursor }))],
      names,
    );
  });
});

test('the list is sorted without regard to case or accents', async () => {
  const { world, org, listNames } = await createDirectory();
  await org.member({ name: 'bea Lindqvist' });
  await world.settle();
  assert.deepEqual(await listNames(), [ALVARO.name, 'bea Lindqvist', 'Nora Weiss']);
});

test('only active and grace members are listed', async () => {
  const { world, org, listNames } = await createDirectory();
  for (const status of ['grace', 'expired', 'pending', 'cancelled', 'guest']) {
    await org.member({ status, name: status });
  }
  await world.settle();
  assert.deepEqual(await listNames(), [ALVARO.name, 'grace', 'Nora Weiss']);
});

test('a rename leaves one search record when triggers are redelivered', async () => {
  const { world, alvaro, searchNames } = await createDirectory();
  await world.store.update(userPath(alvaro.uid), { name: 'Al Núñez' });
  const earlierChanges = await world.settle();
  await world.store.update(userPath(alvaro.uid), { name: 'Varo Núñez' });
  await world.settle();
  await world.redeliver(earlierChanges);
  assert.deepEqual(await searchNames('nunez'), ['Varo Núñez']);
});

describe('an entry is removed', () => {
  const removals = {
    'on hiding': ({ world, alvaro }) =>
      world.store.update(userPath(alvaro.uid), { directoryVisible: false }),
    'on leaving': ({ org, alvaro }) => alvaro.run('leaveOrganization', { orgId: org.orgId }),
    'on account erasure': ({ world, alvaro }) =>
      world.ctx.personalData.organizations.erase(alvaro, world.ctx),
    'on lapsing': ({ world }) => {
      world.advance(231 * DAY);
      return world.sweep();
    },
  };
  for (const [title, removeMember] of Object.entries(removals)) {
    test(title, async () => {
      const directory = await createDirectory();
      await removeMember(directory);
      await directory.world.settle();
      assert.deepEqual(await directory.listNames(), ['Nora Weiss']);
      assert.deepEqual(await directory.searchNames('alvaro'), []);
    });
  }
});

test('a lapsed member is omitted from search before the sweep runs', async () => {
  const { world, searchNames } = await createDirectory();
  world.advance(231 * DAY);
  assert.deepEqual(await searchNames('alvaro'), []);
});

test('a member who blocks the viewer is omitted from search', async () => {
  const { world, viewer, alvaro, searchNames } = await createDirectory();
  await world.store.set(blockPath(alvaro.uid, viewer.uid), { name: viewer.name });
  await world.settle();
  assert.deepEqual(await searchNames('alvaro'), []);
});

describe('canViewInDirectory', () => {
  test('is true for a listed member of a shared organization', async () => {
    const { canViewAlvaro } = await createDirectory();
    assert.equal(await canViewAlvaro(), true);
  });

  test('is false after hiding, before any trigger runs', async () => {
    const { world, alvaro, canViewAlvaro } = await createDirectory();
    await world.store.update(userPath(alvaro.uid), { directoryVisible: false });
    assert.equal(await canViewAlvaro(), false);
  });

  test('is false across a block', async () => {
    const { world, viewer, alvaro, canViewAlvaro } = await createDirectory();
    await world.store.set(blockPath(alvaro.uid, viewer.uid), { name: viewer.name });
    assert.equal(await canViewAlvaro(), false);
  });
});
