import { View } from 'react-native';
import { Card, Cover, Stack, Text } from '../../../components';
import { space, themedStyles } from '../../../theme';
import OrgLogo from './OrgLogo';

const LOGO = 64;
const RING = 4;

/** The organization's art, logo and name over `children`. */
export default function OrgCard({ org, coverHeight, children }) {
  const styles = useStyles();
  return (
    <Card padded={false}>
      <Cover id={org.id} height={coverHeight} />
      <Stack align="center" style={styles.body}>
        <Stack gap="xs" align="center">
          <View style={styles.ring}>
            <OrgLogo org={org} size={LOGO} />
          </View>
          <Text role="heading" aria-level={2} variant="title" align="center">
            {org.name}
          </Text>
        </Stack>
        {children}
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  body: { marginTop: -(LOGO / 2 + RING), paddingHorizontal: space.lg, paddingBottom: space.xl },
  ring: { padding: RING, borderRadius: 22, backgroundColor: colors.card },
}));
