import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { requirePermission } from './guards';

const formNeedsPermission = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

export const calendar = {
  /** Opens the system's new-event form, filled in. Android never says whether it was saved. */
  async add({ title, startAt, endAt, timezone, location, notes, url }) {
    if (formNeedsPermission()) {
      requirePermission(await requestCalendarPermissionsAsync(), 'your calendar to add this event');
    }
    await createEventInCalendarAsync({
      title,
      startDate: new Date(startAt),
      endDate: new Date(endAt),
      timeZone: timezone,
      location: location ?? '',
      // Android's form has no field for a link.
      notes: [notes, url].filter(Boolean).join('\n\n'),
      url,
    });
  },
};
