import { groupSchema } from '@lapel/functions/shared/messages';
import { Screen, SubmitButton, useSchemaForm } from '../../../components';
import GroupFields from '../components/GroupFields';
import GroupLoader from '../components/GroupLoader';
import { useGroupCommand } from '../hooks/useGroupCommand';

const TITLE = 'Edit group';

export default function EditGroupScreen({ route, navigation }) {
  return (
    <GroupLoader conversationId={route.params.conversationId} title={TITLE}>
      {(group) => <GroupForm group={group} onSaved={() => navigation.goBack()} />}
    </GroupLoader>
  );
}

function GroupForm({ group, onSaved }) {
  const form = useSchemaForm({
    schema: groupSchema,
    defaultValues: { name: group.name, photoUrl: group.photoUrl },
    draftKey: `group:${group.id}`,
  });
  const updateGroup = useGroupCommand('updateGroup', form);

  const handleSubmit = form.submit(async (fields) => {
    await updateGroup.run({ ...fields, conversationId: group.id });
    onSaved();
  });

  return (
    <Screen
      title={TITLE}
      scroll
      footer={
        <SubmitButton
          form={form}
          title="Save group"
          busy={updateGroup.isBusy}
          onPress={handleSubmit}
        />
      }
    >
      <GroupFields form={form} orgId={group.orgId} />
    </Screen>
  );
}
