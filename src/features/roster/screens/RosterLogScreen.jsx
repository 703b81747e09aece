import { QueryList, Screen } from '../../../components';
import LogEntryRow from '../components/LogEntryRow';
import { useRosterLog } from '../hooks/useRosterLog';

const NO_ENTRIES = {
  icon: 'time-outline',
  title: 'No changes yet',
  hint: 'Approvals, payments and other changes made by staff are listed here.',
};

export default function RosterLogScreen({ route }) {
  const userId = route.params?.userId;
  const log = useRosterLog(userId);
  return (
    <Screen title="Change log">
      <QueryList
        query={log}
        row={LogEntryRow}
        rowProps={{ showsMember: !userId }}
        empty={NO_ENTRIES}
      />
    </Screen>
  );
}
