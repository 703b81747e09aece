import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { leadToSameScreen } from '@lapel/functions/shared/notifications';
import { quietLinks } from '../services/quietLinks';
import { useForegroundSince } from './useForegroundSince';
import { useReadOnArrival } from './useReadOnArrival';

/** While the calling screen is in view, notifications that lead to `link` are read, with no banner. */
export function useQuietLink(link) {
  const isFocused = useIsFocused();
  const isInForeground = useForegroundSince() !== null;
  const isInView = Boolean(link) && isFocused && isInForeground;

  useEffect(() => (isInView ? quietLinks.hold(link) : undefined), [isInView, link]);
  useReadOnArrival((notification) => isInView && leadToSameScreen(notification.link, link));
}
