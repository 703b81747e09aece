import { z } from 'zod';
import { canViewEvent } from '../../shared/events/status.js';
import { isStaff } from '../../shared/membership.js';
import { eventPath } from '../../shared/paths/core.js';
import { getEventSearchPath } from '../../shared/paths/events.js';
import { id, text } from '../../shared/schemas.js';
import { affiliated, command, searchByWords } from '../platform/index.js';

const MAX_RESULTS = 60;

export const searchEvents = command({
  input: z.object({ orgId: id, text: text(100) }),
  allow: affiliated,
  async run(input, { store, membership }) {
    const entries = await searchByWords(store, {
      path: getEventSearchPath(input.orgId),
      text: input.text,
      where: [
        ...(isStaff(membership) ? [] : [['isDraft', '==', false]]),
        ...(membership.guest ? [['openToGuests', '==', true]] : []),
      ],
      limit: MAX_RESULTS + 1,
    });
    const paths = entries.slice(0, MAX_RESULTS).map((entry) => eventPath(input.orgId, entry.id));
    const events = await store.getAll(paths);
    return {
      events: events.filter((event) => event && canViewEvent(membership, event)),
      isTruncated: entries.length > MAX_RESULTS,
    };
  },
});
