import { formatTime } from '@lapel/functions/shared/format';
import { countOf } from '@lapel/functions/shared/text';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconTile, Notice, Row, Sheet, Text } from '../../../components';
import { buildServerRefusalVerdict } from '../services/verdicts';

/** `operations` are this phone's scans that the server refused. They stay until dismissed. */
export default function RefusedScans({ event, operations, onDiscard }) {
  const [isSheetOpen, setSheetOpen] = useState(false);

  function dismissAll() {
    setSheetOpen(false);
    operations.forEach(({ id }) => onDiscard(id));
  }

  return (
    <>
      {operations.length > 0 && (
        <Notice
          tone="warning"
          message={`${countOf(operations.length, 'scan')} didn't count`}
          action={{ title: 'Review', onPress: () => setSheetOpen(true) }}
        />
      )}
      <Sheet
        visible={isSheetOpen}
        title="Scans that didn't count"
        footer={<Button title="Dismiss" kind="tinted" onPress={dismissAll} />}
        onClose={() => setSheetOpen(false)}
      >
        <Text tone="secondary">
          These were turned down when this phone synced. If two doors scan one ticket, the first to
          sync counts.
        </Text>
        <View>
          {operations.map((operation) => (
            <RefusedScanRow key={operation.id} event={event} operation={operation} />
          ))}
        </View>
      </Sheet>
    </>
  );
}

function RefusedScanRow({ event, operation: { input, refusal, text, createdAt } }) {
  const { title, detail } = buildServerRefusalVerdict(refusal, { event, scan: input });
  return (
    <Row
      leading={<IconTile icon="close-circle-outline" tone="danger" />}
      title={detail ?? text ?? 'Unknown ticket'}
      subtitle={`${title}\nScanned here at ${formatTime(createdAt, { timezone: event.timezone })}`}
      lines={4}
    />
  );
}
