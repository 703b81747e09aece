import { preferencesPath } from '@lapel/functions/shared/paths/core';
import { mergeChange } from '../../../data';

export const savePreferences = (data, fields) =>
  data.write([mergeChange(preferencesPath(data.uid), fields)], { label: 'Notification settings' });
