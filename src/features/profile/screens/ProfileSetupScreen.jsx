import { Button, Text } from '../../../components';
import { useAccount, useSignOut } from '../../auth';
import ProfileEditor from '../components/ProfileEditor';

const SUGGESTED = { directoryVisible: true };

export default function ProfileSetupScreen() {
  const account = useAccount();
  const signOut = useSignOut();
  return (
    <ProfileEditor
      title="Set up your profile"
      actions={<Button kind="plain" size="small" title="Sign out" onPress={signOut} />}
      suggested={SUGGESTED}
      intro={
        <Text tone="secondary">
          {account.data && `You're signed in as ${account.data.email}. `}A name and one interest are
          enough to start.
        </Text>
      }
    />
  );
}
