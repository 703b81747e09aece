import { FormField, Stack } from '../../../components';

export default function AttendeeFields({ form, emailLabel = 'Email', emailHint }) {
  return (
    <Stack gap="lg">
      <FormField
        form={form}
        name="attendeeName"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="attendeeEmail"
        label={emailLabel}
        hint={emailHint}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Stack>
  );
}
