import { countOf } from '@lapel/functions/shared/text';
import { ActionTiles, Card, MenuRow, Row, Screen, Section } from '../../../components';
import OrgLogo from '../components/OrgLogo';
import RosterStats from '../components/RosterStats';
import { useActiveOrg } from '../hooks/useActiveOrg';
import { useReportedMessageCount } from '../hooks/useReportedMessageCount';
import { useRosterCounts } from '../hooks/useRosterCounts';

export default function ManageOrganizationScreen({ navigation }) {
  const { org } = useActiveOrg();
  const counts = useRosterCounts();
  const reportedMessageCount = useReportedMessageCount();
  const openRoute = (routeName) => () => navigation.navigate(routeName);

  return (
    <Screen scroll title="Manage" onRefresh={counts.refetch}>
      <Row
        leading={<OrgLogo org={org} />}
        title={org.name}
        subtitle={counts.data && `${countOf(counts.data.all, 'member')} on the roster`}
        lines={2}
      />
      <RosterStats counts={counts.data} />
      <ActionTiles
        actions={[
          { icon: 'person-add-outline', title: 'Invite people', onPress: openRoute('Invite') },
          { icon: 'scan-outline', title: 'Verify a card', onPress: openRoute('VerifyMember') },
          {
            icon: 'download-outline',
            title: 'Import members',
            onPress: openRoute('ImportMembers'),
          },
        ]}
      />
      <Section title="Members">
        <Card divided>
          <MenuRow
            icon="people-outline"
            title="Roster"
            hint="Approve, renew and export members"
            onPress={openRoute('Roster')}
          />
          <MenuRow
            icon="flag-outline"
            title="Reports"
            hint={
              reportedMessageCount > 0
                ? `${countOf(reportedMessageCount, 'message')} to review`
                : 'No messages to review'
            }
            badge={reportedMessageCount}
            onPress={openRoute('Reports')}
          />
          <MenuRow
            icon="mail-unread-outline"
            title="Invited members"
            hint="Imported, but haven't accepted yet"
            onPress={openRoute('InvitedMembers')}
          />
          <MenuRow
            icon="ribbon-outline"
            title="Tiers"
            hint="Prices, periods and benefits"
            onPress={openRoute('Tiers')}
          />
          <MenuRow
            icon="time-outline"
            title="Change log"
            hint="Who changed what, and when"
            onPress={openRoute('RosterLog')}
          />
        </Card>
      </Section>
      <Section title="Organization">
        <Card divided>
          <MenuRow
            icon="business-outline"
            title="Details"
            hint="Name, logo, currency and time zone"
            onPress={openRoute('OrganizationDetails')}
          />
          <MenuRow
            icon="enter-outline"
            title="How people join"
            hint={org.requiresApproval ? 'Staff approve each person' : 'Anyone with the code'}
            onPress={openRoute('JoinSettings')}
          />
          <MenuRow
            danger
            icon="power-outline"
            title="Close organization"
            onPress={openRoute('CloseOrganization')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
