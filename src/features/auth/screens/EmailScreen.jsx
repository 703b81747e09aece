import { Button, FormError, FormField } from '../../../components';
import { useOnline } from '../../../data';
import SignInStep from '../components/SignInStep';
import { useEmailStep } from '../hooks/useEmailStep';

export default function EmailScreen() {
  const isOnline = useOnline();
  const { form, sendCode, isSending } = useEmailStep();
  return (
    <SignInStep
      icon="mail-outline"
      title="What's your email?"
      hint="Use the address that your organization knows you by. If you're new, this creates your account."
      footer={<Button title="Send code" busy={isSending} disabled={!isOnline} onPress={sendCode} />}
    >
      <FormField
        form={form}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <FormError form={form} />
    </SignInStep>
  );
}
