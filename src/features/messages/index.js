// Direct chats, groups and event rooms: their list, the thread, and reporting a message.
export { default as GroupsPane } from './components/GroupsPane';
