import { MAX_GROUP_SIZE } from '@lapel/functions/shared/messages';
import { useState } from 'react';
import { Button, Screen, toast } from '../../../components';
import { useCommand } from '../../../data';
import { PeoplePicker } from '../../directory';
import GroupLoader from '../components/GroupLoader';

const TITLE = 'Add people';

export default function AddGroupMembersScreen({ route, navigation }) {
  const { conversationId } = route.params;
  const [people, setPeople] = useState([]);
  const addMembers = useCommand('addGroupMembers');

  async function handleSubmit() {
    try {
      await addMembers.run({ conversationId, userIds: people.map((person) => person.id) });
      navigation.goBack();
    } catch (error) {
      toast.error(error);
    }
  }

  return (
    <GroupLoader conversationId={conversationId} title={TITLE}>
      {(group) => (
        <Screen
          title={TITLE}
          footer={
            <Button
              title="Add to group"
              disabled={people.length === 0}
              busy={addMembers.isBusy}
              onPress={handleSubmit}
            />
          }
        >
          <PeoplePicker
            value={people}
            onChange={setPeople}
            excludedIds={group.memberIds}
            max={MAX_GROUP_SIZE - group.memberIds.length}
          />
        </Screen>
      )}
    </GroupLoader>
  );
}
