import { renderEventPage } from './eventPage.js';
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

export { assertNotCancelled, releaseSpeakerPhoto, requireEvent } from './eventStore.js';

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
  pages: { 'GET /e/:orgId/:eventId': renderEventPage },
};
