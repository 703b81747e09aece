import { roleLine } from '@lapel/functions/shared/profile';
import { Inline, Pill, Stack, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { useAccount } from '../../auth';
import { useProfile } from '../../profile';
import MyAvatar from './MyAvatar';

export default function ProfileHeader() {
  const { data: profile } = useProfile();
  const { data: account } = useAccount();
  const { isLargeText } = useTheme();
  if (!profile) return null;

  const role = roleLine(profile);
  const Identity = isLargeText ? Stack : Inline;
  return (
    <Stack gap="md">
      <Identity gap="lg">
        <MyAvatar size={72} />
        <Stack gap={2} fill={!isLargeText}>
          <Text variant="headline">{profile.name}</Text>
          {role ? (
            <Text tone="secondary" numberOfLines={2}>
              {role}
            </Text>
          ) : null}
          {account && <Text variant="secondary">{account.email}</Text>}
        </Stack>
      </Identity>
      {profile.headline ? <Text>{profile.headline}</Text> : null}
      <Inline gap={6} wrap>
        {profile.interests.map((interest) => (
          <Pill key={interest} label={interest} tone="neutral" />
        ))}
      </Inline>
    </Stack>
  );
}
