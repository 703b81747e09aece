import { StyleSheet } from 'react-native';
import { EmptyState, KeepAwake, QrCode, Stack, Text } from '../../../components';

export default function CardCode({ code }) {
  if (!code.text) {
    return (
      <EmptyState
        icon="qr-code-outline"
        title="Your code is on its way"
        hint="It needs a connection this once. Until then, Contact only works."
      />
    );
  }
  return (
    <Stack gap="sm">
      <KeepAwake />
      <QrCode value={code.text} size={252} label={code.label} />
      <Text variant="secondary" align="center" style={styles.hint}>
        {code.hint}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  hint: { maxWidth: 310, alignSelf: 'center' },
});
