import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildIndexes } from '../../../dev/tools/build-firestore.mjs';
import { indexesFor } from '../../../dev/tools/firestoreIndexes.mjs';

const modeOf = ({ order, arrayConfig }) =>
  ({ ASCENDING: 'asc', DESCENDING: 'desc', CONTAINS: 'contains' })[order ?? arrayConfig];

const compositesOf = (query) =>
  indexesFor([{ query }]).indexes.map(({ fields }) =>
    fields.map((field) => `${field.fieldPath} ${modeOf(field)}`).join(', '),
  );

/** Takes filters such as 'a ==, b >' and an order such as 'b desc'. */
function posts(filters, order = '', scope = { path: 'organizations/x/posts' }) {
  const split = (text) => text.match(/[^,\s]+ [^,\s]+/g)?.map((part) => part.split(' '));
  return () => ({ ...scope, where: split(filters), orderBy: split(order) });
}

test('a composite index is made exactly where automatic ones fall short', () => {
  const cases = [
    ['a ==, b in, c array-contains', '', []],
    ['a >, a <', 'a desc', []],
    ['a ==, __name__ >', '__name__ asc', []],
    ['', 'a desc, __name__ desc', []],
    ['b ==, a in', 'c desc', ['a asc, b asc, c desc']],
    ['b <=, a ==', '', ['a asc, b asc']],
    ['a ==, b !=', '', ['a asc, b asc']],
    ['a ==, tags array-contains-any', 'b asc', ['tags contains, a asc, b asc']],
    ['', 'a asc, b desc', ['a asc, b desc']],
    ['a ==', 'b asc, __name__ asc', ['a asc, b asc']],
    ['', 'a desc, __name__ asc', ['a desc, __name__ asc']],
    ['', '__name__ desc', ['__name__ desc']],
    ['c >, b >, a >', 'c desc', ['c desc, a desc, b desc']],
  ];
  for (const [filters, order, expected] of cases) {
    assert.deepEqual(compositesOf(posts(filters, order)), expected, `${filters} by ${order}`);
  }
});

test('each combination of optional filters gets its index', () => {
  const roster = ({ orgId, status, tierIds, now }) => ({
    path: `organizations/${orgId}/members`,
    where: [
      ...(status ? [['status', '==', status]] : []),
      ...(tierIds?.length ? [['tierId', 'in', [...tierIds].slice(0, 30)]] : []),
      ['until', '>', new Date(now.getTime() + 1)],
    ],
  });
  assert.deepEqual(compositesOf(roster), [
    'status asc, tierId asc, until asc',
    'status asc, until asc',
    'tierId asc, until asc',
  ]);
});

test("a group query adds to a field's automatic indexes", () => {
  const { indexes, fieldOverrides } = indexesFor([
    { one: posts('a ==', '', { group: 'posts' }), two: posts('b ==', 'c asc', { group: 'posts' }) },
  ]);
  assert.deepEqual([indexes.length, indexes[0].queryScope], [1, 'COLLECTION_GROUP']);
  assert.deepEqual([fieldOverrides.length, fieldOverrides[0].fieldPath], [1, 'a']);
  assert.deepEqual(
    fieldOverrides[0].indexes.map((index) => `${index.queryScope} ${modeOf(index)}`),
    ['COLLECTION asc', 'COLLECTION desc', 'COLLECTION contains', 'COLLECTION_GROUP asc'],
  );
});

test('a searchable collection indexes its prefixes in ascending order only', () => {
  const { fieldOverrides } = indexesFor([{ storage: { postSearch: { searchable: true } } }]);
  assert.deepEqual(fieldOverrides, [
    {
      collectionGroup: 'postSearch',
      fieldPath: 'prefixes',
      indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION' }],
    },
  ]);
});

test('more than 200 field overrides fail the build', () => {
  const unindexed = Array.from({ length: 201 }, (_, index) => `field${index}`);
  assert.throws(() => indexesFor([{ storage: { posts: { unindexed } } }]), /201 field overrides/);
});

test('a query on an unindexed subfield fails the build', () => {
  const storage = { posts: { unindexed: ['author.bio'] } };
  assert.throws(() => indexesFor([{ storage }, { byBio: posts('author.bio ==') }]), /byBio uses/);
});

test('a query that no index could serve fails the build', () => {
  const storage = { posts: { unindexed: ['body'] } };
  const sorted = ({ field }) => ({ path: 'posts', orderBy: [[field, 'asc']] });
  const anywhere = ({ path }) => posts('a ==', 'b asc', { path })();
  assert.throws(() => indexesFor([{ storage }, { byBody: posts('body ==') }]), /byBody uses posts/);
  assert.throws(() => indexesFor([{ sorted }]), /sorted takes a field/);
  assert.throws(() => indexesFor([{ anywhere }]), /anywhere needs an index/);
  assert.throws(() => indexesFor([{ helper: () => 3 }]), /helper doesn't return a query/);
});

test("Lapel's own queries build, with their TTL policies and exemptions", async () => {
  const { fieldOverrides } = await buildIndexes();
  const overrideOf = (name) =>
    fieldOverrides.find(
      ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}` === name,
    );
  assert.equal(overrideOf('jobs.expiresAt').ttl, true);
  assert.equal(overrideOf('rateHits.expiresAt').ttl, true);
  assert.deepEqual(overrideOf('imageFiles.bytes').indexes, []);
});
