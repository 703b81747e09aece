import {
  Card,
  FormField,
  MenuRow,
  Notice,
  QueryView,
  Screen,
  SelectField,
  Stack,
  SubmitButton,
  SwitchRow,
} from '../../../components';
import { useJoinSettings } from '../hooks/useJoinSettings';

export default function JoinSettingsScreen({ navigation }) {
  const { form, tiers, tierOptions, summary, saveSettings } = useJoinSettings();
  return (
    <Screen
      scroll
      title="How people join"
      footer={<SubmitButton form={form} title="Save settings" onPress={saveSettings} />}
    >
      <QueryView query={tiers}>
        {() => (
          <Stack gap="xl">
            <Card divided>
              <MenuRow
                icon="key-outline"
                title="Invite code"
                hint="Share it, show its QR code or replace it"
                onPress={() => navigation.navigate('Invite')}
              />
              <FormField
                form={form}
                name="requiresApproval"
                as={SwitchRow}
                icon="checkmark-done-outline"
                title="Require approval"
                hint="Staff are told of each request"
              />
            </Card>
            <FormField
              form={form}
              name="joinTierId"
              as={SelectField}
              label="Tier for new members"
              options={tierOptions}
            />
            <Notice title="What happens">{summary}</Notice>
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}
