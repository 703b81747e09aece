import { buildDirectoryEntry, isListedInDirectory } from '../../shared/directory.js';
import { membershipPath, userPath } from '../../shared/paths/core.js';
import {
  getDirectoryEntryPath,
  getDirectorySearchRecordPath,
} from '../../shared/paths/directory.js';
import { membershipsOf } from '../../shared/queries/organizations.js';
import { hasChangedFields, prefixMap } from '../platform/index.js';

const MEMBERSHIP_FIELDS = ['status', 'standingUntil'];
const PROFILE_FIELDS = [
  'directoryVisible',
  'name',
  'photoUrl',
  'jobTitle',
  'company',
  'headline',
  'interests',
];

/** The search record embeds `entry`, so that a search costs one read for each result. */
export function saveDirectorySearchRecord(writer, orgId, entry) {
  const { name, company, jobTitle, interests, interestKeys } = entry;
  const prefixes = prefixMap([name, company, ...interests, jobTitle]);
  writer.set(getDirectorySearchRecordPath(orgId, entry), { entry, interestKeys, prefixes });
}

function removeDirectoryEntry(writer, orgId, entry) {
  writer.remove(getDirectoryEntryPath(orgId, entry.userId));
  writer.remove(getDirectorySearchRecordPath(orgId, entry));
}

/** Rebuilds the entry from the current records, since triggers repeat and arrive in any order. */
function syncDirectoryEntry({ store, now }, { orgId, userId }) {
  return store.transaction(async (tx) => {
    const [user, membership, previousEntry] = await tx.getAll([
      userPath(userId),
      membershipPath(orgId, userId),
      getDirectoryEntryPath(orgId, userId),
    ]);
    if (!isListedInDirectory({ user, membership, now })) {
      if (previousEntry) removeDirectoryEntry(tx, orgId, previousEntry);
      return;
    }

    const entry = buildDirectoryEntry({ user, membership });
    if (previousEntry && previousEntry.sortName !== entry.sortName) {
      tx.remove(getDirectorySearchRecordPath(orgId, previousEntry));
    }
    tx.set(getDirectoryEntryPath(orgId, userId), entry);
    saveDirectorySearchRecord(tx, orgId, entry);
  });
}

export async function handleMembershipChange({ before, after }, ctx) {
  if (!hasChangedFields(before, after, MEMBERSHIP_FIELDS)) return;
  await syncDirectoryEntry(ctx, after ?? before);
}

export async function handleProfileChange({ params: { uid }, before, after }, ctx) {
  if (!before || !hasChangedFields(before, after, PROFILE_FIELDS)) return;

  const memberships = await ctx.store.find(membershipsOf({ uid }));
  for (const membership of memberships) await syncDirectoryEntry(ctx, membership);
}
