import { useNavigation } from '@react-navigation/native';
import { Card, MenuRow } from '../../../components';
import { useActiveOrg } from '../hooks/useActiveOrg';
import { useReportedMessageCount } from '../hooks/useReportedMessageCount';

/** Renders nothing unless the user is staff of the active organization. */
export default function StaffToolsRow() {
  const navigation = useNavigation();
  const { org, isStaff } = useActiveOrg();
  const reportedMessageCount = useReportedMessageCount();
  if (!isStaff) return null;
  return (
    <Card divided>
      <MenuRow
        icon="shield-checkmark-outline"
        title={`Manage ${org.name}`}
        hint="Roster, reports, tiers and settings"
        badge={reportedMessageCount}
        onPress={() => navigation.navigate('ManageOrganization')}
      />
    </Card>
  );
}
