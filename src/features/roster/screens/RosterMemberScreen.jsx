import { useNavigation } from '@react-navigation/native';
import { QueryView, Screen, Section, Text } from '../../../components';
import LogEntryRow from '../components/LogEntryRow';
import MemberActions from '../components/MemberActions';
import MemberLoader from '../components/MemberLoader';
import MemberPayments from '../components/MemberPayments';
import MemberSummary from '../components/MemberSummary';
import { useRosterLog } from '../hooks/useRosterLog';

const TITLE = 'Member';

export default function RosterMemberScreen({ route }) {
  return <MemberLoader userId={route.params.userId} title={TITLE} content={MemberDetails} />;
}

function MemberDetails({ member }) {
  const navigation = useNavigation();
  const { userId } = member;
  const log = useRosterLog(userId);
  const profileAction = member.status !== 'cancelled' && {
    icon: 'person-circle-outline',
    label: 'View profile',
    onPress: () => navigation.navigate('Contact', { contactId: userId }),
  };
  const logAction = log.hasMore && {
    title: 'See all',
    onPress: () => navigation.push('RosterLog', { userId }),
  };

  return (
    <Screen scroll title={TITLE} actions={[profileAction]}>
      <MemberSummary member={member} />
      <MemberActions member={member} />
      <MemberPayments member={member} />
      <Section title="Changes by staff" action={logAction}>
        <QueryView compact query={log} empty={<Text tone="secondary">None so far.</Text>}>
          {(entries) => entries.map((entry) => <LogEntryRow key={entry.id} item={entry} />)}
        </QueryView>
      </Section>
    </Screen>
  );
}
