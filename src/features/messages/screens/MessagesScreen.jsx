import { useState } from 'react';
import { ChipBar, Screen, SearchBar, useDialogs } from '../../../components';
import { useData } from '../../../data';
import ConversationList from '../components/ConversationList';
import NoGroups from '../components/NoGroups';
import { useCanChat } from '../hooks/useCanChat';
import { useConversations } from '../hooks/useConversations';
import { useMembershipPrompt } from '../hooks/useMembershipPrompt';
import { markConversationRead } from '../services/conversationState';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
  { value: 'groups', label: 'Groups' },
  { value: 'rooms', label: 'Event rooms' },
];

const NEW_GROUP = { value: 'newGroup', label: 'New group', icon: 'people-outline' };
const MARK_ALL_READ = { value: 'markAllRead', label: 'Mark all as read', icon: 'checkmark-done' };
const SETTINGS = {
  value: 'settings',
  label: 'Notification settings',
  icon: 'notifications-outline',
};

const NO_CONVERSATIONS = {
  icon: 'chatbubbles-outline',
  title: 'No messages yet',
  hint: 'Say hello to another member, or follow up with someone you met.',
};
const NO_UNREAD = {
  icon: 'checkmark-done',
  title: "You're all caught up",
  hint: 'New messages will show here.',
};
const NO_ROOMS = {
  icon: 'calendar-outline',
  title: 'No event rooms yet',
  hint: 'Register for an event to chat with everyone who is going.',
};

export default function MessagesScreen({ navigation }) {
  const data = useData();
  const { choose } = useDialogs();
  const conversations = useConversations();
  const canChat = useCanChat();
  const membershipPrompt = useMembershipPrompt();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('all');

  const openNewChat = () => navigation.navigate('NewChat');
  const startChatAction = { title: 'Start a chat', onPress: openNewChat };
  const emptyStates = {
    all: canChat ? { ...NO_CONVERSATIONS, action: startChatAction } : membershipPrompt,
    unread: NO_UNREAD,
    groups: <NoGroups />,
    rooms: NO_ROOMS,
  };

  async function openMenu() {
    const unreadItems = conversations.data.filter((item) => item.unreadCount > 0);
    const options = [canChat && NEW_GROUP, unreadItems.length > 0 && MARK_ALL_READ, SETTINGS];
    const choice = await choose({ title: 'Messages', options });
    if (choice === 'newGroup') navigation.navigate('NewGroup');
    if (choice === 'settings') navigation.navigate('NotificationSettings');
    if (choice === 'markAllRead') {
      await Promise.all(unreadItems.map((item) => markConversationRead(data, item.conversation)));
    }
  }

  return (
    <Screen
      title="Messages"
      actions={[{ icon: 'ellipsis-vertical', label: 'More options', onPress: openMenu }]}
      top={
        <>
          <SearchBar
            value={searchText}
            onChange={setSearchText}
            placeholder="Search conversations"
          />
          <ChipBar label="Show" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
      fab={
        canChat ? { icon: 'chatbubble-ellipses', label: 'New chat', onPress: openNewChat } : null
      }
      offlineNote="Messages will send when you're back."
    >
      <ConversationList
        conversations={conversations}
        filter={filter}
        searchText={searchText}
        empty={emptyStates[filter]}
      />
    </Screen>
  );
}
