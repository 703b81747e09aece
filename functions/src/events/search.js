import { z } from 'zod';
import { seesEvent } from '../../shared/events/status.js';
import { isStaff } from '../../shared/membership.js';
import { eventPath } from '../../shared/paths/core.js';
import { eventSearchPath } from '../../shared/paths/events.js';
import { id, text } from '../../shared/schemas.js';
import { affiliated, command, searchByWords } from '../platform/index.js';

const MOST_RESULTS = 60;

export const searchEvents = command({
  input: z.object({ orgId: id, text: text(100) }),
  allow: affiliated,
  async run(input, { store, membership }) {
    const entries = await searchByWords(store, {
      path: eventSearchPath(input.orgId),
      text: input.text,
      where: [
        ...(isStaff(membership) ? [] : [['isDraft', '==', false]]),
        ...(membership.guest ? [['openToGuests', '==', true]] : []),
      ],
      limit: MOST_RESULTS + 1,
    });
    const paths = entries.slice(0, MOST_RESULTS).map((entry) => eventPath(input.orgId, entry.id));
    const events = await store.getAll(paths);
    return {
      events: events.filter((event) => event && seesEvent(membership, event)),
      isCut: entries.length > MOST_RESULTS,
    };
  },
});
