import { isUpcoming } from '@lapel/functions/shared/events/status';
import { StyleSheet, View } from 'react-native';
import { Button, IconTile, Row, toast } from '../../../components';
import { useDevice } from '../../../data';
import { space } from '../../../theme';
import { useAddToCalendar } from '../hooks/useAddToCalendar';
import ScheduleRow from './ScheduleRow';

/** The time and venue rows of an event. */
export default function EventFacts({ event, now }) {
  const device = useDevice();
  const addToCalendar = useAddToCalendar();
  const { venueName, address, lat, lng } = event;
  // A venue with only a name, such as "Online", has nothing to show on a map.
  const hasLocation = Boolean(address) || lat !== null;
  const openMap = () =>
    device.links.openMap({ name: venueName, address, lat, lng }).catch(toast.error);

  return (
    <View style={styles.facts}>
      <ScheduleRow
        schedule={event}
        now={now}
        trailing={
          isUpcoming(event, now) && (
            <Button
              title="Add"
              label="Add to calendar"
              kind="tinted"
              size="small"
              onPress={() => addToCalendar({ ...event, eventId: event.id })}
            />
          )
        }
      />
      {(hasLocation || Boolean(venueName)) && (
        <Row
          leading={<IconTile icon="location" />}
          title={venueName || address || 'Pinned location'}
          subtitle={venueName ? address : null}
          lines={4}
          trailing={
            hasLocation && (
              <Button
                title="Maps"
                label="Open in Maps"
                kind="tinted"
                size="small"
                onPress={openMap}
              />
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { marginVertical: -space.sm },
});
