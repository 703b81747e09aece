import { CODE_MINUTES } from '@lapel/functions/shared/signIn';
import { countOf } from '@lapel/functions/shared/text';
import { StyleSheet } from 'react-native';
import { Button, Text } from '../../../components';
import CodeField from '../components/CodeField';
import SignInStep from '../components/SignInStep';
import { useCodeStep } from '../hooks/useCodeStep';

export default function CodeScreen({ route }) {
  const { email } = route.params;
  const { fieldRef, submit, error, ...step } = useCodeStep(email);
  return (
    <SignInStep
      icon="mail-open-outline"
      title="Check your inbox"
      hint={
        <>
          Enter the six digits that we sent to <Text>{email}</Text>. They work for {CODE_MINUTES}{' '}
          minutes.
        </>
      }
      footer={<NextAction {...step} />}
    >
      <CodeField ref={fieldRef} onFilled={submit} error={error} />
      <Text variant="secondary">No email? Look in spam, or check the address.</Text>
    </SignInStep>
  );
}

function NextAction({ isChecking, retry, resend, isResending, secondsToResend }) {
  if (isChecking) return <Button title="Signing in" busy />;
  if (retry) return <Button title="Try again" onPress={retry} />;
  if (secondsToResend === 0) {
    return <Button kind="tinted" title="Send a new code" busy={isResending} onPress={resend} />;
  }
  return (
    <Text tone="secondary" align="center" style={styles.countdown}>
      You can ask for a new code in {countOf(secondsToResend, 'second')}
    </Text>
  );
}

const styles = StyleSheet.create({
  // As tall as the button that takes its place.
  countdown: { lineHeight: 22, paddingVertical: 14 },
});
