import { preferencesPath } from '@lapel/functions/shared/paths/core';
import { mergeChange } from '../../../data';

function writePreferences(data, fields, options) {
  return data.write([mergeChange(preferencesPath(data.uid), fields)], options);
}

export const savePreferences = (data, fields) =>
  writePreferences(data, fields, { label: 'Notification settings' });

/** The write is `quiet` because the user did not make it, so it is not an unsent change. */
export const saveTimeZone = (data, timezone) =>
  writePreferences(data, { timezone }, { label: 'Time zone', quiet: true });
