import { MAX_GROUP_SIZE } from '@lapel/functions/shared/messages';
import { Button, Screen } from '../../../components';
import { useDraft } from '../../../data';
import { PeoplePicker } from '../../directory';
import { useActiveOrg } from '../../organizations';
import { getGroupPeopleDraftKey } from '../services/draftKeys';

export default function NewGroupScreen({ navigation }) {
  const { orgId } = useActiveOrg();
  const [people, setPeople] = useDraft(getGroupPeopleDraftKey(orgId), []);
  return (
    <Screen
      title="New group"
      footer={
        <Button
          title="Next"
          disabled={people.length === 0}
          onPress={() => navigation.navigate('NameGroup')}
        />
      }
    >
      <PeoplePicker value={people} onChange={setPeople} max={MAX_GROUP_SIZE - 1} />
    </Screen>
  );
}
