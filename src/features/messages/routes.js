import { useUnreadMessageCount } from './hooks/useConversations';
import AddGroupMembersScreen from './screens/AddGroupMembersScreen';
import DirectChatScreen from './screens/DirectChatScreen';
import EditGroupScreen from './screens/EditGroupScreen';
import EventRoomScreen from './screens/EventRoomScreen';
import GroupDetailsScreen from './screens/GroupDetailsScreen';
import MessagesScreen from './screens/MessagesScreen';
import NameGroupScreen from './screens/NameGroupScreen';
import NewChatScreen from './screens/NewChatScreen';
import NewGroupScreen from './screens/NewGroupScreen';
import ThreadScreen from './screens/ThreadScreen';

export default [
  {
    name: 'Messages',
    getComponent: () => MessagesScreen,
    path: 'messages',
    access: 'member',
    tab: { icon: 'chatbubble', useBadge: useUnreadMessageCount },
  },
  { name: 'NewChat', getComponent: () => NewChatScreen, path: 'messages/new', access: 'member' },
  {
    name: 'Thread',
    getComponent: () => ThreadScreen,
    path: 'messages/:conversationId',
    access: 'person',
  },
  {
    name: 'DirectChat',
    getComponent: () => DirectChatScreen,
    path: 'messages/to/:userId',
    access: 'person',
  },
  {
    name: 'EventRoom',
    getComponent: () => EventRoomScreen,
    path: 'rooms/:orgId/:eventId',
    access: 'person',
  },
  { name: 'NewGroup', getComponent: () => NewGroupScreen, path: 'new-group', access: 'member' },
  {
    name: 'NameGroup',
    getComponent: () => NameGroupScreen,
    path: 'new-group/name',
    access: 'member',
  },
  {
    name: 'GroupDetails',
    getComponent: () => GroupDetailsScreen,
    path: 'groups/:conversationId',
    access: 'member',
  },
  {
    name: 'EditGroup',
    getComponent: () => EditGroupScreen,
    path: 'groups/:conversationId/edit',
    access: 'member',
  },
  {
    name: 'AddGroupMembers',
    getComponent: () => AddGroupMembersScreen,
    path: 'groups/:conversationId/add',
    access: 'member',
  },
];
