import { formatRelative } from '@lapel/functions/shared/format';
import { View } from 'react-native';
import { Button, Card, Inline, Pill, Stack, Text } from '../../../components';
import { useNow } from '../../../data';
import { radius, themedStyles } from '../../../theme';
import { useRefusedChange } from '../hooks/useRefusedChange';

const STALLED_MESSAGE = 'Something went wrong on our side. Lapel will keep trying.';

export default function UnsentChange({ item: operation }) {
  const styles = useStyles();
  const now = useNow();
  const { label = 'A change', text, createdAt, refusal, isStalled } = operation;
  return (
    <Card>
      <Stack gap="sm">
        <Inline wrap align="flex-start">
          <View style={styles.title}>
            <Text variant="rowTitle">{label}</Text>
            <Text variant="secondary">{formatRelative(createdAt, now)}</Text>
          </View>
          <Pill
            label={refusal ? 'Not saved' : 'Waiting to send'}
            tone={refusal ? 'danger' : 'warning'}
          />
        </Inline>
        {refusal && <Text tone="danger">{refusal.message}</Text>}
        {isStalled && <Text tone="secondary">{STALLED_MESSAGE}</Text>}
        {text ? (
          <View style={styles.kept}>
            <Text selectable numberOfLines={refusal ? undefined : 3}>
              {text}
            </Text>
          </View>
        ) : null}
        {/* A waiting change may already be on its way, so only a failed one can be taken back. */}
        {(refusal || isStalled) && <Remedies operation={operation} />}
      </Stack>
    </Card>
  );
}

function Remedies({ operation }) {
  const { retry, copy, discard } = useRefusedChange(operation);
  return (
    <Inline wrap>
      <Button kind="tinted" size="small" title="Try again" onPress={retry} />
      {operation.text ? (
        <Button kind="tinted" size="small" title="Copy text" onPress={copy} />
      ) : null}
      <Button kind="plain" size="small" title="Discard" onPress={discard} />
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  title: { flexGrow: 1, flexBasis: '50%' },
  kept: { padding: 12, borderRadius: radius.control, backgroundColor: colors.field },
}));
