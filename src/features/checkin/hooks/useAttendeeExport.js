import { CSV_MIME_TYPE } from '@lapel/functions/shared/csv';
import { toast, useDialogs } from '../../../components';
import { useDevice, useOnline } from '../../../data';
import { writeAttendeeCsv } from '../services/attendeeCsv';

const STALE_LIST_DIALOG = {
  title: 'Export the saved list?',
  message: "This phone's list isn't up to date, so it may miss tickets and check-ins.",
  action: 'Export',
};

/** Returns a function that shares some or all of the seats of `guestList` as a CSV file. */
export function useAttendeeExport(event, guestList) {
  const { share } = useDevice();
  const { confirm } = useDialogs();
  const isCurrent = useOnline() && guestList.isFresh && !guestList.isStalled;

  return async function exportSeats(seats) {
    if (!isCurrent && !(await confirm(STALE_LIST_DIALOG))) return;
    try {
      await share.file({
        name: `${event.title} attendees.csv`,
        mimeType: CSV_MIME_TYPE,
        text: writeAttendeeCsv(seats, event),
      });
    } catch (error) {
      toast.error(error);
    }
  };
}
