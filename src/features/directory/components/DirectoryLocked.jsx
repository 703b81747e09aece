import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components';
import { useActiveOrg } from '../../organizations';

/** Replaces the list for a viewer with no organization, or who isn't active or in grace. */
export default function DirectoryLocked() {
  const navigation = useNavigation();
  const { org, status, isLoading } = useActiveOrg();

  if (isLoading) return null;
  if (!org) {
    return (
      <EmptyState
        icon="people-outline"
        title="No directory yet"
        hint="Join an organization to meet its members."
        action={{
          title: 'Join an organization',
          onPress: () => navigation.navigate('Organizations'),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="The directory is for members"
      hint={
        status === 'expired'
          ? `Renew your membership to find people in ${org.name}.`
          : `It opens once your membership of ${org.name} starts.`
      }
      action={{
        title: 'Go to Membership',
        onPress: () => navigation.navigate('Tabs', { screen: 'Membership' }, { pop: true }),
      }}
    />
  );
}
