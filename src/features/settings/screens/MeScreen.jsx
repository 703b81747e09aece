import Constants from 'expo-constants';
import { ActionTiles, Card, MenuRow, Screen, Section, Text } from '../../../components';
import { useSignOut } from '../../auth';
import { StaffToolsRow } from '../../organizations';
import AppearanceRow from '../components/AppearanceRow';
import ProfileHeader from '../components/ProfileHeader';
import UnsentRow from '../components/UnsentRow';

export default function MeScreen({ navigation }) {
  const signOut = useSignOut();
  const openRoute = (routeName) => () => navigation.navigate(routeName);
  return (
    <Screen title="Me" scroll>
      <ProfileHeader />
      <ActionTiles
        actions={[
          { icon: 'qr-code-outline', title: 'My card', onPress: openRoute('MyCard') },
          { icon: 'ticket-outline', title: 'My tickets', onPress: openRoute('MyTickets') },
          { icon: 'create-outline', title: 'Edit profile', onPress: openRoute('EditProfile') },
        ]}
      />
      <UnsentRow />
      <StaffToolsRow />
      <Section title="Account">
        <Card divided>
          <MenuRow
            icon="business-outline"
            title="Organizations"
            hint="Switch, join or create one"
            onPress={openRoute('Organizations')}
          />
          <MenuRow
            icon="receipt-outline"
            title="Payments and receipts"
            hint="Tickets, membership and refunds"
            onPress={openRoute('Receipts')}
          />
        </Card>
      </Section>
      <Section title="Preferences">
        <Card divided>
          <MenuRow
            icon="notifications-outline"
            title="Notifications"
            hint="Choose what reaches you"
            onPress={openRoute('NotificationSettings')}
          />
          <AppearanceRow />
        </Card>
      </Section>
      <Section title="Privacy">
        <Card divided>
          <MenuRow
            icon="ban-outline"
            title="Blocked people"
            hint="Review or unblock"
            onPress={openRoute('BlockedPeople')}
          />
          <MenuRow
            icon="download-outline"
            title="Download my data"
            hint="A copy of what Lapel holds about you"
            onPress={openRoute('DownloadData')}
          />
          <MenuRow
            icon="trash-outline"
            title="Delete my account"
            hint="Leave Lapel for good"
            onPress={openRoute('DeleteAccount')}
          />
        </Card>
      </Section>
      <Card divided>
        <MenuRow danger icon="log-out-outline" title="Sign out" onPress={signOut} />
      </Card>
      <Text variant="secondary" align="center">
        Lapel {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
