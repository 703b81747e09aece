import { CODE_MINUTES } from '@lapel/functions/shared/signIn';
import { Button, Text } from '../../../components';
import CodeField from '../components/CodeField';
import ResendCodeButton from '../components/ResendCodeButton';
import SignInStep from '../components/SignInStep';
import { useCodeStep } from '../hooks/useCodeStep';

export default function CodeScreen({ route }) {
  const { email } = route.params;
  const { fieldRef, checkCode, error, ...step } = useCodeStep(email);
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
      <CodeField ref={fieldRef} onFilled={checkCode} error={error} />
      <Text variant="secondary">No email? Look in spam, or check the address.</Text>
    </SignInStep>
  );
}

function NextAction({ isChecking, retryCode, resendProps }) {
  if (isChecking) return <Button title="Signing in" busy />;
  if (retryCode) return <Button title="Try again" onPress={retryCode} />;
  return <ResendCodeButton {...resendProps} />;
}
