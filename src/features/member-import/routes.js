import ImportMembersScreen from './screens/ImportMembersScreen';
import InvitedMembersScreen from './screens/InvitedMembersScreen';

export default [
  {
    name: 'ImportMembers',
    component: ImportMembersScreen,
    path: 'import-members',
    access: 'staff',
  },
  {
    name: 'InvitedMembers',
    component: InvitedMembersScreen,
    path: 'invited-members',
    access: 'staff',
  },
];
