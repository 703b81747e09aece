import { findWindowError } from '@lapel/functions/shared/checkin/admission';
import { formatCount } from '@lapel/functions/shared/text';
import { StyleSheet } from 'react-native';
import { Inline, Notice, ProgressBar, Stack, Text } from '../../../components';
import { useNow, useOnline } from '../../../data';
import { space } from '../../../theme';
import { useScanQueue } from '../hooks/useScanQueue';
import { countAttendance } from '../services/seats';
import RefusedScans from './RefusedScans';

function describeSync({ guestList, queuedCount, isConnected }) {
  if (queuedCount > 0) return `${formatCount(queuedCount)} to sync`;
  if (!isConnected) return 'saved list';
  return guestList.isFresh ? 'all synced' : 'updating…';
}

export default function DoorStatus({ event, guestList }) {
  const { queuedOperations, refusedOperations, discardOperation } = useScanQueue(event);
  const windowError = findWindowError(event, useNow());
  const isConnected = useOnline() && !guestList.isStalled;

  const { arrivedCount, soldCount } = countAttendance(guestList.data ?? []);
  const syncLabel = describeSync({ guestList, queuedCount: queuedOperations.length, isConnected });
  const summary = guestList.data
    ? `${formatCount(arrivedCount)} of ${formatCount(soldCount)} in · ${syncLabel}`
    : 'no guest list yet';

  return (
    <Stack gap="sm" style={styles.status}>
      <Inline gap="xs">
        <Text
          variant="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {event.title}
        </Text>
        <Text
          variant="secondary"
          maxFontSizeMultiplier={1.3}
          style={styles.summary}
        >{`· ${summary}`}</Text>
      </Inline>
      <ProgressBar value={arrivedCount} max={soldCount} label="Checked in" />
      {windowError && <Notice tone="neutral" icon="time-outline" message={windowError.message} />}
      {!guestList.data && !isConnected && (
        <Notice
          tone="warning"
          message="Connect once to download the guest list. Until then, scans are saved and checked later."
        />
      )}
      <RefusedScans event={event} operations={refusedOperations} onDiscard={discardOperation} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: space.sm },
  title: { flexShrink: 1 },
  summary: { flexShrink: 0, maxWidth: '75%' },
});
