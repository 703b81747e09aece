import { readMarkerFor, readMarkerThrough } from '@lapel/functions/shared/notifications';
import { notificationReadPath } from '@lapel/functions/shared/paths/notifications';
import { setChange } from '../../../data';

const save = (data, markers) =>
  data.write(
    markers.map(({ id, ...fields }) => setChange(notificationReadPath(data.uid, id), fields)),
    { label: 'Read notifications', quiet: true },
  );

export const markRead = (data, notifications) => save(data, notifications.map(readMarkerFor));

export const markReadThrough = (data, notification) =>
  save(data, [readMarkerThrough(notification)]);
