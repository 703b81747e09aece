import { StyleSheet } from 'react-native';
import {
  ActionTiles,
  Button,
  KeepAwake,
  MenuRow,
  QrCode,
  QueryView,
  Screen,
  Stack,
  Text,
} from '../../../components';
import OrgCard from '../components/OrgCard';
import { useInvite } from '../hooks/useInvite';

export default function InviteScreen({ navigation }) {
  const { org, invite, url, share, copyCode, copyLink, rotate, isRotating } = useInvite();
  return (
    <Screen
      scroll
      title="Invite people"
      footer={
        invite.data && <Button title="Share invitation" icon="share-outline" onPress={share} />
      }
    >
      <QueryView query={invite}>
        {({ inviteCode }) => (
          <>
            <OrgCard org={org} coverHeight={72}>
              <KeepAwake />
              <QrCode value={url} size={216} label="Invitation QR code" />
              <Stack accessible gap={2} align="center">
                <Text variant="label">Invite code</Text>
                <Text selectable variant="hero" maxFontSizeMultiplier={1.3} style={styles.code}>
                  {inviteCode}
                </Text>
              </Stack>
            </OrgCard>
            <ActionTiles
              actions={[
                { icon: 'copy-outline', title: 'Copy code', onPress: copyCode },
                { icon: 'link-outline', title: 'Copy link', onPress: copyLink },
                { icon: 'refresh-outline', title: 'New code', busy: isRotating, onPress: rotate },
              ]}
            />
            <Text variant="secondary" align="center">
              {org.requiresApproval
                ? 'Anyone with this code can ask to join. Staff approve each one.'
                : 'Anyone with this code can join.'}
            </Text>
            <MenuRow
              icon="download-outline"
              title="Import members"
              hint="Already have a list? Bring in a CSV file"
              onPress={() => navigation.navigate('ImportMembers')}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The padding balances the spacing that follows the last letter.
  code: { fontSize: 32, lineHeight: 38, letterSpacing: 6, paddingLeft: 6 },
});
