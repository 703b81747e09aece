import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components';
import { useCanChat } from '../hooks/useCanChat';
import { useMembershipPrompt } from '../hooks/useMembershipPrompt';

export default function NoGroups() {
  const navigation = useNavigation();
  const canChat = useCanChat();
  const membershipPrompt = useMembershipPrompt();
  if (!canChat) return <EmptyState {...membershipPrompt} />;
  return (
    <EmptyState
      icon="people-outline"
      title="No groups yet"
      hint="Bring a committee, a project team or your table at dinner into one chat."
      action={{ title: 'Start a group', onPress: () => navigation.navigate('NewGroup') }}
    />
  );
}
