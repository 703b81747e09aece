import { MenuRow, Screen } from '../../../components';
import { PeoplePicker } from '../../directory';

export default function NewChatScreen({ navigation }) {
  function openChat({ id: userId, name, photoUrl }) {
    navigation.replace('DirectChat', { userId, name, photoUrl });
  }

  return (
    <Screen title="New chat">
      <PeoplePicker
        onPick={openChat}
        header={
          <MenuRow
            icon="people-outline"
            title="New group"
            hint="Chat with several members at once"
            onPress={() => navigation.navigate('NewGroup')}
          />
        }
      />
    </Screen>
  );
}
