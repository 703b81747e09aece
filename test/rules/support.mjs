import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, beforeEach } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import * as firestore from 'firebase/firestore';
import { accountPath, membershipPath, orgPath } from '../../functions/shared/paths/core.js';
import { buildTestMembership } from '../memberships.mjs';

const DEPLOYED_RULES = new URL('../../firestore.rules', import.meta.url);

export const ORG = 'org';
export const OTHER_ORG = 'other-org';
export const SERVER_TIME = firestore.serverTimestamp();

// Each name is also that person's uid. `owner` is a member like any other, whose documents the
// tests are about.
const CAST = {
  owner: { status: 'active' },
  member: { status: 'active' },
  staff: { status: 'active', role: 'staff' },
  grace: { status: 'grace' },
  pending: { status: 'pending' },
  expired: { status: 'expired' },
  cancelled: { status: 'cancelled' },
  guest: { status: 'guest' },
  otherStaff: { status: 'active', role: 'staff', orgId: OTHER_ORG },
};

export const NOBODY = [];
export const IN_STANDING = ['owner', 'member', 'staff', 'grace'];
export const MEMBERS = [...IN_STANDING, 'pending', 'expired'];
export const AFFILIATED = [...MEMBERS, 'guest'];
export const SIGNED_IN = Object.keys(CAST);
const EVERYONE = [...SIGNED_IN, 'signedOut'];

// An action is `(db, uid) => promise`.
export const read = (path) => (db) => firestore.getDoc(firestore.doc(db, path));
export const write = (path, data) => (db) => firestore.setDoc(firestore.doc(db, path), data);
export const update = (path, data) => (db) => firestore.updateDoc(firestore.doc(db, path), data);
export const remove = (path) => (db) => firestore.deleteDoc(firestore.doc(db, path));
export const merge = (path, data) => (db) =>
  firestore.setDoc(firestore.doc(db, path), data, { merge: true });

/** Takes a query as functions/shared/queries describes it. */
export const list =
  ({ path, group, where = [], orderBy = [], limit }) =>
  (db) =>
    firestore.getDocs(
      firestore.query(
        group ? firestore.collectionGroup(db, group) : firestore.collection(db, path),
        ...where.map((filter) => firestore.where(...filter)),
        ...orderBy.map((order) => firestore.orderBy(...order)),
        ...(limit ? [firestore.limit(limit)] : []),
      ),
    );

/** For an action that depends on who does it: `own((uid) => read(userPath(uid)))`. */
export const own = (actionOf) => (db, uid) => actionOf(uid)(db, uid);

/** A cast member's membership with changes, ready for `seed`. */
export function membershipOf(uid, changes = {}) {
  const { status, role = 'member', orgId = ORG } = CAST[uid];
  const membership = buildTestMembership(status, {
    org: { id: orgId, timezone: 'UTC' },
    user: { id: uid, name: uid },
    tier: { id: 'free', name: 'Member' },
    memberNumber: `0000${SIGNED_IN.indexOf(uid) + 1}`,
    now: new Date(),
  });
  return { [membershipPath(orgId, uid)]: { ...membership, role, ...changes } };
}

const castDocuments = () =>
  Object.assign(
    { [orgPath(ORG)]: { name: 'Planners' }, [orgPath(OTHER_ORG)]: { name: 'Makers' } },
    ...SIGNED_IN.map((uid) => ({
      [accountPath(uid)]: { email: `${uid}@lapel.example`, hiddenIds: [] },
      ...membershipOf(uid),
    })),
  );

/** Call once at the top of a file. It gets its own project, reset to the cast before each test. */
export async function createRules({ source } = {}) {
  firestore.setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: source ?? (await readFile(DEPLOYED_RULES, 'utf8')) },
  });
  const databases = Object.fromEntries([
    ...SIGNED_IN.map((uid) => [uid, environment.authenticatedContext(uid).firestore()]),
    ['signedOut', environment.unauthenticatedContext().firestore()],
  ]);

  /** Writes `{ [path]: fields }` past the rules; null removes the document. */
  const seed = (documents) =>
    environment.withSecurityRulesDisabled((context) => {
      const db = context.firestore();
      const batch = firestore.writeBatch(db);
      for (const [path, fields] of Object.entries(documents)) {
        if (fields) batch.set(firestore.doc(db, path), fields);
        else batch.delete(firestore.doc(db, path));
      }
      return batch.commit();
    });

  async function may(name, action) {
    try {
      await action(databases[name], name);
      return true;
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
      return false;
    }
  }

  const allows = async (name, action) => assert.ok(await may(name, action), `${name} was denied`);
  const denies = async (name, action) =>
    assert.ok(!(await may(name, action)), `${name} was allowed`);

  /** Exactly these people may. The others try first, so they meet the documents unchanged. */
  async function only(names, action) {
    const others = EVERYONE.filter((name) => !names.includes(name));
    await Promise.all(others.map((name) => denies(name, action)));
    for (const name of names) await allows(name, action);
  }

  /** No client can create, change or remove this document. Leaves it seeded with `fields`. */
  async function serverWritten(path, fields) {
    await seed({ [path]: null });
    await only(NOBODY, write(path, fields));
    await seed({ [path]: fields });
    await only(NOBODY, update(path, fields));
    await only(NOBODY, remove(path));
  }

  beforeEach(async () => {
    await environment.clearFirestore();
    await seed(castDocuments());
  });
  after(() => environment.cleanup());

  return { seed, only, allows, denies, serverWritten };
}
