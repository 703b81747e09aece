import { useIsFocused, useRoute } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeepAwake } from '../../../components';
import { ThemeProvider } from '../../../theme';
import { focusedEventIds } from '../services/scanOperations';
import EventLoader from './EventLoader';

/** What both check-in screens share: the dark theme, a display that stays on, and the event. */
export default function DoorFrame({ title, children }) {
  const { key, params } = useRoute();
  const isFocused = useIsFocused();
  return (
    <ThemeProvider choice="dark">
      <KeepAwake />
      {isFocused && <FocusEffects routeKey={key} eventId={params.eventId} />}
      <EventLoader title={title} ids={params}>
        {children}
      </EventLoader>
    </ThemeProvider>
  );
}

function FocusEffects({ routeKey, eventId }) {
  useEffect(() => {
    focusedEventIds.set(routeKey, eventId);
    return () => void focusedEventIds.delete(routeKey);
  }, [routeKey, eventId]);
  return <StatusBar style="light" />;
}
