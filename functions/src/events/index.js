import { joinAsGuest, viewOpenEvent } from './guests.js';
import {
  cancelEvent,
  deleteDraftEvent,
  duplicateEvent,
  endEvents,
  publishEvent,
} from './lifecycle.js';
import { saveEvent } from './save.js';
import { searchEvents } from './search.js';

export { requireEvent } from './eventStore.js';

export const area = {
  commands: {
    saveEvent,
    publishEvent,
    cancelEvent,
    duplicateEvent,
    deleteDraftEvent,
    searchEvents,
    viewOpenEvent,
    joinAsGuest,
  },
  sweeps: { endEvents },
};
