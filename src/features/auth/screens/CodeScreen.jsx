import { CODE_MINUTES } from '@lapel/functions/shared/signIn';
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
      <Text variant="secondary">Nothing there? Look in spam, or go back to check the address.</Text>
    </SignInStep>
  );
}

function NextAction({ isChecking, retry, resend, isResending, secondsToResend }) {
  if (isChecking) return <Button title="Signing in" busy />;
  if (retry) return <Button title="Try again" onPress={retry} />;
  const mustWait = secondsToResend > 0;
  return (
    <Button
      kind="tinted"
      title={mustWait ? `Send a new code in ${secondsToResend} s` : 'Send a new code'}
      disabled={mustWait}
      busy={isResending}
      onPress={resend}
    />
  );
}
