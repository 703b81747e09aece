import { formatDay } from '@lapel/functions/shared/format';

/** Gives the first notification of each day that day's name as its `heading`. */
export function withDayHeadings(notifications, now, options) {
  const days = notifications.map(({ createdAt }) =>
    formatDay(Math.min(createdAt, now), now, options),
  );
  return notifications.map((notification, index) => ({
    ...notification,
    heading: days[index] === days[index - 1] ? null : days[index],
  }));
}
