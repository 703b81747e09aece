import { useNavigation } from '@react-navigation/native';
import { MEMBERSHIP_REQUIRED } from '../services/restrictions';

/** `MEMBERSHIP_REQUIRED` with an action that opens the Membership tab. */
export function useMembershipPrompt() {
  const navigation = useNavigation();
  const openMembership = () => navigation.navigate('Tabs', { screen: 'Membership' }, { pop: true });
  return { ...MEMBERSHIP_REQUIRED, action: { title: 'Go to Membership', onPress: openMembership } };
}
