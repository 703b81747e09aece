import ImportMembersScreen from './screens/ImportMembersScreen';
import InvitedMembersScreen from './screens/InvitedMembersScreen';

export default [
  {
    name: 'ImportMembers',
    getComponent: () => ImportMembersScreen,
    path: 'import-members',
    access: 'staff',
  },
  {
    name: 'InvitedMembers',
    getComponent: () => InvitedMembersScreen,
    path: 'invited-members',
    access: 'staff',
  },
];
