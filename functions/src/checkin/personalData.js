import {
  buildRegistrationsCheckedInByQuery,
  buildSeatsCheckedInByQuery,
} from '../../shared/queries/checkin.js';
import { serverTime } from '../platform/index.js';

// This area stores who scanned. The tickets area covers the attendee's own data.

const MAX_COLLECTED = 5000;
const ERASE_PAGE_SIZE = 200;

async function collect(uid, { store }) {
  const seats = await store.find(buildSeatsCheckedInByQuery({ uid, limit: MAX_COLLECTED }));
  return { scans: seats.map(({ id, checkedInAt }) => ({ seatId: id, checkedInAt })) };
}

async function erase({ uid }, { store }) {
  const page = { uid, limit: ERASE_PAGE_SIZE };
  const [seatPaths, registrationPaths] = await Promise.all([
    store.findPaths(buildSeatsCheckedInByQuery(page)),
    store.findPaths(buildRegistrationsCheckedInByQuery(page)),
  ]);
  await store.batch((writer) => {
    for (const path of seatPaths) {
      writer.update(path, { checkedInBy: null, updatedAt: serverTime() });
    }
    for (const path of registrationPaths) writer.update(path, { checkedInBy: null });
  });
  return seatPaths.length < ERASE_PAGE_SIZE && registrationPaths.length < ERASE_PAGE_SIZE;
}

export const personalData = { collect, erase };
