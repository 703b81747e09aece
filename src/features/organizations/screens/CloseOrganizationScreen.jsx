import { Card, FormField, MenuRow, Notice, Screen, Stack, SubmitButton } from '../../../components';
import { useCloseOrganization } from '../hooks/useCloseOrganization';

export default function CloseOrganizationScreen({ navigation }) {
  const { org, form, closeOrganization } = useCloseOrganization();
  return (
    <Screen
      scroll
      title="Close organization"
      footer={
        <SubmitButton
          form={form}
          kind="danger"
          title="Close for good"
          onPress={closeOrganization}
        />
      }
    >
      <Stack gap="xl">
        <Notice
          tone="warning"
          title="This can't be undone"
          message="Every membership ends, and everyone loses the news, events, chats and directory. Fees aren't refunded. People keep their contacts, tickets and receipts."
        />
        <Card divided>
          <MenuRow
            icon="share-outline"
            title="Export the roster first"
            hint="You won't be able to open it afterwards"
            onPress={() => navigation.navigate('Roster')}
          />
        </Card>
        <FormField
          form={form}
          name="name"
          label="Organization name"
          hint={`Type "${org.name}" to confirm.`}
          autoCorrect={false}
        />
      </Stack>
    </Screen>
  );
}
