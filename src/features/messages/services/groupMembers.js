import { compareText } from '@lapel/functions/shared/text';

const HIDDEN_PROFILE = { name: 'Hidden member', photoUrl: null, jobTitle: '', company: '' };

function compareMembers(first, second) {
  return (
    second.isViewer - first.isViewer ||
    second.isAdmin - first.isAdmin ||
    compareText(first.name, second.name)
  );
}

/**
 * Lists the user `uid` first, then admins, then the rest by name. A member in `hiddenIds` keeps an
 * anonymous row, so that an admin can still remove them.
 */
export function listGroupMembers({ group, uid, hiddenIds }) {
  const members = group.memberIds.map((id) => ({
    ...(hiddenIds.has(id) ? HIDDEN_PROFILE : group.members[id]),
    id,
    isViewer: id === uid,
    isAdmin: group.adminIds.includes(id),
    isHidden: hiddenIds.has(id),
  }));
  return members.sort(compareMembers);
}
