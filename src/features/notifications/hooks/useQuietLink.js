import { useEffect } from 'react';
import { leadToSameScreen } from '@lapel/functions/shared/notifications';
import { quietLinks } from '../services/quietLinks';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useReadOnArrival } from './useReadOnArrival';

/** While the calling screen is in view, notifications that lead to `link` are read, with no banner. */
export function useQuietLink(link) {
  const isInView = useIsScreenVisible() && Boolean(link);

  useEffect(() => (isInView ? quietLinks.hold(link) : undefined), [isInView, link]);
  useReadOnArrival((notification) => isInView && leadToSameScreen(notification.link, link));
}
