import Constants from 'expo-constants';
import { Card, MenuRow, Screen, Text } from '../../../components';
import { useSignOut } from '../../auth';
import { StaffToolsRow } from '../../organizations';
import AppearanceRow from '../components/AppearanceRow';
import ProfileHeader from '../components/ProfileHeader';
import UnsentRow from '../components/UnsentRow';

export default function MeScreen({ navigation }) {
  const signOut = useSignOut();
  const open = (route) => () => navigation.navigate(route);
  return (
    <Screen title="Me" scroll>
      <ProfileHeader />
      <UnsentRow />
      <StaffToolsRow />
      <Card divided>
        <MenuRow
          icon="qr-code-outline"
          title="My card"
          hint="Share or edit your business card"
          onPress={open('MyCard')}
        />
        <MenuRow
          icon="person-outline"
          title="Edit profile"
          hint="Photo, role, interests and links"
          onPress={open('EditProfile')}
        />
        <MenuRow
          icon="business-outline"
          title="Organizations"
          hint="Switch, join or create one"
          onPress={open('Organizations')}
        />
      </Card>
      <Card divided>
        <MenuRow
          icon="ticket-outline"
          title="My tickets"
          hint="Ready for the door, even offline"
          onPress={open('MyTickets')}
        />
        <MenuRow
          icon="receipt-outline"
          title="Payments and receipts"
          hint="Tickets, membership and refunds"
          onPress={open('Receipts')}
        />
      </Card>
      <Card divided>
        <MenuRow
          icon="notifications-outline"
          title="Notifications"
          hint="Choose what reaches you"
          onPress={open('NotificationSettings')}
        />
        <AppearanceRow />
      </Card>
      <Card divided>
        <MenuRow danger icon="log-out-outline" title="Sign out" onPress={signOut} />
      </Card>
      <Text variant="secondary" align="center">
        Lapel {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
