import { useNavigation } from '@react-navigation/native';
import { Card, MenuRow } from '../../../components';
import { useActiveOrg } from '../hooks/useActiveOrg';

/** Renders nothing unless the user is staff of the active organization. */
export default function StaffToolsRow() {
  const navigation = useNavigation();
  const { org, isStaff } = useActiveOrg();
  if (!isStaff) return null;
  return (
    <Card divided>
      <MenuRow
        icon="shield-checkmark-outline"
        title={`Manage ${org.name}`}
        hint="Roster, invitations, tiers and settings"
        onPress={() => navigation.navigate('ManageOrganization')}
      />
    </Card>
  );
}
