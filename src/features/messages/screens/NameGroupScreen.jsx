import { groupSchema } from '@lapel/functions/shared/messages';
import { countOf } from '@lapel/functions/shared/text';
import { View } from 'react-native';
import { Avatar, GroupLabel, Row, Screen, SubmitButton, useSchemaForm } from '../../../components';
import { useDraft } from '../../../data';
import { useActiveOrg } from '../../organizations';
import { useProfile } from '../../profile';
import GroupFields from '../components/GroupFields';
import { useGroupCommand } from '../hooks/useGroupCommand';
import { getGroupPeopleDraftKey } from '../services/draftKeys';

export default function NameGroupScreen({ navigation }) {
  const { orgId } = useActiveOrg();
  const [people, , clearPeople] = useDraft(getGroupPeopleDraftKey(orgId), []);
  const members = [useProfile().data, ...people];
  const form = useSchemaForm({
    schema: groupSchema,
    defaultValues: { name: '', photoUrl: null },
    draftKey: `new-group:${orgId}`,
  });
  const createGroup = useGroupCommand('createGroup', form);

  const handleSubmit = form.submit(async (fields) => {
    const userIds = people.map((person) => person.id);
    const conversationId = form.getRequestId({ ...fields, userIds });
    await createGroup.run({ ...fields, conversationId, orgId, userIds });
    navigation.popToTop();
    navigation.navigate('Thread', { conversationId });
    clearPeople();
  });

  return (
    <Screen
      title="Name the group"
      scroll
      footer={
        <SubmitButton
          form={form}
          title="Create group"
          busy={createGroup.isBusy}
          onPress={handleSubmit}
        />
      }
    >
      <GroupFields form={form} orgId={orgId} />
      <View>
        <GroupLabel>{countOf(members.length, 'member')}</GroupLabel>
        {members.map(({ id, name, photoUrl }) => (
          <Row
            key={id}
            leading={<Avatar id={id} name={name} photoUrl={photoUrl} size={40} />}
            title={name}
          />
        ))}
      </View>
    </Screen>
  );
}
