import {
  CurrencyField,
  FormField,
  Notice,
  Screen,
  Stack,
  SubmitButton,
  TimeZoneField,
} from '../../../components';
import { useCreateOrganization } from '../hooks/useCreateOrganization';

export default function CreateOrganizationScreen() {
  const { form, create, isCreating } = useCreateOrganization();
  return (
    <Screen
      scroll
      title="New organization"
      footer={
        <SubmitButton form={form} title="Create organization" busy={isCreating} onPress={create} />
      }
    >
      <Stack gap="xl">
        <FormField
          form={form}
          name="name"
          label="Organization name"
          placeholder="As your members know it"
          maxLength={80}
          autoCapitalize="words"
        />
        <FormField
          form={form}
          name="currency"
          as={CurrencyField}
          label="Currency"
          hint="For ticket prices and membership fees."
        />
        <FormField
          form={form}
          name="timezone"
          as={TimeZoneField}
          label="Time zone"
          hint="Expiry dates and scheduled posts follow it."
        />
        <Notice icon="shield-checkmark-outline" title="You'll be its first staff member">
          Anyone with your invite code can join, free for 12 months.
        </Notice>
      </Stack>
    </Screen>
  );
}
