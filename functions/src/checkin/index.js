// Check-in: records each door's scans. The first scan of a seat to arrive wins.
import { personalData } from './personalData.js';
import { checkInSeat, undoCheckIn } from './scans.js';

export const area = { commands: { checkInSeat, undoCheckIn }, personalData };
