import { countOf } from '@lapel/functions/shared/text';
import { StyleSheet } from 'react-native';
import { Button, Text } from '../../../components';

/** Takes the `resendProps` of `useCodeEntry`. */
export default function ResendCodeButton({ secondsLeft, busy, onPress }) {
  if (secondsLeft === 0) {
    return <Button kind="tinted" title="Send a new code" busy={busy} onPress={onPress} />;
  }
  return (
    <Text tone="secondary" align="center" style={styles.countdown}>
      You can ask for a new code in {countOf(secondsLeft, 'second')}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Matches the height of the button that replaces it.
  countdown: { lineHeight: 22, paddingVertical: 14 },
});
