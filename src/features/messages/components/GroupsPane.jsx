import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Screen, SearchBar } from '../../../components';
import { useCanChat } from '../hooks/useCanChat';
import { useConversations } from '../hooks/useConversations';
import ConversationList from './ConversationList';
import NoGroups from './NoGroups';

/** The Community tab's Groups pane. `switcher` is the tab's segments element. */
export default function GroupsPane({ switcher }) {
  const navigation = useNavigation();
  const conversations = useConversations();
  const canChat = useCanChat();
  const [searchText, setSearchText] = useState('');
  const newGroupButton = {
    icon: 'add',
    label: 'New group',
    onPress: () => navigation.navigate('NewGroup'),
  };

  return (
    <Screen
      title="Community"
      top={
        <>
          {switcher}
          <SearchBar value={searchText} onChange={setSearchText} placeholder="Search groups" />
        </>
      }
      fab={canChat ? newGroupButton : null}
    >
      <ConversationList
        conversations={conversations}
        filter="groups"
        searchText={searchText}
        empty={<NoGroups />}
      />
    </Screen>
  );
}
