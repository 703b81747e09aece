import { CODE_LENGTH, CODE_MINUTES } from '@lapel/functions/shared/signIn';
import { Button, Screen, Stack, Text } from '../../../components';
import { CodeField, ResendCodeButton, useAccount } from '../../auth';
import { useDeletionCode } from '../hooks/useDeletionCode';

export default function ConfirmDeletionScreen() {
  const email = useAccount().data?.email ?? 'your email address';
  const { fieldRef, code, setCode, checkCode, isChecking, error, resendProps } = useDeletionCode();
  return (
    <Screen
      scroll
      title="Confirm it's you"
      footer={
        // Unlike sign-in, a complete code does not submit itself: autofill must not delete an account.
        <Button
          kind="danger"
          icon="trash-outline"
          title="Delete my account for good"
          disabled={code.length < CODE_LENGTH}
          busy={isChecking}
          onPress={() => checkCode(code)}
        />
      }
    >
      <Stack gap="xl">
        <Text tone="secondary">
          To delete your account, enter the six digits that we sent to <Text>{email}</Text>. They
          work for {CODE_MINUTES} minutes.
        </Text>
        <CodeField ref={fieldRef} onChange={setCode} error={error} />
        {!isChecking && <ResendCodeButton {...resendProps} />}
      </Stack>
    </Screen>
  );
}
