import { Notice, QueryList, Screen, SearchBar, useDialogs } from '../../../components';
import { useNow } from '../../../data';
import { useActiveOrg } from '../../organizations';
import RosterFilters from '../components/RosterFilters';
import RosterRow from '../components/RosterRow';
import { useRoster } from '../hooks/useRoster';
import { useRosterExport } from '../hooks/useRosterExport';

const NO_MATCHES = {
  icon: 'search-outline',
  title: 'No one matches',
  hint: 'Try another name, member number or email.',
};
const NO_MEMBERS = {
  icon: 'people-outline',
  title: 'No one here',
  hint: 'Try another status or tier.',
};
const MENU_OPTIONS = [
  { value: 'Invite', icon: 'person-add-outline', label: 'Invite people' },
  { value: 'ImportMembers', icon: 'download-outline', label: 'Import members' },
  {
    value: 'InvitedMembers',
    icon: 'mail-unread-outline',
    label: 'Invited members',
    hint: "Imported, but haven't accepted yet",
  },
  { value: 'RosterLog', icon: 'time-outline', label: 'Change log' },
];

export default function RosterScreen({ navigation, route }) {
  const { org } = useActiveOrg();
  const { choose } = useDialogs();
  const now = useNow();
  const roster = useRoster(route.params?.filter);
  const { exportRoster, isExporting } = useRosterExport(roster);

  async function openMenu() {
    const routeName = await choose({ title: 'Roster', options: MENU_OPTIONS });
    if (routeName) navigation.navigate(routeName);
  }

  return (
    <Screen
      title="Roster"
      actions={[
        !roster.isSearching && {
          icon: 'share-outline',
          label: 'Export CSV',
          disabled: isExporting,
          onPress: exportRoster,
        },
        { icon: 'ellipsis-vertical', label: 'More', onPress: openMenu },
      ]}
      top={
        <>
          <SearchBar
            value={roster.searchText}
            onChange={roster.setSearchText}
            placeholder="Search by name, number or email"
          />
          {!roster.isSearching && <RosterFilters roster={roster} />}
          {isExporting && <Notice icon="share-outline" message="Preparing the file…" />}
        </>
      }
    >
      <QueryList
        // A new key resets the scroll offset.
        key={`${roster.filter}:${roster.tierId}:${roster.isSearching}`}
        query={roster.members}
        row={RosterRow}
        rowProps={{ timezone: org.timezone, now }}
        empty={roster.isSearching ? NO_MATCHES : NO_MEMBERS}
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}
