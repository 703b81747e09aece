import { useNavigation } from '@react-navigation/native';
import { MenuRow } from '../../../components';

export default function CreateOrganizationRow() {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="add"
      title="Create an organization"
      hint="For your association, club or conference"
      onPress={() => navigation.navigate('CreateOrganization')}
    />
  );
}
